import { createRecent } from '../../domain/recent.js';

// Skia's enums, by value: this file also runs in Node, where the package's entry point cannot be imported.
const STROKE = 1;
const ROUND = 1;

// Most of a frame is the frame before it, and making Skia's objects costs more than drawing them.
const [pathOf, inkOf] = [0, 1].map(() => createRecent(150, (object) => object.dispose()));

function makeInk(Skia, color, alpha, width) {
  const ink = Skia.Paint();
  ink.setColor(Skia.Color(color));
  ink.setAlphaf(alpha);
  if (width) {
    ink.setStyle(STROKE);
    ink.setStrokeWidth(width);
    ink.setStrokeCap(ROUND);
    ink.setStrokeJoin(ROUND);
  }
  return ink;
}

/** Paints SVG path data on a Skia canvas. */
export function createBrush(Skia, canvas) {
  function paint(data, color, alpha, width) {
    if (alpha <= 0) return;
    canvas.drawPath(
      pathOf(data, () => Skia.Path.MakeFromSVGString(data)),
      inkOf(`${color} ${alpha} ${width}`, () => makeInk(Skia, color, alpha, width)),
    );
  }

  return {
    fill: (data, color, alpha = 1) => paint(data, color, alpha),
    stroke: (data, color, width, alpha = 1) => paint(data, color, alpha, width),
    /** Runs `draw` with the origin at (x, y), turned by `turn` degrees and scaled by `scale`. */
    at({ x = 0, y = 0, turn = 0, scale = 1 }, draw) {
      canvas.save();
      canvas.translate(x, y);
      canvas.rotate(turn, 0, 0);
      canvas.scale(scale, scale);
      draw();
      canvas.restore();
    },
  };
}

export const oval = (x, y, across, up = across) =>
  `M${x - across} ${y}a${across} ${up} 0 1 0 ${2 * across} 0a${across} ${up} 0 1 0 ${-2 * across} 0Z`;

/** A rounded box. `topEdge` is drawn along the way, as a bubble's tail is. */
export function box(x, y, width, height, r, topEdge = '') {
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  return (
    `M${x + r} ${y}${topEdge}H${x + width - r}${corner(1, 1)}V${y + height - r}${corner(-1, 1)}` +
    `H${x + r}${corner(-1, -1)}V${y + r}${corner(1, -1)}Z`
  );
}
