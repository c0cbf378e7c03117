import { isWhole, lcm, signOf } from '../../numbers/exact.js';
import {
  asFraction,
  asSurd,
  chain,
  exactly,
  inBrackets,
  integer,
  minus,
  monomial,
  opposite,
  over,
  plus,
  radical,
  squared,
  stacked,
  substituted,
  sum,
  surdTerms,
  times,
  unsigned,
} from '../../numbers/latex.js';
import { isSurd, overOneDenominator } from '../../numbers/surd.js';
import * as algebra from './algebra.js';
import * as equations from './equations.js';
import { centred, resultRow, sayInteger, solutionSet, writeExact } from './phrases.js';
import { minusB, trinomial, rules as trinomialRules, writeTrinomial } from './trinomial.js';

const namesOf = (roots, letter) => (roots.length === 1 ? [0] : [1, 2]).map((index) => `${letter}_${index}`);

/** √Δ as it goes into the formulas: simplified, unless that would stack a fraction within a fraction. */
function rootOfDelta({ delta, root }, write) {
  if (!isSurd(root)) return write(root);
  return isWhole(delta) ? asSurd(root) : radical(write(delta));
}

/** (−b ± √Δ) / 2a for an irrational √Δ, with its terms multiplied by the `scale` that makes them integers. */
function inIntegers({ a, b, root }, sign) {
  const terms = [b.neg(), root.q.mul(sign), a.mul(2)];
  const scale = terms.reduce((common, { d }) => lcm(common, d), 1n);
  const [whole, roots, bottom] = terms.map((term) => asFraction(term.mul(scale)));
  const top = sum(whole, monomial(roots, radical(integer(root.r))));
  return { quotient: bottom === '1' ? top : stacked(top, bottom), scale };
}

/** The product of a surd and its conjugate, as a difference of two squares, then with the squares worked out. */
function conjugateProduct(surd) {
  const { whole, roots, r, denominator } = overOneDenominator(surd);
  const root = monomial(unsigned(integer(roots)), radical(integer(r)));
  const difference = (first, second) => sum(whole ? first : '0', opposite(second));
  return [
    [difference(squared(integer(whole)), squared(root)), squared(integer(denominator))],
    [difference(integer(whole ** 2n), integer(roots ** 2n * r)), integer(denominator ** 2n)],
  ].map(([top, bottom]) => (denominator > 1n ? stacked(top, bottom) : top));
}

function shortcutFor({ b, c }) {
  if (!signOf(b)) return 'Comme $b = 0$, on pourrait aussi isoler $x^2$, sans calculer le discriminant.';
  return signOf(c) ? undefined : 'Comme $c = 0$, on pourrait aussi factoriser par $x$, sans calculer le discriminant.';
}

const rootRule = (index) => (step, write) => {
  const { a, b, named } = step;
  const [operate, operator] = index ? [plus, '+'] : [minus, '-'];
  const root = rootOfDelta(step, write);
  const { quotient, scale } = isSurd(step.root)
    ? inIntegers(step, index ? 1 : -1)
    : { quotient: over(write(named[index].mul(a).mul(2)), write(a.mul(2))), scale: 1n };
  const why =
    scale > 1n
      ? ` Pour n'avoir que des entiers, on multiplie le numérateur et le dénominateur par ${sayInteger(scale)}.`
      : '';
  const exact = writeExact(named[index], write);
  const name = namesOf(named, step.letter)[index];
  return {
    text: `On calcule la ${index ? 'seconde' : 'première'} solution.${why}`,
    lines: [
      chain(
        name,
        stacked(`-b ${operator} \\sqrt{\\Delta}`, '2a'),
        stacked(operate(minusB(write(b)), root), times('2', write(a))),
      ),
      chain(name, quotient !== exact && quotient, exactly(named[index], exact)),
    ],
  };
};

function factorOf(root, letter, write) {
  const factor = sum(letter, ...(isSurd(root) ? surdTerms(root) : [write(root)]).map(opposite));
  return factor === letter ? factor : inBrackets(factor);
}

