import { absolute, lcm, ratio } from '../../numbers/exact.js';
import {
  asDecimal,
  asFraction,
  asTyped,
  chain,
  dividedBy,
  exactly,
  fractionOf,
  inProse,
  integer,
  minus,
  plus,
  product,
  signed,
  stacked,
  times,
} from '../../numbers/latex.js';
import { inverseOf } from '../solvers/fractions.js';
import * as calculation from './calculation.js';
import { scaled, show, withShared } from './pairs.js';
import { BLANK, centred, enumerate, resultRow, sayInteger as say } from './phrases.js';
import * as powers from './powers.js';

const OPERATIONS = { add: plus, subtract: minus, multiply: times, divide: dividedBy };
const MOST_PARTS = 24n;
const MOST_WHOLES = 3n;

const showReduced = ({ top, bottom }) => asFraction(ratio(top, bottom));
const signOnTop = ({ top, bottom }) => (bottom === 1n ? integer(top) : stacked(integer(top), integer(bottom)));
const written = (operation, left, right) => OPERATIONS[operation](show(left), show(right));

const reduction = ({ before, after }) =>
  chain(show(before), after.bottom > 1n && scaled(after, before.bottom / after.bottom), show(after));

function bars(...pairs) {
  if (!pairs.every(({ top, bottom }) => top > 0n && bottom <= MOST_PARTS && top <= bottom * MOST_WHOLES))
    return undefined;
  if (pairs.every(({ bottom }) => bottom === 1n)) return undefined;
  const told = pairs.map(({ top, bottom }) => `${top} sur ${bottom}`);
  return {
    kind: 'bars',
    bars: pairs.map((pair) => ({ label: `$${show(pair)}$`, filled: Number(pair.top), parts: Number(pair.bottom) })),
    alt: `Des bandes de même longueur, partagées en parts égales. Les parts coloriées représentent ${enumerate(told)}.`,
  };
}

export const rewritesInput = true;

export function problem({ left, right }, mode) {
  const blank = stacked(BLANK, BLANK);
  return centred(mode === 'simplify' ? (left ?? blank) : OPERATIONS[mode](left ?? blank, right ?? blank));
}

const SAME_PARTS =
  "Pour compter des parts ensemble, il faut qu'elles aient la même taille : c'est le rôle du **dénominateur commun**.";

export const advice = {
  hint: 'Écris chaque fraction avec une barre, comme 3/4. Un entier ou un nombre décimal convient aussi.',
  written: {
    hint: 'Recopie ton calcul comme sur ta feuille, avec ses fractions, ses parenthèses et ses puissances.',
    idea: 'Je respecte les **priorités** : les parenthèses, les puissances, les multiplications et les divisions, puis les additions et les soustractions.',
    trap: 'Recopie **tout** le calcul à chaque ligne, même ce que tu ne calcules pas encore. Sinon, ton signe $=$ devient faux.',
  },
  powers: powers.advice,
  simplify: {
    hint: 'Écris ta fraction avec une barre, comme 18/24. Je la rends irréductible.',
    idea: 'Une fraction garde sa valeur quand on divise son numérateur et son dénominateur par un **même nombre** non nul.',
    trap: 'On simplifie par un **facteur** commun, jamais par un terme : dans $\\frac{2 + 3}{2 + 5}$, tu ne peux pas barrer les 2.',
  },
  add: {
    idea: SAME_PARTS,
    trap: "N'additionne jamais les dénominateurs : $\\frac{1}{2} + \\frac{1}{2}$ fait 1, et non $\\frac{2}{4}$.",
  },
  subtract: {
    idea: SAME_PARTS,
    trap: 'Ne soustrais jamais les dénominateurs : quand tu enlèves des parts, celles qui restent gardent leur taille.',
  },
  multiply: {
    idea: "Pour multiplier, pas besoin de dénominateur commun. Mon astuce : **simplifier avant de calculer**, dès que c'est possible.",
    trap: 'Avec un entier, seul le numérateur est multiplié : $3 \\times \\frac{2}{7}$ fait $\\frac{6}{7}$, et non $\\frac{6}{21}$.',
  },
  divide: {
    idea: "Une division de fractions se transforme en multiplication, grâce à l'**inverse**.",
    trap: "Seule la **deuxième** fraction est remplacée par son inverse. Et l'inverse n'est pas l'opposé : il garde le même signe.",
  },
};

function whyThisDenominator([{ bottom: first }, { bottom: second }], common) {
  if (first === 1n || second === 1n)
    return `On écrit l'entier sous la forme d'une fraction de dénominateur ${say(common)}.`;
  const reason =
    common === first || common === second
      ? `Comme ${say(common)} est un multiple de ${say(common === first ? second : first)}, on le choisit`
      : `Le plus petit multiple commun non nul de ${say(first)} et ${say(second)} est ${say(common)} : on le choisit`;
  return `${reason} comme **dénominateur commun**.`;
}

