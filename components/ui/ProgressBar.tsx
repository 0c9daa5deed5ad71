import { StyleSheet, View } from 'react-native';
import { color } from './tokens';
import { useWords, type Label } from './useWords';

export function ProgressBar({ label, done, total }: { label: Label; done: number; total: number }) {
  const say = useWords();
  return (
    <View
      role="progressbar"
      aria-label={say(label)}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * done) / Math.max(total, 1)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: color.rule },
  fill: { height: 3, backgroundColor: color.accent },
});
