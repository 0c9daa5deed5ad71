import { z } from 'zod';
import { Format } from './glyph';
import { Language } from './language';

export const GRIDS = ['none', 'rice', 'nine'] as const;
export type Grid = (typeof GRIDS)[number];

export const Settings = z.object({
  dailyPushEnabled: z.boolean(),
  dailyPushTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  /** Null follows the device. */
  language: Language.nullable(),
  defaultLibrary: Format,
  grid: z.enum(GRIDS),
  adCounter: z.int().min(0),
});
export type Settings = z.infer<typeof Settings>;

export const DEFAULT_SETTINGS: Settings = {
  dailyPushEnabled: false,
  dailyPushTime: '08:00',
  language: null,
  defaultLibrary: 'vector',
  grid: 'rice',
  adCounter: 0,
};
