import { fieldOf } from '../../../src/domain/answers/field.js';
import { judge } from '../../../src/domain/answers/index.js';
import { parseMarkup } from '../../../src/domain/text/markup.js';
import { textOfKey } from '../../../src/domain/typed/keys.js';
import { readManifest } from '../../figures/chapter.js';
import { checkAnswerKey } from '../answers/index.js';
import { FIVE_ROWS, keystrokesOf, signsOf } from '../parts/keypad.js';
import { answerToLatex } from '../parts/shortAnswer.js';

const FILE = 'exercises.yaml';
const CHECKED_SHARE = 0.85;

const partsOf = ({ exercises }) =>
  exercises.flatMap((exercise) =>
    exercise.parts.map((part) => ({
      exercise,
      part,
      fault: (cause) => ({ file: FILE, item: `${exercise.id} › ${part.id}`, cause }),
    })),
  );

export function* eachQuestionHasItsPart(source) {
  for (const { id, statement, parts } of source.exercises) {
    const asked = parseMarkup(statement).flatMap(({ marker }) => (/^[a-h]\./.test(marker) ? marker[0] : []));
    const answered = [...new Set(parts.flatMap(({ letter }) => letter ?? []))];
    if (`${asked}` !== `${answered}`)
      yield { file: FILE, item: id, cause: `the statement has the letters [${asked}], and the parts [${answered}]` };
  }
  for (const { exercise, part, fault } of partsOf(source)) {
    if (!part.ask && exercise.parts.filter(({ letter }) => letter === part.letter).length > 1)
      yield fault('needs an ask, since its question has several parts');
    if (!source.lesson.some(({ id }) => id === part.section))
      yield fault(`the lesson has no section "${part.section}"`);
    if (part.right && !part.typical.length) yield fault('needs wrong options beside the right one');
    if (/[$\\]/.test(part.expected?.unit ?? '')) yield fault('a unit is plain text');
  }
}

export function* mostExercisesAreChecked({ exercises }) {
  const unjudged = exercises.filter(({ parts }) => parts.every(({ criteria }) => criteria)).map(({ id }) => id);
  if (unjudged.length > (1 - CHECKED_SHARE) * exercises.length)
    yield { file: FILE, item: unjudged.join(', '), cause: '85 % of the exercises need a part that the robot checks' };
}

export function* answersAreJudgedAsMeant(source) {
  for (const { exercise, part, fault } of partsOf(source)) {
    const { expected } = part;
    if (!expected) continue;
    const signs = signsOf(part, exercise, source);
    if (signs.length > FIVE_ROWS) yield fault(`needs more keys than the keypad holds: ${signs.join(' ')}`);
    const onKeypad = (key) => /[\d,]/.test(key) || signs.includes(key);
    const meant = [
      ...[expected.answer, ...(expected.also ?? [])].map((answer) => [answer, 'right']),
      ...expected.typical.map(({ answer }) => [answer, 'wrong']),
    ];
    for (const [answer, wanted] of meant) {
      const typed = keystrokesOf(answer).filter(onKeypad).map(textOfKey).join('');
      const { verdict, reason, error } = judge(expected, typed);
      if (verdict !== wanted)
        yield fault(`"${typed}" is judged ${verdict} (${reason ?? error ?? 'equal'}), not ${wanted}`);
    }
  }
}

const bare = (markup) =>
  markup
    .replace(/\\mathrm\{e\}/g, '\\e')
    .replace(/\\(left|right|,)|\s|[{}](?<!\\frac\{|\\frac\{[^{}]*\}\{?)/g, '')
    .replace(/,(?!\d)/g, '$');

function shows(markup, latex) {
  const literal = bare(latex).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\d,^_{])${literal}(?![\\d,])`).test(bare(markup));
}

export function* nudgesKeepTheAnswerBack(source) {
  for (const { exercise, part, fault } of partsOf(source)) {
    if (!part.expected) continue;
    const { tree, kind } = fieldOf(part.expected);
    // These two are in every method: « égal à 0 », « la somme vaut 1 ».
    const values = (/solutions|list/.test(kind) ? tree.items : [tree])
      .map((node) => answerToLatex(node, part.expected))
      .filter((latex) => !/^[01a-z]$/.test(latex) && !bare(exercise.statement + part.ask).includes(bare(latex)));
    const given = values.find((latex) => shows(part.nudge, latex));
    if (given) yield fault(`the nudge holds the answer ${given}`);
  }
}

/** A part as the question that the answer checks know. The check's value counts the part's unit. */
function asQuestion({ expected, right, typical }, check) {
  if (!expected) return { right, wrong: typical.map(({ answer }) => answer), check };
  const { tree, kind, unit, round } = fieldOf(expected);
  const options = { ...(round !== undefined && { round: `${round}` }), ...check };
  if (kind === 'duration') return { right: expected.answer, wrong: [], check: { unit, ...options } };
  const shown = kind === 'solutions' && 'python' in check ? { ...tree, type: 'tuple' } : tree;
  return { right: `$${answerToLatex(shown, expected)}$`, wrong: [], check: options };
}

/** The statement, then what its figures show. */
function dataOf({ statement, figure }, { places }) {
  const names = [figure, ...parseMarkup(statement).map(({ name }) => name)].filter(Boolean);
  return [statement, ...names.map((name) => readManifest(places.figures)[name]?.alt)].join('\n');
}

export async function* expectedAnswersAreRight(source) {
  for (const { exercise, part, fault } of partsOf(source)) {
    if (part.check === undefined) {
      if (part.expected && !part.unchecked) yield fault('needs a check, or unchecked with the reason');
    } else if (!part.expected && typeof part.right !== 'string') {
      yield fault('only a typed answer or a single right option can have a check');
    } else {
      const check = typeof part.check === 'string' ? { value: part.check } : part.check;
      const question = asQuestion(part, { ...check, let: [exercise.let, check.let ?? []].flat() });
      yield* (await checkAnswerKey({ prompt: dataOf(exercise, source), ...question })).map(fault);
    }
  }
}
