/** How each symbol is said. */
// prettier-ignore
export const SYMBOLS = {
  '+': 'plus', '−': 'moins', '-': 'moins', '±': 'plus ou moins', '×': 'fois', '÷': 'divisé par', '/': 'sur', '//': 'parallèle à',
  '⋅': 'scalaire', '∘': 'rond', '∗': 'étoile', '!': 'factorielle', '%': 'pour cent', '€': 'euros',
  '=': 'égale', '≠': 'différent de', '≈': 'égale environ', '<': 'inférieur à', '>': 'supérieur à',
  '⩽': 'inférieur ou égal à', '⩾': 'supérieur ou égal à', '⟂': 'perpendiculaire à',
  '⊥': 'perpendiculaire à', '∼': 'suit',
  '∈': 'appartient à', '∉': 'n’appartient pas à', '⊂': 'inclus dans', '⊄': 'non inclus dans', '∩': 'inter', '∪': 'union',
  '∖': 'privé de', '∅': 'ensemble vide', '∞': 'l’infini', '∀': 'pour tout', '∃': 'il existe', '∣': 'tels que',
  '→': 'tend vers', '⟶': 'donne', '←': 'prend la valeur', '↦': 'a pour image', '⟼': 'a pour image', '⇒': 'implique', '⟹': 'implique',
  '⇐': 'découle de', '⟸': 'découle de', '⇔': 'équivaut à', '⟺': 'équivaut à', '¬': 'non',
  '…': 'points de suspension', '⋯': 'points de suspension', '?': 'combien', '◻': 'combien', '□': 'combien',
  '′': 'prime', '″': 'seconde', '′′': 'seconde', '‴': 'tierce', '√': 'racine carrée',
  ',': ',', ';': ',', '.': '', ':': ',', '|': 'barre', '‖': 'double barre', '\u2061': '', '\u2062': '',
  '(': 'parenthèse ouvrante', ')': 'parenthèse fermante', '[': 'crochet ouvrant', ']': 'crochet fermant',
  '{': 'système,', '}': 'accolade fermante', '⌊': 'partie entière de', '⌋': ',',
  π: 'pi', α: 'alpha', β: 'bêta', γ: 'gamma', δ: 'delta', Δ: 'delta', ε: 'epsilon', ϵ: 'epsilon', θ: 'thêta', λ: 'lambda',
  μ: 'mu', ρ: 'rhô', σ: 'sigma', Σ: 'sigma', τ: 'tau', φ: 'phi', ϕ: 'phi', ω: 'oméga', Ω: 'oméga', Γ: 'gamma', Φ: 'phi',
  ℓ: 'l', ı: 'i', ȷ: 'j', y: 'i grec',
  cos: 'cosinus', sin: 'sinus', tan: 'tangente', arccos: 'arc cosinus', arcsin: 'arc sinus', arctan: 'arc tangente',
  ln: 'l n', exp: 'exponentielle', det: 'déterminant', Card: 'cardinal', min: 'minimum', max: 'maximum',
  lim: 'limite', '∫': 'intégrale', '∑': 'somme',
};

/** Names that are followed by « de » and their argument. */
export const FUNCTION_NAME = /^(cos|sin|tan|arc\w+|ln|exp|det|Card|min|max|PGCD|PPCM)$/;

/** Letters that name a function when a bracket follows. After any other letter, a bracket is a factor. */
export const FUNCTION_LETTER = /^[fghuvwpdyA-Zσφ]$/;

// prettier-ignore
const PARTS = {
  2: 'demi', 3: 'tiers', 4: 'quart', 5: 'cinquième', 6: 'sixième', 7: 'septième', 8: 'huitième', 9: 'neuvième',
  10: 'dixième', 11: 'onzième', 12: 'douzième', 100: 'centième', 1000: 'millième',
};

/** « 3 quarts », or null where a teacher would say « sur ». */
export function namedFraction(numerator, denominator) {
  const part = PARTS[denominator];
  const [, count] =
    numerator.match(/^10+$/.test(denominator) ? /^(?:moins )?(\d{1,3})$/ : /^(?:moins )?(\d{1,2})$/) ?? [];
  // « 300 millièmes » would also be the name of 1/300 000.
  if (!part || !count || count.endsWith('00')) return null;
  return `${numerator} ${part}${count > 1 && part !== 'tiers' ? 's' : ''}`;
}

/** « 1 et 2 », which cannot be taken for the decimal « 1, 2 ». */
export const listOf = (parts) => (parts.length > 1 ? `${parts.slice(0, -1).join(', ')} et ${parts.at(-1)}` : parts[0]);

/** « de le segment » becomes « du segment », and « de vecteur u » « du vecteur u ». */
export const contract = (words) =>
  words
    .replace(/(^|\s)(de|à) le (?=segment )/g, (_, space, word) => space + (word === 'de' ? 'du ' : 'au '))
    .replace(/(norme|déterminant|coordonnées) de (?=vecteur [A-Za-z]\b)/g, '$1 du ');
