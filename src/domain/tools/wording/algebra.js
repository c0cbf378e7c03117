/** What Equations and Quadratic say alike of a written problem: expanding, reducing, the shortcuts and the solution set. */
import { signOf } from '../../numbers/exact.js';
import {
  asFraction,
  chain,
  stacked,
  inBrackets,
  inProse,
  integer,
  monomial,
  opposite,
  power,
  radical,
  signed,
  sum,
  times,
} from '../../numbers/latex.js';
import { exactValue, signToLatex, toLatex } from '../../typed/index.js';
import { isReducible, scaled, summandsOf } from '../algebra/terms.js';
import { nodeOf, substitute } from '../algebra/trees.js';
import { OR, sayInteger, writeExact } from './phrases.js';

const MOST_SPELT = 3;

export const related = (left, relation, right) => `${left} ${signToLatex(relation)} ${right}`;

export const nounOf = (relation) => (relation === '=' ? 'équation' : 'inéquation');

function writeTerm({ coefficient, degree, factors, isOverBar }, letter, write) {
  const sums = factors.map(({ terms }) => writeSide(terms, letter, write));
  const raised = (base, exponent) => (exponent === 2 ? `${base}^2` : power(base, exponent));
  const letters =
    (degree ? raised(letter, degree) : '') +
    sums.map((each, index) => raised(inBrackets(each), factors[index].exponent)).join('');
  if (!letters) return write(coefficient);
  if (!signOf(coefficient)) return `0${letters}`;
  if (!isOverBar || coefficient.d === 1n) return monomial(write(coefficient), letters);
  const isLoneSum = coefficient.n === 1n && letters === inBrackets(sums[0] ?? '');
  const top = isLoneSum ? sums[0] : monomial(integer(coefficient.n), letters);
  return signed(signOf(coefficient), stacked(top, integer(coefficient.d)));
}

export const writeSide = (terms, letter, write) => sum(...terms.map((term) => writeTerm(term, letter, write)));

export const writeSides = ({ sides: [left, right], relation, letter }, write) =>
  related(writeSide(left, letter, write), relation, writeSide(right, letter, write));

export function writeIntervals(intervals, write) {
  const parts = intervals.map(({ from, to, closed }) => {
    if (!from && !to) return '\\R';
    if (from === to) return `\\left\\{${writeExact(from, write)}\\right\\}`;
    const [start, end] = [from ? writeExact(from, write) : '-\\infty', to ? writeExact(to, write) : '+\\infty'];
    return `\\left${closed[0] ? '[' : ']'}${start} ; ${end}\\right${closed[1] ? ']' : '['}`;
  });
  return `S = ${parts.join(' \\cup ') || '\\emptyset'}`;
}

const EXPANDING = {
  single: 'On **développe** : le facteur multiplie chaque terme entre parenthèses.',
  double:
    'On développe par **double distributivité** : chaque terme du premier facteur multiplie chaque terme du second.',
  power: 'On développe la puissance.',
  plus: "Des parenthèses qui ne sont précédées ni d'un signe moins ni d'un facteur se suppriment sans rien changer.",
  minus: "Pour supprimer des parenthèses précédées d'un signe moins, on **change le signe** de chaque terme.",
};

function howExpanded({ kind, before }) {
  if (kind !== 'identity') return EXPANDING[kind];
  const sign = signOf(before.factors.find(({ exponent }) => exponent > 1).terms[1].coefficient) < 0 ? '-' : '+';
  return `On développe avec l'**identité remarquable** $(a ${sign} b)^2 = a^2 ${sign} 2ab + b^2$.`;
}

/** k(a + b) with its two products spelt out. */
function distribution({ before, after }, letter, write) {
  const factor = writeSide([{ ...before, factors: [] }], letter, write);
  const products = before.factors[0].terms.map((term) => times(factor, writeSide([term], letter, write)));
  return `$${chain(writeSide([before], letter, write), sum(...products), writeSide(after, letter, write))}$`;
}

/** Two writings that differ only in what the eye does not see. */
const skeleton = (latex) =>
  latex
    .replace(/\\left|\\right|[{} ]/g, '')
    .replace(/\[/g, '(')
    .replace(/]/g, ')');

function writeCases({ cases, letter }, write, targets = cases.map(({ target }) => writeExact(target, write))) {
  const lines = [
    cases.map(({ terms }, index) => `${writeSide(terms, letter, write)} = ${targets[index]}`),
    cases.map(({ terms, target }) => `${writeSide(terms, letter, write)} = ${writeExact(target, write)}`),
    cases.map(({ a, moved }) => `${monomial(write(a), letter)} = ${writeExact(moved, write)}`),
    cases.map(({ root }) => `${letter} = ${writeExact(root, write)}`),
  ];
  return [...new Set(lines.map((line) => [...new Set(line)].join(OR)))];
}

