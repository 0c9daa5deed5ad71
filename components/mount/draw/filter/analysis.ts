import { hsvOf, type Rgb } from '../../../../store/model/mount/color';
import type { Ground } from '../../../../store/model/mount/filters';
import type { Pixels } from '../kit';
import { filled } from './fill';
import { paperCells, type Cells } from './paper-cells';

/** Three small copies of a work: the palest, the mean and the darkest colour of each cell. */
export interface Survey {
  palest: Pixels;
  mean: Pixels;
  darkest: Pixels;
}

/** A dark ground is analysed in negative, so that `light` and `black` mean the same for every work. */
export interface Analysis {
  ground: Ground;
  /** The colour that bare ground has at each place. */
  light: Pixels;
  /** White on and beside strokes and washes. Elsewhere a faint line is a crease, not dry brush. */
  marked: Pixels;
  /** The share of that light which the deepest ink gives back. */
  black: number;
  /** How far the ground's own grain dips below its light. */
  grain: number;
}

const PALEST_BLACK = 0.42;

const lightnessAt = (data: Uint8Array, cell: number) =>
  (data[4 * cell]! + data[4 * cell + 1]! + data[4 * cell + 2]!) / 765;

/** Quantiles of a measure from 0 to 1, over every third cell. The measure skips a cell by giving NaN. */
function quantilesOf(count: number, measure: (cell: number) => number): (share: number) => number {
  const bins = new Uint32Array(256);
  let total = 0;
  for (let cell = 0; cell < count; cell += 3) {
    const value = measure(cell);
    if (Number.isNaN(value)) continue;
    bins[Math.max(0, Math.min(255, Math.round(value * 255)))]!++;
    total++;
  }
  return (share) => {
    let rank = share * total;
    return (
      Math.max(
        0,
        bins.findIndex((bin) => (rank -= bin) < 0),
      ) / 255
    );
  };
}

function hasPaleWriting({ palest, mean, darkest }: Survey): boolean {
  const count = mean.width * mean.height;
  const of = ({ data }: Pixels) => quantilesOf(count, (cell) => lightnessAt(data, cell));
  const usual = of(mean)(0.5);
  const [high, low] = [of(palest)(0.985), of(darkest)(0.015)];
  const paler = high - usual > Math.max(0.06, 1.25 * (usual - low)) && usual < 0.62 * high;
  if (paleKindOf(colorBetween(mean, 0.3, 0.6)) !== 'red') return paler || usual < 0.14;
  // Couplet paper is often printed in gold, so gold is the writing only where there is no ink.
  const redOf = ({ data }: Pixels) => quantilesOf(count, (cell) => data[4 * cell]! / 255);
  return paler && (usual < 0.2 || redOf(darkest)(0.015) > 0.6 * redOf(mean)(0.5));
}

function cellsOf({ data, width, height }: Pixels, negative: boolean): Cells {
  const [red, green, blue, level] = [0, 1, 2, 3].map(() => new Float32Array(width * height)) as [
    Float32Array,
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  const flip = negative ? 255 : 0;
  for (let cell = 0; cell < level.length; cell++) {
    const sum =
      (red[cell] = (data[4 * cell]! ^ flip) / 255) +
      (green[cell] = (data[4 * cell + 1]! ^ flip) / 255) +
      (blue[cell] = (data[4 * cell + 2]! ^ flip) / 255);
    level[cell] = Math.log(sum / 3 + 0.02);
  }
  return { width, height, red, green, blue, level };
}

function lightOf(cells: Cells, paper: Uint8Array): Pixels {
  const { width, height } = cells;
  const data = new Uint8Array(4 * width * height).fill(255);
  [cells.red, cells.green, cells.blue].forEach((channel, offset) => {
    const smooth = filled(channel, paper, width, height);
    for (let cell = 0; cell < smooth.length; cell++) data[4 * cell + offset] = smooth[cell]! * 255 + 0.5;
  });
  return { data, width, height };
}

function markedOf({ width, height }: Pixels, isMarked: (cell: number) => boolean): Pixels {
  const words = new Uint32Array(width * height).fill(0xff000000);
  for (let cell = 0; cell < words.length; cell++) {
    if (isMarked(cell))
      words[cell] =
        words[cell - 1] =
        words[cell + 1] =
        words[cell - width] =
        words[cell + width] =
          0xffffffff;
  }
  return { data: new Uint8Array(words.buffer), width, height };
}

/** The mean colour of the cells whose lightness lies between two quantiles. */
function colorBetween({ data, width, height }: Pixels, low: number, high: number): Rgb {
  const quantile = quantilesOf(width * height, (cell) => lightnessAt(data, cell));
  const [from, to] = [quantile(low) - 0.003, quantile(high) + 0.003];
  const sum: Rgb = [0, 0, 0];
  let count = 0;
  for (let cell = 0; cell < width * height; cell += 3) {
    const lightness = lightnessAt(data, cell);
    if (lightness < from || lightness > to) continue;
    for (const channel of [0, 1, 2] as const) sum[channel] += data[4 * cell + channel]!;
    count++;
  }
  return sum.map((channel) => channel / (255 * count)) as Rgb;
}

/** Lamps make white paper yellow and shade makes it blue, so those two hues must be stronger to count as dye. */
function paleKindOf(color: Rgb): Ground['kind'] {
  const [hue, saturation] = hsvOf(color);
  if ((hue < 22 || hue > 335) && saturation > 0.45) return 'red';
  const cast = hue > 18 && hue < 62 ? 0.44 : hue > 195 && hue < 250 ? 0.22 : 0.16;
  return saturation > cast ? 'tinted' : 'white';
}

/** Couplets are written in full ink and rubbings are dim, so both are stretched; elsewhere pale ink stays pale. */
function blackOf(kind: Ground['kind'], deepest: number): number {
  if (kind === 'dark') return Math.min(0.75, deepest + 0.04);
  if (kind === 'red') return Math.min(0.6, deepest + 0.14);
  return deepest < PALEST_BLACK ? deepest : Math.max(0.1, 3 * PALEST_BLACK - 2 * deepest);
}

/** The one look that a work gets in JavaScript. All else is done by shaders. */
export function analyse(survey: Survey): Analysis {
  const dark = hasPaleWriting(survey);
  const [bare, inked] = dark ? [survey.darkest, survey.palest] : [survey.palest, survey.darkest];
  const cells = cellsOf(bare, dark);
  const paper = paperCells(cells);
  const light = lightOf(cells, paper);

  const lit = colorBetween(light, 0.6, 0.9);
  const color = dark ? (lit.map((channel) => 1 - channel) as Rgb) : lit;
  const kind = dark ? 'dark' : paleKindOf(color);
  // Wet ink is as light as red paper, but never as red.
  const toneAt = kind === 'red' ? (data: Uint8Array, cell: number) => data[4 * cell]! / 255 : lightnessAt;
  const reflected = ({ data }: Pixels, cell: number) =>
    Math.abs(Number(dark) - toneAt(data, cell)) / (toneAt(light.data, cell) + 1e-3);
  const deepest = quantilesOf(paper.length, (cell) => reflected(inked, cell))(0.01);
  return {
    ground: {
      kind,
      color,
      writing: colorBetween(survey.palest, 0.95, 0.995),
    },
    light,
    marked: markedOf(
      light,
      (cell) => reflected(inked, cell) < 0.5 + 0.3 * deepest || reflected(survey.mean, cell) < 0.91,
    ),
    black: blackOf(kind, deepest),
    grain: quantilesOf(paper.length, (cell) => (paper[cell] ? 1 - reflected(inked, cell) : NaN))(0.25),
  };
}
