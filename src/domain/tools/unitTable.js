import { ratio } from '../numbers/exact.js';

const PREFIXES = ['k', 'h', 'da', '', 'd', 'c', 'm'];
const POWER_SIGNS = ['', '', '²', '³'];

/** A metric unit is 10^exponent of the base unit of its quantity, and takes `digits` columns of a conversion table. */
function metric(quantity, stem, exponent, digits = 1) {
  const scale = 10n ** BigInt(Math.abs(exponent));
  return {
    id: digits > 1 ? stem + digits : stem,
    symbol: stem + POWER_SIGNS[digits],
    stem,
    quantity,
    exponent,
    digits,
    size: exponent < 0 ? ratio(1, scale) : ratio(scale),
  };
}

const prefixed = (quantity, base, digits = 1, shift = 0) =>
  PREFIXES.map((prefix, index) => metric(quantity, prefix + base, (3 - index) * digits + shift, digits));

const duration = (id, milliseconds, stem = id) => ({
  id,
  symbol: stem,
  stem,
  quantity: 'time',
  size: ratio(milliseconds),
});

const LENGTHS = prefixed('length', 'm');
const DURATIONS = [
  duration('d', 86400000, 'j'),
  duration('h', 3600000),
  duration('min', 60000),
  duration('s', 1000),
  duration('ms', 1),
];

function speed(id) {
  const [distance, time] = id.split('/').map((part) => [...LENGTHS, ...DURATIONS].find((unit) => unit.id === part));
  return { id, symbol: id, stem: id, quantity: 'speed', distance, time, size: distance.size.div(time.size) };
}

/** From the largest unit to the smallest. */
export const UNITS = {
  length: LENGTHS,
  mass: [metric('mass', 't', 6), metric('mass', 'q', 5), ...prefixed('mass', 'g')],
  capacity: prefixed('volume', 'L', 1, -3),
  area: prefixed('area', 'm', 2),
  land: [metric('area', 'ha', 4), metric('area', 'a', 2)],
  volume: prefixed('volume', 'm', 3),
  time: DURATIONS,
  speed: ['km/s', 'km/min', 'm/s', 'km/h', 'm/min', 'cm/s'].map(speed),
};

const byId = new Map(
  Object.entries(UNITS).flatMap(([family, units]) => units.map((unit) => [unit.id, { ...unit, family }])),
);

export const findUnit = (id) => byId.get(id);

export const unitOfSymbol = (symbol) => [...byId.values()].find((unit) => unit.symbol === symbol);
