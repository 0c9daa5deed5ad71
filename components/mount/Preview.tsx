import { useDeferredValue, useMemo, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { layoutMount, type Layout } from '../../store/model/mount/layout';
import { BARE_RECIPE, type Recipe } from '../../store/model/mount/recipe';
import { mount } from '../../store/model/text/mount';
import { visiblePart, type Zoom } from '../../store/model/zoom';
import { fitInside, type Size } from '../ui/useSize';
import { useWords } from '../ui/useWords';
import { useSettledZoom, useZoom } from '../ui/useZoom';
import { kit } from './appKit';
import type { Work } from './draw/filter/work';
import { renderMount } from './draw/mount';
import { PixelView } from './PixelView';

/** The preview zooms until it is this many points long: about the pixels of the largest export. */
const CLOSEST = 4000;
const HOLD_MS = 250;

interface Props {
  work: Work;
  recipe: Recipe;
  viewport: Size;
}

const pixelsAlong = ({ width, height }: Size) => Math.round(Math.max(width, height) * PixelRatio.get());

/** The part in view, drawn again at the screen's own resolution once the fingers rest. */
function Detail({ work, recipe, viewport, content, zoom }: Props & { content: Size; zoom: Zoom }) {
  const { share, screen } = useMemo(() => visiblePart(zoom, viewport, content), [content, viewport, zoom]);
  const pixels = useMemo(() => {
    const regionOf = ({ canvas }: Layout) => ({
      x: canvas.x + share.x * canvas.width,
      y: canvas.y + share.y * canvas.height,
      width: share.width * canvas.width,
      height: share.height * canvas.height,
    });
    return renderMount(kit, work, recipe, pixelsAlong(screen), regionOf);
  }, [recipe, screen, share, work]);
  return (
    <View testID="preview-detail" style={[styles.detail, { left: screen.x, top: screen.y }]}>
      <PixelView pixels={pixels} size={{ width: screen.width, height: screen.height }} />
    </View>
  );
}

export function Preview({ work, recipe: chosen, viewport }: Props) {
  const say = useWords();
  const [held, setHeld] = useState(false);
  // The controls answer at once, and a drag skips the steps that drawing cannot keep up with.
  const settled = useDeferredValue(chosen);
  const recipe = useMemo(
    () => (held ? { ...settled, filterId: BARE_RECIPE.filterId } : settled),
    [held, settled],
  );
  const content = useMemo(
    () => fitInside(layoutMount(work.aspect, settled).canvas, viewport),
    [settled, viewport, work],
  );
  const { zoom, gesture, ref } = useZoom({
    viewport,
    content,
    maxScale: CLOSEST / Math.max(content.width, content.height),
    tapScale: 4,
  });
  const resting = useSettledZoom(zoom);
  const pixels = useMemo(() => renderMount(kit, work, recipe, pixelsAlong(content)), [content, recipe, work]);
  const close = resting && resting.scale > 1 ? resting : undefined;

  const gestures = useMemo(() => {
    const hold = Gesture.LongPress().minDuration(HOLD_MS).runOnJS(true);
    return Gesture.Simultaneous(
      gesture,
      hold.onStart(() => setHeld(true)).onFinalize(() => setHeld(false)),
    );
  }, [gesture]);
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gestures}>
      <View
        ref={ref}
        collapsable={false}
        testID="preview"
        accessible
        role="img"
        aria-label={say(mount.preview)}
        style={styles.viewport}
      >
        <Animated.View style={[moved, close && styles.hidden]}>
          <PixelView pixels={pixels} size={content} />
        </Animated.View>
        {close && <Detail work={work} recipe={recipe} viewport={viewport} content={content} zoom={close} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  detail: { position: 'absolute' },
  hidden: { opacity: 0 },
});
