// Draws the app's icon, a seal of 永 in the Ma Shan Zheng typeface.
import path from 'node:path';
import sharp from 'sharp';
import { color } from '../components/ui/tokens';
import { PROJECT_ROOT } from '../server/config';
import { OUTLINE_SIDE } from '../server/library/trace/outline';
import { typefaceNamed, typefaceOutline } from '../server/library/typefaces';
import { run } from '../server/run';

const glyph = (share: number) =>
  `<path fill="${color.ground}" transform="translate(${(OUTLINE_SIDE * (1 - share)) / 2} ${(OUTLINE_SIDE * (1 - share)) / 2}) scale(${share})" d="${typefaceOutline(typefaceNamed('ma-shan-zheng'), '永')}"/>`;
const ground = (radius: number) => `<rect width="100%" height="100%" rx="${radius}" fill="${color.accent}"/>`;

const IMAGES = [
  { name: 'icon', side: 1024, body: ground(0) + glyph(0.68) },
  // Android masks the outer third.
  { name: 'foreground', side: 1024, body: glyph(0.44) },
  { name: 'seal', side: 512, body: ground(90) + glyph(0.72) },
];

run(async () => {
  for (const { name, side, body } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${OUTLINE_SIDE}" height="${OUTLINE_SIDE}">${body}</svg>`;
    await sharp(Buffer.from(svg))
      .resize(side)
      .toFile(path.join(PROJECT_ROOT, 'assets', 'brand', `${name}.png`));
  }
});
