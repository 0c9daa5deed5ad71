import type { Box } from '../../../store/model/glyph';
import { cleaned } from './clean';
import { contoursOf, ironed, smoothed, type Point } from './contours';
import { fitCurves } from './curves';
import { inkOf, type Ground, type Raster } from './ink';
import { fitOutline, type Bounds } from './outline';

export { groundOf, type Raster } from './ink';

/** How far a curve may stray from the traced edge, in working pixels. */
const TOLERANCE = 0.25;
/** Past these, the trace would be more stone than brush. */
const LIMITS = { separation: 0.68, cover: 0.8, dropped: 0.12, contours: 30 };

export interface Traced {
  outline: string;
  /** From 0 to 1: large, clean sources come first in results. */
  quality: number;
}

function boundsOf(contours: Point[][]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of contours.flat()) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** The outline of the glyph in a box, or null when it cannot be traced well. */
export function traceGlyph(raster: Raster, box: Box, ground: Ground): Traced | null {
  const ink = inkOf(raster, box, ground);
  if (!ink || ink.separation < LIMITS.separation) return null;
  const { field, cover, dropped, pieces } = cleaned(ink);
  if (cover === 0 || dropped > LIMITS.dropped) return null;
  if (cover > LIMITS.cover && Math.min(box.w, box.h) > 0.4 * Math.max(box.w, box.h)) return null;

  // Enlarged pixels and stone grain both leave ripples that the brush did not make.
  const rounds = Math.round(3 + 2 * ink.scale ** 2 + 120 * Math.min(ink.noise, 0.15));
  const reach = Math.round(5 + 1.5 * ink.scale);
  const depth = Math.min(1.4, 0.6 + 0.15 * ink.scale + 10 * ink.noise);
  const contours = contoursOf(field).flatMap((contour) =>
    contour.length < 10
      ? []
      : [smoothed(ironed(contour, reach, depth), Math.min(rounds, contour.length >> 2))],
  );
  if (contours.length === 0 || (contours.length > LIMITS.contours && ink.noise > 0.03)) return null;
  return {
    outline: fitOutline(
      contours.flatMap((contour) => fitCurves(contour, TOLERANCE)),
      boundsOf(contours),
    ),
    quality:
      Math.min(1, 1.3 / ink.scale) ** 0.5 *
      ink.separation *
      (1 - 4 * dropped) *
      (1 - Math.min(0.5, pieces / 60)),
  };
}
