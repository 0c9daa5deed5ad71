import { backendUrl } from './backend';
import { files } from './files';

const TIMEOUT_MS = 30_000;

/** Stores one of the backend's images, and gives its size in bytes. */
export async function downloadImage(url: string, path: string): Promise<number> {
  const reply = await fetch(backendUrl(url), { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}`);
  const bytes = new Uint8Array(await reply.arrayBuffer());
  await files.write(path, bytes);
  return bytes.length;
}
