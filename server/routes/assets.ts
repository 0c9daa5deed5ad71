import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { listOf, wholeList } from '../../store/model/api';
import { AssetKind, CATALOGUE, FrameAsset } from '../../store/model/mount/catalogue';
import { PROJECT_ROOT } from '../config';
import { found } from '../errors';
import { sha256Of } from '../library/download';
import { blankable, IMMUTABLE, replies } from './shared';

export const previewFile = (kind: AssetKind, id: string) =>
  path.join(PROJECT_ROOT, 'assets', 'previews', `${kind}-${id}.webp`);

export const assetRoutes: FastifyPluginAsyncZod = async (app) => {
  const served = new Map<string, { type: string; content: Buffer | string }>();
  function addressOf(content: Buffer | string, extension: string, type: string) {
    const name = `${sha256Of(content).slice(0, 20)}.${extension}`;
    served.set(name, { type, content });
    return `/assets/files/${name}`;
  }
  const assets = AssetKind.options.flatMap((kind) =>
    CATALOGUE[kind].map((item): FrameAsset => ({
      id: item.id,
      kind,
      name: item.names.hant,
      names: item.names,
      isVip: item.isVip,
      assetUrl: addressOf(JSON.stringify(item), 'json', 'application/json'),
      previewUrl: addressOf(fs.readFileSync(previewFile(kind, item.id)), 'webp', 'image/webp'),
    })),
  );

  app.get(
    '/assets',
    {
      schema: {
        summary: 'Frames, mats and filters',
        querystring: z.object({ kind: blankable(AssetKind.optional()) }),
        response: replies(listOf(FrameAsset)),
      },
    },
    async ({ query }) => wholeList(assets.filter(({ kind }) => !query.kind || kind === query.kind)),
  );

  app.get(
    '/assets/files/:name',
    { schema: { summary: 'A recipe or its preview', params: z.object({ name: z.string() }) } },
    async ({ params }, reply) => {
      const { type, content } = found(served.get(params.name), 'file');
      return reply.type(type).header('cache-control', IMMUTABLE).send(content);
    },
  );
};
