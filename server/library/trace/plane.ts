/** One channel of an image. */
export interface Plane {
  data: Float32Array;
  width: number;
  height: number;
}

export const emptyPlane = (width: number, height: number): Plane => ({
  data: new Float32Array(width * height),
  width,
  height,
});

/** Resamples the rows with Gaussian weights and writes them as columns, so that two passes do both axes. */
function resampleAcross({ data, width, height }: Plane, count: number, sigma: number): Plane {
  const out = new Float32Array(height * count);
  const reach = 2.3 * sigma;
  const weights = new Float64Array(Math.ceil(2 * reach) + 1);
  for (let x = 0; x < count; x++) {
    const centre = ((x + 0.5) * width) / count - 0.5;
    const first = Math.max(0, Math.ceil(centre - reach));
    const taps = Math.min(width - 1, Math.floor(centre + reach)) - first + 1;
    let total = 0;
    for (let tap = 0; tap < taps; tap++)
      total += weights[tap] = Math.exp(-(((first + tap - centre) / sigma) ** 2) / 2);
    for (let y = 0, start = first; y < height; y++, start += width) {
      let sum = 0;
      for (let tap = 0; tap < taps; tap++) sum += weights[tap]! * data[start + tap]!;
      out[x * height + y] = sum / total;
    }
  }
  return { data: out, width: height, height: count };
}

/** Scales and blurs at once. Sigma is in source pixels, and at least a half. */
export const resample = (plane: Plane, width: number, height: number, sigma: number): Plane =>
  resampleAcross(resampleAcross(plane, width, sigma), height, sigma);

function spreadAcross({ data, width, height }: Plane, radius: number): Plane {
  const out = emptyPlane(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let most = -Infinity;
      const end = y * width + Math.min(width - 1, x + radius);
      for (let at = y * width + Math.max(0, x - radius); at <= end; at++)
        if (data[at]! > most) most = data[at]!;
      out.data[x * height + y] = most;
    }
  }
  return out;
}

/** The greatest value within a radius of each pixel. */
export const spread = (plane: Plane, radius: number): Plane =>
  spreadAcross(spreadAcross(plane, radius), radius);

export interface Levels {
  /** Otsu's split. */
  split: number;
  /** The share of the variance that the split explains. */
  separation: number;
  low: number;
  high: number;
  /** The spread of the lower class about its median. */
  noise: number;
}

/** The two tones of values from 0 to 255. */
export function levelsOf({ data, width, height }: Plane, box = { x: 0, y: 0, w: width, h: height }): Levels {
  const counts = new Float64Array(256);
  const step = box.w * box.h > 10_000 ? 2 : 1;
  for (let y = box.y; y < box.y + box.h; y += step) {
    for (let x = box.x; x < box.x + box.w; x += step)
      counts[Math.min(255, Math.max(0, data[y * width + x]! | 0))]!++;
  }
  let [total, sum, squares] = [0, 0, 0];
  counts.forEach((count, level) => {
    total += count;
    sum += count * level;
    squares += count * level * level;
  });
  let [below, sumBelow, best, split, lower] = [0, 0, 0, 0, total];
  counts.forEach((count, level) => {
    below += count;
    sumBelow += count * level;
    const between = below < total ? (sum * below - sumBelow * total) ** 2 / (below * (total - below)) : 0;
    if (between > best) [best, split, lower] = [between, level, below];
  });
  const quantile = (rank: number) => counts.findIndex((count) => (rank -= count) < 0);
  return {
    split,
    separation: best / (squares * total - sum * sum || 1),
    low: quantile(lower / 2),
    high: quantile(Math.min(total - 1, lower + (total - lower) * 0.6)),
    noise: (quantile(lower * 0.7) - quantile(lower * 0.16)) / 1.5,
  };
}
