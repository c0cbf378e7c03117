import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import opentype from 'opentype.js';
import { ROOT } from '../paths.js';
import { typesetOnce } from '../typesetOnce.js';
import { formulasOf, isHeard, proseOf, textsOf } from '../walk.js';

const font = opentype.parse(
  new Uint8Array(readFileSync(join(ROOT, 'node_modules/@expo-google-fonts/nunito/500Medium/Nunito_500Medium.ttf')))
    .buffer,
);

const PROSE_FAULTS = [
  [/[$`]/, 'a $ or a ` is not closed, or $$…$$ is not alone on its line'],
  [/\\[a-zA-Z,]|[\^_]/, 'LaTeX outside a formula'],
  [/!\[\]/, 'a figure must be alone on its line'],
  [/(?<![\d.])\d+\.\d+(?![\d.]*\.\d)/, 'a decimal point: French writes a comma'],
  [/(^|[\s(])-\d/, 'a negative number goes in a formula, for a true minus sign'],
  [/"/, 'straight quotes: write « »'],
  [/\bévénement/i, 'the programmes spell « évènement »'],
];
const FORMULA_FAULTS = [
  [/\d\.\d/, 'a decimal point: French writes a comma'],
  [/(?<!\\)%/, 'a % must be written \\%'],
];

const faultsIn = (text, faults) =>
  faults.flatMap(([pattern, cause]) => {
    const at = text.search(pattern);
    return at < 0 ? [] : `${cause} (near « ${text.slice(Math.max(0, at - 15), at + 20)} »)`;
  });

export function* proseIsClean(source) {
  const titles = [source.chapter, ...source.lesson].map(({ title }) => ({
    file: 'lesson.yaml',
    item: title,
    prose: title,
  }));
  const texts = textsOf(source).map((text) => ({ ...text, prose: proseOf(text.blocks) }));
  for (const { file, item, prose, text = '' } of [...titles, ...texts]) {
    for (const cause of faultsIn(prose, PROSE_FAULTS)) yield { file, item, cause };
    const missing = [...new Set(prose)].filter((letter) => !font.charToGlyphIndex(letter));
    if (missing.length)
      yield { file, item, cause: `the font has no ${missing.join(' ')}: use a formula or words (1er, 6e)` };
    if (
      text
        .replace(/```[^]*?```|`[^`]+`/g, '')
        .split('\n')
        .some((line) => line.split('**').length % 2 === 0)
    ) {
      yield { file, item, cause: 'a ** is not closed' };
    }
  }
}

export function* formulasAreDrawnAndSaid(source) {
  for (const { file, item, blocks } of textsOf(source)) {
    for (const latex of formulasOf(blocks)) {
      for (const cause of faultsIn(latex, FORMULA_FAULTS)) yield { file, item, cause };
      try {
        typesetOnce(latex);
      } catch (error) {
        yield { file, item, cause: `$${latex}$: ${error.message}` };
      }
    }
  }
}

export function* blocksSuitTheirPlace(source) {
  for (const { file, item, field, blocks } of textsOf(source)) {
    const isSaid = isHeard(source, file.split('.')[0]) && /prompt|explanation/.test(field);
    for (const { kind, rows } of blocks) {
      if (isSaid && /table|listing/.test(kind))
        yield { file, item, cause: `a ${kind} cannot be read aloud: draw it as a figure` };
      if (field === 'choice' && /table|figure/.test(kind))
        yield { file, item, cause: `a choice cannot hold a ${kind}` };
      if (rows?.some((row) => row.length !== rows[0].length))
        yield { file, item, cause: 'table rows differ in length' };
      if (rows?.some(([first]) => /^:?-{2,}/.test(first?.[0]?.value)))
        yield { file, item, cause: 'a table has no rule line' };
    }
  }
}
