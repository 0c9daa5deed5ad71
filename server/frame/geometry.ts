export type Vector = [x: number, y: number];
export type Quad = [Vector, Vector, Vector, Vector];

/** The points p for which p · (nx, ny) = offset. */
export interface Line {
  nx: number;
  ny: number;
  offset: number;
}

export const distance = (a: Vector, b: Vector) => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a: Vector, b: Vector, share: number): Vector => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export const sidesOf = (quad: Quad) =>
  quad.map((corner, at): [Vector, Vector] => [corner, quad[(at + 1) % 4]!]);

/** Above zero for corners that run clockwise on the screen. */
export const areaOf = (quad: Quad) =>
  sidesOf(quad).reduce((sum, [a, b]) => sum + a[0] * b[1] - a[1] * b[0], 0) / 2;

/** Along a clockwise outline, its normal points inwards. */
export function lineThrough(a: Vector, b: Vector): Line {
  const length = distance(a, b);
  const [nx, ny] = [(a[1] - b[1]) / length, (b[0] - a[0]) / length];
  return { nx, ny, offset: nx * a[0] + ny * a[1] };
}

export function crossing(a: Line, b: Line): Vector {
  const determinant = a.nx * b.ny - a.ny * b.nx;
  return [
    (a.offset * b.ny - a.ny * b.offset) / determinant,
    (a.nx * b.offset - a.offset * b.nx) / determinant,
  ];
}

/** The line of least squared distances. */
export function lineAmong(points: Vector[]): Line {
  let [x, y, xx, xy, yy] = [0, 0, 0, 0, 0];
  for (const point of points) {
    x += point[0];
    y += point[1];
    xx += point[0] * point[0];
    xy += point[0] * point[1];
    yy += point[1] * point[1];
  }
  const count = points.length;
  const angle = Math.atan2(2 * (xy - (x * y) / count), xx - yy - (x * x - y * y) / count) / 2;
  const [nx, ny] = [-Math.sin(angle), Math.cos(angle)];
  return { nx, ny, offset: (nx * x + ny * y) / count };
}

const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);
const PHONE_LENS_MM = 26;

/** The sheet that a pinhole camera would see as this outline: its width over its height, and the cosine of its corner. */
export function sheetBehind(quad: Quad, width: number, height: number, focal35 = PHONE_LENS_MM) {
  const focal = (focal35 / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height);
  // A rectangle's diagonals halve each other, so where they cross in the picture tells how far off each corner is.
  const centre = crossing(lineThrough(quad[0], quad[2]), lineThrough(quad[1], quad[3]));
  const inSpace = (corner: number) => {
    const [here, opposite] = [quad[corner]!, quad[(corner + 2) % 4]!];
    const depth = distance(opposite, centre) / distance(here, opposite);
    return [depth * (here[0] - width / 2), depth * (here[1] - height / 2), depth * focal];
  };
  const [across, down] = [1, 3].map((corner) =>
    inSpace(corner).map((value, axis) => value - inSpace(0)[axis]!),
  ) as [number[], number[]];
  const [wide, tall] = [Math.hypot(...across), Math.hypot(...down)];
  return {
    aspect: wide / tall,
    skew: across.reduce((sum, value, axis) => sum + value * down[axis]!, 0) / (wide * tall),
  };
}
