/** The side of a motif's tile in its own units. */
export const MOTIF_UNITS = 100;

/** A repeat of figured silk, as SVG path data. Parts that leave the tile come back on the other side. */
export interface MotifTile {
  repeatCm: number;
  lines: string;
  lineWidth: number;
  solids: string;
}

const disc = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const petals = (x: number, y: number, count: number, reach: number, radius: number, turn = 0) =>
  Array.from({ length: count }, (_, at) => turn + (2 * Math.PI * at) / count)
    .map((angle) => disc(x + reach * Math.sin(angle), y - reach * Math.cos(angle), radius))
    .join('');

/** A 如意 head of three lobes with its two curls, and a tail that streams away. `way` mirrors it. */
function cloud(x: number, y: number, way: 1 | -1): string {
  const path = (...parts: [command: string, ...points: number[]][]) =>
    parts
      .map(
        ([command, ...points]) =>
          command + points.map((value, at) => (at % 2 ? y + value : x + way * value)).join(' '),
      )
      .join('');
  return path(
    ['M', -10, 1],
    ['C', -7, -2, -3, 1, -5, 5],
    ['C', -8, 11, -19, 9, -19, 0],
    ['C', -19, -6, -14, -9, -9, -8],
    ['C', -8, -18, 8, -18, 9, -8],
    ['C', 14, -9, 19, -6, 19, 0],
    ['C', 19, 9, 8, 11, 5, 5],
    ['C', 3, 1, 7, -2, 10, 1],
    ['M', -4, -7],
    ['C', -3, -11, 3, -11, 4, -7],
    ['M', -9, 10],
    ['C', -4, 18, 8, 16, 16, 14],
    ['C', 24, 12, 30, 15, 38, 10],
    ['C', 31, 10, 28, 3, 21, 5],
    ['M', -21, -2],
    ['C', -27, -6, -30, 1, -37, -2],
    ['C', -33, 6, -26, 4, -20, 7],
  );
}

const hexagon = (x: number, y: number, width: number, shoulder: number, tip: number) =>
  `M${x} ${y - tip}l${width} ${tip - shoulder}v${2 * shoulder}l${-width} ${tip - shoulder}l${-width} ${shoulder - tip}v${-2 * shoulder}z`;

const HONEYCOMB = [
  [0, 0],
  [50, 0],
  [25, 50],
  [75, 50],
] as const;

const wan = (x: number, y: number) => `M${x - 16} ${y - 16}h16v32h16M${x - 16} ${y + 16}v-16h32v-16`;

export const MOTIFS = {
  cloud: { repeatCm: 7, lines: cloud(25, 25, 1) + cloud(75, 75, -1), lineWidth: 3.2, solids: '' },
  'ice-plum': {
    repeatCm: 8,
    lines:
      'M0 12L38 30L62 0M38 30L30 62L0 70M30 62L62 100M49 16L84 38L100 12M84 38L70 66L46 81M70 66L100 70M34 46L77 52M19 21L8 68M19 21L24 0M24 100L43 78M85 68L90 100M90 0L92 25',
    lineWidth: 1,
    solids:
      petals(54, 36, 5, 4.4, 2.8) +
      petals(14, 86, 5, 4.4, 2.8, 0.5) +
      petals(72, 84, 5, 3.3, 2.1, 1) +
      petals(95, 48, 5, 3.3, 2.1, 0.3),
  },
  fret: {
    repeatCm: 2.6,
    lines:
      'M44 44H6V6H44V33H17V17H33V23M56 6H94V44H56V17H83V33H67V27M6 56H44V94H6V67H33V83H17V77M94 94H56V56H94V83H67V67H83V73',
    lineWidth: 4.6,
    solids: '',
  },
  tortoiseshell: {
    repeatCm: 3.6,
    lines: HONEYCOMB.map(([x, y]) => hexagon(x, y, 25, 17, 33) + hexagon(x, y, 18.5, 13, 25)).join(''),
    lineWidth: 2.2,
    solids: HONEYCOMB.map(([x, y]) => petals(x, y, 6, 8, 3.2)).join(''),
  },
  wan: {
    repeatCm: 2.8,
    lines: `${wan(25, 25)}${wan(75, 75)}M41 41H59V59M59 91V109H41M91 59H109V41M91 91H109V109M63 13h24v24h-24zM13 63h24v24h-24z`,
    lineWidth: 5,
    solids: '',
  },
  coin: {
    repeatCm: 2.2,
    lines: disc(0, 0, 50) + disc(50, 50, 50),
    lineWidth: 4.5,
    solids: 'M50 38l12 12l-12 12l-12 -12zM0 -12l12 12l-12 12l-12 -12z',
  },
} satisfies Record<string, MotifTile>;

export type Motif = keyof typeof MOTIFS;
