import {
  asFraction,
  chain,
  exactly,
  hasFraction,
  inProse,
  isNegative,
  minus,
  monomial,
  opposite,
  over,
  plus,
  stacked,
  substituted,
  sum,
  times,
  unsigned,
} from '../../numbers/latex.js';
import { centred, resultRow, solutionSet } from './phrases.js';

// The left side keeps « 0x », so that there is still an equation to reason about.
const leftTerms = (a, b) => [a === '0' ? '0x' : monomial(a, 'x'), b];
const rightTerms = (c, d) => [monomial(c, 'x'), d];

/** A side with the term `added`. A side that is 0 stays written, so that the operation shows on both. */
const sideWith = (terms, added) =>
  added === '0' ? sum(...terms) : (isNegative(added) ? minus : plus)(sum(...terms), unsigned(added));

/** The equation, with the term `added` to both sides if there is one. */
const equation = ({ a, b, c, d }, write, added = '0') =>
  [leftTerms(write(a), write(b)), rightTerms(write(c), write(d))].map((terms) => sideWith(terms, added)).join(' = ');

function removal({ before, after }, write, term, purpose) {
  return {
    text: `${purpose}, on ${isNegative(term) ? 'ajoute' : 'soustrait'} ${inProse(unsigned(term))} à chaque membre.`,
    lines: [equation(before, write, opposite(term)), equation(after, write)],
  };
}

export function problem({ a = 'a', b = 'b', c = 'c', d = 'd' }) {
  const left = c === '0' ? leftTerms(a, b) : rightTerms(a, b);
  return centred(`${sum(...left)} = ${sum(...rightTerms(c, d))}`);
}

export const advice = {
  hint: "Donne-moi les quatre nombres de $ax + b = cx + d$, avec leur signe. S'il manque un terme, écris 0 ; pour $x$ tout seul, écris 1.",
  idea: "Une équation est une balance en équilibre : je fais toujours la **même opération** sur les deux membres, jusqu'à isoler $x$.",
  trap: 'Dans $3x = 12$, le nombre 3 **multiplie** $x$ : on divise par 3, on ne soustrait pas 3. Et diviser par $-3$, ce n’est pas diviser par 3.',
};

export const rules = {
  swap: ({ after }, write) => ({
    text: "L'inconnue n'apparaît qu'à droite : on échange les deux membres.",
    lines: [equation(after, write)],
  }),
  gatherUnknowns: (step, write) =>
    removal(step, write, monomial(write(step.before.c), 'x'), 'Pour regrouper les termes en $x$ à gauche'),
  gatherNumbers: (step, write) => removal(step, write, write(step.before.b), 'Pour isoler le terme en $x$'),
  isolate({ before: { a, d }, after }, write) {
    const [coefficient, number] = [write(a), write(d)];
    const term = monomial(coefficient, 'x');
    const solved = chain('x', exactly(after.d, write(after.d)));
    if (coefficient === '-1') return { text: 'On multiplie chaque membre par $-1$ pour obtenir $x$.', lines: [solved] };
    if (hasFraction(coefficient)) {
      const inverse = asFraction(a.inverse());
      return {
        text: `On multiplie chaque membre par ${inProse(inverse)}, l'inverse de $${coefficient}$.`,
        lines: [`${times(inverse, term)} = ${times(inverse, number)}`, solved],
      };
    }
    return {
      text: `On divise chaque membre par ${inProse(coefficient)}, qui n'est pas nul.`,
      lines: [`${stacked(term, coefficient)} = ${over(number, coefficient)}`, solved],
    };
  },
  check({ before: { a, b, c, d }, x }, write) {
    const value = write(a.mul(x).add(b));
    const side = (slope, number) =>
      chain(substituted([write(slope), write(x)], [write(number)]), sum(write(slope.mul(x)), write(number)), value);
    const lines = [side(a, b), side(c, d)].filter((line) => line.includes('='));
    return {
      text: `On vérifie en remplaçant $x$ par ${inProse(write(x))} dans ${lines.length > 1 ? 'chaque membre de ' : ''}l'équation de départ.`,
      lines,
      after: `Les deux membres valent ${inProse(value)} : l'égalité est vraie.`,
    };
  },
  alreadySolved: () => ({ text: "L'inconnue est isolée : il n'y a aucun calcul à faire." }),
  conclude: ({ x }, write) => ({
    text: `L'équation a une seule solution : ${inProse(write(x))}.`,
    lines: [solutionSet([write(x)])],
  }),
  none: ({ before }, write) => ({
    text: `Quel que soit $x$, le produit $0x$ vaut 0, et jamais ${inProse(write(before.d))}. L'équation n'a donc **aucune solution**.`,
    lines: ['S = \\emptyset'],
  }),
  all: () => ({
    text: "Quel que soit $x$, le produit $0x$ vaut 0 : l'égalité est toujours vraie. **Tous les nombres réels** sont donc solutions.",
    lines: ['S = \\R'],
  }),
};

export function results({ values: { solutions } }, write) {
  if (solutions === 'none') return [{ verdict: 'noSolution' }];
  if (solutions === 'all') return [{ verdict: 'allReals' }];
  return [resultRow('solution', chain('x', exactly(solutions[0], write(solutions[0]))))];
}
