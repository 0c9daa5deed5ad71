import sharp from 'sharp';
import { specimenSvg } from '../../scripts/specimen';
import { loadOpenCv, transformed } from '../../server/frame/opencv';
import { seeded } from './random';

const PAPERS = ['#f1ede2', '#e9e6df', '#c9302a', '#dcc596', '#b9c8c4'];
const DESKS = [
  [70, 70, 74],
  [150, 146, 138],
  [120, 82, 52],
  [188, 150, 104],
  [52, 78, 66],
  [196, 190, 176],
];
const TEXTS = [
  ['天道酬勤', 2],
  ['明月松间照清泉石上流', 5],
  ['上善若水', 1],
  ['春眠不觉晓处处闻啼鸟夜来', 4],
] as const;

const svg = (width, height, body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);

/** Where a pinhole camera sees the corners of a sheet, in pixels, scaled to fill a share of the picture. */
export function project({ aspect, tilt, roll, focal35, width, height, fill = 0.8 }) {
  const focal = (focal35 / Math.hypot(36, 24)) * Math.hypot(width, height);
  const from = (range) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ].map(([u, v]) => {
      const [x, y] = [
        u * aspect * Math.cos(roll) - v * Math.sin(roll),
        u * aspect * Math.sin(roll) + v * Math.cos(roll),
      ];
      const depth = range - y * Math.sin(tilt);
      return [width / 2 + (focal * x) / depth, height / 2 + (focal * y * Math.cos(tilt)) / depth];
    });
  let range = 2 * Math.hypot(aspect, 1);
  while (
    from(range).some(
      ([x, y]) => Math.abs(x / width - 0.5) > fill / 2 || Math.abs(y / height - 0.5) > fill / 2,
    )
  )
    range *= 1.02;
  return from(range);
}

/** A work on felt or wood, among brushes and weights that cross its edges, with a shadow over it. */
export async function deskScene(seed: number, { width = 1200, height = 900, clutter = true } = {}) {
  const { next, between, pick } = seeded(seed);
  const [text, rows] = pick(TEXTS);
  const paper = pick(PAPERS);
  const work = specimenSvg('ma-shan-zheng', text, rows, paper);
  const ruled =
    next() < 0.4
      ? Array.from(
          { length: 12 },
          (_, at) => `M${168 + at * 200} 168V${work.height - 168}M168 ${168 + at * 200}H${work.width - 168}`,
        ).join('')
      : '';
  const grid = `<clipPath id="c"><rect x="165" y="165" width="${work.width - 330}" height="${work.height - 330}"/></clipPath><path d="${ruled}" stroke="#c55" stroke-width="4" clip-path="url(#c)"/>`;
  const sheet = await sharp(svg(work.width, work.height, work.body + grid))
    .resize(width, width, { fit: 'inside' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const aspect = work.width / work.height;
  const focal35 = 26;
  const quad = project({
    aspect,
    tilt: between(0, 0.55),
    roll: between(-0.3, 0.3),
    focal35,
    width,
    height,
    fill: between(0.62, 0.9),
  });

  const cv = await loadOpenCv();
  const { width: w, height: h } = sheet.info;
  const warped = transformed(cv, { data: sheet.data, width: w, height: h }, (source, target) => {
    const matrix = (points) =>
      cv.matFromArray(
        4,
        1,
        cv.CV_32FC2,
        points.flat().map((value) => value - 0.5),
      );
    const warp = cv.getPerspectiveTransform(
      matrix([
        [0, 0],
        [w, 0],
        [w, h],
        [0, h],
      ]),
      matrix(quad),
    );
    cv.warpPerspective(
      source,
      target,
      warp,
      new cv.Size(width, height),
      cv.INTER_LINEAR,
      cv.BORDER_REPLICATE,
    );
  });
  const outline = `M${quad.join('L')}z`;
  const mask = await sharp(svg(width, height, `<path d="${outline}"/>`))
    .extractChannel(3)
    .raw()
    .toBuffer();

  const desk = pick(DESKS);
  const grain = next() < 0.5 ? between(6, 16) : 0;
  const pixels = Buffer.alloc(3 * width * height);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const texture = grain * Math.sin(y / 7 + 3 * Math.sin(x / 260 + y / 90)) + 26 * (next() - 0.5);
    const cover = (0.94 * mask[at]) / 255;
    for (let channel = 0; channel < 3; channel++)
      pixels[3 * at + channel] = Math.min(
        255,
        cover * warped.data[3 * at + channel] + (1 - cover) * (desk[channel] + texture),
      );
  }

  const onEdge = () => {
    const side = Math.floor(next() * 4);
    const share = between(0.15, 0.85);
    return [0, 1].map((axis) => quad[side][axis] * (1 - share) + quad[(side + 1) % 4][axis] * share);
  };
  const thing = ([x, y], body) =>
    `<g transform="translate(${x} ${y}) rotate(${between(0, 360)}) scale(${width / 1200})">${body}</g>`;
  const brush =
    '<rect x="-40" y="-7" width="330" height="14" rx="5" fill="#8a6236"/><path d="M-40 -10L-120 0L-40 10z" fill="#15120f"/>';
  const anywhere = () => [pick([0.04, 0.96]) * width, next() * height];
  const things = [
    thing(anywhere(), '<rect x="-70" y="-100" width="140" height="200" rx="16" fill="#26262a"/>'),
    thing(anywhere(), '<circle r="70" fill="#e8e8e4"/><circle r="45" fill="#222"/>'),
    thing(onEdge(), brush),
    thing(onEdge(), brush),
    thing(onEdge(), '<rect x="-110" y="-20" width="220" height="40" rx="4" fill="#3d2519"/>'),
  ];
  const shadow = `<radialGradient id="s"><stop offset="0.6" stop-opacity="${between(0.2, 0.42)}"/><stop offset="1" stop-opacity="0"/></radialGradient><circle cx="${next() * width}" cy="${height}" r="${0.55 * height}" fill="url(#s)"/>`;
  const image = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .composite([{ input: svg(width, height, (clutter ? things.join('') : '') + shadow) }])
    .jpeg({ quality: 88 })
    .toBuffer();
  return { image, corners: quad.map(([x, y]) => [x / width, y / height]), aspect, focal35, paper };
}

/** Intersection over union of two convex, clockwise outlines. */
export function overlapOf(one: number[][], other: number[][]) {
  const area = (points) =>
    points.reduce(
      (sum, [x, y], at) =>
        sum + x * points[(at + 1) % points.length][1] - y * points[(at + 1) % points.length][0],
      0,
    ) / 2;
  let clipped = one;
  other.forEach((a, at) => {
    const b = other[(at + 1) % 4];
    const depth = ([x, y]) => (b[0] - a[0]) * (y - a[1]) - (b[1] - a[1]) * (x - a[0]);
    clipped = clipped.flatMap((point, index, all) => {
      const following = all[(index + 1) % all.length];
      const share = depth(point) / (depth(point) - depth(following));
      const cut = [0, 1].map((axis) => point[axis] + share * (following[axis] - point[axis]));
      return [
        ...(depth(point) >= 0 ? [point] : []),
        ...(depth(point) >= 0 !== depth(following) >= 0 ? [cut] : []),
      ];
    });
  });
  return area(clipped) / (area(one) + area(other) - area(clipped));
}
