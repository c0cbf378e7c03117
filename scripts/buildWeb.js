// Writes the web app and its website to dist/: compressed, installable, and with what keeps it for offline use.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { gradeOfChapter } from '../src/config/course.js';
import { bytesOf } from '../src/domain/offline/plan.js';
import { ROOT } from './course/paths.js';
import { exportWeb, WEB_APP_ENV } from './runExpo.js';
import { compress } from './web/compress.js';
import { makeInstallable } from './web/installable.js';
import { writeServiceWorker } from './web/serviceWorker.js';

const dist = join(ROOT, 'dist');
const KINDS = { js: 'text', webp: 'figure', mp3: 'voice' };

const md5 = (data) => createHash('md5').update(data).digest('hex');
const megabytes = (files) => (bytesOf(files) / 1e6).toFixed(1);

// Expo leaves the addresses of the scripts that a script loads out of the hash in its name.
const nameTellsContent = (url, data) => /[.-][0-9a-f]{32}[.@]|^\/skia\//.test(url) && !data.includes('/_expo/static/');

/** A file of a grade is a CourseFile of src/domain/offline/plan.js. The others are the shell. */
async function describe(url) {
  const bytes = await compress(join(dist, url));
  const grade = url.split('/').map(gradeOfChapter).find(Boolean);
  if (grade) return { url, bytes, gradeCode: grade.code, kind: KINDS[url.split('.').at(-1)] };
  const data = readFileSync(join(dist, url));
  return { url, bytes, revision: nameTellsContent(url, data) ? undefined : md5(data) };
}

function addToHead(tags) {
  const page = join(dist, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${tags}</head>`));
}

exportWeb({ env: WEB_APP_ENV });
addToHead(await makeInstallable(dist));

const urls = readdirSync(dist, { recursive: true })
  .map((path) => `/${path.replaceAll(sep, '/')}`)
  .filter((url) => !/^\/(site\/|metadata\.json)/.test(url) && statSync(join(dist, url)).isFile());
const all = await Promise.all(urls.sort().map(describe));
const [files, shell] = [all.filter(({ gradeCode }) => gradeCode), all.filter(({ gradeCode }) => !gradeCode)];

const listing = `/listing-${md5(JSON.stringify(all))}.json`;
writeFileSync(join(dist, listing), JSON.stringify({ shellBytes: bytesOf(shell), files }));
writeFileSync(join(dist, 'latest.json'), JSON.stringify({ listing }));
addToHead(`<meta name="listing" content="${listing}">`);
await writeServiceWorker(dist, [
  ...shell.filter(({ url }) => url !== '/index.html'),
  ...(await Promise.all(['/index.html', listing].map(describe))),
]);

const sizes = Object.values(KINDS).map((kind) => `${kind} ${megabytes(files.filter((file) => file.kind === kind))}`);
console.log(`Wrote dist/. In MB as sent: shell ${megabytes(shell)}, ${sizes.join(', ')}.`);
