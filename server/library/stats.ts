import { SCRIPTS } from '../../store/model/glyph';
import type { Work } from '../../store/model/library';
import type { Summary } from './catalogue';

const WIDTH = 9;

/** Glyphs by script and master. A written character counts once, whether it is HD, vector or both. */
export function statsOf({ works, calligraphers, traced }: Summary): string {
  const count = (some: Work[]) => some.reduce((sum, { glyphCount }) => sum + glyphCount, 0);
  const cells = (values: (string | number)[], name: string) =>
    `${values.map((value) => String(value).padStart(WIDTH)).join('')}  ${name}`;
  const line = (name: string, some: Work[]) =>
    cells(
      [...SCRIPTS.map((script) => count(some.filter((work) => work.script === script))), count(some)],
      name,
    );
  const section = (title: string, typeface: boolean) => {
    const own = works.filter((work) => work.typeface === typeface);
    const hands = calligraphers
      .map(({ id, names }) => ({ names, theirs: own.filter((work) => work.calligrapherId === id) }))
      .filter(({ theirs }) => theirs.length > 0);
    return [
      ...hands.map(({ names, theirs }) => line([...new Set([names.hant, names.en])].join(' '), theirs)),
      line(title, own),
      '',
    ];
  };
  const historical = works.filter(({ typeface }) => !typeface);
  const pages = historical.reduce((sum, { pageCount }) => sum + pageCount, 0);
  return [
    cells([...SCRIPTS, 'all'], ''),
    ...section('All historical hands', false),
    ...section('All typefaces', true),
    `${historical.length} historical works, ${pages} pages; ${traced} of their ${count(historical)} glyphs are traced.`,
  ].join('\n');
}
