import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../ui/tokens';
import { fitInside, useSize, type Size } from '../ui/useSize';

/** The largest box of a shape that leaves room for handles at its corners. */
export function Stage({ shape, children }: { shape: Size; children: (size: Size) => ReactNode }) {
  const [room, onLayout] = useSize();
  const size =
    room && fitInside(shape, { width: room.width - 2 * space.xl, height: room.height - 2 * space.xl });
  return (
    <View style={styles.stage} onLayout={onLayout}>
      {size && (
        <View testID="stage" style={[styles.box, size]}>
          {children(size)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: color.sunken,
    userSelect: 'none',
  },
  box: { position: 'absolute', backgroundColor: color.surface },
});
