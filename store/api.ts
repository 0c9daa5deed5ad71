import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import type { Failure } from './model/failure';
import { backendUrl } from './services/backend';
import { files } from './services/files';

const TIMEOUT_MS = 8000;

export interface Request extends FetchArgs {
  /** A file that keeps the reply, and stands in for it when the backend is out of reach. */
  keepAt?: string;
}

const send = fetchBaseQuery({ baseUrl: backendUrl(''), timeout: TIMEOUT_MS });

function failureOf(error: FetchBaseQueryError): Failure {
  if (error.status === 'FETCH_ERROR') return { kind: 'offline' };
  if (error.status === 'TIMEOUT_ERROR') return { kind: 'timeout' };
  const status = error.status === 'PARSING_ERROR' ? error.originalStatus : Number(error.status);
  if (status >= 500) return { kind: 'server' };
  return status >= 400 ? { kind: 'refused', status } : { kind: 'bad-data' };
}

/** A kept copy of something from the backend. One that is missing or damaged is undefined, and is asked for again. */
export const readJson = <Value>(path: string, schema: z.ZodType<Value>): Promise<Value | undefined> =>
  files
    .readText(path)
    .then((text) => (text === null ? undefined : schema.parse(JSON.parse(text))))
    .catch(() => undefined);

const baseQuery: BaseQueryFn<Request, unknown, Failure> = async (
  { keepAt, ...request },
  context,
  options,
) => {
  const { data, error } = await send(request, context, options);
  if (!error) {
    // After the reply is drawn. A copy that cannot be kept costs nothing that the user saved.
    if (keepAt) setTimeout(() => files.write(keepAt, JSON.stringify(data)).catch(() => {}), 100);
    return { data };
  }
  const failure = failureOf(error);
  const kept = keepAt && failure.kind !== 'refused' && (await readJson(keepAt, z.unknown()));
  return kept ? { data: kept } : { error: failure };
};

/** Each part of the app injects its own endpoints. All that comes from the library carries the tag. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Library'],
  refetchOnReconnect: true,
  catchSchemaFailure: (): Failure => ({ kind: 'bad-data' }),
  endpoints: () => ({}),
});
