import { add, arcPoints, direction, distance, heading, leftOf, polar, step, times } from '../core/geometry.js';
import { beside, side, spotsAround } from '../core/labels.js';
import { clamp, range } from '../core/numbers.js';

/** Two tints on top of each other turn muddy, so the one below is washed out first. */
function shade(canvas, outline, fill, color) {
  if (!fill) return;
  canvas.fill(outline, '#FFFFFF', 0.7);
  canvas.fill(outline, fill === true ? color : fill, 0.26);
}

function paintAngle(view, [a, vertex, c], style) {
  const { canvas } = view;
  const from = heading(vertex, a);
  let sweep = ((heading(vertex, c) - from + 540) % 360) - 180;
  // A straight angle has no smaller side: it is drawn above its line.
  if (Math.abs(sweep) > 179.99) sweep = polar([0, 0], 1, from + 90)[1] < 0 ? 180 : -180;
  if (style.reflex) sweep -= 360 * (Math.sign(sweep) || 1);

  const arm = Math.min(distance(vertex, a), distance(vertex, c));
  let radius = style.radius ?? Math.min(clamp(14 + 620 / Math.abs(sweep), 18, 40), Math.max(13, arm * 0.42));
  // Angles that share a side take different radii, or they would read as one.
  const sides = [a, c].map((end) => direction(vertex, end));
  const neighbours = view.angles.filter(
    (other) => distance(other.vertex, vertex) < 1 && other.sides.some((u) => sides.some((v) => distance(u, v) < 0.02)),
  );
  while (!style.radius && neighbours.some((other) => Math.abs(other.radius - radius) < 4)) radius += 5;
  view.angles.push({ vertex, sides, radius });

  const color = style.color ?? (typeof style.fill === 'string' ? style.fill : 'orange');
  const arc = (r) => arcPoints(vertex, r, from, from + sweep);
  const bisector = polar([0, 0], 1, from + sweep / 2);
  const pen = { color, width: 1.5, layer: 'mark', dashed: style.dashed };
  if (!style.arrow) shade(canvas, [vertex, ...arc(radius)], style.fill ?? true, color);
  if (style.arrow) canvas.arrow(arc(radius), { ...pen, head: 7 });
  else range(1, style.arcs ?? 1).forEach((i) => canvas.stroke(arc(radius - 3.5 * (i - 1)), pen));
  for (const i of range(1, style.ticks ?? 0)) {
    const towards = polar([0, 0], 1, from + sweep / 2 + ((i - (style.ticks + 1) / 2) * 230) / radius);
    canvas.tick(step(vertex, towards, radius), leftOf(towards), 4, { color });
  }

  const rim = step(vertex, bisector, radius + (style.ticks ? 3 : 0));
  canvas.label(style.label, { color }, (text) => {
    if (style.at) return [{ center: beside(rim, side(style.at), text, 6), cost: 0 }];
    const inside = range(0, 42, 3).flatMap((extra) =>
      [0, 0.12, -0.12, 0.25, -0.25].map((shift) => {
        const towards = polar([0, 0], 1, from + sweep * (0.5 + shift));
        const center = beside(step(vertex, towards, distance(vertex, rim)), towards, text, 3.5 + extra);
        return { center, cost: extra * 0.4 + Math.abs(shift) * 12 };
      }),
    );
    return [...inside, ...spotsAround(rim, bisector, 6)(text).map((spot) => ({ ...spot, cost: spot.cost + 20 }))];
  });
}

function paintRightAngle({ canvas }, [a, vertex, c], style) {
  const size = style.radius ?? clamp(Math.min(distance(vertex, a), distance(vertex, c)) * 0.35, 6, 11);
  const [u, v] = [a, c].map((end) => times(direction(vertex, end), size));
  const corner = [add(vertex, u), add(add(vertex, u), v), add(vertex, v)];
  const color = style.color ?? 'red';
  shade(canvas, [vertex, ...corner], style.fill ?? true, color);
  canvas.stroke(corner, { color, width: 1.3, layer: 'mark' });
  canvas.label(style.label, { color }, spotsAround(corner[1], direction(vertex, corner[1]), 4));
}

export function angleMethods(scene) {
  const method =
    (name, options, paint) =>
    (...args) => {
      const [a, vertex, c, style] = scene.read(args, 3, options, name);
      scene.metric = true;
      scene.add([vertex], (view) => paint(view, [a, vertex, c].map(view.px), style));
    };
  return {
    angle: method('angle', 'ticks arcs reflex arrow radius fill', paintAngle),
    rightAngle: method('rightAngle', 'radius fill', paintRightAngle),
  };
}
