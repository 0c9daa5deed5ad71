// What a look-up is measured against: a Fastify route that sends ready-made replies through the same compression.
import compress from '@fastify/compress';
import fastify from 'fastify';
import fs from 'node:fs';
import { COMPRESSION } from '../../server/app';

const replies = JSON.parse(fs.readFileSync(process.argv[2], 'utf8'));
const app = fastify().register(compress, COMPRESSION);
app.after(() =>
  app.get('/glyphs', (request, reply) => reply.type('application/json').send(replies[request.url])),
);
app.listen({ port: 0, host: '127.0.0.1' }).then(console.log);
