// Labels and codings that several pen methods share. Points are in pixels.
import { inPolygon } from '../core/boxes.js';
import { direction, dot, leftOf, polar, heading, step } from '../core/geometry.js';
import { pointAlong, side, spotsAlong, spotsAround } from '../core/labels.js';
import { hasText } from '../core/options.js';

/** Labels a stroke: on the side `at` if the style has one, else outside closed shapes and away from the centre. */
export function labelStroke(view, points, style, placement = {}) {
  if (!hasText(style.label)) return;
  const sideCost = (spot, normal) => {
    if (style.at) return 40 * (1 - dot(normal, side(style.at)));
    const inside = view.outlines.some((outline) => inPolygon(spot, outline));
    return (inside ? 4 : 0) - dot(normal, direction(view.center, spot)) + 0.3 * normal[1];
  };
  const gap = style.ticks ? 8 : 5;
  view.canvas.label(style.label, { color: style.color }, spotsAlong(points, { gap, sideCost, ...placement }));
}

/** Labels a line or a curve near its end, or near the end that `at` points to. */
export function labelEnd(view, points, style) {
  const reversed = style.at && dot(direction(points[0], points.at(-1)), side(style.at)) < -0.75;
  labelStroke(view, points, style, { best: reversed ? 0.06 : 0.94, pull: 9 });
}

export function labelInside(view, center, style) {
  const spots = (text) => [
    { center, cost: 0 },
    ...spotsAround(
      center,
      style.at ? side(style.at) : [0, -1],
      2,
    )(text).map((spot) => ({ ...spot, cost: spot.cost + 4 })),
  ];
  view.canvas.label(style.label, { color: style.color }, spots);
}

/** The slanted strokes that code equal lengths. */
export function equalTicks(canvas, points, count, color) {
  const { point, tangent } = pointAlong(points, 0.5);
  const slant = leftOf(polar([0, 0], 1, heading([0, 0], tangent) + 110));
  for (let i = 0; i < count; i += 1) {
    canvas.tick(step(point, tangent, (i - (count - 1) / 2) * 4.2), slant, 5.5, { color: color ?? 'red' });
  }
}
