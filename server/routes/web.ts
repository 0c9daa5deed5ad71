import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import fs from 'node:fs';
import { found } from '../errors';
import { IMMUTABLE } from './shared';

const HASHED = /[.-][0-9a-f]{32}[.@]/;

/** The browser app. Its own addresses, such as /glyph/ID, all load index.html. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  // The first start serves the API while the app is still being bundled into this folder.
  fs.mkdirSync(root, { recursive: true });
  await app.register(files, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) => reply.setHeader('cache-control', HASHED.test(file) ? IMMUTABLE : 'no-cache'),
  });
  app.setNotFoundHandler((request, reply) =>
    request.method === 'GET' && request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : found(null, 'address'),
  );
}
