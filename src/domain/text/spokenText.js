import { speakUnit, UNIT } from '../maths/speech/units.js';
import { contract } from '../maths/speech/words.js';

const QUANTITY = new RegExp(`(\\d+(?:,\\d+)?)\\s?(${UNIT})`, 'g');
const LEADING_UNIT = new RegExp(`^\\s(${UNIT})`);
const NAMED_UNIT = new RegExp(`(\\b(?:en|de|des|les) )(${UNIT})`, 'g');
const PRICE = /\b([1-9]\d*),([1-9]\d)\s?€/g;
const SERIES = /\d+(?:,\d+)?(?:\s;\s\d+(?:,\d+)?){2,}/g;
const CELL_RANGE = /^=(SOMME|MOYENNE|MEDIANE|MAX|MIN)\(([A-Z]\d+):([A-Z]\d+)\)$/;

// « le côté [AB] » is said « le côté A B », not « le côté le segment A B ».
const OBJECT = /^(le segment|la (demi-)?droite|l’angle|l’arc|l’intervalle|l’ensemble|vecteur) /;
const NOUN =
  'segment|droite|angle|arc|vecteur|intervalle|ensemble|côté|diamètre|rayon|corde|diagonale|hypoténuse|arête|hauteur|médiane|' +
  'médiatrice|bissectrice|génératrice|tangente|base|axe';
const ADJECTIVE = 'adjacent|opposé|entier|commun|droit|aigu|obtus|plat|directeur|normal|non nul';
const OBJECT_NAMED = new RegExp(`(${NOUN})s?( (${ADJECTIVE})e?s?)?\\s$`, 'i');
const LIST_GOES_ON = /^(,| et| ou) $/;

const speakProse = (text, before) =>
  text
    .replace(/(\d)\u00a0(?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d\s(?:h|min)\s)0(?=\d)/g, '$1')
    // With only a pause between them, 20 and 7 would be heard as 27.
    .replace(SERIES, (series) => series.replace(/\s;\s/g, ', puis '))
    .replace(PRICE, (_, euros, cents) => `${euros} ${speakUnit('€', euros)} ${cents}`)
    .replace(LEADING_UNIT, (whole, unit) => (before ? ` ${speakUnit(unit, before)}` : whole))
    .replace(QUANTITY, (_, amount, unit) => `${amount} ${speakUnit(unit, amount)}`)
    .replace(NAMED_UNIT, (_, word, unit) => word + speakUnit(unit, ''))
    .replace(/\s?%/g, ' pour cent');

const speakCode = (code) =>
  code.replace(CELL_RANGE, (_, name, from, to) => `égale ${name.toLowerCase()} de ${from} à ${to}`);

/** A line of spans as it is said aloud. `spokenFormula` gives the words of a formula from its LaTeX. */
export function speakSpans(spans, spokenFormula) {
  let said = '';
  let isNamed = false;
  for (const { kind, value } of spans) {
    if (kind === 'text') {
      said += speakProse(value, said);
      isNamed = OBJECT_NAMED.test(said) || (isNamed && LIST_GOES_ON.test(value));
    } else if (kind === 'code') {
      said += speakCode(value);
    } else {
      const words = spokenFormula(value);
      isNamed &&= OBJECT.test(words);
      said += isNamed ? words.replace(OBJECT, '') : words;
    }
  }
  return contract(said.replace(/\s+/g, ' '));
}
