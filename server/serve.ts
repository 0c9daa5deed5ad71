import closeWithGrace from 'close-with-grace';
import { buildApp } from './app';
import type { Config } from './config';
import { buildReporter } from './library/build/report';
import { Shelf } from './library/shelf';

const GRACE_MS = 10_000;

/** Listens at once, and gives the address as soon as there is a library to search. The rest of the build goes on behind. */
export async function serve(config: Config): Promise<string> {
  const shelf = new Shelf(config);
  const app = await buildApp(config, shelf);
  const address = await app.listen({ port: config.port, host: config.host });
  closeWithGrace({ delay: GRACE_MS }, async ({ err }) => {
    if (err) app.log.error(err);
    await app.close();
  });

  const reporter = buildReporter();
  await new Promise<void>((searchable, failed) => {
    if (shelf.ready) searchable();
    shelf
      .refresh((event) => (event.kind === 'published' ? searchable() : reporter.tell(event)))
      .then(() => failed(new Error('There is no library to serve.')), failed)
      .finally(reporter.end);
  });
  return address;
}
