import type { Box } from '../../../store/model/glyph';
import { emptyPlane, levelsOf, resample, spread, type Plane } from './plane';

/** An opaque image of three channels. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
}

export type Ground = 'dark' | 'pale';

/** Glyphs are enlarged or reduced to this many pixels before they are traced. */
const WORKING_SIDE = 200;
/** How far round a box its neighbours are looked for, as a share of its side. */
const MARGIN = 0.1;

function around({ width, height }: Raster, box: Box, margin: number): Box {
  const [x, y] = [Math.max(0, box.x - margin), Math.max(0, box.y - margin)];
  return {
    x,
    y,
    w: Math.min(width, box.x + box.w + margin) - x,
    h: Math.min(height, box.y + box.h + margin) - y,
  };
}

/** How much redder than green the ground is, with room for its grain. */
function usualRedness({ data, width }: Raster, area: Box, ground: Ground): number {
  const rednesses = Int16Array.from({ length: 400 }, (_, index) => {
    const at =
      3 *
      ((area.y + (((index * area.h) / 400) | 0)) * width +
        area.x +
        (((((index * 37) % 100) * area.w) / 100) | 0));
    return data[at]! - data[at + 1]!;
  }).sort();
  return Math.max(0, rednesses[ground === 'pale' ? 160 : 340]!) + 8;
}

/** How much each pixel looks like a stroke, from 0 to 255. What is redder than the ground is a seal, and counts as ground. */
function strokeTones(raster: Raster, area: Box, ground: Ground): Plane {
  const { data, width } = raster;
  const usual = usualRedness(raster, area, ground);
  const pale = ground === 'pale';
  const plane = emptyPlane(area.w, area.h);
  for (let y = 0; y < area.h; y++) {
    for (let x = 0, at = 3 * ((area.y + y) * width + area.x); x < area.w; x++, at += 3) {
      const red = data[at]!;
      const green = data[at + 1]!;
      const tone = pale ? 255 - (0.75 * red + 0.25 * green) : 0.7 * green + 0.3 * data[at + 2]!;
      plane.data[y * area.w + x] = tone - 2 * Math.max(0, red - green - usual);
    }
  }
  return plane;
}

/** Whichever tone lines the edges of most boxes is the ground. */
export function groundOf(raster: Raster, boxes: Box[]): Ground {
  let paleLead = 0;
  for (const box of boxes.slice(0, 24)) {
    const tones = strokeTones(raster, around(raster, box, 2), 'pale');
    const { data, width, height } = tones;
    const { split } = levelsOf(tones);
    const vote = (at: number) => (data[at]! < split + 1 ? 1 : -1);
    for (let x = 0; x < width; x++) paleLead += vote(x) + vote((height - 1) * width + x);
    for (let y = 0; y < height; y++) paleLead += vote(y * width) + vote(y * width + width - 1);
  }
  return paleLead >= 0 ? 'pale' : 'dark';
}

export interface Ink {
  /** Above zero inside a stroke. */
  field: Plane;
  /** 0 is the ground, and 1 a full stroke. */
  strength: Float32Array;
  /** The glyph's box in the field. */
  box: Box;
  /** The ground's grain, as a share of the strokes' contrast. */
  noise: number;
  separation: number;
  /** Field pixels to a source pixel. */
  scale: number;
}

/** Separates a glyph's strokes from their ground. */
export function inkOf(raster: Raster, source: Box, ground: Ground): Ink | null {
  const side = Math.max(source.w, source.h);
  const area = around(raster, source, Math.ceil(side * MARGIN));
  const tones = strokeTones(raster, area, ground);
  const raw = levelsOf(tones);
  if (raw.high - raw.low < 12) return null;

  const scale = Math.min(5, WORKING_SIDE / side);
  const [width, height] = [Math.ceil(area.w * scale), Math.ceil(area.h * scale)];
  const grain = raw.noise / (raw.high - raw.low);
  const field = resample(tones, width, height, Math.max(0.56, (0.6 + 7 * Math.min(grain, 0.2)) / scale));
  const box = {
    x: Math.floor((source.x - area.x) * scale),
    y: Math.floor((source.y - area.y) * scale),
    w: Math.floor(source.w * scale),
    h: Math.floor(source.h * scale),
  };
  const { low, high, noise: spreadOfGround, separation } = levelsOf(field, box);
  if (high - low < 12) return null;
  const noise = spreadOfGround / (high - low);
  const strength = new Float32Array(field.data.length);
  for (let at = 0; at < strength.length; at++) strength[at] = (field.data[at]! - low) / (high - low);

  // A hairline is paler than a full stroke, so its edge lies at half of its own height, not of the page's.
  const coarse = resample(
    { data: strength, width, height },
    Math.ceil(width / 3),
    Math.ceil(height / 3),
    0.8,
  );
  const peaks = resample(spread(coarse, scale > 2.5 ? 3 : 2), width, height, 0.7).data;
  const floor = Math.min(0.48, 0.2 + 2.2 * noise);
  for (let at = 0; at < strength.length; at++) {
    field.data[at] = strength[at]! - Math.max(floor, 0.5 * Math.min(1.05, peaks[at]!));
  }
  return { field, strength, box, noise, separation, scale };
}
