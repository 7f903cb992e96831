// Builds the browser app into dist/, with the service worker that reopens it offline.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, exportApp } from './exportApp.mjs';

const DIST = join(APP_FOLDER, 'dist');
const COMPRESSIBLE = /\.(html|js|css|wasm|ttf|ico|webmanifest)$/;
const ENCODERS = {
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  gz: promisify(gzip),
};

const precompress = async (file) => {
  const bytes = await readFile(file);
  for (const [extension, encode] of Object.entries(ENCODERS))
    await writeFile(`${file}.${extension}`, await encode(bytes));
};

exportApp(['web'], DIST);

const { warnings } = await generateSW({
  swDest: join(DIST, 'sw.js'),
  globDirectory: DIST,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,webmanifest}'],
  // Fonts and SQLite are exported under a node_modules path, which Workbox ignores by default.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
  // Files named by their hash come from the HTTP cache, so a first visit downloads them once.
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/(^\/api|\/verify)(\/|\?|$)/],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A file that Workbox skips would only show as a blank page offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const files = await readdir(DIST, { recursive: true });
await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(DIST, file))));
