import { StyleSheet, View } from 'react-native';
import { color, radius, TOUCH } from './tokens';
import { Touchable } from './Touchable';
import type { Label } from './useWords';

export function Toggle({
  label,
  value,
  onChange,
}: {
  label: Label;
  value: boolean;
  onChange: (value: boolean) => void;
}) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, justifyContent: 'center' },
  track: { width: 48, padding: 2, borderRadius: radius.round, backgroundColor: color.outline },
  on: { alignItems: 'flex-end', backgroundColor: color.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: color.surface },
});
