import fs from 'node:fs';
import type { Script } from '../../../store/model/glyph';
import { sha256Of } from '../download';
import { pinyinOf, plainPinyin, simplified, traditional } from '../names';
import { tableFile, writeTables } from '../pack/csv';
import type { Row, Rows } from '../pack/rows';

/** A readable id. The hash parts names that sound alike, and a simplified name gets the same id as its traditional twin. */
function idOf(name: string, ...context: string[]): string {
  const slug = plainPinyin(pinyinOf(name))
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 48)
    .replace(/^-|-$/g, '');
  return [slug, sha256Of([simplified(name), ...context].join('\n')).slice(0, 8)].filter(Boolean).join('-');
}

/** A pack that an importer is filling. Its CSV files are written last, so an import that stops can be run again. */
export class Draft {
  readonly rows: Rows = { calligraphers: [], works: [], pages: [], glyphs: [] };
  /** What was left out, and why. */
  readonly skipped: string[] = [];
  private readonly known: Map<string, Row<'calligraphers'>>;
  private readonly works = new Map<string, Row<'works'>>();

  constructor(
    readonly folder: string,
    known: Row<'calligraphers'>[],
  ) {
    if (fs.existsSync(tableFile(folder, 'works')))
      throw new Error(`${folder} is already a pack. Choose another folder, or delete its CSV files first.`);
    this.known = new Map(
      known.flatMap((row) => [row.name, row.name_hans].map((name) => [simplified(name), row] as const)),
    );
  }

  /** Someone whom the library already has keeps their id, whichever way the name is written. */
  private calligrapher(name: string, dynasty: string): string {
    const key = simplified(name);
    const row = this.known.get(key) ?? {
      id: idOf(name),
      name: traditional(name),
      name_hans: key,
      name_en: '',
      pinyin: '',
      dynasty,
    };
    this.known.set(key, row);
    if (!this.rows.calligraphers.includes(row)) this.rows.calligraphers.push(row);
    return row.id;
  }

  /** `identity` tells apart works of one title and hand, here and in other packs. */
  work(
    identity: string,
    about: { master: string; dynasty?: string; title: string; script: Script } & Pick<
      Row<'works'>,
      'medium' | 'rights' | 'source'
    >,
  ): string {
    const { master, dynasty = '', title, ...rest } = about;
    const key = [identity, master, title, rest.script].join('\n');
    let work = this.works.get(key);
    if (!work) {
      const calligrapher = this.calligrapher(master, dynasty);
      const id = idOf(title, identity, calligrapher, rest.script);
      const fresh = {
        id,
        calligrapher,
        title: traditional(title),
        title_hans: simplified(title),
        title_en: '',
        attributed: false,
        vip_only: false,
        note: '',
        ...rest,
      };
      work = this.rows.works.find((each) => each.id === id);
      if (!work) this.rows.works.push((work = fresh));
      this.works.set(key, work);
    }
    return work.id;
  }

  write(): void {
    if (this.rows.glyphs.length + this.rows.pages.length === 0)
      throw new Error(['Nothing could be imported.', ...this.skipped.slice(0, 10)].join('\n'));
    writeTables(this.folder, this.rows);
  }
}
