import type { Raster } from '../library/trace';
import {
  between,
  crossing,
  lineAmong,
  lineThrough,
  sidesOf,
  type Line,
  type Quad,
  type Vector,
} from './geometry';
import { colorAt } from './judge';

const PROBES = 48;

/** Where, within reach of a point and along a normal, the colour steps most. */
function stepNear(photo: Raster, [x, y]: Vector, { nx, ny }: Line, reach: number): Vector {
  const profile = Array.from({ length: 2 * reach + 5 }, (_, at) => {
    const away = at - reach - 2;
    const colors = [-3, 0, 3].map((along) =>
      colorAt(photo, [x + away * nx - along * ny, y + away * ny + along * nx]),
    );
    return [0, 1, 2].map((channel) => colors.reduce((sum, color) => sum + color[channel]!, 0));
  });
  let [best, most] = [0, 0];
  for (let at = 2; at < profile.length - 2; at++) {
    const change = Math.hypot(
      ...[0, 1, 2].map(
        (channel) =>
          profile[at + 1]![channel]! +
          profile[at + 2]![channel]! -
          profile[at - 1]![channel]! -
          profile[at - 2]![channel]!,
      ),
    );
    const step = change * (1 - 0.4 * ((at - reach - 2) / reach) ** 2);
    if (step > most) [best, most] = [at - reach - 2, step];
  }
  return [x + best * nx, y + best * ny];
}

/** The line that most probes agree on, so that a brush lying across the edge does not bend it. */
function refineSide(photo: Raster, from: Vector, to: Vector, reach: number): Line {
  const rough = lineThrough(from, to);
  const points = Array.from({ length: PROBES }, (_, at) =>
    stepNear(photo, between(from, to, (at + 1) / (PROBES + 1)), rough, reach),
  );
  const on = ({ nx, ny, offset }: Line) =>
    points.filter(([x, y]) => Math.abs(x * nx + y * ny - offset) < reach / 4);
  const guesses = points
    .slice(0, PROBES / 2)
    .flatMap((point, at) => [
      lineThrough(point, points[at + PROBES / 2]!),
      lineThrough(point, points[PROBES - 1 - at]!),
    ]);
  const agreed = guesses.map(on).reduce((best, each) => (each.length > best.length ? each : best));
  return agreed.length > PROBES / 3 ? lineAmong(agreed) : rough;
}

/** Moves each side of an outline onto the edge that lies within reach of it. */
export function refined(photo: Raster, quad: Quad, reach: number): Quad {
  const lines = sidesOf(quad).map(([from, to]) => refineSide(photo, from, to, reach));
  return lines.map((line, at) => crossing(lines[(at + 3) % 4]!, line)) as Quad;
}
