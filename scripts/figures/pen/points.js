import { around, grow } from '../core/boxes.js';
import { add, det, direction, distance, dot, minus, step, times, unit } from '../core/geometry.js';
import { beside, inkUnder, side, spotsAround } from '../core/labels.js';
import { clamp } from '../core/numbers.js';
import { isOptions } from '../core/options.js';
import { isCoordinates, readStyle, splitNames } from './scene.js';

const MARKS = ['cross', 'dot', 'open', 'none'];
const SERIF_I = '$\\mathrm{I}$';

/** The directions in which strokes leave a point. */
function branches(canvas, point) {
  return canvas.strokes
    .filter(({ layer }) => layer === 'stroke')
    .flatMap(({ a, b }) => {
      const u = direction(a, b);
      const nearest = step(a, u, clamp(dot(minus(point, a), u), 0, distance(a, b)));
      if (distance(nearest, point) > 0.7) return [];
      return [a, b].filter((end) => distance(end, nearest) > 0.7).map((end) => direction(nearest, end));
    });
}

export function drawMark(canvas, point, mark, color) {
  if (!MARKS.includes(mark)) throw new Error(`unknown mark "${mark}" (use ${MARKS.join(', ')})`);
  if (mark === 'cross')
    [
      [1, 1],
      [1, -1],
    ].forEach((slant) => canvas.tick(point, unit(slant), 5.2, { color, width: 1.7 }));
  else if (mark !== 'none') canvas.dot(point, color, { open: mark === 'open' });
}

/** The centre of a name on a forced side. I is so narrow that on a diagonal it can sit on a line: it then steps back. */
function forcedCenter(canvas, point, towards, text, gap) {
  const center = beside(point, towards, text, gap);
  const lines = canvas.strokes.filter(({ layer }) => layer === 'stroke');
  if (text.source !== SERIF_I || !inkUnder(grow(around(center, text), 2), lines)) return center;
  return beside(point, towards, { width: text.height, height: text.height }, gap);
}

function paintPoint(scene, view, flat, style) {
  const { canvas } = view;
  const point = view.px(flat);
  const leaving = branches(canvas, point).filter((u, i, all) => all.findIndex((v) => distance(u, v) < 0.02) === i);
  const isVertex = leaving.some((u) => Math.abs(det(u, leaving[0])) > 0.15);
  const isCenter = scene.centers.some((center) => distance(view.px(center), point) < 0.7);
  const isTip = canvas.tips.some((tip) => distance(tip, point) < 0.7);
  const highlighted = style.color || !style.label;

  if (style.mark ?? scene.mark) drawMark(canvas, point, style.mark ?? scene.mark, style.color);
  else if (isTip && !leaving.length) canvas.dot(point, style.color, { radius: 2.6 });
  else if (!leaving.length) drawMark(canvas, point, 'cross', style.color);
  else if (isCenter || (isVertex && highlighted)) canvas.dot(point, style.color, { radius: 2.6 });
  else if (!isVertex) canvas.tick(point, leaving[0], 5, { color: style.color, width: 1.7 });

  const away = leaving.reduce((total, u) => minus(total, u), times(direction(view.center, point), 0.5));
  const lean = leaving.length || scene.mark ? add(away, [0.05, -0.25]) : [0.4, -1];
  // In the middle of a stroke, the name stands square to it.
  const isMidway = leaving.length > 1 && !isVertex;
  const preferred = unit(isMidway ? step(lean, leaving[0], -dot(lean, leaving[0])) : lean);
  const gap = isVertex && !scene.mark ? 5.5 : 8.5;
  const spots = style.at
    ? (text) => [{ center: forcedCenter(canvas, point, side(style.at), text, gap), cost: 0 }]
    : spotsAround(point, preferred, gap);
  canvas.label(style.label, { color: style.color, size: 15 }, spots);
}

/** Digits become a subscript, and I takes serifs, without which it looks like a tick. */
const displayName = (name) => name.replace(/^(\p{L})_?(\d+)/u, '$1$$_{$2}$$').replace(/^I(?!\p{L})/u, () => SERIF_I);

export function pointMethods(scene) {
  const styles = new Map();

  function point(...args) {
    const name = isCoordinates(args[0]) ? undefined : args.shift();
    const given = isCoordinates(args[0]) || scene.names.has(args[0]);
    const coordinates = scene.at(given ? args.shift() : name);
    const style = readStyle(args[0], 'mark', 'point');
    if (name) scene.names.set(name, coordinates);
    const label = style.label ?? (name && displayName(name));
    const flat = scene.flat(coordinates);
    // Naming a point again in the same place restyles it, rather than drawing it twice.
    const key = name ? `${name} ${flat.map((value) => value.toFixed(6))}` : Symbol('unnamed');
    if (!styles.has(key)) scene.add([flat], (view) => paintPoint(scene, view, flat, styles.get(key)), 'points');
    styles.set(key, { ...style, label });
    return coordinates;
  }

  /** Reads `({ A, B }, style)` or `('AB', list, style)` as entries and a style. */
  function named(first, second, third) {
    if (isOptions(first)) return [Object.entries(first), second];
    const names = splitNames(first);
    if (!Array.isArray(second)) return [names.map((name) => [name, scene.at(name)]), second];
    if (names.length !== second.length) throw new Error(`points: ${names.length} names for ${second.length} points`);
    return [names.map((name, i) => [name, second[i]]), third];
  }

  return {
    point,
    at: (name) => scene.at(name),
    points(...args) {
      const [entries, style] = named(...args);
      return entries.map(([name, coordinates]) =>
        isCoordinates(name) ? point(name, style) : point(name, scene.at(coordinates), style),
      );
    },
    define(...args) {
      named(...args)[0].forEach(([name, coordinates]) => scene.names.set(name, scene.at(coordinates)));
    },
  };
}
