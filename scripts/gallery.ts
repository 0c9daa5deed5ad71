// Draws the catalogue's previews and the pictures in the docs, from the built-in typefaces.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type { Pixels } from '../components/mount/draw/kit';
import { renderMount } from '../components/mount/draw/mount';
import { PROJECT_ROOT } from '../server/config';
import { previewFile } from '../server/routes/assets';
import { run } from '../server/run';
import { AssetKind, CATALOGUE } from '../store/model/mount/catalogue';
import { applyChoice } from '../store/model/mount/choices';
import { cornerOf, layoutMount, type Layout } from '../store/model/mount/layout';
import { BARE_RECIPE, type Recipe } from '../store/model/mount/recipe';
import { headlessKit, imageFrom, workFrom } from './headless';
import { specimenPhoto } from './specimen';

const PREVIEW_SIDE = 280;
const HERO_HEIGHT = 760;
const CLEAN: Recipe = { ...BARE_RECIPE, filterId: 'rice-paper' };

const SHOWN_ON: Record<AssetKind, Recipe> = {
  filter: BARE_RECIPE,
  mat: CLEAN,
  frame: { ...CLEAN, matId: 'silk-plain', matWidthPct: 6 },
};

async function writeRows(name: string, rows: Pixels[][], gap: number) {
  const tiles = [];
  let [top, width] = [0, 0];
  for (const row of rows) {
    let left = 0;
    for (const { data, ...size } of row) {
      tiles.push({ input: Buffer.from(data), raw: { ...size, channels: 4 as const }, left, top });
      left += size.width + gap;
    }
    width = Math.max(width, left - gap);
    top += Math.max(...row.map(({ height }) => height)) + gap;
  }
  const sheet = sharp({ create: { width, height: top - gap, channels: 3, background: '#e9e4da' } });
  await sheet
    .composite(tiles)
    .jpeg({ quality: 86, mozjpeg: true })
    .toFile(path.join(PROJECT_ROOT, 'docs', 'images', `${name}.jpg`));
}

run(async () => {
  for (const folder of ['assets/previews', 'docs/images'])
    fs.mkdirSync(path.join(PROJECT_ROOT, folder), { recursive: true });
  const kit = await headlessKit();
  const square = await workFrom(kit, specimenPhoto('ma-shan-zheng', '惠风和畅', 2));
  const strip = await workFrom(kit, specimenPhoto('zhi-mang-xing', '明月松间照清泉石上流', 5));
  const column = await workFrom(kit, specimenPhoto('ma-shan-zheng', '上善若水', 4));

  for (const kind of AssetKind.options) {
    const previews = CATALOGUE[kind].map(({ id }) => {
      const { recipe } = applyChoice(SHOWN_ON[kind], { [`${kind}Id`]: id });
      return {
        id,
        pixels: renderMount(
          kit,
          square,
          recipe,
          PREVIEW_SIDE,
          kind === 'filter' ? (layout: Layout) => layout.work : cornerOf,
        ),
      };
    });
    for (const { id, pixels } of previews)
      await imageFrom(pixels).webp({ quality: 82 }).toFile(previewFile(kind, id));
    await writeRows(
      `${kind}s`,
      [0, 6, 12]
        .map((from) => previews.slice(from, from + 6).map(({ pixels }) => pixels))
        .filter((row) => row.length > 0),
      6,
    );
  }

  const hung: [typeof square, Partial<Recipe>][] = [
    [column, { filterId: 'aged', frameId: 'ribbon-scroll', matId: 'silk-xuanhe', matColorId: 'moon-white' }],
    [strip, { frameId: 'walnut', matId: 'silk-cloud', matWidthPct: 17 }],
    [
      square,
      {
        filterId: 'gold-fleck',
        frameId: 'huali-rounded',
        matId: 'silk-wan',
        window: 'round',
        matWidthPct: 9,
      },
    ],
    [
      strip,
      { filterId: 'black-rubbing', frameId: 'hanging-scroll', matId: 'silk-two-colour', matColorId: 'cream' },
    ],
  ];
  const pictures = hung.map(([work, choice]) => {
    const recipe = { ...CLEAN, wallColor: null, ...choice };
    const { width, height } = layoutMount(work.aspect, recipe).canvas;
    return renderMount(kit, work, recipe, Math.round(HERO_HEIGHT * Math.max(1, width / height)));
  });
  await writeRows('gallery', [pictures], 0);
});
