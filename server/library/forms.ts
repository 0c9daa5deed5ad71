import hongKong from 'opencc-js/dict/HKVariants';
import japanese from 'opencc-js/dict/JPShinjitaiCharacters';
import toTraditional from 'opencc-js/dict/STCharacters';
import toSimplified from 'opencc-js/dict/TSCharacters';
import taiwan from 'opencc-js/dict/TWVariants';

type Pair = [string, string];

const pairsOf = (table: string): Pair[] =>
  table.split('|').flatMap((entry) => {
    const [from = '', ...targets] = entry.split(' ');
    return targets.map((to): Pair => [from, to]);
  });

const reversed = (pairs: Pair[]) => pairs.map(([from, to]): Pair => [to, from]);

/** Ways of writing one word that are common on steles and in letters, and that OpenCC's variant tables leave out. */
const WRITTEN_VARIANTS =
  '脩 修|迺 乃|廼 乃|昇 升|陞 升|𠮷 吉|翫 玩|寔 實|殽 肴|餚 肴|埳 坎|絜 潔|闇 暗|臮 暨|譔 撰|嚙 齧|遊 游|跡 迹|蹟 迹|徧 遍|歎 嘆|託 托|' +
  '甯 寧|姪 侄|詠 咏|絃 弦|傑 杰|棲 栖|災 灾|妳 你|嶽 岳|巖 岩|巗 岩|谿 溪|煙 烟|劍 劒|畫 畵|淨 凈|鬭 鬥|鑒 鑑|弔 吊|衹 祇|蘇 甦|罋 甕|歲 歳';

/** In these pairs of the variant tables, one side is also another word. */
const NOT_VARIANTS = new Set(['臺台', '菸煙', '蔘參', '覈核', '纔才', '着著', '幺么', '樑梁']);

/** The 5,401 everyday traditional characters: the first level of Big5. */
function everydayTraditional(): Set<string> {
  const bytes = [];
  for (let code = 0xa440; code <= 0xc67e; code++) {
    const low = code & 0xff;
    if ((low >= 0x40 && low <= 0x7e) || (low >= 0xa1 && low <= 0xfe)) bytes.push(code >> 8, low);
  }
  return new Set(new TextDecoder('big5').decode(Uint8Array.from(bytes)));
}

function linksOf(pairs: Pair[]): (char: string) => string[] {
  const links = new Map<string, string[]>();
  for (const [from, to] of pairs) links.set(from, [...(links.get(from) ?? []), to]);
  return (char) => links.get(char) ?? [];
}

const everyday = everydayTraditional();
export const isEveryday = (char: string): boolean => everyday.has(char);

const regional = [...pairsOf(taiwan), ...pairsOf(hongKong)];
const variantPairs = [
  ...regional.filter((pair) => !NOT_VARIANTS.has(pair.join(''))),
  ...pairsOf(WRITTEN_VARIANTS),
];
/** Short form, full form. A Japanese form that is a Chinese word of its own (芸, 弁, 予) stands for nothing else. */
const shortPairs = [
  ...pairsOf(toTraditional),
  ...reversed(pairsOf(toSimplified)),
  ...pairsOf(japanese).filter(([short]) => !everyday.has(short)),
];
const variantsOf = linksOf([...variantPairs, ...reversed(variantPairs)]);
const fullFormsOf = linksOf(shortPairs);
const shortFormsOf = linksOf(reversed(shortPairs).filter(([, short]) => !everyday.has(short)));

function withVariants(chars: string[]): string[] {
  const all = new Set(chars);
  for (const char of all) for (const variant of variantsOf(char)) all.add(variant);
  return [...all];
}

/**
 * Every label that a search for a character finds. A short form finds all its full forms (发: 發, 髮). A full form finds
 * its short form, unless that is a word of its own (後 does not find 后), and never its siblings (發 does not find 髮).
 */
export function formsOf(char: string): string[] {
  const full = withVariants([char, ...fullFormsOf(char)]);
  return [...new Set([...full, ...full.flatMap(shortFormsOf)])];
}

/** The characters that have other forms. */
export const linkedChars = (): string[] => [...shortPairs, ...variantPairs].flat();
