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
      byRow: select('json FROM glyphs WHERE row = ?'),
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

  glyphAt(row: number, format: Format): Glyph | undefined {
    return this.glyphOf(parsed(this.statements.byRow.get(row)), format);
  }

  glyph(id: string): Glyph | undefined {
    const [, written = '', format] = /^(.+)-(vector|hd)$/.exec(id) ?? [];
    return this.glyphOf(parsed(this.statements.byId.get(written)), format as Format);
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

  private glyphOf(stored: StoredGlyph | undefined, format: Format): Glyph | undefined {
    const vector = format === 'vector';
    const file = vector ? stored?.outline : stored?.cut;
    const work = stored && this.summary.works[stored.work];
    if (!file || !work) return undefined;
    return {
      id: `${stored.id}-${format}`,
      char: stored.char,
      script: work.script,
      calligrapherId: work.calligrapherId,
      workId: work.id,
      pageIndex: stored.pageIndex,
      box: stored.box,
      format,
      assetUrl: imageUrl(file),
      width: vector ? OUTLINE_SIDE : stored.width,
      height: vector ? OUTLINE_SIDE : stored.height,
      outline: vector ? (this.depot.file(file)?.toString('latin1') ?? null) : null,
      caption: {
        master: work.master,
        work: work.titles,
        dynasty: dynastyOf(work.dynasty).names,
        attributed: work.attributed,
        typeface: work.typeface,
      },
    };
  }
}
