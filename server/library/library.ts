import Database from 'libsql';
import fs from 'node:fs';
import { dynastyOf } from '../../store/model/dynasty';
import type { Format, Glyph } from '../../store/model/glyph';
import type { RubbingPage, Work } from '../../store/model/library';
import { CATALOGUE_VERSION, catalogueFile, imageUrl, type StoredGlyph, type Summary } from './catalogue';
import { Depot } from './depot';
import { OUTLINE_SIDE, outlineSvg } from './trace/outline';

const firstOf = <Value>(row: unknown) => (row as [Value] | undefined)?.[0];
const parsed = <Value>(row: unknown): Value | undefined =>
  JSON.parse(firstOf<string>(row) ?? 'null') ?? undefined;

/** One published catalogue, read-only, with the depot that holds its images. */
export class Library {
  readonly summary: Summary;
  private readonly statements;

  private constructor(
    private readonly database: Database.Database,
    private readonly depot: Depot,
  ) {
    const select = (sql: string) => database.prepare(`SELECT ${sql}`).raw();
    this.summary = parsed<Summary>(select('json FROM summary').get()) as Summary;
    this.statements = {
      entry: select('vector, hd FROM entries WHERE char = ?'),
      // One call for a whole page: crossing into SQLite costs more than the reading.
      byRows: select(
        `'[' || group_concat((SELECT json FROM glyphs WHERE row = wanted.value)) || ']' FROM json_each(?) AS wanted`,
      ),
      byId: select('json FROM glyphs WHERE id = ?'),
      pages: select('json FROM pages WHERE work = ?'),
    };
  }

  /** Null until a catalogue of this version has been published. */
  static open(dataDir: string): Library | null {
    if (!fs.existsSync(catalogueFile(dataDir))) return null;
    const database = new Database(catalogueFile(dataDir));
    if (firstOf(database.prepare('PRAGMA user_version').raw().get()) === CATALOGUE_VERSION)
      return new Library(database, new Depot(dataDir));
    database.close();
    return null;
  }

  static summaryIn(dataDir: string): Summary | undefined {
    const library = Library.open(dataDir);
    library?.close();
    return library?.summary;
  }

  /** For each library, pairs of a glyph's row and its work's place, in the order of results. */
  entry(char: string): Record<Format, Int32Array> {
    const [vector, hd] = (this.statements.entry.get(char) ?? []) as Buffer[];
    const integers = (bytes?: Buffer) => new Int32Array(new Uint8Array(bytes ?? []).buffer);
    return { vector: integers(vector), hd: integers(hd) };
  }

  glyphsAt(rows: number[], format: Format): Glyph[] {
    return this.glyphsOf(parsed(this.statements.byRows.get(JSON.stringify(rows))) ?? [], format);
  }

  glyph(id: string): Glyph | undefined {
    const [, written = '', format] = /^(.+)-(vector|hd)$/.exec(id) ?? [];
    const stored = parsed<StoredGlyph>(this.statements.byId.get(written));
    return stored && this.glyphsOf([stored], format as Format)[0];
  }

  work(id: string): Work | undefined {
    return this.summary.works.find((work) => work.id === id);
  }

  pages(workId: string): RubbingPage[] {
    return parsed(this.statements.pages.get(workId)) ?? [];
  }

  image(name: string): Buffer | string | undefined {
    const content = this.depot.file(name);
    return content && name.endsWith('.svg') ? outlineSvg(content.toString('latin1')) : content;
  }

  close(): void {
    this.database.close();
    this.depot.close();
  }

  private glyphsOf(stored: StoredGlyph[], format: Format): Glyph[] {
    const vector = format === 'vector';
    const outlines = vector ? this.depot.outlines(stored.map(({ outline }) => outline ?? '')) : [];
    return stored.flatMap(({ id, char, work: place, pageIndex, box, outline, cut, width, height }, at) => {
      const file = vector ? outline : cut;
      const work = this.summary.works[place];
      if (!file || !work) return [];
      const { master, titles, dynasty, attributed, typeface } = work;
      return {
        id: `${id}-${format}`,
        char,
        script: work.script,
        calligrapherId: work.calligrapherId,
        workId: work.id,
        pageIndex,
        box,
        format,
        assetUrl: imageUrl(file),
        width: vector ? OUTLINE_SIDE : width,
        height: vector ? OUTLINE_SIDE : height,
        outline: outlines[at] ?? null,
        caption: { master, work: titles, dynasty: dynastyOf(dynasty).names, attributed, typeface },
      };
    });
  }
}
