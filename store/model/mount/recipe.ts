import { z } from 'zod';

const Hex = z.string().regex(/^#[0-9a-f]{6}$/i);

export const WINDOWS = ['rectangle', 'round', 'fan'] as const;
export const MAX_MAT_WIDTH_PCT = 20;
export const SHEET_CM = { min: 8, max: 250 };
export const SEEDS = 10_000;

/** All that the renderer needs besides the work's pixels. */
export const Recipe = z.object({
  filterId: z.string(),
  filterStrength: z.number().min(0).max(1),
  /** The mono filter's switch. */
  keepSeals: z.boolean(),
  frameId: z.string().nullable(),
  matId: z.string().nullable(),
  /** One of the mat's own colours; null is its first. */
  matColorId: z.string().nullable(),
  matWidthPct: z.number().min(0).max(MAX_MAT_WIDTH_PCT),
  window: z.enum(WINDOWS),
  /** Null is no wall: the export is transparent round the frame. */
  wallColor: Hex.nullable(),
  /** The long side of the real sheet; null is the size that its shape suggests. */
  sheetCm: z.number().min(SHEET_CM.min).max(SHEET_CM.max).nullable(),
  /** Fixes every texture, so that a reopened project has the same pixels. */
  seed: z.int().min(0).max(SEEDS),
});
export type Recipe = z.infer<typeof Recipe>;

/** The work alone, as it was photographed. */
export const BARE_RECIPE: Recipe = {
  filterId: 'original',
  filterStrength: 1,
  keepSeals: true,
  frameId: null,
  matId: null,
  matColorId: null,
  matWidthPct: 14,
  window: 'rectangle',
  wallColor: '#e9e4da',
  sheetCm: null,
  seed: 1,
};