function whyWhole({ top, bottom }) {
  if (!top) return 'Une fraction dont le numérateur est nul est égale à 0.';
  if (top === bottom) return "Le quotient d'un nombre non nul par lui-même est égal à 1.";
  if (top === -bottom) return "Le quotient d'un nombre non nul par lui-même est égal à 1, et on garde le signe moins.";
  return `Comme ${say(absolute(top))} est un multiple de ${say(bottom)}, cette fraction est égale à un entier.`;
}

function undoing({ operation, left, right, result }) {
  if (operation === 'add' || operation === 'subtract') {
    const undo = operation === 'add' ? 'subtract' : 'add';
    const bottom = lcm(result.bottom, right.bottom);
    const [first, second, back] = [result, right, left].map((pair) => ({
      top: (pair.top * bottom) / pair.bottom,
      bottom,
    }));
    return [written(undo, result, right), ...(result.top ? [written(undo, first, second), show(back)] : [])];
  }
  const factor = operation === 'multiply' ? inverseOf(right) : right;
  return [
    operation === 'multiply' && written('divide', result, right),
    written('multiply', result, factor),
    show({ top: result.top * factor.top, bottom: result.bottom * factor.bottom }),
  ];
}

const plain = (text) => (step) => ({
  text: typeof text === 'string' ? text : text[step.operation],
  lines: [chain(written(step.operation, step.left, step.right), show(step.result))],
});

