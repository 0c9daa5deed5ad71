import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { listOf, wholeList } from '../../store/model/api';
import { Calligrapher, DailyFeature, RubbingPage, Work } from '../../store/model/library';
import { found } from '../errors';
import { dailyFeatures } from '../library/daily';
import type { Shelf } from '../library/shelf';
import { blankable, ById, replies } from './shared';

const Day = blankable(z.iso.date().default(() => new Date().toISOString().slice(0, 10)));
const Days = blankable(z.coerce.number().int().min(1).max(60).default(28));

export const rubbingRoutes: FastifyPluginAsyncZod<{ shelf: Shelf }> = async (app, { shelf }) => {
  for (const url of ['/calligraphers', '/calligrapers']) {
    const schema = { summary: 'Everyone who has a work, by pinyin', response: replies(listOf(Calligrapher)) };
    app.get(url, { schema }, async () => wholeList(shelf.library.summary.calligraphers));
  }

  app.get(
    '/works',
    {
      schema: {
        summary: 'All works, or those of one calligrapher',
        querystring: z.object({ calligrapherId: z.string().optional() }),
        response: replies(listOf(Work)),
      },
    },
    async ({ query: { calligrapherId } }) =>
      wholeList(
        shelf.library.summary.works.filter(
          (work) => !calligrapherId || work.calligrapherId === calligrapherId,
        ),
      ),
  );

  app.get(
    '/works/:id',
    { schema: { summary: 'One work', params: ById, response: replies(Work) } },
    async ({ params }) => found(shelf.library.work(params.id), 'work'),
  );

  app.get(
    '/works/:id/pages',
    {
      schema: {
        summary: 'Its pages, in reading order',
        params: ById,
        response: replies(listOf(RubbingPage)),
      },
    },
    async ({ params }) => wholeList(shelf.library.pages(found(shelf.library.work(params.id), 'work').id)),
  );

  app.get(
    '/daily',
    {
      schema: {
        summary: 'The featured work of a date',
        querystring: z.object({ date: Day }),
        response: replies(DailyFeature),
      },
    },
    async ({ query }) => found(dailyFeatures(shelf.library, query.date, 1)[0], 'feature'),
  );

  app.get(
    '/daily/schedule',
    {
      schema: {
        summary: 'The featured works of a run of dates',
        querystring: z.object({ from: Day, days: Days }),
        response: replies(listOf(DailyFeature)),
      },
    },
    async ({ query }) => wholeList(dailyFeatures(shelf.library, query.from, query.days)),
  );
};
