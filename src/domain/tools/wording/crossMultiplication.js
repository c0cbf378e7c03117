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

export const problem = ({ a = 'a', b = 'b', c = 'c' }) => centred(`${stacked(a, b)} = ${stacked(c, 'x')}`);

export const advice = {
  hint: 'Donne-moi trois nombres d’un tableau de proportionnalité : si $a$ correspond à $b$, je trouve le nombre $x$ qui correspond à $c$.',
  idea: 'Je multiplie les deux nombres de la **diagonale complète**, puis je divise par le troisième.',
  trap: "Le produit en croix ne sert que si les grandeurs sont **proportionnelles**. À 20 ans, tu ne seras pas deux fois plus grand qu'à 10 ans !",
};

export const rules = {
  table({ a, b, c }, write) {
    const cell = (letter, value) => `$${toPlain(write(value)).length > LONGEST_CELL ? letter : write(value)}$`;
    const [first, second, third] = [a, b, c].map((value) => toPlain(write(value)));
    return {
      text: 'On place les nombres dans un tableau de proportionnalité et on repère la diagonale dont on connaît les deux nombres.',
      drawing: {
        kind: 'cross',
        cells: [cell('a', a), cell('c', c), cell('b', b), '$x$'],
        alt: `Tableau de proportionnalité. Première ligne : ${first} et ${third}. Deuxième ligne : ${second} et x. Une diagonale relie ${second} et ${third}.`,
      },
    };
  },
  crossProducts: ({ a, b, c, diagonal }, write) => ({
    text: 'Dans un tableau de proportionnalité, les **produits en croix** sont égaux.',
    lines: [chain(times(write(a), 'x'), times(write(b), write(c))), chain(monomial(write(a), 'x'), write(diagonal))],
  }),
  divide: ({ a, x, diagonal }, write) => ({
    text: `On divise par ${inProse(write(a))} pour obtenir $x$.`,
    lines: [
      chain('x', over(write(diagonal), write(a)) !== write(x) && over(write(diagonal), write(a)), exactly(x, write(x))),
    ],
  }),
  check({ a, b, c, x }, write) {
    const coefficient = write(b.div(a));
    const isAwkward = hasFraction(coefficient) || a.equals(1) || c.equals(1);
    return isAwkward
      ? {
          text: 'On vérifie que les deux produits en croix sont égaux.',
          lines: [times(write(a), write(x)), times(write(b), write(c))].map((cross) => chain(cross, write(b.mul(c)))),
        }
      : {
          text: 'On vérifie que les deux colonnes donnent le même coefficient de proportionnalité.',
          lines: [dividedBy(write(b), write(a)), dividedBy(write(x), write(c))].map((column) =>
            chain(column, coefficient),
          ),
        };
  },
};

export const results = ({ values: { x } }, write) => [resultRow('fourth', chain('x', exactly(x, write(x))))];
