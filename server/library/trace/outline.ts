/** The side of the square that every outline fills. At three phone widths, a unit is about a point. */
export const OUTLINE_SIDE = 1200;

const LETTERS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
} as const;

/** A step of a path, as fontkit gives it: absolute x, y pairs. */
export interface Command {
  command: keyof typeof LETTERS;
  args: number[];
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Compact SVG path data, with the ink centred in the square and filling it along its longer side. */
export function fitOutline(commands: Command[], { minX, minY, maxX, maxY }: Bounds): string {
  const scale = OUTLINE_SIDE / Math.max(maxX - minX, maxY - minY);
  const middle = [(minX + maxX) / 2, (minY + maxY) / 2];
  let [pen, start] = [
    [0, 0],
    [0, 0],
  ];
  let [path, last] = ['', ''];
  for (const { command, args } of commands) {
    const letter = LETTERS[command];
    const placed = args.map((value, at) => Math.round((value - middle[at % 2]!) * scale + OUTLINE_SIDE / 2));
    path +=
      (letter === last && letter !== 'm' ? ' ' : letter) +
      placed.map((value, at) => value - pen[at % 2]!).join(' ');
    pen = letter === 'z' ? start : placed.slice(-2);
    if (letter === 'm') start = pen;
    last = letter;
  }
  return path.replaceAll(' -', '-');
}

export const outlineSvg = (outline: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${OUTLINE_SIDE} ${OUTLINE_SIDE}"><path d="${outline}"/></svg>`;
