import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import fastify, { type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../package.json';
import type { Config } from './config';
import { answerError } from './errors';
import { frameRoutes } from './frame/routes';
import type { Shelf } from './library/shelf';
import { assetRoutes } from './routes/assets';
import { dictionaryRoutes } from './routes/dictionary';
import { imageRoutes } from './routes/images';
import { rubbingRoutes } from './routes/rubbings';
import { serveWebApp } from './routes/web';

/** Outlines are digits with few repeats: higher levels cost three times as much, and save a tenth. */
export const COMPRESSION = {
  encodings: ['gzip' as const],
  zlibOptions: { level: 1, chunkSize: 128 * 1024 },
  // A look-up then leaves in one write, so a replica that is killed never sends half of one.
  syncThreshold: 512 * 1024,
};

/** A log names the route alone: an address holds what the user looked up. */
const logged = ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url });

export async function buildApp(config: Config, shelf: Shelf) {
  const app = fastify({
    logger: { level: config.logLevel, serializers: { req: logged } },
    trustProxy: config.trustedProxies,
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 200 },
  });
  // Replies are held to their schemas by the type checker, not again at every request.
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(() => JSON.stringify)
    .setErrorHandler(answerError);
  app.addHook('onClose', () => shelf.close());

  await app.register(cors);
  await app.register(compress, { ...COMPRESSION, globalDecompression: false });
  await app.register(swagger, {
    openapi: { info: { title: 'Calligraphy Dictionary', version } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  for (const routes of [dictionaryRoutes, rubbingRoutes, imageRoutes]) await app.register(routes, { shelf });
  await app.register(assetRoutes);
  await app.register(frameRoutes, { errorMode: config.frameErrorMode });
  await serveWebApp(app, config.webDir);
  return app;
}
