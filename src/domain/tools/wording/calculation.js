/** A written calculation: the whole of it is copied on each line, and what comes next is underlined. */
import { toLatex } from '../../typed/index.js';
import { OPERATIONS, shown } from './operations.js';
import { marked } from './phrases.js';

const WHERE = {
  brackets: 'Les calculs **entre parenthèses** sont prioritaires.',
  squareBrackets: 'Les calculs **entre crochets** sont prioritaires.',
  bar: "La barre de fraction joue le rôle de parenthèses : on calcule d'abord le **numérateur** et le **dénominateur**.",
  exponent: "On calcule d'abord l'**exposant**.",
  argument: "On effectue d'abord le calcul à l'intérieur du symbole.",
};
const WITHIN = { brackets: 'Dans les parenthèses', squareBrackets: 'Dans les crochets', bar: 'Dans la fraction' };

const isProduct = ({ type }) => type === 'multiply' || type === 'divide';

/** Why these operations come now. Nothing when they are all that is left. */
function whyNow({ before, operations }) {
  const [{ node, priority, scope }] = operations;
  if (node === before) return undefined;
  if (node === scope.root) return WHERE[scope.within];
  let law;
  if (priority === 'power') law = 'les **puissances** sont prioritaires.';
  else if (priority !== 'product') return undefined;
  else if (isProduct(scope.root)) law = 'les multiplications et les divisions se font **de gauche à droite**.';
  else {
    const names = new Set(operations.map((each) => (each.node.type === 'divide' ? 'division' : 'multiplication')));
    law = `${[...names].map((name) => `la **${name}**`).join(' et ')} ${names.size > 1 ? 'sont prioritaires' : 'est prioritaire'}.`;
  }
  const where = operations.every((each) => each.scope.within === scope.within) && WITHIN[scope.within];
  return where ? `${where}, ${law}` : law[0].toUpperCase() + law.slice(1);
}

const underlined = ({ after, next }) =>
  toLatex(after, (node, latex) => (node !== after && next.some((each) => each.node === node) ? marked(latex) : latex));

export const rules = {
  copyCalculation(step) {
    const { after, next, name } = step;
    const marks =
      next.length && next[0].node !== after ? " À chaque étape, on souligne ce qu'il faut calculer en premier." : '';
    return {
      text: next.length ? `On recopie le calcul.${marks}` : "Il n'y a aucune opération à effectuer.",
      lines: [`${name} = ${underlined(step)}`],
    };
  },
  operate(step) {
    const { before, operations, name } = step;
    const told = operations.map(({ node, priority, result }) => ({
      node,
      result,
      links: [],
      ...OPERATIONS[priority](node, result, step),
    }));
    // A first link may only repeat the operation, and a last one its result.
    const rewritings = new Map(
      told.map(({ node, result, links }) => {
        const ends = [toLatex(node), shown(result)];
        return [node, [...new Set(links.filter((link) => !ends.includes(link))), ends[1]]];
      }),
    );
    const depth = Math.max(...[...rewritings.values()].map((links) => links.length - 1));
    const lines = Array.from({ length: depth }, (_, index) =>
      toLatex(before, (node, latex) => {
        const links = rewritings.get(node);
        return links ? (links[index] ?? links.at(-1)) : latex;
      }),
    );
    return {
      text: [...new Set([whyNow(step), ...told.flatMap(({ how }) => how)])].filter(Boolean).join(' '),
      lines: [...lines, underlined(step)].map((latex) => `${name} = ${latex}`),
      caution: told.find(({ caution }) => caution)?.caution,
    };
  },
};
