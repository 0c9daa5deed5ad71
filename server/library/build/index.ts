import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { Config } from '../../config';
import { messageOf } from '../../errors';
import { Depot } from '../depot';
import { download, HostUnreachable } from '../download';
import { Library } from '../library';
import { describeFault, type Fault } from '../pack/rows';
import type { Made } from './jobs';
import { groupBy } from './order';
import { planLibrary, type Plan } from './plan';
import { publish } from './publish';
import { faultsOf, runTasks, weightOf } from './run-tasks';

export type BuildEvent =
  | { kind: 'progress'; done: number; total: number }
  | { kind: 'published' }
  | { kind: 'fault' | 'warning'; text: string };

type Tell = (event: BuildEvent) => void;

/** A first build publishes what is ready, spending at most a fifteenth of its time on that. */
const PUBLISH_PAUSE = 15;
const DOWNLOADS_AT_ONCE = 4;
const STALE_DRAFT_MS = 3_600_000;

function sourcesOf({ calligraphers, works, tasks, missing }: Plan): string {
  const hash = createHash('sha256').update(JSON.stringify([[...calligraphers], [...works], missing.length]));
  for (const { key, work, page, glyphs } of tasks)
    hash.update(`${key}${work.id}${page?.index}${glyphs.map(({ n, char }) => n + char)}`);
  return hash.digest('hex');
}

function removeStaleDrafts(dataDir: string) {
  for (const name of fs.readdirSync(dataDir).filter((each) => each.startsWith('draft-'))) {
    const file = path.join(dataDir, name);
    if (Date.now() - fs.statSync(file).mtimeMs > STALE_DRAFT_MS) fs.rmSync(file);
  }
}

async function carryOut(plan: Plan, { dataDir }: Config, depot: Depot, tell: Tell) {
  const sources = sourcesOf(plan);
  const serving = Library.summaryIn(dataDir)?.sources;
  if (serving === sources) return;
  if (serving && plan.faults.some(({ fatal }) => fatal))
    throw new Error('A pack cannot be read, so the last good library stays.');

  const pending = plan.tasks.filter(({ key }) => !depot.result(key));
  const total = pending.reduce((sum, task) => sum + weightOf(task), 0);
  let done = 0;
  let nextPublish = 0;
  await runTasks(pending, (outputs) => {
    depot.keep(outputs.map(({ task, result, files }) => ({ key: task.key, result, files })));
    done += outputs.reduce((sum, { task }) => sum + weightOf(task), 0);
    tell({ kind: 'progress', done, total });
    const start = Date.now();
    if (serving || start < nextPublish) return;
    publish(dataDir, plan, depot, null);
    tell({ kind: 'published' });
    nextPublish = Date.now() + PUBLISH_PAUSE * (Date.now() - start);
  });
  publish(dataDir, plan, depot, sources);
  tell({ kind: 'published' });
}

/** Gives how many arrived. */
async function downloadMissing({ missing }: Plan, tell: Tell): Promise<number> {
  const wanted = [
    ...new Map(missing.flatMap(({ pinned }) => (pinned ? [[pinned.sha256, pinned] as const] : []))).values(),
  ];
  const queue = wanted.values();
  const unreachable = new Set<string>();
  let done = 0;
  async function drain() {
    for (const { url, saveAs, sha256 } of queue) {
      const { host } = new URL(url);
      if (unreachable.has(host)) continue;
      try {
        await download(url, saveAs, sha256);
        tell({ kind: 'progress', done: ++done, total: wanted.length });
      } catch (error) {
        if (!unreachable.has(host)) tell({ kind: 'warning', text: messageOf(error) });
        if (error instanceof HostUnreachable) unreachable.add(host);
      }
    }
  }
  await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, drain));
  return done;
}

/** Brings DATA_DIR up to date with the packs: first what is at hand, then what can be downloaded. */
export async function buildLibrary(config: Config, tell: Tell = () => {}): Promise<void> {
  const warn = (text: string) => tell({ kind: 'warning', text });
  const report = (fault: Fault) => tell({ kind: 'fault', text: describeFault(fault) });
  const depot = new Depot(config.dataDir);
  try {
    removeStaleDrafts(config.dataDir);
    let plan = planLibrary(config);
    plan.faults.forEach(report);
    await carryOut(plan, config, depot, tell);
    if (config.download && (await downloadMissing(plan, tell)) > 0) {
      plan = planLibrary(config);
      await carryOut(plan, config, depot, tell);
    }
    for (const task of plan.tasks)
      faultsOf(task, depot.result<Made>(task.key) ?? { glyphs: [] }).forEach(report);
    for (const [pack, images] of groupBy(plan.missing, (image) => image.pack)) {
      warn(
        `The ${pack} pack lacks ${images.length} of its images, so their glyphs and pages are left out. Put them in LIBRARY_PACKS/${pack}, or start again with a network and LIBRARY_DOWNLOAD=1.`,
      );
    }
  } finally {
    depot.close();
  }
}
