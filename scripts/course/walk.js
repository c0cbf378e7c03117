import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';

export const choicesOf = (question) => [question.right, ...question.wrong.map(({ choice }) => choice)];

export const questionsOf = (source) =>
  ['practice', 'test'].flatMap((quiz) =>
    source[quiz].questions.map((question) => ({ file: `${quiz}.yaml`, question })),
  );

/** Every section, exercise and question, with its file and its texts by field. */
export const entriesOf = (source) => [
  ...source.lesson.map((entry) => ({
    file: 'lesson.yaml',
    entry,
    texts: { body: [entry.body], steps: entry.steps, tutor: [entry.tutor] },
  })),
  ...source.exercises.map((entry) => ({
    file: 'exercises.yaml',
    entry,
    texts: { statement: [entry.statement], hint: [entry.hint], answer: [entry.answer], solution: [entry.solution] },
  })),
  ...questionsOf(source).map(({ file, question }) => ({
    file,
    entry: question,
    texts: {
      prompt: [question.prompt],
      choice: choicesOf(question),
      mistake: question.wrong.map(({ mistake }) => mistake),
      explanation: [question.explanation],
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
      list.map((text) => ({ file, item: `${entry.id} › ${field}`, field, text, blocks: parseMarkup(text) })),
    ),
  );

const valuesOf = (blocks, wanted) => spansOf(blocks).flatMap(({ kind, value }) => (kind === wanted ? value : []));

export const formulasOf = (blocks) => valuesOf(blocks, 'formula');

export const proseOf = (blocks) => valuesOf(blocks, 'text').join(' ');

/** The figures that a chapter shows, each with the place that names it. */
export const figureUsesOf = (source) => [
  ...entriesOf(source).flatMap(({ file, entry }) => (entry.figure ? { file, item: entry.id, name: entry.figure } : [])),
  ...textsOf(source).flatMap(({ file, item, blocks }) =>
    blocks.flatMap(({ kind, name }) => (kind === 'figure' ? { file, item, name } : [])),
  ),
];
