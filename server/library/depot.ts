import Database from 'libsql';
import fs from 'node:fs';
import path from 'node:path';

const PAGE_BYTES = 16_384;

/**
 * Everything made from the packs' images: outlines, cuts, pages and tiles under their content hashes, and the result of
 * each job. It only grows, so a build that is killed loses nothing and never disturbs the catalogue being served.
 */
export class Depot {
  private readonly database: Database.Database;
  private readonly statements;

  constructor(dataDir: string) {
    fs.mkdirSync(dataDir, { recursive: true });
    this.database = new Database(path.join(dataDir, 'depot.db'));
    this.database.exec(`
      PRAGMA busy_timeout = 10000; PRAGMA page_size = ${PAGE_BYTES}; PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;
      CREATE TABLE IF NOT EXISTS files (name TEXT PRIMARY KEY, content BLOB NOT NULL);
      CREATE TABLE IF NOT EXISTS jobs (key TEXT PRIMARY KEY, result TEXT NOT NULL) WITHOUT ROWID;`);
    this.statements = {
      file: this.database.prepare('SELECT content FROM files WHERE name = ?').raw(),
      outlines: this.database
        .prepare(
          `SELECT group_concat(coalesce((SELECT content FROM files WHERE name = wanted.value), ''), '|') FROM json_each(?) AS wanted`,
        )
        .raw(),
      job: this.database.prepare('SELECT result FROM jobs WHERE key = ?').raw(),
      putFile: this.database.prepare('INSERT OR IGNORE INTO files VALUES (?, ?)'),
      putJob: this.database.prepare('INSERT OR REPLACE INTO jobs VALUES (?, ?)'),
    };
  }

  file(name: string): Buffer | undefined {
    return (this.statements.file.get(name) as [Buffer] | undefined)?.[0];
  }

  outlines(names: string[]): string[] {
    return (this.statements.outlines.get(JSON.stringify(names)) as [string | null])[0]?.split('|') ?? [];
  }

  result<Result>(key: string): Result | undefined {
    const row = this.statements.job.get(key) as [string] | undefined;
    return row && JSON.parse(row[0]);
  }

  keep(done: { key: string; result: unknown; files: [name: string, content: Uint8Array][] }[]): void {
    this.database.transaction(() => {
      for (const { key, result, files } of done) {
        for (const [name, content] of files) this.statements.putFile.run(name, Buffer.from(content));
        this.statements.putJob.run(key, JSON.stringify(result));
      }
    })();
  }

  close(): void {
    this.database.close();
  }
}