export const problem = ({ a = 'a', b = 'b', c = 'c' }) => centred(`${trinomial(a, b, c, 'x')} = 0`);

const AT_SIGHT = "Avant de calculer un discriminant, je regarde si je peux **factoriser** : c'est plus court.";

export const advice = {
  ...algebra.advice,
  written: {
    hint: 'Recopie ton équation ou ton inéquation du second degré comme sur ta feuille. Inutile de la développer.',
  },
  commonFactor: {
    idea: AT_SIGHT,
    trap: 'Dans $x^2 = 3x$, ne divise pas par $x$ : tu perdrais la solution 0. Regroupe, puis factorise.',
  },
  identity: {
    idea: AT_SIGHT,
    trap: 'Ne confonds pas $x^2 - 9$, qui vaut $(x - 3)(x + 3)$, et $(x - 3)^2$, qui vaut $x^2 - 6x + 9$.',
  },
  inequality: {
    idea: 'Je compare à 0 : résoudre cette inéquation, c’est étudier un **signe**, dans un tableau.',
    trap: "L'inéquation $x^2 > 4$ ne revient pas à $x > 2$ : $-3$ est solution aussi. Passe toujours par le tableau de signes.",
  },
  hint: "Écris d'abord ton équation sous la forme $ax^2 + bx + c = 0$, puis donne-moi $a$, $b$ et $c$ avec leur signe. S'il manque un terme, écris 0.",
  idea: 'Le signe du **discriminant** $\\Delta$ donne le nombre de solutions réelles : deux, une seule ou aucune.',
  trap: 'Mets les nombres négatifs entre parenthèses : $(-5)^2 = 25$, alors que $-5^2 = -25$. Et divise tout le numérateur par $2a$, pas seulement par 2.',
};

