import {
  PAGE_SIZE,
  SCRIPT_CAP,
  SCRIPTS,
  type Format,
  type GlyphPage,
  type Script,
  type ScriptChoice,
} from '../../store/model/glyph';
import type { Work } from '../../store/model/library';
import { dealt } from './build/order';
import type { Library } from './library';

export interface Question {
  char: string;
  script: ScriptChoice;
  library: Format;
  calligrapherId?: string;
  offset: number;
}

const perScript = <Value>(make: () => Value) =>
  Object.fromEntries(SCRIPTS.map((script) => [script, make()])) as Record<Script, Value>;

function sift(entry: Int32Array, works: Work[], { script, calligrapherId }: Question) {
  const rows = perScript((): number[] => []);
  const scripts = perScript(() => 0);
  const masters = new Map<string, number>();
  let matches = 0;
  for (let at = 0; at < entry.length; at += 2) {
    const work = works[entry[at + 1]!]!;
    const inScript = script === 'all' || work.script === script;
    if (inScript) masters.set(work.calligrapherId, (masters.get(work.calligrapherId) ?? 0) + 1);
    if (calligrapherId && work.calligrapherId !== calligrapherId) continue;
    const count = ++scripts[work.script];
    if (!inScript) continue;
    matches++;
    if (count <= SCRIPT_CAP) rows[work.script].push(entry[at]!);
  }
  return { rows, scripts, masters, matches };
}

/** With all scripts asked for, a page is dealt evenly from them, so that each script's share starts its own list. */
export function lookUp(library: Library, question: Question): GlyphPage {
  const { works } = library.summary;
  const { offset, library: format } = question;
  const entry = library.entry(question.char);
  const { rows, scripts, masters } = sift(entry[format], works, question);
  const all = dealt(Object.values(rows));
  const items = library
    .glyphsAt(all.slice(offset, offset + PAGE_SIZE), format)
    .sort((a, b) => SCRIPTS.indexOf(a.script) - SCRIPTS.indexOf(b.script));
  return {
    items,
    total: all.length,
    nextOffset: offset + PAGE_SIZE < all.length ? offset + PAGE_SIZE : null,
    scripts,
    masters: Object.fromEntries(masters),
    inLibrary: entry[format].length / 2,
    inOtherLibrary: sift(entry[format === 'hd' ? 'vector' : 'hd'], works, question).matches,
  };
}
