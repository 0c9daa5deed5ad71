// The server builds in this process of its own, so that look-ups never wait for a build, and its memory is given back.
import { setPriority } from 'node:os';
import { buildLibrary } from '.';
import type { Config } from '../../config';
import { messageOf } from '../../errors';

const BEHIND_LOOK_UPS = 10;

process.once('disconnect', () => process.exit());
process.once('message', async (config: Config) => {
  setPriority(BEHIND_LOOK_UPS);
  await buildLibrary(config, (event) => process.send?.(event)).catch((error) => {
    process.exitCode = 1;
    process.send?.({ kind: 'warning', text: `The library was not built. ${messageOf(error)}` });
  });
  process.channel?.unref();
});
