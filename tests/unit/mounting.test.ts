import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { renderMount } from '../../components/mount/draw/mount';
import { imageFrom, kitOn, workFrom } from '../../scripts/headless';
import { specimenPhoto } from '../../scripts/specimen';
import { AssetKind, CATALOGUE } from '../../store/model/mount/catalogue';
import { applyChoice, vipItemsOf, withoutVipItems } from '../../store/model/mount/choices';
import { FRAMES } from '../../store/model/mount/frames';
import { cornerOf, layoutMount } from '../../store/model/mount/layout';
import { MATS } from '../../store/model/mount/mats';
import { BARE_RECIPE, WINDOWS } from '../../store/model/mount/recipe';
import { suggestMountings } from '../../store/model/mount/suggestions';
import { FAN_HALF_ANGLE } from '../../store/model/mount/window';

const HAIR = 1e-6;
const holds = (outer, inner) =>
  inner.width >= 0 &&
  inner.height >= 0 &&
  inner.x > outer.x - HAIR &&
  inner.y > outer.y - HAIR &&
  inner.x + inner.width < outer.x + outer.width + HAIR &&
  inner.y + inner.height < outer.y + outer.height + HAIR;
const apart = (a, b) =>
  a.x > b.x + b.width - HAIR ||
  b.x > a.x + a.width - HAIR ||
  a.y > b.y + b.height - HAIR ||
  b.y > a.y + a.height - HAIR;
const idOf = (items) => fc.constantFrom(null, ...items.map(({ id }) => id));

describe('layout', () => {
  const recipes = fc.record({
    frameId: idOf(FRAMES),
    matId: idOf(MATS),
    window: fc.constantFrom(...WINDOWS),
    matWidthPct: fc.integer({ min: 0, max: 20 }),
    sheetCm: fc.option(fc.integer({ min: 8, max: 250 })),
  });
  const aspects = fc.oneof(fc.constantFrom(1, 1 / 4, 4, 1.5), fc.double({ min: 0.1, max: 10, noNaN: true }));

  it('keeps the work’s shape, hides none of it, and nests every region in the canvas', () => {
    fc.assert(
      fc.property(aspects, recipes, (aspect, choice) => {
        const { work, window, board, panels, rods, finished, canvas } = layoutMount(
          aspect,
          applyChoice(BARE_RECIPE, choice).recipe,
        );
        expect(work.width / work.height).toBeCloseTo(aspect);
        expect([
          holds(window.bounds, work),
          holds(board, window.bounds),
          holds(finished, board),
          holds(canvas, finished),
        ]).toEqual([true, true, true, true]);
        expect(panels.every(({ rect }) => holds(board, rect))).toBe(true);
        expect([...panels.slice(1), ...rods].every(({ rect }) => apart(rect, work))).toBe(true);
        for (const [x, y] of window.shape === 'rectangle'
          ? []
          : [
              [0, 0],
              [0, work.height],
              [work.width / 2, work.height],
            ]) {
          const [dx, dy] = [x - window.centre[0], window.centre[1] - y];
          expect(Math.hypot(dx, dy)).toBeLessThan(window.outerRadius + HAIR);
          expect(Math.hypot(dx, dy)).toBeGreaterThan(window.innerRadius - HAIR);
          expect(window.shape === 'round' || Math.abs(Math.atan2(dx, dy)) < FAN_HALF_ANGLE + HAIR).toBe(true);
        }
      }),
      { seed: 1, numRuns: 1500 },
    );
  });

  it('mounts a 68 × 36 work with sides of 5, a head of 12 and a foot of 8', () => {
    const { board } = layoutMount(36 / 68, { ...BARE_RECIPE, matId: 'silk-plain', sheetCm: 68 });
    expect([-board.x, -board.y, board.y + board.height - 68].map(Math.round)).toEqual([5, 12, 8]);
  });

  it('has no mat at a width of 0', () => {
    const { canvas, work } = layoutMount(2, {
      ...BARE_RECIPE,
      matId: 'card-double',
      matWidthPct: 0,
      window: 'fan',
    });
    expect([canvas.width, canvas.height]).toEqual([work.width, work.height]);
  });
});

describe('choices', () => {
  it('gives a scroll the nearest silk in place of card', () => {
    const carded = { ...BARE_RECIPE, matId: 'card-single', matColorId: 'charcoal' };
    expect(applyChoice(carded, { frameId: 'hanging-scroll' })).toMatchObject({
      swapped: 'mat',
      recipe: { matId: 'silk-plain', matColorId: 'navy' },
    });
  });

  it.each([
    [1, 'white'],
    [0.25, 'red'],
    [4, 'dark'],
    [1.5, 'tinted'],
  ])('suggests six mountings for %d on %s paper, four of them free', (aspect, ground) => {
    const recipes = suggestMountings(aspect, ground).map(({ choice }) => ({ ...BARE_RECIPE, ...choice }));
    expect(recipes.map((recipe) => vipItemsOf(recipe).length > 0)).toEqual([
      false,
      false,
      false,
      false,
      true,
      true,
    ]);
    expect(recipes.some((recipe) => applyChoice(recipe, {}).swapped)).toBe(false);
    expect(recipes.flatMap((recipe) => vipItemsOf(withoutVipItems(recipe)))).toEqual([]);
  });
});

describe('drawing', () => {
  const kit = kitOn(global.CanvasKit);
  const SIDE = 64;
  let work;
  beforeAll(async () => {
    work = await workFrom(kit, specimenPhoto('ma-shan-zheng', '惠风和畅', 2).resize(400));
  });

  // A reference is a strip of every item. After a change that is meant, rename the .actual.png over it.
  it.each(AssetKind.options)('draws each %s as its reference shows it', async (kind) => {
    const tiles = CATALOGUE[kind].map(
      ({ id }) =>
        renderMount(
          kit,
          work,
          { ...BARE_RECIPE, [`${kind}Id`]: id },
          SIDE,
          kind === 'filter' ? undefined : cornerOf,
        ).data,
    );
    const strip = { data: Buffer.concat(tiles), width: SIDE, height: SIDE * tiles.length };
    const file = path.join(__dirname, 'references', `${kind}s.png`);
    const reference = fs.existsSync(file)
      ? await sharp(file).ensureAlpha().raw().toBuffer()
      : Buffer.alloc(0);
    const changed = CATALOGUE[kind].filter(
      (_, item) =>
        !tiles[item].every((value, at) => Math.abs(value - reference[item * tiles[item].length + at]) < 6),
    );
    if (changed.length > 0) await imageFrom(strip).toFile(file.replace('.png', '.actual.png'));
    expect(changed.map(({ id }) => id)).toEqual([]);
  });

  it('covers every pixel when there is a wall, and leaves the corners clear when there is none', () => {
    for (const [frameId, matId, window] of [
      ['huali-rounded', 'card-float', 'fan'],
      ['ribbon-scroll', 'silk-xuanhe', 'round'],
      ['oak-box', null, 'rectangle'],
      [null, 'silk-coin', 'rectangle'],
    ]) {
      const recipe = { ...BARE_RECIPE, frameId, matId, window };
      expect(renderMount(kit, work, recipe, 150).data.every((value, at) => at % 4 < 3 || value === 255)).toBe(
        true,
      );
      expect(renderMount(kit, work, { ...recipe, wallColor: null }, 150).data[3]).toBe(0);
    }
  });
});
