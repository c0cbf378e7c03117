import { asDecimal, chain, dividedBy, exactly, integer, plus, times, toPlain } from '../../numbers/latex.js';
import { findUnit, UNITS } from '../unitTable.js';
import { BLANK, centred, resultRow, sayInteger } from './phrases.js';

const unitOf = ({ stem, digits = 1 }) => `\\text{ ${stem}}${digits > 1 ? `^${digits}` : ''}`;
const measure = (latex, unit) => latex + unitOf(unit);
const onAClock = (parts) => parts.map(({ count, unit }) => measure(integer(count), unit)).join('\\ ');
const conversion = ({ value, from, result, to }, write) =>
  `${measure(write(value), from)} = ${exactly(result, write(result), unitOf(to))}`;

export const problem = ({ value = BLANK }, _mode, { from, to }) =>
  from && to ? centred(`${measure(value, from.value)} = ${measure('{?}', to.value)}`) : '';

export const advice = {
  hint: "Écris ta mesure, puis choisis l'unité de départ et l'unité d'arrivée.",
  idea: "La grandeur ne change pas : si l'unité est **plus petite**, il en faut **davantage**, et inversement.",
  trap: "Dans le tableau, c'est le chiffre des **unités** qui va dans la colonne de l'unité, pas forcément le dernier chiffre du nombre.",
  area: {
    trap: 'Un carré de 1 m de côté contient $10 \\times 10$ carrés de 1 dm de côté : 1 m² vaut 100 dm², et non 10 dm².',
  },
  volume: { trap: "Un litre, c'est 1 dm³ : un cube de 10 cm d'arête. Dans 1 m³, il y en a 1 000 !" },
  time: { trap: "Une heure compte 60 minutes, pas 100 : 1,5 h, c'est 1 h 30 min, et non 1 h 50 min." },
};

const NEIGHBOURS = {
  length: "Chaque unité de longueur vaut 10 fois l'unité immédiatement inférieure.",
  mass: "Du kilogramme au milligramme, chaque unité de masse vaut 10 fois l'unité immédiatement inférieure.",
  capacity: "Chaque unité de contenance vaut 10 fois l'unité immédiatement inférieure.",
  area: "Chaque unité d'aire vaut 100 fois l'unité immédiatement inférieure.",
  volume: "Chaque unité de volume vaut 1 000 fois l'unité immédiatement inférieure.",
};
const OWN_NAMES = {
  t: 'Une tonne vaut 1 000 kg.',
  q: 'Un quintal vaut 100 kg.',
  ha: 'Un hectare vaut 1 hm².',
  a: 'Un are vaut 1 dam².',
};

function linkInWords(first, second) {
  const [large, small] = first.size.gt(second.size) ? [first, second] : [second, first];
  return large !== small && `1 ${large.symbol} vaut ${sayInteger(large.size.div(small.size).n)} ${small.symbol}`;
}

/** The facts that link two metric units. */
function whyRelated({ large, small, factor }) {
  const own = [large, small].flatMap(({ id }) => OWN_NAMES[id] ?? []);
  const families = [...new Set([large, small].map(({ family }) => (family === 'land' ? 'area' : family)))];
  if (families.length > 1) {
    const [litres, cubes] = large.family === 'capacity' ? [large, small] : [small, large];
    const links = [linkInWords(litres, findUnit('L')), linkInWords(cubes, findUnit('dm3'))].filter(Boolean);
    return `Un litre vaut 1 dm³.${links.length ? ` De plus, ${links.join(' et ')}.` : ''}`;
  }
  const needsLadder = !factor.equals(1) && !(large.family === 'mass' && own.length && small.exponent >= 3);
  return [...own, ...(needsLadder ? [NEIGHBOURS[families[0]]] : [])].join(' ');
}

const TIME_FACTS = {
  d: 'un jour dure 24 heures',
  h: 'une heure dure 60 minutes',
  min: 'une minute dure 60 secondes',
  s: 'une seconde dure 1 000 millisecondes',
};

