/** Random written problems. Each has its `source` for mathjs, and the `text` that a pupil would type for it. */
import fc from 'fast-check';

const small = fc.integer({ min: 1, max: 12 }).map(String);
const decimal = fc.integer({ min: 1, max: 99 }).map((tenths) => String(tenths / 10));
const fraction = fc.tuple(fc.nat(15), small).map(([top, bottom]) => `{${top}/${bottom}}`);
const number = fc.oneof(
  { arbitrary: small, weight: 6 },
  decimal,
  { arbitrary: fraction, weight: 2 },
  fc.constantFrom('0', '1'),
);

/** A template with each # drawn among small integers, each @ from `inner`, and each ~ among `relations`. */
const filled = (template, inner, relations) =>
  fc
    .tuple(
      ...template
        .split(/([#@~±])/)
        .map(
          (part) =>
            ({ '#': small, '@': inner, '±': fc.constantFrom('+', '-'), '~': relations })[part] ?? fc.constant(part),
        ),
    )
    .map((parts) => parts.join(''));

const RELATION = fc.constantFrom(...'===<>≤≥');
const among = (templates, inner) => fc.oneof(...templates.map((template) => filled(template, inner, RELATION)));

function nested(leaves, templates, depth) {
  return depth
    ? fc.oneof(leaves, { arbitrary: among(templates, nested(leaves, templates, depth - 1)), weight: 3 })
    : leaves;
}

const calculation = nested(
  among(['@', '@', '@', '(-@)'], number),
  ['@ ± @', '@ * @', '@ : @', '(@ ± @)', '{(@)/(@)}', '(-(@))', '(@)^2', '(@)^-1', '#^3'],
  3,
);
const linear = nested(
  among(['@', 'x', '#x', '@ * x', '{x/#}'], number),
  ['@ ± @', '@ ± @', '#(@ ± @)', '# - (@)', '{(@)/#}', '0.5(@)', '(-#)(@)'],
  2,
);

// prettier-ignore
export const TEXTBOOK = {
  fractions: among([
    '{#/#} ± {#/#} * {#/#}', '({#/#} ± {#/#}) : (# ± {#/#})', '{#/#} ± {#/#} : (-{#/#})', '# - # * (# + # * (-#))', '({#/#})^2 ± {#/#}',
    '{(# ± {#/#})/(# ± {#/#})}', '-#^2 ± (-#)^3', '# : # * #', '{#/#} ± {#/#} ± {#/#}', '{(# * 10^# * # * 10^-#)/(# * 10^#)}', '{(2^# * 2^#)/2^#}',
  ]),
  equations: among([
    '#x ± # ~ #x ± #', '#(x ± #) ± # ~ #x ± #', '# - (#x ± #) ~ #(# ± x)', '{x/#} ± # ~ {(x ± #)/#}', '{(#x ± #)/#} - {(x ± #)/#} ~ #',
    '(#x ± #)(# ± #x) = 0', '#x(x ± #) = 0', '#x^2 ± # = #', '(x ± #)^2 ~ x^2 ± #', '(#x ± #)^2 = #', '(x ± #)(x ± #) = x(x ± #)',
  ]),
  quadratic: among([
    '#x^2 ± #x ± # ~ 0', 'x^2 ~ #x ± #', '(x ± #)(#x ± #) ~ #', '#x^2 ~ #x', '4x^2 - 9 ~ 0', '-x^2 ± 6x - 9 ~ 0', '#x^2 ± # ~ 0',
    '-#(x ± #)(# ± #x) ~ 0', '0 ~ #x(x ± #)', '(#x ± #)^2 ~ #', '# ± #x ~ -#x^2', '{x^2/#} ± {x/#} ~ #', '2(x ± #)^2 ~ 0', '25 ~ x^2', '2x^2 ± 4x + 2 ~ 0',
  ]),
};

const WILD = {
  fractions: calculation,
  equations: among(['@ ~ @ ± #x', '#x ± @ ~ @'], linear),
  quadratic: among(['(@ ± x)(x ± @) ~ @', '@ ~ (x ± @)^2', '#x^2 ± @ ~ x(@)'], linear),
};

/** In a template, braces hold a fraction, which needs brackets only for mathjs. */
export const asProblem = (templates) =>
  fc.tuple(templates, fc.constantFrom(...'xxxtnaX'), fc.boolean()).map(([template, letter, isPrinted]) => {
    const text = template.replace(/[{}]/g, '').replace(/x/g, letter);
    const PRINTED = { '-': '−', '*': '×', ':': '÷', '.': ',', '^2': '²' };
    return {
      source: template
        .replace(/\{/g, '(')
        .replace(/}/g, ')')
        .replace(/:/g, '/')
        .replace(/([\dx)])(?=[x(])/g, '$1*'),
      text: isPrinted
        ? text.replace(/[-*:.]|\^2(?!\d)/g, (sign) => PRINTED[sign])
        : text.replace('≤', '<=').replace('≥', '>='),
    };
  });

export const PROBLEMS = Object.fromEntries(
  Object.keys(WILD).map((toolId) => [toolId, asProblem(fc.oneof(TEXTBOOK[toolId], WILD[toolId]))]),
);
