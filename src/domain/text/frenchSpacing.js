import { UNIT } from '../maths/speech/units.js';

// The bundled font has no U+202F, so every no-break space is U+00A0.
const SPACE = '\u00a0';
const BEFORE_UNIT = new RegExp(`(^|\\d) (?=%|${UNIT})`, 'g');

/** French typography for a run of prose. A run that begins with a space follows a formula or bold words. */
export const setProse = (text) =>
  text
    .replace(/'/g, '’')
    .replace(/\.\.\./g, '…')
    .replace(/\u202f/g, SPACE)
    .replace(/ (?=[:;!?»])/g, SPACE)
    .replace(/« /g, `«${SPACE}`)
    .replace(/(\d) (?=\d{3}(?!\d))/g, `$1${SPACE}`)
    .replace(/(\d (?:h|min)) (?=\d)/g, `$1${SPACE}`)
    .replace(BEFORE_UNIT, `$1${SPACE}`);
