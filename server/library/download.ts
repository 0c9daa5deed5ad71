import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import retry, { AbortError } from 'p-retry';

const TIMEOUT_MS = 120_000;
const USER_AGENT = 'calligraphy-dictionary';

export const sha256Of = (bytes: Uint8Array | string): string =>
  createHash('sha256').update(bytes).digest('hex');

export class HostUnreachable extends Error {}

/** An answer that asking again will not change. */
export class Gone extends Error {}

/** Fetches and reads an address, trying again after a failure that may pass, and as late as the server asks. */
export function patiently<Result>(
  url: string,
  read: (reply: Response) => Promise<Result>,
  headers = (): Record<string, string> => ({}),
) {
  return retry(
    async () => {
      const reply = await fetch(url, {
        headers: { 'user-agent': USER_AGENT, ...headers() },
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => {
        throw new HostUnreachable(`${new URL(url).host} cannot be reached`);
      });
      if (reply.ok || reply.status === 416) {
        return read(reply).catch((error: Error) => Promise.reject(new Error(`${url}: ${error.message}`)));
      }
      await reply.body?.cancel();
      const failure = `${url} answered ${reply.status}`;
      if (reply.status < 500 && reply.status !== 429) throw new AbortError(new Gone(failure));
      const seconds = Math.min(60, Number(reply.headers.get('retry-after')) || 0);
      await new Promise((resume) => setTimeout(resume, 1000 * seconds));
      throw new Error(failure);
    },
    { retries: 3, minTimeout: 200 },
  );
}

/** Downloads a file unless it is there, going on from where an earlier try stopped. */
export async function download(url: string, file: string, sha256?: string): Promise<void> {
  if (fs.existsSync(file)) return;
  const part = `${file}.part`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  await patiently(
    url,
    async ({ status, body }) => {
      if (status !== 416 && body)
        await pipeline(body, fs.createWriteStream(part, { flags: status === 206 ? 'a' : 'w' }));
      if (sha256 && sha256Of(fs.readFileSync(part)) !== sha256) {
        fs.rmSync(part);
        throw new Error('its SHA-256 is not the pinned one');
      }
      fs.renameSync(part, file);
    },
    (): Record<string, string> => (fs.existsSync(part) ? { range: `bytes=${fs.statSync(part).size}-` } : {}),
  );
}
