import {
  asFraction,
  asTyped,
  chain,
  exactly,
  fractionOf,
  hasFraction,
  inBrackets,
  inProse,
  integer,
  over,
  plus,
  stacked,
  toPlain,
} from '../../numbers/latex.js';
import { resultRow } from './phrases.js';

const MOST_TERMS_SPELT = 16;

// Each value is shown as typed, then sorted, and again each time the form is drawn.
const written = new WeakMap();
function plainOf(item) {
  if (!written.has(item)) written.set(item, toPlain(asTyped(item)));
  return written.get(item);
}

const counted = (count) => `${count} valeur${count > 1 ? 's' : ''}`;
const ordinal = (rank) => (rank === 1 ? '1re' : `${rank}e`);

function noteOn({ items, note }) {
  if (note === 'commasSeparate') {
    return "J'ai lu tes virgules comme des séparations. Pour des nombres à virgule, sépare les valeurs par des points-virgules : 12,5 ; 14.";
  }
  if (note !== 'commaIsDecimal') return undefined;
  const single = plainOf(items[0]);
  const two = single.includes(',') ? single.replace(',', ' ; ') : '12 ; 5';
  return `J'ai lu une seule valeur, ${single}. Pour en donner deux, sépare-les par un point-virgule : ${two}.`;
}

export const problem = (_shown, _mode, { values }) =>
  values
    ? `**${counted(values.items.length)}** : ${values.items.map(plainOf).join(' ; ')}`
    : 'Moyenne et médiane de la série…';

export const doubt = ({ values }) => values && noteOn(values);

export const advice = {
  hint: 'Écris tes valeurs en les séparant par des points-virgules, comme 12,5 ; 14 ; 9. Tu peux aussi coller une colonne de tableur.',
  idea: 'La **moyenne** partage le total en parts égales. La **médiane** partage la série rangée en deux groupes de même effectif.',
  trap: 'Range toujours les valeurs avant de chercher la médiane, en gardant celles qui se répètent. Et ne confonds pas la médiane avec son rang !',
};

export const rules = {
  read: (step) => ({
    text: `On compte les valeurs : l'effectif total est **${step.count}**.`,
    drawing: {
      kind: 'series',
      values: step.items.map(plainOf),
      middle: [],
      alt: 'Les valeurs, dans l’ordre de la saisie',
    },
    after: noteOn(step),
  }),
  single: ({ count, mean }, write) => ({
    text: `${count > 1 ? 'Toutes les valeurs sont les mêmes, donc' : 'Avec une seule valeur,'} la moyenne et la médiane sont égales à cette valeur : ${inProse(write(mean))}.`,
  }),
  sum({ items, count, sum, denominator }, write) {
    const terms =
      count > MOST_TERMS_SPELT
        ? [...items.slice(0, 3).map(asTyped), '\\dots', asTyped(items.at(-1))]
        : items.map(asTyped);
    if (count > MOST_TERMS_SPELT || denominator === 1n || !terms.some(hasFraction))
      return { text: `On additionne les ${count} valeurs.`, lines: [chain(plus(...terms), write(sum))] };
    const top = (value) => asFraction(value.mul(denominator));
    const bottom = integer(denominator);
    const together = stacked(plus(...items.map(({ value }) => top(value))), bottom);
    return {
      text: `On additionne les ${count} valeurs, en les écrivant avec le même dénominateur.`,
      lines: [chain(plus(...terms), together, fractionOf(top(sum), bottom), write(sum))],
    };
  },
  mean({ sum, count, mean }, write) {
    const quotient = over(write(sum), String(count));
    return {
      text: "La **moyenne** est le quotient de cette somme par l'effectif total.",
      lines: [chain('\\text{moyenne}', quotient !== write(mean) && quotient, exactly(mean, write(mean)))],
    };
  },
  sort: ({ items, order, ranks }) => ({
    text: "Pour la médiane, on range les valeurs dans l'ordre croissant et on repère le milieu de la liste.",
    drawing: {
      kind: 'series',
      values: order.map((index) => plainOf(items[index])),
      middle: ranks.map((rank) => rank - 1),
      alt: 'Les valeurs, dans l’ordre croissant',
    },
  }),
  median({ count, ranks, middle, median }, write) {
    const result = exactly(median, write(median));
    if (ranks.length === 1) {
      return {
        text: `L'effectif, ${count}, est impair : la **médiane** est la ${ordinal(ranks[0])} valeur. Il y a ${counted(ranks[0] - 1)} avant elle et autant après.`,
        lines: [chain('\\text{médiane}', result)],
      };
    }
    const both = plus(...middle.map(write));
    return {
      text: `L'effectif, ${count}, est pair : on prend pour **médiane** la moyenne de la ${ordinal(ranks[0])} et de la ${ordinal(ranks[1])} valeur.`,
      lines: [chain('\\text{médiane}', over(hasFraction(both) ? inBrackets(both) : both, '2'), result)],
    };
  },
  check: ({ least, greatest, mean, median }, write) => ({
    text: 'On contrôle que la moyenne et la médiane sont comprises entre la plus petite et la plus grande valeur.',
    lines: [...new Set([mean, median].map((value) => [least, value, greatest].map(write).join(' \\le ')))],
  }),
};

export const results = ({ values: { count, mean, median } }, write) => [
  resultRow('mean', exactly(mean, write(mean))),
  resultRow('median', exactly(median, write(median))),
  resultRow('count', String(count)),
];
