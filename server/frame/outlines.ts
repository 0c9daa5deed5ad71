import { areaOf, crossing, type Line, type Quad, type Vector } from './geometry';
import { CHROMA_WEIGHT, type Edges } from './lines';

/** How far to each side of a line its two colours are read. A ruled line has the same colour on both. */
export const FLANK = 4;
const OVERSHOOT = 14;
const SHORTEST_SIDE = 24;
const LEAST_AREA = 0.03;
const KEPT = 90;
const TWINS = 16;

/** A line with the running sum, along it, of the evidence that it parts two surfaces. */
interface Rail extends Line {
  sums: Float32Array;
  origin: number;
}

export interface Outline {
  quad: Quad;
  score: number;
}

export const cellAt = (x: number, y: number, width: number, height: number) =>
  Math.min(height - 1, Math.max(0, Math.round(y))) * width + Math.min(width - 1, Math.max(0, Math.round(x)));

function evidenceAt(
  { data, width, height, strength, acrossX, acrossY }: Edges,
  x: number,
  y: number,
  { nx, ny }: Line,
): number {
  if (x < 1 || y < 1 || x > width - 2 || y > height - 2) return 0;
  let crest = 0;
  for (let away = -2; away <= 2; away++) {
    const cell = cellAt(x + away * nx, y + away * ny, width, height);
    if (Math.abs(acrossX[cell]! * nx + acrossY[cell]! * ny) > 0.94)
      crest = Math.max(crest, strength[cell]! * (1 - 0.06 * away * away));
  }
  const one = 3 * cellAt(x + FLANK * nx, y + FLANK * ny, width, height);
  const other = 3 * cellAt(x - FLANK * nx, y - FLANK * ny, width, height);
  const step = Math.sqrt(
    (data[one]! - data[other]!) ** 2 +
      CHROMA_WEIGHT ** 2 *
        ((data[one + 1]! - data[other + 1]!) ** 2 + (data[one + 2]! - data[other + 2]!) ** 2),
  );
  return Math.min(1, (1.15 * crest * crest) / (crest * crest + 2)) * (0.3 + (0.7 * step) / (step + 6));
}

function railOf(edges: Edges, line: Line): Rail {
  const origin = Math.ceil(Math.hypot(edges.width, edges.height)) + 2 * OVERSHOOT + 40;
  const sums = new Float32Array(2 * origin);
  for (let at = 1; at < sums.length; at++) {
    const along = at - origin;
    sums[at] =
      sums[at - 1]! +
      evidenceAt(
        edges,
        line.offset * line.nx - along * line.ny,
        line.offset * line.ny + along * line.nx,
        line,
      );
  }
  return { ...line, sums, origin };
}

const placeOn = ({ nx, ny, origin }: Rail, [x, y]: Vector) => Math.round(y * nx - x * ny) + origin;

/** The likeliest four-sided outlines that the lines make, judged by their edges alone. */
export function outlinesOf(edges: Edges, lines: Line[]): Outline[] {
  const { width, height } = edges;
  const rails = lines.map((line) => railOf(edges, line));
  const slack = 0.04 * Math.max(width, height);
  const corners = rails.map((a) =>
    rails.map((b) => {
      const [x, y] = crossing(a, b);
      return Math.abs(a.nx * b.nx + a.ny * b.ny) < 0.75 &&
        x > -slack &&
        y > -slack &&
        x < width + slack &&
        y < height + slack
        ? ([x, y] as Vector)
        : null;
    }),
  );
  const places = corners.map((row, at) => row.map((corner) => (corner ? placeOn(rails[at]!, corner) : 0)));

  /** The side on one rail between two others; null if it is too short or too faint. */
  function side(rail: number, from: number, to: number) {
    const [low, high] = [
      Math.min(places[rail]![from]!, places[rail]![to]!),
      Math.max(places[rail]![from]!, places[rail]![to]!),
    ];
    const { sums } = rails[rail]!;
    const support = (sums[high]! - sums[low]!) / (high - low);
    if (high - low < SHORTEST_SIDE || support < 0.24) return null;
    return {
      support,
      length: high - low,
      overshoot:
        (sums[low - 3]! - sums[low - 3 - OVERSHOOT]! + sums[high + 3 + OVERSHOOT]! - sums[high + 3]!) /
        (8 * OVERSHOOT),
    };
  }

  const outlines: Outline[] = [];
  for (let a = 0; a < rails.length; a++) {
    for (let c = a + 1; c < rails.length; c++) {
      if (Math.abs(rails[a]!.nx * rails[c]!.nx + rails[a]!.ny * rails[c]!.ny) < 0.7) continue;
      const rungs = rails.flatMap((_, at) => {
        const rung = at > a && corners[a]![at] && corners[c]![at] && side(at, a, c);
        return rung ? { at, rung } : [];
      });
      for (const b of rungs) {
        for (const d of rungs) {
          const first = b.at < d.at && side(a, d.at, b.at);
          const third = first && side(c, b.at, d.at);
          if (!first || !third) continue;
          const quad = [corners[a]![d.at], corners[a]![b.at], corners[c]![b.at], corners[c]![d.at]] as Quad;
          const area = areaOf(quad);
          if (Math.abs(area) < LEAST_AREA * width * height) continue;
          const sides = [first, b.rung, third, d.rung];
          const support = sides.map((each) => each.support);
          const overshoot = sides.reduce((sum, each) => sum + each.overshoot, 0);
          const edge = (support.reduce((sum, each) => sum + each) + 2 * Math.min(...support)) / 6;
          outlines.push({
            quad: area > 0 ? quad : (quad.reverse() as Quad),
            score: edge - 0.45 * overshoot + 0.07 * Math.log(Math.abs(area) / (width * height)),
          });
        }
      }
    }
  }
  // One large object makes hundreds of near twins, which must not crowd out a smaller sheet.
  const twins = new Map<number, number>();
  return outlines
    .sort((one, other) => other.score - one.score)
    .filter(({ quad }) => {
      const size = Math.round(4 * Math.log(areaOf(quad)));
      return twins.set(size, (twins.get(size) ?? 0) + 1).get(size)! <= TWINS;
    })
    .slice(0, KEPT);
}
