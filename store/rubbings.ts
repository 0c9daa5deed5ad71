import { api, readJson } from './api';
import { listOf } from './model/api';
import { downloadRecordPath } from './model/download';
import { favouriteRecordPath } from './model/favourite';
import { DailyFeature, Rubbing, RubbingPage, Work } from './model/library';
import { DAYS_AHEAD } from './model/reminders';

const rubbingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    works: build.query<Work[], void>({
      query: () => ({ url: '/works', keepAt: 'replies/works.json' }),
      transformResponse: (reply) => listOf(Work).parse(reply).items,
      providesTags: ['Library'],
    }),

    /** From this date on. Offline it is the last schedule fetched, which reaches weeks ahead. */
    schedule: build.query<DailyFeature[], string>({
      query: (from) => ({
        url: '/daily/schedule',
        params: { from, days: DAYS_AHEAD },
        keepAt: 'replies/schedule.json',
      }),
      transformResponse: (reply) => listOf(DailyFeature).parse(reply).items,
      providesTags: ['Library'],
    }),

    /** A downloaded work is read as it was downloaded, so that its pages and its files agree. */
    rubbing: build.query<Rubbing, string>({
      async queryFn(id, _context, _options, send) {
        const kept = await readJson(downloadRecordPath(id), Rubbing);
        if (kept) return { data: kept };
        const url = `/works/${encodeURIComponent(id)}`;
        const [work, pages] = await Promise.all([send({ url }), send({ url: `${url}/pages` })]);
        const { data } = Rubbing.safeParse({
          work: work.data,
          pages: listOf(RubbingPage).safeParse(pages.data).data?.items,
        });
        return data ? { data } : { error: work.error ?? pages.error ?? { kind: 'bad-data' } };
      },
      providesTags: ['Library'],
    }),

    favouriteWork: build.query<Work | null, string>({
      queryFn: async (id) => ({ data: (await readJson(favouriteRecordPath('work', id), Work)) ?? null }),
    }),
  }),
});

export const { useWorksQuery, useScheduleQuery, useRubbingQuery, useFavouriteWorkQuery } = rubbingsApi;
