import type { SkCanvas, SkShader } from '@shopify/react-native-skia';
import { grown, overlaps, type Rect } from '../../../store/model/mount/rect';
import { sampler, SK, type Kit, type Own } from './kit';
import { noisePixels, PRELUDE } from './noise';

export type Uniforms = Parameters<Kit['shader']>[1];

export const boxOf = ({ x, y, width, height }: Rect) => [x, y, width, height];

/** Shades regions of a canvas whose unit is a centimetre. */
export class Brush {
  private readonly noise: SkShader;

  constructor(
    readonly kit: Kit,
    readonly canvas: SkCanvas,
    readonly own: Own,
    /** What the canvas shows. */
    private readonly view: Rect,
    /** The size of a pixel. */
    readonly pixel: number,
    private readonly seed: number,
  ) {
    this.noise = own(sampler(kit.texture('noise', noisePixels), 'repeat'));
  }

  /** Fills a rectangle, but for a hole, with a shader that makes its own soft edges. */
  shade(
    source: string,
    rect: Rect,
    uniforms: Uniforms,
    { children = [], hole }: { children?: SkShader[]; hole?: Rect } = {},
  ) {
    const area = grown(rect, this.pixel);
    if (!overlaps(area, this.view)) return;
    const { kit, canvas, own, pixel } = this;
    const seed = [(this.seed * 37) % 251, (this.seed * 101) % 241];
    const paint = own(kit.Skia.Paint());
    paint.setAntiAlias(false);
    paint.setShader(
      own(kit.shader(PRELUDE + source, { pixel, seed, ...uniforms }, [this.noise, ...children.map(own)])),
    );
    for (const part of hole ? partsRound(area, grown(hole, -pixel)) : [area]) canvas.drawRect(part, paint);
  }

  line(points: [number, number][], width: number, color: string) {
    const { Skia } = this.kit;
    const paint = this.own(Skia.Paint());
    paint.setStyle(SK.stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeCap(SK.round);
    paint.setStrokeJoin(SK.round);
    paint.setColor(Skia.Color(color));
    const path = Skia.Path.MakeFromSVGString(`M${points.flat().join(' ')}`);
    if (path) this.canvas.drawPath(this.own(path), paint);
  }
}

/** Four rectangles in place of a clip, so that no time goes on pixels that something else will cover. */
function partsRound(area: Rect, hole: Rect): Rect[] {
  if (hole.width <= 0 || hole.height <= 0) return [area];
  const [right, bottom] = [hole.x + hole.width, hole.y + hole.height];
  return [
    { ...area, height: hole.y - area.y },
    { ...area, y: bottom, height: area.y + area.height - bottom },
    { ...hole, x: area.x, width: hole.x - area.x },
    { ...hole, x: right, width: area.x + area.width - right },
  ].filter(({ width, height }) => width > 0 && height > 0);
}
