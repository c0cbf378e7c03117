/** The units that may follow a typed number, as people write them. */

const PREFIXES = { kilo: 'k', hecto: 'h', deca: 'da', deci: 'd', centi: 'c', milli: 'm' };
const BASES = { metre: 'm', gramme: 'g', litre: 'L', m: 'm', g: 'g', l: 'L' };
const POWERS = { 2: '²', 3: '³', carre: '²', cube: '³' };
const METRIC_SYMBOL = /^(k|h|da|d|c|m)?([mgl])(?:\^?([23]))?$/;
const METRIC_NAME = /^(kilo|hecto|deca|deci|centi|milli)?(metre|gramme|litre)s?(?: (carre|cube)s?)?$/;

// prettier-ignore
const OTHERS = Object.entries({
  '€': /^(€|eur|euros?)$/, '$': /^\$$/, '£': /^£$/, '%': /^(%|pour ?cents?)$/, '°': /^(° ?c?|degres?)$/,
  j: /^(j|jours?)$/, h: /^(h|heures?)$/, min: /^(min|mn|minutes?)$/, s: /^(s|sec|secondes?)$/, ms: /^(ms|millisecondes?)$/,
  t: /^(t|tonnes?)$/, q: /^(q|quinta(l|ux))$/, kg: /^kilos?$/, ha: /^(ha|hectares?)$/, a: /^(a|ares?)$/,
  ans: /^an(nee)?s?$/, points: /^(pts?|points?)$/, 'km/h': /^kmh$/,
});

// Dropping one of these would change the number.
const NUMBER_WORD = /^(mill|cent(aine)?s?$|dizaine|douzaine|demi|tiers$|quarts?$|carre|cube|racine|fois$)|iemes?$/;

const bare = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** The symbol of a known unit: « cm² » for `cm2` or « centimètres carrés », « km/h » for `km.h-1`. */
export function unitSymbol(typed) {
  const text = bare(typed).replace(/[.· ](h|min|s)\^?[-−]1$/, '/$1');
  const terms = text.split(/\/| par /);
  if (terms.length === 2) {
    const symbols = terms.map(unitSymbol);
    return symbols.every(Boolean) ? symbols.join('/') : undefined;
  }
  const [, prefix = '', base, power] = text.match(METRIC_SYMBOL) ?? text.match(METRIC_NAME) ?? [];
  if (base) return (PREFIXES[prefix] ?? prefix) + BASES[base] + (POWERS[power] ?? '');
  return OTHERS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Whether a word may name what is counted, as in « 28 élèves ». */
export const isCountedThing = (word) => /^[a-zœ]{3,}$/.test(bare(word)) && !NUMBER_WORD.test(bare(word));

const singular = (unit) => (unit.length > 3 ? bare(unit).replace(/[sx]$/, '') : unit);

/** Two units that differ among these readings, if there are any. */
export function mixedUnits(readings) {
  const [first, ...others] = readings.flatMap(({ unit }) => unit ?? []);
  const second = others.find((unit) => unit !== first && singular(unit) !== singular(first));
  return second && { error: 'mixedUnits', units: [first, second] };
}
