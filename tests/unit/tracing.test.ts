import { traceGlyph } from '../../server/library/trace';
import { tracedOverlap } from '../support/known-glyph';
import { seeded } from '../support/random';

it('recovers known outlines from shrunk, blurred, speckled and stamped copies', async () => {
  const overlaps = await Promise.all(Array.from({ length: 16 }, (_, seed) => tracedOverlap(seed)));
  expect(overlaps.reduce((sum, overlap) => sum + overlap) / overlaps.length).toBeGreaterThan(0.9);
  expect(Math.min(...overlaps)).toBeGreaterThan(0.8);
});

it.each([
  ['blank paper', () => 200],
  ['bare stone', seeded(1).between.bind(null, 0, 255)],
])('traces nothing from %s', (_, tone) => {
  const data = Uint8Array.from({ length: 100 * 100 }, tone).reduce(
    (all, value, at) => all.fill(value, 3 * at, 3 * at + 3),
    new Uint8Array(30_000),
  );
  expect(traceGlyph({ data, width: 100, height: 100 }, { x: 10, y: 10, w: 80, h: 80 }, 'dark')).toBeNull();
});
