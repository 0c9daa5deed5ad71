import type { Ink } from './ink';
import { emptyPlane, type Plane } from './plane';

/** Room round the cleaned field, so that every outline closes. */
const BORDER = 2;
/** A stroke may pass its box by this share of the box's side before it is cut. */
const OVERRUN = 0.05;

interface Patch {
  pixels: Int32Array;
  /** Pixels on its edge. */
  rim: number;
}

/** The connected patches of ink, or of ground. */
function patchesOf({ data, width }: Plane, inked: boolean): Patch[] {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  const steps = Int32Array.of(-1, 1, -width, width);
  const patches: Patch[] = [];
  let end = 0;
  for (let seed = 0; seed < data.length; seed++) {
    if (seen[seed] || data[seed]! > 0 !== inked) continue;
    const first = end;
    let rim = 0;
    seen[seed] = 1;
    queue[end++] = seed;
    for (let next = first; next < end; next++) {
      for (let side = 0; side < 4; side++) {
        const at = queue[next]! + steps[side]!;
        if (at < 0 || at >= data.length || seen[at]) continue;
        if (data[at]! > 0 !== inked) rim++;
        else {
          seen[at] = 1;
          queue[end++] = at;
        }
      }
    }
    patches.push({ pixels: queue.subarray(first, end), rim });
  }
  return patches;
}

export interface Cleaned {
  field: Plane;
  /** The share of the box that strokes cover. */
  cover: number;
  /** The share of the ink in the box that was taken for noise. */
  dropped: number;
  /** How many separate strokes are left. */
  pieces: number;
}

/** Drops neighbours' slivers, ruled lines and specks, and fills pits, while dots and counters stay. */
export function cleaned({ field, strength, box, noise }: Ink): Cleaned {
  const { data, width, height } = field;
  const side = Math.max(box.w, box.h);
  /** How far a pixel is outside the box; negative inside it. */
  const outside = (at: number) => {
    const y = Math.floor(at / width);
    const x = at - y * width;
    return Math.max(box.x - x, x - box.x - box.w + 1, box.y - y, y - box.y - box.h + 1);
  };
  const erase = ({ pixels }: Patch, value: number) => pixels.forEach((at) => (data[at] = value));

  // Patches are found by stepping through memory, so a blank column keeps one row's end from the next one's start.
  for (let at = 0; at < data.length; at += width) data[at] = Math.min(data[at]!, -0.01);
  const patches = patchesOf(field, true).map((patch) => {
    let [inside, depth, mass] = [0, 0, 0];
    for (const at of patch.pixels) {
      const out = outside(at);
      if (out <= 0) inside++;
      depth = Math.max(depth, -out);
      mass += Math.min(1, strength[at]!);
    }
    return { ...patch, inside, depth, tone: mass / patch.pixels.length };
  });
  const own = patches.filter(({ pixels, rim, inside, depth }) => {
    const ruled = rim > 1.8 * side && pixels.length < 0.016 * side * rim && depth < 0.08 * side;
    return (
      !ruled &&
      (inside > 0.9 * pixels.length ||
        (inside > 0.3 * pixels.length && depth > 0.14 * side) ||
        depth > 0.25 * side)
    );
  });
  const area = own.reduce((sum, { pixels }) => sum + pixels.length, 0);
  const strokeWidth = (2.5 * area) / own.reduce((sum, { rim }) => sum + rim, 1);
  // The more specks a stone has, the larger its largest.
  const specks = patches.filter(({ pixels }) => pixels.length < strokeWidth ** 2).length;
  const leastDot =
    (Math.min(1.1, 0.25 + 9 * noise) + Math.min(1.2, Math.max(0, specks - 5) / 14)) *
    Math.min(strokeWidth, 0.07 * side) ** 2;
  // A faint patch must be larger than a dark one to count as a stroke.
  const strokes = new Set(
    own.filter(({ pixels, tone }) => pixels.length * Math.min(1, tone / 0.8) ** 3 > leastDot),
  );
  for (const patch of patches) if (!strokes.has(patch)) erase(patch, -0.2);

  for (const hole of patchesOf(field, false)) {
    if (hole.pixels.length > leastDot) continue;
    const deepest = hole.pixels.reduce((least, at) => Math.min(least, strength[at]!), 1);
    if (hole.pixels.length < leastDot * (0.08 + Math.max(0, deepest) * 1.6)) erase(hole, 0.2);
  }

  const padded = emptyPlane(width + 2 * BORDER, height + 2 * BORDER);
  padded.data.fill(-0.5);
  for (let y = 0; y < height; y++) {
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const value = data[at]!;
      padded.data[(y + BORDER) * padded.width + x + BORDER] =
        value > 0 ? Math.min(value, 0.1 * (OVERRUN * side - outside(at))) : value;
    }
  }
  const kept = [...strokes].reduce((sum, { inside }) => sum + inside, 0);
  return {
    field: padded,
    pieces: strokes.size,
    cover: kept / (box.w * box.h),
    dropped: 1 - kept / own.reduce((sum, { inside }) => sum + inside, 1),
  };
}
