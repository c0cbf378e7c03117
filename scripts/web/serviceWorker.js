import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { COURSE_CACHE } from '../../src/config/offline.js';

/** The worker stores the `shell` when it is installed, and answers for the course from the cache that the app fills. */
export async function writeServiceWorker(dist, shell) {
  const { warnings } = await generateSW({
    swDest: join(dist, 'sw.js'),
    // Workbox ignores the entries below unless it has a folder to look in.
    globDirectory: dist,
    globPatterns: [],
    // Without a revision, a file that the page has just loaded comes from the browser's cache, and not a second time.
    additionalManifestEntries: shell.map(({ url, revision = null }) => ({ url, revision })),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/site\//],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo|assets)\//,
        handler: 'CacheFirst',
        options: {
          cacheName: COURSE_CACHE,
          matchOptions: { ignoreVary: true },
          rangeRequests: true,
          // Many hosts answer an unknown address with the app's page.
          plugins: [
            {
              cacheWillUpdate: ({ response }) =>
                response.status === 200 && !/html/.test(response.headers.get('content-type')) ? response : null,
            },
          ],
        },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
