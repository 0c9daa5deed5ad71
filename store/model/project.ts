import { z } from 'zod';
import { Corners } from './corners';
import { Edit } from './edit';
import { Recipe } from './mount/recipe';

/** Paths are relative to the app's files, and lie in the project's own folder. */
export const Project = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** Empty until it is renamed: it is shown by its date. */
  title: z.string(),
  sourcePath: z.string(),
  sourceSize: z.object({ width: z.number(), height: z.number() }),
  /** The lens, as a 35 mm equivalent, where the photograph gave it. */
  focal35: z.number().nullable(),
  processedPath: z.string().nullable(),
  exportPath: z.string().nullable(),
  /** A small copy of the export, for My works. */
  thumbnailPath: z.string().nullable(),
  corners: Corners,
  ...Edit.shape,
  ...Recipe.shape,
  state: z.enum(['draft', 'processing', 'ready', 'failed']),
  /** The furthest step reached; `detect` until corners are first found or set. */
  step: z.enum(['detect', 'crop', 'edit', 'mount']),
});
export type Project = z.infer<typeof Project>;

export const MAX_TITLE_LENGTH = 80;
export const EXPORT_SIDES = { free: 2000, member: 4000 };

export const projectFolder = (id: string) => `projects/${id}`;

/** The screen at which a project reopens. */
export const screenOf = ({ state, step }: Project) =>
  state === 'failed' || state === 'processing' || step === 'detect' ? 'crop' : step;
