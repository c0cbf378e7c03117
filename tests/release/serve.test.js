import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../../scripts/course/paths.js';

const SERVE = join(ROOT, 'bin/serve.js');

test('a wrong option gets a message and no stack trace', () => {
  for (const [words, code] of Object.entries({
    '--help': 0,
    '--port': 1,
    '--port -1': 1,
    '--port x': 1,
    '--prot 1': 1,
  })) {
    const { status, output } = spawnSync(process.execPath, [SERVE, ...words.split(' ')]);
    assert.equal(status, code, words);
    assert.match(output.join(''), /--port/);
    assert.doesNotMatch(output.join(''), /^ +at /m);
  }
});

test('the server compresses, survives any range, and explains a wrong address', async (context) => {
  const server = spawn(process.execPath, [SERVE, '--port', '0']);
  context.after(() => server.kill());
  const [origin] = String(await once(server.stdout, 'data')).match(/http\S+/);

  const statuses = {
    '5-1': 200,
    '-5': 200,
    '0-0': 200,
    x: 200,
    '1-2,4-5': 200,
    '99999999-': 416,
    '1-5': 206,
    '1-': 206,
  };
  for (const [range, status] of Object.entries(statuses))
    assert.equal((await fetch(origin, { headers: { range: `bytes=${range}` } })).status, status, range);

  const [script] = (await (await fetch(origin)).text()).match(/\/_expo[^"]+index[^"]+/);
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await fetch(origin + script, { method: 'HEAD', headers: { 'accept-encoding': encoding } });
    assert.equal(headers.get('content-encoding'), encoding);
  }

  const missing = await fetch(`${origin}/site/nulle-part`);
  assert.equal(missing.status, 404);
  assert.match(await missing.text(), /Page introuvable/);
});
