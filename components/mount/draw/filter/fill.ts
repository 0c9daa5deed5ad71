/**
 * Fills a grid's unknown cells smoothly from its known ones: each coarser grid gives the finer a first guess, which is
 * then relaxed towards its neighbours.
 */
export function filled(values: Float32Array, known: Uint8Array, width: number, height: number): Float32Array {
  const out = values.slice();
  if (width === 1 && height === 1) return out;
  const halfWidth = (width + 1) >> 1;
  const sums = new Float32Array(halfWidth * ((height + 1) >> 1));
  const counts = new Uint8Array(sums.length);
  const gaps: number[] = [];
  for (let y = 0, at = 0; y < height; y++) {
    const row = (y >> 1) * halfWidth;
    for (let x = 0; x < width; x++, at++) {
      if (known[at]) {
        sums[row + (x >> 1)]! += values[at]!;
        counts[row + (x >> 1)]!++;
      } else gaps.push(at);
    }
  }
  if (gaps.length === 0) return out;
  for (let at = 0; at < sums.length; at++) sums[at]! /= counts[at] || 1;
  const coarse = filled(sums, counts, halfWidth, (height + 1) >> 1);
  for (const at of gaps) out[at] = coarse[((at / width) >> 1) * halfWidth + ((at % width) >> 1)]!;

  const sweeps = gaps.length > 1500 ? 2 : 6;
  for (let sweep = 0; sweep < sweeps; sweep++) {
    for (let gap = 0; gap < gaps.length; gap++) {
      const at = gaps[gap]!;
      const x = at % width;
      out[at] =
        (out[x > 0 ? at - 1 : at]! +
          out[x < width - 1 ? at + 1 : at]! +
          out[at >= width ? at - width : at]! +
          out[at + width < out.length ? at + width : at]!) /
        4;
    }
  }
  return out;
}
