import { z } from 'zod';
import { Box, Glyph, Script } from './glyph';
import { Localized } from './language';

export const Calligrapher = z.object({
  id: z.string(),
  name: z.string(),
  names: Localized,
  pinyin: z.string().describe('Lower case, toneless, a space between syllables'),
  dynasty: z.string().describe('The exact dynasty, in traditional characters'),
  scripts: z.array(Script).describe('Most written first'),
  workCount: z.int(),
  rubbingCount: z.int().describe('Works that have pages to read'),
  typeface: z.boolean(),
});
export type Calligrapher = z.infer<typeof Calligrapher>;

export const Work = z.object({
  id: z.string(),
  calligrapherId: z.string(),
  title: z.string(),
  titles: Localized,
  pinyin: z.string().describe('Of the title'),
  master: Localized,
  dynasty: z.string(),
  script: Script,
  pageCount: z.int(),
  glyphCount: z.int(),
  coverUrl: z.string().describe('Empty for a work without pages'),
  isVipOnly: z.boolean(),
  attributed: z.boolean(),
  typeface: z.boolean(),
  rights: z.string(),
  source: z.string(),
  note: z.string(),
});
export type Work = z.infer<typeof Work>;

/** The long side of a page's `imageUrl` at most, and the side of a tile. */
export const PAGE_PREVIEW_SIDE = 2048;
export const PAGE_TILE_SIDE = 1024;

export const RubbingPage = z.object({
  workId: z.string(),
  index: z.int(),
  imageUrl: z.string().describe(`The whole page, at most ${PAGE_PREVIEW_SIDE} px long`),
  width: z.int().describe('Of the full-size page'),
  height: z.int(),
  tileUrl: z
    .string()
    .nullable()
    .describe(
      `For a page longer than imageUrl, a template with {level}, {column} and {row}: tiles of ${PAGE_TILE_SIDE} px, level 0 at full size and each next level at half`,
    ),
  marks: z.array(Box.extend({ char: z.string() })).describe('The characters labelled on the page'),
});
export type RubbingPage = z.infer<typeof RubbingPage>;

export const DailyFeature = z.object({
  date: z.iso.date(),
  workId: z.string(),
  pageIndex: z.int(),
  work: Work,
});
export type DailyFeature = z.infer<typeof DailyFeature>;

export const LibraryStatus = z.object({
  version: z.string().describe('Changes whenever the contents do'),
  building: z.object({ done: z.int(), total: z.int() }).nullable(),
  missing: z.array(z.object({ pack: z.string(), images: z.int() })),
  historical: z.record(Script, z.int()).describe('Characters written by masters, each counted once'),
  typeface: z.record(Script, z.int()),
  featured: z.array(Glyph).describe('A glyph each of twelve characters that the library is rich in'),
});
export type LibraryStatus = z.infer<typeof LibraryStatus>;

/** All that the viewer needs. */
export const Rubbing = z.object({ work: Work, pages: z.array(RubbingPage) });
export type Rubbing = z.infer<typeof Rubbing>;
