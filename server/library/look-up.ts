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
  // With all scripts asked for, they are dealt evenly, so that each script's share of a page starts its own list.
  return { rows: dealt(Object.values(rows)), scripts, masters: Object.fromEntries(masters), matches };
}

function answer(library: Library, question: Question) {
  const { works } = library.summary;
  const entry = library.entry(question.char);
  const [own, other] = question.library === 'hd' ? [entry.hd, entry.vector] : [entry.vector, entry.hd];
  const { rows, scripts, masters } = sift(own, works, question);
  return {
    rows,
    scripts,
    masters,
    inLibrary: own.length / 2,
    inOtherLibrary: sift(other, works, question).matches,
  };
}

/** Only a few characters have this many glyphs, so remembering how theirs were sifted takes bounded room. */
const COMMON = 500;
const remembered = new WeakMap<Library, Map<string, ReturnType<typeof answer>>>();

function rememberedAnswer(library: Library, question: Question) {
  if (question.calligrapherId) return answer(library, question);
  const answers = remembered.get(library) ?? new Map<string, ReturnType<typeof answer>>();
  const key = `${question.char} ${question.script} ${question.library}`;
  const found = answers.get(key) ?? answer(library, question);
  if (found.inLibrary + found.inOtherLibrary > COMMON) remembered.set(library, answers.set(key, found));
  return found;
}

export function lookUp(library: Library, question: Question): GlyphPage {
  const { rows, ...counts } = rememberedAnswer(library, question);
  const end = question.offset + PAGE_SIZE;
  const items = library
    .glyphsAt(rows.slice(question.offset, end), question.library)
    .sort((a, b) => SCRIPTS.indexOf(a.script) - SCRIPTS.indexOf(b.script));
  return { items, total: rows.length, nextOffset: end < rows.length ? end : null, ...counts };
}
