import type { SkImage } from '@shopify/react-native-skia';
import { sampler, SK, type Disposable, type Kit } from '../kit';
import { analyse, type Analysis, type Survey } from './analysis';

/** A photograph of a work, ready to be drawn. */
export interface Work extends Analysis, Disposable {
  aspect: number;
  /** The photograph, then each half the size of the one before. */
  levels: [SkImage, ...SkImage[]];
  lightImage: SkImage;
  markedImage: SkImage;
}

const SURVEY_CELLS = 13_000;
const SMALLEST_LEVEL = 96;

const POOL = `
uniform shader photo;
uniform float2 cell;
uniform float way;
half4 main(float2 p) {
  float3 best = float3(0.0);
  float3 sum = float3(0.0);
  float top = -9.0;
  for (float y = 0.125; y < 1.0; y += 0.25) {
    for (float x = 0.125; x < 1.0; x += 0.25) {
      float3 tap = photo.eval((floor(p) + float2(x, y)) * cell).rgb;
      float rank = way * (tap.r + tap.g + tap.b);
      sum += tap;
      if (rank > top) { top = rank; best = tap; }
    }
  }
  return half4(way == 0.0 ? sum / 16.0 : best, 1.0);
}`;

export function resized(kit: Kit, image: SkImage, width: number, height: number) {
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  return kit.paint(width, height, (canvas) =>
    canvas.drawImageRectOptions(image, whole, { x: 0, y: 0, width, height }, SK.linear, SK.noMipmap),
  );
}

/** Skia's own mipmaps are not used inside a runtime shader on the CPU, so the levels are kept here. */
export function levelsOf(kit: Kit, image: SkImage): Work['levels'] {
  const levels: Work['levels'] = [image];
  for (let last = image; Math.max(last.width(), last.height()) > 2 * SMALLEST_LEVEL; levels.push(last)) {
    last = kit.imageOf(resized(kit, last, Math.ceil(last.width() / 2), Math.ceil(last.height() / 2)));
  }
  return levels;
}

/** The smallest level that is nearly as wide as this many pixels. */
export const levelFor = (levels: Work['levels'], width: number): SkImage =>
  levels.filter((level) => level.width() >= 0.85 * width).pop() ?? levels[0];

export function surveyOf(kit: Kit, levels: Work['levels']): Survey {
  const [image] = levels;
  const scale = Math.min(1, Math.sqrt(SURVEY_CELLS / (image.width() * image.height())));
  const [width, height] = [Math.ceil(image.width() * scale), Math.ceil(image.height() * scale)];
  const source = levelFor(levels, 3 * width);
  const pooled = (way: number) =>
    kit.paint(width, height, (canvas, own) => {
      const paint = own(kit.Skia.Paint());
      paint.setShader(
        own(
          kit.shader(POOL, { cell: [source.width() / width, source.height() / height], way }, [
            own(sampler(source)),
          ]),
        ),
      );
      canvas.drawPaint(paint);
    });
  return { palest: pooled(1), mean: pooled(0), darkest: pooled(-1) };
}

/** Takes over an opaque image, and frees it when the work is disposed of. */
export function prepareWork(kit: Kit, image: SkImage): Work {
  const levels = levelsOf(kit, image);
  const analysis = analyse(surveyOf(kit, levels));
  const lightImage = kit.imageOf(analysis.light);
  const markedImage = kit.imageOf(analysis.marked);
  return {
    ...analysis,
    aspect: image.width() / image.height(),
    levels,
    lightImage,
    markedImage,
    dispose: () => [...levels, lightImage, markedImage].forEach((each) => each.dispose()),
  };
}
