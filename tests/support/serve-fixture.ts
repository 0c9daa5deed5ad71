// Serves the fixture pack on PORT from a scratch folder, and prints the address.
import fs from 'node:fs';
import path from 'node:path';
import { buildLibrary } from '../../server/library/build';
import { run } from '../../server/run';
import { serve } from '../../server/serve';
import { configIn, scratchFolder, writeFixturePack } from './fixture-pack';

run(async () => {
  const root = scratchFolder();
  process.on('exit', () => fs.rmSync(root, { recursive: true, force: true }));
  const config = configIn(root, { PORT: process.env.PORT, FRAME_ERROR_MODE: process.env.FRAME_ERROR_MODE });
  await writeFixturePack(path.join(root, 'packs', 'fixture'));
  await buildLibrary(config);
  console.log(await serve(config));
});
