import { signOf } from '../../numbers/exact.js';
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
  toPlain,
  unsigned,
} from '../../numbers/latex.js';
import { holds } from '../algebra/relations.js';
import * as algebra from './algebra.js';
import { centred, enumerate, resultRow, solutionSet, writeExact } from './phrases.js';

const { related, writeIntervals } = algebra;

const COMPARED = {
  '<': 'strictement inférieurs',
  '>': 'strictement supérieurs',
  '≤': 'inférieurs ou égaux',
  '≥': 'supérieurs ou égaux',
};

// The left side keeps « 0x », so that there is still an equation to reason about.
const leftTerms = (a, b, unknown = 'x') => [a === '0' ? `0${unknown}` : monomial(a, unknown), b];
const rightTerms = (c, d, unknown = 'x') => [monomial(c, unknown), d];

/** A side with the term `added`. A side that is 0 stays written, so that the operation shows on both. */
const sideWith = (terms, added) =>
  added === '0' ? sum(...terms) : (isNegative(added) ? minus : plus)(sum(...terms), unsigned(added));

/** The equation, with the term `added` to both sides if there is one. */
function equation({ a, b, c, d, unknown, relation }, write, added = '0') {
  const [left, right] = [leftTerms(write(a), write(b), unknown), rightTerms(write(c), write(d), unknown)];
  return related(sideWith(left, added), relation, sideWith(right, added));
}

/** What multiplying or dividing does to an inequality. */
function orderAfter({ before, after }) {
  if (before.relation === '=') return { order: '' };
  if (before.relation === after.relation)
    return { order: " Ce nombre est positif, donc le sens de l'inégalité ne change pas." };
  return {
    order: " Ce nombre est négatif, donc on **change le sens** de l'inégalité.",
    caution: 'Un facteur négatif renverse l’ordre : $2 < 3$, mais $-2 > -3$. Voilà pourquoi le symbole se retourne.',
  };
}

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
  ...algebra.advice,
  written: {
    hint: 'Recopie ton équation ou ton inéquation comme sur ta feuille, avec ses parenthèses et ses fractions.',
  },
  expand: {
    trap: 'Le facteur multiplie **tous** les termes entre parenthèses, avec son signe : $-2(x - 3) = -2x + 6$.',
  },
  clearDenominators: {
    trap: 'Multiplie **tous** les termes, même ceux qui n’ont pas de dénominateur. Et quand une barre disparaît, mets son numérateur entre parenthèses.',
  },
  inequality: {
    idea: 'Je résous une inéquation comme une équation, en surveillant le **sens** de l’inégalité quand je multiplie ou je divise.',
    trap: 'Le sens ne change que si tu **multiplies ou divises** par un nombre négatif. Ajouter ou soustraire un nombre ne le change jamais.',
  },
  hint: "Donne-moi les quatre nombres de $ax + b = cx + d$, avec leur signe. S'il manque un terme, écris 0 ; pour $x$ tout seul, écris 1.",
  idea: "Une équation est une balance en équilibre : je fais toujours la **même opération** sur les deux membres, jusqu'à isoler l'inconnue.",
  trap: 'Dans $3x = 12$, le nombre 3 **multiplie** $x$ : on divise par 3, on ne soustrait pas 3. Et diviser par $-3$, ce n’est pas diviser par 3.',
};

