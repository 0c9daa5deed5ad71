import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

/** Something that the caller is told about in full. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value === null || value === undefined) throw new Refusal(404, 'not_found', `There is no such ${what}.`);
  return value;
}

export const messageOf = (error: unknown): string => String((error as Error | undefined)?.message ?? error);

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const status = error.statusCode ?? 500;
  if (error instanceof Refusal) return reply.code(status).send({ code: error.code, message: error.message });
  if (status < 500) {
    return reply
      .code(status)
      .send({ code: STATUS_CODES[status]?.toLowerCase().replaceAll(' ', '_'), message: error.message });
  }
  request.log.error(error);
  return reply.code(500).send({ code: 'server_error', message: 'The server had a problem.' });
}
