import { chain, dividedBy, integer, power, times } from '../../numbers/latex.js';
import { BLANK, centred, resultRow, sayInteger as say } from './phrases.js';

const MOST_PRIMES_LISTED = 5;
const MOST_FACTORS_SPELT = 10;

const productOfPowers = (powers) => times(...powers.map(({ prime, exponent }) => power(integer(prime), exponent)));

export const problem = ({ n = 'n' }) => centred(`${n} = ${times(BLANK, BLANK, '\\dots')}`);

export const advice = {
  hint: "Donne-moi un entier, à partir de 2. Je l'écris comme un produit de nombres premiers, ou je te prouve qu'il est premier.",
  idea: "Un nombre **premier** a exactement deux diviseurs : 1 et lui-même. J'essaie les nombres premiers dans l'ordre : 2, 3, 5, 7, 11…",
  trap: "Dans une décomposition, tous les facteurs sont premiers : s'il reste un 4 ou un 9, continue ! Et 1 n'est pas premier, car il n'a qu'un diviseur.",
};

function whyDivisible({ prime, dividends: [number], isFirst }) {
  if (prime === 2) return `Le nombre ${say(number)} est pair, donc il est divisible par 2.`;
  if (prime === 3) {
    const digitSum = [...String(number)].reduce((total, digit) => total + Number(digit), 0);
    if (number < 10) return `Le nombre ${number} est dans la table de 3.`;
    return `La somme des chiffres de ${say(number)} est ${digitSum}, un multiple de 3, donc ${say(number)} est divisible par 3.`;
  }
  if (prime === 5) return `Le nombre ${say(number)} se termine par 5, donc il est divisible par 5.`;
  return `On essaie les nombres premiers ${isFirst ? "dans l'ordre" : 'suivants'} : le plus petit qui divise ${say(number)} est ${say(prime)}.`;
}

const triedInWords = (tried) =>
  tried.length > MOST_PRIMES_LISTED
    ? `par aucun des nombres premiers de 2 à ${say(tried.at(-1))}`
    : tried.map((prime) => `ni par ${prime}`).join(', ');

export const rules = {
  divide: (step) => ({
    text:
      whyDivisible(step) +
      (step.dividends.length > 1 ? ` On divise par ${say(step.prime)} tant que c'est possible.` : ''),
    lines: step.dividends.map((number) =>
      chain(dividedBy(integer(number), integer(step.prime)), integer(number / step.prime)),
    ),
  }),
  prime: ({ prime, tried, next }) =>
    tried.length < 2
      ? { text: `Le nombre ${prime} a exactement deux diviseurs, 1 et ${prime} : il est **premier**.` }
      : {
          text: `Le nombre ${say(prime)} n'est divisible ${triedInWords(tried)}. Le nombre premier suivant est ${say(next)}, et son carré dépasse ${say(prime)} :`,
          lines: [`${power(integer(next), 2)} = ${integer(next * next)} > ${integer(prime)}`],
          after: `S'il n'était pas premier, ${say(prime)} aurait un diviseur premier plus petit que ${say(next)}. Il est donc **premier**.`,
        },
  ownFactor: ({ n }) => ({ text: `Sa décomposition n'a qu'un facteur : ${say(n)} lui-même.` }),
  ladder: ({ ladder }) => ({
    text: "On présente les divisions en colonne : les diviseurs premiers à droite, les quotients à gauche, jusqu'à obtenir 1.",
    drawing: {
      kind: 'ladder',
      rungs: [...ladder.map(({ dividend, prime }) => [say(dividend), say(prime)]), ['1', '']],
      alt: `Divisions en colonne : ${ladder.map(({ dividend, prime }) => `${dividend} divisé par ${prime}`).join(', ')}, et on obtient 1.`,
    },
  }),
  product: ({ n, ladder, powers }) => ({
    text: `On écrit le produit des nombres de la colonne de droite.${powers.length < ladder.length ? ' Les facteurs égaux se regroupent en puissances.' : ''}`,
    lines: [
      ...new Set([
        ...(ladder.length > MOST_FACTORS_SPELT ? [] : [times(...ladder.map(({ prime }) => integer(prime)))]),
        productOfPowers(powers),
      ]),
    ].map((factors) => chain(integer(n), factors)),
  }),
  check: ({ n, powers }) => {
    const factors = powers.map(({ prime, exponent }) => prime ** BigInt(exponent));
    const lastProduct = times(integer(n / factors.at(-1)), integer(factors.at(-1)));
    return {
      text: 'On vérifie en calculant le produit.',
      lines: [chain(productOfPowers(powers), times(...factors.map(integer)), lastProduct, integer(n))],
    };
  },
};

export function results({ values: { powers, isPrime }, readings }) {
  const row = resultRow('primeFactors', chain(integer(readings.n.value.n), productOfPowers(powers)));
  return isPrime ? [row, { verdict: 'prime' }] : [row];
}
