/**
 * What each tool asks for. A mode has `fields`, `examples` (the texts of its fields, in order), `solve` and, for what no
 * single field can tell, `refuse`. The last two receive the fields' values, then their full readings.
 */
import { mixedUnits } from '../numbers/unitNames.js';
import {
  ANY_UNIT,
  cornerField,
  integerField,
  lengthField,
  listField,
  mathsField,
  NO_UNIT,
  numberField,
  pointsField,
  unitField,
} from './fields.js';
import { studyCalculation, studyEquation, studyQuadratic } from './reach.js';
import { solveCalculation } from './solvers/calculation.js';
import { refuseProportion, solveProportion } from './solvers/crossMultiplication.js';
import { solveEquation } from './solvers/equations.js';
import { solveFractions } from './solvers/fractions.js';
import { solveByPrimes, solveGcdLcm } from './solvers/gcdLcm.js';
import { refuseCounts, refuseSeries, solveCounts, solveSeries } from './solvers/meanMedian.js';
import {
  applyRate,
  findChange,
  findOriginal,
  findShare,
  refuseOriginal,
  takePercentage,
} from './solvers/percentages.js';
import { solvePrimeFactors } from './solvers/primeFactors.js';
import { findHypotenuse, findLeg, refuseLeg, refuseTriangle, testTriangle } from './solvers/pythagoras.js';
import { solveQuadratic } from './solvers/quadratic.js';
import { convertUnits, refuseUnits } from './solvers/units.js';
import { solveWrittenEquation } from './solvers/writtenEquation.js';
import { solveWrittenQuadratic } from './solvers/writtenQuadratic.js';
import { unitOfSymbol, UNITS } from './unitTable.js';

const mode = (id, solve, fields, examples, refuse) => ({ id, solve, fields, examples, refuse });
const written = (solve, pad, study, examples) =>
  mode(
    'written',
    solve,
    [mathsField('text', pad, study)],
    examples.map((text) => [text]),
  );

/** For numbers that are compared or added: refuses two units, then whatever `refuse` does. */
const inOneUnit = (refuse) => (values, readings) => {
  const mixed = mixedUnits(Object.values(readings));
  const name = mixed && Object.keys(readings).find((each) => readings[each].unit === mixed.units[1]);
  return mixed ? { [name]: mixed } : refuse?.(values, readings);
};

const gcdMode = (id, solve, examples) =>
  mode(id, solve, [integerField('a', 1), integerField('b', 1)], examples, inOneUnit());

/** `zeros` names the fields in order, each with the error for a zero there. */
const proportionMode = (id, zeros, examples) =>
  mode(
    id,
    solveProportion,
    Object.entries(zeros).map(([name, ifZero]) => numberField(name, { ifZero, takes: ANY_UNIT })),
    examples,
    refuseProportion,
  );

const coefficient = (name) => numberField(name, { takes: NO_UNIT });

const leadingCoefficient = {
  ...coefficient('a'),
  read(text, { b = '', c = '' } = {}) {
    const reading = coefficient('a').read(text);
    const offers = [{ label: 'toEquations', toolId: 'equations', input: { a: b, b: c, c: '0', d: '0' } }];
    return reading.value?.equals(0) ? { error: 'notQuadratic', offers } : reading;
  },
};

const fractionMode = (id, examples, rightRules) =>
  mode(
    id,
    (_, readings) => solveFractions(id, readings),
    id === 'simplify' ? [numberField('left')] : [numberField('left'), numberField('right', rightRules)],
    examples,
    id === 'add' || id === 'subtract' ? inOneUnit() : undefined,
  );

function unitMode(id, examples, extraChoices = []) {
  const choices = [...UNITS[id].map((unit) => unit.id), ...extraChoices];
  const [, from, to] = examples[0];
  const measure = numberField('value', { ifNegative: 'negativeMeasure', takes: unitOfSymbol });
  const value = { ...measure, keys: id === 'time' ? ['/', 'h', 'min'] : ['/', '×10ⁿ', '−'] };
  return mode(
    id,
    convertUnits,
    [value, unitField('from', choices, from), unitField('to', choices, to)],
    examples,
    refuseUnits,
  );
}

const rate = numberField('rate', { takes: (unit) => unit === '%' });
const amount = (name, ifZero) => numberField(name, { ifZero, takes: ANY_UNIT });
const [points, corner] = [pointsField('points'), cornerField('corner')];

