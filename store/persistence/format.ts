import { z } from 'zod';
import { Download } from '../model/download';
import { Membership } from '../model/entitlement';
import { Favourite } from '../model/favourite';
import { Project } from '../model/project';
import { RecentSearch } from '../model/search';
import { Settings } from '../model/settings';

/** Slices that are stored as one record, under their name. */
export const SINGLES = { settings: Settings, recents: z.array(RecentSearch), membership: Membership };

/** Slices that are stored a record at a time, under `name/id`, so that no value grows and one fault costs one record. */
export const COLLECTIONS = { favourites: Favourite, projects: Project, downloads: Download };

const SCHEMAS: Record<string, z.ZodType | undefined> = { ...SINGLES, ...COLLECTIONS };

/** A change to a stored schema raises this, and `decode` then migrates the earlier versions. */
const FORMAT_VERSION = 1;

const Envelope = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export const isStoredSlice = (name: string) => Object.hasOwn(SCHEMAS, name);

export const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** Undefined for a record that is damaged, or that a later release wrote. */
export function decode(slice: string, text: string | null): unknown {
  try {
    return SCHEMAS[slice]?.parse(Envelope.parse(JSON.parse(text ?? '')).data);
  } catch {
    return undefined;
  }
}
