import { Unreadable } from './errors.js';

const PREFIXES = [
  ['k', 'kilo', 1e3],
  ['h', 'hecto', 100],
  ['da', 'déca', 10],
  ['', '', 1],
  ['d', 'déci', 0.1],
  ['c', 'centi', 0.01],
  ['m', 'milli', 1e-3],
  ['µ', 'micro', 1e-6],
  ['n', 'nano', 1e-9],
];

const UNITS = new Map();

function add(dimension, factor, ...names) {
  for (const name of names) UNITS.set(name, { name: names[0], dimension, factor });
}

for (const [short, long, factor] of PREFIXES) {
  add('length', factor, `${short}m`, `${long}mètre`, `${long}mètres`);
  add('area', factor ** 2, `${short}m2`, `${long}mètre carré`, `${long}mètres carrés`);
  add('volume', factor ** 3, `${short}m3`, `${long}mètre cube`, `${long}mètres cubes`);
  add('volume', factor / 1000, `${short}L`, `${short}l`, `${long}litre`, `${long}litres`);
  add('mass', factor, `${short}g`, `${long}gramme`, `${long}grammes`);
}
add('area', 100, 'are', 'ares');
add('area', 1e4, 'ha', 'hectare', 'hectares');
add('mass', 1e5, 'q', 'quintal', 'quintaux');
add('mass', 1e6, 't', 'tonne', 'tonnes');
add('time', 1e-3, 'ms');
add('time', 1, 's', 'seconde', 'secondes');
add('time', 60, 'min', 'minute', 'minutes');
add('time', 3600, 'h', 'heure', 'heures');
add('time', 86400, 'j', 'jour', 'jours');
add('time', 604800, 'semaine', 'semaines');
add('angle', 1, '°', 'degré', 'degrés');
add('angle', 180 / Math.PI, 'rad', 'radian', 'radians');
add('money', 1, '€', 'euro', 'euros');
add('money', 0.01, 'centime', 'centimes');
add('energy', 1, 'Wh');
add('energy', 1e3, 'kWh');
add('ratio', 0.01, '%');

export const SECOND = UNITS.get('s');
export const MINUTE = UNITS.get('min');

/** The unit { name, dimension, factor } with exactly this name, such as `cm²` or `km/h`. */
export function unitNamed(text) {
  const name = text
    .replace(/²/g, '2')
    .replace(/³/g, '3')
    .replace(/[\^{}\\]/g, '')
    .replace('μ', 'µ')
    .trim();
  const [top, bottom, ...more] = name.split('/').map((part) => UNITS.get(part.trim()));
  if (!name.includes('/')) return top;
  if (!top || !bottom || more.length) return undefined;
  return { name, dimension: `${top.dimension}/${bottom.dimension}`, factor: top.factor / bottom.factor };
}

/** The unit that begins some words, and the words after it. */
export function leadingUnit(words) {
  const text = words.trimStart();
  const patterns = [
    /^\p{L}+ (carrés?|cubes?)/u,
    /^(%|°(?!C)|[\p{L}€]+(\^?[23²³](?!\d))?(\/\p{L}+\^?[23²³]?|\/\p{L}+)?)(?![\p{L}'’])/u,
  ];
  for (const pattern of patterns) {
    const [name] = pattern.exec(text) ?? [];
    const unit = name && unitNamed(name);
    if (unit) return { unit, rest: text.slice(name.length) };
  }
  return { rest: text };
}

export function requireUnit(name) {
  const unit = unitNamed(name === 'a' ? 'are' : name);
  if (!unit) throw new Unreadable(`the unit "${name}" is unknown: leave unit out, and the words are ignored`);
  return unit;
}

/** Splits tidy LaTeX such as `12 \text{ cm}^2` into its formula and its closing words. */
export function splitClosingWords(latex) {
  const closing = /(?:(?:\\(?:text|mathrm) *\{[^{}]*\}|€)(?: *\^ *(?:\d|\{\d\}))?[ /]*)+$/.exec(latex);
  if (!closing) return { formula: latex, words: '' };
  const words = closing[0].replace(/\\(text|mathrm) *|[{}]/g, '').replace(/ *\^ */g, '');
  return { formula: latex.slice(0, closing.index).trim(), words: words.trim() };
}
