import { chain, integer, power, product, stacked, times, toPlain } from '../../numbers/latex.js';
import { centred, marked, sayInteger as say } from './phrases.js';

const named = (name, a, b) => `\\text{${name}}(${a} ; ${b})`;
const gcdOf = ({ a, b }) => named('PGCD', integer(a), integer(b));
const lcmOf = ({ a, b }) => named('PPCM', integer(a), integer(b));
const productOf = (...factors) => times(...factors.map(integer));
const gcdLine = (step) => chain(gcdOf(step), integer(step.gcd));
const lcmLine = (step, ...working) => chain(lcmOf(step), ...working, integer(step.lcm));

export const problem = ({ a = 'a', b = 'b' }) => [named('PGCD', a, b), named('PPCM', a, b)].map(centred).join('\n');

export const advice = {
  primes: {
    idea: 'Je décompose les deux nombres en **facteurs premiers**, puis je regarde ceux qu’ils ont en commun.',
  },
  hint: 'Donne-moi deux nombres entiers. Je cherche leur plus grand diviseur commun, le PGCD, et leur plus petit multiple commun non nul, le PPCM.',
  idea: "J'utilise l'**algorithme d'Euclide** : on ne change pas le PGCD en remplaçant le plus grand nombre par le reste de sa division par l'autre.",
  trap: 'Ne les échange pas ! Le PGCD **divise** tes deux nombres : il ne dépasse pas le plus petit. Le PPCM est un **multiple** des deux : il vaut au moins le plus grand.',
};

const MOST_FACTORS_SPELT = 10;

const raised = (prime, exponent) => (exponent ? [power(integer(prime), exponent)] : []);

/** The prime factors of the first or second number, with those that both have underlined. */
function factorsOf({ primes }, index) {
  const isSpelt = primes.reduce((count, { exponents }) => count + Math.max(...exponents), 0) <= MOST_FACTORS_SPELT;
  const repeated = (prime, count) => (isSpelt ? Array(count).fill(integer(prime)) : raised(prime, count));
  return primes.flatMap(({ prime, exponents }) => {
    const shared = Math.min(...exponents);
    return [...repeated(prime, shared).map(marked), ...repeated(prime, exponents[index] - shared)];
  });
}

const powersOf = ({ primes }, pick) =>
  product(primes.flatMap(({ prime, exponents }) => raised(prime, pick(...exponents))));

function whyDivide({ rank, dividend, divisor }) {
  if (rank === 0)
    return `On effectue la division euclidienne du plus grand nombre, ${say(dividend)}, par le plus petit, ${say(divisor)}.`;
  if (rank === 1)
    return `Le reste n'est pas nul : on divise l'ancien diviseur, ${say(dividend)}, par ce reste, ${say(divisor)}.`;
  return `On recommence avec ${say(dividend)} et ${say(divisor)}.`;
}

export const rules = {
  decompose(step) {
    const lines = [step.a, step.b].map((number, index) =>
      chain(
        integer(number),
        powersOf(step, (...exponents) => exponents[index]),
      ),
    );
    const whole = [step.a, step.b].filter((_, index) => !lines[index].includes('='));
    const remarks = whole.map((number) =>
      number === 1n ? "Le nombre 1 n'a aucun facteur premier." : `Le nombre ${say(number)} est déjà premier.`,
    );
    return {
      text: ['On décompose chaque nombre en **produit de facteurs premiers**.', ...new Set(remarks)].join(' '),
      lines: [...new Set(lines)].filter((line) => line.includes('=')),
    };
  },
  sharedFactors: (step) =>
    step.coprime
      ? {
          text: "Les deux nombres n'ont aucun facteur premier commun : leur seul diviseur commun est 1.",
          lines: [gcdLine(step)],
        }
      : {
          text: 'On souligne les **facteurs communs** aux deux décompositions. Le PGCD est leur produit.',
          lines: [
            ...new Set(
              [step.a, step.b].map((number, index) => chain(integer(number), times(...factorsOf(step, index)))),
            ),
            chain(gcdOf(step), powersOf(step, Math.min), integer(step.gcd)),
          ],
        },
  allFactors: (step) => ({
    text: 'Pour le PPCM, on prend tous les facteurs premiers qui apparaissent, chacun avec son **plus grand exposant**.',
    lines: [lcmLine(step, powersOf(step, Math.max))],
  }),
  divide: (step) => ({
    text: whyDivide(step),
    lines: [`${integer(step.dividend)} = ${productOf(step.divisor, step.quotient)} + ${integer(step.remainder)}`],
  }),
  lastRemainder: (step) => ({
    text: "Le reste est nul : on s'arrête. Le PGCD est le **dernier reste non nul**.",
    lines: [gcdLine(step)],
  }),
  gcdIsSmaller: (step) => ({
    text: `Le reste est nul, donc ${say(step.smaller)} divise ${say(step.larger)} : le PGCD est ${say(step.smaller)}.`,
    lines: [gcdLine(step)],
  }),
  gcdWithOne: (step) => ({
    text: "Le nombre 1 n'a qu'un diviseur, lui-même, et il divise tous les entiers.",
    lines: [gcdLine(step)],
  }),
  sameNumber: (step) => ({
    text: 'Les deux nombres sont égaux. Un entier non nul est à la fois son plus grand diviseur et son plus petit multiple non nul.',
    lines: [gcdLine(step), lcmLine(step)],
  }),
  coprime: ({ a, b, coprime }) => ({
    text: coprime
      ? `Leur PGCD est égal à 1, donc ${say(a)} et ${say(b)} sont **premiers entre eux**.`
      : `Leur PGCD est différent de 1, donc ${say(a)} et ${say(b)} ne sont pas premiers entre eux.`,
  }),
  lcmIsLarger: (step) => ({
    text: `Comme ${say(step.larger)} est un multiple de ${say(step.smaller)}, le PPCM est ${say(step.larger)}.`,
    lines: [lcmLine(step)],
  }),
  lcmIsProduct: (step) => ({
    text: 'Le PPCM de deux nombres premiers entre eux est leur produit.',
    lines: [lcmLine(step, productOf(step.a, step.b))],
  }),
  lcm: (step) => ({
    text: 'Le PPCM est le produit des deux nombres, divisé par leur PGCD.',
    lines: [lcmLine(step, stacked(productOf(step.a, step.b), integer(step.gcd)))],
  }),
  check: ({ a, b, gcd, lcm }) => ({
    text: `On vérifie que ${say(gcd)} divise les deux nombres et que ${say(lcm)} est un multiple de chacun.`,
    lines: [
      ...[a, b].map((number) => chain(integer(number), productOf(gcd, number / gcd))),
      chain(integer(lcm), productOf(a, lcm / a), productOf(b, lcm / b)),
    ],
  }),
};

export const results = ({ values: { gcd, lcm, coprime } }) => [
  { label: 'gcd', figure: toPlain(integer(gcd)) },
  { label: 'lcm', figure: toPlain(integer(lcm)) },
  { verdict: coprime ? 'coprime' : 'notCoprime' },
];
