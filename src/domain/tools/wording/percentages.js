import { toDecimal } from '../../numbers/decimals.js';
import { signOf } from '../../numbers/exact.js';
import {
  asFraction,
  chain,
  inProse,
  isNegative,
  minus,
  over,
  plus,
  rounded,
  signed,
  sum,
  times,
  unsigned,
} from '../../numbers/latex.js';
import { BLANK, exactRows, figureRow, leadingTo, unitSuffix } from './phrases.js';

const PERCENT = '\\,\\%';
// As fine as a rate rounded to the hundredth.
const MULTIPLIER_PLACES = 4;

const sayRate = (latex) => `$${latex}${PERCENT}$`;

/** « de 25 % » or « d'environ 33,33 % ». */
const ofRate = (rate, write) =>
  toDecimal(rate) ? `de ${sayRate(write(rate))}` : `d'environ ${sayRate(rounded(rate))}`;

export function problem({ rate = BLANK, value = BLANK, from = BLANK, to = BLANK, part = BLANK, whole = BLANK }, mode) {
  if (mode === 'share') return `Quel pourcentage de $${whole}$ représente $${part}$ ?`;
  if (mode === 'original') {
    const change = rate === BLANK ? 'évolution' : isNegative(rate) ? 'baisse' : 'hausse';
    return `Après une ${change} de ${sayRate(unsigned(rate))}, on obtient $${value}$. Quelle était la valeur de départ ?`;
  }
  if (mode === 'of') return `Combien font ${sayRate(rate)} de $${value}$ ?`;
  if (mode === 'change') return `Quel est le taux d'évolution de $${from}$ à $${to}$ ?`;
  if (rate === BLANK) return `Faire évoluer $${value}$ de ${sayRate(rate)}`;
  return `${isNegative(rate) ? 'Diminuer' : 'Augmenter'} $${value}$ de ${sayRate(unsigned(rate))}`;
}

export const advice = {
  of: {
    hint: "Donne-moi un pourcentage et une quantité. Je calcule la part qu'il représente.",
    idea: "« Pour cent » veut dire « sur 100 ». Prendre un pourcentage d'une quantité, c'est faire une **multiplication**.",
    trap: 'Attention au zéro : 5 %, ça fait 0,05. Avec 0,5, tu prendrais 50 %, la moitié !',
  },
  share: {
    hint: 'Donne-moi la partie et le total. Je calcule le pourcentage que cette partie représente.',
    idea: "Un pourcentage est une **proportion** : je divise la partie par le total, puis j'écris le résultat en centièmes.",
    trap: 'Le total va toujours au dénominateur. Dans une classe de 12 filles et 18 garçons, tu divises par 30, pas par 18.',
  },
  original: {
    hint: "Donne-moi le taux, négatif pour une baisse, et la valeur obtenue. Je retrouve la valeur d'avant.",
    idea: 'La valeur de départ a été multipliée par un coefficient. Pour revenir en arrière, je **divise** par ce coefficient.',
    trap: "Pour annuler une baisse de 20 %, n'ajoute pas 20 % : ils portaient sur la valeur de départ, pas sur celle d'arrivée.",
  },
  change: {
    hint: "Donne-moi la valeur de départ et la valeur d'arrivée. Je calcule l'évolution en pourcentage.",
    idea: "Un taux d'évolution compare la variation à la valeur de **départ**.",
    trap: "Divise toujours par la valeur de départ. De 80 à 100, c'est une hausse de 25 % ; de 100 à 80, une baisse de 20 % seulement.",
  },
  apply: {
    hint: 'Écris un taux positif pour une hausse, négatif pour une baisse : $-30$ pour une remise de 30 %.',
    idea: 'Une hausse ou une baisse se calcule en une seule multiplication, avec le **coefficient multiplicateur**.',
    trap: 'Une baisse de 10 % ne compense pas une hausse de 10 % : $1,1 \\times 0,9 = 0,99$. Les taux ne s’additionnent pas.',
  },
};

const NEGATIVE_START =
  'Attention : la valeur de départ est négative, donc le signe du taux ne donne pas le sens de la variation.';

function caution({ rate, value }) {
  if (signOf(value) < 0) return NEGATIVE_START;
  return rate.lt(-100) ? 'Attention : un prix ou un effectif ne peut pas baisser de plus de 100 %.' : undefined;
}

