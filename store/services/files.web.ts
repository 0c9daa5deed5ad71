import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { StorageFullError } from '../model/failure';
import type { Files } from './files.types';

const database = createStore('calligraphy-dictionary', 'files');

const TYPES: Record<string, string> = { png: 'image/png', jpg: 'image/jpeg' };

/** Every key under a folder: `0` is the character after `/`. */
const under = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

async function put(path: string, content: BlobPart) {
  try {
    await set(path, new Blob([content], { type: TYPES[path.split('.').pop() ?? ''] }), database);
  } catch (error) {
    throw error instanceof Error && error.name === 'QuotaExceededError' ? new StorageFullError() : error;
  }
}

async function ifThere<Result>(path: string, read: (blob: Blob) => Result | Promise<Result>) {
  const blob = await get<Blob>(path, database);
  return blob ? read(blob) : null;
}

export const files: Files = {
  write: (path, content) => put(path, content as BlobPart),
  readText: (path) => ifThere(path, (blob) => blob.text()),
  readBytes: (path) => ifThere(path, async (blob) => new Uint8Array(await blob.arrayBuffer())),
  blob: (path) => ifThere(path, (blob) => blob),
  size: (path) => ifThere(path, (blob) => blob.size),
  uri: (path) => ifThere(path, URL.createObjectURL),
  release: (uri) => URL.revokeObjectURL(uri),
  copyIn: async (uri, path) => put(path, await (await fetch(uri)).blob()),
  async copy(from, to) {
    const blob = await get<Blob>(from, database);
    if (!blob) throw new Error(`There is no file at ${from}`);
    await put(to, blob);
  },
  async list(folder) {
    const paths = await database('readonly', (store) => promisifyRequest(store.getAllKeys(under(folder))));
    return [
      ...new Set(
        paths.map((path) =>
          String(path)
            .slice(folder.length + 1)
            .replace(/\/.*/, ''),
        ),
      ),
    ];
  },
  async remove(path) {
    await Promise.all([del(path, database), del(under(path) as unknown as IDBValidKey, database)]);
  },
};
