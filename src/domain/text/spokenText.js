import { speakUnit, UNIT } from '../maths/speech/units.js';

const QUANTITY = new RegExp(`(\\d+(?:,\\d+)?)\\s?(${UNIT})`, 'g');
const LEADING_UNIT = new RegExp(`^\\s(${UNIT})`);
const NAMED_UNIT = new RegExp(`(\\b(?:en|de|des|les) )(${UNIT})`, 'g');

// « le côté [AB] » is said « le côté A B », not « le côté segment A B ».
const OBJECT = /^(segment|demi-droite|droite|angle|vecteur|intervalle) /;
const OBJECT_NAMED =
  /(segment|droite|angle|vecteur|intervalle|côté|diamètre|rayon|corde|diagonale|hypoténuse|arête|hauteur|médiane|base|axe)s?\s$/i;

const speakProse = (text, before) =>
  text
    .replace(/(\d)\u00a0(?=\d{3}(?!\d))/g, '$1')
    .replace(LEADING_UNIT, (whole, unit) => (before ? ` ${speakUnit(unit, before)}` : whole))
    .replace(QUANTITY, (_, amount, unit) => `${amount} ${speakUnit(unit, amount)}`)
    .replace(NAMED_UNIT, (_, word, unit) => word + speakUnit(unit, ''))
    .replace(/%/g, 'pour cent');

/** A line of spans as it is said aloud. `spokenFormula` gives the words of a formula from its LaTeX. */
export function speakSpans(spans, spokenFormula) {
  return spans
    .reduce((said, { kind, value }) => {
      if (kind === 'text') return said + speakProse(value, said);
      if (kind === 'code') return said + value;
      return said + (OBJECT_NAMED.test(said) ? spokenFormula(value).replace(OBJECT, '') : spokenFormula(value));
    }, '')
    .replace(/\s+/g, ' ');
}
