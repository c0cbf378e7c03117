import assert from 'node:assert/strict';
import test from 'node:test';
import { ComputeEngine } from '@cortex-js/compute-engine';
import { GRADES } from '../../src/config/course.js';
import { drawQuestions, symbolsOfLevel, writePart, writeSolved } from '../../src/domain/challenge/questions.js';
import { advance, isOver, startRun, summaryOf } from '../../src/domain/challenge/run.js';
import { seededRandom } from '../../src/domain/random.js';

const engine = new ComputeEngine();
const keysFor = (answer) => [...answer.toFraction().replace('-', '−')];
const type = (run, keys, now) =>
  [...keys, 'submit'].reduce((current, key) => advance(current, { key, now }), advance(run, { now }));
const answerAfter = (run, seconds, keys = keysFor(run.questions[run.results.length].answer)) =>
  type(run, keys, run.askedAt + seconds * 1000);

/** What Compute Engine makes of the question as it is displayed. */
function independentValue({ parts }) {
  const latex = parts
    .map((part) => (part.over ? `\\frac{${part.over}}{${part.under}}` : writePart(part)))
    .join('')
    .replace(/(\nx)? = \?$/, '')
    .replace(/−/g, '-')
    .replace(/×/g, '\\times')
    .replace(/(\d+)\s% de/, '\\frac{$1}{100}\\times');
  const parsed = engine.parse(latex);
  return (latex.includes('x') ? parsed.solve('x')[0] : parsed).N().re;
}

for (const { code } of GRADES) {
  test(`1,000 questions of ${code} are right, never repeat in a run, and can be typed`, () => {
    for (let seed = 0; seed < 100; seed += 1) {
      let run = startRun(code, 0, seededRandom(seed));
      const texts = run.questions.map(({ parts }) => parts.map(writePart).join(''));
      assert.equal(new Set(texts).size, 10);
      run.questions.forEach((question, index) => {
        assert.ok(Math.abs(independentValue(question) - question.answer.valueOf()) < 1e-9, texts[index]);
        assert.ok(
          keysFor(question.answer).every((key) => `0123456789${symbolsOfLevel(code)}`.includes(key)),
          texts[index],
        );
        run = answerAfter(run, 1);
      });
      assert.equal(summaryOf(run).correct, 10);
    }
  });
}

test('each level asks what the rules give it', () => {
  const textOf = (code) =>
    Array.from({ length: 30 }, (_, seed) => drawQuestions(code, seededRandom(seed)))
      .flat()
      .map(({ parts }) => parts.map(writePart).join(''))
      .join('\n');
  for (const code of ['6e', '5e']) assert.doesNotMatch(textOf(code), /[(/^%x]|\b(1[3-9]|[2-9]\d) ×|× (1[3-9]|[2-9]\d)/);
  for (const pattern of [/\(−/, /\//, /\^/]) assert.match(textOf('4e'), pattern);
  assert.doesNotMatch(textOf('3e'), /[%x]/);
  for (const pattern of [/%/, /x = \?/, /1\d\^2/]) assert.match(textOf('Tle'), pattern);
});

test('six right answers with 5 seconds left earn 105, and a miss resets the streak', () => {
  let run = startRun('6e', 0, seededRandom(1));
  for (let count = 0; count < 6; count += 1) run = answerAfter(run, 10);
  assert.deepEqual([run.points, run.streak], [105, 6]);
  run = answerAfter(answerAfter(run, 1, '999'), 0);
  assert.deepEqual([run.points, run.streak, run.bestStreak], [130, 1, 6]);
});

test('any equal value is right, and an unreadable one is not submitted', () => {
  const fresh = startRun('4e', 0, seededRandom(1));
  const run = { ...fresh, questions: [{ answer: fresh.questions[0].answer.mul(0).add(1, 2) }, ...fresh.questions] };
  for (const keys of ['1/2', '2/4', '0,5', ',5']) assert.equal(type(run, keys, 0).results[0].isRight, true, keys);
  for (const keys of ['', '−', '1/', '1/0']) assert.deepEqual(type(run, keys, 0).results, [], keys);
});

test('the clock runs on in the background, and turning it back gives no time', () => {
  const run = startRun('6e', 0, seededRandom(1));
  const later = advance(run, { now: 40_000 });
  assert.deepEqual([later.results.length, later.secondsLeft], [2, 5]);
  const setBack = advance(later, { now: -3_600_000 });
  assert.deepEqual([setBack.secondsLeft, advance(setBack, { now: -3_598_000 }).secondsLeft], [5, 3]);
  assert.ok(isOver(advance(run, { now: 600_000 })));
});

test('keys that come just after a time-out answer neither that question nor the next', () => {
  const run = startRun('6e', 0, seededRandom(1));
  const press = (keys, now, from) => keys.reduce((current, key) => advance(current, { key, now }), from);
  const ready = press(keysFor(run.questions[0].answer), 14_900, run);
  const late = press(['4', 'submit'], 15_600, press(['submit'], 15_000, ready));
  assert.deepEqual([late.results, late.typed], [[{ isRight: false, earned: 0, isLate: true }], '']);
  assert.equal(press(['4'], 16_000, late).typed, '4');
  assert.deepEqual(press(['submit'], 20_000, ready).results, late.results);
});

test('an unfinished number is pointed out until the next key', () => {
  const run = type(startRun('4e', 0, seededRandom(1)), '3/', 0);
  assert.deepEqual([run.isUnread, advance(run, { key: '4', now: 0 }).isUnread], [true, false]);
});

test('a missed question is written with its answer', () => {
  const answer = drawQuestions('6e', seededRandom(1))[0].answer.mul(0).sub(8);
  const written = (parts) => writeSolved({ parts, answer }).replaceAll('\u00a0', ' ');
  assert.equal(written([{ base: '(−2)', exponent: 3 }, ' = ?']), '(−2)³ = −8');
  assert.equal(written(['2x + 1 = −15', '\n', 'x = ?']), '2x + 1 = −15, donc x = −8');
});
