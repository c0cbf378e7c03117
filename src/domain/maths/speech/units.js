// prettier-ignore
const NAMES = {
  km: 'kilomètre', hm: 'hectomètre', dam: 'décamètre', m: 'mètre', dm: 'décimètre', cm: 'centimètre', mm: 'millimètre',
  µm: 'micromètre', nm: 'nanomètre', ha: 'hectare',
  t: 'tonne', kg: 'kilogramme', hg: 'hectogramme', dag: 'décagramme', g: 'gramme', dg: 'décigramme', cg: 'centigramme', mg: 'milligramme',
  kL: 'kilolitre', hL: 'hectolitre', daL: 'décalitre', L: 'litre', dL: 'décilitre', cL: 'centilitre', mL: 'millilitre',
  h: 'heure', min: 'minute', s: 'seconde', ms: 'milliseconde', '€': 'euro', '°': 'degré', '°C': 'degré',
  W: 'watt', kW: 'kilowatt', Wh: 'wattheure', kWh: 'kilowattheure', ko: 'kilooctet', Mo: 'mégaoctet', Go: 'gigaoctet',
};
const POWERS = { '²': 'carré', '³': 'cube' };

const SYMBOL = `(?:${Object.keys(NAMES)
  .sort((a, b) => b.length - a.length)
  .join('|')})[²³]?`;

/** The source of a pattern for a unit such as `cm²` or `km/h`, when no letter follows. */
export const UNIT = `${SYMBOL}(?:/${SYMBOL})?(?![A-Za-zÀ-ÿœ’'])`;

function speakSymbol(symbol, plural) {
  const power = POWERS[symbol.at(-1)];
  const words = power ? [NAMES[symbol.slice(0, -1)], power] : [NAMES[symbol]];
  return words.map((word) => (plural ? `${word}s` : word)).join(' ') + (symbol === '°C' ? ' Celsius' : '');
}

/** A unit in words. French keeps the singular below 2. */
export function speakUnit(unit, amount) {
  const [symbol, per] = unit.split('/');
  const words = speakSymbol(symbol, !/(^|\s)[01](,\d+)?$/.test(amount));
  return per ? `${words} par ${speakSymbol(per, false)}` : words;
}
