import { toDecimal } from '../../numbers/decimals.js';
import { absolute, ratio } from '../../numbers/exact.js';
import { asDecimal, minus, over, plus, power, product, raisedTo, times } from '../../numbers/latex.js';
import { toLatex } from '../../typed/index.js';

const powerOf = ({ base, exponent }) => raisedTo(asDecimal(base), asDecimal(exponent));

const quotientOf = (factors, write) =>
  over(...[false, true].map((side) => product(factors.filter(({ isBelow }) => isBelow === side).map(write))));

const linesOf = (name, ...links) => [...new Set(links)].map((link) => `${name} = ${link}`);

function scientific(value) {
  const { scaled, places } = toDecimal(value);
  const exponent = String(absolute(scaled)).length - 1 - places;
  return times(asDecimal(value.div(ratio(10).pow(exponent))), power('10', String(exponent)));
}

export const advice = {
  idea: 'Inutile de calculer chaque puissance : ce sont les puissances d’un même nombre, donc je travaille sur les **exposants**.',
  trap: 'Soustraire un exposant négatif, c’est ajouter : $\\frac{10^{5}}{10^{-2}} = 10^{5 - (-2)} = 10^{7}$.',
};

export const rules = {
  copyPowers: ({ tree, name }) => ({ text: 'On recopie le calcul.', lines: linesOf(name, toLatex(tree)) }),
  groupPowers: ({ numbers, powers, name }) => ({
    text: "On **regroupe** les puissances d'un côté, et les autres facteurs de l'autre.",
    lines: linesOf(
      name,
      times(
        quotientOf(numbers, ({ value }) => asDecimal(value)),
        quotientOf(powers, powerOf),
      ),
    ),
  }),
  addExponents(step) {
    const { powers, base, coefficient, name } = step;
    const [above, below] = [false, true].map((side) =>
      powers.flatMap(({ isBelow, exponent }) => (isBelow === side ? asDecimal(exponent) : [])),
    );
    const laws = [
      (above.length > 1 || below.length > 1) &&
        "Pour multiplier des puissances d'un même nombre, on **additionne** les exposants.",
      below.length && 'Pour diviser par une puissance, on **soustrait** son exposant.',
    ];
    const exponents = minus(above.length ? plus(...above) : '0', ...below);
    return {
      text: laws.filter(Boolean).join(' '),
      lines: linesOf(
        name,
        ...[raisedTo(asDecimal(base), exponents), powerOf(step)].map((link) => product([asDecimal(coefficient), link])),
      ),
    };
  },
  finishPowers: ({ base, result, name }) => ({
    text: 'On termine le calcul.',
    lines: linesOf(name, asDecimal(result)),
    after:
      base.equals(10) && toDecimal(result)
        ? `En **notation scientifique**, $${name} = ${scientific(result)}$.`
        : undefined,
  }),
};
