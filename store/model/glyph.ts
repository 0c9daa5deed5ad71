import { z } from 'zod';
import { listOf } from './api';
import { Localized } from './language';

export const SCRIPTS = ['seal', 'clerical', 'regular', 'running', 'cursive'] as const;
export const Script = z.enum(SCRIPTS);
export type Script = z.infer<typeof Script>;

export const ScriptChoice = z.enum(['all', ...SCRIPTS]);
export type ScriptChoice = z.infer<typeof ScriptChoice>;

export const FORMATS = ['vector', 'hd'] as const;
export const Format = z.enum(FORMATS);
export type Format = z.infer<typeof Format>;

export const PAGE_SIZE = 40;
export const SCRIPT_CAP = 200;

/** A rectangle in a page's pixels. */
export const Box = z.object({ x: z.int(), y: z.int(), w: z.int(), h: z.int() });
export type Box = z.infer<typeof Box>;

export const Caption = z.object({
  master: Localized,
  work: Localized,
  dynasty: Localized,
  attributed: z.boolean().describe('The master is a traditional attribution'),
  typeface: z.boolean().describe('A modern typeface, under its designer'),
});
export type Caption = z.infer<typeof Caption>;

export const Glyph = z.object({
  id: z.string().describe('Letters, digits, "-" and "_"; the same after every rebuild'),
  char: z.string().describe('The form that was written'),
  script: Script,
  calligrapherId: z.string(),
  workId: z.string(),
  pageIndex: z.int().nullable(),
  box: Box.nullable(),
  format: Format,
  assetUrl: z.string(),
  width: z.int(),
  height: z.int(),
  outline: z
    .string()
    .nullable()
    .describe('A vector glyph as SVG path data (non-zero fill), its ink centred in width × height'),
  caption: Caption,
});
export type Glyph = z.infer<typeof Glyph>;

export const GlyphPage = listOf(Glyph).extend({
  scripts: z.record(Script, z.int()).describe('Glyphs of the chosen master in each script, before the cap'),
  masters: z
    .record(z.string(), z.int())
    .describe('Glyphs in the chosen script by calligrapher id; those with none are left out'),
  inLibrary: z.int().describe('Glyphs of the character in this library, by anyone in any script'),
  inOtherLibrary: z.int().describe('Glyphs that the same query finds in the other library'),
});
export type GlyphPage = z.infer<typeof GlyphPage>;