const COLUMNS = ['', 'une colonne', 'deux colonnes', 'trois colonnes'];

export const rules = {
  sameUnit: () => ({ text: "L'unité d'arrivée est la même que l'unité de départ : la mesure ne change pas." }),
  zero: (step, write) => ({
    text: "Une mesure nulle reste nulle, quelle que soit l'unité.",
    lines: [conversion(step, write)],
  }),
  sameSize: (step, write) => ({
    text: `${whyRelated(step)} Les deux unités sont donc égales, et le nombre ne change pas.`,
    lines: [conversion(step, write)],
  }),
  relation: (step) => ({
    text: whyRelated(step),
    lines: [chain(measure('1', step.large), measure(integer(step.factor.n), step.small))],
  }),
  timeRelation({ large, small, factor }) {
    const path = UNITS.time.filter(({ size }) => size.lte(large.size) && size.gte(small.size));
    const factors = path.slice(1).map((unit, index) => integer(path[index].size.n / unit.size.n));
    return {
      text: `On sait qu'${path
        .slice(0, -1)
        .map(({ id }) => TIME_FACTS[id])
        .join(", qu'")
        .replace(/, (?!.*, )/, ' et ')}.`,
      lines: [chain(measure('1', large), measure(times(...factors), small), measure(integer(factor.n), small))],
    };
  },
  scale(step, write) {
    const { value, result, isToSmaller, factor } = step;
    const [comparison, verb, operate] = isToSmaller ? ['petite', 'multiplie', times] : ['grande', 'divise', dividedBy];
    return {
      text: `L'unité d'arrivée est ${sayInteger(factor.n)} fois plus ${comparison} : on **${verb}** par ${sayInteger(factor.n)}.`,
      lines: [chain(operate(write(value), integer(factor.n)), write(result)), conversion(step, write)],
    };
  },
  table({ value, result, from, to, table }) {
    const [given, found] = [value, result].map((number) => toPlain(asDecimal(number)));
    const addsZeros = table.rows[1].some(({ isAdded }) => isAdded);
    return {
      text:
        `On le retrouve dans le tableau de conversion${table.span > 1 ? `, avec ${COLUMNS[table.span]} par unité` : ''}. ` +
        `On place le chiffre des unités de ${given} sous « ${from.symbol} », puis on lit le nombre dont le chiffre des unités est sous « ${to.symbol} »` +
        (addsZeros ? ', en complétant par des zéros.' : '.'),
      drawing: {
        kind: 'conversion',
        ...table,
        alt: `Tableau de conversion. Première ligne : ${given} ${from.symbol}. Deuxième ligne : ${found} ${to.symbol}.`,
      },
    };
  },
  clock({ value, from, parts }, write) {
    // In the smallest unit at hand, the duration is whole and splits by Euclidean divisions.
    const smallest = from.size.lt(parts.at(-1).unit.size) ? from : parts.at(-1).unit;
    const inSmallest = ({ count, unit }) => {
      const size = unit.size.div(smallest.size);
      return measure(size.gt(1) ? times(integer(count), write(size)) : integer(count), smallest);
    };
    const total = measure(write(value.mul(from.size).div(smallest.size)), smallest);
    return {
      text: 'On peut aussi écrire cette durée avec plusieurs unités, en commençant par la plus grande.',
      lines: [chain(measure(write(value), from), total, plus(...parts.map(inSmallest)), onAClock(parts))],
    };
  },
  check: ({ value, result, isToSmaller, factor }, write) => ({
    text: 'On vérifie en faisant la conversion dans l’autre sens.',
    lines: [chain((isToSmaller ? dividedBy : times)(write(result), integer(factor.n)), write(value))],
  }),
};

export function results({ values: { parts }, steps: [step] }, write) {
  const row = resultRow('result', conversion(step, write));
  return parts ? [row, resultRow('duration', onAClock(parts))] : [row];
}
