import { filled } from './fill';

/** The palest colour in each cell of a small grid, from 0 to 1, and the logarithm of its lightness. */
export interface Cells {
  width: number;
  height: number;
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
  level: Float32Array;
}

/** Light changes by less than this from cell to cell, or bends by less; the edge of even the palest ink does more. */
const GENTLE = 0.028;
const STEEPEST_SHADOW = 0.17;
/** No shadow is darker than this against the best-lit paper (a logarithm: about 36%). */
const DEEPEST_SHADOW = 1.02;
/** How far a cell's hue may be from its neighbour's, and from the paper's. */
const HUE_STEP = 0.035;
const HUE_RANGE = 0.065;

interface Region {
  cells: number[];
  level: number;
  onBorder: number;
}

/** Patches over which the colour changes only as light does. */
function regionsOf({ width, height, level }: Cells, warmth: Float32Array, tint: Float32Array): Region[] {
  const count = width * height;
  const seen = new Uint8Array(count);
  const regions: Region[] = [];
  for (let seed = 0; seed < count; seed++) {
    if (seen[seed]) continue;
    const region: Region = { cells: [seed], level: 0, onBorder: 0 };
    seen[seed] = 1;
    for (let next = 0; next < region.cells.length; next++) {
      const at = region.cells[next]!;
      const x = at % width;
      region.level += level[at]!;
      for (let side = 0; side < 4; side++) {
        const step = side === 0 ? -1 : side === 1 ? 1 : side === 2 ? -width : width;
        const to = at + step;
        if (to < 0 || to >= count || (side === 0 && x === 0) || (side === 1 && x === width - 1)) {
          region.onBorder++;
          continue;
        }
        if (seen[to]) continue;
        const change = level[to]! - level[at]!;
        if (change > GENTLE || change < -GENTLE) {
          // A shadow's edge is a slope that goes on for several cells; an edge of ink is over within two.
          const before = level[at]! - (level[at - step] ?? NaN);
          const after = (level[to + step] ?? NaN) - level[to]!;
          if (!(
            Math.abs(change) < STEEPEST_SHADOW &&
            before / change > 0.3 &&
            after / change > 0.3 &&
            before / change < 3 &&
            after / change < 3
          ))
            continue;
        }
        if (Math.abs(warmth[to]! - warmth[at]!) + Math.abs(tint[to]! - tint[at]!) > HUE_STEP) continue;
        seen[to] = 1;
        region.cells.push(to);
      }
    }
    region.level /= region.cells.length;
    regions.push(region);
  }
  return regions;
}

/** Marks the cells that show bare paper, in light or in shadow, and none that show ink, a wash or a seal. */
export function paperCells(cells: Cells): Uint8Array {
  const { width, height, red, green, blue, level } = cells;
  const count = width * height;
  const warmth = new Float32Array(count);
  const tint = new Float32Array(count);
  for (let at = 0; at < count; at++) {
    const sum = red[at]! + green[at]! + blue[at]! + 0.1;
    warmth[at] = (red[at]! - blue[at]!) / sum;
    tint[at] = (red[at]! + blue[at]! - 2 * green[at]!) / sum;
  }
  const regions = regionsOf(cells, warmth, tint);
  const weight = (region: Region) => region.cells.length * Math.exp(2 * region.level);
  const main = regions.reduce((best, region) => (weight(region) > weight(best) ? region : best));
  const sample = main.cells.filter((_, index) => index % 11 === 0);
  const medianOf = (values: Float32Array) =>
    Float32Array.from(sample, (at) => values[at]!).sort()[sample.length >> 1]!;
  const [paperWarmth, paperTint] = [medianOf(warmth), medianOf(tint)];
  const floor = main.level - DEEPEST_SHADOW + 0.12;

  const paper = new Uint8Array(count);
  // Light runs from warm to cool, and most of all in shadow; pink and green come from a wash.
  const hueGap = (at: number) =>
    Math.abs(warmth[at]! - paperWarmth) +
    2 * Math.abs(tint[at]! - paperTint) -
    0.1 * Math.max(0, main.level - level[at]!);
  const accept = (region: Region, range: number) => {
    for (const at of region.cells) if (level[at]! > floor && hueGap(at) < range) paper[at] = 1;
  };
  // A hard shadow is cut off from the lit paper, but unlike a wash it comes in over the sheet's edge.
  const shadowed = ({ cells: { length }, onBorder }: Region) =>
    length > 0.02 * count && onBorder > 0.9 * Math.sqrt(length);
  for (const region of regions)
    if (region === main || (shadowed(region) && region.level > floor + 0.1)) accept(region, HUE_RANGE);
  paper[main.cells[0]!] ||= Number(!paper.includes(1));

  // Paper that strokes enclose is as pale as the light round it says that it should be.
  for (let round = 0; round < 2; round++) {
    const expected = filled(level, paper, width, height);
    for (const region of regions) {
      if (paper[region.cells[0]!]) continue;
      let shortfall = 0;
      for (const at of region.cells) shortfall += expected[at]! - level[at]!;
      if (shortfall < 0.04 * region.cells.length) accept(region, 0.75 * HUE_RANGE);
    }
  }
  return paper;
}
