import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const PROJECT_ROOT = path.join(__dirname, '..');
const SHARED_PACKS = path.join(PROJECT_ROOT, '..', 'shared', 'library');

const Folder = z.string().transform((folder) => path.resolve(folder));

const Environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: Folder.prefault('data'),
  LIBRARY_PACKS: Folder.refine(existsSync, 'There is no such folder').optional(),
  LIBRARY_DOWNLOAD: z.stringbool().default(true),
  WEB_DIR: Folder.default(path.join(PROJECT_ROOT, 'dist')),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  TRUSTED_PROXIES: z.string().optional(),
  FRAME_ERROR_MODE: z.stringbool().default(false),
});

export function readConfig(environment: Record<string, string | undefined> = process.env) {
  const { data, error } = Environment.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (error) throw new Error(`A setting is wrong.\n${z.prettifyError(error)}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    packsDir: data.LIBRARY_PACKS ?? (existsSync(SHARED_PACKS) ? SHARED_PACKS : null),
    shippedPacksDir: path.join(PROJECT_ROOT, 'assets', 'packs') as string | null,
    /** Limits the built-in typefaces to these characters; tests use it to build quickly. */
    typefaceChars: null as string | null,
    download: data.LIBRARY_DOWNLOAD,
    webDir: data.WEB_DIR,
    logLevel: data.LOG_LEVEL,
    trustedProxies: data.TRUSTED_PROXIES,
    frameErrorMode: data.FRAME_ERROR_MODE,
  };
}

export type Config = ReturnType<typeof readConfig>;
