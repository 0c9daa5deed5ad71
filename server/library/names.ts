import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';
import type { Localized } from '../../store/model/language';
import { isEveryday } from './forms';

export const simplified = Converter({ from: 't', to: 'cn' });

const converted = Converter({ from: 'cn', to: 'tw' });

/** Characters that are traditional in their own right stay: 范 and 于 are surnames, not 範 and 於. */
export const traditional = (name: string): string =>
  [...converted(name)].map((char, at) => (isEveryday([...name][at] ?? '') ? [...name][at] : char)).join('');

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
