import { judgeChain } from './links.js';
import { RELATION, partsOf, tidy } from './maths/latex.js';

const LINKING_WORDS = "et|ou|donc|car|soit|alors|puis|mais|si|avec|pour|or|d'où|c'est-à-dire|et donc";
const BETWEEN_CHAINS = new RegExp(
  String.raw`[;,]|\\(?:q?quad|newline|iff|implies|land|lor|(?:Long)?(?:[Ll]eft)?[Rr]ightarrow)(?![a-zA-Z])|\\text *\{[ ,]*(?:${LINKING_WORDS}) *\}`,
);
const CONTINUATION = new RegExp(String.raw`\\(?:newline|q?quad) *(?=${RELATION.source}|[-+]|\\times)`, 'g');

function chainsOf(latex) {
  const flat = tidy(latex)
    .replace(/\\begin\{(\w*matrix)\}.*?\\end\{\1\}/g, ' \\dots ')
    .replace(/\\begin\{cases\}|\\end\{cases\}/g, ' ; ')
    .replace(/\\(begin|end)\{\w+\*?\}/g, ' ')
    .replace(/& *(?=\\text)/g, ' ; ')
    .replace(/&/g, ' ')
    // A row that begins with a sign may be a new equation, so only a relation continues the row above.
    .replace(CONTINUATION, (match, offset, text) =>
      /^[-+]|^\\times/.test(text.slice(offset + match.length)) ? ' \\dots ; \\dots ' : ' ',
    );
  return partsOf(flat, BETWEEN_CHAINS).map((chain) => chain.replace(/(?<!\.)\.$/, ''));
}

/** The faults of one formula of the text, which begins with `\false` when it is false on purpose. */
export function checkEqualities(latex) {
  const formula = latex.replace(/^\s*\\false(?![a-zA-Z])/, '');
  if (!RELATION.test(tidy(formula))) return [];
  const chains = chainsOf(formula).map(judgeChain);
  const links = chains.flatMap((chain) => chain.links);
  if (formula !== latex) {
    const isTrue = links.length > 0 && chains.every((chain) => chain.isComplete) && links.every((link) => link.isExact);
    return isTrue ? [`"${formula.trim()}" is marked \\false, but it is true`] : [];
  }
  return links
    .filter((link) => !link.isAcceptable)
    .map((link) => `"${link.text}" is false: ${link.values} (begin the formula with \\false if that is meant)`);
}
