import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { GENERATED } from '../../scripts/course/paths.js';
import { chapterIdOf } from '../../src/config/course.js';
import { itemsOf } from '../../src/domain/quiz/attempt.js';

/** A JSON file of the built course: 'index', or a chapter id. */
export const generated = (name) => JSON.parse(readFileSync(join(GENERATED, `${name}.json`), 'utf8'));

/** The versions that a stored attempt asked. */
export function paperOf(attempt) {
  const { versions, quizzes } = generated(chapterIdOf(attempt.quizId));
  const points = quizzes.find(({ id }) => id === attempt.quizId)?.points ?? [];
  return itemsOf(attempt).map(({ id, version }, index) => ({
    ...versions.find((each) => each.id === id && each.version === version),
    points: points[index] ?? 1,
  }));
}