export const rules = {
  ...equations.rules,
  ...trinomialRules,
  coefficients: ({ a, b, c, letter }, write) => ({
    text: `L'équation est de la forme $${trinomial('a', 'b', 'c', letter)} = 0$, avec $a = ${write(a)}$, $b = ${write(b)}$ et $c = ${write(c)}$.`,
    after: shortcutFor({ b, c }),
  }),
  discriminant: ({ a, b, c, delta }, write) => ({
    text: 'On calcule le **discriminant**.',
    lines: [
      '\\Delta = b^2 - 4ac',
      chain('\\Delta', minus(squared(write(b)), times('4', write(a), write(c)))),
      chain('\\Delta', sum(write(b.mul(b)), write(a.mul(c).mul(-4))), write(delta)),
    ],
  }),
  noRoot: () => ({
    text: "Comme $\\Delta < 0$, l'équation n'a **aucune solution réelle**, et le trinôme ne se factorise pas en produit de facteurs du premier degré.",
  }),
  doubleRoot: ({ a, b, named: [root], letter }, write) => ({
    text: "Comme $\\Delta = 0$, l'équation a **une seule solution**, appelée racine double.",
    lines: [
      chain(
        `${letter}_0`,
        stacked('-b', '2a'),
        stacked(minusB(write(b)), times('2', write(a))),
        exactly(root, write(root)),
      ),
    ],
  }),
  twoRoots(step, write) {
    const { delta, root } = step;
    const simplifies = isSurd(root) && isWhole(delta) && !root.q.equals(1);
    const split = simplifies && radical(times(write(root.q.mul(root.q)), integer(root.r)));
    return {
      text: "Comme $\\Delta > 0$, l'équation a **deux solutions réelles** distinctes. Elles s'écrivent à l'aide de $\\sqrt{\\Delta}$.",
      lines: [chain('\\sqrt{\\Delta}', radical(write(delta)), split, writeExact(root, write))],
    };
  },
  firstRoot: rootRule(0),
  secondRoot: rootRule(1),
  check: ({ a, b, c, named, letter }, write) => ({
    text: `On vérifie en remplaçant $${letter}$ par ${named.length > 1 ? 'chaque' : 'cette'} solution.`,
    lines: named.map((x) => {
      const replaced = substituted([write(a), squared(write(x))], [write(b), write(x)], [write(c)]);
      return chain(replaced, sum(write(a.mul(x).mul(x)), write(b.mul(x)), write(c)), '0');
    }),
  }),
  checkSumAndProduct({ a, b, c, named: [first], letter }, write) {
    const identity = signOf(b) ? ' Pour le produit, on utilise $(u - v)(u + v) = u^2 - v^2$.' : '';
    return {
      text: `On vérifie avec la somme et le produit des solutions. Dans la somme, les racines carrées s'éliminent.${identity}`,
      lines: [
        chain(`${letter}_1 + ${letter}_2`, write(b.div(a).neg()), '-\\frac{b}{a}'),
        chain(`${letter}_1 \\times ${letter}_2`, ...conjugateProduct(first), write(c.div(a)), '\\frac{c}{a}'),
      ],
    };
  },
  factorise(step, write) {
    const { a, named, letter } = step;
    const factors = named.map((root) => factorOf(root, letter, write));
    if (factors[1] === letter) factors.reverse();
    const start = writeTrinomial(step, write);
    const form = monomial(write(a), factors.length > 1 ? factors.join('') : `${factors[0]}^2`);
    if (form === start) return { text: `Le trinôme $${start}$ est déjà sous sa forme factorisée.` };
    return {
      text: `On en déduit la **forme factorisée** du trinôme, $${named.length > 1 ? `a(${letter} - ${letter}_1)(${letter} - ${letter}_2)` : `a(${letter} - ${letter}_0)^2`}$, où ${named.length > 1 ? `$${letter}_1$ et $${letter}_2$ sont ses racines` : `$${letter}_0$ est sa racine`}.`,
      lines: [chain(start, form)],
    };
  },
  parabola({ a, named, vertex, letter }, write) {
    const opensUp = signOf(a) > 0;
    const direction = `tournée vers le ${opensUp ? 'haut' : 'bas'}`;
    const meeting = [
      'ne coupe pas l’axe des abscisses',
      'touche l’axe des abscisses en un seul point',
      'coupe l’axe des abscisses en deux points',
    ][named.length];
    const coordinates = `${write(vertex.x)} ; ${write(vertex.y)}`;
    const marks = [[], ['0'], opensUp ? ['1', '2'] : ['2', '1']][named.length];
    return {
      text: `Comme $a ${opensUp ? '>' : '<'} 0$, la parabole qui représente le trinôme est ${direction}. Elle ${meeting}. Son sommet, d'abscisse $-\\frac{b}{2a}$, a pour coordonnées $${inBrackets(coordinates)}$.`,
      drawing: {
        kind: 'parabola',
        letter,
        opensUp,
        marks,
        alt: `Allure de la parabole : ${direction}, elle ${meeting}.`,
      },
    };
  },
  concludeRoots: ({ roots }, write) => ({
    text: "On conclut en donnant l'ensemble des solutions réelles.",
    lines: [roots.length ? solutionSet(roots.map((root) => writeExact(root, write))) : 'S = \\emptyset'],
  }),
};

export function results({ values: { delta, intervals }, steps }, write) {
  if (intervals) return [resultRow('solutions', algebra.writeIntervals(intervals, write))];
  const { named, roots, letter } = steps.at(-1);
  const usesDelta = steps.some(({ rule }) => rule === 'discriminant');
  const discriminant = usesDelta ? [resultRow('discriminant', chain('\\Delta', write(delta)))] : [];
  if (!named.length) return [...discriminant, { verdict: 'noRealRoot' }];
  const lines = (usesDelta ? named : roots).map((root, index) =>
    chain(usesDelta ? namesOf(named, letter)[index] : letter, exactly(root, writeExact(root, write))),
  );
  return [...discriminant, resultRow(named.length > 1 ? 'twoRoots' : 'doubleRoot', ...lines)];
}
