import { z } from 'zod';

export const Favourite = z.object({
  id: z.string(),
  kind: z.enum(['glyph', 'work']),
  refId: z.string(),
  createdAt: z.iso.datetime(),
});
export type Favourite = z.infer<typeof Favourite>;

export const favouriteId = (kind: Favourite['kind'], refId: string) => `${kind}-${refId}`;

/** A favourite keeps its glyph or work, and its picture, in files, so that it shows offline. */
export const favouriteFolder = (kind: Favourite['kind'], refId: string) =>
  `favourites/${favouriteId(kind, refId)}`;
export const favouriteRecordPath = (kind: Favourite['kind'], refId: string) =>
  `${favouriteFolder(kind, refId)}/record.json`;
export const favouritePicturePath = (kind: Favourite['kind'], refId: string) =>
  `${favouriteFolder(kind, refId)}/picture`;
