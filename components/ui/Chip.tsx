import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color, radius, space, TOUCH } from './tokens';
import { Touchable } from './Touchable';
import { useWords, type Label } from './useWords';

interface Props {
  label: Label;
  onPress: () => void;
  /** Given, the chip is one of a set of choices; left out, it is an action. */
  selected?: boolean;
  count?: number;
  icon?: LucideIcon;
}

export function Chip({ label, onPress, selected, count, icon: Icon }: Props) {
  const say = useWords();
  const tone = selected ? 'inverse' : 'text';
  return (
    <Touchable
      label={count === undefined ? label : `${say(label)}, ${count}`}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={15} strokeWidth={1.75} color={color[tone]} />}
        <Text preset="caption" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text preset="small" tone={selected ? 'inverse' : 'muted'}>
            {String(count)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Chips on one line that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap. */
export function ChipCloud({ children, center }: { children: ReactNode; center?: boolean }) {
  return <View style={[styles.cloud, center && styles.center]}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  selected: { backgroundColor: color.accent, borderColor: color.accent },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: space.lg, gap: space.sm, alignItems: 'center' },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  center: { justifyContent: 'center' },
});
