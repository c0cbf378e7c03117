import {
  asSurd,
  chain,
  exactly,
  integer,
  minus,
  plus,
  radical,
  rounded,
  squared,
  times,
  toPlain,
} from '../../numbers/latex.js';
import { isSurd } from '../../numbers/surd.js';
import { toLatex } from '../../typed/index.js';
import { nameSides } from '../solvers/pythagoras.js';
import { BLANK, resultRow } from './phrases.js';

const LONGEST_LABEL = 9;

const squareOf = (length) => length.mul(length);
const lengthOf = ({ square, length }, write) => (isSurd(length) ? radical(write(square)) : write(length));
const sideOf = ({ tree, value }, write) => (tree ? toLatex(tree) : write(value));

function lengthWithTail(step, write) {
  const unit = step.unit ? `\\text{ ${step.unit}}` : '';
  return exactly(step.length, lengthOf(step, write), unit);
}

/** The two sides that meet at the corner, then the longest. */
function drawTriangle({ triangle, square }, sides, isRight, write) {
  const drawn = sides.map((side) => ({
    name: side.name,
    size: Math.sqrt((side.square ?? square).valueOf()),
    label: side.value ? toPlain(sideOf(side, write)) : '?',
  }));
  const isPlain = ({ label }) => !/[\\{]/.test(label);
  const told = drawn
    .filter(isPlain)
    .map(({ name, label }) => (label === '?' ? `${name} est cherché` : `${name} mesure ${label}`));
  const corner = sides[2].facing;
  return {
    kind: 'triangle',
    sides: drawn.map((side) => ({
      ...side,
      label: side.label.length > LONGEST_LABEL || !isPlain(side) ? side.name : side.label,
    })),
    corner,
    isRight,
    alt: `Triangle ${triangle}${isRight ? ` rectangle en ${corner}` : ''} : ${told.join(', ')}.`,
  };
}

export function problem(shown, mode, readings) {
  const points = readings.points?.value;
  const sides = nameSides({ points, corner: readings.corner?.value });
  const triangle = points?.join('') ?? 'ABC';
  const given = (field) =>
    `$${sides[field].name} = ${readings[field]?.tree ? toLatex(readings[field].tree) : (shown[field] ?? BLANK)}$`;
  if (mode === 'check')
    return `${given('a')}, ${given('b')} et ${given('c')}.\nLe triangle $${triangle}$ est-il rectangle ?`;
  const [first, second, unknown] = mode === 'leg' ? ['hypotenuse', 'leg', 'b'] : ['a', 'b', 'c'];
  return `$${triangle}$ est rectangle en $${sides.c.facing}$.\n${given(first)} et ${given(second)}. Calculer $${sides[unknown].name}$.`;
}

export const advice = {
  hypotenuse: {
    hint: "Donne-moi les longueurs des deux côtés de l'angle droit, dans la même unité. Je calcule celle de l'hypoténuse.",
    idea: "Dans un triangle rectangle, le carré de l'hypoténuse est égal à la **somme des carrés** des deux autres côtés.",
    trap: "On additionne les carrés, pas les longueurs. Et à la fin, n'oublie pas la racine carrée : ce n'est pas la moitié !",
  },
  leg: {
    hint: "Donne-moi les longueurs de l'hypoténuse et d'un autre côté, dans la même unité. Je calcule celle du troisième.",
    idea: "J'écris la même égalité que pour l'hypoténuse, puis je trouve le carré qui manque par une **soustraction**.",
    trap: "Si ton résultat dépasse l'hypoténuse, tu as sans doute additionné les carrés au lieu de les soustraire.",
  },
  check: {
    hint: "Donne-moi les trois longueurs, dans la même unité et dans l'ordre que tu veux. Je te dis si le triangle est rectangle.",
    idea: 'Je compare le carré du **plus long côté** à la somme des carrés des deux autres.',
    trap: "N'écris pas l'égalité de Pythagore dès le début : tu ne sais pas encore si elle est vraie. Fais deux calculs séparés.",
  },
};

const equality = ({ longest, others }, relation) =>
  `${squared(longest.name)} ${relation} ${plus(...others.map(({ name }) => squared(name)))}`;

/** 3² + 4², then 9 + 16. */
const sumOfSquares = (sides, write) => [
  plus(...sides.map((side) => squared(sideOf(side, write)))),
  plus(...sides.map(({ square }) => write(square))),
];

export const rules = {
  rightTriangle: (step, write) => ({
    text: `Le triangle $${step.triangle}$ est rectangle en $${step.sides[2].facing}$. Son **hypoténuse** est le côté opposé à l'angle droit : $[${step.sides[2].name}]$.`,
    drawing: drawTriangle(step, step.sides, true, write),
  }),
  theorem: ({ sides }) => ({
    text: "D'après le **théorème de Pythagore**, on a :",
    lines: [equality({ longest: sides[2], others: sides.slice(0, 2) }, '=')],
  }),
  addSquares: ({ sides, unknown, square }, write) => ({
    text: 'On remplace par les longueurs connues, puis on calcule.',
    lines: [...sumOfSquares(sides.slice(0, 2), write), write(square)].map((link) => chain(squared(unknown), link)),
  }),
  substitute: ({ sides: [leg, , hypotenuse], unknown }, write) => ({
    text: 'On remplace par les longueurs connues.',
    lines: [
      chain(squared(sideOf(hypotenuse, write)), plus(squared(sideOf(leg, write)), squared(unknown))),
      chain(write(hypotenuse.square), plus(write(leg.square), squared(unknown))),
    ],
  }),
  subtractSquares: ({ sides: [leg, , hypotenuse], unknown, square }, write) => ({
    text: `On isole $${squared(unknown)}$ par une soustraction.`,
    lines: [chain(squared(unknown), minus(write(hypotenuse.square), write(leg.square)), write(square))],
  }),
  root: (step, write) => ({
    text: `Comme $${step.unknown}$ est une longueur, c'est un nombre positif : on prend la **racine carrée**.`,
    lines: [chain(step.unknown, !isSurd(step.length) && radical(write(step.square)), lengthWithTail(step, write))],
    after: isSurd(step.length)
      ? `La valeur exacte est $${lengthOf(step, write)}$ ; le nombre ${toPlain(rounded(step.length))} en est un arrondi.`
      : undefined,
  }),
  checkHypotenuse(step, write) {
    const [first, second] = step.sides;
    return {
      text: "On contrôle : l'hypoténuse est plus longue que chacun des deux autres côtés, et plus courte que leur somme.",
      lines: [
        `${sideOf(first.square.gt(second.square) ? first : second, write)} < ${lengthOf(step, write)} < ${plus(sideOf(first, write), sideOf(second, write))}`,
      ],
    };
  },
  checkLeg(step, write) {
    const [leg, , hypotenuse] = step.sides;
    const squares = plus(squared(sideOf(leg, write)), squared(lengthOf(step, write)));
    return {
      text: "On vérifie qu'on retrouve le carré de l'hypoténuse.",
      lines: [
        chain(
          squares,
          plus(write(leg.square), write(step.square)),
          write(hypotenuse.square),
          squared(sideOf(hypotenuse, write)),
        ),
      ],
    };
  },
  simplifyRoot: ({ square, length }, write) => ({
    text: '**Au lycée**, on simplifie cette racine en faisant apparaître un carré.',
    lines: [
      chain(radical(write(square)), radical(times(write(squareOf(length.q)), integer(length.r))), asSurd(length)),
    ],
  }),
  longestSide(step, write) {
    const { longest, others, triangle } = step;
    const isTied = others.some(({ square }) => square.equals(longest.square));
    return {
      text: isTied
        ? `Dans le triangle $${triangle}$, aucun côté n'est plus long que $[${longest.name}]$ : c'est avec lui qu'on fait le test.`
        : `Dans le triangle $${triangle}$, le plus long côté est $[${longest.name}]$ : lui seul peut être l'hypoténuse.`,
      drawing: drawTriangle(step, [...others, longest], false, write),
    };
  },
  longestSquare: ({ longest }, write) => ({
    text: "**D'une part**, on calcule le carré de sa longueur.",
    lines: [chain(squared(longest.name), squared(sideOf(longest, write)), write(longest.square))],
  }),
  otherSquares: ({ others, otherSquares }, write) => ({
    text: "**D'autre part**, on calcule la somme des carrés des deux autres longueurs.",
    lines: [
      chain(plus(...others.map(({ name }) => squared(name))), ...sumOfSquares(others, write), write(otherSquares)),
    ],
  }),
  converse: (step) => ({
    text: 'On constate que les deux résultats sont égaux.',
    lines: [equality(step, '=')],
    after: `D'après la **réciproque** du théorème de Pythagore, le triangle $${step.triangle}$ est rectangle en $${step.longest.facing}$.`,
  }),
  contrapositive: (step) => ({
    text: 'On constate que les deux résultats sont différents.',
    lines: [equality(step, '\\ne')],
    after: `D'après la **contraposée** du théorème de Pythagore, le triangle $${step.triangle}$ n'est pas rectangle.`,
  }),
};

export function results({ values, mode, steps: [step] }, write) {
  if (mode === 'check')
    return [{ verdict: values.rightAngled ? 'rightAngled' : 'notRightAngled', detail: values.vertex }];
  return [resultRow(mode, chain(step.unknown, lengthWithTail(step, write)))];
}
