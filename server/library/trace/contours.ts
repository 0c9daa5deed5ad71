import type { Plane } from './plane';

export type Point = [x: number, y: number];

/** Clockwise from the top left. */
const CORNER_X = [0, 1, 1, 0];
const CORNER_Y = [0, 0, 1, 1];

/**
 * The closed lines along which a field crosses zero, between pixels, by marching squares. The field must be negative
 * at its border. Holes run the other way round from the ink that holds them.
 */
export function contoursOf({ data, width, height }: Plane): Point[][] {
  const offsets = [0, 1, width + 1, width];
  const steps = [-width, 1, width, -1];
  const crossedTop = new Uint8Array(data.length);
  const contours: Point[][] = [];

  function follow(start: number): Point[] {
    const points: Point[] = [];
    let [cell, side] = [start, 0];
    const corner = (index: number) => data[cell + offsets[index & 3]!]!;
    do {
      if (side === 0) crossedTop[cell] = 1;
      const next = (side + 1) & 3;
      const share = corner(side) / (corner(side) - corner(next));
      points.push([
        (cell % width) + CORNER_X[side]! + share * (CORNER_X[next]! - CORNER_X[side]!),
        Math.floor(cell / width) + CORNER_Y[side]! + share * (CORNER_Y[next]! - CORNER_Y[side]!),
      ]);
      let exit = next;
      while (corner(exit + 1) <= 0) exit = (exit + 1) & 3;
      cell += steps[exit]!;
      side = (exit + 2) & 3;
    } while (cell !== start || side !== 0);
    return points;
  }

  for (let cell = width; cell < width * (height - 1); cell++) {
    if (data[cell]! > 0 && data[cell + 1]! <= 0 && !crossedTop[cell]) contours.push(follow(cell));
  }
  return contours;
}

/** Evens out a closed line without shrinking it (Taubin's pair of steps). */
export function smoothed(points: Point[], rounds: number): Point[] {
  const count = points.length;
  const line = new Float64Array(count + 1);
  for (const axis of [0, 1] as const) {
    for (let at = 0; at < count; at++) line[at] = points[at]![axis];
    for (let step = 0; step < 2 * rounds; step++) {
      const pull = step % 2 === 0 ? 0.6 : -0.6;
      let before = line[count - 1]!;
      line[count] = line[0]!;
      for (let at = 0; at < count; at++) {
        const here = line[at]!;
        line[at] = here + pull * ((before + line[at + 1]!) / 2 - here);
        before = here;
      }
    }
    for (let at = 0; at < count; at++) points[at]![axis] = line[at]!;
  }
  return points;
}

/** The mean of each value's neighbours round a closed line. */
function averaged(values: Float64Array, reach: number): Float64Array {
  const count = values.length;
  const means = new Float64Array(count);
  let sum = 0;
  for (let at = -reach; at <= reach; at++) sum += values[(at + count) % count]!;
  for (let at = 0; at < count; at++) {
    means[at] = sum / (2 * reach + 1);
    sum += values[(at + reach + 1) % count]! - values[(at - reach + count) % count]!;
  }
  return means;
}

/** Irons out ripples shallower than `depth` along a stroke's edge. Tips and corners stand out further, and stay. */
export function ironed(points: Point[], reach: number, depth: number): Point[] {
  const count = points.length;
  if (count < 6 * reach) return points;
  const [xs, ys] = ([0, 1] as const).map((axis) =>
    averaged(
      averaged(
        Float64Array.from(points, (point) => point[axis]),
        reach,
      ),
      reach,
    ),
  ) as [Float64Array, Float64Array];
  const normals = points.map((_, at): Point => {
    const dx = xs[(at + 1) % count]! - xs[(at + count - 1) % count]!;
    const dy = ys[(at + 1) % count]! - ys[(at + count - 1) % count]!;
    const length = Math.sqrt(dx * dx + dy * dy) || 1;
    return [dy / length, -dx / length];
  });
  const offsets = Float64Array.from(
    points,
    (point, at) => (xs[at]! - point[0]) * normals[at]![0] + (ys[at]! - point[1]) * normals[at]![1],
  );
  // What the offsets share over a stretch is the stroke's own bend, not a ripple.
  const bends = averaged(offsets, reach);
  const roughness = averaged(
    offsets.map((offset) => offset * offset),
    reach >> 1,
  );
  return points.map((point, at) => {
    const shift = (offsets[at]! - bends[at]!) / (1 + (roughness[at]! / (depth * depth)) ** 2);
    return [point[0] + shift * normals[at]![0], point[1] + shift * normals[at]![1]];
  });
}
