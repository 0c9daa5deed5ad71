import type { Raster } from '../library/trace';
import { lineAmong, type Line, type Vector } from './geometry';

/** An image in CIE Lab, with the strength and direction of its steepest change at each pixel. */
export interface Edges extends Raster {
  strength: Float32Array;
  /** A unit vector across the edge. */
  acrossX: Float32Array;
  acrossY: Float32Array;
}

/** A step in hue marks an edge of paper more surely than one in lightness, which may be a shadow. */
export const CHROMA_WEIGHT = 2.5;
const FAINTEST = 1.1;
const ANGLES = 180;
const MOST_LINES = 56;

export function edgesOf(lab: Raster): Edges {
  const { data, width, height } = lab;
  const [strength, acrossX, acrossY] = [0, 1, 2].map(() => new Float32Array(width * height)) as [
    Float32Array,
    Float32Array,
    Float32Array,
  ];
  const row = 3 * width;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const cell = y * width + x;
      let xx = 0,
        xy = 0,
        yy = 0;
      for (let at = 3 * cell; at < 3 * cell + 3; at++) {
        const weight = (at === 3 * cell ? 1 : CHROMA_WEIGHT) / 8;
        const diagonal = data[at + row + 3]! - data[at - row - 3]!;
        const other = data[at - row + 3]! - data[at + row - 3]!;
        const dx = weight * (2 * (data[at + 3]! - data[at - 3]!) + diagonal + other);
        const dy = weight * (2 * (data[at + row]! - data[at - row]!) + diagonal - other);
        xx += dx * dx;
        xy += dx * dy;
        yy += dy * dy;
      }
      // The larger eigenvalue of the structure tensor, and its vector.
      const largest = (xx + yy + Math.sqrt((xx - yy) ** 2 + 4 * xy * xy)) / 2;
      const vx = xx > yy ? largest - yy : xy;
      const vy = xx > yy ? xy : largest - xx;
      const length = Math.sqrt(vx * vx + vy * vy) || 1;
      strength[cell] = Math.sqrt(largest);
      acrossX[cell] = vx / length;
      acrossY[cell] = vy / length;
    }
  }
  return { ...lab, strength, acrossX, acrossY };
}

interface Crest {
  x: number;
  y: number;
  angle: number;
  weight: number;
  spent: boolean;
}

function crestsOf({ strength, acrossX, acrossY, width, height }: Edges): Crest[] {
  const crests: Crest[] = [];
  for (let cell = 2 * width; cell < width * (height - 2); cell++) {
    const here = strength[cell]!;
    if (here < FAINTEST) continue;
    const step = Math.round(acrossY[cell]!) * width + Math.round(acrossX[cell]!);
    if (here < strength[cell + step]! || here <= strength[cell - step]!) continue;
    const angle = Math.round((Math.atan2(acrossY[cell]!, acrossX[cell]!) / Math.PI + 1) * ANGLES) % ANGLES;
    crests.push({
      x: cell % width,
      y: Math.floor(cell / width),
      angle,
      weight: here / (here + 3),
      spent: false,
    });
  }
  return crests;
}

const COS = Float64Array.from({ length: ANGLES }, (_, at) => Math.cos((Math.PI * at) / ANGLES));
const SIN = Float64Array.from({ length: ANGLES }, (_, at) => Math.sin((Math.PI * at) / ANGLES));
const SPREAD = 5;

function crestsAlong(groups: Crest[][], { nx, ny, offset }: Line, within: number): Crest[] {
  const found: Crest[] = [];
  for (const group of groups) {
    for (const crest of group)
      if (!crest.spent && Math.abs(crest.x * nx + crest.y * ny - offset) < within) found.push(crest);
  }
  return found;
}

function peakOf(votes: Float32Array, angle: number, bins: number): number {
  let peak = angle * bins;
  for (let cell = peak; cell < (angle + 1) * bins; cell++) if (votes[cell]! > votes[peak]!) peak = cell;
  return peak;
}

/** The straight edges, strongest first. Each crest votes for lines near its own direction, and for one winner only. */
export function linesOf(edges: Edges): Line[] {
  const reach = Math.ceil(Math.hypot(edges.width, edges.height) / 2) + 1;
  const votes = new Float32Array(ANGLES * 2 * reach);
  const byAngle = Array.from({ length: ANGLES }, (): Crest[] => []);
  function vote({ x, y, angle, weight }: Crest, sign: number) {
    for (let turn = angle - SPREAD; turn <= angle + SPREAD; turn++) {
      const at = (turn + ANGLES) % ANGLES;
      const bin = (x * COS[at]! + y * SIN[at]!) / 2 + reach;
      const cell = at * 2 * reach + Math.floor(bin);
      votes[cell]! += sign * weight * (1 - bin + Math.floor(bin));
      votes[cell + 1]! += sign * weight * (bin - Math.floor(bin));
    }
  }
  for (const crest of crestsOf(edges)) {
    vote(crest, 1);
    byAngle[crest.angle]!.push(crest);
  }

  const lines: Line[] = [];
  // A grained desk would fill the list with lines that all run one way.
  const taken = new Uint8Array(ANGLES);
  const peaks = Int32Array.from({ length: ANGLES }, (_, angle) => peakOf(votes, angle, 2 * reach));
  const appeal = (angle: number) => votes[peaks[angle]!]! / (1 + 0.06 * taken[angle]!);
  while (lines.length < MOST_LINES) {
    let angle = 0;
    for (let other = 1; other < ANGLES; other++) if (appeal(other) > appeal(angle)) angle = other;
    const best = peaks[angle]!;
    if (votes[best]! < 8) break;
    const near = Array.from(
      { length: 4 * SPREAD + 1 },
      (_, at) => (angle + at - 2 * SPREAD + ANGLES) % ANGLES,
    );
    const nearby = near.map((at) => byAngle[at]!);
    const rough = crestsAlong(
      nearby,
      { nx: COS[angle]!, ny: SIN[angle]!, offset: 2 * ((best % (2 * reach)) - reach) },
      2.1,
    );
    const line = lineAmong(rough.map(({ x, y }): Vector => [x, y]));
    for (const crest of new Set([...rough, ...crestsAlong(nearby, line, 1.6)])) {
      crest.spent = true;
      vote(crest, -1);
    }
    for (const at of near) taken[at]!++;
    for (let turn = -3 * SPREAD; turn <= 3 * SPREAD; turn++) {
      const at = (angle + turn + ANGLES) % ANGLES;
      peaks[at] = peakOf(votes, at, 2 * reach);
    }
    lines.push(line);
  }
  return lines;
}
