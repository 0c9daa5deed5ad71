import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import type { Glyph } from '../../store/model/glyph';
import { INK_SHARE, maxGlyphScale } from '../../store/model/glyph-view';
import { glyphLabel } from '../../store/model/text/dictionary';
import { color, space } from '../ui/tokens';
import type { Size } from '../ui/useSize';
import { useWords } from '../ui/useWords';
import { useLiveZoom, useZoom } from '../ui/useZoom';
import { GlyphFigure } from './GlyphFigure';
import { PracticeGrid } from './PracticeGrid';

interface Props {
  glyph: Glyph;
  size: Size;
  onSwipe: (direction: 1 | -1) => void;
}

/** A glyph to study. The Svg stays the size of the stage and the zoom goes inside it, so Android draws it sharp. */
export function GlyphStage({ glyph, size, onSwipe }: Props) {
  const say = useWords();
  const square = Math.min(size.width, size.height) - 2 * space.lg;
  const opened = square * INK_SHARE;
  const { zoom, gesture, ref } = useZoom({
    viewport: size,
    content: { width: square, height: square },
    maxScale: maxGlyphScale(glyph, opened, useWindowDimensions()),
    onSwipe,
  });
  const { scale, x, y } = useLiveZoom(zoom);

  const cornerOf = (width: number, height = width) => ({
    left: x + (size.width - width) / 2,
    top: y + (size.height - height) / 2,
  });
  const ink = opened * scale;
  const unit = ink / Math.max(glyph.width, glyph.height);
  const outline = cornerOf(glyph.width * unit, glyph.height * unit);
  const grid = cornerOf(square * scale);

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={ref}
        collapsable={false}
        testID="glyph-stage"
        accessible
        role="img"
        aria-label={say(glyphLabel(glyph))}
        style={styles.stage}
      >
        {!glyph.outline && (
          <View testID="glyph-ink" style={[styles.cut, cornerOf(opened), { transform: [{ scale }] }]}>
            <GlyphFigure glyph={glyph} side={opened} />
          </View>
        )}
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {glyph.outline && (
            <Path
              testID="glyph-ink"
              d={glyph.outline}
              fill={color.text}
              transform={`matrix(${unit} 0 0 ${unit} ${outline.left} ${outline.top})`}
            />
          )}
          <PracticeGrid side={square * scale} x={grid.left} y={grid.top} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  cut: { position: 'absolute' },
});
