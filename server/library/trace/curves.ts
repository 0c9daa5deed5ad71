import type { Point } from './contours';
import type { Command } from './outline';

/** A closed line, with the direction and the distance run at each point. Its last point repeats its first. */
interface Line {
  points: Point[];
  tangents: Point[];
  run: number[];
}

function lineOf(contour: Point[]): Line {
  const points = [...contour, contour[0]!];
  const tangents: Point[] = [];
  const run = [0];
  for (let at = 0; at < points.length; at++) {
    const here = points[at]!;
    const after = contour[(at + 1) % contour.length]!;
    const before = contour[(at + contour.length - 1) % contour.length]!;
    const span = Math.sqrt((after[0] - before[0]) ** 2 + (after[1] - before[1]) ** 2) || 1;
    tangents.push([(after[0] - before[0]) / span, (after[1] - before[1]) / span]);
    run.push(run[at]! + Math.sqrt((after[0] - here[0]) ** 2 + (after[1] - here[1]) ** 2) + 1e-6);
  }
  return { points, tangents, run };
}

/** The handles of the least-squares cubic over a stretch of the line, as offsets from its two ends. */
function handlesOf({ points, tangents, run }: Line, from: number, to: number): [Point, Point] {
  const start = points[from]!;
  const end = points[to]!;
  const leave = tangents[from]!;
  const arrive = tangents[to]!;
  const length = run[to]! - run[from]!;
  let aa = 0,
    ab = 0,
    bb = 0,
    ar = 0,
    br = 0;
  for (let at = from + 1; at < to; at++) {
    const t = (run[at]! - run[from]!) / length;
    const first = 3 * t * (1 - t) * (1 - t);
    const second = 3 * t * t * (1 - t);
    const toEnd = second + t * t * t;
    const dx = points[at]![0] - start[0] - toEnd * (end[0] - start[0]);
    const dy = points[at]![1] - start[1] - toEnd * (end[1] - start[1]);
    aa += first * first;
    ab -= first * second * (leave[0] * arrive[0] + leave[1] * arrive[1]);
    bb += second * second;
    ar += first * (leave[0] * dx + leave[1] * dy);
    br -= second * (arrive[0] * dx + arrive[1] * dy);
  }
  let out = (ar * bb - br * ab) / (aa * bb - ab * ab);
  let back = (br * aa - ar * ab) / (aa * bb - ab * ab);
  if (!(out > 0 && out < length && back > 0 && back < length)) out = back = length / 3;
  return [
    [leave[0] * out, leave[1] * out],
    [-arrive[0] * back, -arrive[1] * back],
  ];
}

/** Adds cubics for a stretch of the line, splitting it where one cubic strays most. */
function fit(line: Line, from: number, to: number, tolerance: number, commands: Command[]) {
  const { points, tangents, run } = line;
  const [out, back] = handlesOf(line, from, to);
  const start = points[from]!;
  const end = points[to]!;
  let worst = tolerance;
  let split = 0;
  for (let at = from + 1; at < to; at++) {
    const t = (run[at]! - run[from]!) / (run[to]! - run[from]!);
    const first = 3 * t * (1 - t) * (1 - t);
    const second = 3 * t * t * (1 - t);
    const toEnd = second + t * t * t;
    const dx = start[0] + toEnd * (end[0] - start[0]) + first * out[0] + second * back[0] - points[at]![0];
    const dy = start[1] + toEnd * (end[1] - start[1]) + first * out[1] + second * back[1] - points[at]![1];
    const tangent = tangents[at]!;
    // Sliding along the line is hardly seen; leaving it is.
    const error =
      Math.abs(dx * tangent[1] - dy * tangent[0]) + 0.15 * Math.abs(dx * tangent[0] + dy * tangent[1]);
    if (error > worst) {
      worst = error;
      split = at;
    }
  }
  if (split === 0) {
    commands.push({
      command: 'bezierCurveTo',
      args: [start[0] + out[0], start[1] + out[1], end[0] + back[0], end[1] + back[1], end[0], end[1]],
    });
    return;
  }
  fit(line, from, split, tolerance, commands);
  fit(line, split, to, tolerance, commands);
}

/** A closed line as smooth cubics that stay within a tolerance of it. */
export function fitCurves(contour: Point[], tolerance: number): Command[] {
  const line = lineOf(contour);
  const commands: Command[] = [{ command: 'moveTo', args: contour[0]! }];
  fit(line, 0, contour.length >> 1, tolerance, commands);
  fit(line, contour.length >> 1, contour.length, tolerance, commands);
  return [...commands, { command: 'closePath', args: [] }];
}
