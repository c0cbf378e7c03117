import { CHAPTER_QUIZ } from '../../../src/config/course.js';
import { idsOf, releasedIds } from '../released.js';
import { entriesOf, questionsOf } from '../walk.js';

const AT_LEAST = { definition: 1, method: 2, example: 2, diagram: 1 };

export function* lessonIsWhole({ lesson }) {
  const fault = (item, cause) => ({ file: 'lesson.yaml', item, cause });
  if (lesson.length < 7) yield fault('lesson', `has ${lesson.length} sections, not at least 7`);
  for (const [kind, least] of Object.entries(AT_LEAST)) {
    if (lesson.filter((section) => section.kind === kind).length < least) {
      yield fault('lesson', `needs at least ${least} of kind ${kind}`);
    }
  }
  if (!lesson.some(({ mood }) => mood === 'warning')) yield fault('lesson', 'the robot warns of no typical mistake');
  for (const { id, kind, title, steps, figure } of lesson) {
    if (/method|example/.test(kind) && steps.length < 2) yield fault(id, `a ${kind} needs at least 2 steps`);
    if (kind === 'diagram' && !figure) yield fault(id, 'a diagram needs a figure');
    if (/[$*\\]/.test(title)) yield fault(id, 'a title is plain text');
  }
}

export function* threeExercisesForEachStar({ exercises }) {
  for (const stars of [1, 2, 3]) {
    const count = exercises.filter((exercise) => exercise.stars === stars).length;
    if (count !== 3) yield { file: 'exercises.yaml', item: `${stars} stars`, cause: `has ${count} exercises, not 3` };
  }
}

export function* quizzesHaveTheirSize({ practice, test }) {
  if (practice.questions.length !== 10) {
    yield { file: 'practice.yaml', item: 'quiz', cause: `has ${practice.questions.length} questions, not 10` };
  }
  if (test.questions.length < 10) {
    yield { file: 'test.yaml', item: 'quiz', cause: `has ${test.questions.length} items, not at least 10` };
  }
  const total = test.questions.reduce((sum, { points }) => sum + points, 0);
  if (total !== CHAPTER_QUIZ.points)
    yield { file: 'test.yaml', item: 'quiz', cause: `points add up to ${total}, not 20` };
}

export function* idsAreUnique(source) {
  const seen = new Set();
  for (const { file, entry } of entriesOf(source)) {
    if (entry.version > 1) continue;
    if (seen.has(file + entry.id)) yield { file, item: entry.id, cause: 'this id is used twice' };
    seen.add(file + entry.id);
  }
}

export function* questionsLeadToTheLesson(source) {
  for (const { file, question } of questionsOf(source)) {
    if (!source.lesson.some(({ id }) => id === question.section)) {
      yield { file, item: question.id, cause: `the lesson has no section "${question.section}"` };
    }
  }
}

export function* premiereNeedsNoCalculator({ grade, exercises, practice, test }) {
  if (grade.code === '1re' && [...exercises, practice, test].some(({ calculator }) => calculator)) {
    yield { file: 'chapter.yaml', item: 'calculator', cause: '1re is done without a calculator' };
  }
}

export function* releasedIdsRemain(source) {
  const present = idsOf(source);
  for (const id of releasedIds()[source.id] ?? []) {
    const [file, item] = id.split('.');
    if (!present.includes(id)) yield { file: `${file}.yaml`, item, cause: 'this id was released, so it must stay' };
  }
}
