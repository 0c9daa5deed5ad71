import Database from 'libsql';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { SCRIPTS, type Script } from '../../../store/model/glyph';
import type { RubbingPage, Work } from '../../../store/model/library';
import { CATALOGUE_TABLES, catalogueFile, imageUrl, type StoredGlyph, type Summary } from '../catalogue';
import type { Depot } from '../depot';
import { formsOf, linkedChars } from '../forms';
import type { Made } from './jobs';
import { featuredOf, groupBy, inResultOrder, type Ranked } from './order';
import { boxOf, type Plan } from './plan';
import { calligrapherOf, pageOf, withWorks, workOf } from './records';

interface Listed extends Ranked {
  place: number;
  vector: boolean;
  hd: boolean;
}

/** Writes a row for each glyph that is made, and gathers the works and pages that have anything to show. */
function writeGlyphs(database: Database.Database, plan: Plan, depot: Depot, digest: (text: string) => void) {
  const insert = database.prepare('INSERT INTO glyphs VALUES (?, ?, ?)');
  const masters = new Map([...plan.calligraphers].map(([id, row]) => [id, calligrapherOf(row)]));
  const works: Work[] = [];
  const pages: RubbingPage[] = [];
  const listed: Listed[] = [];

  for (const [row, tasks] of groupBy(plan.tasks, ({ work }) => work)) {
    const master = masters.get(row.calligrapher);
    if (!master) continue;
    const work = workOf(row, master);
    for (const task of tasks.sort((a, b) => (a.page?.index ?? 0) - (b.page?.index ?? 0))) {
      const made = depot.result<Made>(task.key);
      if (made?.page) {
        pages.push(pageOf(task, made.page));
        work.pageCount++;
        work.coverUrl ||= imageUrl(made.page.cover);
      }
      made?.glyphs.forEach(({ outline, cut, width, height, quality, char: typed = '' }, at) => {
        if (!outline && !cut) return;
        const source = task.glyphs[at];
        const char = source?.char ?? typed;
        const id = `${work.id}-${source?.n ?? char.codePointAt(0)}`;
        const box = source && task.page ? boxOf(source) : null;
        const glyph: StoredGlyph = {
          id,
          char,
          work: works.length,
          pageIndex: task.page?.index ?? null,
          box,
          outline,
          cut,
          width,
          height,
        };
        const json = JSON.stringify(glyph);
        insert.run(listed.length, id, json);
        digest(json);
        // Among equals, a glyph that can be seen in its source leads.
        listed.push({
          row: listed.length,
          char,
          work,
          place: works.length,
          quality: quality * (cut ? 1 : 0.85),
          vector: !!outline,
          hd: !!cut,
        });
        work.glyphCount++;
      });
    }
    if (work.pageCount + work.glyphCount > 0) works.push(work);
  }
  const calligraphers = [...groupBy(works, ({ calligrapherId }) => masters.get(calligrapherId))]
    .flatMap(([master, own]) => (master ? withWorks(master, own) : []))
    .sort((a, b) => (a.pinyin < b.pinyin ? -1 : Number(a.pinyin > b.pinyin)));
  return { calligraphers, works, pages, listed };
}

function writeEntries(database: Database.Database, listed: Listed[]) {
  const insert = database.prepare('INSERT INTO entries VALUES (?, ?, ?)');
  const byChar = groupBy(listed, ({ char }) => char);
  const packed = (glyphs: Listed[]) =>
    Buffer.from(Int32Array.from(inResultOrder(glyphs).flatMap(({ row, place }) => [row, place])).buffer);
  for (const char of new Set([...byChar.keys(), ...linkedChars()])) {
    const glyphs = formsOf(char).flatMap((form) => byChar.get(form) ?? []);
    if (glyphs.length > 0)
      insert.run(char, packed(glyphs.filter(({ vector }) => vector)), packed(glyphs.filter(({ hd }) => hd)));
  }
}

function countByScript(works: Work[]) {
  const count = (script: Script) =>
    works.reduce((sum, work) => sum + (work.script === script ? work.glyphCount : 0), 0);
  return Object.fromEntries(SCRIPTS.map((script) => [script, count(script)])) as Record<Script, number>;
}

/** Replaces the catalogue with one of all that the depot holds for the plan. */
export function publish(dataDir: string, plan: Plan, depot: Depot, sources: string | null): void {
  const draft = path.join(dataDir, `draft-${process.pid}.db`);
  fs.rmSync(draft, { force: true });
  const database = new Database(draft);
  database.exec(`PRAGMA journal_mode = OFF; ${CATALOGUE_TABLES} BEGIN;`);

  const hash = createHash('sha256');
  const { calligraphers, works, pages, listed } = writeGlyphs(database, plan, depot, (text) =>
    hash.update(text),
  );
  writeEntries(database, listed);
  const insertPages = database.prepare('INSERT INTO pages VALUES (?, ?)');
  for (const [workId, own] of groupBy(pages, (page) => page.workId))
    insertPages.run(workId, JSON.stringify(own));

  const traced = listed.filter(({ vector }) => vector);
  const summary: Summary = {
    version: hash
      .update(JSON.stringify([calligraphers, works, pages]))
      .digest('hex')
      .slice(0, 16),
    sources,
    calligraphers,
    works,
    missing: [...groupBy(plan.missing, ({ pack }) => pack)].map(([pack, images]) => ({
      pack,
      images: images.length,
    })),
    historical: countByScript(works.filter(({ typeface }) => !typeface)),
    typeface: countByScript(works.filter(({ typeface }) => typeface)),
    featured: featuredOf(groupBy(traced, ({ char }) => char)),
    traced: traced.filter(({ work }) => !work.typeface).length,
  };
  database.prepare('INSERT INTO summary VALUES (?)').run(JSON.stringify(summary));
  database.exec('COMMIT');
  database.close();
  fs.renameSync(draft, catalogueFile(dataDir));
}
