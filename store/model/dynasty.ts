import type { Localized } from './language';

/** Traditional, simplified, English. */
type Names = readonly [hant: string, hans: string, en: string];

/** In historical order. The first of each row is the era that a filter offers. */
const TABLE: readonly (readonly [Names, ...Names[]])[] = [
  [
    ['先秦', '先秦', 'Pre-Qin'],
    ['商', '商', 'Shang'],
    ['周', '周', 'Zhou'],
    ['西周', '西周', 'Western Zhou'],
    ['東周', '东周', 'Eastern Zhou'],
    ['春秋', '春秋', 'Spring and Autumn'],
    ['戰國', '战国', 'Warring States'],
  ],
  [['秦', '秦', 'Qin']],
  [
    ['漢', '汉', 'Han'],
    ['西漢', '西汉', 'Western Han'],
    ['新', '新', 'Xin'],
    ['東漢', '东汉', 'Eastern Han'],
  ],
  [
    ['三國', '三国', 'Three Kingdoms'],
    ['魏', '魏', 'Wei'],
    ['蜀', '蜀', 'Shu'],
    ['吳', '吴', 'Wu'],
  ],
  [
    ['晉', '晋', 'Jin'],
    ['西晉', '西晋', 'Western Jin'],
    ['東晉', '东晋', 'Eastern Jin'],
  ],
  [
    ['南北朝', '南北朝', 'Northern and Southern'],
    ['南朝', '南朝', 'Southern Dynasties'],
    ['劉宋', '刘宋', 'Liu Song'],
    ['南齊', '南齐', 'Southern Qi'],
    ['梁', '梁', 'Liang'],
    ['陳', '陈', 'Chen'],
    ['北朝', '北朝', 'Northern Dynasties'],
    ['北魏', '北魏', 'Northern Wei'],
    ['東魏', '东魏', 'Eastern Wei'],
    ['西魏', '西魏', 'Western Wei'],
    ['北齊', '北齐', 'Northern Qi'],
    ['北周', '北周', 'Northern Zhou'],
  ],
  [['隋', '隋', 'Sui']],
  [['唐', '唐', 'Tang']],
  [
    ['五代', '五代', 'Five Dynasties'],
    ['南唐', '南唐', 'Southern Tang'],
  ],
  [
    ['宋', '宋', 'Song'],
    ['北宋', '北宋', 'Northern Song'],
    ['南宋', '南宋', 'Southern Song'],
  ],
  [
    ['遼金', '辽金', 'Liao and Jin'],
    ['遼', '辽', 'Liao'],
    ['金', '金', 'Jurchen Jin'],
  ],
  [['元', '元', 'Yuan']],
  [['明', '明', 'Ming']],
  [['清', '清', 'Qing']],
  [
    ['近現代', '近现代', 'Modern'],
    ['民國', '民国', 'Republic'],
    ['近代', '近代', 'Modern'],
    ['現代', '现代', 'Modern'],
    ['當代', '当代', 'Contemporary'],
  ],
  [['不詳', '不详', 'Undated']],
];

export interface Dynasty {
  names: Localized;
  /** The traditional name of the group that a filter offers: 宋 for 北宋. */
  era: string;
  /** Sorts dynasties in historical order. */
  rank: number;
}

const DYNASTIES = TABLE.flatMap((row) =>
  row.map(([hant, hans, en]) => ({ names: { hant, hans, en }, era: row[0][0] })),
).map((dynasty, rank): Dynasty => ({ ...dynasty, rank }));

const BY_NAME = new Map(
  DYNASTIES.flatMap((dynasty) => [
    [dynasty.names.hans, dynasty] as const,
    [dynasty.names.hant, dynasty] as const,
  ]),
);

/** A dynasty that the table lacks keeps its own name and sorts last. */
export const dynastyOf = (name: string): Dynasty =>
  BY_NAME.get(name || '不詳') ?? {
    names: { hant: name, hans: name, en: name },
    era: name,
    rank: DYNASTIES.length,
  };