export const rules = {
  ...calculation.rules,
  ...powers.rules,
  clearDecimals: ({ reading, scale, after }) => ({
    text: reading.denominator.equals(1)
      ? `On écrit ${inProse(asDecimal(reading.value))} sous la forme d'une fraction décimale.`
      : `On multiplie le numérateur et le dénominateur par ${say(scale)} pour obtenir des entiers.`,
    lines: [chain(asTyped(reading), show(after))],
  }),
  moveSign: ({ before, after }) => ({
    text:
      before.top < 0n
        ? 'Le quotient de deux nombres négatifs est positif.'
        : 'Le quotient de deux nombres de signes contraires est négatif : on écrit le signe devant.',
    lines: [chain(show(before), show(after))],
  }),
  dropSign: ({ before, after }) => ({
    text: 'Le numérateur est nul, donc le signe du dénominateur ne change rien.',
    lines: [chain(show(before), show(after))],
  }),
  alreadyWhole: ({ after }) => ({
    text: `Le nombre ${inProse(show(after))} est un entier : il n'y a rien à simplifier.`,
  }),
  wholeQuotient: ({ before, after }) => ({
    text: whyWhole(before),
    lines: [chain(show(before), show(after))],
    drawing: bars(before),
  }),
  irreducible: ({ after }) => ({
    text: `Le seul diviseur commun à ${say(absolute(after.top))} et ${say(after.bottom)} est 1 : la fraction $${show(after)}$ est **irréductible**.`,
    drawing: bars(after),
  }),
  reduce: ({ before, after }) => ({
    text: `Le plus grand diviseur commun à ${say(absolute(before.top))} et ${say(before.bottom)} est ${say(before.bottom / after.bottom)}. En simplifiant par ce nombre, on obtient une fraction **irréductible**.`,
    lines: [reduction({ before, after })],
    drawing: bars(before, after),
  }),
  checkEqual: ({ before, after }) => {
    const cross = (top, bottom) => chain(times(integer(top), integer(bottom)), integer(top * bottom));
    return after.bottom === 1n
      ? { text: 'On vérifie par une multiplication.', lines: [cross(after.top, before.bottom)] }
      : {
          text: 'On vérifie que les produits en croix sont égaux.',
          lines: [cross(before.top, after.bottom), cross(after.top, before.bottom)],
        };
  },
  plusZero: plain({ add: 'Ajouter 0 ne change pas un nombre.', subtract: 'Soustraire 0 ne change pas un nombre.' }),
  fromZero: plain('En soustrayant un nombre à 0, on obtient son opposé.'),
  timesZero: plain({
    multiply: 'Un des facteurs est nul, donc le produit est nul.',
    divide: 'Le quotient de 0 par un nombre non nul est 0.',
  }),
  timesOne: plain({
    multiply: "Un des facteurs vaut 1, donc le produit est égal à l'autre facteur.",
    divide: 'Le diviseur vaut 1, donc le quotient est égal au premier nombre.',
  }),
  timesMinusOne: plain({
    multiply: "Un des facteurs vaut $-1$, donc le produit est l'opposé de l'autre facteur.",
    divide: "Le diviseur vaut $-1$, donc le quotient est l'opposé du premier nombre.",
  }),
  divideIntegers: (step) =>
    plain("Le quotient de deux entiers s'écrit sous la forme d'une fraction.")({ ...step, operation: 'divide' }),
  addOpposite: ({ left, right, opposite }) => ({
    text: "Soustraire un nombre, c'est ajouter son opposé.",
    lines: [chain(written('subtract', left, right), written('add', left, opposite))],
  }),
  reduceFirst: ({ changes }) => ({
    text: "On simplifie d'abord : le dénominateur commun sera plus petit.",
    lines: changes.map(reduction),
  }),
  commonDenominator: ({ before, after }) => ({
    text: whyThisDenominator(before, after[0].bottom),
    lines: before.flatMap((pair, index) => {
      const factor = after[index].bottom / pair.bottom;
      return factor === 1n ? [] : chain(show(pair), scaled(pair, factor), show(after[index]));
    }),
  }),
  combine: ({ operation, left, right, result }) => {
    const verb = operation === 'add' ? 'additionne' : 'soustrait';
    const start = written(operation, left, right);
    if (result.bottom === 1n)
      return { text: `Les deux nombres sont entiers : on les ${verb}.`, lines: [chain(start, show(result))] };
    const together = stacked(OPERATIONS[operation](integer(left.top), integer(right.top)), integer(result.bottom));
    return {
      text: `Les dénominateurs sont égaux : on ${verb} les numérateurs et on garde le dénominateur.`,
      lines: [chain(start, together, signOnTop(result), show(result))],
      drawing: bars(left, right),
    };
  },
  invert: ({ left, right, inverse }) => ({
    text: `Diviser par un nombre non nul, c'est multiplier par son **inverse**. L'inverse de ${inProse(show(right))} est ${inProse(show(inverse))}.`,
    lines: [chain(written('divide', left, right), written('multiply', left, inverse))],
  }),
  multiplyIntegers: (step) =>
    plain('Les deux facteurs sont entiers : on les multiplie.')({ ...step, operation: 'multiply' }),
  productSign: ({ left, right, factors, sign }) => ({
    text:
      sign < 0
        ? 'Les deux facteurs sont de signes contraires : le produit est **négatif**.'
        : 'Les deux facteurs sont négatifs : le produit est **positif**.',
    lines: [chain(written('multiply', left, right), signed(sign, written('multiply', ...factors)))].filter((line) =>
      line.includes('='),
    ),
  }),
  multiply: ({ factors, sign, result }) => {
    const hasInteger = factors.some(({ bottom }) => bottom === 1n);
    const bottoms = factors.filter(({ bottom }) => bottom > 1n).map(({ bottom }) => integer(bottom));
    const together = stacked(times(...factors.map(({ top }) => integer(top))), times(...bottoms));
    return {
      text: hasInteger
        ? "On multiplie le numérateur par l'entier et on garde le dénominateur."
        : 'On multiplie les numérateurs entre eux et les dénominateurs entre eux.',
      lines: [chain(signed(sign, written('multiply', ...factors)), signed(sign, together), result && show(result))],
    };
  },
  cancel: ({ tops, bottoms, sign, result }) => {
    const remaining = (terms) => product(terms.map(({ rest }) => integer(rest)));
    const shared = tops.flatMap((term) => term.shared);
    return {
      text: `Avant de calculer, on fait apparaître les facteurs communs, puis on **simplifie** ${enumerate(shared.map((factor) => `par ${say(factor)}`))}.`,
      lines: [
        chain(
          signed(sign, stacked(withShared(tops), withShared(bottoms))),
          signed(sign, fractionOf(remaining(tops), remaining(bottoms))),
          show(result),
        ),
      ],
    };
  },
  checkInverse(step) {
    const links = undoing(step);
    const first = show(step.left);
    return {
      text: "On vérifie avec l'opération contraire, qui doit redonner le premier nombre.",
      lines: [chain(...links, !links.includes(first) && showReduced(step.left), first)],
    };
  },
};

export function results({ values: { result }, mode, endsOnBar, readings: { left, right, text } }) {
  if (text)
    return [resultRow('result', chain(text.name, exactly(result, (endsOnBar ? asFraction : asDecimal)(result))))];
  const start = mode === 'simplify' ? asTyped(left) : OPERATIONS[mode](asTyped(left), asTyped(right));
  const fraction = asFraction(result);
  const line =
    start === asDecimal(result)
      ? chain(start, fraction)
      : chain(start === fraction ? '' : start, exactly(result, fraction));
  return [resultRow('result', line)];
}
