import { openSync, type Font } from 'fontkit';
import type { Script } from '../../store/model/glyph';
import { fitOutline, OUTLINE_SIDE } from './trace/outline';
import type { Row } from './pack/rows';

interface Typeface {
  file: string;
  calligrapher: Row<'calligraphers'>;
  work: Row<'works'>;
}

type Names = [hant: string, hans: string, en: string];

function typeface(
  id: string,
  script: Script,
  title: Names,
  designer: Names,
  pinyin: string,
  file: string,
): Typeface {
  return {
    file,
    calligrapher: {
      id: `typeface-${id}`,
      name: designer[0],
      name_hans: designer[1],
      name_en: designer[2],
      pinyin,
      dynasty: '現代',
    },
    work: {
      id: `typeface-${id}`,
      calligrapher: `typeface-${id}`,
      title: title[0],
      title_hans: title[1],
      title_en: title[2],
      script,
      medium: 'typeface',
      attributed: false,
      vip_only: false,
      rights: 'SIL Open Font License 1.1',
      source: `https://fonts.google.com/specimen/${title[2].replaceAll(' ', '+')}`,
      note: 'A modern typeface; no historical hand.',
    },
  };
}

/** Open brush typefaces, each under the designer that it is published with. */
export const TYPEFACES = [
  typeface(
    'ma-shan-zheng',
    'regular',
    ['馬善政毛筆楷書', '马善政毛笔楷书', 'Ma Shan Zheng'],
    ['馬善政', '马善政', 'Ma Shanzheng'],
    'ma shan zheng',
    '@expo-google-fonts/ma-shan-zheng/400Regular/MaShanZheng_400Regular.ttf',
  ),
  typeface(
    'yuji-syuku',
    'regular',
    ['佑字 肅', '佑字 肃', 'Yuji Syuku'],
    ['片岡佑之', '片冈佑之', 'Kataoka Yuji'],
    'pian gang you zhi',
    '@expo-google-fonts/yuji-syuku/400Regular/YujiSyuku_400Regular.ttf',
  ),
  typeface(
    'zhi-mang-xing',
    'running',
    ['志莽行書', '志莽行书', 'Zhi Mang Xing'],
    ['Wei Zhimang', 'Wei Zhimang', 'Wei Zhimang'],
    'wei zhi mang',
    '@expo-google-fonts/zhi-mang-xing/400Regular/ZhiMangXing_400Regular.ttf',
  ),
  typeface(
    'long-cang',
    'running',
    ['龍藏體', '龙藏体', 'Long Cang'],
    ['Chen Xiaomin', 'Chen Xiaomin', 'Chen Xiaomin'],
    'chen xiao min',
    '@fontsource/long-cang/files/long-cang-chinese-simplified-400-normal.woff2',
  ),
  typeface(
    'liu-jian-mao-cao',
    'cursive',
    ['流江毛草', '流江毛草', 'Liu Jian Mao Cao'],
    ['Liu Zhengjiang', 'Liu Zhengjiang', 'Liu Zhengjiang'],
    'liu zheng jiang',
    '@expo-google-fonts/liu-jian-mao-cao/LiuJianMaoCao_400Regular.ttf',
  ),
];

export const openTypeface = (file: string) => openSync(require.resolve(file)) as Font;

export const typefaceNamed = (id: string) =>
  openTypeface(TYPEFACES.find(({ work }) => work.id === `typeface-${id}`)?.file ?? id);

/** Null where the typeface has no such character. */
export function typefaceOutline(font: Font, char: string): string | null {
  const code = char.codePointAt(0) ?? 0;
  if (!font.hasGlyphForCodePoint(code)) return null;
  // A font's y axis points up.
  const { commands, bbox } = font.glyphForCodePoint(code).path.scale(1, -1);
  // fontkit would keep every glyph that it has read: 200 MB a typeface.
  Object.assign(font, { _glyphs: {} });
  return commands.length > 0 ? fitOutline(commands, bbox) : null;
}

/** Characters set in columns from the right, in square cells: SVG paths, and the box of each. */
export function typeset(font: Font, text: string, rows: number, cell: number, margin: number) {
  const chars = [...text].filter((char) => typefaceOutline(font, char));
  const width = Math.ceil(chars.length / rows) * cell + 2 * margin;
  const side = Math.round(cell * 0.84);
  const inset = Math.round((cell - side) / 2);
  const marks = chars.map((char, at) => ({
    char,
    x: width - margin - (Math.floor(at / rows) + 1) * cell + inset,
    y: margin + (at % rows) * cell + inset,
    w: side,
    h: side,
  }));
  const paths = marks.map(
    ({ char, x, y }) =>
      `<path transform="translate(${x} ${y}) scale(${side / OUTLINE_SIDE})" d="${typefaceOutline(font, char)}"/>`,
  );
  return { width, height: rows * cell + 2 * margin, marks, paths: paths.join('') };
}
