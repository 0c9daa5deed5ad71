import fc from 'fast-check';
import { dynastyOf } from '../../store/model/dynasty';
import { languageOf } from '../../store/model/language';
import { cleanQuery, foldName, QUERY_LIMIT } from '../../store/model/query';

describe('cleaning a query', () => {
  it.each([
    ['永 和，abc九年！', '永和九年', false],
    ['𠮷一二三四五六七', '𠮷一二三四五六七', false],
    ['永和九年歲在癸丑暮', '永和九年歲在癸丑', true],
    ['\u2f54', '水', false],
    ['\uf9f4', '林', false],
    ['葛\u{e0100}', '葛', false],
    ['人人', '人', false],
    ['huang', '', false],
  ])('%s gives %s', (text, chars, truncated) => {
    expect(cleanQuery(text)).toEqual({ chars: [...chars], truncated });
  });

  it('gives at most eight whole characters, and is stable', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 60 }), (text) => {
        const { chars } = cleanQuery(text);
        expect(chars.length).toBeLessThanOrEqual(QUERY_LIMIT);
        expect(chars.every((char) => [...char].length === 1)).toBe(true);
        expect(cleanQuery(chars.join(''))).toEqual({ chars, truncated: false });
      }),
      { seed: 1 },
    );
  });
});

it.each(['mifu', 'mi fu', 'Mǐ Fú'])('%s names 米芾', (typed) => {
  expect(foldName(typed)).toBe('mifu');
});

it('groups dynasties into eras, in historical order', () => {
  const names = ['秦', '東漢', '东晋', '唐', '北宋', '南宋', '現代', '高麗'];
  expect(names.map((name) => dynastyOf(name).era)).toEqual([
    '秦',
    '漢',
    '晉',
    '唐',
    '宋',
    '宋',
    '近現代',
    '高麗',
  ]);
  expect([...names].reverse().sort((a, b) => dynastyOf(a).rank - dynastyOf(b).rank)).toEqual(names);
});

it.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['fr-FR', 'zh-Hant-US'], 'zh-Hant'],
  [['en-GB', 'zh-CN'], 'en'],
  [['ja-JP'], 'en'],
])('a device set to %s reads %s', (tags, language) => {
  expect(languageOf(tags)).toBe(language);
});
