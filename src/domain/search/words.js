const IDLE_WORDS = new Set(
  `a au aux avec c ce comment cours d dans de des du en est et faire fait il j je l la le lecon les on ou par pour qu que
   quoi s sa se ses son sur un une and of the`.split(/\s+/),
);

/** The words of a title or a query, in lower case and without their accents. */
export const wordsOf = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('œ', 'oe')
    .replace(/[%√π]/g, (sign) => ` ${{ '%': 'pourcentage', '√': 'racine', π: 'pi' }[sign]} `)
    .match(/[a-z0-9]+/g) ?? [];

/** What a word is looked up by: its singular, or null if it says nothing of the subject. */
export const termOf = (word) => (IDLE_WORDS.has(word) ? null : word.replace(/(...)[sx]$/, '$1'));
