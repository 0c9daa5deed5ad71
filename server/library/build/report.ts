import { Presets, SingleBar } from 'cli-progress';
import type { BuildEvent } from '.';

const MOST_FAULTS = 30;

/** Shows a build in the terminal. */
export function buildReporter() {
  const format = 'Building the library {bar} {percentage}%';
  const bar = new SingleBar(
    { format, noTTYOutput: true, notTTYSchedule: 15_000, stopOnComplete: true, linewrap: true },
    Presets.shades_classic,
  );
  let faults = 0;
  return {
    tell(event: BuildEvent) {
      if (event.kind === 'progress') {
        if (!bar.isActive) bar.start(event.total, 0);
        bar.update(event.done);
      }
      if (event.kind === 'warning' || (event.kind === 'fault' && ++faults <= MOST_FAULTS)) {
        bar.stop();
        console.warn(event.text);
      }
    },
    end() {
      bar.stop();
      if (faults > MOST_FAULTS)
        console.warn('There are more faults. "npm run library -- check FOLDER" lists them all.');
    },
  };
}
