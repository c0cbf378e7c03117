/**
 * One operation of a written calculation, by priority: `(node, result, step) => { how, links, caution }`. `how` are
 * sentences, and `links` the LaTeX that stands for the node on the lines before its result.
 */
import { absolute, lcm, signOf } from '../../numbers/exact.js';
import {
  chain,
  dividedBy,
  fractionOf,
  inBrackets,
  integer,
  product,
  raisedTo,
  signed,
  stacked,
  sum,
  times,
} from '../../numbers/latex.js';
import { findNode, toLatex } from '../../typed/index.js';
import { summandsOf } from '../algebra/terms.js';
import { nodeOf } from '../algebra/trees.js';
import { cancel, inverseOf, pairOf, positive } from '../solvers/fractions.js';
import { scaled, show, withShared } from './pairs.js';
import { enumerate, sayInteger as say } from './phrases.js';

const MOST_FACTORS_SPELT = 5n;
const MOST_TERMS_SPELT = 4;

export const shown = ({ value, isBar }) => toLatex(nodeOf(value, isBar));
const isDecimal = ({ isBar, bottom }) => !isBar && bottom > 1n;
const AS_FRACTIONS = 'On écrit les nombres décimaux sous forme de fractions.';

function addDecimals(terms) {
  const hasTwoSigns = terms.slice(1).some(({ known }) => known.top < 0n);
  const takesNegative = terms.some(({ sign, known }) => sign < 0 && known.top < 0n);
  const values = terms.map(({ sign, known }) => known.value.mul(sign));
  const afterFirst = (count) => [
    values.slice(0, count).reduce((total, value) => total.add(value)),
    ...values.slice(count),
  ];
  const counts = values.length > MOST_TERMS_SPELT ? [1] : values.slice(1).map((_, index) => index + 1);
  return {
    how: [
      takesNegative && "Soustraire un nombre, c'est ajouter son opposé.",
      terms.length > 2
        ? 'Les additions et les soustractions se font de gauche à droite.'
        : !takesNegative && `On effectue ${terms[1].sign < 0 ? 'la soustraction' : "l'addition"}.`,
    ],
    links: counts.slice(hasTwoSigns ? 0 : 1).map((count) => sum(...afterFirst(count).map((value) => shown({ value })))),
  };
}

function addFractions(terms, result, isAlone) {
  const written = terms.map(({ sign, known }) => ({ top: known.top * BigInt(sign), bottom: known.bottom }));
  const lowest = terms.map(({ sign, known }) => pairOf(known.value.mul(sign)));
  const [asWritten, bottom] = [written, lowest].map((pairs) =>
    pairs.reduce((common, pair) => lcm(common, pair.bottom), 1n),
  );
  const isAlike = written.every((pair) => pair.bottom === asWritten);
  const reduces = !isAlike && bottom < asWritten;
  const [pairs, common] = reduces ? [lowest, bottom] : [written, asWritten];
  const how = [
    terms.some(({ known }) => isDecimal(known)) && AS_FRACTIONS,
    reduces && "On simplifie d'abord les fractions.",
  ];
  const links = [sum(...pairs.map(show))];
  if (terms.some(({ sign, known }) => sign < 0 && known.top < 0n))
    how.push("Soustraire un nombre, c'est ajouter son opposé.");
  if (common === 1n || pairs.filter(({ top }) => top).length < 2)
    return { how: [...how, 'On calcule la somme.'], links };

  const tops = pairs.map((pair) => (pair.top * common) / pair.bottom);
  if (pairs.some((pair) => pair.top && pair.bottom !== common)) {
    how.push(`On réduit au **même dénominateur**${isAlone ? `, ${say(common)}` : ''}.`);
    const enlarged = (pair) => {
      if (pair.bottom === common || !pair.top) return show(pair);
      return pair.bottom === 1n ? show({ top: pair.top * common, bottom: common }) : scaled(pair, common / pair.bottom);
    };
    if (pairs.length <= MOST_TERMS_SPELT) links.push(sum(...pairs.map(enlarged)));
    links.push(sum(...tops.filter(Boolean).map((top) => show({ top, bottom: common }))));
  }
  const total = { top: tops.reduce((all, top) => all + top), bottom: common };
  const verbs = new Set((isAlone ? tops.slice(1) : [1n, -1n]).map((top) => (top < 0n ? 'soustrait' : 'additionne')));
  how.push(`On ${[...verbs].sort().join(' ou on ')} les numérateurs, et on garde le dénominateur.`);
  links.push(stacked(sum(...tops.map(integer)), integer(common)));
  if (result.bottom === common || !total.top) return { how, links };
  return {
    how: [...how, `On simplifie${isAlone ? ` par ${say(common / result.bottom)}` : ''}.`],
    links: [...links, show(total)],
  };
}

function signRule(left, right, noun) {
  const negatives = [left, right].filter(({ top }) => top < 0n).length;
  if (!negatives || !left.top || !right.top) return undefined;
  return negatives === 1
    ? `Le ${noun} de deux nombres de signes contraires est négatif.`
    : `Le ${noun} de deux nombres négatifs est positif.`;
}

