/** Why a request failed. Only a refusal is sure to fail again. */
export type Failure =
  { kind: 'offline' | 'timeout' | 'server' | 'bad-data' } | { kind: 'refused'; status: number };

const kindOf = (error: unknown) => (error as Partial<Failure> | undefined)?.kind;

export const isUnreachable = (error: unknown) => kindOf(error) === 'offline' || kindOf(error) === 'timeout';

export const isRefusal = (error: unknown) => kindOf(error) === 'refused';

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