export const advice = {
  product: {
    idea: 'Un produit égal à 0 ? Surtout, je ne développe pas : je cherche quand **chaque facteur** est nul.',
    trap: 'Cette règle ne marche que pour un produit égal à **0**. Un produit peut valoir 6 sans qu’aucun de ses facteurs vaille 6.',
  },
  square: {
    idea: "J'isole le **carré**, puis je regarde le signe de l'autre membre : il donne le nombre de solutions.",
    trap: "L'équation $x^2 = 9$ a **deux** solutions. N'oublie pas $-3$, car $(-3)^2 = 9$ aussi.",
  },
};

export const rules = {
  copy(step, write) {
    const { tree, letter, relation, formerLetter } = step;
    const [typed, tidied] = [toLatex(tree), writeSides(step, write)];
    const isTidy = skeleton(typed) === skeleton(tidied);
    const unknown = formerLetter ? `en notant $x$ l'inconnue $${formerLetter}$` : `d'inconnue $${letter}$`;
    return {
      text: `On recopie l'${nounOf(relation)} ${unknown}${isTidy ? '' : ", puis on simplifie l'écriture de chaque terme"}.`,
      lines: isTidy ? [typed] : [typed, tidied],
    };
  },
  expand(step, write) {
    const spelt = step.moves.filter(
      ({ kind, before }) => kind === 'single' && before.factors[0].terms.length <= MOST_SPELT,
    );
    const details =
      spelt.length > MOST_SPELT ? [] : [...new Set(spelt.map((move) => distribution(move, step.letter, write)))];
    return {
      text: [...new Set(step.moves.map(howExpanded))].join(' '),
      lines: [writeSides(step, write)],
      after: details.length ? ['Dans le détail :', ...details].join('\n') : undefined,
    };
  },
  clearDenominators(step, write) {
    const { by, before, letter, relation } = step;
    const multiplied = (term) => {
      const sign = signOf(term.coefficient);
      return sign ? signed(sign, times(integer(by), writeTerm(scaled(term, sign), letter, write))) : '0';
    };
    const [left, right] = before.map((terms) => sum(...terms.map(multiplied)));
    const order = relation === '=' ? '' : " Ce nombre est positif, donc le sens de l'inégalité ne change pas.";
    return {
      text: `Pour **supprimer les dénominateurs**, on multiplie chaque membre, donc chaque terme, par ${sayInteger(by)}.${order}`,
      lines: [related(left, relation, right), writeSides(step, write)],
    };
  },
  reduceSides(step, write) {
    const [left, right] = step.before.map(isReducible);
    const which = left && right ? 'chaque membre' : `le membre de ${left ? 'gauche' : 'droite'}`;
    return {
      text: `On **réduit** ${which}, en regroupant les termes de même nature.`,
      lines: [writeSides(step, write)],
    };
  },
  dropShared: (step, write) => ({
    text: `On retrouve $${writeSide(step.shared, step.letter, write)}$ dans les deux membres : on le soustrait à chacun.`,
    lines: [writeSides(step, write)],
  }),
  nullProduct(step, write) {
    const { constant, cases, isForSigns } = step;
    const law =
      cases.length > 1
        ? "Un **produit est nul** si et seulement si l'un au moins de ses facteurs est nul."
        : "Une puissance d'un nombre est nulle si et seulement si ce nombre est nul.";
    const aside = constant.equals(1) ? '' : ` Le facteur ${inProse(write(constant))}, lui, n'est pas nul.`;
    return {
      text: isForSigns ? 'On cherche les valeurs qui **annulent** les facteurs.' : law + aside,
      lines: writeCases(step, write),
    };
  },
  negativeSquare: ({ number }, write) => ({
    text: `Le carré d'un nombre réel n'est **jamais négatif** : il ne peut pas être égal à ${inProse(write(number))}.`,
  }),
  equalSquare(step, write) {
    if (!signOf(step.number))
      return { text: 'Le seul nombre dont le carré est nul est 0.', lines: writeCases(step, write) };
    const root = radical(write(step.number));
    return {
      text: `Comme ${inProse(write(step.number))} est strictement positif, c'est le carré de **deux nombres opposés** : $-${root}$ et $${root}$.`,
      lines: writeCases(step, write, [opposite(root), root]),
    };
  },
  checkWritten({ tree, letter, relation, x }, write) {
    const sides = tree.items.map((side) => substitute(side, nodeOf(x, write === asFraction)));
    const worth = (node) => exactValue(node).value;
    const [left, right] = sides.map((side) => write(worth(side)));
    const lines = sides
      .map((side, index) => {
        const terms = summandsOf(side).map(({ sign, node }) => write(worth(node).mul(sign)));
        return chain(toLatex(side), sum(...terms), [left, right][index]);
      })
      .filter((line) => line.includes('='));
    const replacing = `en remplaçant $${letter}$ par ${inProse(write(x))} dans l'${nounOf(relation)} de départ`;
    return relation === '='
      ? {
          text: `On **vérifie** ${replacing}.`,
          lines,
          after: `Les deux membres valent ${inProse(left)} : l'égalité est vraie.`,
        }
      : {
          text: `On **contrôle** avec une des solutions, ${replacing}.`,
          lines,
          after: `On a bien $${related(left, relation, right)}$.`,
        };
  },
};
