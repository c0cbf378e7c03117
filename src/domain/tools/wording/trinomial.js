/** A trinomial apart from its discriminant: bringing it to one side, factorising at sight, its canonical form and its sign. */
import { signOf } from '../../numbers/exact.js';
import {
  chain,
  inBrackets,
  monomial,
  operand,
  opposite,
  squared,
  stacked,
  substituted,
  sum,
  times,
  toPlain,
} from '../../numbers/latex.js';
import { isSurd } from '../../numbers/surd.js';
import { holds } from '../algebra/relations.js';
import { polynomialOf, scaled } from '../algebra/terms.js';
import { related, writeIntervals, writeSide, writeSides } from './algebra.js';
import { writeExact } from './phrases.js';

// A longer root would not fit its column, so its name stands for it.
const LONGEST_HEADING = 7;
const WANTED = { '<': 'strictement négatif', '>': 'strictement positif', '≤': 'négatif ou nul', '≥': 'positif ou nul' };

export const trinomial = (a, b, c, letter) => sum(monomial(a, `${letter}^2`), monomial(b, letter), c);

export const writeTrinomial = ({ a, b, c, letter }, write) => trinomial(write(a), write(b), write(c), letter);

/** « −b » with b replaced and not yet worked out: −(−5). */
export const minusB = (b) => (b === '0' ? b : `-${operand(b)}`);

/** Each of `rows` is `{ label, signs, zeros }`: a sign around each root, and whether it is zero there. */
function signDrawing({ roots, named, letter }, rows, write) {
  const isShort = roots.every(
    (root) => (!isSurd(root) || !signOf(root.p)) && toPlain(writeExact(root, write)).length <= LONGEST_HEADING,
  );
  const nameOf = (root) => `${letter}_${roots.length === 1 ? 0 : named.indexOf(root) + 1}`;
  const told = rows
    .at(-1)
    .signs.map((sign) => (sign > 0 ? 'plus' : 'moins'))
    .join(', zéro, ');
  return {
    after: isShort
      ? undefined
      : `On note ${roots.map((root) => `$${nameOf(root)} = ${writeExact(root, write)}$`).join(' et ')}.`,
    drawing: {
      kind: 'signs',
      letter: `$${letter}$`,
      roots: roots.map((root) => `$${isShort ? writeExact(root, write) : nameOf(root)}$`),
      rows,
      alt: `Tableau de signes. De moins l’infini à plus l’infini, on lit sur la dernière ligne : ${told}.`,
    },
  };
}

const lastRow = (label, { roots, signs }) => ({ label, signs, zeros: roots.map(() => true) });

