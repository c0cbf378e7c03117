import { Canvas } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { along, direction, leftOf, times } from '../core/geometry.js';
import { offLine } from '../core/labels.js';
import { clamp, sum } from '../core/numbers.js';
import { checked, hasText } from '../core/options.js';
import { tallest, textWidth, widest } from '../core/text.js';

const WEIGHT = { size: 13.5 };

const readBranches = (branches, depth) =>
  branches.map((branch) => {
    const [name, weight, rest, color] = Array.isArray(branch) ? branch : [branch];
    const children = Array.isArray(rest) ? readBranches(rest, depth + 1) : [];
    return { name: name ?? '', weight, color, depth, children, note: Array.isArray(rest) ? undefined : rest };
  });

const flatten = (nodes) => nodes.flatMap((node) => [node, ...flatten(node.children)]);

export const tree = kind((room, branches, options) => {
  const { root = '' } = checked(options, 'root', 'tree');
  const top = { name: root, depth: 0, children: readBranches(branches, 1) };
  const nodes = flatten([top]);
  const leaves = nodes.filter(({ children }) => !children.length);
  const weights = nodes.map(({ weight }) => weight).filter(hasText);
  const notes = leaves.map(({ note }) => note).filter(hasText);
  const depth = Math.max(...nodes.map((node) => node.depth));
  const columns = Array.from(
    { length: depth + 1 },
    (_, level) => widest(nodes.filter((node) => node.depth === level).map(({ name }) => name)) + 10,
  );
  const spare = room.width - sum(columns) - (notes.length ? widest(notes, WEIGHT) + 12 : 0);
  const reach = clamp(spare / depth, Math.max(34, widest(weights, WEIGHT) + 12), 96);
  const left = (level) => sum(columns.slice(0, level)) + level * reach;

  const hasThrees = nodes.some(
    ({ children }) => children.length > 2 && children.some((child) => !child.children.length),
  );
  const forWeights = weights.length ? tallest(weights, WEIGHT) * (hasThrees ? 1.5 : 0.9) + (hasThrees ? 24 : 22) : 0;
  const pitch = Math.max(
    leaves.length > 10 ? 20 : 27,
    forWeights,
    tallest([...notes, ...leaves.map(({ name }) => name)]) + 6,
  );
  let cursor = 0;
  const layOut = (node) => {
    node.children.forEach(layOut);
    node.y = node.children.length ? (node.children[0].y + node.children.at(-1).y) / 2 : cursor;
    cursor += node.children.length ? (weights.length ? 8 : 5) : pitch;
  };
  layOut(top);

  const canvas = new Canvas();
  for (const node of nodes) {
    const middle = left(node.depth) + columns[node.depth] / 2;
    canvas.text([middle, node.y], node.name, { color: node.color });
    canvas.text([left(depth) + columns[depth], node.y], node.note, {
      ...WEIGHT,
      at: 'e',
      gap: 8,
      color: node.color ?? 'grey',
    });
    const start = [middle + (hasText(node.name) ? textWidth(node.name) / 2 + 5 : 0), node.y];
    for (const child of node.children) {
      const end = [left(child.depth), child.y];
      canvas.stroke([start, end], { color: child.color, width: child.color ? 2.4 : 1.4 });
      const outward = times(leftOf(direction(start, end)), child.y > node.y + 1 ? -1 : 1);
      canvas.label(child.weight, { ...WEIGHT, color: child.color ?? 'teal' }, (text) =>
        [0.52, 0.62, 0.72, 0.82].map((t, i) => ({ center: offLine(along(start, end, t), outward, text, 3), cost: i })),
      );
    }
  }
  return canvas.finish();
});
