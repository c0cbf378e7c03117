import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';

export const choicesOf = (question) => [question.right, ...question.wrong.map(({ choice }) => choice)];

export const questionsOf = (source) =>
  ['practice', 'test'].flatMap((quiz) =>
    source[quiz].questions.map((question) => ({ quiz, file: `${quiz}.yaml`, question })),
  );

/** Every version of every question, with the file in which it is written. */
export const versionsOf = (source) =>
  questionsOf(source).flatMap(({ quiz, file, question }) =>
    question.versions.map((version) => ({
      quiz,
      file: version.version === 1 ? file : `${quiz}.versions.yaml`,
      question,
      version,
    })),
  );

export const drawableOf = (question) => question.versions.filter(({ retired }) => !retired);

/** Whether the prompts and explanations of a quiz, `practice` or `test`, are recorded. */
export const isHeard = (source, quiz) => source.grade.hasAudio && quiz === 'practice';

/** Every section, exercise and version of a question, with its file and its texts by field. */
export const entriesOf = (source) => [
  ...source.lesson.map((entry) => ({
    file: 'lesson.yaml',
    entry,
    texts: { body: [entry.body], steps: entry.steps, tutor: [entry.tutor] },
  })),
  ...source.exercises.map((entry) => ({
    file: 'exercises.yaml',
    entry,
    texts: {
      statement: [entry.statement, ...entry.parts.flatMap(({ ask }) => ask ?? [])],
      hint: [entry.hint],
      choice: entry.parts.flatMap(({ right, order = [], typical }) =>
        right ? [right, typical.map(({ answer }) => answer)].flat() : order,
      ),
      nudge: entry.parts.map(({ nudge }) => nudge),
      mistake: entry.parts.flatMap(({ typical }) => typical.map(({ mistake }) => mistake)),
      answer: entry.parts.flatMap(({ expected, criteria = [], answer }) => (expected ? answer : criteria)),
      solution: [entry.solution],
    },
  })),
  ...versionsOf(source).map(({ file, question, version }) => ({
    file,
    entry: { ...version, id: question.id },
    texts: {
      prompt: [version.prompt],
      choice: choicesOf(version),
      mistake: version.wrong.map(({ mistake }) => mistake),
      explanation: [version.explanation],
    },
  })),
];

const essentialsOf = ({ chapter }) => ({
  file: 'chapter.yaml',
  entry: { id: 'chapter' },
  texts: { essentials: chapter.essentials },
});

/** Every text of a chapter that holds markup, parsed. */
export const textsOf = (source) =>
  [essentialsOf(source), ...entriesOf(source)].flatMap(({ file, entry, texts }) =>
    Object.entries(texts).flatMap(([field, list]) =>
      list.map((text) => ({
        file,
        item: `${entry.label ?? entry.id} › ${field}`,
        field,
        text,
        blocks: parseMarkup(text),
      })),
    ),
  );

const valuesOf = (blocks, wanted) => spansOf(blocks).flatMap(({ kind, value }) => (kind === wanted ? value : []));

export const formulasOf = (blocks) => valuesOf(blocks, 'formula');

export const proseOf = (blocks) => valuesOf(blocks, 'text').join(' ');

/** The figures that a chapter shows, each with the place that names it. */
export const figureUsesOf = (source) => [
  ...entriesOf(source).flatMap(({ file, entry }) =>
    entry.figure ? { file, item: entry.label ?? entry.id, name: entry.figure } : [],
  ),
  ...textsOf(source).flatMap(({ file, item, blocks }) =>
    blocks.flatMap(({ kind, name }) => (kind === 'figure' ? { file, item, name } : [])),
  ),
];

/** The figures drawn from a version's values: `{ figure, name, values }`, where `name` is a function of figures.js. */
export const drawingsOf = (source) =>
  versionsOf(source).flatMap(({ version: { figure, drawing } }) => (drawing ? { figure, ...drawing } : []));
