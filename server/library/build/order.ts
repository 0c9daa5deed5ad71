import type { Work } from '../../../store/model/library';

export interface Ranked {
  row: number;
  char: string;
  work: Work;
  quality: number;
}

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The first of each list, then the second of each, and so on. */
export function dealt<Item>(lists: Item[][]): Item[] {
  const items: Item[] = [];
  for (let round = 0, left = lists; left.length > 0; round++) {
    left = left.filter((list) => list.length > round);
    for (const list of left) items.push(list[round] as Item);
  }
  return items;
}

function byHand<Item extends Ranked>(glyphs: Item[]): Item[] {
  const hands = groupBy(glyphs, ({ work }) => work.calligrapherId);
  return dealt([...hands.values()].map((hand) => dealt([...groupBy(hand, ({ work }) => work).values()])));
}

/** Within each script: a different hand on each tile, and a different work each time it returns, best first; then typefaces. */
export function inResultOrder<Item extends Ranked>(glyphs: Item[]): Item[] {
  const best = [...glyphs].sort((a, b) => b.quality - a.quality || a.row - b.row);
  return [...groupBy(best, ({ work }) => work.script).values()].flatMap((ofScript) => [
    ...byHand(ofScript.filter(({ work }) => !work.typeface)),
    ...ofScript.filter(({ work }) => work.typeface),
  ]);
}

const FEATURED = 12;

/** Characters with the most scripts and hands, each shown by a fine glyph from a work not yet shown. */
export function featuredOf(byChar: Map<string, Ranked[]>): number[] {
  const richness = (glyphs: Ranked[]) => {
    const written = glyphs.filter(({ work }) => !work.typeface);
    const distinct = (of: (glyph: Ranked) => string) => new Set(written.map(of)).size;
    return 4 * distinct(({ work }) => work.script) + distinct(({ work }) => work.calligrapherId);
  };
  const familiar = (char: string) => Number('永山水月天人心道和年風雲云清'.includes(char));
  const shown: Work[] = [];
  const merit = ({ work, quality }: Ranked) =>
    quality -
    Number(work.typeface) -
    shown.reduce(
      (sum, each) =>
        sum +
        0.3 * Number(each.calligrapherId === work.calligrapherId) +
        0.12 * Number(each.script === work.script),
      0,
    );
  return [...byChar]
    .map(([char, glyphs]) => ({ glyphs, score: richness(glyphs) * (1 + familiar(char)) + familiar(char) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, FEATURED)
    .map(({ glyphs }) => {
      const best = glyphs.reduce((one, other) => (merit(other) > merit(one) ? other : one));
      shown.push(best.work);
      return best.row;
    });
}
