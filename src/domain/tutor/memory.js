import { chapterIdOf } from '../../config/course.js';
import { groupBy } from '../groupBy.js';
import { evidenceOf } from './evidence.js';
import { standingsOf } from './standings.js';

/**
 * @typedef {object} ChapterMemory What Théo remembers of a pupil's work on one chapter.
 * @property {object[]} attempts Its attempts and review runs.
 * @property {object[]} parts Its exercise results.
 * @property {Map<string, object>} standings By section id.
 * @property {object[]} points The standings that are to review, in the order of the lesson.
 * @property {number} workedAt The time of the last answer.
 */

const isSameList = (a, b) => a.length === b.length && a.every((item, index) => item === b[index]);

function remember(work, { sections, questions }) {
  const evidence = evidenceOf(work, questions);
  const standings = standingsOf(evidence);
  const points = sections.map(({ id }) => standings.get(id)).filter((standing) => standing?.state === 'review');
  return { ...work, standings, points, workedAt: evidence.at(-1)?.at ?? 0 };
}

/**
 * Returns `memoryOf(state)`, a Map from chapter id to ChapterMemory, which works out again only the chapters that
 * changed. `outlineOf(chapterId)` gives `{ sections, questions }`, or nothing for an unknown chapter.
 */
export function createMemory(outlineOf) {
  let sources = [];
  let memory = new Map();

  return function memoryOf({ attempts, reviews, exercises }) {
    if (isSameList(sources, [attempts, reviews, exercises])) return memory;
    const attemptsBy = groupBy([...attempts, ...reviews], ({ quizId }) => chapterIdOf(quizId));
    const partsBy = groupBy(exercises, ({ exerciseId }) => chapterIdOf(exerciseId));
    const chapterIds = [...new Set([...attemptsBy.keys(), ...partsBy.keys()])].filter(outlineOf);
    const recall = (id) => {
      const work = { attempts: attemptsBy.get(id) ?? [], parts: partsBy.get(id) ?? [] };
      const known = memory.get(id);
      const isSame = known && isSameList(known.attempts, work.attempts) && isSameList(known.parts, work.parts);
      return [id, isSame ? known : remember(work, outlineOf(id))];
    };
    sources = [attempts, reviews, exercises];
    memory = new Map(chapterIds.map(recall));
    return memory;
  };
}
