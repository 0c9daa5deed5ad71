import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { LibraryStatus } from '../../store/model/library';
import type { Config } from '../config';
import { Refusal } from '../errors';
import type { BuildEvent } from './build';
import { Library } from './library';

/** The library being served, replaced whenever a build publishes a newer one. */
export class Shelf {
  building: LibraryStatus['building'] = null;
  private current: Library | null;
  private builder?: ChildProcess;

  constructor(private readonly config: Config) {
    this.current = Library.open(config.dataDir);
  }

  get ready(): boolean {
    return this.current !== null;
  }

  get library(): Library {
    if (!this.current)
      throw new Refusal(503, 'building', 'The library is being built. Try again in a moment.');
    return this.current;
  }

  /** Brings the library up to date in the background. */
  async refresh(tell: (event: BuildEvent) => void): Promise<void> {
    this.builder = fork(require.resolve('./build/child'), {
      execArgv: ['--require', require.resolve('tsx/cjs')],
    });
    this.builder.on('message', (event: BuildEvent) => {
      if (event.kind === 'progress') this.building = { done: event.done, total: event.total };
      if (event.kind === 'published') {
        this.current?.close();
        this.current = Library.open(this.config.dataDir);
      }
      tell(event);
    });
    this.builder.send(this.config);
    await once(this.builder, 'close');
    this.building = null;
  }

  close(): void {
    this.builder?.removeAllListeners('message').kill();
    this.current?.close();
  }
}
