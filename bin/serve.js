#!/usr/bin/env node
// Serves the built web app and its website on localhost.
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const USAGE = `Usage: math-lessons-quiz [--port <number>] [--folder <path>]

  --port    The port on localhost, 8080 by default
  --folder  The web build to serve, this package's dist/ by default`;

function fail(message) {
  console.error(message);
  process.exit(1);
}

function readOptions() {
  const options = {
    port: { type: 'string', default: '8080' },
    folder: { type: 'string', default: fileURLToPath(new URL('../dist', import.meta.url)) },
    help: { type: 'boolean', short: 'h' },
  };
  try {
    return parseArgs({ options }).values;
  } catch ({ message }) {
    return fail(`${message.split('\n')[0]}\n${USAGE}`);
  }
}

const { port, folder, help } = readOptions();
if (help) {
  console.log(USAGE);
  process.exit();
}
if (!/^\d+$/.test(port) || Number(port) > 65535) fail(`--port takes a number up to 65535, not "${port}".`);
if (!existsSync(`${folder}/index.html`)) fail(`There is no web build in ${folder}. Run: npm run build:web`);

const missingPage = existsSync(`${folder}/site/404.html`) ? readFileSync(`${folder}/site/404.html`) : 'Not found';
const serveFile = sirv(folder, {
  single: true,
  etag: true,
  brotli: true,
  gzip: true,
  ignores: ['^/site/', '^/assets/', '^/_expo/'],
  setHeaders: (response, path) =>
    response.setHeader('Cache-Control', /^\/(assets|skia)\//.test(path) ? 'max-age=31536000, immutable' : 'no-cache'),
  onNoMatch: (_, response) => response.writeHead(404, { 'Content-Type': 'text/html;charset=utf-8' }).end(missingPage),
});

const server = createServer((request, response) => {
  // sirv throws on a backward range and misreads the rarer forms. HTTP lets a server answer those with the whole file.
  const [, first, last] = request.headers.range?.match(/^bytes=(\d+)-([1-9]\d*)?$/) ?? [];
  if (!first || Number(first) > Number(last)) delete request.headers.range;
  serveFile(request, response);
});
server.on('error', (error) => fail(`Cannot serve on port ${port}: ${error.message}. Choose another with --port.`));
server.listen(Number(port), 'localhost', () =>
  console.log(`Maths avec Théo: http://localhost:${server.address().port}`),
);
