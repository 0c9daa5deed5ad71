import { dynastyOf } from './dynasty';
import type { Failure } from './failure';
import { SCRIPT_CAP, SCRIPTS, type Glyph, type GlyphPage, type Script } from './glyph';
import type { Calligrapher } from './library';
import type { Search } from './search';

/** What one character of a search found, with any further pages added to its items. */
export type Lookup = { char: string; page: GlyphPage } | { char: string; page?: undefined; failure: Failure };

export interface Section {
  script: Script;
  glyphs: Glyph[];
  /** How many there are, before the cap. */
  count: number;
  /** How many more can be fetched. */
  remaining: number;
}

export function sectionsOf(page: GlyphPage): Section[] {
  return SCRIPTS.flatMap((script) => {
    const glyphs = page.items.filter((glyph) => glyph.script === script);
    const count = page.scripts[script];
    return glyphs.length > 0
      ? { script, glyphs, count, remaining: Math.min(count, SCRIPT_CAP) - glyphs.length }
      : [];
  });
}

export type EmptyCause = 'script' | 'master' | 'library' | 'dictionary';

/** Which choice left a character with no glyphs. */
export function emptyCause(page: GlyphPage, search: Search): EmptyCause {
  if (page.inLibrary === 0)
    return page.inOtherLibrary > 0 || search.library === 'hd' ? 'library' : 'dictionary';
  const masterWroteIt = SCRIPTS.some((script) => page.scripts[script] > 0);
  const othersUsedScript = Object.keys(page.masters).length > 0;
  if (search.calligrapherId && (othersUsedScript || !masterWroteIt)) return 'master';
  return 'script';
}

export interface MasterChoice {
  master: Calligrapher;
  count: number;
}

/** The masters who wrote any of the characters, and the chosen one, in dynasty order with typefaces last. */
export function masterChoices(
  pages: GlyphPage[],
  directory: Calligrapher[],
  chosenId: string | null,
): MasterChoice[] {
  const countOf = (id: string) =>
    pages.reduce((sum, { masters }) => sum + (Object.hasOwn(masters, id) ? (masters[id] ?? 0) : 0), 0);
  return directory
    .map((master) => ({ master, count: countOf(master.id) }))
    .filter(({ master, count }) => count > 0 || master.id === chosenId)
    .sort(
      (a, b) =>
        Number(a.master.typeface) - Number(b.master.typeface) ||
        dynastyOf(a.master.dynasty).rank - dynastyOf(b.master.dynasty).rank ||
        b.count - a.count,
    );
}

export type ResultRow =
  | { kind: 'heading'; char: string; section: Section }
  | { kind: 'tiles'; char: string; glyphs: Glyph[] }
  | { kind: 'more'; char: string; section: Section }
  | { kind: 'capped'; char: string; section: Section }
  | { kind: 'empty'; char: string; page: GlyphPage }
  | { kind: 'failed'; char: string; failure: Failure };

function sectionRows(char: string, section: Section, columns: number): ResultRow[] {
  const rows: ResultRow[] = [{ kind: 'heading', char, section }];
  for (let at = 0; at < section.glyphs.length; at += columns) {
    rows.push({ kind: 'tiles', char, glyphs: section.glyphs.slice(at, at + columns) });
  }
  if (section.remaining > 0) rows.push({ kind: 'more', char, section });
  else if (section.count > SCRIPT_CAP) rows.push({ kind: 'capped', char, section });
  return rows;
}

/** The results as a list draws them: by character, then by script. */
export function resultRows(lookups: Lookup[], columns: number): ResultRow[] {
  return lookups.flatMap((lookup): ResultRow[] => {
    const { char, page } = lookup;
    if (!page) return [{ kind: 'failed', char, failure: lookup.failure }];
    if (page.items.length === 0) return [{ kind: 'empty', char, page }];
    return sectionsOf(page).flatMap((section) => sectionRows(char, section, columns));
  });
}
