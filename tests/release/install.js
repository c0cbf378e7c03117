// Installs the committed project outside the checkout, as a user would, and asks the served app for its pages.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/course/paths.js';

const npm = (words, cwd) =>
  execSync(`npm ${words}`, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();

const SOURCES = {
  'npm pack': (folder) => join(folder, npm(`pack --silent --pack-destination "${folder}"`, ROOT).split('\n').at(-1)),
  'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

for (const [name, sourceIn] of Object.entries(SOURCES)) {
  test(`installed from ${name}, one command serves the app and its website`, async (context) => {
    const folder = mkdtempSync(join(tmpdir(), 'installed-'));
    writeFileSync(join(folder, 'package.json'), '{}');
    npm(`install "${sourceIn(folder)}"`, folder);

    const server = spawn(join(folder, 'node_modules/.bin/math-lessons-quiz'), ['--port', '0']);
    context.after(() => {
      server.kill();
      rmSync(folder, { recursive: true });
    });
    const [origin] = String(await once(server.stdout, 'data')).match(/http\S+/);
    const textAt = async (path) => (await fetch(new URL(path, origin))).text();

    assert.match(await textAt('/chapter/4e-pythagore'), /<title>Maths avec Théo/);
    assert.match(await textAt('/site/4e-pythagore/fiche.html'), /Théorème de Pythagore/);
    const shell = [...(await textAt('/sw.js')).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
    const [, listing] = (await textAt('/')).match(/name="listing" content="([^"]+)"/);
    const course = JSON.parse(await textAt(listing)).files.map(({ url }) => url);
    assert.ok(shell.length > 10 && course.length > 1000);
    const files = [...shell, ...course];
    for (const path of files) assert.equal((await fetch(new URL(path, origin), { method: 'HEAD' })).status, 200, path);
  });
}
