import { z } from 'zod';
import { Corners } from './corners';
import { Recipe } from './mount/recipe';

/** Geometry, applied afresh to the processed image, or to the source where there is none. */
export const Edit = z.object({
  rotation: z.number(),
  flipH: z.boolean(),
  flipV: z.boolean(),
  cropRect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
});
export type Edit = z.infer<typeof Edit>;

/** Paths are relative to the app's files. */
export const Project = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  title: z.string(),
  sourcePath: z.string(),
  processedPath: z.string().nullable(),
  exportPath: z.string().nullable(),
  /** A small copy of the export, for My works. */
  thumbnailPath: z.string().nullable(),
  corners: Corners,
  ...Edit.shape,
  ...Recipe.shape,
  state: z.enum(['draft', 'processing', 'ready', 'failed']),
});
export type Project = z.infer<typeof Project>;
