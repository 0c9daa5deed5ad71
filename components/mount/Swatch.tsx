import { StyleSheet, View } from 'react-native';
import { color, radius, TOUCH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { Label } from '../ui/useWords';

export function Swatch({
  hex,
  label,
  chosen,
  onPress,
}: {
  hex: string;
  label: Label;
  chosen: boolean;
  onPress: () => void;
}) {
  return (
    <Touchable role="radio" aria-checked={chosen} label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.ring, chosen && styles.chosen]}>
        <View style={[styles.swatch, { backgroundColor: hex }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH,
    height: TOUCH,
    marginHorizontal: -4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.round },
  chosen: { borderColor: color.accent },
  swatch: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: color.outline,
  },
});