function multiplyFractions(left, right) {
  const factors = [left, right].map(positive);
  const sign = left.top * right.top < 0n ? -1 : 1;
  const { tops, bottoms } = cancel(factors);
  const shared = tops.flatMap((term) => term.shared);
  const together = fractionOf(
    times(...factors.map(({ top }) => integer(top))),
    product(factors.map(({ bottom }) => integer(bottom))),
  );
  const split = stacked(withShared(tops), withShared(bottoms));
  const isSplit = [...tops, ...bottoms].some((term) => term.shared.length + (term.rest > 1n) > 1);
  const wholes = factors.filter(({ bottom }) => bottom === 1n).length;
  return {
    how: [
      signRule(left, right, 'produit'),
      [
        'On multiplie les numérateurs entre eux et les dénominateurs entre eux.',
        "On multiplie le numérateur par l'entier.",
      ][wholes],
      shared.length > 0 && `On simplifie ${enumerate(shared.map((factor) => `par ${say(factor)}`))} avant de calculer.`,
    ],
    links: (!shared.length ? [together] : isSplit ? [together, split] : [split]).map((link) => signed(sign, link)),
  };
}

function multiplyOrDivide(node, result) {
  const [left, right] = [node.left.known, node.right.known];
  const divides = node.type !== 'multiply';
  if (!left.top || !right.top)
    return {
      how: [divides ? 'Le quotient de 0 par un nombre non nul est 0.' : 'Un produit dont un facteur est nul vaut 0.'],
    };
  if (!left.isBar && !right.isBar) {
    const sign = signRule(left, right, divides ? 'quotient' : 'produit');
    if (!result.isBar) return { how: [sign ?? `On calcule le ${divides ? 'quotient' : 'produit'}.`] };
    const scale = 10n ** BigInt(Math.max(...[left, right].map(({ value }) => nodeOf(value.abs()).places)));
    const [top, bottom] = [left, right].map(({ value }) => value.mul(scale).n);
    const by = bottom / result.bottom;
    const links = by > 1n ? [show({ top, bottom }), scaled(positive(result), by)] : [];
    return {
      how: [
        sign,
        `On écrit le quotient sous la forme d'une fraction${by > 1n ? `, qu'on simplifie par ${say(by)}` : ''}.`,
      ],
      links: links.map((link) => signed(signOf(result.value), link)),
    };
  }
  const factor = divides ? inverseOf(right) : right;
  const { how, links } = multiplyFractions(left, factor);
  const converts = [left, right].some(isDecimal);
  const rewritten = [
    divides && converts && dividedBy(show(left), show(right)),
    (divides || converts) && times(show(left), show(factor)),
  ];
  return {
    how: [converts && AS_FRACTIONS, divides && "Diviser par un nombre, c'est multiplier par son **inverse**.", ...how],
    links: [...rewritten.filter(Boolean), ...links],
  };
}

function raise(node, result, { before: whole }) {
  const [base, exponent] = [node.left.known, node.right.known.top];
  if (!exponent) return { how: ["Un nombre non nul élevé à l'exposant 0 vaut 1."] };
  const count = absolute(exponent);
  const raised = (latex) => (count === 1n ? latex : raisedTo(latex, integer(count)));
  const isAfterMinus = base.top > 0n && findNode(whole, ({ type, operand }) => type === 'negate' && operand === node);
  const caution = isAfterMinus
    ? `Dans $-${toLatex(node)}$, l'exposant ne porte pas sur le signe moins : ce signe reste devant.`
    : undefined;
  if (exponent < 0n) {
    const link = base.isBar ? raised(show(inverseOf(base))) : stacked('1', raised(shown(base)));
    return { how: ['Un exposant négatif indique un **inverse** : $a^{-n} = \\frac{1}{a^n}$.'], links: [link], caution };
  }
  if (base.isBar) {
    const link = stacked(raised(integer(base.top)), raised(integer(base.bottom)));
    return { how: ["L'exposant s'applique au numérateur et au dénominateur."], links: [link], caution };
  }
  const factor = base.top < 0n ? inBrackets(shown(base)) : shown(base);
  const spelt = count > 1n && count <= MOST_FACTORS_SPELT && times(...Array(Number(count)).fill(factor));
  return { how: [`On a $${chain(toLatex(node), spelt, shown(result))}$.`], caution };
}

const stated = (lead) => (node, result) => ({ how: [`${lead} $${chain(toLatex(node), shown(result))}$.`] });

export const OPERATIONS = {
  percent: stated('Un pourcentage est un quotient par 100 :'),
  function: stated('On a'),
  opposite: () => ({ how: ["L'opposé d'un nombre négatif est positif."] }),
  power: raise,
  product: multiplyOrDivide,
  bar(node, result, { before: whole }) {
    // What replaces a bar in the middle of a calculation needs the brackets that the bar stood for.
    const { how, links = [] } = multiplyOrDivide(node, result);
    const isOpen = (link) => / \\(times|div) /.test(link.replace(/\{(?:[^{}]|\{[^{}]*\})*\}/g, ''));
    return { how, links: links.map((link) => (node !== whole && isOpen(link) ? inBrackets(link) : link)) };
  },
  sum(node, result, { operations }) {
    const terms = summandsOf(node).map(({ sign, node: { known } }) => ({ sign, known }));
    return terms.some(({ known }) => known.isBar)
      ? addFractions(terms, result, operations.length === 1)
      : addDecimals(terms);
  },
};
