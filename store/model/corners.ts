import { z } from 'zod';

const Fraction = z.number().min(0).max(1);
export const Point = z.tuple([Fraction, Fraction]);
export type Point = z.infer<typeof Point>;

/** Fractions of the upright image: top left, top right, bottom right, bottom left. */
export const Corners = z.tuple([Point, Point, Point, Point]);
export type Corners = z.infer<typeof Corners>;

export const WHOLE_IMAGE: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** The long side of a photograph once the app has taken it in. */
export const PHOTO_SIDE = 3000;

/** The least share of the image that corners may enclose. */
const LEAST_AREA = 0.002;

const turn = (a: Point, b: Point, c: Point) => (b[0] - a[0]) * (c[1] - b[1]) - (b[1] - a[1]) * (c[0] - b[0]);

/** Why these corners outline no sheet, or null when they run clockwise round a convex area. */
export function cornersFault([a, b, c, d]: Corners): 'crossed' | 'empty' | null {
  const turns = [turn(d, a, b), turn(a, b, c), turn(b, c, d), turn(c, d, a)];
  if (turns.some((each) => each < 0)) return 'crossed';
  const area = turns.reduce((sum, each) => sum + each) / 4;
  return area < LEAST_AREA || turns.includes(0) ? 'empty' : null;
}

export const Detection = z.object({ corners: Corners.nullable(), confidence: Fraction });
export type Detection = z.infer<typeof Detection>;

const fraction = (value: number) => Math.min(1, Math.max(0, value));

/** Moves one corner within the image; null where that would cross the outline. */
export function movedCorner(corners: Corners, corner: number, dx: number, dy: number): Corners | null {
  const moved = corners.map(([x, y], at) =>
    at === corner ? [fraction(x + dx), fraction(y + dy)] : [x, y],
  ) as Corners;
  return cornersFault(moved) ? null : moved;
}
