import { isComputable, readChoice } from '../answers/choice.js';
import { choicesOf, isHeard } from '../walk.js';

const FEW = 3;
const MANY = 10;

/** How many versions a question must have, and how many are drawn. An image or a clip for each one weighs too much. */
export function versionCounts(source, { quiz, question }) {
  const [first] = question.versions;
  if (first.figure || isHeard(source, quiz)) return { least: FEW, most: FEW };
  const isComputed = first.check !== undefined && choicesOf(first).map(readChoice).every(isComputable);
  return { least: isComputed ? MANY : FEW, most: MANY };
}