export const rules = {
  swapSides: (step, write) => ({
    text: `On échange les deux membres, pour avoir $${step.letter}^2$ à gauche${step.relation === '=' ? '' : " : l'inégalité se lit alors dans l'autre sens"}.`,
    lines: [writeSides(step, write)],
  }),
  oneSide(step, write) {
    const [left, right] = step.before;
    const moved = { ...step, sides: [[...left, ...right.map((term) => scaled(term, -1))], []] };
    return {
      text: 'On se ramène à un **second membre nul**, en soustrayant le membre de droite à chaque membre.',
      lines: [...new Set([moved, step].map((each) => writeSides(each, write)))],
    };
  },
  order: (step, write) => ({
    text: 'On ordonne les termes, du plus haut degré au plus bas.',
    lines: [writeSides(step, write)],
  }),
  commonFactor: ({ term, letter, relation }, write) => ({
    text: `Il n'y a pas de terme constant : on **factorise** par $${writeSide([{ ...term, factors: [] }], letter, write)}$. Le discriminant est inutile.`,
    lines: [writeSides({ sides: [[term], []], letter, relation }, write)],
  }),
  identity({ u, v, middle, term, letter, relation }, write) {
    const [first, second, sign] = [monomial(write(u), letter), write(v), middle < 0 ? '-' : '+'];
    const identity = middle ? `a^2 ${sign} 2ab + b^2 = (a ${sign} b)^2` : 'a^2 - b^2 = (a - b)(a + b)';
    const spelt = `${squared(first)} ${middle ? `${sign} ${times('2', first, second)} +` : '-'} ${squared(second)}`;
    const isOpposite = signOf(term.coefficient) < 0;
    return {
      text: `${isOpposite ? 'En mettant $-1$ en facteur, on' : 'On'} reconnaît l'**identité remarquable** $${identity}$, avec $a = ${first}$ et $b = ${second}$.`,
      lines: [
        related(isOpposite ? `-${inBrackets(spelt)}` : spelt, relation, '0'),
        writeSides({ sides: [[term], []], letter, relation }, write),
      ],
    };
  },
  seekRoots: (step, write) => ({
    text: "Pour connaître le signe du trinôme, on cherche d'abord ses **racines**, les solutions de l'équation :",
    lines: [`${writeTrinomial(step, write)} = 0`],
  }),
  canonical(step, write) {
    const [a, b, c, alpha, beta] = [step.a, step.b, step.c, step.vertex.x, step.vertex.y].map(write);
    const [start, form] = [
      writeTrinomial(step, write),
      sum(monomial(a, squared(sum(step.letter, opposite(alpha)))), beta),
    ];
    if (start === form)
      return { text: `Sans terme en $${step.letter}$, le trinôme $${start}$ est déjà sous sa **forme canonique**.` };
    return {
      text: `La **forme canonique** de $${start}$ est $a(${step.letter} - \\alpha)^2 + \\beta$, où $\\beta$ est la valeur du trinôme en $\\alpha$.`,
      lines: [
        chain('\\alpha', stacked('-b', '2a'), stacked(minusB(b), times('2', a)), alpha),
        chain('\\beta', substituted([a, squared(alpha)], [b, alpha], [c]), beta),
        chain(start, form),
      ],
    };
  },
  signTable(step, write) {
    const ofA = `du signe de son coefficient $a = ${write(step.a)}$, donc **${signOf(step.a) > 0 ? 'positif' : 'négatif'}**`;
    const law = [
      `n'a pas de racine : il est toujours ${ofA}`,
      `s'annule en sa racine. Partout ailleurs, il est ${ofA}`,
      `est ${ofA}, à l'extérieur de ses racines, et du signe contraire entre elles`,
    ][step.roots.length];
    return {
      text: `Le trinôme $${writeTrinomial(step, write)}$ ${law}.`,
      ...signDrawing(step, [lastRow('Signe', step)], write),
    };
  },
  productSigns(step, write) {
    const { product, roots, signs, letter } = step;
    const rows = product.factors.map((terms) => {
      const [b, a] = polynomialOf(terms);
      const zeros = roots.map((root) => root.equals(b.neg().div(a)));
      return {
        label: `$${writeSide(terms, letter, write)}$`,
        signs: signs.map((_, index) => signOf(a) * (index > zeros.indexOf(true) ? 1 : -1)),
        zeros,
      };
    });
    if (!product.constant.equals(1))
      rows.unshift({
        label: `$${write(product.constant)}$`,
        signs: signs.map(() => signOf(product.constant)),
        zeros: [false, false],
      });
    return {
      text: 'On dresse un **tableau de signes** : une ligne par facteur, puis la règle des signes donne le signe du produit.',
      ...signDrawing(step, [...rows, lastRow('Produit', step)], write),
    };
  },
  readSigns({ relation, roots, product, intervals }, write) {
    const [kind, fate] = holds(relation, 0) ? ['large', 'garde'] : ['stricte', 'exclut'];
    const zeros = roots.length > 1 ? "les valeurs qui l'annulent" : "la valeur qui l'annule";
    const ends = roots.length ? ` L'inégalité est ${kind} : on ${fate} ${zeros}.` : '';
    return {
      text: `On lit dans le tableau où le ${product && roots.length > 1 ? 'produit' : 'trinôme'} est **${WANTED[relation]}**.${ends}`,
      lines: [writeIntervals(intervals, write)],
      after: intervals.length ? undefined : "L'inéquation n'a aucune solution.",
    };
  },
};
