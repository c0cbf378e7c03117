import { parseMarkup, spansOf } from '../../../src/domain/text/markup.js';
import { choicesOf, proseOf, questionsOf, textsOf } from '../walk.js';

const NAMES_A_CHOICE =
  /\b(réponse|choix|proposition) [A-D1-4]\b|(première|deuxième|troisième|dernière) (réponse|proposition)\b|(aucune|toutes) (de )?ces (réponses|propositions)/;
const ASSUMES_THE_RESULT = /\b(bravo|bien joué|dommage|félicitations)\b/i;

/** About how many characters a pupil sees. */
const shownLength = (text) =>
  spansOf(parseMarkup(text))
    .map(({ kind, value }) =>
      kind === 'formula' ? value.replace(/\\[a-zA-Z]+/g, 'x').replace(/[{}\s^_\\]/g, '') : value,
    )
    .join('').length;

export function* choicesDiffer(source) {
  for (const { file, question } of questionsOf(source)) {
    if (new Set(choicesOf(question).map((choice) => choice.replace(/\s/g, ''))).size < 4) {
      yield { file, item: question.id, cause: 'two choices are the same' };
    }
  }
}

export function* questionsDiffer(source) {
  const seen = new Set();
  for (const { file, question } of questionsOf(source)) {
    const key = [question.prompt, question.figure, question.right].join();
    if (seen.has(key)) yield { file, item: question.id, cause: 'repeats another question' };
    seen.add(key);
  }
}

export function* textSuitsAnyOrderAndResult(source) {
  for (const { file, item, field, blocks } of textsOf(source)) {
    if (!/practice|test/.test(file)) continue;
    const [named] = proseOf(blocks).match(NAMES_A_CHOICE) ?? [];
    if (named) yield { file, item, cause: `« ${named} » cannot be said of shuffled choices` };
    if (field === 'explanation' && ASSUMES_THE_RESULT.test(proseOf(blocks))) {
      yield { file, item, cause: 'must suit a right answer as well as a wrong one' };
    }
  }
}

export function* lengthGivesNothingAway(source) {
  const questions = questionsOf(source).map(({ question }) => question);
  const longest = questions.filter((question) => {
    const [right, ...wrong] = choicesOf(question).map(shownLength);
    return right > Math.max(...wrong);
  });
  if (longest.length > 0.35 * questions.length) {
    const cause = `the right choice is the longest in more than 35 % of questions: ${longest.map(({ id }) => id).join(', ')}`;
    yield { file: 'practice.yaml', item: 'both quizzes', cause };
  }
}
