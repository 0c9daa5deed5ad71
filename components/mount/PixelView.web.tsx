import { useLayoutEffect, useRef } from 'react';
import type { Size } from '../ui/useSize';
import type { Pixels } from './draw/kit';

/** A plain canvas: Skia's own would take a WebGL context for each thumbnail, and show sRGB as Display P3. */
export function PixelView({ pixels, size }: { pixels: Pixels; size: Size }) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { data, width, height } = pixels;
  useLayoutEffect(() => {
    const image = new ImageData(new Uint8ClampedArray(data.buffer as ArrayBuffer), width, height);
    canvas.current?.getContext('2d', { willReadFrequently: true })?.putImageData(image, 0, 0);
  }, [data, width, height]);
  return (
    <canvas
      ref={canvas}
      width={width}
      height={height}
      style={{ ...size, display: 'block', pointerEvents: 'none' }}
    />
  );
}
