import type { Localized } from '../language';
import type { Chosen } from '../mount/choices';
import type { Recipe } from '../mount/recipe';
import type { Words } from './common';

export const mount = {
  title: { hans: '装裱', hant: '裝裱', en: 'Mount' },
  preparing: { hans: '正在铺纸…', hant: '正在鋪紙…', en: 'Laying out your work…' },
  preview: {
    hans: '预览。按住看原图，双指放大。',
    hant: '預覽。按住看原圖，雙指放大。',
    en: 'Preview. Hold to see the original; pinch to zoom.',
  },
  hold: { hans: '按住看原图', hant: '按住看原圖', en: 'Hold for the original' },
  finished: (size: string) => ({ hans: `成品 ${size}`, hant: `成品 ${size}`, en: `Finished: ${size}` }),
  sheetSize: { hans: '画心尺寸', hant: '畫心尺寸', en: 'Sheet size' },
  longSide: { hans: '长边', hant: '長邊', en: 'Long side' },
  strength: { hans: '强度', hant: '強度', en: 'Strength' },
  keepSeals: { hans: '印章留红', hant: '印章留紅', en: 'Keep seals red' },
  noFrame: { hans: '无框', hant: '無框', en: 'No frame' },
  noMat: { hans: '无衬边', hant: '無襯邊', en: 'No mat' },
  width: { hans: '宽度', hant: '寬度', en: 'Width' },
  noWall: { hans: '透明背景', hant: '透明背景', en: 'No wall' },
  hue: { hans: '色相', hant: '色相', en: 'Hue' },
  saturation: { hans: '浓淡', hant: '濃淡', en: 'Colour' },
  brightness: { hans: '明暗', hant: '明暗', en: 'Light' },
  forMembers: { hans: '会员专享', hant: '會員專享', en: 'for members' },
  lapsed: {
    hans: '这幅作品用到会员专享的素材，继续编辑需要会员。',
    hant: '這幅作品用到會員專享的素材，繼續編輯需要會員。',
    en: 'This work uses members’ items, so editing it is locked.',
  },
  useFree: { hans: '改用免费素材', hant: '改用免費素材', en: 'Use free items' },
  saved: { hans: '已存入相册。', hant: '已存入相簿。', en: 'Saved to your photos.' },
} satisfies Words;

export const TABS = ['suggested', 'filter', 'frame', 'mat', 'wall'] as const;
export type Tab = (typeof TABS)[number];

export const tabNames: Record<Tab, Localized> = {
  suggested: { hans: '推荐', hant: '推薦', en: 'Suggested' },
  filter: { hans: '滤镜', hant: '濾鏡', en: 'Filter' },
  frame: { hans: '画框', hant: '畫框', en: 'Frame' },
  mat: { hans: '衬边', hant: '襯邊', en: 'Mat' },
  wall: { hans: '墙面', hant: '牆面', en: 'Wall' },
};

export const windowNames: Record<Recipe['window'], Localized> = {
  rectangle: { hans: '方形', hant: '方形', en: 'Rectangle' },
  round: { hans: '圆光', hant: '圓光', en: 'Round' },
  fan: { hans: '扇面', hant: '扇面', en: 'Fan' },
};

export const swapNotices: Record<NonNullable<Chosen['swapped']>, Localized> = {
  mat: {
    hans: '卷轴只用绫，已换成相近的绫。',
    hant: '捲軸只用綾，已換成相近的綾。',
    en: 'A scroll takes silk, so the mat is now the nearest silk.',
  },
  frame: {
    hans: '卡纸需要画框，已换成胡桃木框。',
    hant: '卡紙需要畫框，已換成胡桃木框。',
    en: 'Card cannot be rolled, so the scroll is now a walnut frame.',
  },
};
