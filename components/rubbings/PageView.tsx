import { useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppSelector } from '../../store/hooks';
import { downloadImagePath } from '../../store/model/download';
import type { Box } from '../../store/model/glyph';
import type { RubbingPage } from '../../store/model/library';
import { openingZoom, previewOf, tilesFor, type Tile } from '../../store/model/page-view';
import { Picture } from '../ui/Picture';
import { color, radius } from '../ui/tokens';
import { fitInside, type Size } from '../ui/useSize';
import { useWords, type Label } from '../ui/useWords';
import { useLiveZoom, useZoom } from '../ui/useZoom';

const DOUBLE_TAP_ZOOM = 3;

interface Props {
  page: RubbingPage;
  label: Label;
  viewport: Size;
  mark?: Box;
  onSwipe: (direction: 1 | -1) => void;
  /** In the page's pixels. */
  onHold: (x: number, y: number) => void;
}

/** A page as its bounded preview, with sharper tiles over the part in view. Its full bitmap is never loaded. */
export function PageView({ page, label, viewport, mark, onSwipe, onHold }: Props) {
  const say = useWords();
  const downloaded = useAppSelector((state) => page.workId in state.downloads);
  const content = fitInside(page, viewport);
  const limits = { viewport, content, maxScale: page.width / content.width };
  const [initial] = useState(() => openingZoom(page, limits, mark));
  const { zoom, gesture, ref } = useZoom({
    ...limits,
    initial,
    onSwipe,
    tapScale: Math.max(DOUBLE_TAP_ZOOM, viewport.height / content.height),
  });
  const { scale, x, y } = useLiveZoom(zoom, initial);

  const points = (content.width * scale) / page.width;
  const [left, top] = [
    x + (viewport.width - page.width * points) / 2,
    y + (viewport.height - page.height * points) / 2,
  ];
  const view = {
    x: -left / points,
    y: -top / points,
    w: viewport.width / points,
    h: viewport.height / points,
  };
  const gestures = useMemo(() => {
    const hold = Gesture.LongPress().withTestId('hold').runOnJS(true);
    return Gesture.Simultaneous(
      gesture,
      hold.onStart((event) => onHold((event.x - left) / points, (event.y - top) / points)),
    );
  }, [gesture, left, onHold, points, top]);

  // Each image keeps its own size and is moved by a transform, which neither reloads it nor rounds it to whole pixels.
  const placed = (tile: Tile) => ({
    width: tile.w / tile.step,
    height: tile.h / tile.step,
    transform: [
      { translateX: left + tile.x * points },
      { translateY: top + tile.y * points },
      { scale: points * tile.step },
    ],
  });
  const tiles = tilesFor(page, view, 1 / (points * PixelRatio.get()));

  return (
    <GestureDetector gesture={gestures}>
      <View
        ref={ref}
        collapsable={false}
        testID="page"
        accessible
        role="img"
        aria-label={say(label)}
        style={styles.viewport}
      >
        {[previewOf(page), ...tiles].map((tile, layer) => (
          <Picture
            key={tile.url}
            file={downloaded ? downloadImagePath(page.workId, tile.url) : undefined}
            url={tile.url}
            contentFit="fill"
            allowDownscaling={false}
            missingStyle={layer === 0 ? StyleSheet.absoluteFill : styles.hidden}
            style={[styles.tile, placed(tile)]}
          />
        ))}
        {mark && (
          <View
            testID="mark"
            style={[
              styles.mark,
              {
                left: left + mark.x * points - 4,
                top: top + mark.y * points - 4,
                width: mark.w * points + 8,
                height: mark.h * points + 8,
              },
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  tile: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
  hidden: { display: 'none' },
  mark: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: color.accent,
    borderRadius: radius.sm,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: color.inverse,
  },
});
