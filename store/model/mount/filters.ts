import { lumaOf, rgbOf, saturationOf, scaled, type Rgb } from './color';
import { itemOf, named, type Item } from './item';

export type PaperTexture = 'plain' | 'fibres' | 'aged' | 'gold-leaf' | 'silk' | 'stone';

/** The paper and ink that a filter lays a work on. */
export interface Look {
  texture: PaperTexture;
  /** How strongly the texture shows. */
  relief: number;
  paper: string;
  ink: string;
  /** The ink is gold, with a grain that catches the light. */
  gilt?: boolean;
  /** Above 0, bends the ink's curve towards black. */
  depth: number;
  /** Red, tinted and dark grounds keep their own colour; `grey` keeps only their lightness. */
  ground: 'keep' | 'grey' | 'replace';
  /** Which colours survive. With `switch`, the maker decides on the seals. */
  colour: 'all' | 'seals' | 'switch' | 'none';
}

export interface Filter extends Item {
  /** Null leaves the pixels unchanged. */
  look: Look | null;
}

export const FILTERS: readonly Filter[] = [
  { id: 'original', names: named('原图', '原圖', 'Original'), isVip: false, look: null },
  {
    id: 'rice-paper',
    names: named('宣纸', '宣紙', 'Rice paper'),
    isVip: false,
    look: {
      texture: 'fibres',
      relief: 1,
      paper: '#f5f0e4',
      ink: '#161412',
      depth: 0,
      ground: 'keep',
      colour: 'all',
    },
  },
  {
    id: 'aged',
    names: named('仿古', '仿古', 'Aged'),
    isVip: false,
    look: {
      texture: 'aged',
      relief: 1,
      paper: '#dfcaa0',
      ink: '#17130f',
      depth: 0.15,
      ground: 'keep',
      colour: 'all',
    },
  },
  {
    id: 'ink-boost',
    names: named('浓墨', '濃墨', 'Ink boost'),
    isVip: false,
    look: {
      texture: 'fibres',
      relief: 0.4,
      paper: '#f8f6f0',
      ink: '#080808',
      depth: 0.45,
      ground: 'keep',
      colour: 'all',
    },
  },
  {
    id: 'mono',
    names: named('黑白', '黑白', 'Mono'),
    isVip: false,
    look: {
      texture: 'plain',
      relief: 1,
      paper: '#f4f4f4',
      ink: '#121212',
      depth: 0.15,
      ground: 'grey',
      colour: 'switch',
    },
  },
  {
    id: 'gold-fleck',
    names: named('洒金', '灑金', 'Gold fleck'),
    isVip: true,
    look: {
      texture: 'gold-leaf',
      relief: 1,
      paper: '#f1e7cf',
      ink: '#14110e',
      depth: 0.25,
      ground: 'replace',
      colour: 'all',
    },
  },
  {
    id: 'silk',
    names: named('绢本', '絹本', 'Silk'),
    isVip: true,
    look: {
      texture: 'silk',
      relief: 1,
      paper: '#d9bf8c',
      ink: '#1b1611',
      depth: 0.15,
      ground: 'replace',
      colour: 'all',
    },
  },
  {
    id: 'red-paper',
    names: named('万年红', '萬年紅', 'Red paper'),
    isVip: true,
    look: {
      texture: 'fibres',
      relief: 1.5,
      paper: '#c93a2a',
      ink: '#140d0b',
      depth: 0.4,
      ground: 'replace',
      colour: 'all',
    },
  },
  {
    id: 'gold-on-indigo',
    names: named('磁青泥金', '磁青泥金', 'Gold on indigo'),
    isVip: true,
    look: {
      texture: 'fibres',
      relief: 4,
      paper: '#18233f',
      ink: '#d8b96f',
      gilt: true,
      depth: 0.4,
      ground: 'replace',
      colour: 'all',
    },
  },
  {
    id: 'black-rubbing',
    names: named('乌金拓', '烏金拓', 'Black rubbing'),
    isVip: true,
    look: {
      texture: 'stone',
      relief: 0.6,
      paper: '#171615',
      ink: '#eae4d4',
      depth: 0.6,
      ground: 'replace',
      colour: 'seals',
    },
  },
  {
    id: 'cicada-rubbing',
    names: named('蝉翼拓', '蟬翼拓', 'Cicada rubbing'),
    isVip: true,
    look: {
      texture: 'stone',
      relief: 1.3,
      paper: '#74726d',
      ink: '#f1ede2',
      depth: 0.6,
      ground: 'replace',
      colour: 'seals',
    },
  },
  {
    id: 'vermilion-rubbing',
    names: named('朱拓', '朱拓', 'Vermilion rubbing'),
    isVip: true,
    look: {
      texture: 'stone',
      relief: 1,
      paper: '#b23c27',
      ink: '#f3ebd9',
      depth: 0.6,
      ground: 'replace',
      colour: 'none',
    },
  },
];

export const lookOf = (filterId: string): Look | null => itemOf(FILTERS, filterId)?.look ?? null;

/** What a photograph's work is written on. */
export interface Ground {
  kind: 'white' | 'tinted' | 'red' | 'dark';
  /** Where it is best lit. */
  color: Rgb;
  /** The colour of pale writing on a dark ground. */
  writing: Rgb;
}

/** How bright coloured paper is in good light; photographs are dimmer, or glare. */
const LIT = { tinted: 0.8, red: 0.8 };

/** The paper and ink that a look gives this work. */
export function paletteOf(look: Look, ground: Ground): { paper: Rgb; ink: Rgb } {
  const [paper, ink] = [rgbOf(look.paper), rgbOf(look.ink)];
  if (look.ground === 'replace' || ground.kind === 'white') return { paper, ink };
  if (look.ground === 'grey') return ground.kind === 'dark' ? { paper: ink, ink: paper } : { paper, ink };
  const tone = (rgb: Rgb) =>
    rgb.map((channel, at) => (channel * (paper[at] ?? 1)) / Math.max(...paper, 0.96)) as Rgb;
  if (ground.kind !== 'dark')
    return {
      paper: tone(
        scaled(
          ground.color,
          Math.max(ground.kind === 'red' ? 0 : 1, LIT[ground.kind] / Math.max(...ground.color)),
        ),
      ),
      ink,
    };
  const dyed = Math.max(...ground.color) - Math.min(...ground.color) > 0.12;
  return {
    paper: dyed
      ? ground.color
      : scaled(ground.color, Math.min(1, (0.11 - 0.08 * look.depth) / Math.max(lumaOf(ground.color), 0.01))),
    ink:
      dyed && saturationOf(ground.writing) > 0.3
        ? scaled(ground.writing, 0.9 / Math.max(...ground.writing))
        : paper,
  };
}
