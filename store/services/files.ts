import { nanoid } from '@reduxjs/toolkit';
import { Directory, File, Paths } from 'expo-file-system';
import { StorageFullError } from '../model/failure';
import type { Files } from './files.types';

/** Left free for the system and for the records that describe the files. */
const HEADROOM_BYTES = 5_000_000;

const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);

async function ifThere<Result>(path: string, read: (file: File) => Result | Promise<Result>) {
  const file = fileAt(path);
  return file.exists ? read(file) : null;
}

/** Fills a scratch file and moves it into place, so that a kill leaves no half of a file. */
async function put(path: string, bytes: number, fill: (scratch: File) => void | Promise<void>) {
  if (Paths.availableDiskSpace < bytes + HEADROOM_BYTES) throw new StorageFullError();
  const scratch = new File(Paths.cache, nanoid());
  await fill(scratch);
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await scratch.move(target, { overwrite: true });
}

const copyTo = (source: File, path: string) => put(path, source.size, (scratch) => source.copy(scratch));

export const files: Files = {
  write: (path, content) => put(path, content.length, (scratch) => scratch.write(content)),
  readText: (path) => ifThere(path, (file) => file.text()),
  readBytes: (path) => ifThere(path, (file) => file.bytes()),
  blob: (path) => ifThere(path, (file) => file),
  size: (path) => ifThere(path, (file) => file.size),
  uri: (path) => ifThere(path, (file) => file.uri),
  release() {},
  copyIn: async (uri, path) => copyTo(new File(uri), path),
  copy: async (from, to) => copyTo(fileAt(from), to),
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },
  async remove(path) {
    const entry = folderAt(path).exists ? folderAt(path) : fileAt(path);
    if (entry.exists) entry.delete();
  },
};
