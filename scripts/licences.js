// Gathers the licence texts of the fonts and libraries that the builds hold.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './course/paths.js';

// Expo and React Native depend on these to build and to test, not to run.
const TOOLING =
  /^(@expo\/(cli|config|devtools|env|fingerprint|image-utils|metro$|metro-config|prebuild)|@react-native\/(codegen|community|gradle)|@types|@?jest|babel-|metro-source|glob$|yargs$|commander$)/;
const IN_THE_SERVICE_WORKER = ['workbox-core'];

const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');

function shippedFolders(folder, names, found = new Set()) {
  for (const name of names.filter((each) => !TOOLING.test(each))) {
    const place = [folder, '']
      .map((base) => join(base, 'node_modules', name))
      .find((path) => existsSync(join(ROOT, path)));
    if (!place || found.has(place)) continue;
    shippedFolders(place, Object.keys(JSON.parse(read(place, 'package.json')).dependencies ?? {}), found.add(place));
  }
  return found;
}

const unwrapped = (text) =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=*_]{8,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n\n');

/** `{ names, text }` for each different text. A package that ships none is listed under the name of its licence. */
export function gatherLicences() {
  const direct = Object.keys(JSON.parse(read('package.json')).dependencies);
  const byText = new Map();
  for (const folder of shippedFolders('', [...direct, ...IN_THE_SERVICE_WORKER])) {
    const { name, license } = JSON.parse(read(folder, 'package.json'));
    const files = readdirSync(join(ROOT, folder)).filter((file) => /^(licen[sc]e|notice)/i.test(file));
    for (const text of files.length ? files.map((file) => unwrapped(read(folder, file))) : [`${license} licence.`])
      byText.set(text, (byText.get(text) ?? new Set()).add(name));
  }
  return [...byText].map(([text, names]) => ({ names: [...names].join(', '), text }));
}
