import { Canvas, Image } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import type { Size } from '../ui/useSize';
import { kit } from './appKit';
import type { Pixels } from './draw/kit';

/** The canvas draws on the UI thread, and may want an image for a moment after it is replaced. */
const IN_USE_MS = 500;

export function PixelView({ pixels, size }: { pixels: Pixels; size: Size }) {
  const image = useMemo(() => kit.imageOf(pixels), [pixels]);
  useEffect(() => () => void setTimeout(() => image.dispose(), IN_USE_MS), [image]);
  return (
    <Canvas style={{ ...size, pointerEvents: 'none' }}>
      <Image image={image} x={0} y={0} {...size} fit="fill" />
    </Canvas>
  );
}