export const rules = {
  ...algebra.rules,
  swap: ({ after }, write) => ({
    text: `L'inconnue n'apparaît qu'à droite : on échange les deux membres${after.relation === '=' ? '' : ", et l'inégalité se lit dans l'autre sens"}.`,
    lines: [equation(after, write)],
  }),
  gatherUnknowns(step, write) {
    const { c, unknown } = step.before;
    return removal(step, write, monomial(write(c), unknown), `Pour regrouper les termes en $${unknown}$ à gauche`);
  },
  gatherNumbers: (step, write) =>
    removal(step, write, write(step.before.b), `Pour isoler le terme en $${step.before.unknown}$`),
  isolate(step, write) {
    const {
      before: { a, d, unknown },
      after,
    } = step;
    const { order, caution } = orderAfter(step);
    const [coefficient, number] = [write(a), write(d)];
    const term = monomial(coefficient, unknown);
    const line = (left, right) => related(left, after.relation, right);
    const solved = line(unknown, write(after.d));
    if (coefficient === '-1') return { text: `On multiplie chaque membre par $-1$.${order}`, lines: [solved], caution };
    if (hasFraction(coefficient)) {
      const inverse = asFraction(a.inverse());
      return {
        text: `On multiplie chaque membre par ${inProse(inverse)}, l'inverse de $${coefficient}$.${order}`,
        lines: [line(times(inverse, term), times(inverse, number)), solved],
        caution,
      };
    }
    return {
      text: `On divise chaque membre par ${inProse(coefficient)}${order ? `.${order}` : ", qui n'est pas nul."}`,
      lines: [line(stacked(term, coefficient), over(number, coefficient)), solved],
      caution,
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
  conclude({ solutions }, write) {
    const written = solutions.map((solution) => writeExact(solution, write));
    if (!written.length) return { text: "L'équation n'a donc **aucune solution**.", lines: ['S = \\emptyset'] };
    const count = ['une seule solution', 'deux solutions', 'trois solutions', 'quatre solutions'][written.length - 1];
    return { text: `L'équation a ${count} : ${enumerate(written.map(inProse))}.`, lines: [solutionSet(written)] };
  },
  none: ({ before: { d, unknown } }, write) => ({
    text: `Quel que soit $${unknown}$, le membre de gauche vaut 0, et jamais ${inProse(write(d))}. L'équation n'a donc **aucune solution**.`,
    lines: ['S = \\emptyset'],
  }),
  all: ({ before: { unknown } }) => ({
    text: `Quel que soit $${unknown}$, les deux membres valent 0 : l'égalité est toujours vraie. **Tous les nombres réels** sont donc solutions.`,
    lines: ['S = \\R'],
  }),
  alwaysOrNever: ({ end, intervals }, write) => ({
    text:
      `Quel que soit $${end.unknown}$, le membre de gauche vaut 0. Or l'inégalité $${related('0', end.relation, write(end.d))}$ est ` +
      (intervals.length
        ? 'vraie : **tous les nombres réels** sont solutions.'
        : "fausse : il n'y a **aucune solution**."),
    lines: [writeIntervals(intervals, write)],
  }),
  halfLine({ end: { d, relation }, intervals }, write) {
    const [bound, isClosed, goesRight] = [write(d), holds(relation, 0), holds(relation, 1)];
    return {
      text: `Les solutions sont les nombres **${COMPARED[relation]}** à ${inProse(bound)}.`,
      lines: [writeIntervals(intervals, write)],
      after: `Sur la droite graduée, elles sont en couleur. Comme ${inProse(bound)} ${isClosed ? 'est solution, le crochet est tourné vers elles' : "n'est pas solution, le crochet leur tourne le dos"}.`,
      drawing: {
        kind: 'line',
        bound: toPlain(bound),
        isClosed,
        goesRight,
        zeroSide: -signOf(d),
        alt: `Droite graduée, coloriée à ${goesRight ? 'droite' : 'gauche'} de ${toPlain(bound)}, ${isClosed ? 'inclus' : 'exclu'}.`,
      },
    };
  },
};

export function results({ values: { solutions, intervals }, readings, steps }, write) {
  if (intervals) {
    const { rule, end } = steps.at(-1);
    const bound = rule === 'halfLine' ? [related(end.unknown, end.relation, write(end.d))] : [];
    return [resultRow('solutions', ...bound, writeIntervals(intervals, write))];
  }
  if (solutions === 'none') return [{ verdict: 'noSolution' }];
  if (solutions === 'all') return [{ verdict: 'allReals' }];
  const letter = readings.text?.value.letter ?? 'x';
  const lines = solutions.map((solution) => chain(letter, exactly(solution, writeExact(solution, write))));
  return [resultRow(lines.length > 1 ? 'solutions' : 'solution', ...lines)];
}
