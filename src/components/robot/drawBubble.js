import { box } from './brush.js';

export const BUBBLE = { radius: 14, edge: 1.5, tail: 9 };

/** Théo's speech bubble, with its tail pointing up at `tailX`. */
export function drawBubble(brush, { width, height, tailX, tint }) {
  const { radius, edge, tail } = BUBBLE;
  const top = tail + edge / 2;
  const point = `H${tailX - 10}Q${tailX - 3} ${top} ${tailX} ${edge}Q${tailX + 3} ${top} ${tailX + 10} ${top}`;
  const shape = box(edge / 2, top, width - edge, height - tail - edge, radius, point);
  brush.fill(shape, tint.ground);
  brush.stroke(shape, tint.edge, edge);
}
