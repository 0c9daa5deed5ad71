import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color, radius, space, TOUCH } from './tokens';
import { Touchable } from './Touchable';
import { useWords, type Label } from './useWords';

interface Props<Value> {
  label: Label;
  options: readonly { value: Value; label: Label }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two to four options, all in view. */
export function Segmented<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const say = useWords();
  return (
    <View role="radiogroup" aria-label={say(label)} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.option, chosen && styles.chosen]}>
              <Text preset="caption" tone={chosen ? 'accent' : 'muted'} center>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: 2 },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 4,
    bottom: 4,
    borderRadius: radius.md,
    backgroundColor: color.sunken,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH, minWidth: TOUCH, paddingVertical: 6 },
  option: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.md, borderRadius: radius.md - 1 },
  chosen: { backgroundColor: color.surface },
});
