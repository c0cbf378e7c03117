import {
  asDecimal,
  chain,
  dividedBy,
  exactly,
  inProse,
  integer,
  over,
  plus,
  times,
  toPlain,
} from '../../numbers/latex.js';
import { findUnit, unitOfSymbol, UNITS } from '../unitTable.js';
import { BLANK, centred, enumerate, leadingTo, resultRow, sayInteger } from './phrases.js';

const unitOf = ({ stem, digits = 1 }) => `\\text{ ${stem}}${digits > 1 ? `^${digits}` : ''}`;
const measure = (latex, unit) => latex + unitOf(unit);
const onAClock = (parts) => parts.map(({ count, unit }) => measure(integer(count), unit)).join('\\ ');
const conversion = ({ value, from, result, to, clock }, write) =>
  `${clock ? onAClock(partsOf(clock)) : measure(write(value), from)} = ${exactly(result, write(result), unitOf(to))}`;

const sayMeasure = (latex, unit) => `$${measure(latex, unit)}$`;
const partsOf = (clock) => clock.map(({ count, unit }) => ({ count, unit: unitOfSymbol(unit) }));

/** A typed « 1 h 30 », part by part, in one unit: by default its largest. */
export function clockLine(clock, write, to = unitOfSymbol(clock[0].unit)) {
  const parts = partsOf(clock);
  const inTarget = ({ count, unit }) => {
    const size = unit.size.div(to.size);
    return measure(size.gt(1) ? times(integer(count), integer(size.n)) : over(integer(count), integer(size.d)), to);
  };
  const total = parts.map(({ count, unit }) => unit.size.mul(count).div(to.size)).reduce((all, part) => all.add(part));
  return chain(onAClock(parts), plus(...parts.map(inTarget)), exactly(total, write(total), unitOf(to)));
}

export const showsClocks = true;

export function problem({ value = BLANK }, _mode, { value: typed, from, to }) {
  if (!from || !to) return '';
  const given = typed?.clock ? onAClock(partsOf(typed.clock)) : measure(value, unitOfSymbol(typed?.unit) ?? from.value);
  return centred(`${given} = ${measure('{?}', to.value)}`);
}

export const advice = {
  hint: "Écris ta mesure, puis choisis l'unité de départ et l'unité d'arrivée.",
  idea: "La grandeur ne change pas : si l'unité est **plus petite**, il en faut **davantage**, et inversement.",
  trap: "Dans le tableau, c'est le chiffre des **unités** qui va dans la colonne de l'unité, pas forcément le dernier chiffre du nombre.",
  area: {
    trap: 'Un carré de 1 m de côté contient $10 \\times 10$ carrés de 1 dm de côté : 1 m² vaut 100 dm², et non 10 dm².',
  },
  volume: { trap: "Un litre, c'est 1 dm³ : un cube de 10 cm d'arête. Dans 1 m³, il y en a 1 000 !" },
  speed: {
    idea: 'Une vitesse est une **distance** parcourue en une **durée**. Je convertis l’une, puis l’autre.',
    trap: 'Une même vitesse s’écrit avec un nombre plus grand en km/h qu’en m/s : 10 m/s, c’est 36 km/h.',
  },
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

const timePath = (largest, smallest) => UNITS.time.filter(({ size }) => size.lte(largest) && size.gte(smallest));

const timeFacts = (path) => `On sait ${enumerate(path.slice(0, -1).map(({ id }) => `qu'${TIME_FACTS[id]}`))}.`;

const distanceOf = ({ value, from, to }) => value.mul(from.distance.size).div(to.distance.size);

const speedLine = ({ value, from, result, to }, write) =>
  leadingTo([measure(write(value), from)], result, write, unitOf(to));

const SPEED_SHORTCUTS = {
  'km/h m/s': 'À retenir : pour passer des km/h aux m/s, on divise par 3,6.',
  'm/s km/h': 'À retenir : pour passer des m/s aux km/h, on multiplie par 3,6.',
};

const COLUMNS = ['', 'une colonne', 'deux colonnes', 'trois colonnes'];

export const rules = {
  fromClock({ clock, to }, write) {
    const sizes = [to, ...partsOf(clock).map(({ unit }) => unit)].map(({ size }) => size).sort((a, b) => b.compare(a));
    return {
      text: `${timeFacts(timePath(sizes[0], sizes.at(-1)))} On convertit chaque partie de la durée, puis on additionne.`,
      lines: [clockLine(clock, write, to)],
    };
  },
  speedMeans: ({ value, from }, write) => ({
    text: `À la vitesse de ${sayMeasure(write(value), from)}, on parcourt ${sayMeasure(write(value), from.distance)} en ${sayMeasure('1', from.time)}.`,
  }),
  speedDistance: (step, write) => ({
    text: `On convertit la **distance** : ${linkInWords(step.from.distance, step.to.distance)}.`,
    lines: [chain(measure(write(step.value), step.from.distance), measure(write(distanceOf(step)), step.to.distance))],
  }),
  speedTime(step, write) {
    const { from, to, result } = step;
    const isShorter = to.time.size.lt(from.time.size);
    const { n, d } = from.time.size.div(to.time.size);
    const factor = integer(n * d);
    return {
      text: `On change de **durée** : ${linkInWords(from.time, to.time)}. En ${sayMeasure('1', to.time)}, on parcourt donc une distance ${inProse(factor)} fois plus ${isShorter ? 'petite' : 'grande'}.`,
      lines: [leadingTo([(isShorter ? dividedBy : times)(write(distanceOf(step)), factor)], result, write)],
    };
  },
  speed: (step, write) => ({
    text: `La distance parcourue en ${sayMeasure('1', step.to.time)} donne la vitesse en ${step.to.symbol}.`,
    lines: [speedLine(step, write)],
    after: SPEED_SHORTCUTS[`${step.from.id} ${step.to.id}`],
  }),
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
    const path = timePath(large.size, small.size);
    const factors = path.slice(1).map((unit, index) => integer(path[index].size.n / unit.size.n));
    return {
      text: timeFacts(path),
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
  const row = resultRow('result', (step.rule === 'speedMeans' ? speedLine : conversion)(step, write));
  return parts ? [row, resultRow('duration', onAClock(parts))] : [row];
}
