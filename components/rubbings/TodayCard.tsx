import { StyleSheet, View } from 'react-native';
import { joined } from '../../store/model/text/common';
import { rubbings } from '../../store/model/text/rubbings';
import { useScheduleQuery } from '../../store/rubbings';
import { Picture } from '../ui/Picture';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { openRubbing } from './openRubbing';
import { useToday } from './useToday';
import { describeWork } from './WorkRow';

export function TodayCard() {
  const today = useToday();
  const feature = useScheduleQuery(today).data?.find(({ date }) => date === today);
  if (!feature) return null;
  const { work, pageIndex } = feature;
  return (
    <Touchable
      label={joined(', ', rubbings.today, work.titles)}
      onPress={() => openRubbing(work.id, pageIndex)}
      style={styles.card}
    >
      <View style={styles.words}>
        <Text preset="caption" tone="accent">
          {rubbings.today}
        </Text>
        <Text preset="title" numberOfLines={4}>
          {work.titles}
        </Text>
        <Text preset="label" tone="muted">
          {describeWork(work)}
        </Text>
      </View>
      <Picture url={work.coverUrl} contentFit="cover" style={styles.cover} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: radius.md,
    backgroundColor: color.surface,
  },
  words: { flex: 1, justifyContent: 'center', gap: space.xs, padding: space.lg },
  cover: { width: '36%', minHeight: 176, backgroundColor: color.sunken },
});
