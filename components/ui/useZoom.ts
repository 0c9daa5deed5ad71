import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panBy, UNZOOMED, zoomAbout, type Zoom, type ZoomLimits } from '../../store/model/zoom';
import { useWheel } from './useWheel';

const SWIPE_DISTANCE = 50;

interface Options extends ZoomLimits {
  /** How far a double tap zooms; all the way by default. */
  tapScale?: number;
  initial?: Zoom;
  /** A sideways drag while not zoomed: 1 towards the right, -1 towards the left. */
  onSwipe?: (direction: 1 | -1) => void;
}

/**
 * Pinch, pan, double tap and wheel. Put `gesture` on a GestureDetector, `ref` on the viewport inside it, and draw
 * from `zoom`, which changes on the UI thread.
 */
export function useZoom({
  viewport,
  content,
  maxScale,
  tapScale = maxScale,
  initial = UNZOOMED,
  onSwipe,
}: Options) {
  const zoom = useSharedValue(initial);
  const pinched = useSharedValue(false);
  const ref = useRef<View>(null);
  const limits = useMemo(
    () => ({
      viewport: { width: viewport.width, height: viewport.height },
      content: { width: content.width, height: content.height },
      maxScale,
    }),
    [viewport.width, viewport.height, content.width, content.height, maxScale],
  );

  // Content that changes shape while zoomed is brought back within reach.
  useEffect(() => zoom.set(zoomAbout(zoom.get(), 1, 0, 0, limits)), [limits, zoom]);

  const gesture = useMemo(() => {
    const midX = limits.viewport.width / 2;
    const midY = limits.viewport.height / 2;
    const pinch = Gesture.Pinch()
      .withTestId('pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        pinched.set(true);
        zoom.set(zoomAbout(zoom.get(), scaleChange, focalX - midX, focalY - midY, limits));
      });
    const pan = Gesture.Pan()
      .withTestId('pan')
      .averageTouches(true)
      .onBegin(() => pinched.set(false))
      .onChange(({ changeX, changeY }) => zoom.set(panBy(zoom.get(), changeX, changeY, limits)))
      .onEnd(({ translationX, translationY }) => {
        const sideways = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY));
        if (onSwipe && sideways && zoom.get().scale === 1 && !pinched.get()) {
          scheduleOnRN(onSwipe, translationX > 0 ? 1 : -1);
        }
      });
    const doubleTap = Gesture.Tap()
      .withTestId('double-tap')
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => {
        const zoomed = zoom.get().scale > 1;
        const { scale, ...offset } = zoomed
          ? UNZOOMED
          : zoomAbout(UNZOOMED, tapScale, x - midX, y - midY, limits);
        zoom.set(withTiming({ scale, ...offset }, { duration: 180 }));
      });
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [limits, onSwipe, pinched, tapScale, zoom]);

  useWheel(
    ref,
    useCallback((factor, x, y) => zoom.set(zoomAbout(zoom.get(), factor, x, y, limits)), [limits, zoom]),
  );

  return { zoom, gesture, ref };
}

/** The zoom as React state, for what is drawn from it on every frame. */
export function useLiveZoom(zoom: SharedValue<Zoom>, initial = UNZOOMED): Zoom {
  const [live, setLive] = useState(initial);
  useAnimatedReaction(
    () => zoom.get(),
    (now) => scheduleOnRN(setLive, now),
  );
  return live;
}

const REST_MS = 140;

/** The zoom once it has come to rest; undefined while it moves. */
export function useSettledZoom(zoom: SharedValue<Zoom>): Zoom | undefined {
  const live = useLiveZoom(zoom);
  const [settled, setSettled] = useState(live);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(live), REST_MS);
    return () => clearTimeout(timer);
  }, [live]);
  return settled === live ? settled : undefined;
}
