import fc from 'fast-check';
import sharp from 'sharp';
import { sheetBehind } from '../../server/frame/geometry';
import { MOST_IN_HAND } from '../../server/frame/routes';
import { WHOLE_IMAGE } from '../../store/model/corners';
import { formOf, request } from '../support/api';
import { deskScene, overlapOf, project } from '../support/desk-scene';

const post = (route, image, fields) =>
  request(`/frame/${route}`, { method: 'POST', body: formOf(image, fields) });
const imageOf = async (reply) => sharp(Buffer.from(await (await reply).arrayBuffer()));
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: '#ddd' } });

it('recovers a sheet’s proportions at any tilt, given the lens', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({
        aspect: number(0.2, 5),
        tilt: number(0, 0.8),
        roll: number(-0.6, 0.6),
        focal35: number(18, 80),
      }),
      (camera) => {
        const quad = project({ ...camera, width: 4000, height: 3000 });
        expect(sheetBehind(quad, 4000, 3000, camera.focal35).aspect / camera.aspect).toBeCloseTo(1, 4);
      },
    ),
    { seed: 1, examples: [[{ aspect: 138 / 34, tilt: Math.PI / 6, roll: 0, focal35: 26 }]] },
  );
});

it.each([101, 102, 103, 104])('finds and straightens the sheet on cluttered desk %i', async (seed) => {
  const scene = await deskScene(seed);
  const { corners } = await (await post('detect', scene.image)).json();
  expect(overlapOf(corners, scene.corners)).toBeGreaterThan(0.95);
  const { width, height } = await (
    await imageOf(post('process', scene.image, { corners: scene.corners, focal35: '26' }))
  ).metadata();
  expect(Math.abs(width / height / scene.aspect - 1)).toBeLessThan(0.03);
});

it('leaves no sliver of desk when the corners are a little wide', async () => {
  const sheet = await blank(600, 400)
    .extend({ top: 100, bottom: 100, left: 100, right: 100, background: '#111' })
    .jpeg()
    .toBuffer();
  const corners = [
    [97, 97],
    [703, 99],
    [702, 503],
    [99, 502],
  ].map(([x, y]) => [x / 800, y / 600]);
  const { channels } = await (await imageOf(post('process', sheet, { corners }))).stats();
  expect(channels[0].min).toBeGreaterThan(190);
});

it('offers no corners where there is no sheet', async () => {
  expect(await (await post('detect', await blank(800, 600).png().toBuffer())).json()).toEqual({
    corners: null,
    confidence: 0,
  });
});

it.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'takes corners on the upright image for EXIF orientation %i, and returns no metadata',
  async (orientation) => {
    const mark = await blank(40, 30).negate().png().toBuffer();
    const photo = await blank(400, 300)
      .composite([{ input: mark, left: 0, top: 0 }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const result = await imageOf(post('process', photo, { corners: WHOLE_IMAGE }));
    expect((await result.metadata()).exif).toBeUndefined();
    const [seen, upright] = await Promise.all(
      [result, sharp(photo).autoOrient()].map((image) => image.raw().toBuffer({ resolveWithObject: true })),
    );
    expect([
      seen.info.width,
      seen.data.every((value, at) => Math.abs(value - upright.data[at]) < 40),
    ]).toEqual([orientation > 4 ? 300 : 400, true]);
  },
);

describe('bad input', () => {
  const photo = () => blank(400, 300).jpeg().toBuffer();
  it.each([
    ['no_image', 400, () => null, WHOLE_IMAGE],
    ['not_an_image', 415, () => '<svg xmlns="http://www.w3.org/2000/svg"/>', WHOLE_IMAGE],
    ['heic', 415, () => '\0\0\0\x18ftypheic\0\0\0\0mif1heic', WHOLE_IMAGE],
    ['damaged_image', 422, async () => (await deskScene(1)).image.subarray(0, 40_000), WHOLE_IMAGE],
    ['too_large', 413, () => Buffer.alloc(25 * 2 ** 20 + 1), WHOLE_IMAGE],
    ['too_many_pixels', 413, () => blank(8000, 6400).jpeg({ quality: 1 }).toBuffer(), WHOLE_IMAGE],
    ['corners_malformed', 400, photo, '[[0,0],'],
    [
      'corners_malformed',
      400,
      photo,
      [
        [0, 0],
        [2, 0],
        [1, 1],
        [0, 1],
      ],
    ],
    [
      'corners_crossed',
      400,
      photo,
      [
        [0, 0],
        [1, 1],
        [1, 0],
        [0, 1],
      ],
    ],
    ['corners_empty', 400, photo, Array(4).fill([0.5, 0.5])],
  ])('answers %s', async (code, status, image, corners) => {
    const reply = await post('process', await image(), { corners });
    expect([reply.status, (await reply.json()).code]).toEqual([status, code]);
  });

  it('turns away what the queue cannot hold, and lives on', async () => {
    const { image } = await deskScene(1, { width: 600, height: 450 });
    const replies = await Promise.all(Array.from({ length: MOST_IN_HAND + 12 }, () => post('detect', image)));
    expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 429]));
    expect((await post('detect', image)).status).toBe(200);
  });
});
