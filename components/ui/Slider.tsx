import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color, radius, space, TOUCH } from './tokens';
import { useDrag } from './useDrag';
import { useSize } from './useSize';
import { useWords, type Label } from './useWords';

const THUMB = 22;
const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

interface Props {
  label: Label;
  value: number;
  min: number;
  max: number;
  step: number;
  format: (value: number) => string;
  /** At every step of a drag. Keep it away from the store. */
  onSlide?: (value: number) => void;
  /** Once, on release. */
  onChange: (value: number) => void;
}

export function Slider({ label, value, min, max, step, format, onSlide, onChange }: Props) {
  const say = useWords();
  const [size, onLayout] = useSize();
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? value;
  const travel = Math.max(1, (size?.width ?? 0) - THUMB);
  const offsetOf = (at: number) => ((at - min) / (max - min)) * travel;
  const snap = (raw: number) =>
    Number(Math.min(max, Math.max(min, Math.round(raw / step) * step)).toFixed(6));
  const nudge = (steps?: number) => steps && onChange(snap(value + steps * step));

  const grabbedAt = useRef(0);
  const drag = useDrag(
    (dx, _, done) => {
      const next = snap(min + ((grabbedAt.current + dx - THUMB / 2) / travel) * (max - min));
      setDragged(done ? undefined : next);
      if (done) onChange(next);
      else if (next !== dragged) onSlide?.(next);
    },
    (x) => (grabbedAt.current = x),
  );
  const zero = offsetOf(Math.max(min, 0));

  return (
    <View style={styles.slider}>
      <Text preset="label" tone="muted" aria-hidden>
        {label}
      </Text>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={say(label)}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={shown}
        aria-valuetext={format(shown)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === 'increment' ? 1 : -1)}
        {...{ onKeyDown: ({ key }: { key: string }) => nudge(KEY_STEPS[key]) }}
        {...drag}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.fill,
            { left: THUMB / 2 + Math.min(zero, offsetOf(shown)), width: Math.abs(offsetOf(shown) - zero) },
          ]}
        />
        <View style={[styles.thumb, { left: offsetOf(shown) }]} />
      </View>
      <Text preset="label" aria-hidden style={styles.value}>
        {format(shown)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', alignItems: 'center', gap: space.md, userSelect: 'none' },
  target: {
    flex: 1,
    height: TOUCH,
    justifyContent: 'center',
    pointerEvents: 'box-only',
    touchAction: 'none',
  },
  track: { height: 2, marginHorizontal: THUMB / 2, backgroundColor: color.rule },
  fill: { position: 'absolute', height: 2, backgroundColor: color.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: color.accent,
    backgroundColor: color.surface,
  },
  value: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
