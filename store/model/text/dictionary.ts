import { SCRIPT_CAP, type Caption, type Glyph } from '../glyph';
import { COMPARE_LEAST, COMPARE_MOST } from '../glyph-view';
import type { Localized } from '../language';
import type { EmptyCause } from '../lookup';
import { QUERY_LIMIT } from '../query';
import type { Grid } from '../settings';
import { common, counted, handOf, joined, scriptPhrase, type Words } from './common';

/** A typeface says so where a master's glyph gives its dynasty. */
export const periodOf = ({ dynasty, typeface }: Caption): Localized => (typeface ? common.typeface : dynasty);

export const glyphLabel = ({ char, script, caption }: Glyph): Localized =>
  joined(
    ', ',
    char,
    scriptPhrase(script),
    handOf(caption),
    caption.work,
    ...(caption.typeface ? [common.typeface] : []),
  );

export const dictionary = {
  prompt: { hans: '输入一至八个汉字', hant: '輸入一至八個漢字', en: '1–8 characters' },
  search: { hans: '查字', hant: '查字', en: 'Search' },
  library: { hans: '字库', hant: '字庫', en: 'Library' },
  noChinese: {
    hans: '请输入汉字，例如“永”。',
    hant: '請輸入漢字，例如「永」。',
    en: 'Type Chinese characters, such as 永.',
  },
  truncated: {
    hans: `只查找前 ${QUERY_LIMIT} 个字。`,
    hant: `只查找前 ${QUERY_LIMIT} 個字。`,
    en: `Only the first ${QUERY_LIMIT} characters were searched.`,
  },
  offline: {
    hans: '联网后可查询完整字典。',
    hant: '連線後可查詢完整字典。',
    en: 'Connect to search the full dictionary.',
  },
  recent: { hans: '最近查找', hant: '最近查找', en: 'Recent searches' },
  featured: { hans: '从这些字开始', hant: '從這些字開始', en: 'Characters to start with' },
  lookUp: (char: string) => ({ hans: `查“${char}”`, hant: `查「${char}」`, en: `Look up ${char}` }),
  jumpTo: (char: string) => ({ hans: `跳到“${char}”`, hant: `跳到「${char}」`, en: `Go to ${char}` }),
  holdings: (historical: number, typeface: number) => ({
    hans: `收录古人墨迹 ${historical} 字，另有字体 ${typeface} 字。`,
    hant: `收錄古人墨跡 ${historical} 字，另有字體 ${typeface} 字。`,
    en: `${counted(historical, 'glyph')} by historical hands, and ${typeface.toLocaleString('en')} from typefaces.`,
  }),
  building: {
    hans: '字库正在整理，已就绪的部分可以查询。',
    hant: '字庫正在整理，已就緒的部分可以查詢。',
    en: 'The library is being prepared. What is ready can be searched.',
  },
  missing: (images: number) => ({
    hans: `服务器缺少 ${images} 张碑帖图片，其中的字暂未收录。`,
    hant: `伺服器缺少 ${images} 張碑帖圖片，其中的字暫未收錄。`,
    en: `The server lacks ${counted(images, 'image')} of the library, so those glyphs are missing.`,
  }),
  allMasters: { hans: '全部书家', hant: '全部書家', en: 'All masters' },
  findMaster: { hans: '查找书家', hant: '查找書家', en: 'Find a master' },
  masterPrompt: { hans: '姓名或拼音', hant: '姓名或拼音', en: 'Name or pinyin' },
  noMaster: {
    hans: '没有这位书家写的这个字。',
    hant: '沒有這位書家寫的這個字。',
    en: 'No master of that name wrote this.',
  },
  allScripts: { hans: '查全部书体', hant: '查全部書體', en: 'Search all scripts' },
  everything: { hans: '查全部书体和书家', hant: '查全部書體和書家', en: 'Search all scripts and masters' },
  tryLibrary: (name: Localized) => ({
    hans: `查${name.hans}字库`,
    hant: `查${name.hant}字庫`,
    en: `Search the ${name.en} library`,
  }),
  glyphCount: (count: number) => ({ hans: `${count} 字`, hant: `${count} 字`, en: counted(count, 'glyph') }),
  more: (count: number) => ({ hans: `再看 ${count} 个`, hant: `再看 ${count} 個`, en: `Show ${count} more` }),
  capped: {
    hans: `只显示前 ${SCRIPT_CAP} 个，选一位书家可看其余。`,
    hant: `只顯示前 ${SCRIPT_CAP} 個，選一位書家可看其餘。`,
    en: `These are the first ${SCRIPT_CAP}. Choose a master to see others.`,
  },
  select: { hans: '选择以对比', hant: '選擇以對比', en: 'Select to compare' },
  compare: { hans: '对比', hant: '對比', en: 'Compare' },
  selectHint: {
    hans: `请选 ${COMPARE_LEAST} 至 ${COMPARE_MOST} 个字`,
    hant: `請選 ${COMPARE_LEAST} 至 ${COMPARE_MOST} 個字`,
    en: `Select ${COMPARE_LEAST} to ${COMPARE_MOST} glyphs`,
  },
  selected: (count: number) => ({
    hans: `已选 ${count} 个`,
    hant: `已選 ${count} 個`,
    en: `${count} selected`,
  }),
  saveImage: { hans: '存为图片', hant: '存為圖片', en: 'Save as image' },
  imageSaved: { hans: '图片已保存。', hant: '圖片已儲存。', en: 'The image was saved.' },
  grid: { hans: '格线', hant: '格線', en: 'Practice grid' },
  openSource: { hans: '查看原帖', hant: '查看原帖', en: 'Open the source' },
  previous: { hans: '上一个写法', hant: '上一個寫法', en: 'Previous version' },
  next: { hans: '下一个写法', hant: '下一個寫法', en: 'Next version' },
  gone: {
    hans: '字典里没有这个字形。',
    hant: '字典裡沒有這個字形。',
    en: 'This glyph is not in the dictionary.',
  },
  traced: { hans: '据原帖描摹的矢量字形', hant: '據原帖描摹的向量字形', en: 'Traced from the original' },
  unretouched: {
    hans: '原帖截图，未经修饰',
    hant: '原帖截圖，未經修飾',
    en: 'An unretouched cut of the original',
  },
  fromTypeface: {
    hans: '现代字体，并非古人手迹',
    hant: '現代字體，並非古人手跡',
    en: 'A modern typeface, not a historical hand',
  },
} satisfies Words;

export const emptyMessages: Record<EmptyCause, Localized> = {
  script: {
    hans: '这个字没有此书体的字形。',
    hant: '這個字沒有此書體的字形。',
    en: 'No glyphs for this character in this script.',
  },
  master: {
    hans: '这位书家没有符合的字形。',
    hant: '這位書家沒有符合的字形。',
    en: 'No matching glyphs by this master.',
  },
  library: {
    hans: '这个字库里没有这个字。',
    hant: '這個字庫裡沒有這個字。',
    en: 'No glyphs for this character in this library.',
  },
  dictionary: {
    hans: '字典尚未收录这个字。',
    hant: '字典尚未收錄這個字。',
    en: 'The dictionary does not have this character yet.',
  },
};

export const gridNames: Record<Grid, Localized> = {
  none: { hans: '无格', hant: '無格', en: 'No grid' },
  rice: { hans: '米字格', hant: '米字格', en: 'Rice grid' },
  nine: { hans: '九宫格', hant: '九宮格', en: 'Nine-square' },
};
