import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const root = path.join(__dirname, '..');
const dist = path.join(root, 'dist');
const STAMP = '.sources-hash';
const SOURCES = ['app', 'components', 'store', 'public', 'assets/fonts', 'assets/brand'];

async function filesUnder(folder: string): Promise<string[]> {
  const entries = await fs.readdir(folder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) => (entry.isFile() ? path.join(entry.parentPath, entry.name) : [])).sort();
}

async function hashOfSources(): Promise<string> {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_API_URL ?? '');
  const trees = await Promise.all(SOURCES.map((folder) => filesUnder(path.join(root, folder))));
  for (const file of [...trees.flat(), __filename, `${root}/app.config.ts`, `${root}/package-lock.json`]) {
    hash.update(path.relative(root, file)).update(await fs.readFile(file));
  }
  return hash.digest('hex');
}

/** The app opens offline from the precache. Skia's 8 MB wait until the Frame tab asks for them. */
async function writeServiceWorker(folder: string) {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/**/*.{js,css}', 'assets/**/*.ttf', 'favicon.ico'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10_000_000,
    swDest: path.join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [
      /^\/(health|library|glyphs|calligraph?ers|works|daily|assets|images|openapi\.json)\b/,
    ],
    runtimeCaching: [
      { urlPattern: /\.wasm$/, handler: 'StaleWhileRevalidate', options: { cacheName: 'skia' } },
      {
        urlPattern: ({ request }) => request.destination === 'image',
        handler: 'CacheFirst',
        options: { cacheName: 'images', expiration: { maxEntries: 3000, purgeOnQuotaError: true } },
      },
    ],
  });
}

async function compress(file: string) {
  const bytes = await fs.readFile(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 6 };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
}

/** Builds the browser app into dist/, unless what is there was built from the same sources. */
export async function buildWeb(): Promise<void> {
  const hash = await hashOfSources();
  if ((await fs.readFile(path.join(dist, STAMP), 'utf8').catch(() => null)) === hash) return;

  console.log('Building the browser app. The first time takes a minute or two.');
  const next = path.join(root, 'out', 'web');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', next],
    { cwd: root, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  await fs.copyFile(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(next, 'canvaskit.wasm'),
  );
  await writeServiceWorker(next);
  await Promise.all(
    (await filesUnder(next)).filter((file) => /\.(js|css|ttf|wasm)$/.test(file)).map(compress),
  );
  await fs.writeFile(path.join(next, STAMP), hash);
  await fs.rm(dist, { recursive: true, force: true });
  await fs.rename(next, dist);
}
