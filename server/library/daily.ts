import type { DailyFeature, Work } from '../../store/model/library';
import { sha256Of } from './download';
import type { Library } from './library';

const DAY_MS = 86_400_000;

/** The free works in an order that mixes masters, and that hangs on their ids alone, so that every replica agrees. */
const dailyRota = (works: Work[]): Work[] =>
  works
    .filter(({ pageCount, isVipOnly }) => pageCount > 0 && !isVipOnly)
    .map((work) => ({ work, key: sha256Of(work.id) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ work }) => work);

/** Each work has its day before any has a second, and comes back at its next page. */
export function dailyFeatures(library: Library, from: string, days: number): DailyFeature[] {
  const rota = dailyRota(library.summary.works);
  return Array.from({ length: rota.length > 0 ? days : 0 }, (_, later) => {
    const day = Date.parse(from) / DAY_MS + later;
    const work = rota.at(day % rota.length) as Work;
    const page = library.pages(work.id).at(Math.floor(day / rota.length) % work.pageCount);
    return {
      date: new Date(day * DAY_MS).toISOString().slice(0, 10),
      workId: work.id,
      pageIndex: page?.index ?? 0,
      work,
    };
  });
}
