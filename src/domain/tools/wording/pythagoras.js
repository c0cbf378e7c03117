import {
  asSurd,
  chain,
  decimalTail,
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
import { BLANK, resultRow } from './phrases.js';

const LONGEST_LABEL = 9;

const squareOf = (length) => length.mul(length);
const lengthOf = ({ square, length }, write) => (isSurd(length) ? radical(write(square)) : write(length));
const lengthWithTail = (step, write) => lengthOf(step, write) + decimalTail(step.length, lengthOf(step, write));

/** Three sides as `{ name, size, label }`: the two that meet at `corner`, then the longest. */
function triangle(sides, corner, isRight) {
  const told = sides.map(({ name, label }) => (label === '?' ? `${name} est cherché` : `${name} mesure ${label}`));
  return {
    kind: 'triangle',
    sides: sides.map((side) => ({ ...side, label: side.label.length > LONGEST_LABEL ? side.name : side.label })),
    corner,
    isRight,
    alt: `Triangle ABC${isRight ? ` rectangle en ${corner}` : ''} : ${told.join(', ')}.`,
  };
}

export function problem({ a = BLANK, b = BLANK, c = BLANK, hypotenuse = BLANK, leg = BLANK }, mode) {
  if (mode === 'check') return `$AB = ${a}$, $AC = ${b}$ et $BC = ${c}$.\nLe triangle $ABC$ est-il rectangle ?`;
  const [given, unknown] =
    mode === 'leg' ? [`$BC = ${hypotenuse}$ et $AB = ${leg}$`, 'AC'] : [`$AB = ${a}$ et $AC = ${b}$`, 'BC'];
  return `$ABC$ est rectangle en $A$.\n${given}. Calculer $${unknown}$.`;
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

export const rules = {
  rightTriangle({ known, square }, write) {
    const side = (name) => ({
      name,
      size: Math.sqrt((known[name] ? squareOf(known[name]) : square).valueOf()),
      label: known[name] ? toPlain(write(known[name])) : '?',
    });
    return {
      text: "Le triangle $ABC$ est rectangle en $A$. Son **hypoténuse** est le côté opposé à l'angle droit : $[BC]$.",
      drawing: triangle(['AB', 'AC', 'BC'].map(side), 'A', true),
    };
  },
  theorem: () => ({ text: "D'après le **théorème de Pythagore**, on a :", lines: ['BC^2 = AB^2 + AC^2'] }),
  addSquares: ({ known: { AB, AC }, square }, write) => ({
    text: 'On remplace par les longueurs connues, puis on calcule.',
    lines: [
      plus(squared(write(AB)), squared(write(AC))),
      plus(write(squareOf(AB)), write(squareOf(AC))),
      write(square),
    ].map((link) => chain('BC^2', link)),
  }),
  substitute: ({ known: { AB, BC } }, write) => ({
    text: 'On remplace par les longueurs connues.',
    lines: [
      chain(squared(write(BC)), plus(squared(write(AB)), 'AC^2')),
      chain(write(squareOf(BC)), plus(write(squareOf(AB)), 'AC^2')),
    ],
  }),
  subtractSquares: ({ known: { AB, BC }, square }, write) => ({
    text: 'On isole $AC^2$ par une soustraction.',
    lines: [chain('AC^2', minus(write(squareOf(BC)), write(squareOf(AB))), write(square))],
  }),
  root: (step, write) => ({
    text: `Comme $${step.unknown}$ est une longueur, c'est un nombre positif : on prend la **racine carrée**.`,
    lines: [chain(step.unknown, !isSurd(step.length) && radical(write(step.square)), lengthWithTail(step, write))],
    after: isSurd(step.length)
      ? `La valeur exacte est $${lengthOf(step, write)}$ ; le nombre ${toPlain(rounded(step.length))} en est un arrondi.`
      : undefined,
  }),
  checkHypotenuse(step, write) {
    const { AB, AC } = step.known;
    return {
      text: "On contrôle : l'hypoténuse est plus longue que chacun des deux autres côtés, et plus courte que leur somme.",
      lines: [`${write(AB.gt(AC) ? AB : AC)} < ${lengthOf(step, write)} < ${plus(write(AB), write(AC))}`],
    };
  },
  checkLeg(step, write) {
    const { AB, BC } = step.known;
    const squares = plus(squared(write(AB)), squared(lengthOf(step, write)));
    return {
      text: "On vérifie qu'on retrouve le carré de l'hypoténuse.",
      lines: [chain(squares, plus(write(squareOf(AB)), write(step.square)), write(squareOf(BC)), squared(write(BC)))],
    };
  },
  simplifyRoot: ({ square, length }, write) => ({
    text: '**Au lycée**, on simplifie cette racine en faisant apparaître un carré.',
    lines: [
      chain(radical(write(square)), radical(times(write(squareOf(length.q)), integer(length.r))), asSurd(length)),
    ],
  }),
  longestSide({ longest, others }, write) {
    const isTied = others.some(({ length }) => length.equals(longest.length));
    const sides = [...others, longest].map(({ name, length }) => ({
      name,
      size: length.valueOf(),
      label: toPlain(write(length)),
    }));
    return {
      text: isTied
        ? `Dans le triangle $ABC$, aucun côté n'est plus long que $[${longest.name}]$ : c'est avec lui qu'on fait le test.`
        : `Dans le triangle $ABC$, le plus long côté est $[${longest.name}]$ : lui seul peut être l'hypoténuse.`,
      drawing: triangle(sides, longest.facing, false),
    };
  },
  longestSquare: ({ longest, square }, write) => ({
    text: "**D'une part**, on calcule le carré de sa longueur.",
    lines: [chain(squared(longest.name), squared(write(longest.length)), write(square))],
  }),
  otherSquares({ others, otherSquares }, write) {
    const added = (term) => plus(...others.map(term));
    return {
      text: "**D'autre part**, on calcule la somme des carrés des deux autres longueurs.",
      lines: [
        chain(
          added(({ name }) => squared(name)),
          added(({ length }) => squared(write(length))),
          added(({ length }) => write(squareOf(length))),
          write(otherSquares),
        ),
      ],
    };
  },
  converse: (step) => ({
    text: 'On constate que les deux résultats sont égaux.',
    lines: [equality(step, '=')],
    after: `D'après la **réciproque** du théorème de Pythagore, le triangle $ABC$ est rectangle en $${step.longest.facing}$.`,
  }),
  contrapositive: (step) => ({
    text: 'On constate que les deux résultats sont différents.',
    lines: [equality(step, '\\ne')],
    after: "D'après la **contraposée** du théorème de Pythagore, le triangle $ABC$ n'est pas rectangle.",
  }),
};

export function results({ values, mode }, write) {
  if (mode === 'check')
    return [{ verdict: values.rightAngled ? 'rightAngled' : 'notRightAngled', detail: values.vertex }];
  return [resultRow(mode, chain(mode === 'leg' ? 'AC' : 'BC', lengthWithTail(values, write)))];
}
