import { named, type Item } from './item';

export interface Material {
  light: string;
  dark: string;
  /** Growth rings to a centimetre; 0 for lacquer, metal and porcelain. */
  rings: number;
  /** The zigzag of 雞翅木. */
  feather?: number;
  /** Open pores in wood, or the brushing of metal. */
  pores: number;
  gloss: number;
  metal?: boolean;
  /** Centimetres between bamboo's nodes. */
  nodeCm?: number;
}

const ZITAN: Material = { light: '#5e2a20', dark: '#24100e', rings: 5, pores: 0.5, gloss: 0.55 };
const HUALI: Material = { light: '#9c6336', dark: '#532c18', rings: 2.8, pores: 0.6, gloss: 0.45 };
const JICHI: Material = { light: '#745437', dark: '#2e2017', rings: 5, feather: 1, pores: 0.5, gloss: 0.3 };
const WALNUT: Material = { light: '#75543b', dark: '#3e2a1d', rings: 3.2, pores: 0.7, gloss: 0.28 };
const OAK: Material = { light: '#d6bc92', dark: '#b08f60', rings: 3.6, pores: 0.75, gloss: 0.14 };
const BAMBOO: Material = { light: '#cfad6b', dark: '#94703a', rings: 0, pores: 0.8, gloss: 0.42, nodeCm: 15 };
const BLACK_LACQUER: Material = { light: '#171413', dark: '#0d0b0b', rings: 0, pores: 0, gloss: 0.9 };
const RED_LACQUER: Material = { light: '#a12d1e', dark: '#7c1f15', rings: 0, pores: 0, gloss: 0.75 };
const BLACK_METAL: Material = {
  light: '#2c2c2e',
  dark: '#232325',
  rings: 0,
  pores: 0.25,
  gloss: 0.35,
  metal: true,
};
const CHAMPAGNE: Material = {
  light: '#c2b59c',
  dark: '#9a8c72',
  rings: 0,
  pores: 0.8,
  gloss: 0.9,
  metal: true,
};
const PORCELAIN: Material = { light: '#c5d3c9', dark: '#aebfb6', rings: 0, pores: 0, gloss: 0.9 };

/** A cross-section from the lip to the back edge: pairs of place and height, both as shares of the face's width. */
export type Profile = readonly (readonly [number, number])[];

/** Half an ellipse between two places: a bead where `rise` is above 0, and a hollow where it is below. */
const arch = (from: number, to: number, base: number, rise: number, tilt = 0): Profile =>
  Array.from({ length: 25 }, (_, at) => {
    const share = (1 - Math.cos((Math.PI * at) / 24)) / 2;
    return [from + (to - from) * share, base + tilt * share + rise * Math.sin((Math.PI * at) / 24)];
  });

const FLAT: Profile = [
  [0, 0],
  [0.03, 0.05],
  [0.08, 0.075],
  [0.5, 0.085],
  [0.92, 0.075],
  [0.97, 0.05],
  [1, 0],
];
const HALF_ROUND = arch(0, 1, 0, 0.36);
const CUSHION = arch(0, 1, 0, 0.21);
const BEADED: Profile = [...arch(0, 0.2, 0, 0.1), ...arch(0.23, 1, 0, 0.16)];
const SCOOP: Profile = [
  ...arch(0, 0.13, 0, 0.06),
  ...arch(0.14, 0.8, 0, -0.1, 0.24),
  ...arch(0.81, 1, 0.24, 0.07),
];
const LINED: Profile = [...arch(0, 0.15, 0, 0.06), ...arch(0.17, 1, 0, 0.2)];
const BOX: Profile = [
  [0, 0],
  [0.26, 0.5],
  [0.3, 0.53],
  [0.94, 0.53],
  [1, 0.47],
];

export interface Moulding extends Item {
  kind: 'moulding';
  material: Material;
  profile: Profile;
  faceCm: number;
  /** How far it stands over the mat, which sets the length of its shadows. */
  depthCm: number;
  /** 圓角: the outer corner's radius, as a share of the face. */
  rounding?: number;
  /** A gold line from the lip to this place on the face. */
  giltTo?: number;
}

