import { StyleSheet, View } from 'react-native';
import { color, radius, TOUCH } from '../ui/tokens';
import { useDrag, type Drag } from '../ui/useDrag';
import { useWords, type Label } from '../ui/useWords';

const NUDGES: Record<string, [number, number]> = {
  ArrowLeft: [-4, 0],
  ArrowRight: [4, 0],
  ArrowUp: [0, -4],
  ArrowDown: [0, 4],
};

interface Props {
  label: Label;
  x: number;
  y: number;
  onDrag: Drag;
}

/** A corner to drag. It moves as far as the finger does, so it can be held from beside the point that it marks. */
export function Handle({ label, x, y, onDrag }: Props) {
  const say = useWords();
  const nudge = (key: string) => NUDGES[key] && onDrag(...NUDGES[key], true);
  return (
    <View
      accessible
      role="button"
      tabIndex={0}
      aria-label={say(label)}
      accessibilityActions={Object.keys(NUDGES).map((name, at) => ({ name, label: '←→↑↓'[at] }))}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      {...{ onKeyDown: ({ key }: { key: string }) => nudge(key) }}
      {...useDrag(onDrag)}
      style={[styles.target, { left: x - TOUCH / 2, top: y - TOUCH / 2 }]}
    >
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  ring: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: color.inverse,
    backgroundColor: `${color.accent}99`,
  },
});
