import { named } from './item';

export const SHEETS = [
  { names: named('明信片', '明信片', 'Postcard'), long: 15, short: 10 },
  { names: named('小品', '小品', 'Album leaf'), long: 34, short: 23 },
  { names: named('四开', '四開', 'Quarter sheet'), long: 69, short: 34 },
  { names: named('三开', '三開', 'Third sheet'), long: 69, short: 46 },
  { names: named('斗方', '斗方', 'Square'), long: 69, short: 68 },
  { names: named('三尺', '三尺', 'Three-foot'), long: 100, short: 55 },
  { names: named('四尺', '四尺', 'Four-foot'), long: 138, short: 69 },
  { names: named('对开', '對開', 'Half sheet'), long: 138, short: 34 },
  { names: named('六尺', '六尺', 'Six-foot'), long: 180, short: 97 },
];

/** The long side of the everyday sheet nearest in shape. */
export function suggestedSheetCm(aspect: number): number {
  const misfit = ({ long, short }: (typeof SHEETS)[number]) =>
    Math.abs(Math.log(long / short) - Math.abs(Math.log(aspect)));
  return SHEETS.filter(({ long, short }) => long > 50 && short < 69 && short !== 55).reduce((a, b) =>
    misfit(b) < misfit(a) ? b : a,
  ).long;
}

export const WALLS = [
  { hex: '#e9e4da', names: named('米白', '米白', 'Warm white') },
  { hex: '#f6f5f1', names: named('粉白', '粉白', 'Plaster') },
  { hex: '#c9c6bf', names: named('浅灰', '淺灰', 'Pale grey') },
  { hex: '#cdbb9d', names: named('夯土', '夯土', 'Clay') },
  { hex: '#9aa79c', names: named('青灰', '青灰', 'Green grey') },
  { hex: '#7d3b32', names: named('宫墙红', '宮牆紅', 'Palace red') },
  { hex: '#39434f', names: named('黛蓝', '黛藍', 'Slate') },
  { hex: '#2b2927', names: named('墨色', '墨色', 'Ink') },
];
