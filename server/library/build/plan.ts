import fs from 'node:fs';
import path from 'node:path';
import type { Box } from '../../../store/model/glyph';
import type { Config } from '../../config';
import { messageOf } from '../../errors';
import { sha256Of } from '../download';
import { tableFile } from '../pack/csv';
import { findPacks, locateImage, readPack, type Pack, type PackPlace } from '../pack/read';
import type { Fault, Lined, Row } from '../pack/rows';
import { TYPEFACES } from '../typefaces';
import { RECIPE_VERSION, type Job } from './jobs';

/** A job, and the rows that its result belongs to. */
export interface Task {
  key: string;
  job: Job;
  work: Row<'works'>;
  /** The pack's folder, for faults. */
  folder: string;
  page?: Lined<'pages'>;
  glyphs: Lined<'glyphs'>[];
}

export interface Plan {
  calligraphers: Map<string, Row<'calligraphers'>>;
  works: Map<string, Row<'works'>>;
  tasks: Task[];
  faults: Fault[];
  missing: { pack: string; file: string; pinned?: { url: string; sha256: string; saveAs: string } }[];
}

export const boxOf = ({ x = 0, y = 0, w = 0, h = 0 }: Row<'glyphs'>): Box => ({ x, y, w, h });

function keyOf(job: Job): string {
  const { size, mtimeMs } = fs.statSync(job.kind === 'image' ? job.file : require.resolve(job.file));
  return sha256Of(JSON.stringify([RECIPE_VERSION, job, size, job.kind === 'image' && mtimeMs])).slice(0, 24);
}

function addPack(plan: Plan, pack: Pack, { images }: PackPlace, dataDir: string) {
  const { folder } = pack;
  plan.faults = plan.faults.concat(pack.faults);
  if (pack.faults.some(({ fatal }) => fatal)) return;
  for (const row of pack.calligraphers)
    if (!plan.calligraphers.has(row.id)) plan.calligraphers.set(row.id, row);
  const works = new Map<string, Row<'works'>>();
  for (const row of pack.works) {
    if (plan.works.has(row.id))
      plan.faults.push({
        file: tableFile(folder, 'works'),
        line: row.line,
        cause: `another pack has a work "${row.id}"`,
      });
    else for (const table of [works, plan.works]) table.set(row.id, row);
  }

  function add(row: Lined<'pages'> | Lined<'glyphs'>, name: string, glyphs: Lined<'glyphs'>[]) {
    const work = works.get(row.work);
    if (!work) return;
    const page = 'index' in row ? row : undefined;
    const pinned =
      page?.url && page.sha256
        ? { url: page.url, sha256: page.sha256, saveAs: path.join(dataDir, 'downloads', page.sha256) }
        : undefined;
    try {
      const file =
        locateImage(images, name) ?? (pinned && fs.existsSync(pinned.saveAs) ? pinned.saveAs : null);
      if (file) {
        const job: Job = {
          kind: 'image',
          file,
          boxes: page ? glyphs.map(boxOf) : null,
          hd: work.medium === 'rubbing' || work.medium === 'ink',
        };
        plan.tasks.push({ key: keyOf(job), job, work, folder, page, glyphs });
        return;
      }
      plan.missing.push({ pack: pack.id, file: name, pinned });
      if (!page?.url) throw new Error(`file "${name}" is not there`);
    } catch (error) {
      plan.faults.push({
        file: tableFile(folder, page ? 'pages' : 'glyphs'),
        line: row.line,
        cause: messageOf(error),
      });
    }
  }

  const onPage = new Map(pack.pages.map(({ work, index }) => [`${work} ${index}`, [] as Lined<'glyphs'>[]]));
  for (const glyph of pack.glyphs) if (!glyph.file) onPage.get(`${glyph.work} ${glyph.page}`)?.push(glyph);
  for (const page of pack.pages) add(page, page.file, onPage.get(`${page.work} ${page.index}`) ?? []);
  for (const glyph of pack.glyphs) if (glyph.file) add(glyph, glyph.file, [glyph]);
}

const emptyPlan = (): Plan => ({
  calligraphers: new Map(),
  works: new Map(),
  tasks: [],
  faults: [],
  missing: [],
});

/** One pack alone. */
export function planPack(folder: string): Plan {
  const plan = emptyPlan();
  addPack(plan, readPack(folder), { folder, images: folder }, folder);
  return plan;
}

/** All that the library is made from, the typefaces first because they are ready soonest. */
export function planLibrary(config: Config): Plan {
  const plan = emptyPlan();
  const addTypeface = (job: Job, work: Row<'works'>) =>
    plan.tasks.push({ key: keyOf(job), job, work, folder: '', glyphs: [] });
  for (const { file, calligrapher, work } of TYPEFACES) {
    plan.calligraphers.set(calligrapher.id, calligrapher);
    plan.works.set(work.id, work);
    addTypeface({ kind: 'typeface', file, chars: config.typefaceChars }, work);
  }
  for (const place of findPacks(config)) addPack(plan, readPack(place.folder), place, config.dataDir);
  if (!plan.tasks.some(({ page }) => page)) {
    for (const { file, work } of TYPEFACES) addTypeface({ kind: 'model-sheet', file }, work);
  }
  return plan;
}
