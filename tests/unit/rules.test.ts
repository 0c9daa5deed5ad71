import fc from 'fast-check';
import { cornersFault, movedCorner, WHOLE_IMAGE } from '../../store/model/corners';
import {
  Edit,
  flipped,
  frameOf,
  resizedCrop,
  tilted,
  tiltOf,
  turned,
  UNEDITED,
} from '../../store/model/edit';
import { historyOf, redone, stepped, undone } from '../../store/model/history';
import { cancelled, EMPTY_LEDGER, entitlementIn, isActive, subscribed } from '../../store/model/ledger';
import { imagesOf, previewOf, tilesFor } from '../../store/model/page-view';
import { indexOf, indexRows } from '../../store/model/rubbings-index';
import { UNZOOMED, zoomAbout } from '../../store/model/zoom';
import { calligrapherOf } from '../../server/library/build/records';

const number = (min, max) => fc.double({ min, max, noNaN: true });
const check = (...args) => fc.assert(fc.property(...args), { seed: 1 });

describe('editing', () => {
  it('never lets corners cross', () => {
    check(fc.array(fc.tuple(fc.nat(3), number(-1, 1), number(-1, 1))), (moves) => {
      expect(
        cornersFault(moves.reduce((corners, move) => movedCorner(corners, ...move) ?? corners, WHOLE_IMAGE)),
      ).toBeNull();
    });
  });

  it('leaves no empty corner at any tilt', () => {
    check(
      number(100, 3000),
      number(100, 3000),
      number(-15, 15),
      fc.boolean(),
      (width, height, tilt, turn) => {
        const edit = tilted(turn ? turned(UNEDITED) : UNEDITED, tilt);
        const frame = frameOf({ width, height }, edit);
        const [cos, sin] = [Math.cos, Math.sin].map((of) => Math.abs(of((edit.rotation * Math.PI) / 180)));
        expect(
          Math.max(
            (frame.width * cos + frame.height * sin) / width,
            (frame.width * sin + frame.height * cos) / height,
          ),
        ).toBeCloseTo(1);
      },
    );
  });

  it('keeps any run of edits storable, with the tilt that the maker set', () => {
    const drag = fc
      .tuple(fc.nat(3), number(-1, 1), number(-1, 1), fc.boolean())
      .map((args) => (edit) => ({ ...edit, cropRect: resizedCrop(edit.cropRect, ...args) }));
    const step = fc.oneof(
      drag,
      fc.constantFrom(
        turned,
        (edit) => flipped(edit, 'flipH'),
        (edit) => flipped(edit, 'flipV'),
      ),
    );
    check(fc.array(step), number(-15, 15), (steps, tilt) => {
      const edit = Edit.parse(
        tilted(
          steps.reduce((each, apply) => apply(each), UNEDITED),
          tilt,
        ),
      );
      expect(tiltOf(edit)).toBeCloseTo(tilt);
      expect(Math.max(edit.cropRect.x + edit.cropRect.w, edit.cropRect.y + edit.cropRect.h)).toBeLessThan(
        1 + 1e-9,
      );
    });
  });

  it('undoes and redoes, and forgets the future at a new step', () => {
    const history = stepped(stepped(stepped(historyOf(1), 2), 2), 3);
    expect([
      undone(undone(history)).present,
      redone(undone(history)).present,
      redone(stepped(undone(history), 9)),
    ]).toEqual([1, 3, undefined]);
  });
});

it('keeps a zoom between 1 and its cap, and the content on the screen', () => {
  const limits = {
    viewport: { width: 390, height: 600 },
    content: { width: 358, height: 358 },
    maxScale: 4.3,
  };
  check(fc.array(fc.tuple(number(0.1, 9), number(-195, 195), number(-300, 300))), (pinches) => {
    const { scale, x } = pinches.reduce((zoom, pinch) => zoomAbout(zoom, ...pinch, limits), UNZOOMED);
    expect(scale >= 1 && scale <= 4.3 && Math.abs(x) <= Math.max(0, (358 * scale - 390) / 2)).toBe(true);
  });
});

it.each([
  [7200, 7200],
  [12_354, 800],
  [4097, 300],
])('shows a %i × %i page from a few tiles that a download holds', (width, height) => {
  const page = { width, height, imageUrl: 'preview', tileUrl: '{level}-{column}-{row}' };
  check(number(0, 0.99), number(0, 0.99), number(0.3, 8), (x, y, step) => {
    const tiles = tilesFor(page, { x: x * width, y: y * height, w: 1170 * step, h: 2100 * step }, step);
    expect(tiles.length).toBeLessThanOrEqual(24);
    expect(tiles.length > 0).toBe(step < previewOf(page).step);
    expect(imagesOf(page)).toEqual(expect.arrayContaining(tiles.map(({ url }) => url)));
  });
});

describe('the index of calligraphers', () => {
  const people = [
    ['米芾', 'Mǐ Fú'],
    ['解縉', ''],
    ['曾國藩', ''],
  ].map(([name, pinyin]) => ({
    ...calligrapherOf({ id: name, name, pinyin, dynasty: '清' }),
    rubbingCount: 1,
  }));
  const shown = (typed) =>
    indexRows(indexOf(people, []), typed, null).map((row) => row.letter ?? row.calligrapher.name);

  it('files surnames under their own readings', () => {
    expect(shown('')).toEqual(['M', '米芾', 'X', '解縉', 'Z', '曾國藩']);
  });

  it.each([
    ['mifu', '米芾'],
    ['mi fu', '米芾'],
    ['Mǐ Fú', '米芾'],
    ['国藩', '曾國藩'],
    ['國藩', '曾國藩'],
  ])('finds %s', (typed, name) => {
    expect(shown(typed)).toEqual([name]);
  });
});

describe('the local store', () => {
  const on = (ledger, date) => ({ ...ledger, clock: Date.parse(`2027-${date}T12:00Z`) });
  const trial = subscribed(on(EMPTY_LEDGER, '01-01'), 'quarterly');
  const expiry = (ledger) => entitlementIn(ledger).expiresAt.slice(5, 10);

  it('begins with the trial, then renews by the plan', () => {
    expect([
      entitlementIn(trial).inTrial,
      expiry(trial),
      expiry(on(trial, '01-09')),
      expiry(on(trial, '05-01')),
    ]).toEqual([true, '01-08', '04-08', '07-08']);
  });

  it('ends a cancelled trial with the trial, and gives no second one', () => {
    const ended = on(cancelled(on(trial, '01-03')), '01-09');
    expect([isActive(on(ended, '01-07')), isActive(ended)]).toEqual([true, false]);
    expect(entitlementIn(subscribed(ended, 'monthly'))).toMatchObject({
      inTrial: false,
      expiresAt: expect.stringContaining('02-09'),
    });
  });
});
