#!/usr/bin/env node
// Serves the built web app and its website on localhost.
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

function fail(message) {
  console.error(message);
  process.exit(1);
}

const { port, folder } = parseArgs({
  options: {
    port: { type: 'string', default: '8080' },
    folder: { type: 'string', default: fileURLToPath(new URL('../dist', import.meta.url)) },
  },
}).values;

if (!/^\d+$/.test(port) || Number(port) > 65535) fail(`--port takes a number up to 65535, not "${port}".`);
if (!existsSync(`${folder}/index.html`)) fail(`There is no web build in ${folder}. Run: npm run build:web`);

const server = createServer(sirv(folder, { single: true, etag: true, ignores: ['^/site/', '^/assets/', '^/_expo/'] }));
server.on('error', (error) => fail(`Cannot serve on port ${port}: ${error.message}. Choose another with --port.`));
server.listen(Number(port), 'localhost', () =>
  console.log(`Maths avec Théo: http://localhost:${server.address().port}`),
);
