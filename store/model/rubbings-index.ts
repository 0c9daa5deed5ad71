import { dynastyOf } from './dynasty';
import type { Calligrapher, Work } from './library';
import { foldName } from './query';

export type IndexRow =
  | { kind: 'letter'; letter: string }
  | { kind: 'calligrapher'; calligrapher: Calligrapher }
  | { kind: 'work'; work: Work };

const SEPARATOR = '|';

/** Who and what can be read, with their names folded once, so that each keystroke only compares. */
export function indexOf(calligraphers: Calligrapher[], works: Work[]) {
  const keyed = (names: string[], dynasty: string) => ({
    key: names.map(foldName).join(SEPARATOR),
    era: dynastyOf(dynasty).era,
  });
  const people = calligraphers
    .filter(({ rubbingCount }) => rubbingCount > 0)
    .map((calligrapher) => ({
      calligrapher,
      ...keyed([...Object.values(calligrapher.names), calligrapher.pinyin], calligrapher.dynasty),
    }));
  return {
    people,
    works: works
      .filter(({ pageCount }) => pageCount > 0)
      .map((work) => ({ work, ...keyed([...Object.values(work.titles), work.pinyin], work.dynasty) })),
    eras: [...new Set(people.map(({ era }) => era))].map(dynastyOf).sort((a, b) => a.rank - b.rank),
  };
}

/** With nothing typed, everyone under their initial; otherwise the calligraphers and then the works that match. */
export function indexRows(index: ReturnType<typeof indexOf>, typed: string, era: string | null): IndexRow[] {
  const folded = foldName(typed);
  const matches = (entry: { key: string; era: string }) =>
    (era === null || entry.era === era) && entry.key.includes(folded);
  const people = index.people
    .filter(matches)
    .map(({ calligrapher }) => ({ kind: 'calligrapher' as const, calligrapher }));
  if (folded)
    return [...people, ...index.works.filter(matches).map(({ work }) => ({ kind: 'work' as const, work }))];
  const initialAt = (at: number) => people[at]?.calligrapher.pinyin.charAt(0).toUpperCase();
  return people.flatMap((row, at): IndexRow[] =>
    initialAt(at) === initialAt(at - 1) ? [row] : [{ kind: 'letter', letter: initialAt(at) ?? '' }, row],
  );
}
