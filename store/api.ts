import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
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

export async function readJson(path: string): Promise<unknown> {
  return JSON.parse((await files.readText(path)) ?? 'null');
}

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
  const kept = keepAt && failure.kind !== 'refused' && (await readJson(keepAt).catch(() => null));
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
