import type { Raster } from '../library/trace';
import { areaOf, between, type Quad, type Vector } from './geometry';
import { colorAt, hueGap, medianColor, unlike, type Color } from './judge';
import type { Cv } from './opencv';

const [SHEET, DESK] = [1, 2];
/** The share of an outline, about its middle, that is surely paper. */
const CORE = 0.8;

/** The pixels that a flood from the middle of an outline wins from a flood from the image's border. */
function floodFrom(cv: Cv, lab: Raster, quad: Quad): Uint8Array {
  const { width, height } = lab;
  const middle = between(between(quad[0], quad[2], 0.5), between(quad[1], quad[3], 0.5), 0.5);
  const image = cv.matFromArray(height, width, cv.CV_8UC3, lab.data);
  const core = cv.matFromArray(
    4,
    1,
    cv.CV_32SC2,
    quad.flatMap((corner) => between(middle, corner, CORE).map(Math.round)),
  );
  const markers = cv.Mat.zeros(height, width, cv.CV_32S);
  cv.rectangle(markers, new cv.Point(1, 1), new cv.Point(width - 2, height - 2), new cv.Scalar(DESK), 1);
  cv.fillConvexPoly(markers, core, new cv.Scalar(SHEET));
  cv.watershed(image, markers);
  const won = new Uint8Array(markers.data32S).map((marker) => Number(marker === SHEET));
  for (const matrix of [image, core, markers]) matrix.delete();
  return won;
}

/** The largest four-sided figure with its corners on the points, found by moving one corner at a time. */
function largestQuad(points: Vector[], start: Quad): Quad {
  const quad = [...start] as Quad;
  for (let step = 0; step < 12; step++) {
    const [before, after] = [quad[(step + 3) % 4]!, quad[(step + 1) % 4]!];
    const reach = ([x, y]: Vector) =>
      (x - before[0]) * (after[1] - before[1]) - (y - before[1]) * (after[0] - before[0]);
    quad[step % 4] = points.reduce((best, point) => (reach(point) > reach(best) ? point : best));
  }
  return quad;
}

const isWithin = (quad: Quad, [x, y]: Vector, margin: number) =>
  quad.every((a, at) => {
    const b = quad[(at + 1) % 4]!;
    return (
      (b[0] - a[0]) * (y - a[1]) - (b[1] - a[1]) * (x - a[0]) > -margin * Math.hypot(b[0] - a[0], b[1] - a[1])
    );
  });

/**
 * A folded or curled sheet has no four straight edges, and lines find only a part of it. Where the same paper goes on
 * past an outline, this gives the corners of the whole; `spills` says that it goes on in no sheet's shape.
 */
export function wholeSheet(cv: Cv, lab: Raster, quad: Quad): Quad | 'spills' | null {
  const { width, height } = lab;
  const won = floodFrom(cv, lab, quad);
  const rim: Vector[] = [];
  const [inside, beyond, desk]: [Color[], Color[], Color[]] = [[], [], []];
  let area = 0;
  for (let y = 4; y < height - 4; y++) {
    for (let x = 4; x < width - 4; x++) {
      const at = y * width + x;
      const count = won[at - 1]! + won[at + 1]! + won[at - width]! + won[at + width]!;
      if (won[at]) area++;
      if (count > 0 && !won[at]) rim.push([x, y]);
      if (x % 3 !== 0 || y % 3 !== 0) continue;
      if (won[at] && count === 4) (isWithin(quad, [x, y], 1.5) ? inside : beyond).push(colorAt(lab, [x, y]));
      else if (count === 0 && won[at - 4]! + won[at + 4]! + won[at - 4 * width]! + won[at + 4 * width]! > 0)
        desk.push(colorAt(lab, [x, y]));
    }
  }
  if (rim.length < 4 || desk.length === 0 || beyond.length < 0.012 * inside.length) return null;
  const [paper, more, ground] = [inside, beyond, desk].map(medianColor) as [Color, Color, Color];
  const sameHue = beyond.filter((color) => hueGap(color, paper) < 7).length > 0.75 * beyond.length;
  const likerPaper =
    unlike(more, paper) < 1.3 * unlike(more, ground) || (more[0] > paper[0] && paper[0] > ground[0]);
  if (!sameHue || !likerPaper || unlike(paper, ground) < 12) return null;

  const whole = largestQuad(rim, quad);
  const outside = rim.filter((point) => !isWithin(whole, point, 0.05 * Math.sqrt(area))).length / rim.length;
  if (Math.abs(area / areaOf(whole) - 1) < 0.11 && outside < 0.2) return whole;
  return beyond.length > 0.12 * inside.length ? 'spills' : null;
}
