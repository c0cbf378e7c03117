import { ratio } from '../../numbers/exact.js';
import {
  asDecimal,
  asFraction,
  asTyped,
  chain,
  exactly,
  fractionOf,
  hasFraction,
  inBrackets,
  inProse,
  integer,
  minus,
  over,
  plus,
  stacked,
  times,
  toPlain,
} from '../../numbers/latex.js';
import { exactRows, figureRow, leadingTo, ordinal, sayInteger, unitSuffix } from './phrases.js';

const MOST_TERMS_SPELT = 16;

// Each value is shown as typed, then sorted, and again each time the form is drawn.
const written = new WeakMap();
function plainOf(item) {
  if (!written.has(item)) written.set(item, toPlain(asTyped(item)));
  return written.get(item);
}

const counted = (count) => `${sayInteger(count)} valeur${count > 1 ? 's' : ''}`;

function noteOn({ items, note, outOf }) {
  if (outOf) return `J'ai lu des notes sur ${outOf} : la moyenne et la médiane sont donc sur ${outOf} aussi.`;
  if (note === 'commasSeparate') {
    return "J'ai lu tes virgules comme des séparations. Pour des nombres à virgule, sépare les valeurs par des points-virgules : 12,5 ; 14.";
  }
  if (note !== 'commaIsDecimal') return undefined;
  const single = plainOf(items[0]);
  const two = single.includes(',') ? single.replace(',', ' ; ') : '12 ; 5';
  return `J'ai lu une seule valeur, ${single}. Pour en donner deux, sépare-les par un point-virgule : ${two}.`;
}

const readBack = (title, { items, outOf }) =>
  `**${title}**${outOf ? `, sur ${outOf}` : ''} : ${items.map(plainOf).join(' ; ')}`;

export function problem(_shown, _mode, { values, counts }) {
  if (!values) return 'Moyenne et médiane de la série…';
  const series = readBack(counted(values.items.length), values);
  return counts ? `${series}\n${readBack('Effectifs ou coefficients', counts)}` : series;
}

export const doubt = ({ values }) => values?.note && noteOn(values);

const quartile = (index) => (step, write) => {
  const { count, quartileRanks, q1, q3 } = step;
  const [name, which, share, top] = index
    ? ['Q_3', 'troisième', 'les trois quarts', times('3', integer(count))]
    : ['Q_1', 'premier', 'un quart', integer(count)];
  const exact = ratio(count * (index ? 3n : 1n), 4);
  return {
    grade: '2de',
    text: `Le **${which} quartile** est la plus petite valeur telle qu'au moins ${share} des valeurs lui soient inférieures ou égales. Comme $${stacked(top, '4')} = ${asDecimal(exact)}$, c'est la ${ordinal(quartileRanks[index])} valeur${exact.d > 1n ? " : le rang s'arrondit à l'entier supérieur" : ''}.`,
    lines: [chain(name, write(index ? q3 : q1))],
    after: index
      ? `L'écart interquartile est $${chain('Q_3 - Q_1', minus(write(q3), write(q1)), write(q3.sub(q1)))}$.`
      : undefined,
  };
};

/** The terms of a sum of `count` of them, with dots for the middle of a long one. */
const abridged = (count, termAt) =>
  count > MOST_TERMS_SPELT
    ? [...[0, 1, 2].map(termAt), '\\dots', termAt(count - 1)]
    : Array.from({ length: count }, (_, index) => termAt(index));

const meanLine = (total, divisor, mean, write) =>
  leadingTo(['\\text{moyenne}', over(write(total), divisor)], mean, write);