export interface Scroll extends Item {
  kind: 'hanging' | 'horizontal';
  /** Null for a 屏條, which hangs edge to edge with its fellows. */
  knobs: Material | null;
  /** 驚燕. */
  ribbons?: boolean;
}

export type Frame = Moulding | Scroll;

export const KNOB_PROFILE = arch(0, 1, 0, 0.5);

const moulding = (material: Material, profile: Profile, faceCm: number, depthCm = 0.8) =>
  ({ kind: 'moulding', material, profile, faceCm, depthCm }) as const;

export const FRAMES: readonly Frame[] = [
  { id: 'walnut', names: named('胡桃木', '胡桃木', 'Walnut'), isVip: false, ...moulding(WALNUT, FLAT, 2.4) },
  { id: 'oak', names: named('白橡木', '白橡木', 'Pale oak'), isVip: false, ...moulding(OAK, FLAT, 2) },
  { id: 'huali', names: named('花梨', '花梨', 'Huali'), isVip: false, ...moulding(HUALI, CUSHION, 2.8) },
  {
    id: 'black-lacquer',
    names: named('黑漆', '黑漆', 'Black lacquer'),
    isVip: false,
    ...moulding(BLACK_LACQUER, HALF_ROUND, 2.2),
  },
  {
    id: 'black-metal',
    names: named('黑色细框', '黑色細框', 'Thin black metal'),
    isVip: false,
    ...moulding(BLACK_METAL, FLAT, 1.5, 0.6),
  },
  {
    id: 'hanging-scroll',
    names: named('立轴', '立軸', 'Hanging scroll'),
    isVip: false,
    kind: 'hanging',
    knobs: ZITAN,
  },
  {
    id: 'horizontal-scroll',
    names: named('横披', '橫披', 'Horizontal scroll'),
    isVip: false,
    kind: 'horizontal',
    knobs: null,
  },
  { id: 'zitan', names: named('紫檀', '紫檀', 'Zitan'), isVip: true, ...moulding(ZITAN, BEADED, 3.2) },
  {
    id: 'huali-rounded',
    names: named('花梨圆角', '花梨圓角', 'Rounded huali'),
    isVip: true,
    ...moulding(HUALI, BEADED, 2.8),
    rounding: 1.7,
  },
  {
    id: 'jichi',
    names: named('鸡翅木', '雞翅木', 'Jichi wood'),
    isVip: true,
    ...moulding(JICHI, SCOOP, 3.4),
  },
  { id: 'bamboo', names: named('竹', '竹', 'Bamboo'), isVip: true, ...moulding(BAMBOO, HALF_ROUND, 2.2) },
  {
    id: 'vermilion-lacquer',
    names: named('朱漆', '朱漆', 'Vermilion lacquer'),
    isVip: true,
    ...moulding(RED_LACQUER, SCOOP, 3),
  },
  {
    id: 'black-gold',
    names: named('黑漆描金', '黑漆描金', 'Black and gold'),
    isVip: true,
    ...moulding(BLACK_LACQUER, LINED, 3),
    giltTo: 0.16,
  },
  {
    id: 'champagne',
    names: named('香槟拉丝', '香檳拉絲', 'Champagne metal'),
    isVip: true,
    ...moulding(CHAMPAGNE, CUSHION, 1.6, 0.6),
  },
  {
    id: 'oak-box',
    names: named('橡木深框', '橡木深框', 'Deep oak box'),
    isVip: true,
    ...moulding(OAK, BOX, 2.4, 2.4),
  },
  {
    id: 'ribbon-scroll',
    names: named('惊燕立轴', '驚燕立軸', 'Ribbon scroll'),
    isVip: true,
    kind: 'hanging',
    knobs: PORCELAIN,
    ribbons: true,
  },
  {
    id: 'narrow-scroll',
    names: named('屏条', '屏條', 'Narrow scroll'),
    isVip: true,
    kind: 'hanging',
    knobs: null,
  },
];
