// Spoils a copy of a real chapter, one fault at a time, and expects the check to name the file, the item and the cause.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import test from 'node:test';
import { parse, stringify } from 'yaml';
import { checkChapter } from '../../scripts/course/checkChapter.js';
import { placesOf } from '../../scripts/course/paths.js';
import { formatProblem } from '../../scripts/course/readChapter.js';
import { readDraws, writeDraws } from '../../scripts/course/versions/draws.js';

const ID = '6e-fractions';
const FIRST_VERSION = () => 0;
const LAST_VERSION = () => 0.99;

async function problemsAfter(spoil, random) {
  const root = mkdtempSync(join(tmpdir(), 'chapter-'));
  const places = placesOf(ID, root);
  writeFileSync(join(root, 'package.json'), '{"type":"module"}');
  for (const [kind, folder] of Object.entries(placesOf(ID))) cpSync(folder, places[kind], { recursive: true });
  spoil(places);
  const { problems } = await checkChapter(ID, { root, random });
  rmSync(root, { recursive: true });
  return problems.map((problem) => formatProblem(ID, problem)).join('\n');
}

const edit = (file, change) => (places) => {
  const path = join(places.source, file);
  const data = parse(readFileSync(path, 'utf8'), { schema: 'failsafe' });
  change(data);
  writeFileSync(path, stringify(data));
};

const firstItem = (check, right, ...wrong) =>
  edit('test.yaml', ({ questions: [item] }) =>
    Object.assign(item, {
      check,
      unchecked: undefined,
      right,
      wrong: wrong.map((choice) => ({ choice, mistake: 'Une erreur.' })),
    }),
  );

const template = (id, change) => edit('test.versions.yaml', (templates) => [templates[id]].flat().forEach(change));

const everyTemplate = (change) => (places) => {
  for (const quiz of ['practice', 'test'])
    edit(`${quiz}.versions.yaml`, (templates) => Object.values(templates).flat().forEach(change))(places);
};

const draws = (change) => (places) => {
  const all = readDraws(places.source);
  change(all);
  writeDraws(places.source, all);
};

const removeFirst = (kind, ending) => (places) =>
  rmSync(
    join(
      places[kind],
      readdirSync(places[kind]).find((name) => name.endsWith(ending)),
    ),
  );

test('a sound chapter passes', async () => assert.equal(await problemsAfter(() => {}), ''));

const FAULTS = [
  [
    'a template with a wrong key',
    template('tirs-au-panier', (each) => (each.right = '997 tirs')),
    /test\.versions\.yaml: tirs-au-panier v\d+ \(.*\w+ = \d+.*\): the key "997 tirs" disagrees/,
    LAST_VERSION,
  ],
  [
    'a check written from the key’s expression',
    template('tirs-au-panier', (each) => (each.check = `2 \\times ${each.right.match(/<<.+?>>/)[0]} \\div 2`)),
    /tirs-au-panier: the check uses <<.+>>, which the prompt does not show/,
  ],
  ['too few versions', draws((all) => delete all['test.tirs-au-panier'][10]), /has 9 versions, not at least 10/],
  ['two equal versions', draws(({ 'test.tirs-au-panier': each }) => (each[3] = each[2])), /v3 .*: repeats/],
  [
    'released choices in another order',
    edit('test.yaml', ({ questions }) => questions[0].wrong.reverse()),
    /test\.yaml: [\w-]+ v1: its choices were released/,
  ],
  [
    'keys that their length gives away',
    everyTemplate((each) => (each.right += ' très exactement')),
    /taking the longest choice is right \d+ % of the time[^]*taking the longest choice passes it/,
  ],
  [
    'a wrong key',
    firstItem('\\frac{1}{4} + \\frac{1}{4}', '$\\frac{2}{8}$', '$\\frac{1}{2}$', '$1$', '$2$'),
    /test\.yaml: [\w-]+: .*(key|right)/,
  ],
  [
    'two right choices',
    firstItem('\\frac{1}{4} + \\frac{1}{4}', '$\\frac{1}{2}$', '$\\frac{2}{4}$', '$1$', '$2$'),
    /test\.yaml: [\w-]+: .*\\frac\{2\}\{4\}/,
  ],
  [
    'points that miss 20',
    edit('test.yaml', ({ questions }) => (questions[0].points = '9')),
    /test\.yaml: quiz: points add up to 2\d/,
  ],
  [
    'essentials that outgrow a screen',
    edit('chapter.yaml', ({ essentials }) => (essentials[0] = 'À savoir. '.repeat(100))),
    /chapter\.yaml: essentials: has \d+ characters/,
  ],
  [
    'broken LaTeX',
    edit('lesson.yaml', ([section]) => (section.body = 'Voici $\\frac{1}{2$.')),
    /lesson\.yaml: [\w-]+ › body: .*brace/,
  ],
  [
    'a false equality',
    edit('lesson.yaml', ([section]) => (section.tutor = 'Donc $3 \\times 4 = 13$.')),
    /lesson\.yaml: [\w-]+ › tutor: .*13/,
  ],
  [
    'a figure with no source',
    edit('exercises.yaml', ([exercise]) => (exercise.figure = 'absente')),
    /exercises\.yaml: [\w-]+: figures\.js has no figure "absente"/,
  ],
  ['a figure with no image', removeFirst('figures', '.webp'), /figures\.js: [\w-]+: .*missing/],
  ['a missing clip', removeFirst('voice', '.mp3'), /missing/],
  [
    'a clip older than its text',
    edit('practice.yaml', ({ questions }) => (questions[0].prompt += ' Réponds vite.')),
    /older/,
  ],
  [
    'a released id that has gone',
    edit('lesson.yaml', (sections) => (sections.at(-1).id = 'autre')),
    /lesson\.yaml: [\w-]+: this id was released/,
  ],
  [
    'a choice named by its place',
    edit('test.yaml', ({ questions }) => (questions[0].explanation = 'La réponse B convient.')),
    /shuffled/,
  ],
  [
    'a misspelt field',
    edit('exercises.yaml', ([exercise]) => (exercise.hnit = 'x')),
    /exercises\.yaml: [\w-]+ › hnit: is not a known field/,
  ],
  [
    'bad YAML',
    (places) => writeFileSync(join(places.source, 'chapter.yaml'), 'title: Fractions : sens'),
    /chapter\.yaml: line 1: /,
  ],
];

for (const [fault, spoil, expected, random = FIRST_VERSION] of FAULTS) {
  test(`the check fails on ${fault}`, async () => assert.match(await problemsAfter(spoil, random), expected));
}
