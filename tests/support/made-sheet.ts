import { seeded } from './random';

const SIDE = 900;
export const SEAL = [190, 44, 36];

/** Regions, as x, y, width and height. */
export const AT = {
  stroke: [90, 90, 150, 520],
  step: (step: number) => [300 + 52 * step, 110, 52, 130],
  dry: [320, 330, 300, 120],
  seal: [690, 330, 110, 110],
  blank: [
    [20, 20],
    [840, 20],
    [440, 40],
    [20, 840],
    [840, 840],
    [440, 540],
    [660, 680],
    [260, 700],
    [440, 800],
    [30, 420],
  ].map(([x, y]) => [x, y, 36, 36]),
};

const within = (x, y, [left, top, width, height]) =>
  x >= left && x < left + width && y >= top && y < top + height;

export const SHADOWS = {
  slope: (x, y) => (x + y) / 2,
  hand: (x, y) => 1 / (1 + Math.exp(28 * (Math.hypot(x - 0.8, y - 0.95) - 0.5))),
  band: (x, y) => Math.exp(-(((x - 0.55 + 0.3 * (y - 0.5)) / 0.16) ** 2)),
  vignette: (x, y) => 2 * ((x - 0.5) ** 2 + (y - 0.5) ** 2),
};

/** A photographed sheet whose truth is known: a cast, a shadow down to 55%, creases, a broad stroke, a wedge, dry brush and a seal. */
export function madeSheet(seed: number, shadow: keyof typeof SHADOWS, cast = [0.96, 0.89, 0.76]) {
  const { next, between } = seeded(seed);
  const [foldX, foldY] = [between(250, 290), between(620, 660)];
  const data = new Uint8Array(4 * SIDE * SIDE).fill(255);
  for (let y = 0; y < SIDE; y++) {
    for (let x = 0; x < SIDE; x++) {
      let ink = within(x, y, AT.stroke) || (within(x, y, AT.dry) && y % 10 >= 2) ? 0.92 : 0;
      for (let step = 0; step < 10; step++) if (within(x, y, AT.step(step))) ink = 0.092 * (step + 1);
      const crease = (away) =>
        0.08 * Math.exp(-((away / 2) ** 2)) + 0.015 * Math.tanh(away / 3) * Math.exp(-Math.abs(away) / 90);
      const light =
        (1 - 0.45 * SHADOWS[shadow](x / SIDE, y / SIDE)) * (1 - crease(x - foldX) - crease(y - foldY));
      for (let channel = 0; channel < 3; channel++) {
        const reflected = within(x, y, AT.seal) ? SEAL[channel] / 255 : 1 - ink;
        data[4 * (y * SIDE + x) + channel] = Math.min(
          255,
          250 * reflected * light * cast[channel] + 4 * next(),
        );
      }
    }
  }
  return { data, width: SIDE, height: SIDE };
}

export function meanColor({ data, width }, [left, top, across, down]: number[], inset = 0) {
  const sum = [0, 0, 0];
  for (let y = top + inset; y < top + down - inset; y++) {
    for (let x = left + inset; x < left + across - inset; x++)
      for (let channel = 0; channel < 3; channel++) sum[channel] += data[4 * (y * width + x) + channel];
  }
  return sum.map((total) => total / ((across - 2 * inset) * (down - 2 * inset)));
}
