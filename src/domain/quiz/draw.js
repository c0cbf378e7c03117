import { itemsOf } from './attempt.js';

/** For each question, the `{ id, version }` that these earlier attempts asked least recently. Unseen ones go in order. */
export function drawPaper(questions, attempts) {
  const inOrder = [...attempts].sort((a, b) => a.rank - b.rank).flatMap(itemsOf);
  const lastAsked = new Map(inOrder.map(({ id, version }, turn) => [`${id} ${version}`, turn]));
  return questions.map(({ id, drawable }) => {
    const turnOf = (version) => lastAsked.get(`${id} ${version}`) ?? -1;
    return { id, version: drawable.reduce((oldest, version) => (turnOf(version) < turnOf(oldest) ? version : oldest)) };
  });
}
