import sharp from 'sharp';
import { groundOf, traceGlyph } from '../../server/library/trace';
import { outlineSvg } from '../../server/library/trace/outline';
import { openTypeface, typefaceOutline, TYPEFACES } from '../../server/library/typefaces';
import { seeded } from './random';

const CHARS = [...'永和九年山水天地人心道清风明月书法之不长春秋'];
const fonts = [0, 2].map((at) => openTypeface(TYPEFACES[at].file));

const maskOf = (outline: string) =>
  sharp(Buffer.from(outlineSvg(outline)))
    .resize(300)
    .extractChannel(3)
    .raw()
    .toBuffer();

/** Shrinks, blurs, speckles and stamps a known outline, traces it, and gives the overlap of the two. */
export async function tracedOverlap(seed: number): Promise<number> {
  const { next, between, pick } = seeded(seed);
  const truth = typefaceOutline(pick(fonts), pick(CHARS));
  const side = Math.round(between(80, 160));
  const whole = side + 40;
  const [ground, ink] = seed % 2 ? ['#26221f', '#cfc8b8'] : ['#d9c9a3', '#2a2520'];
  const specks = Array.from(
    { length: 25 },
    () =>
      `<circle cx="${next() * whole}" cy="${next() * whole}" r="${between(0.4, 1.1)}" fill="${pick([ink, ground])}"/>`,
  );
  const seal = `<rect x="${between(5, side / 2)}" y="${between(5, side / 2)}" width="${side / 2}" height="${side / 2}" fill="none" stroke="#b8382c" stroke-width="3"/>`;
  const sliver = `<ellipse cx="${whole / 2}" cy="4" rx="${side / 4}" ry="14" fill="${ink}"/>`;
  const glyph = `<path transform="translate(20 20) scale(${side / 1200})" d="${truth}" fill="${ink}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${whole}" height="${whole}"><rect width="100%" height="100%" fill="${ground}"/>${seal}${glyph}${sliver}${specks.join('')}</svg>`;
  const clean = await sharp(Buffer.from(svg)).removeAlpha().blur(between(0.5, 0.9)).raw().toBuffer();
  const raster = { data: clean.map((value) => value + 14 * (next() - 0.5)), width: whole, height: whole };
  const box = { x: 16, y: 16, w: side + 8, h: side + 8 };
  const traced = traceGlyph(raster, box, groundOf(raster, [box]));
  if (!traced) return 0;
  const [one, other] = await Promise.all([truth, traced.outline].map(maskOf));
  let [both, either] = [0, 0];
  one.forEach((value, at) => {
    both += Math.min(value, other[at]);
    either += Math.max(value, other[at]);
  });
  return both / either;
}
