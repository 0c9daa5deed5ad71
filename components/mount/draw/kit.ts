import type {
  Skia as SkiaApi,
  SkCanvas,
  SkImage,
  SkRuntimeEffect,
  SkShader,
  SkSurface,
} from '@shopify/react-native-skia';
import type { Rect } from '../../../store/model/mount/rect';

export type Skia = typeof SkiaApi;

/** Skia's constants by value: importing its enums would load React Native, and the renderer also runs in Node. */
export const SK = {
  clamp: 0,
  repeat: 1,
  mirror: 2,
  linear: 1,
  noMipmap: 0,
  rgba: 4,
  unpremultiplied: 3,
  difference: 0,
  intersect: 1,
  stroke: 1,
  round: 1,
  png: 4,
  jpeg: 3,
  source: 1,
} as const;

/** Unpremultiplied RGBA. On a phone Skia takes the whole buffer, so `data` is never a part of one. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Disposable {
  dispose(): void;
}

/** Marks a Skia object to be freed when the drawing ends. */
export type Own = <Thing extends Disposable>(thing: Thing) => Thing;

export function owning<Result>(work: (own: Own) => Result): Result {
  const owned: Disposable[] = [];
  try {
    return work((thing) => {
      owned.push(thing);
      return thing;
    });
  } finally {
    for (const thing of owned.reverse()) thing.dispose();
  }
}

const TILE = 1024;
const formatOf = (width: number, height: number) => ({
  width,
  height,
  colorType: SK.rgba,
  alphaType: SK.unpremultiplied,
});

/**
 * Skia, with one surface that draws everything a tile at a time. So each shader is compiled once, an export of any size
 * needs no larger texture, and a browser never runs out of WebGL contexts.
 */
export class Kit {
  private surface?: SkSurface;
  private readonly effects = new Map<string, SkRuntimeEffect>();
  private readonly textures = new Map<string, SkImage>();

  constructor(
    readonly Skia: Skia,
    private readonly device: 'gpu' | 'cpu',
  ) {}

  /** `draw` gets the part of the picture that its canvas covers. It may not call `paint` itself. */
  paint(width: number, height: number, draw: (canvas: SkCanvas, own: Own, tile: Rect) => void): Pixels {
    const { Surface } = this.Skia;
    const surface = (this.surface ??=
      (this.device === 'gpu' ? Surface.MakeOffscreen(TILE, TILE) : Surface.Make(TILE, TILE)) ?? undefined);
    if (!surface) throw new Error('Skia could not make a surface');
    const canvas = surface.getCanvas();
    const data = new Uint8Array(4 * width * height);
    for (let y = 0; y < height; y += TILE) {
      for (let x = 0; x < width; x += TILE) {
        const tile = { x, y, width: Math.min(TILE, width - x), height: Math.min(TILE, height - y) };
        const drawn = owning((own) => {
          const depth = canvas.save();
          try {
            canvas.translate(-x, -y);
            canvas.clipRect(tile, SK.intersect, false);
            canvas.clear(Float32Array.of(0, 0, 0, 0));
            draw(canvas, own, tile);
          } finally {
            canvas.restoreToCount(depth);
          }
          surface.flush();
          return canvas.readPixels(0, 0, formatOf(tile.width, tile.height));
        });
        if (!drawn) throw new Error('Skia could not read its surface');
        const row = 4 * tile.width;
        for (let line = 0; line < tile.height; line++)
          data.set(drawn.subarray(line * row, (line + 1) * row), 4 * ((y + line) * width + x));
      }
    }
    return { data, width, height };
  }

  imageOf({ data, width, height }: Pixels): SkImage {
    const image = owning((own) =>
      this.Skia.Image.MakeImage(formatOf(width, height), own(this.Skia.Data.fromBytes(data)), 4 * width),
    );
    if (!image) throw new Error('Skia could not make an image');
    return image;
  }

  decode(bytes: Uint8Array): SkImage | null {
    return owning((own) => this.Skia.Image.MakeImageFromEncoded(own(this.Skia.Data.fromBytes(bytes))));
  }

  encode(pixels: Pixels, format: 'png' | 'jpeg'): Uint8Array {
    return owning((own) => own(this.imageOf(pixels)).encodeToBytes(SK[format], format === 'png' ? 100 : 93));
  }

  /** A small image that is made once and kept. */
  texture(name: string, make: () => Pixels): SkImage {
    const image = this.textures.get(name) ?? this.imageOf(make());
    this.textures.set(name, image);
    return image;
  }

  /** A shader from SkSL, with its uniforms given by name. */
  shader(
    source: string,
    uniforms: Record<string, number | boolean | readonly number[]>,
    children: SkShader[],
  ): SkShader {
    const effect = this.effects.get(source) ?? this.Skia.RuntimeEffect.Make(source);
    if (!effect) throw new Error('A shader did not compile');
    this.effects.set(source, effect);
    const values = Array.from({ length: effect.getUniformCount() }, (_, index) => {
      const value = uniforms[effect.getUniformName(index)];
      if (value === undefined) throw new Error(`The uniform ${effect.getUniformName(index)} has no value`);
      return typeof value === 'object' ? value : Number(value);
    });
    return effect.makeShaderWithChildren(values.flat(), children);
  }
}

/** An image as a shader in its own pixels. */
export const sampler = (image: SkImage, tiling: 'clamp' | 'repeat' | 'mirror' = 'clamp'): SkShader =>
  image.makeShaderOptions(SK[tiling], SK[tiling], SK.linear, SK.noMipmap);
