import { chunkPath, packChunk } from './chunkPath.js';
import { chunkPieces, gapOfBreak, joinPieces } from './chunks.js';
import { runMathJax } from './engine.js';
import { toFrenchNotation } from './notation.js';
import { outlinePiece, shapes } from './outline.js';
import { speakTree } from './speech/speakTree.js';

export { shapes };

function outlinePieces(nodes) {
  return nodes.flatMap((node, index) => {
    if (node.kind !== 'svg') return [];
    const before = nodes[index - 1];
    return { ...outlinePiece(node), gap: before?.kind === 'mjx-break' ? gapOfBreak(before.attributes.size) : 0 };
  });
}

/** A formula as packed chunks, whose marks name `shapes`, and as spoken French. Throws on what it cannot draw or say. */
export function typeset(latex) {
  const { tree, pieces } = runMathJax(toFrenchNotation(latex));
  return { chunks: chunkPieces(outlinePieces(pieces)).map(packChunk), spoken: speakTree(tree) };
}

/** A formula as one unbroken path, for figures: thousandths of an em from the start of the baseline, y down. */
export function formulaOutline(latex) {
  const [, width, ascent, depth, marks] = packChunk(
    joinPieces(outlinePieces(runMathJax(toFrenchNotation(latex)).pieces)),
  );
  return { d: chunkPath(marks, shapes), width, ascent, depth };
}
