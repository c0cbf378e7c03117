import { clipPath } from '../core/boxes.js';
import { direction, distance, pairs, step } from '../core/geometry.js';
import { clamp, range, sum } from '../core/numbers.js';
import { finite } from '../core/options.js';
import { labelEnd, labelInside } from './annotate.js';
import { drawMark } from './points.js';
import { readStyle } from './scene.js';

const SAMPLES = 360;
const CURVE_COLORS = ['teal', 'orange', 'blue', 'purple', 'red', 'green'];

/** Tells a jump or a pole from a steep slope: only the gap of a jump survives halving the interval. */
function isBroken(f, a, b, tolerance) {
  for (let i = 0; i < 30; i += 1) {
    if (Math.abs(f(b) - f(a)) < tolerance) return false;
    const middle = (a + b) / 2;
    if (!Number.isFinite(f(middle))) return true;
    if (Math.abs(f(middle) - f(a)) > Math.abs(f(b) - f(middle))) b = middle;
    else a = middle;
  }
  return true;
}

/** The point nearest to `outside` at which f is still defined. */
function domainEdge(f, inside, outside) {
  for (let i = 0; i < 30; i += 1) {
    const middle = (inside + outside) / 2;
    if (Number.isFinite(f(middle))) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** The unbroken runs of a function's curve. `height` is the span of the y-axis. */
export function sample(f, from, to, height) {
  const runs = [[]];
  const keep = (x) => runs.at(-1).push([x, clamp(f(x), -1e9 * height, 1e9 * height)]);
  const xs = range(0, SAMPLES).map((i) => (i === SAMPLES ? to : from + ((to - from) * i) / SAMPLES));
  if (Number.isFinite(f(from))) keep(from);
  for (const [a, b] of pairs(xs)) {
    const [hasA, hasB] = [a, b].map((x) => Number.isFinite(f(x)));
    if (hasA && !hasB) keep(domainEdge(f, a, b));
    if (hasB && (!hasA || isBroken(f, a, b, height / 100))) runs.push([]);
    if (hasB && !hasA) keep(domainEdge(f, b, a));
    if (hasB) keep(b);
  }
  return runs.filter((run) => run.length > 1);
}

/** The cubic Hermite function through the points that is monotone between them, and so flat at each extremum. */
export function monotoneSpline(points) {
  const chords = pairs(points).map(([a, b]) => {
    if (!(b[0] > a[0])) throw new Error('spline: the x values must increase');
    return (b[1] - a[1]) / (b[0] - a[0]);
  });
  const inner = (i) =>
    chords[i - 1] * chords[i] > 0 ? (2 * chords[i - 1] * chords[i]) / (chords[i - 1] + chords[i]) : 0;
  const outer = (chord, i) => (points.length > 2 ? (3 * chord - (points[i][2] ?? inner(i))) / 2 : chord);
  const last = points.length - 1;
  const slopes = points.map(
    (point, i) => point[2] ?? (i === 0 ? outer(chords[0], 1) : i === last ? outer(chords[i - 1], i - 1) : inner(i)),
  );
  return (x) => {
    const i = clamp(
      points.findLastIndex((point) => point[0] <= x),
      0,
      last - 1,
    );
    const width = points[i + 1][0] - points[i][0];
    const t = (x - points[i][0]) / width;
    const values = points[i][1] * (1 + 2 * t) * (1 - t) ** 2 + points[i + 1][1] * t * t * (3 - 2 * t);
    return values + width * t * (1 - t) * (slopes[i] * (1 - t) - slopes[i + 1] * t);
  };
}

/** The methods that a graph adds to the pen. `notes` collects what is to be written on the axes. */
export function curveMethods(scene, pen, { x, y, origin, notes }) {
  const colors = new Map();
  const height = y.max - y.min;
  const dots = (points, mark, color) =>
    scene.add([], (view) => points.forEach((point) => drawMark(view.canvas, view.px(point), mark, color)));

  function plot(f, given) {
    const { from = x.min, to = x.max, ends, ...style } = readStyle(given, 'from to ends', 'plot');
    style.color ??= colors.get(f) ?? CURVE_COLORS[colors.size % CURVE_COLORS.length];
    colors.set(f, style.color);
    const runs = sample(f, Math.max(from, x.min), Math.min(to, x.max), height);
    scene.add([], (view) => {
      const visible = runs.flatMap((run) => clipPath(run.map(view.px), view.frame));
      if (!visible.length) throw new Error('plot: the curve is NaN or outside the axes everywhere');
      visible.forEach((run) => view.canvas.stroke(run, { width: style.thin ? 1.2 : style.bold ? 3.2 : 2.3, ...style }));
      const length = (run) => sum(pairs(run).map(([a, b]) => distance(a, b)));
      const longest = Math.max(...visible.map(length));
      labelEnd(
        view,
        visible.findLast((run) => length(run) > longest / 2),
        style,
      );
    });
    if (ends)
      dots(
        [from, to].map((value) => [value, f(value)]),
        'dot',
        style.color,
      );
    return f;
  }

  const asymptote = (name, through) => (value, style) =>
    pen.line(...through(value), { dashed: true, color: 'red', ...readStyle(style, '', name) });

  return {
    plot,
    hline: asymptote('hline', (value) => [
      [x.min, value],
      [x.max, value],
    ]),
    vline: asymptote('vline', (value) => [
      [value, y.min],
      [value, y.max],
    ]),

    spline(points, given) {
      const { dots: dotted, ...style } = readStyle(given, 'ends dots from to', 'spline');
      const knots = scene.list(points);
      const f = plot(monotoneSpline(knots), { from: knots[0][0], to: knots.at(-1)[0], ...style });
      if (dotted) dots(knots, 'dot', colors.get(f));
      return f;
    },

    tangent(f, a, given) {
      const { arrows, ...style } = { color: 'red', ...readStyle(given, 'arrows', 'tangent') };
      const h = (x.max - x.min) * 1e-6;
      const slope = finite((f(a + h) - f(a - h)) / (2 * h), `tangent at ${a}`);
      const through = [
        [a, f(a)],
        [a + 1, f(a) + slope],
      ];
      if (!arrows) return pen.line(...through, style);
      return scene.add([], (view) => {
        const [point, next] = through.map(view.px);
        const ends = [-30, 30].map((reach) => step(point, direction(point, next), reach));
        view.canvas.arrow(ends, { ...style, both: true, head: 7, width: 1.5 });
        labelEnd(view, ends, style);
      });
    },

    area(f, a, b, given) {
      const { under = () => origin[1], ...style } = readStyle(given, 'under fill', 'area');
      const edge = (g) =>
        sample(g, Math.max(a, x.min), Math.min(b, x.max), height)
          .flat()
          .map(([u, v]) => [u, clamp(v, y.min, y.max)]);
      const [top, bottom] = [edge(f), edge(typeof under === 'number' ? () => under : under)];
      const fill = style.fill ?? style.color ?? colors.get(f) ?? 'teal';
      scene.add([], (view) => {
        view.canvas.fill([...top, ...bottom.toReversed()].map(view.px), fill, 0.28);
        [0, -1].forEach((i) => view.canvas.stroke([top.at(i), bottom.at(i)].map(view.px), { color: fill, thin: true }));
        const gaps = top.map(([, v], i) => Math.abs(v - (bottom[i]?.[1] ?? v)));
        const mean = (value) =>
          sum(top.map((point, i) => gaps[i] * value(point, bottom[i] ?? point))) / (sum(gaps) || 1);
        labelInside(view, view.px([mean(([u]) => u), mean((p, q) => (p[1] + q[1]) / 2)]), style);
      });
    },

    guide(point, given) {
      const { xLabel, yLabel, ...style } = readStyle(given, 'xLabel yLabel', 'guide');
      const [u, v] = scene.at(point);
      const color = style.color ?? 'orange';
      notes.x.push({ value: u, text: xLabel, color, flipped: v < origin[1] });
      notes.y.push({ value: v, text: yLabel, color, flipped: u < origin[0] });
      scene.add([], ({ canvas, px }) => {
        for (const foot of [
          [u, origin[1]],
          [origin[0], v],
        ]) {
          canvas.stroke([[u, v], foot].map(px), { dashed: true, width: 1.3, ...style, color });
        }
      });
      pen.point([u, v], { color, label: style.label, at: style.at });
    },

    scatter(points, given) {
      const {
        join,
        mark = join ? 'dot' : 'cross',
        color = 'teal',
        ...style
      } = readStyle(given, 'join mark', 'scatter');
      const list = scene.list(points);
      scene.add([], (view) => {
        if (join) view.canvas.stroke(list.map(view.px), { width: 2, ...style, color });
        labelEnd(view, list.map(view.px), { ...style, color });
      });
      dots(list, mark, color);
    },

    cobweb(f, first, count, given) {
      const { labels, color = 'red', ...style } = readStyle(given, 'labels', 'cobweb');
      const terms = [first];
      while (terms.length <= count) terms.push(finite(f(terms.at(-1)), 'cobweb'));
      const stairs = [
        [first, origin[1]],
        ...pairs(terms).flatMap(([u, v]) => [
          [u, v],
          [v, v],
        ]),
      ];
      if (labels) terms.forEach((value, i) => notes.x.push({ value, text: `$u_{${i}}$`, color, optional: true }));
      scene.add([], ({ canvas, px, frame }) => {
        clipPath(stairs.map(px), frame).forEach((run) => canvas.stroke(run, { width: 1.3, ...style, color }));
        const drops = labels
          ? terms.slice(1).flatMap((u) =>
              clipPath(
                [
                  [u, u],
                  [u, origin[1]],
                ].map(px),
                frame,
              ),
            )
          : [];
        drops.forEach((drop) => canvas.stroke(drop, { color, width: 0.9, dashed: true }));
      });
    },
  };
}
