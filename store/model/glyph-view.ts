import type { Glyph } from './glyph';

/** The share of its square that a glyph's ink takes. */
export const INK_SHARE = 0.76;

/** A vector glyph's ink grows to this many screen widths. */
const VECTOR_ZOOM_WIDTHS = 3;

/** How far a glyph zooms from the size at which it opens, `opened` points along its longer side. */
export function maxGlyphScale(
  glyph: Glyph,
  opened: number,
  screen: { width: number; scale: number },
): number {
  const largest =
    glyph.format === 'vector'
      ? VECTOR_ZOOM_WIDTHS * screen.width
      : Math.max(glyph.width, glyph.height) / screen.scale;
  return Math.max(1, largest / opened);
}

export const COMPARE_LEAST = 2;
export const COMPARE_MOST = 6;
