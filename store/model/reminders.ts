import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { localize, type Language } from './language';
import type { DailyFeature } from './library';
import { handOf, joined } from './text/common';
import { rubbings } from './text/rubbings';

/** iOS keeps 64 pending notifications. */
export const DAYS_AHEAD = 42;

/** A notification for one date, which names and opens that date's own work. */
export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
  workId: string;
  pageIndex: number;
}

export type Opened = Pick<Reminder, 'workId' | 'pageIndex'>;

/** The date where the user is, which is not UTC's. */
export const localDate = (now: Date): string => format(now, 'yyyy-MM-dd');

export function remindersOf(
  features: DailyFeature[],
  time: string,
  language: Language,
  now: Date,
): Reminder[] {
  return features
    .map(({ date, workId, pageIndex, work }) => ({
      id: `daily-${date}`,
      at: parseISO(`${date}T${time}`),
      title: localize(rubbings.today, language),
      body: localize(joined(' · ', handOf(work), work.titles), language),
      workId,
      pageIndex,
    }))
    .filter(({ at }) => at > now);
}
