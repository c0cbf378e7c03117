// Prints a chapter's questions and exercises without their keys, then marks a second solver's answers.
import { createHash } from 'node:crypto';
import { readSoundChapter } from './readChapter.js';
import { choicesOf, questionsOf } from './walk.js';

const [id, ...letters] = process.argv.slice(2);
const answers = letters.join('');
const source = readSoundChapter(id);
const LETTERS = 'ABCD';

const digest = (text) => createHash('sha1').update(text).digest('hex');
const questions = questionsOf(source).map(({ file, question }) => {
  const shuffled = choicesOf(question).sort((a, b) => digest(question.id + a).localeCompare(digest(question.id + b)));
  return { ...question, file, shuffled, key: LETTERS[shuffled.indexOf(question.right)] };
});
const withFigure = (text, figure) => (figure ? `${text}\n[figure ${figure}]` : text);

if (answers) {
  const given = answers.toUpperCase().replace(/[^A-D?]/g, '');
  const disputed = questions.filter(({ key }, index) => given[index] !== key);
  for (const question of disputed)
    console.log(`Disagreement on ${question.file} ${question.id}: the key is ${question.key}`);
  console.log(`${questions.length - disputed.length} of ${questions.length} agree`);
} else {
  questions.forEach(({ prompt, figure, shuffled }, index) => {
    console.log(`Q${index + 1}. ${withFigure(prompt, figure)}`);
    console.log(`${shuffled.map((choice, rank) => `${LETTERS[rank]}) ${choice}`).join('  ')}\n`);
  });
  source.exercises.forEach(({ statement, figure }, index) =>
    console.log(`E${index + 1}. ${withFigure(statement, figure)}\n`),
  );
  console.log(`To compare with the keys: npm run course:blind -- ${id} <one letter for each question>`);
}