export const advice = {
  counts: {
    hint: 'Écris les valeurs, puis leurs effectifs ou leurs coefficients dans le même ordre. Sépare-les par des points-virgules.',
    idea: 'Dans une **moyenne pondérée**, chaque valeur compte autant de fois que l’indique son effectif ou son coefficient.',
    trap: 'Divise par le **total** des effectifs ou des coefficients, pas par le nombre de colonnes du tableau.',
  },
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
    const terms = abridged(items.length, (index) => asTyped(items[index]));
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
  mean: ({ sum, count, mean }, write) => ({
    text: "La **moyenne** est le quotient de cette somme par l'effectif total.",
    lines: [meanLine(sum, integer(count), mean, write)],
  }),
  totalWeight: ({ counts, weight, areCounts }, write) => ({
    text: areCounts
      ? `On additionne les effectifs, ou les coefficients : le total est ${inProse(write(weight))}.`
      : 'On additionne les coefficients.',
    lines:
      counts.length > 1
        ? [chain(plus(...abridged(counts.length, (index) => asTyped(counts[index]))), write(weight))]
        : [],
  }),
  weightedSum({ items, counts, sum, areCounts }, write) {
    const products = abridged(items.length, (index) => times(asTyped(counts[index]), asTyped(items[index])));
    const terms = abridged(items.length, (index) => write(counts[index].value.mul(items[index].value)));
    return {
      text: `On multiplie chaque valeur par son ${areCounts ? 'effectif' : 'coefficient'}, puis on additionne les produits.`,
      lines: [chain(plus(...products), plus(...terms), write(sum))],
    };
  },
  weightedMean: ({ sum, weight, mean, areCounts }, write) => ({
    text: `La **moyenne pondérée** est le quotient de cette somme par ${areCounts ? "l'effectif total" : 'la somme des coefficients'}.`,
    lines: [meanLine(sum, write(weight), mean, write)],
  }),
  noMedian: () => ({
    text: 'Ces coefficients ne sont pas tous entiers : ce ne sont pas des effectifs, donc on ne cherche pas de médiane.',
  }),
  cumulate: ({ rows, ranks }) => ({
    text: "On range les valeurs dans l'ordre croissant et on calcule les **effectifs cumulés**. La valeur d'un rang donné est la première dont l'effectif cumulé atteint ce rang.",
    drawing: {
      kind: 'counts',
      rows: rows.map(({ item, count, cumulated }) => [plainOf(item), sayInteger(count), sayInteger(cumulated)]),
      middle: ranks.map((rank) => rows.findIndex(({ cumulated }) => cumulated >= rank)),
      alt: 'Tableau des effectifs cumulés croissants',
    },
  }),
  range: ({ least, greatest, range }, write) => ({
    grade: '3e',
    text: "L'**étendue** est la différence entre la plus grande et la plus petite valeur.",
    lines: [chain('\\text{étendue}', minus(write(greatest), write(least)), write(range))],
  }),
  firstQuartile: quartile(0),
  thirdQuartile: quartile(1),
  sort: ({ items, order, ranks }) => ({
    text: "Pour la médiane, on range les valeurs dans l'ordre croissant et on repère le milieu de la liste.",
    drawing: {
      kind: 'series',
      values: order.map((index) => plainOf(items[index])),
      middle: ranks.map((rank) => Number(rank) - 1),
      alt: 'Les valeurs, dans l’ordre croissant',
    },
  }),
  median({ count, ranks, middle, median }, write) {
    const result = exactly(median, write(median));
    if (ranks.length === 1) {
      return {
        text: `L'effectif, ${sayInteger(count)}, est impair : la **médiane** est la ${ordinal(ranks[0])} valeur. Il y a ${counted(ranks[0] - 1n)} avant elle et autant après.`,
        lines: [chain('\\text{médiane}', result)],
      };
    }
    const both = plus(...middle.map(write));
    return {
      text: `L'effectif, ${sayInteger(count)}, est pair : on prend pour **médiane** la moyenne de la ${ordinal(ranks[0])} et de la ${ordinal(ranks[1])} valeur.`,
      lines: [chain('\\text{médiane}', over(hasFraction(both) ? inBrackets(both) : both, '2'), result)],
    };
  },
  check: ({ least, greatest, mean, median }, write) => ({
    text: 'On contrôle que la moyenne et la médiane sont comprises entre la plus petite et la plus grande valeur.',
    lines: [...new Set([mean, median].map((value) => [least, value, greatest].map(write).join(' \\le ')))],
  }),
};

export function results({ values: { count, mean, median, range, q1, q3 }, readings, steps }) {
  const { items, outOf } = readings.values;
  const suffix = unitSuffix(items.find(({ unit }) => unit)?.unit);
  const onScale = { suffix: outOf ? `/${outOf}` : suffix };
  const rows = [figureRow('mean', mean, onScale), ...exactRows(mean)];
  if (!median) return [...rows, figureRow('weight', count, { isMinor: true })];
  const quartiles = steps.at(-1).rule === 'thirdQuartile' ? Object.entries({ q1, q3 }) : [];
  return [
    ...rows,
    figureRow('median', median, onScale),
    figureRow('count', ratio(count), { isMinor: true }),
    figureRow('range', range, { suffix, isMinor: true, grade: '3e' }),
    ...quartiles.map(([label, value]) => figureRow(label, value, { ...onScale, isMinor: true, grade: '2de' })),
  ];
}
