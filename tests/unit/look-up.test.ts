import sharp from 'sharp';
import { formsOf } from '../../server/library/forms';
import { GlyphPage } from '../../store/model/glyph';
import { emptyCause, sectionsOf } from '../../store/model/lookup';
import { get, request } from '../support/api';

const lookUp = async (char, more = '') =>
  GlyphPage.parse(await get(`/glyphs?char=${encodeURIComponent(char)}&${more}`));
const written = async (char) =>
  [...new Set((await lookUp(char, 'library=hd')).items.map((glyph) => glyph.char))].sort().join('');
const sorted = (chars) => [...chars].sort().join('');

describe('forms', () => {
  it.each([
    ['发', '發髮'],
    ['后', '后後'],
    ['干', '干乾幹'],
    ['里', '里裏裡'],
    ['發', '發'],
    ['後', '後'],
    ['为', '爲'],
    ['為', '爲'],
    ['爲', '爲'],
    ['蘭', '兰'],
    ['\u2f54', '水'],
    ['修', '脩'],
    ['秘', '祕'],
    ['乃', '迺'],
    ['升', '昇'],
  ])('%s finds %s', async (typed, forms) => {
    expect(await written(typed)).toBe(sorted(forms));
  });

  it('gives 为, 為 and 爲 the same forms', () => {
    expect(new Set([...'为為爲'].map((char) => sorted(formsOf(char)))).size).toBe(1);
  });

  it('finds a simplified typeface under the traditional character', async () => {
    expect((await lookUp('龍')).items.map(({ char }) => char)).toContain('龙');
  });
});

describe('GET /glyphs', () => {
  it('puts different hands first and typefaces last, with outlines in the reply', async () => {
    const { items } = await lookUp('永', 'script=regular');
    expect(items.map(({ caption }) => caption.typeface)).toEqual([false, false, false, true, true]);
    expect(items[0].calligrapherId).not.toBe(items[1].calligrapherId);
    expect(items.every(({ outline, script }) => outline.startsWith('m') && script === 'regular')).toBe(true);
  });

  it('pages by 40 up to 200, and filters by master before the cap', async () => {
    const pages = await Promise.all(
      [0, 40, 80, 120, 160, 200].map((offset) => lookUp('之', `script=regular&offset=${offset}`)),
    );
    expect(pages.map(({ items, nextOffset }) => [items.length, nextOffset])).toEqual([
      [40, 40],
      [40, 80],
      [40, 120],
      [40, 160],
      [40, null],
      [0, null],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(200);
    expect(pages[0].masters['hand-6']).toBe(205);
    expect((await lookUp('之', 'calligrapherId=typeface-ma-shan-zheng')).total).toBe(1);
  });

  it('starts each script’s own list on the first page of all scripts', async () => {
    for (const { script, glyphs } of sectionsOf(await lookUp('之'))) {
      expect((await lookUp('之', `script=${script}`)).items.slice(0, glyphs.length)).toEqual(glyphs);
    }
  });

  it('keeps typefaces out of the HD library, whose cuts are the size of their boxes', async () => {
    const { items } = await lookUp('永', 'library=hd');
    expect(items.some(({ caption }) => caption.typeface)).toBe(false);
    const image = await request(items[0].assetUrl);
    expect(image.headers.get('cache-control')).toContain('immutable');
    expect(await sharp(Buffer.from(await image.arrayBuffer())).metadata()).toMatchObject({
      format: 'png',
      width: items[0].box.w,
      height: items[0].box.h,
    });
    expect(await get(`/glyphs/${items[0].id}`)).toEqual(items[0]);
  });

  it.each([
    ['鶴', { script: 'seal' }, 'script'],
    ['永', { script: 'regular', calligrapherId: 'hand-2' }, 'master'],
    ['龍', { library: 'hd' }, 'library'],
    ['龘', {}, 'dictionary'],
  ])('says what emptied %s with %j', async (query, choice, cause) => {
    const page = await lookUp(query, String(new URLSearchParams(choice)));
    expect([
      page.total,
      emptyCause(page, { query, script: 'all', library: 'vector', calligrapherId: null, ...choice }),
    ]).toEqual([0, cause]);
  });

  it.each([
    ['/glyphs', 400],
    ['/glyphs?char=ab', 400],
    ['/glyphs?char=永和', 400],
    ['/glyphs?char=永&script=gothic', 400],
    ['/glyphs?char=永&offset=-1', 400],
    ["/glyphs/x'%20OR%201=1", 404],
    ['/glyphs/%E0%A4', 400],
    ['/works/nothing/pages', 404],
    ['/images/..%2Fdepot.db', 404],
    ['/daily?date=2027-02-30', 400],
    ['/assets?kind=hat', 400],
    ['/nothing', 404],
  ])('%s answers %i with a code and a message', async (path, status) => {
    const reply = await request(path);
    expect([reply.status, Object.keys(await reply.json())]).toEqual([status, ['code', 'message']]);
  });
});

describe('the catalogue', () => {
  it('answers under both spellings', async () => {
    expect((await get('/calligrapers')).items).toEqual((await get('/calligraphers')).items);
    expect((await get('/works?calligrapherId=hand-1')).items).toMatchObject([
      { id: 'stele', pageCount: 2, glyphCount: 8 },
    ]);
  });

  it('features every free work before it repeats, and never a locked one', async () => {
    const { items } = await get('/daily/schedule?from=2027-01-06&days=14');
    const ids = items.map(({ workId }) => workId);
    expect(new Set(ids.slice(0, 7)).size).toBe(7);
    expect(ids.slice(7)).toEqual(ids.slice(0, 7));
    expect(ids).not.toContain('locked');
    expect(await get('/daily?date=2027-01-09')).toEqual(items[3]);
  });

  it.each([
    ['frame', 17],
    ['mat', 17],
    ['filter', 12],
  ])('serves each %s with a recipe and a preview', async (kind, count) => {
    const { items } = await get(`/assets?kind=${kind}`);
    expect(items).toHaveLength(count);
    for (const { id, assetUrl, previewUrl } of items) {
      expect((await get(assetUrl)).id).toBe(id);
      expect((await request(previewUrl)).headers.get('content-type')).toBe('image/webp');
    }
  });

  it('describes its routes in OpenAPI', async () => {
    expect(Object.keys((await get('/openapi.json')).paths)).toEqual(
      expect.arrayContaining(['/glyphs', '/works/{id}/pages', '/daily', '/assets', '/frame/process']),
    );
  });
});
