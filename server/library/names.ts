import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';
import type { Localized } from '../../store/model/language';

export const simplified = Converter({ from: 't', to: 'cn' });

/** A pack's own pinyin wins over this: surnames are read rightly, but some given names are not. */
export const pinyinOf = (name: string): string =>
  pinyin(simplified(name), { toneType: 'none', surname: 'head', nonZh: 'consecutive', v: true });

export const plainPinyin = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().split(/\s+/).filter(Boolean).join(' ');

/** The first syllable is taken for the surname: yan zhen qing gives Yan Zhenqing. */
export function romanised(syllables: string): string {
  const [surname = '', ...given] = syllables.split(' ');
  return [surname, given.join('')]
    .filter(Boolean)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** Fills in the languages that a pack left out. */
export const namesOf = (hant: string, hans: string, en: string): Localized => ({
  hant,
  hans: hans || simplified(hant),
  en: en || hant,
});
