/** How each symbol is said. */
// prettier-ignore
export const SYMBOLS = {
  '+': 'plus', '−': 'moins', '-': 'moins', '±': 'plus ou moins', '×': 'fois', '÷': 'divisé par', '/': 'sur', '//': 'parallèle à',
  '⋅': 'scalaire', '∘': 'rond', '∗': 'étoile', '!': 'factorielle', '%': 'pour cent', '€': 'euros',
  '=': 'égale', '≠': 'différent de', '≈': 'environ égal à', '<': 'inférieur à', '>': 'supérieur à',
  '⩽': 'inférieur ou égal à', '⩾': 'supérieur ou égal à', '⊥': 'perpendiculaire à', '∼': 'suit',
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
  ln: 'logarithme népérien', exp: 'exponentielle', det: 'déterminant', Card: 'cardinal', min: 'minimum', max: 'maximum',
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
  if (!part || !/^\d{1,2}$/.test(numerator)) return null;
  return `${numerator} ${part}${numerator > 1 && part !== 'tiers' ? 's' : ''}`;
}
