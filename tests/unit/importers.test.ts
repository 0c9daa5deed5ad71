import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { Draft } from '../../server/library/import/draft';
import { importFolder } from '../../server/library/import/folder';
import { importIiif } from '../../server/library/import/iiif';
import { handIn } from '../../server/library/import/manifest';
import { readPack } from '../../server/library/pack/read';
import { drawPage, scratchFolder } from '../support/fixture-pack';

let root, out;
beforeEach(() => {
  root = scratchFolder();
  out = path.join(root, 'pack');
});
afterEach(() => fs.rmSync(root, { recursive: true }));

const KNOWN = [{ id: 'hand-1', name: '測試甲', name_hans: '', name_en: '', pinyin: '', dynasty: '唐' }];

it.each([
  ['{calligrapher}-{script}/{char}.png', '测试甲-楷书/永.png', '字帖'],
  ['{script}-{calligrapher}/{char}/*.gif', '楷-测试甲/永/a (1).gif', '字帖'],
  ['{script}-{calligrapher}/{char}/{work}_{n}.png', '楷書-測試甲/永/测试_帖_12.png', '測試_帖'],
])('imports the layout %s under a name that the library already has', async (pattern, file, title) => {
  await drawPage(path.join(root, 'images', file), '永', { rows: 1 });
  fs.writeFileSync(path.join(root, 'images', 'notes.txt'), '');
  const draft = new Draft(out, KNOWN);
  importFolder(draft, path.join(root, 'images'), {
    pattern,
    medium: 'cuts',
    rights: 'CC BY 4.0',
    source: '',
  });
  draft.write();
  expect(draft.skipped).toEqual(['notes.txt: it does not fit the pattern']);
  expect(readPack(out)).toMatchObject({
    faults: [],
    works: [{ calligrapher: 'hand-1', script: 'regular', rights: 'CC BY 4.0', title }],
    glyphs: [{ char: '永' }],
  });
  expect(() => new Draft(out, [])).toThrow('already a pack');
});

it('checks a pack from the command line, failing on any fault', async () => {
  const library = (...args) =>
    spawnSync(process.execPath, [path.join(__dirname, '../../scripts/bin.js'), ...args], {
      encoding: 'utf8',
      env: { ...process.env, LIBRARY_PACKS: root },
    });
  for (const char of '永和') await drawPage(path.join(root, 'images', `${char}.png`), char, { rows: 1 });
  library(
    'import-folder',
    path.join(root, 'images'),
    '--out',
    out,
    '--pattern',
    '{char}.png',
    '--rights',
    'none',
    '--calligrapher',
    '范测试',
    '--script',
    '草',
  );
  expect(readPack(out).calligraphers).toMatchObject([{ name: '范測試' }]);
  expect(library('check', out)).toMatchObject({ status: 0, stdout: 'Faults: 0.\n' });
  fs.writeFileSync(path.join(out, readPack(out).glyphs[1].file), 'damaged');
  expect(library('check', out)).toMatchObject({
    status: 1,
    stdout: expect.stringContaining('glyphs.csv:3: the image cannot be read'),
  });
});

it.each([
  ['(唐)測試乙撰; (唐)測試甲書', { master: '測試甲', dynasty: '唐' }],
  ['〔宋〕測試甲撰並書', { master: '測試甲', dynasty: '宋' }],
  ['測試甲正書；測試丙刻', { master: '測試甲' }],
  ['測試乙撰', undefined],
])('reads the hand in %s', (credit, hand) => {
  expect(handIn({ metadata: [{ label: { zh: ['責任者'] }, value: { zh: [credit] } }] })).toEqual(hand);
});

it('imports a IIIF collection of both versions, through a busy server and a stop', async () => {
  await drawPage(path.join(root, 'page.jpg'), '永和九年');
  const asked = [];
  let broken = true;
  const server = http.createServer(({ url }, reply) => {
    asked.push(url);
    if (asked.length === 1) return reply.writeHead(429, { 'retry-after': '0' }).end();
    if (url === '/plain.jpg' && broken) return reply.writeHead(404).end();
    reply.end(
      documents[url]
        ? JSON.stringify(documents[url])
        : url.endsWith('.jpg')
          ? fs.readFileSync(path.join(root, 'page.jpg'))
          : '{}',
    );
  });
  await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
  const at = (name) => `http://127.0.0.1:${server.address().port}/${name}`;
  const served = {
    id: at('service'),
    type: 'Image',
    service: [{ id: at('service'), type: 'ImageService3' }],
  };
  const documents = {
    '/all': {
      id: at('all'),
      type: 'Collection',
      items: ['three', 'two', 'all'].map((name) => ({ id: at(name), type: 'Manifest' })),
    },
    '/three': {
      id: at('three'),
      type: 'Manifest',
      label: { zh: ['<b>測試帖</b>'] },
      rights: 'CC0',
      metadata: [
        { label: { zh: ['责任者'] }, value: { zh: ['(唐)测试甲书'] } },
        { label: { zh: ['书体'] }, value: { zh: ['楷书'] } },
      ],
      items: [
        { id: at('blank'), type: 'Canvas', items: [] },
        {
          id: at('c'),
          type: 'Canvas',
          width: 800,
          height: 800,
          items: [{ items: [{ body: served }] }],
          annotations: [{ id: at('marks'), type: 'AnnotationPage' }],
        },
      ],
    },
    '/marks': {
      items: [
        { body: { value: '永' }, target: `${at('c')}#xywh=420,100,280,280` },
        { body: { value: '一段題跋' }, target: `${at('c')}#xywh=0,0,9,9` },
      ],
    },
    '/two': {
      '@context': 'http://iiif.io/api/presentation/2/context.json',
      '@id': at('two'),
      '@type': 'sc:Manifest',
      label: 'Second',
      attribution: 'A museum',
      metadata: [
        { label: 'Artist', value: 'Test Hand' },
        { label: 'Style', value: 'Cursive script' },
      ],
      sequences: [
        {
          '@type': 'sc:Sequence',
          canvases: [
            {
              '@id': at('d'),
              '@type': 'sc:Canvas',
              width: 400,
              height: 400,
              otherContent: [{ '@id': at('list'), '@type': 'sc:AnnotationList' }],
              images: [
                {
                  '@type': 'oa:Annotation',
                  on: at('d'),
                  resource: { '@id': at('plain.jpg'), '@type': 'dctypes:Image' },
                },
              ],
            },
          ],
        },
      ],
    },
    '/list': { resources: [{ resource: { chars: '<p>和</p>' }, on: `${at('d')}#xywh=210,210,140,140` }] },
  };
  const attempt = async () => {
    const draft = new Draft(out, KNOWN);
    await importIiif(draft, at('all'), { delay: 0, medium: 'rubbing' });
    draft.write();
  };
  try {
    await expect(attempt()).rejects.toThrow('answered 404');
    broken = false;
    await attempt();
  } finally {
    server.close();
  }
  expect(asked.filter((url) => url.startsWith('/service'))).toEqual(['/service/full/max/0/default.jpg']);
  expect(readPack(out)).toMatchObject({
    faults: [],
    works: [
      { title: '測試帖', calligrapher: 'hand-1', script: 'regular', rights: 'CC0' },
      { title: 'Second', script: 'cursive', rights: 'A museum' },
    ],
    pages: [{ index: 1 }, { index: 0 }],
    glyphs: [
      { char: '永', x: 210, y: 50, w: 140, h: 140 },
      { char: '和', x: 210 },
    ],
  });
});
