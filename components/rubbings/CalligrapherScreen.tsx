import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useCalligraphersQuery } from '../../store/library';
import { dynastyOf } from '../../store/model/dynasty';
import { joined, scriptNames } from '../../store/model/text/common';
import { useWorksQuery } from '../../store/rubbings';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { Absent } from './Absent';
import { WorkRow } from './WorkRow';

export function CalligrapherScreen({ id }: { id: string }) {
  const people = useCalligraphersQuery();
  const works = useWorksQuery();
  const calligrapher = people.data?.find((each) => each.id === id);
  if (!calligrapher) return <Absent query={people} />;
  if (!works.data) return <Absent query={works} />;
  return (
    <Screen title={calligrapher.names}>
      <Text preset="caption" tone="muted" style={styles.about}>
        {joined(
          ' · ',
          dynastyOf(calligrapher.dynasty).names,
          ...calligrapher.scripts.map((script) => scriptNames[script]),
        )}
      </Text>
      <FlashList
        data={works.data.filter((work) => work.calligrapherId === id && work.pageCount > 0)}
        renderItem={({ item }) => <WorkRow work={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
