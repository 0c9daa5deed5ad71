import type { Localized } from './language';

export const QUERY_LIMIT = 8;

const IDEOGRAPH = /[〇\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/gu;

export interface CleanQuery {
  /** At most eight, each once, in the order typed. */
  chars: string[];
  truncated: boolean;
}

/** The Chinese characters of a text. NFKC turns the radicals and twins that PDFs hold into ordinary ones. */
export const ideographsOf = (text: string): string[] => text.normalize('NFKC').match(IDEOGRAPH) ?? [];

export function cleanQuery(text: string): CleanQuery {
  const typed = ideographsOf(text);
  return { chars: [...new Set(typed.slice(0, QUERY_LIMIT))], truncated: typed.length > QUERY_LIMIT };
}

/** Folds case, tones and spaces away, so that `Mǐ Fú`, `mi fu` and `mifu` compare equal. */
export const foldName = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/v/g, 'u');

/** Whether a name or title, in any language or in pinyin, holds what was typed. */
export const namesMatch = (typed: string, names: Localized, pinyin = ''): boolean =>
  [...Object.values(names), pinyin].some((name) => foldName(name).includes(foldName(typed)));
