// Writes the web app and its website to dist/, with a service worker that keeps the app for offline use.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { ROOT } from './course/paths.js';
import { exportWeb, WEB_APP_ENV } from './runExpo.js';

const dist = join(ROOT, 'dist');

exportWeb({ env: WEB_APP_ENV });

const { count, size, warnings } = await generateSW({
  swDest: join(dist, 'sw.js'),
  globDirectory: dist,
  globPatterns: ['**/*'],
  globIgnores: ['site/**', 'metadata.json'],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 16e6,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/site\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length) throw new Error(warnings.join('\n'));
console.log(`Wrote dist/. The app keeps ${count} files, ${(size / 1e6).toFixed(1)} MB, for offline use.`);
