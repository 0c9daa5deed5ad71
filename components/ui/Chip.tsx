import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, useCallback, useEffect, useRef, type ReactNode } from 'react';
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
  iconOnly?: boolean;
}

/** Scrolls a row so that its selected chip is in view. */
const Reveal = createContext<((chip: View) => void) | null>(null);

export function Chip({ label, onPress, selected, count, icon: Icon, iconOnly }: Props) {
  const say = useWords();
  const reveal = use(Reveal);
  const chip = useRef<View>(null);
  useEffect(() => {
    if (selected && chip.current) reveal?.(chip.current);
  }, [count, reveal, selected]);
  const tone = selected ? 'inverse' : 'text';
  return (
    <Touchable
      label={count === undefined ? label : `${say(label)}, ${count}`}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View ref={chip} style={[styles.chip, selected && styles.selected]}>
        {Icon && <Icon size={15} strokeWidth={1.75} color={color[tone]} />}
        {!iconOnly && (
          <Text preset="caption" tone={tone} numberOfLines={1} style={styles.label}>
            {label}
          </Text>
        )}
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
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const view = useRef({ left: 0, width: Infinity });
  const reveal = useCallback((chip: View) => {
    if (!row.current) return;
    chip.measureLayout(row.current, (x, _y, width) => {
      const { left, width: room } = view.current;
      if (x < left || x + width > left + room)
        scroller.current?.scrollTo({ x: Math.max(0, x - (room - width) / 2) });
    });
  }, []);
  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => (view.current.width = nativeEvent.layout.width)}
      onScroll={({ nativeEvent }) => (view.current.left = nativeEvent.contentOffset.x)}
      scrollEventThrottle={100}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View ref={row} collapsable={false} style={styles.row}>
        <Reveal value={reveal}>{children}</Reveal>
      </View>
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
  row: { flexDirection: 'row', paddingHorizontal: space.lg, gap: space.sm, alignItems: 'center' },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  center: { justifyContent: 'center' },
});
