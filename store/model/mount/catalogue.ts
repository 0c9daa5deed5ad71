import { z } from 'zod';
import { Localized } from '../language';
import { FILTERS } from './filters';
import { FRAMES } from './frames';
import type { Item } from './item';
import { MATS } from './mats';

export const AssetKind = z.enum(['frame', 'mat', 'filter']);
export type AssetKind = z.infer<typeof AssetKind>;

export const CATALOGUE: Record<AssetKind, readonly Item[]> = { frame: FRAMES, mat: MATS, filter: FILTERS };

export const FrameAsset = z.object({
  id: z.string(),
  kind: AssetKind,
  name: z.string(),
  names: Localized,
  previewUrl: z.string(),
  assetUrl: z.string().describe('The record that the renderer draws it from'),
  isVip: z.boolean(),
});
export type FrameAsset = z.infer<typeof FrameAsset>;
