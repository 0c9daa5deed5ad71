import { availableParallelism } from 'node:os';
import { workerPool } from '../../pool';
import { tableFile } from '../pack/csv';
import type { Fault } from '../pack/rows';
import type { Job, Made, Output } from './jobs';
import type { Task } from './plan';

/** Single glyph files go to a worker this many at a time. */
const BATCH = 48;
/**
 * These keep a build of any size under 1 GB: V8 lets garbage pile up in step with its limit. Pixels lie outside the heap,
 * but a whole WOFF2 typeface is parsed into it.
 */
const POOLS = { image: { mostThreads: 3, heapMb: 128 }, typeface: { mostThreads: 2, heapMb: 384 } };

export const weightOf = ({ job, glyphs }: Task) =>
  job.kind === 'image' && !job.boxes ? 1 : BATCH + glyphs.length;

function* batchesOf(tasks: Task[]) {
  let batch: Task[] = [];
  let weight = 0;
  for (const task of tasks) {
    batch.push(task);
    weight += weightOf(task);
    if (weight < BATCH) continue;
    yield batch;
    [batch, weight] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

type OnDone = (done: (Output & { task: Task })[]) => void;

/** Does the tasks in parallel, and hands over each batch as it is done. */
export async function runTasks(tasks: Task[], onDone: OnDone): Promise<void> {
  await runInPool(
    tasks.filter(({ job }) => job.kind !== 'image'),
    POOLS.typeface,
    onDone,
  );
  await runInPool(
    tasks.filter(({ job }) => job.kind === 'image'),
    POOLS.image,
    onDone,
  );
}

async function runInPool(
  tasks: Task[],
  { mostThreads, heapMb }: typeof POOLS.image,
  onDone: OnDone,
): Promise<void> {
  const threads = Math.min(availableParallelism(), mostThreads);
  const pool = workerPool<Job[], Output[]>(require.resolve('./worker'), {
    maxThreads: threads,
    idleTimeout: 60_000,
    resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: heapMb },
  });
  const batches = batchesOf(tasks);
  async function drain() {
    for (const batch of batches) {
      const outputs = await pool.run(batch.map(({ job }) => job));
      onDone(outputs.map((output, at) => ({ ...output, task: batch[at] as Task })));
    }
  }
  try {
    await Promise.all(Array.from({ length: threads + 1 }, drain));
  } finally {
    await pool.destroy();
  }
}

/** What turned out wrong with a task's rows once its image was opened. */
export function faultsOf({ folder, page, glyphs }: Task, made: Made): Fault[] {
  if (made.fault)
    return [
      {
        file: tableFile(folder, page ? 'pages' : 'glyphs'),
        line: (page ?? glyphs[0])?.line ?? 0,
        cause: made.fault,
      },
    ];
  return made.glyphs.flatMap(({ fault, outline, cut }, at) => {
    const cause = fault ?? (!outline && !cut && 'no clear glyph can be traced from it');
    return cause ? { file: tableFile(folder, 'glyphs'), line: glyphs[at]?.line ?? 0, cause } : [];
  });
}
