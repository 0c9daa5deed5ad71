import sharp, { type Sharp } from 'sharp';
import { typefaceNamed, typeset } from '../server/library/typefaces';

/** A work set in a built-in typeface, with a seal, as SVG of this size. */
export function specimenSvg(typeface: string, text: string, rows: number, paper = '#f1ede4') {
  const cell = 400;
  const { width, height, paths } = typeset(typefaceNamed(typeface), text, rows, cell, 0.42 * cell);
  const seal = typeset(typefaceNamed('yuji-syuku'), '墨縁', 2, 44, 5);
  const stamp = `<g transform="translate(62 ${height - 250})"><rect width="${seal.width}" height="${seal.height}" rx="5" fill="#b8342a"/><g fill="${paper}">${seal.paths}</g></g>`;
  return {
    width,
    height,
    body: `<rect width="${width}" height="${height}" fill="${paper}"/><g fill="#1c1a19">${paths}</g>${stamp}`,
  };
}

/** The same, as it would be photographed on a desk: warm, and shaded towards one corner. */
export function specimenPhoto(typeface: string, text: string, rows: number): Sharp {
  const { width, height, body } = specimenSvg(typeface, text, rows, '#e6dcc6');
  const shade = `<linearGradient id="s" x2="1" y2="1"><stop offset="0.3" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></linearGradient><rect width="100%" height="100%" fill="url(#s)"/>`;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}${shade}</svg>`,
    ),
  );
}
