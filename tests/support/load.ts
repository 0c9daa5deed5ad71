import fs from 'node:fs';
import path from 'node:path';
import { SCRIPTS } from '../../store/model/glyph';
import { latencyOf } from './bench';
import { seeded } from './random';

/** Characters as often as the classics use them. */
export const RUNNING_TEXT = fs
  .readFileSync(path.join(__dirname, '../../assets/packs/classics/glyphs.csv'), 'utf8')
  .match(/\p{Script=Han}/gu);

export function randomQueries(seed: number, count: number, text = RUNNING_TEXT) {
  const { pick } = seeded(seed);
  return Array.from(
    { length: count },
    () =>
      `/glyphs?char=${encodeURIComponent(pick(text))}&script=${pick(['all', 'all', 'all', ...SCRIPTS])}&library=${pick(['vector', 'vector', 'hd'])}`,
  );
}

export async function latencies(origin: string, paths: string[]) {
  const times = [];
  for (const each of paths) times.push(await latencyOf(origin + each));
  return times;
}
