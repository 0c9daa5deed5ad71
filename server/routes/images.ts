import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import path from 'node:path';
import { z } from 'zod';
import { found } from '../errors';
import type { Shelf } from '../library/shelf';
import { IMMUTABLE } from './shared';

const TYPES: Record<string, string> = { '.svg': 'image/svg+xml', '.png': 'image/png', '.jpg': 'image/jpeg' };

export const imageRoutes: FastifyPluginAsyncZod<{ shelf: Shelf }> = async (app, { shelf }) => {
  const schema = {
    summary: 'A glyph, page, cover or tile, named by its content',
    params: z.object({ name: z.string() }),
  };
  app.get('/images/:name', { schema }, async ({ params: { name } }, reply) => {
    const image = found(shelf.library.image(name), 'image');
    return reply
      .headers({ 'content-type': TYPES[path.extname(name)], 'cache-control': IMMUTABLE })
      .send(image);
  });
};
