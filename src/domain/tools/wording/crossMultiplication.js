import {
  chain,
  dividedBy,
  exactly,
  hasFraction,
  inProse,
  monomial,
  over,
  stacked,
  times,
  toPlain,
} from '../../numbers/latex.js';
import { centred, resultRow } from './phrases.js';

// A longer number would spill out of the table, so its letter stands for it.
const LONGEST_CELL = 10;

const UNKNOWNS = { main: 'd', findC: 'c', findB: 'b', findA: 'a' };

export function problem(shown, mode) {
  const [a, b, c, d] = [...'abcd'].map((name) => (name === UNKNOWNS[mode] ? 'x' : (shown[name] ?? name)));
  return centred(`${stacked(a, b)} = ${stacked(c, d)}`);
}

export const advice = {
  hint: 'Choisis la place de $x$ dans ton tableau de proportionnalité, puis donne-moi les trois autres nombres.',
  idea: 'Je multiplie les deux nombres de la **diagonale complète**, puis je divise par le troisième.',
  trap: "Le produit en croix ne sert que si les grandeurs sont **proportionnelles**. À 20 ans, tu ne seras pas deux fois plus grand qu'à 10 ans !",
};

export const rules = {
  table({ cells, unknown }, write) {
    const inRows = [...'acbd'].map((name) => (name === unknown ? 'x' : write(cells[name])));
    const told = inRows.map(toPlain);
    const diagonal = 'ad'.includes(unknown) ? [1, 2] : [0, 3];
    return {
      text: 'On place les nombres dans un tableau de proportionnalité et on repère la diagonale dont on connaît les deux nombres.',
      drawing: {
        kind: 'cross',
        cells: inRows.map((latex, index) => `$${told[index].length > LONGEST_CELL ? 'acbd'[index] : latex}$`),
        diagonal,
        alt: `Tableau de proportionnalité. Première ligne : ${told[0]} et ${told[1]}. Deuxième ligne : ${told[2]} et ${told[3]}. Une diagonale relie ${told[diagonal[1]]} et ${told[diagonal[0]]}.`,
      },
    };
  },
  crossProducts: ({ divisor, first, second, diagonal }, write) => ({
    text: 'Dans un tableau de proportionnalité, les **produits en croix** sont égaux.',
    lines: [
      chain(times(write(divisor), 'x'), times(write(first), write(second))),
      chain(monomial(write(divisor), 'x'), write(diagonal)),
    ],
  }),
  divide: ({ divisor, x, diagonal }, write) => ({
    text: `On divise par ${inProse(write(divisor))} pour obtenir $x$.`,
    lines: [
      chain(
        'x',
        over(write(diagonal), write(divisor)) !== write(x) && over(write(diagonal), write(divisor)),
        exactly(x, write(x)),
      ),
    ],
  }),
  check({ cells: { a, b, c, d } }, write) {
    const coefficient = !a.equals(0) && write(b.div(a));
    const isAwkward = !coefficient || hasFraction(coefficient) || a.equals(1) || c.equals(1);
    return isAwkward
      ? {
          text: 'On vérifie que les deux produits en croix sont égaux.',
          lines: [times(write(a), write(d)), times(write(b), write(c))].map((cross) => chain(cross, write(b.mul(c)))),
        }
      : {
          text: 'On vérifie que les deux colonnes donnent le même coefficient de proportionnalité.',
          lines: [dividedBy(write(b), write(a)), dividedBy(write(d), write(c))].map((column) =>
            chain(column, coefficient),
          ),
        };
  },
};

export const results = ({ values: { x } }, write) => [resultRow('fourth', chain('x', exactly(x, write(x))))];
