import { CHAPTER_QUIZ } from '../../../src/config/course.js';
import { mean, sum } from '../versions/arithmetic.js';
import { questionChances, TACTICS } from '../versions/guessing.js';
import { questionsOf } from '../walk.js';

const MOST = 0.3;
const percent = (share) => `${Math.round(100 * share)} %`;

export function* choicesGiveNothingAway(source) {
  const questions = questionsOf(source).map(({ question }) => ({ ...question, chances: questionChances(question) }));
  for (const [tactic, words] of Object.entries(TACTICS)) {
    const easiest = questions
      .filter(({ chances }) => chances[tactic] >= 0.4)
      .sort((a, b) => b.chances[tactic] - a.chances[tactic])
      .map(({ id, chances }) => `${id} ${percent(chances[tactic])}`)
      .join(', ');
    const share = mean(questions.map(({ chances }) => chances[tactic]));
    if (share > MOST) {
      const cause = `taking ${words} is right ${percent(share)} of the time, over ${percent(MOST)}: ${easiest}`;
      yield { file: 'practice.versions.yaml', item: 'both quizzes', cause };
    }
    const mark = sum(questions.map(({ points = 0, chances }) => points * chances[tactic]));
    if (mark >= CHAPTER_QUIZ.points / 2)
      yield { file: 'test.versions.yaml', item: 'quiz', cause: `taking ${words} passes it: ${easiest}` };
  }
}
