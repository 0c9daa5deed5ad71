import type { Recipe } from './recipe';
import type { Rect } from './rect';

/** The opening in a mat. It always holds the whole work, whose paper is extended to fill it. */
export interface Window {
  shape: Recipe['window'];
  bounds: Rect;
  /** The centre of a round window, or the pivot of a fan. */
  centre: [number, number];
  innerRadius: number;
  outerRadius: number;
}

export const FAN_HALF_ANGLE = (65 * Math.PI) / 180;
/** The inner radius of a folding fan's leaf, as a share of the outer. */
const FAN_HOLLOW = 0.42;

export function windowRound(work: Rect, shape: Window['shape']): Window {
  const { width, height } = work;
  if (shape === 'rectangle')
    return { shape, bounds: work, centre: [width / 2, height / 2], innerRadius: 0, outerRadius: 0 };
  if (shape === 'round') {
    const radius = Math.hypot(width, height) / 2;
    const bounds = { x: width / 2 - radius, y: height / 2 - radius, width: 2 * radius, height: 2 * radius };
    return { shape, bounds, centre: [width / 2, height / 2], innerRadius: 0, outerRadius: radius };
  }
  // The work stands on the inner arc, with its top corners on the outer one.
  const spare = 1 / FAN_HOLLOW ** 2 - 1;
  const innerRadius = Math.max(
    (height + Math.sqrt(height ** 2 + spare * (height ** 2 + width ** 2 / 4))) / spare,
    width / 2 / Math.tan(FAN_HALF_ANGLE),
  );
  const outerRadius = Math.hypot(width / 2, innerRadius + height);
  const reach = outerRadius * Math.sin(FAN_HALF_ANGLE);
  const pivot = height + innerRadius;
  const bounds = {
    x: width / 2 - reach,
    y: pivot - outerRadius,
    width: 2 * reach,
    height: outerRadius - innerRadius * Math.cos(FAN_HALF_ANGLE),
  };
  return { shape, bounds, centre: [width / 2, pivot], innerRadius, outerRadius };
}
