import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Format, Glyph, GlyphPage, ScriptChoice } from '../../store/model/glyph';
import { LibraryStatus } from '../../store/model/library';
import { ideographsOf } from '../../store/model/query';
import { found } from '../errors';
import { lookUp } from '../library/look-up';
import type { Shelf } from '../library/shelf';
import { blankable, ById, replies } from './shared';

const Question = z.object({
  char: z
    .string()
    .max(64)
    .refine((text) => ideographsOf(text).length === 1, 'must hold exactly one Chinese character')
    .transform((text) => ideographsOf(text).join('')),
  script: blankable(ScriptChoice.default('all')),
  library: blankable(Format.default('vector')),
  calligrapherId: z.string().optional(),
  offset: z.coerce.number().int().min(0).default(0),
});

export const dictionaryRoutes: FastifyPluginAsyncZod<{ shelf: Shelf }> = async (app, { shelf }) => {
  app.get(
    '/health',
    {
      schema: {
        summary: '200 once the library can be searched',
        response: replies(z.object({ version: z.string() })),
      },
    },
    async () => ({ version: shelf.library.summary.version }),
  );

  app.get(
    '/library',
    { schema: { summary: 'What the library holds and lacks', response: replies(LibraryStatus) } },
    async () => {
      const { library, building } = shelf;
      const { version, missing, historical, typeface, featured } = library.summary;
      return {
        version,
        building,
        missing,
        historical,
        typeface,
        featured: library.glyphsAt(featured, 'vector'),
      };
    },
  );

  app.get(
    '/glyphs',
    { schema: { summary: 'Look up one character', querystring: Question, response: replies(GlyphPage) } },
    async ({ query }) => lookUp(shelf.library, query),
  );

  app.get(
    '/glyphs/:id',
    { schema: { summary: 'One glyph', params: ById, response: replies(Glyph) } },
    async ({ params }) => found(shelf.library.glyph(params.id), 'glyph'),
  );
};
