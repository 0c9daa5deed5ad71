import type { Raster } from '../library/trace';
import { between, lineThrough, sheetBehind, sidesOf, type Vector } from './geometry';
import { CHROMA_WEIGHT } from './lines';
import { cellAt, FLANK, type Outline } from './outlines';

export type Color = [number, number, number];

export function colorAt({ data, width, height }: Raster, [x, y]: Vector): Color {
  const at = 3 * cellAt(x, y, width, height);
  return [data[at]!, data[at + 1]!, data[at + 2]!];
}

export const medianColor = (colors: Color[]): Color =>
  [0, 1, 2].map(
    (channel) => new Uint8Array(colors.map((color) => color[channel]!)).sort()[colors.length >> 1],
  ) as Color;

/** Shadows change lightness alone, so it counts for less. */
export const unlike = (a: Color, b: Color) =>
  Math.sqrt(0.36 * (a[0] - b[0]) ** 2 + CHROMA_WEIGHT ** 2 * ((a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2));

export const hueGap = (a: Color, b: Color) => Math.hypot(a[1] - b[1], a[2] - b[2]);

const meanOf = <Item>(items: Item[], measure: (item: Item) => number) =>
  items.reduce((sum, item) => sum + measure(item), 0) / items.length;

const SHARES = Array.from({ length: 20 }, (_, at) => (at + 0.5) / 20);

const INTERIOR = Array.from({ length: 144 }, (_, at): Vector => [
  ((at % 12) + 0.5) / 12,
  (Math.floor(at / 12) + 0.5) / 12,
]);

/** How much an outline looks like one sheet of paper, from its edges and from what lies on either side of them. */
export function judge(lab: Raster, { quad, score }: Outline): number {
  const flanks = sidesOf(quad).map(([from, to]) => {
    const { nx, ny } = lineThrough(from, to);
    const beside = (away: number) =>
      SHARES.map((share) => between(from, to, share)).map(([x, y]) =>
        colorAt(lab, [x + away * nx, y + away * ny]),
      );
    return { inner: beside(FLANK), outer: beside(-FLANK - 1) };
  });
  const paper = medianColor(flanks.flatMap(({ inner }) => inner));
  const likePaper = (color: Color) => 1 / (1 + (unlike(color, paper) / 26) ** 2);

  const margins = flanks.map(({ inner }) => meanOf(inner, likePaper));
  // On every side, the paper is inside and something else is outside.
  const parted = flanks.map(({ inner, outer }) =>
    meanOf(
      SHARES.map((_, at) => at),
      (at) => Math.tanh((unlike(outer[at]!, paper) - unlike(inner[at]!, paper)) / 8),
    ),
  );
  const interior = INTERIOR.map(([across, down]) =>
    colorAt(lab, between(between(quad[0], quad[1], across), between(quad[3], quad[2], across), down)),
  );
  const paler = Math.tanh((paper[0] - medianColor(flanks.flatMap(({ outer }) => outer))[0]) / 25);
  const dyed = Math.tanh(Math.hypot(paper[1] - 128, paper[2] - 128) / 45);
  // Ink is darker than its paper; a large pale patch is a sheet that lies on this surface.
  const covered = meanOf(interior, (color) => Number(color[0] > paper[0] + 60));
  const [x, y] = between(between(quad[0], quad[2], 0.5), between(quad[1], quad[3], 0.5), 0.5);
  const offCentre = Math.hypot(x / lab.width - 0.5, y / lab.height - 0.5);
  // Past a fold lies more of the same paper, paler than the desk that lies past the other sides.
  const outers = flanks.map(({ outer }) => medianColor(outer));
  const desk = outers.map(([lightness]) => lightness).sort((a, b) => a - b)[1]!;
  const folded =
    paper[0] > desk + 30 &&
    outers.some((outer) => hueGap(outer, paper) < 6 && outer[0] > desk + 0.5 * (paper[0] - desk));
  const skew = Math.min(
    ...[24, 34, 55].map((lens) => Math.abs(sheetBehind(quad, lab.width, lab.height, lens).skew)),
  );

  return (
    score +
    0.2 * meanOf(margins, Number) +
    0.15 * Math.min(...margins) +
    0.2 * Math.min(...parted) +
    0.3 * Math.min(0.7, meanOf(interior, likePaper)) +
    0.15 * Math.max(paler, 2 * dyed - 1) -
    0.2 * Number(folded) -
    1.2 * Math.max(0, skew - 0.04) -
    1.2 * Math.max(0, covered - 0.1) -
    1.1 * Math.max(0, offCentre - 0.17)
  );
}