// prettier-ignore
export const TOOL_MODES = {
  'gcd-lcm': [
    gcdMode('main', solveGcdLcm, [['84', '36'], ['1 071', '462'], ['35', '48']]),
    gcdMode('primes', solveByPrimes, [['84', '36'], ['360', '378'], ['35', '48']]),
  ],
  'prime-factors': [mode('main', solvePrimeFactors, [integerField('n', 2)], [['360'], ['97'], ['2 574']])],
  fractions: [
    written(solveCalculation, 'calculation', studyCalculation, ['2/3 − 5/3 × 1/4', '(1/2 + 1/3) ÷ (1 − 1/6)', '5 − 2 × (3 + 4 × (−2))', '(2/3)² − 0,5']),
    fractionMode('simplify', [['18/24'], ['84/−126']]),
    fractionMode('add', [['3/4', '1/6'], ['2', '−3/5']]),
    fractionMode('subtract', [['5/6', '1/3'], ['1/2', '−2/7']]),
    fractionMode('multiply', [['14/15', '25/21'], ['−3/8', '4']]),
    fractionMode('divide', [['3/4', '9/8'], ['5', '−2/3']], { ifZero: 'zeroDivisor' }),
  ],
  percentages: [
    mode('of', takePercentage, [rate, amount('value')], [['15', '80'], ['12,5', '240']]),
    mode('share', findShare, [amount('part'), amount('whole', 'zeroWhole')], [['12', '32'], ['17', '28']], inOneUnit()),
    mode('change', findChange, [amount('from', 'zeroStart'), amount('to')], [['80', '60'], ['59,90', '44,90']], inOneUnit()),
    mode('apply', applyRate, [rate, amount('value')], [['−30', '45'], ['+10', '110']]),
    mode('original', findOriginal, [rate, amount('value')], [['−20', '48'], ['+5,5', '42,20']], refuseOriginal),
  ],
  'cross-multiplication': [
    proportionMode('main', { a: 'zeroA', b: 'zeroB', c: 'zeroC' }, [['4', '6', '10'], ['3', '2,5', '7']]),
    proportionMode('findC', { a: null, b: 'zeroB', d: 'zeroDenominator' }, [['4', '6', '15'], ['7', '20', '100']]),
    proportionMode('findB', { a: 'zeroTerm', c: 'zeroTerm', d: 'zeroDenominator' }, [['4', '10', '15'], ['3', '4,2', '7']]),
    proportionMode('findA', { b: 'zeroB', c: null, d: 'zeroDenominator' }, [['6', '10', '15'], ['5', '2', '3']]),
  ],
  'mean-median': [
    mode('main', solveSeries, [listField('values')], [['12 ; 8,5 ; 15 ; 9 ; 14'], ['−3 ; 4 ; 0 ; 7 ; −1 ; 4']], refuseSeries),
    mode('counts', solveCounts, [listField('values'), listField('counts')], [['8 ; 10 ; 14', '2 ; 5 ; 3'], ['12 ; 15 ; 9', '1 ; 0,5 ; 2']], refuseCounts),
  ],
  pythagoras: [
    mode('hypotenuse', findHypotenuse, [lengthField('a'), lengthField('b'), points, corner], [['6', '8'], ['2', '4']], inOneUnit()),
    mode('leg', findLeg, [lengthField('hypotenuse'), lengthField('leg'), points, corner], [['13', '5'], ['6', '4'], ['√20', '2', 'RST', '2']], inOneUnit(refuseLeg)),
    mode('check', testTriangle, [...['a', 'b', 'c'].map(lengthField), points], [['1,7', '0,8', '1,5'], ['5', '6', '8']], inOneUnit(refuseTriangle)),
  ],
  equations: [
    written(solveWrittenEquation, 'equation', studyEquation, ['3(x − 2) + 5 = 7x − 9', 'x/3 − 2 = (x + 1)/4', '(2x − 3)(x + 5) = 0', '3x² − 5 = 40', '−2x + 1 > 7']),
    mode('main', solveEquation, [...'abcd'].map((name) => coefficient(name)), [['5', '−3', '2', '9'], ['4', '1', '−3', '6'], ['2', '1', '2', '3']]),
  ],
  quadratic: [
    written(solveWrittenQuadratic, 'equation', studyQuadratic, ['x² = 3x + 4', '2x² − 3x − 2 > 0', '(x − 1)(x + 2) = 4', '3x² = 6x', '4x² − 9 ≤ 0']),
    mode('main', solveQuadratic, [leadingCoefficient, coefficient('b'), coefficient('c')], [['1', '−5', '6'], ['1', '−2', '−1'], ['4', '12', '9'], ['−2', '1', '−3']]),
  ],
  units: [
    unitMode('length', [['4,35', 'm', 'cm'], ['750', 'm', 'km']]),
    unitMode('mass', [['1,2', 'kg', 'g'], ['850', 'kg', 't']]),
    unitMode('capacity', [['33', 'cL', 'L'], ['1,5', 'L', 'cm3']], ['m3', 'dm3', 'cm3']),
    unitMode('area', [['2,5', 'm2', 'cm2'], ['3', 'ha', 'm2']], ['ha', 'a']),
    unitMode('volume', [['0,4', 'm3', 'L'], ['2 500', 'cm3', 'dm3']], ['hL', 'L', 'dL', 'cL', 'mL']),
    unitMode('time', [['100', 'min', 'h'], ['1,5', 'h', 'min'], ['2 h 15', 'h', 'min']]),
    unitMode('speed', [['72', 'km/h', 'm/s'], ['340', 'm/s', 'km/h']]),
  ],
};

/** The mode with this id; else the first that has a field among those of `input`; else the tool's first. */
export function findMode(toolId, modeId, input = {}) {
  const modes = TOOL_MODES[toolId];
  return (
    modes.find(({ id }) => id === modeId) ??
    modes.find(({ fields }) => fields.some(({ name }) => name in input)) ??
    modes[0]
  );
}

/** An example of a mode, as the input that `solve` takes. */
export const exampleInput = ({ id, fields, examples }, index) => ({
  mode: id,
  ...Object.fromEntries(
    fields.map(({ name, initial = '' }, position) => [name, examples[index % examples.length][position] ?? initial]),
  ),
});
