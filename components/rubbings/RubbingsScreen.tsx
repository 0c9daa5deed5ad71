import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalligraphersQuery } from '../../store/library';
import { dynastyOf } from '../../store/model/dynasty';
import { indexOf, indexRows, type IndexRow } from '../../store/model/rubbings-index';
import { common, joined } from '../../store/model/text/common';
import { me } from '../../store/model/text/me';
import { rubbings } from '../../store/model/text/rubbings';
import { useWorksQuery } from '../../store/rubbings';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Failed, Loading, Notice } from '../ui/Notice';
import { Row, SectionTitle } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { space } from '../ui/tokens';
import { TodayCard } from './TodayCard';
import { WorkRow } from './WorkRow';

function renderRow({ item }: { item: IndexRow }) {
  if (item.kind === 'letter') return <SectionTitle title={item.letter} />;
  if (item.kind === 'work') return <WorkRow work={item.work} />;
  const { id, names, dynasty, typeface, rubbingCount } = item.calligrapher;
  const detail = joined(
    ' · ',
    typeface ? common.typeface : dynastyOf(dynasty).names,
    rubbings.works(rubbingCount),
  );
  return <Row title={names} detail={detail} onPress={() => router.push(`/calligrapher/${id}`)} />;
}

export function RubbingsScreen() {
  const { data: calligraphers, error, refetch } = useCalligraphersQuery();
  const { data: works } = useWorksQuery();
  const [typed, setTyped] = useState('');
  const [era, setEra] = useState<string | null>(null);
  const sought = useDeferredValue(typed);
  const index = useMemo(() => indexOf(calligraphers ?? [], works ?? []), [calligraphers, works]);
  const rows = useMemo(() => indexRows(index, sought, era), [era, index, sought]);

  function showAll() {
    setTyped('');
    setEra(null);
  }
  function empty() {
    if (!calligraphers) return error ? <Failed error={error} onRetry={refetch} /> : <Loading />;
    return (
      <Notice title={rubbings.noMatch}>
        <Button label={rubbings.showAll} onPress={showAll} />
      </Notice>
    );
  }

  return (
    <Screen
      tab
      title={common.rubbings}
      actions={<Button kind="quiet" label={me.downloads} onPress={() => router.push('/downloads')} />}
    >
      <View style={styles.search}>
        <Field search label={rubbings.prompt} value={typed} onChangeText={setTyped} />
      </View>
      <ChipRow>
        <Chip label={rubbings.allDynasties} selected={era === null} onPress={() => setEra(null)} />
        {index.eras.map((each) => (
          <Chip
            key={each.era}
            label={each.names}
            selected={each.era === era}
            onPress={() => setEra(each.era)}
          />
        ))}
      </ChipRow>
      <FlashList
        key={`${era} ${sought}`}
        data={rows}
        renderItem={renderRow}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={sought === '' && era === null ? TodayCard : null}
        ListEmptyComponent={empty()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
