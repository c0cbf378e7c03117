import { around, clipSegment, grow, inPolygon, sizeOf } from '../core/boxes.js';
import {
  add,
  along,
  centroid,
  direction,
  distance,
  dot,
  leftOf,
  midpoint,
  pairs,
  radians,
  step,
  times,
} from '../core/geometry.js';
import { side } from '../core/labels.js';
import { range } from '../core/numbers.js';
import { color, tint } from '../core/palette.js';
import { round } from '../core/canvas.js';
import { equalTicks, labelEnd, labelInside, labelStroke } from './annotate.js';
import { readStyle } from './scene.js';

function bent(a, b, degrees) {
  const control = step(midpoint(a, b), leftOf(direction(a, b)), (distance(a, b) / 2) * Math.tan(radians(degrees)));
  return range(0, 1, 0.04).map((t) => along(along(a, control, t), along(control, b, t), t));
}

function outwardSign(view, a, b) {
  const [middle, left] = [midpoint(a, b), leftOf(direction(a, b))];
  const [leftIn, rightIn] = [4, -4].map((k) =>
    view.outlines.some((outline) => inPolygon(step(middle, left, k), outline)),
  );
  if (leftIn !== rightIn) return leftIn ? -1 : 1;
  return dot(left, add(direction(view.center, middle), [0, 0.01])) >= 0 ? 1 : -1;
}

function frameText(canvas, label, name) {
  const box = grow(around(label.spots[0].center, label.text), 7);
  const [x, y, width, height] = [box[0], box[1], ...sizeOf(box)].map(round);
  const shape = `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="6"`;
  const paint = `fill="${tint(name)}" fill-opacity="0.15" stroke="${color(name)}" stroke-width="1.4"`;
  canvas.raw(`${shape} fill="#fff"/>${shape} ${paint}/>`, grow(box, 1), 'mark');
  label.margin = 7;
}

export function lineMethods(scene) {
  const unbounded =
    (name, from) =>
    (...args) => {
      const [a, b, style] = scene.read(args, 2, '', name);
      if (distance(a, b) === 0) throw new Error(`${name}: the two points are the same`);
      scene.add([a, b], (view) => {
        const part = clipSegment(view.px(a), view.px(b), view.frame, from, Infinity);
        if (!part) return;
        view.canvas.stroke(part, style);
        labelEnd(view, part, style);
      });
    };

  function brokenLine(points, given, closed) {
    const style = readStyle(given, 'fill stroke ticks labels arrow', closed ? 'polygon' : 'path');
    const flat = scene.list(points).map(scene.project);
    if (flat.length < 2) throw new Error('a polygon or a path needs a list of points');
    if (closed) scene.outlines.push(flat);
    scene.add(flat, (view) => {
      const vertices = flat.map(view.px);
      if (closed) view.canvas.shape(vertices, style);
      else view.canvas[style.arrow ? 'arrow' : 'stroke'](vertices, style);
      pairs(closed ? [...vertices, vertices[0]] : vertices).forEach((edge, i) => {
        const ticks = Array.isArray(style.ticks) ? style.ticks[i] : style.ticks;
        equalTicks(view.canvas, edge, ticks ?? 0, style.color);
        labelStroke(view, edge, { label: style.labels?.[i], color: style.color, ticks });
      });
      if (closed) labelInside(view, centroid(vertices), style);
      else labelStroke(view, vertices, style);
    });
  }

  return {
    line: unbounded('line', -Infinity),
    ray: unbounded('ray', 0),
    polygon: (points, style) => brokenLine(points, style, true),
    path: (points, style) => brokenLine(points, style, false),

    rect(corner, width, height, style) {
      const offsets = [
        [0, 0],
        [width, 0],
        [width, height],
        [0, height],
      ];
      brokenLine(
        offsets.map((offset) => add(scene.at(corner), offset)),
        style,
        true,
      );
    },

    segment(...args) {
      const [a, b, style] = scene.read(args, 2, 'ticks ends stroke', 'segment');
      scene.add([a, b], (view) => {
        const ends = [a, b].map(view.px);
        // A dashed edge that is redrawn in colour or only labelled must not show the stroke under it.
        const repeats = view.canvas.strokes.some((s) =>
          ends.every((end) => distance(end, s.a) < 0.1 || distance(end, s.b) < 0.1),
        );
        const restyled = style.color || style.bold || style.dashed;
        if (style.stroke !== false && (!repeats || restyled)) view.canvas.stroke(ends, style);
        if (style.ends) ends.forEach((end) => view.canvas.tick(end, direction(...ends), 5, { color: style.color }));
        equalTicks(view.canvas, ends, style.ticks ?? 0, style.color);
        labelStroke(view, ends, style);
      });
    },

    vector(...args) {
      const [a, b, style] = scene.read(args, 2, 'bend', 'vector');
      scene.centers.push(a, b);
      scene.add([a, b], (view) => {
        const points = style.bend ? bent(view.px(a), view.px(b), style.bend) : [a, b].map(view.px);
        view.canvas.arrow(points, { head: 10, width: style.bold || style.thin ? undefined : 2, ...style });
        const bulge = times(leftOf(direction(points[0], points.at(-1))), Math.sign(style.bend ?? 0));
        labelStroke(
          view,
          points,
          style,
          style.bend && !style.at ? { sideCost: (_, normal) => -5 * dot(normal, bulge) } : {},
        );
      });
    },

    dimension(...args) {
      const [a, b, style] = scene.read(args, 2, 'offset', 'dimension');
      scene.add([a, b], (view) => {
        const ends = [a, b].map(view.px);
        const left = leftOf(direction(...ends));
        const sign = style.at ? Math.sign(dot(left, side(style.at))) || 1 : outwardSign(view, ...ends);
        const offset = style.offset ?? 14 * sign;
        const moved = ends.map((end) => step(end, left, offset));
        if (Math.abs(offset) > 20) {
          // An arrow that far from its segment needs witness lines to show what it measures.
          const witness = { color: 'grey', width: 0.6, layer: 'fill', weight: 0.2 };
          moved.forEach((end, i) =>
            view.canvas.stroke([along(ends[i], end, 0.55), along(ends[i], end, 1.12)], witness),
          );
        }
        view.canvas.arrow(moved, { color: 'grey', width: 1.2, ...style, both: true, head: 7 });
        const sideCost = (_, normal) => -8 * dot(normal, left) * (Math.sign(offset) || sign);
        labelStroke(view, moved, style, { sideCost, gap: 4 });
      });
    },

    text(point, content, given) {
      const style = readStyle(given, 'size box', 'text');
      const flat = scene.flat(point);
      scene.add([flat], ({ canvas, px }) => {
        const label = canvas.text(px(flat), content, { ...style, gap: style.box ? 12 : 6 });
        if (label && style.box) frameText(canvas, label, style.box === true ? 'teal' : style.box);
      });
    },
  };
}
