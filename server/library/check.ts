import { planPack } from './build/plan';
import { faultsOf, runTasks } from './build/run-tasks';
import type { Fault } from './pack/rows';

/** Every fault that a build would meet in a pack, by file and line. It opens each image, and keeps nothing. */
export async function checkPack(folder: string): Promise<{ faults: Fault[]; toDownload: number }> {
  const { faults, tasks, missing } = planPack(folder);
  await runTasks(tasks, (done) => faults.push(...done.flatMap(({ task, result }) => faultsOf(task, result))));
  return {
    faults: faults.sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line),
    toDownload: missing.filter(({ pinned }) => pinned).length,
  };
}
