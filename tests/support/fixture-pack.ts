import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { readConfig } from '../../server/config';
import { writeTables } from '../../server/library/pack/csv';
import { openTypeface, typeset, TYPEFACES } from '../../server/library/typefaces';

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'calligraphy-'));

const HANDS = [...'甲乙丙丁戊己庚辛'].map((stem, at) => ({
  id: `hand-${at + 1}`,
  name: `測試${stem}`,
  name_en: `Test Hand ${at + 1}`,
  pinyin: `ce shi ${['jia', 'yi', 'bing', 'ding', 'wu', 'ji', 'geng', 'xin'][at]}`,
  dynasty: ['唐', '東漢', '北宋', '東晉', '元', '明', '清', '秦'][at],
}));

/** Hand, script, medium, and the labels of each page. The shapes are a typeface's, so the hands are plainly no masters. */
const WORKS = {
  stele: [1, 'regular', 'rubbing', '永和九年', '永山水之'],
  letter: [2, 'running', 'ink', '永發髮後后', '爲兰干乾幹'],
  tablet: [3, 'clerical', 'rubbing', '永里裏裡', '脩祕迺昇'],
  seal: [4, 'seal', 'ink', '永山', '年之'],
  draft: [5, 'cursive', 'ink', '永鶴', '之年'],
  sutra: [6, 'regular', 'ink', '之'.repeat(205)],
  locked: [7, 'regular', 'ink', '永之'],
  handscroll: [8, 'running', 'ink', '永和九年山水'],
} as const;

export async function drawPage(
  file: string,
  text: string,
  { dark = false, rows = 2, cell = 160, margin = 40 } = {},
) {
  const font = openTypeface(TYPEFACES[0].file);
  const drawable = [...text]
    .map((char) => (font.hasGlyphForCodePoint(char.codePointAt(0)) ? char : '文'))
    .join('');
  const { width, height, marks, paths } = typeset(font, drawable, rows, cell, margin);
  const [ground, ink] = dark ? ['#222', '#ddd'] : ['#e8dcc0', '#222'];
  fs.mkdirSync(path.dirname(file), { recursive: true });
  await sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="${ground}"/><g fill="${ink}">${paths}</g></svg>`,
    ),
  ).toFile(file);
  return marks.map((mark, at) => ({ ...mark, char: [...text][at] }));
}

export async function writeFixturePack(folder: string, only = Object.keys(WORKS)) {
  const rows = { calligraphers: HANDS, works: [], pages: [], glyphs: [] };
  for (const id of only) {
    const [hand, script, medium, ...texts] = WORKS[id];
    rows.works.push({
      id,
      calligrapher: `hand-${hand}`,
      title: `測試帖${'一二三四五六七八'[hand - 1]}`,
      title_en: `Test ${id}`,
      script,
      medium,
      attributed: id === 'draft',
      vip_only: id === 'locked',
      rights: 'Made for tests',
    });
    const shape = { sutra: { rows: 15, cell: 48 }, handscroll: { rows: 1, cell: 800 } }[id];
    let n = 0;
    for (const [index, text] of texts.entries()) {
      const file = `${id}/${index}.jpg`;
      rows.pages.push({ work: id, index, file });
      for (const mark of await drawPage(path.join(folder, file), text, {
        dark: medium === 'rubbing',
        ...shape,
      }))
        rows.glyphs.push({ work: id, n: ++n, page: index, ...mark });
    }
  }
  writeTables(folder, rows);
  return rows;
}

/** Settings for a library of the packs in `root/packs` alone, with a few characters of each typeface. */
export function configIn(root: string, environment = {}) {
  fs.mkdirSync(path.join(root, 'packs'), { recursive: true });
  const config = readConfig({
    DATA_DIR: path.join(root, 'data'),
    LIBRARY_PACKS: path.join(root, 'packs'),
    LIBRARY_DOWNLOAD: '0',
    ...environment,
  });
  return { ...config, shippedPacksDir: null, typefaceChars: '永之山水和鹤发龙' };
}
