import { z } from 'zod';
import { Format, ScriptChoice } from './glyph';

export const RECENT_LIMIT = 50;

export const Search = z.object({
  /** The cleaned characters. */
  query: z.string(),
  script: ScriptChoice,
  library: Format,
  calligrapherId: z.string().nullable(),
});
export type Search = z.infer<typeof Search>;

export const RecentSearch = Search.extend({ searchedAt: z.iso.datetime() });
export type RecentSearch = z.infer<typeof RecentSearch>;
