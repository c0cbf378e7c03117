// Prints two versions of each question of a chapter without their keys, then marks a second solver's answers.
import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';
import { readSoundChapter } from './readChapter.js';
import { oddestFirst } from './versions/oddest.js';
import { choicesOf, questionsOf } from './walk.js';

const LETTERS = 'ABCD';
const {
  values: options,
  positionals: [id, ...letters],
} = parseArgs({ allowPositionals: true, options: { read: { type: 'boolean' }, rest: { type: 'boolean' } } });

/** The oddest draw, and the oddest of another template or case if there is one. */
function twoOf([oddest, ...others]) {
  const differing = (field) => others.find(({ draw }) => draw[field] !== oddest.draw[field]);
  return [oddest, differing('template') ?? differing('case') ?? others.at(-1)].filter(Boolean);
}

/** One version of each template and case that those two leave out. */
function restOf(versions) {
  const ordered = [...twoOf(versions), ...versions];
  const kinds = ordered.map(({ draw }) => `${draw.template}.${draw.case}`);
  return ordered.filter((_, index) => index >= 2 && kinds.indexOf(kinds[index]) === index);
}

const digest = (text) => createHash('sha1').update(text).digest('hex');
const versions = questionsOf(readSoundChapter(id)).flatMap(({ quiz, question }) =>
  (options.rest ? restOf : twoOf)(oddestFirst(question)).map((version) => {
    const shuffled = choicesOf(version).sort((a, b) =>
      digest(version.label + a).localeCompare(digest(version.label + b)),
    );
    return { ...version, quiz, shuffled, key: LETTERS[shuffled.indexOf(version.right)] };
  }),
);

function mark(given) {
  const disputed = versions.flatMap((version, index) => (given[index] === version.key ? [] : { ...version, index }));
  for (const { index, quiz, label, key } of disputed) console.log(`Q${index + 1}, ${quiz} ${label}: the key is ${key}`);
  console.log(`${id}: ${versions.length - disputed.length} of ${versions.length} agree`);
}

function printBlind({ prompt, figure, shuffled }, index) {
  console.log(`Q${index + 1}. ${prompt}${figure ? `\n[figure ${figure}]` : ''}`);
  console.log(`${shuffled.map((choice, rank) => `${LETTERS[rank]}) ${choice}`).join('  ')}\n`);
}

function printWhole({ quiz, label, prompt, right, wrong, explanation }) {
  const mistakes = wrong.map(({ choice, mistake }) => `✗ ${choice} → ${mistake}`);
  console.log([`# ${quiz} ${label}`, prompt, `✓ ${right} → ${explanation}`, ...mistakes, ''].join('\n'));
}

if (letters.length)
  mark(
    letters
      .join('')
      .toUpperCase()
      .replace(/[^A-D?]/g, ''),
  );
else versions.forEach(options.read ? printWhole : printBlind);
