import { statementOf } from '../choice.js';
import { OutOfRange, Unreadable, attempt } from '../errors.js';
import { compileTree } from '../maths/evaluate.js';
import { RELATION } from '../maths/latex.js';
import { close } from '../maths/numbers.js';
import { parse, tidyCheck } from '../maths/parse.js';
import { samplePoints } from '../maths/sampling.js';
import { piecesOf, sameSet } from '../maths/sets.js';
import { solve } from '../maths/solve.js';
import { headOf, lettersOf, nodesOf, substitute } from '../maths/tree.js';
import { sameWriting } from './agreement.js';

const SLICES = [-7.3, -2.9, -1.1, 0.3, 0.7, 1.9, 3.1, 5.3];

function sidesApart(latex, scope) {
  const tree = parse(latex, scope);
  if (headOf(tree) !== 'Equal') throw new Unreadable(`"${latex}" is not one equation`);
  return ['Subtract', tree[1], tree[2]];
}

function areProportional(a, b) {
  const [f, g] = [a, b].map(compileTree);
  const pairs = samplePoints(lettersOf(a, b))
    .map((point) => attempt(() => [f(point), g(point)], [NaN], OutOfRange))
    .filter((pair) => pair.every(Number.isFinite) && pair.some((value) => value !== 0));
  const ratios = pairs.map(([first, second]) => first / second);
  return (
    ratios.length > 3 && ratios.every((ratio) => ratio !== 0 && Number.isFinite(ratio) && close(ratio, ratios[0], 1e-9))
  );
}

const isPolynomial = (tree) =>
  !nodesOf(tree).some((node) =>
    headOf(node) === 'Divide'
      ? lettersOf(node[2]).length
      : ['Sqrt', 'Abs', 'Norm', 'Ln'].includes(headOf(node)) && lettersOf(node).length,
  );

/** For √(x² + y²) = 3 against x² + y² = 9: both must cut a series of lines at the same points. */
function haveSameSlices(a, b) {
  const letters = lettersOf(a, b);
  let meetings = 0;
  const agree = letters.every((unknown) =>
    SLICES.every((_, slice) => {
      const others = letters.filter((letter) => letter !== unknown);
      const fixed = new Map(others.map((letter, index) => [letter, SLICES[(slice + 3 * index) % SLICES.length]]));
      const [first, second] = [a, b].map((tree) => solve(['Equal', substitute(tree, fixed), 0], unknown));
      meetings += piecesOf(first).length;
      return sameSet(first, second);
    }),
  );
  return agree && meetings > 1;
}

export function equation(source, { scope, choices }) {
  const latex = tidyCheck(source);
  const expected = sidesApart(latex, scope);
  if (!lettersOf(expected).length) throw new Unreadable('this equation has no letter');
  return {
    computed: `an equation in ${lettersOf(expected).join(', ')}`,
    restates: choices[0].main.some((item) => sameWriting(item.latex, latex)),
    judge(choice) {
      if (!choice.items.some((item) => RELATION.test(item.latex))) return { agrees: false, read: 'no equation' };
      const other = sidesApart(statementOf(choice), scope);
      const agrees =
        areProportional(expected, other) ||
        (!(isPolynomial(expected) && isPolynomial(other)) && haveSameSlices(expected, other));
      return {
        agrees,
        read: agrees ? 'an equivalent equation' : `another equation, in ${lettersOf(other).join(', ')}`,
      };
    },
  };
}