export const rules = {
  share: ({ rate, multiplier }, write) => ({
    text: 'On écrit le pourcentage comme un quotient par 100.',
    lines: [chain(write(rate) + PERCENT, over(write(rate), '100'), write(multiplier))],
  }),
  whole: ({ value }, write) => ({
    text: `Prendre 100 % d'une quantité, c'est la prendre en entier : on obtient ${inProse(write(value))}.`,
  }),
  takeShare: ({ rate, value, multiplier, result }, write) => ({
    text: `Prendre ${sayRate(write(rate))} d'une quantité, c'est la multiplier par ${inProse(write(multiplier))}.`,
    lines: [leadingTo([times(write(value), write(multiplier))], result, write)],
  }),
  checkShare: ({ rate, value, multiplier, result }, write) => ({
    text: 'On vérifie : en divisant la part par le tout, on retrouve le pourcentage.',
    lines: [chain(over(write(result), write(value)), write(multiplier), write(rate) + PERCENT)],
  }),
  zeroRate: ({ value }, write) => ({
    text: `Le taux est nul, donc le coefficient multiplicateur vaut 1 : la valeur reste égale à ${inProse(write(value))}.`,
  }),
  multiplier: ({ rate, multiplier }, write) => ({
    text: `On calcule le **coefficient multiplicateur** d'une ${signOf(rate) < 0 ? 'baisse' : 'hausse'} de ${sayRate(write(rate.abs()))}.`,
    lines: [
      chain(
        sum('1', signed(signOf(rate), over(write(rate.abs()), '100'))),
        sum('1', write(rate.div(100))),
        write(multiplier),
      ),
    ],
  }),
  apply: (step, write) => ({
    text: 'On multiplie la valeur de départ par ce coefficient.',
    lines: [leadingTo([times(write(step.value), write(step.multiplier))], step.result, write)],
    after: caution(step),
  }),
  checkByParts: ({ rate, value, result }, write) => {
    const share = rate.abs().div(100);
    const part = write(value.mul(share));
    const falls = signOf(rate) < 0;
    return {
      text: `On vérifie autrement : on calcule ${sayRate(write(rate.abs()))} de ${inProse(write(value))}, puis on ${falls ? 'soustrait' : 'ajoute'} ce nombre à la valeur de départ.`,
      lines: [
        chain(times(write(value), write(share)), part),
        chain((falls ? minus : plus)(write(value), part), write(result)),
      ],
    };
  },
  difference: ({ from, to, difference }, write) => ({
    text: "On calcule la variation : la valeur d'arrivée moins la valeur de départ.",
    lines: [chain(minus(write(to), write(from)), write(difference))],
  }),
  noChange: () => ({
    text: "La valeur n'a pas changé : le taux d'évolution est 0 % et le coefficient multiplicateur vaut 1.",
  }),
  relativeChange: ({ from, difference, share }, write) => ({
    text: from.equals(1)
      ? "La valeur de départ est 1, donc le taux d'évolution $t$ est égal à la variation."
      : "Le taux d'évolution $t$ est le quotient de la variation par la valeur de **départ**.",
    lines: [leadingTo(['t', over(write(difference), write(from))], share, write, '', MULTIPLIER_PLACES)],
  }),
  toPercent: ({ from, result }, write) => {
    const verdict = `C'est une **${signOf(result) < 0 ? 'baisse' : 'hausse'}** ${ofRate(result.abs(), write)}.`;
    const warning = caution({ rate: result, value: from });
    return {
      text: 'On écrit ce taux en pourcentage : en le multipliant par 100, on trouve son nombre de centièmes.',
      lines: [leadingTo(['t'], result, write, PERCENT)],
      after: signOf(from) < 0 ? warning : [verdict, warning].filter(Boolean).join(' '),
    };
  },
  checkChange: ({ from, to, share, multiplier }, write) => ({
    text: "On vérifie avec le **coefficient multiplicateur** $1 + t$, qui fait passer de la valeur de départ à la valeur d'arrivée.",
    lines:
      toDecimal(share) || write === asFraction
        ? [chain(sum('1', write(share)), write(multiplier)), chain(times(write(from), write(multiplier)), write(to))]
        : ['1 + t', over(write(to), write(from))].map((link) =>
            leadingTo([link], multiplier, write, '', MULTIPLIER_PLACES),
          ),
  }),
  undo: ({ value, multiplier, result }, write) => ({
    text: `La valeur de départ $V$, multipliée par ce coefficient, donne ${inProse(write(value))}. On la retrouve par une **division**.`,
    lines: [
      chain(times('V', write(multiplier)), write(value)),
      leadingTo(['V', over(write(value), write(multiplier))], result, write),
    ],
  }),
  checkOriginal: ({ value, multiplier, result }, write) => ({
    text: "On vérifie en appliquant l'évolution à la valeur trouvée.",
    lines: [chain(times(write(result), write(multiplier)), write(value))],
  }),
  proportion: ({ part, whole, multiplier }, write) => ({
    text: 'La **proportion** $p$ est le quotient de la partie par le total.',
    lines: [leadingTo(['p', over(write(part), write(whole))], multiplier, write, '', MULTIPLIER_PLACES)],
    caution: multiplier.gt(1)
      ? 'Ta partie dépasse ton total, donc le résultat dépasse 100 %. As-tu échangé les deux nombres ?'
      : undefined,
  }),
  proportionInPercent: ({ result }, write) => ({
    text: 'On écrit cette proportion en pourcentage : en la multipliant par 100, on trouve son nombre de centièmes.',
    lines: [leadingTo(['p'], result, write, PERCENT)],
    after: `C'est une part ${ofRate(result, write)} du total.`,
  }),
  checkProportion: ({ part, whole, multiplier }, write) => ({
    text: 'On vérifie : en multipliant le total par la proportion, on retrouve la partie.',
    lines: [chain(times(write(whole), write(multiplier)), write(part))],
  }),
};

const LABELS = { of: 'result', share: 'share', change: 'change', apply: 'newValue', original: 'original' };

export function results({ values: { result, multiplier }, mode, readings }, write) {
  const suffix = unitSuffix(readings.value ? readings.value.unit : '%');
  return [
    figureRow(LABELS[mode], result, { suffix, sign: mode === 'change' && signOf(result) > 0 ? '+' : '' }),
    ...(write === asFraction && readings.value ? exactRows(result) : []),
    figureRow(mode === 'share' ? 'proportion' : 'multiplier', multiplier, { places: MULTIPLIER_PLACES, isMinor: true }),
  ];
}
