import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { buildApp } from '../../server/app';
import { download, sha256Of } from '../../server/library/download';
import { writeTables } from '../../server/library/pack/csv';
import { Shelf } from '../../server/library/shelf';
import { configIn, scratchFolder, writeFixturePack } from '../support/fixture-pack';

let root, packs;
beforeEach(() => {
  root = scratchFolder();
  packs = path.join(root, 'packs');
});
afterEach(() => fs.rmSync(root, { recursive: true }));

/** Builds as the server does, and gives what it told and what it then answers. */
async function build(config = configIn(root), onEvent = (_event, _shelf) => {}) {
  const shelf = new Shelf(config);
  const events = [];
  await shelf.refresh((event) => {
    events.push(event);
    onEvent(event, shelf);
  });
  shelf.close();
  const app = await buildApp(config, new Shelf(config));
  const [status, found, works] = await Promise.all(
    ['/library', '/glyphs?char=永&library=hd', '/works'].map(async (url) => (await app.inject(url)).json()),
  );
  await app.close();
  const said = events.flatMap(({ text }) => text ?? []).join('\n');
  return {
    status,
    works: works.items,
    ids: found.items.map(({ id }) => id).sort(),
    said,
    work: events.findLast(({ total }) => total)?.total ?? 0,
  };
}

it('serves labelled typefaces and model sheets with no packs', async () => {
  const { status, works } = await build();
  expect(status.historical).toEqual({ seal: 0, clerical: 0, regular: 0, running: 0, cursive: 0 });
  expect(works.map(({ typeface, pageCount }) => [typeface, pageCount])).toEqual(Array(5).fill([true, 1]));
});

it('keeps ids, retraces nothing, and keeps the last good library through a kill and a broken pack', async () => {
  await writeFixturePack(path.join(packs, 'b'), ['stele']);
  const first = await build();
  expect(first.ids).toEqual(['stele-1-hd', 'stele-5-hd']);
  expect(await build()).toMatchObject({ work: 0, status: first.status });

  await writeFixturePack(path.join(packs, 'a'), ['seal', 'sutra']);
  const killed = await build(undefined, ({ kind }, shelf) => kind === 'progress' && shelf.close());
  expect(killed.status.version).toBe(first.status.version);
  const grown = await build();
  expect(grown.ids).toEqual(['seal-1-hd', ...first.ids]);
  expect(grown.work).toBeLessThan(killed.work);

  fs.writeFileSync(path.join(packs, 'b', 'works.csv'), 'nonsense');
  const broken = await build();
  expect(broken.said).toMatch(/works.csv:1: the first row must name the columns[^]*last good library stays/);
  expect(broken.ids).toEqual(grown.ids);
});

describe('pinned images', () => {
  let server;
  const listen = (handler) =>
    new Promise((ready) =>
      (server = http.createServer(handler)).listen(0, '127.0.0.1', () =>
        ready(`http://127.0.0.1:${server.address().port}`),
      ),
    );
  afterEach(() => server.close());

  it('says what is missing, then downloads what matches its SHA-256, once', async () => {
    const source = path.join(root, 'source');
    const rows = await writeFixturePack(source, ['stele']);
    const asked = [];
    const origin = await listen((request, reply) => {
      asked.push(request.url);
      reply.end(request.url.endsWith('0.jpg') ? fs.readFileSync(source + request.url) : 'tampered');
    });
    const pages = rows.pages.map((page) => ({
      ...page,
      url: `${origin}/${page.file}`,
      sha256: sha256Of(fs.readFileSync(path.join(source, page.file))),
    }));
    writeTables(path.join(packs, 'pinned'), { ...rows, pages });

    expect(await build()).toMatchObject({
      ids: [],
      status: { missing: [{ pack: 'pinned', images: 2 }] },
      said: expect.stringContaining('lacks 2 of its images'),
    });
    expect(asked).toEqual([]);
    const online = { ...configIn(root), download: true };
    expect(await build(online)).toMatchObject({
      ids: ['stele-1-hd'],
      said: expect.stringContaining('SHA-256 is not the pinned one'),
    });
    await build(online);
    expect(asked.filter((url) => url.endsWith('0.jpg'))).toHaveLength(1);
  });

  it('goes on from where a download broke off', async () => {
    const bytes = Buffer.alloc(50_000, 'ink');
    const ranges = [];
    const origin = await listen(({ headers: { range } }, reply) => {
      ranges.push(range);
      if (range) return reply.writeHead(206).end(bytes.subarray(parseInt(range.slice(6))));
      reply
        .writeHead(200, { 'content-length': bytes.length })
        .write(bytes.subarray(0, 20_000), () => setTimeout(() => reply.destroy(), 300));
    });
    await download(origin, path.join(root, 'image'), sha256Of(bytes));
    expect([ranges, fs.readFileSync(path.join(root, 'image')).equals(bytes)]).toEqual([
      [undefined, 'bytes=20000-'],
      true,
    ]);
  });
});
