/** Fractions as `{ top, bottom }`, written as they stand. */
import { fractionOf, integer, product, stacked, times } from '../../numbers/latex.js';

export const show = ({ top, bottom }) => (bottom < 0n ? stacked : fractionOf)(integer(top), integer(bottom));

/** The fraction with both its terms multiplied by `factor`, not worked out. */
export const scaled = ({ top, bottom }, factor) =>
  fractionOf(times(integer(top), integer(factor)), product([integer(bottom), integer(factor)]));

/** Terms that `cancel` has split, with the factors that cancel in bold. */
export const withShared = (terms) =>
  product(
    terms.flatMap(({ rest, shared }) => [integer(rest), ...shared.map((factor) => `\\mathbf{${integer(factor)}}`)]),
  );
