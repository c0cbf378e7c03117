import { jumpTo } from './lesson.js';
import { button, choice, generated, startQuiz } from './support.js';

const CHAPTER = '4e-pythagore';
const EXAMPLE = generated(CHAPTER).sections.findIndex(({ kind }) => kind === 'example') + 1;

const at = (path) => (page) => page.goto(path);
const tab = (name) => at(`/chapter/${CHAPTER}?tab=${name}`);
const press = (name) => (page) => button(page, name).first().click();
const quiz = (kind) => (page) => startQuiz(page, CHAPTER, kind);
const answer = (page) => choice(page, 0).click();
const missSum = (page) => page.keyboard.type('999\n');
const times = (count, ...steps) => Array(count).fill(steps).flat();

/** Every screen and dialog, with the steps that reach it from a restored profile. */
export const SCENES = {
  home: [at('/')],
  'home with a quiz to resume': [quiz('practice'), answer, (page) => page.waitForTimeout(500), at('/')],
  grade: [at('/'), press(/^4e,/)],
  search: [at('/search?q=pythagore')],
  lesson: [at('/grade/4e'), press(/Pythagore/)],
  'solved example': [tab('lesson'), (page) => jumpTo(page, EXAMPLE)],
  outline: [tab('lesson'), press(/^Outline/)],
  essentials: [tab('lesson'), press('Essentials')],
  exercises: [tab('exercises')],
  exercise: [at(`/exercise/${CHAPTER}/${generated(CHAPTER).exercises[0].id.split('.').at(-1)}`)],
  'enlarged figure': [tab('exercises'), press(/Enlarge the figure/)],
  'quiz tab': [tab('quizzes')],
  question: [quiz('practice')],
  verdict: [quiz('practice'), answer],
  'last verdict': [quiz('practice'), ...times(9, answer, press('Next')), answer],
  'leaving a quiz': [quiz('practice'), press('Back')],
  'chapter quiz tab': [tab('test')],
  'chapter quiz': [quiz('test'), answer, press('Next')],
  'handing in': [quiz('test'), press('Submit')],
  correction: [quiz('test'), answer, press('Submit'), press('Submit anyway')],
  tools: [at('/tools')],
  tool: [at('/tools/fractions'), press(/example/i)],
  'tool’s steps': [at('/tools/gcd-lcm'), press(/example/i), press('Calculate')],
  levels: [at('/challenge')],
  challenge: [at('/challenge'), press(/^Sixième/)],
  'challenge summary': [at('/challenge'), press(/^Sixième/), ...times(10, missSum)],
  favourites: [at('/favourites')],
  profile: [at('/profile')],
  reset: [at('/profile'), press('Reset progress')],
};
