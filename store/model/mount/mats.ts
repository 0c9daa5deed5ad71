import type { Localized } from '../language';
import { itemOf, named, type Item } from './item';
import type { Motif } from './motifs';

export interface MatColor {
  id: string;
  names: Localized;
  hex: string;
  /** The head and foot of a two-colour mount, or the lower board of a double mat. */
  second: string;
}

export interface SilkMat extends Item {
  family: 'silk';
  motif: Motif | null;
  /** 一色裱, 二色裱 or 宣和裱. */
  mount: 'one-colour' | 'two-colour' | 'xuanhe';
  /** 錦眉, above and below the work. */
  brocade?: boolean;
  colors: readonly [MatColor, ...MatColor[]];
}

export interface CardMat extends Item {
  family: 'card';
  cut: 'single' | 'double' | 'fillet' | 'v-groove' | 'float';
  surface: 'board' | 'linen';
  core: string;
  colors: readonly [MatColor, ...MatColor[]];
}

export type Mat = SilkMat | CardMat;

const color = (id: string, names: Localized, hex: string, second: string): MatColor => ({
  id,
  names,
  hex,
  second,
});

const CREAM = color('cream', named('米色', '米色', 'Cream'), '#e2d5b7', '#8d7a5c');
const MOON = color('moon-white', named('月白', '月白', 'Moon white'), '#d5dddc', '#66798a');
const GREY = color('pale-grey', named('浅灰', '淺灰', 'Pale grey'), '#c9c6be', '#666560');
const CELADON = color('celadon', named('湖绿', '湖綠', 'Celadon'), '#b4c3b2', '#586e62');
const OCHRE = color('ochre', named('赭黄', '赭黃', 'Ochre'), '#c2a576', '#6e5538');
const BEAN = color('red-bean', named('豆沙', '豆沙', 'Red bean'), '#a5807a', '#5f403d');
const NAVY = color('navy', named('藏青', '藏青', 'Navy'), '#344058', '#1f2738');
const SILKS = [CREAM, MOON, GREY, CELADON, OCHRE, BEAN, NAVY];

const IVORY = color('ivory', named('象牙白', '象牙白', 'Ivory'), '#ece5d3', '#7d3a2e');
const WHITE = color('white', named('素白', '素白', 'Soft white'), '#f1f0eb', '#3b3a38');
const OAT = color('oatmeal', named('麻色', '麻色', 'Oatmeal'), '#d3c6ac', '#6b573e');
const STONE = color('stone', named('石灰', '石灰', 'Stone'), '#b5b2aa', '#ece5d3');
const SAGE = color('sage', named('灰绿', '灰綠', 'Sage'), '#a3ad9a', '#ece5d3');
const CHARCOAL = color('charcoal', named('炭黑', '炭黑', 'Charcoal'), '#38383a', '#b39a62');
const CARDS = [IVORY, WHITE, OAT, STONE, SAGE, CHARCOAL];

const leading = (first: MatColor, all: MatColor[]) =>
  [first, ...all.filter((each) => each !== first)] as const;
const silk = (first: MatColor) =>
  ({ family: 'silk', mount: 'one-colour', colors: leading(first, SILKS) }) as const;
const card = (first: MatColor) =>
  ({ family: 'card', surface: 'board', core: '#faf7ef', colors: leading(first, CARDS) }) as const;

export const PLAIN_SILK: SilkMat = {
  id: 'silk-plain',
  names: named('素绫', '素綾', 'Plain silk'),
  isVip: false,
  ...silk(CREAM),
  motif: null,
};

export const MATS: readonly Mat[] = [
  PLAIN_SILK,
  {
    id: 'silk-cloud',
    names: named('云纹绫', '雲紋綾', 'Cloud silk'),
    isVip: false,
    ...silk(CELADON),
    motif: 'cloud',
  },
  {
    id: 'silk-two-colour',
    names: named('二色裱', '二色裱', 'Two-colour'),
    isVip: false,
    ...silk(MOON),
    motif: 'cloud',
    mount: 'two-colour',
  },
  {
    id: 'silk-fret',
    names: named('回纹绫', '回紋綾', 'Key fret'),
    isVip: false,
    ...silk(GREY),
    motif: 'fret',
  },
  {
    id: 'silk-ice-plum',
    names: named('冰梅绫', '冰梅綾', 'Ice and plum'),
    isVip: true,
    ...silk(MOON),
    motif: 'ice-plum',
  },
  {
    id: 'silk-tortoiseshell',
    names: named('龟背锦眉', '龜背錦眉', 'Tortoiseshell'),
    isVip: true,
    ...silk(OCHRE),
    motif: 'tortoiseshell',
    brocade: true,
  },
  {
    id: 'silk-wan',
    names: named('万字绫', '萬字綾', 'Wan lattice'),
    isVip: true,
    ...silk(NAVY),
    motif: 'wan',
  },
  {
    id: 'silk-coin',
    names: named('连钱锦眉', '連錢錦眉', 'Linked coins'),
    isVip: true,
    ...silk(BEAN),
    motif: 'coin',
    brocade: true,
  },
  {
    id: 'silk-xuanhe',
    names: named('宣和裱', '宣和裱', 'Xuanhe mount'),
    isVip: true,
    ...silk(CELADON),
    motif: 'cloud',
    mount: 'xuanhe',
  },
  {
    id: 'card-single',
    names: named('单层卡纸', '單層卡紙', 'Single card'),
    isVip: false,
    ...card(IVORY),
    cut: 'single',
  },
  {
    id: 'card-double',
    names: named('双层卡纸', '雙層卡紙', 'Double card'),
    isVip: false,
    ...card(IVORY),
    cut: 'double',
  },
  {
    id: 'card-linen',
    names: named('亚麻', '亞麻', 'Linen'),
    isVip: false,
    ...card(OAT),
    cut: 'single',
    surface: 'linen',
  },
  {
    id: 'card-black-core',
    names: named('黑芯卡纸', '黑芯卡紙', 'Black core'),
    isVip: true,
    ...card(WHITE),
    cut: 'single',
    core: '#262524',
  },
  {
    id: 'card-fillet',
    names: named('金线卡纸', '金線卡紙', 'Gilt fillet'),
    isVip: true,
    ...card(CHARCOAL),
    cut: 'fillet',
  },
  {
    id: 'card-v-groove',
    names: named('V 槽卡纸', 'V 槽卡紙', 'V-groove'),
    isVip: true,
    ...card(SAGE),
    cut: 'v-groove',
  },
  { id: 'card-float', names: named('悬浮', '懸浮', 'Float'), isVip: true, ...card(STONE), cut: 'float' },
  {
    id: 'card-linen-fillet',
    names: named('亚麻金线', '亞麻金線', 'Linen and gilt'),
    isVip: true,
    ...card(IVORY),
    cut: 'fillet',
    surface: 'linen',
  },
];

export const matColorOf = (mat: Mat, colorId: string | null): MatColor =>
  itemOf(mat.colors, colorId) ?? mat.colors[0];
