import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../../scripts/course/paths.js';
import { LEFT_OUT_ON_WEB } from '../../src/config/leftOutOnWeb.cjs';
import { licences } from '../../src/content/generated/licences.js';

test('each pattern of LEFT_OUT_ON_WEB still matches a file of its library', () => {
  const files = ['@react-navigation', 'react-native-web', 'react-native-reanimated', 'react-native-screens']
    .map((name) => join(ROOT, 'node_modules', name))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)));
  for (const [pattern] of LEFT_OUT_ON_WEB)
    assert.ok(
      files.some((file) => pattern.test(file)),
      `${pattern}`,
    );
});

test('the lint refuses a reassigned export', async () => {
  const code =
    'export let a = 1; let b; let c; export { b }; export function f(d) { a += 1; b = 2; c = 3; d = c; return d; }';
  const [{ messages }] = await new ESLint({ cwd: ROOT }).lintText(code, { filePath: 'src/domain/sample.js' });
  const named = messages.filter(({ ruleId }) => ruleId === 'own/constant-exports').map(({ message }) => message[0]);
  assert.deepEqual(named, ['a', 'b']);
});

test('the app holds the licence texts of its fonts and libraries', () => {
  const wanted = {
    '@expo-google-fonts/nunito': /SIL OPEN FONT LICENSE/i,
    '@mathjax/src': /Apache License/,
    'canvaskit-wasm': /Redistribution and use/,
    'react-native-web': /Permission is hereby granted/,
    'workbox-core': /Permission is hereby granted/,
  };
  for (const [name, words] of Object.entries(wanted))
    assert.ok(
      licences.some(({ names, text }) => names.split(', ').includes(name) && words.test(text)),
      name,
    );
});
