/**
 * What each tool asks for. A mode has `fields`, `examples` (the texts of its fields, in order), `solve` and, for what no
 * single field can tell, `refuse`. The last two receive the fields' values, then their full readings.
 */
import { integerField, lengthField, listField, numberField, unitField } from './fields.js';
import { solveProportion } from './solvers/crossMultiplication.js';
import { solveEquation } from './solvers/equations.js';
import { solveFractions } from './solvers/fractions.js';
import { solveGcdLcm } from './solvers/gcdLcm.js';
import { refuseSeries, solveSeries } from './solvers/meanMedian.js';
import { applyRate, findChange, takePercentage } from './solvers/percentages.js';
import { solvePrimeFactors } from './solvers/primeFactors.js';
import { findHypotenuse, findLeg, refuseLeg, refuseTriangle, testTriangle } from './solvers/pythagoras.js';
import { solveQuadratic } from './solvers/quadratic.js';
import { convertUnits, refuseUnits } from './solvers/units.js';
import { UNITS } from './unitTable.js';

const mode = (id, solve, fields, examples, refuse) => ({ id, solve, fields, examples, refuse });
const onlyMode = (...parts) => [mode('main', ...parts)];

const fractionMode = (id, examples, rightRules) =>
  mode(
    id,
    (_, readings) => solveFractions(id, readings),
    id === 'simplify' ? [numberField('left')] : [numberField('left'), numberField('right', rightRules)],
    examples,
  );

function unitMode(id, examples, extraChoices = []) {
  const choices = [...UNITS[id].map((unit) => unit.id), ...extraChoices];
  const [, from, to] = examples[0];
  const value = numberField('value', { ifNegative: 'negativeMeasure' });
  return mode(
    id,
    convertUnits,
    [value, unitField('from', choices, from), unitField('to', choices, to)],
    examples,
    refuseUnits,
  );
}

const rate = numberField('rate', { rate: true });

// prettier-ignore
export const TOOL_MODES = {
  'gcd-lcm': onlyMode(solveGcdLcm, [integerField('a', 1), integerField('b', 1)], [['84', '36'], ['1 071', '462'], ['35', '48']]),
  'prime-factors': onlyMode(solvePrimeFactors, [integerField('n', 2)], [['360'], ['97'], ['2 574']]),
  fractions: [
    fractionMode('simplify', [['18/24'], ['84/−126']]),
    fractionMode('add', [['3/4', '1/6'], ['2', '−3/5']]),
    fractionMode('subtract', [['5/6', '1/3'], ['1/2', '−2/7']]),
    fractionMode('multiply', [['14/15', '25/21'], ['−3/8', '4']]),
    fractionMode('divide', [['3/4', '9/8'], ['5', '−2/3']], { ifZero: 'zeroDivisor' }),
  ],
  percentages: [
    mode('of', takePercentage, [rate, numberField('value')], [['15', '80'], ['12,5', '240']]),
    mode('change', findChange, [numberField('from', { ifZero: 'zeroStart' }), numberField('to')], [['80', '60'], ['45', '60']]),
    mode('apply', applyRate, [rate, numberField('value')], [['−30', '45'], ['+10', '110']]),
  ],
  'cross-multiplication': onlyMode(
    solveProportion,
    [numberField('a', { ifZero: 'zeroA' }), numberField('b', { ifZero: 'zeroB' }), numberField('c', { ifZero: 'zeroC' })],
    [['4', '6', '10'], ['3', '2,5', '7']],
  ),
  'mean-median': onlyMode(solveSeries, [listField('values')], [['12 ; 8,5 ; 15 ; 9 ; 14'], ['−3 ; 4 ; 0 ; 7 ; −1 ; 4']], refuseSeries),
  pythagoras: [
    mode('hypotenuse', findHypotenuse, [lengthField('a'), lengthField('b')], [['6', '8'], ['2', '4']]),
    mode('leg', findLeg, [lengthField('hypotenuse'), lengthField('leg')], [['13', '5'], ['6', '4']], refuseLeg),
    mode('check', testTriangle, ['a', 'b', 'c'].map(lengthField), [['1,7', '0,8', '1,5'], ['5', '6', '8']], refuseTriangle),
  ],
  equations: onlyMode(
    solveEquation,
    ['a', 'b', 'c', 'd'].map((name) => numberField(name)),
    [['5', '−3', '2', '9'], ['4', '1', '−3', '6'], ['2', '1', '2', '3']],
  ),
  quadratic: onlyMode(
    solveQuadratic,
    [numberField('a', { ifZero: 'notQuadratic' }), numberField('b'), numberField('c')],
    [['1', '−5', '6'], ['1', '−2', '−1'], ['4', '12', '9'], ['−2', '1', '−3']],
  ),
  units: [
    unitMode('length', [['4,35', 'm', 'cm'], ['750', 'm', 'km']]),
    unitMode('mass', [['1,2', 'kg', 'g'], ['850', 'kg', 't']]),
    unitMode('capacity', [['33', 'cL', 'L'], ['1,5', 'L', 'cm3']], ['m3', 'dm3', 'cm3']),
    unitMode('area', [['2,5', 'm2', 'cm2'], ['3', 'ha', 'm2']], ['ha', 'a']),
    unitMode('volume', [['0,4', 'm3', 'L'], ['2 500', 'cm3', 'dm3']], ['hL', 'L', 'dL', 'cL', 'mL']),
    unitMode('time', [['100', 'min', 'h'], ['1,5', 'h', 'min']]),
  ],
};

/** The mode with this id, or the tool's first. */
export const findMode = (toolId, modeId) => TOOL_MODES[toolId].find(({ id }) => id === modeId) ?? TOOL_MODES[toolId][0];

/** An example of a mode, as the input that `solve` takes. */
export const exampleInput = ({ id, fields, examples }, index) => ({
  mode: id,
  ...Object.fromEntries(fields.map(({ name }, position) => [name, examples[index % examples.length][position]])),
});
