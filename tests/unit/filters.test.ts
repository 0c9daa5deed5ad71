import { prepareWork } from '../../components/mount/draw/filter/work';
import { renderMount } from '../../components/mount/draw/mount';
import { kitOn } from '../../scripts/headless';
import { hsvOf, lumaOf } from '../../store/model/mount/color';
import { BARE_RECIPE } from '../../store/model/mount/recipe';
import { AT, madeSheet, meanColor, SEAL } from '../support/made-sheet';

const kit = kitOn(global.CanvasKit);
const hueGap = (a, b) => Math.abs(((hsvOf(a)[0] - hsvOf(b)[0] + 540) % 360) - 180);

function filtered(sheet, recipe) {
  const work = prepareWork(kit, kit.imageOf(sheet));
  const pixels = renderMount(kit, work, { ...BARE_RECIPE, ...recipe }, sheet.width);
  work.dispose();
  return pixels;
}

describe.each([
  [1, 'slope', undefined],
  [2, 'hand', undefined],
  [3, 'band', [0.86, 0.9, 0.97]],
  [4, 'vignette', [0.98, 0.85, 0.66]],
])('sheet %i under a %s shadow', (seed, shadow, cast) => {
  const sheet = madeSheet(seed, shadow, cast);

  it.each(['rice-paper', 'ink-boost'])('%s meets the five checks', (filterId) => {
    const pixels = filtered(sheet, { filterId });
    const level = (region, inset = 0) => lumaOf(meanColor(pixels, region, inset));

    const blank = AT.blank.map((patch) => level(patch));
    expect(Math.min(...blank) / Math.max(...blank)).toBeGreaterThan(0.97);

    const [x, y, width] = AT.stroke;
    expect(
      Math.abs(level([x + width / 2 - 8, y + 200, 16, 100]) - level([x + 4, y + 200, 10, 100])),
    ).toBeLessThan(8);

    const steps = [blank[0], ...Array.from({ length: 10 }, (_, step) => level(AT.step(step), 10))];
    expect(Math.min(...steps.slice(1).map((step, at) => steps[at] - step))).toBeGreaterThan(3);

    const [left, top, across] = AT.dry;
    const contrast = level([left, top + 50, across, 2]) - level([left, top + 54, across, 4]);
    expect(contrast / (blank[0] - level(AT.stroke, 20))).toBeGreaterThan(0.8);

    const seal = meanColor(pixels, AT.seal, 10);
    expect(hueGap(seal, SEAL)).toBeLessThan(8);
    expect(hsvOf(seal)[1]).toBeGreaterThan(0.65);
  });
});

/** A ground with a bar of writing across this share of it. */
function plainSheet(ground, writing, share) {
  const data = new Uint8Array(4 * 200 * 200);
  for (let at = 0; at < 200 * 200; at++)
    data.set([...(Math.abs((at % 200) - 99.5) < 100 * share ? writing : ground), 255], 4 * at);
  return { data, width: 200, height: 200 };
}

it.each([
  [
    'red paper stays red',
    [190, 40, 35],
    [25, 20, 20],
    0.2,
    (ground, ink) => hueGap(ground, [190, 40, 35]) < 6 && ground[0] > 170 && ink[0] < 40,
  ],
  [
    'blue paper stays blue',
    [110, 150, 175],
    [25, 25, 25],
    0.2,
    (ground, ink) => ground[2] > ground[0] + 35 && ink[2] < 50,
  ],
  [
    'a rubbing stays dark',
    [45, 42, 40],
    [170, 165, 150],
    0.2,
    (ground, ink) => ground[0] < 45 && ink[0] > 210,
  ],
  [
    'a blank sheet is clean',
    [180, 172, 160],
    [180, 172, 160],
    0.2,
    (ground, ink) => ground[2] > 220 && ink[2] > 220,
  ],
  [
    'a nearly black sheet keeps its ink',
    [200, 195, 185],
    [22, 22, 22],
    0.86,
    (ground, ink) => ground[0] > 215 && ink[0] < 40,
  ],
])('%s', (_, ground, writing, share, isRight) => {
  const pixels = filtered(plainSheet(ground, writing, share), { filterId: 'rice-paper' });
  const seen = [meanColor(pixels, [1, 50, 8, 100]), meanColor(pixels, [95, 50, 10, 100])];
  expect({ seen, right: isRight(...seen) }).toMatchObject({ right: true });
});

it('leaves pixels unchanged with the original filter, or at no strength', () => {
  const sheet = plainSheet([200, 180, 150], [30, 40, 50], 0.3);
  for (const recipe of [{}, { filterId: 'aged', filterStrength: 0 }])
    expect(Buffer.from(filtered(sheet, recipe).data).equals(Buffer.from(sheet.data))).toBe(true);
});

it('keeps seals red in mono only while its switch is on', () => {
  const sheet = plainSheet([230, 225, 215], SEAL, 0.2);
  const saturation = (keepSeals) =>
    hsvOf(meanColor(filtered(sheet, { filterId: 'mono', keepSeals }), [95, 50, 10, 100]))[1];
  expect([saturation(true) > 0.6, saturation(false) < 0.02]).toEqual([true, true]);
});
