import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { availableParallelism } from 'node:os';
import { z } from 'zod';
import { Detection } from '../../store/model/corners';
import { Refusal } from '../errors';
import { workerPool } from '../pool';
import { replies } from '../routes/shared';
import { parseCorners, parseFocal, readUpload, UPLOAD_LIMITS } from './upload';
import type { Job, Outcome } from './worker';

/** Half the cores, at a low priority, leave the rest for look-ups. */
export const WORKERS = Math.min(6, Math.max(1, availableParallelism() >> 1));
/** Uploads being received, waiting or worked on. Each may hold 25 MB. */
export const MOST_IN_HAND = 8 * WORKERS;
const UPLOADS_A_MINUTE = 120;
const TIMEOUT_MS = 30_000;
const IDLE_MS = 300_000;

const Form = z.object({ image: z.string().meta({ format: 'binary' }) });
const ProcessForm = Form.extend({
  corners: z.string().describe('JSON: four [x, y] fractions, clockwise from the top left'),
  focal35: z.number().optional(),
});

/** A form is described for the OpenAPI document, but read and checked as a stream. */
const formRoute = (summary: string, body: z.ZodType, response?: object) => ({
  schema: { summary, consumes: ['multipart/form-data'], body, ...(response && { response }) },
  validatorCompiler: () => () => true,
});

export const frameRoutes: FastifyPluginAsyncZod<{ errorMode: boolean }> = async (app, { errorMode }) => {
  const pool = workerPool<Job, Outcome>(require.resolve('./worker'), {
    maxThreads: WORKERS,
    idleTimeout: IDLE_MS,
    niceIncrement: 10,
  });
  app.addHook('onClose', () => pool.destroy());
  await app.register(rateLimit, { max: UPLOADS_A_MINUTE, timeWindow: 60_000 });
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  let inHand = 0;
  app.addHook('preParsing', async (_request, reply) => {
    if (inHand >= MOST_IN_HAND) {
      reply.header('retry-after', 2);
      throw new Refusal(429, 'busy', 'Too many images are waiting. Try again in a moment.');
    }
    inHand++;
    // An upload that stalls must not keep its place.
    const timer = setTimeout(() => reply.raw.destroy(), 2 * TIMEOUT_MS).unref();
    reply.raw.once('close', () => {
      inHand--;
      clearTimeout(timer);
    });
  });

  async function run(job: Job) {
    const outcome = await pool.run(job, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if ('refused' in outcome) throw new Refusal(...outcome.refused);
    return outcome.done;
  }

  app.post(
    '/frame/detect',
    formRoute('Find the corners of a sheet', Form, replies(Detection)),
    async (request) => run({ image: (await readUpload(request)).image }),
  );

  app.post(
    '/frame/process',
    formRoute('Cut out and straighten a sheet, as a JPEG', ProcessForm),
    async (request, reply: FastifyReply) => {
      const { image, fields } = await readUpload(request);
      if (errorMode) throw new Refusal(500, 'error_mode', 'The server is in its error mode.');
      const sheet = await run({
        image,
        corners: parseCorners(fields.get('corners')),
        focal35: parseFocal(fields.get('focal35')),
      });
      return reply
        .type('image/jpeg')
        .header('cache-control', 'no-store')
        .send(Buffer.from(sheet as Uint8Array));
    },
  );
};
