import { files } from './files';

const DOWNLOAD_STARTS_WITHIN_MS = 10_000;

async function fileOf(path: string, name: string): Promise<File> {
  const blob = await files.blob(path);
  if (!blob) throw new Error(`There is no file at ${path}`);
  return new File([blob], `${name}.png`, { type: 'image/png' });
}

/** A browser's photo library is its downloads. */
export async function savePicture(path: string, name: string): Promise<'saved' | 'denied'> {
  const file = await fileOf(path, name);
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  return 'saved';
}

export async function sharePicture(path: string, name: string): Promise<void> {
  const shared = { files: [await fileOf(path, name)] };
  // The share sheet rejects when it is dismissed.
  await (navigator.canShare?.(shared) ? navigator.share(shared).catch(() => {}) : savePicture(path, name));
}
