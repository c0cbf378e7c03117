import { EMPTY, boxOf, clipSegment, corners, grow, sizeOf, union } from './boxes.js';
import { add, arcPoints, direction, distance, leftOf, pairs, step } from './geometry.js';
import { inkUnder, overlapWarnings, placeLabels, side } from './labels.js';
import { hasText } from './options.js';
import { color, textColor, tint } from './palette.js';
import { layoutText } from './text.js';

const MARGIN = 3;
export const PALE = 0.2;
export const STRONG = 0.5;

export const round = (value) => Math.round(value * 100 + 1e-4) / 100 + 0;

function pathData(points, closed) {
  if (!points.flat().every(Number.isFinite)) throw new Error('a coordinate is NaN or infinite');
  return `M${points.map((point) => point.map(round).join(' ')).join('L')}${closed ? 'Z' : ''}`;
}

const strokeWidth = ({ width, bold, thin }) => width ?? (bold ? 2.8 : thin ? 1 : 1.7);

function strokeSvg(points, style) {
  const width = strokeWidth(style);
  const dash = style.dashed ? ` stroke-dasharray="${round(3 + width)} ${round(2.5 + width)}"` : '';
  const paint = `fill="none" stroke="${color(style.color ?? 'ink')}" stroke-width="${width}"${dash}`;
  return `<path d="${pathData(points, style.closed)}" ${paint}/>`;
}

/** A page in pixels, y down, that grows with what is drawn and remembers its strokes so that labels avoid them. */
export class Canvas {
  layers = { grid: [], clearing: [], fill: [], stroke: [], mark: [], text: [] };
  strokes = [];
  labels = [];
  /** The points of arrowheads. */
  tips = [];
  box = EMPTY;
  /** A box that automatic labels prefer to stay in. */
  frame = null;

  raw(svg, box, layer = 'stroke') {
    this.layers[layer].push(svg);
    this.box = union(this.box, box);
  }

  /** `weight` is how much a label minds crossing the stroke. */
  stroke(points, style = {}) {
    const { closed, layer = 'stroke', weight = layer === 'grid' ? 0 : 1 } = style;
    const width = strokeWidth(style);
    this.raw(strokeSvg(points, style), grow(boxOf(points), width / 2), layer);
    if (!weight) return;
    // A rule is a level or upright line, which `interrupt` can open.
    const isRule = layer === 'stroke' && !closed && Math.min(...sizeOf(boxOf(points))) < 0.01;
    const rule = isRule ? { index: this.layers.stroke.length - 1, style } : undefined;
    const parts = isRule ? [[points[0], points.at(-1)]] : pairs(closed ? [...points, points[0]] : points);
    parts.forEach(([a, b]) => this.strokes.push({ a, b, weight, layer, width, rule }));
  }

  /** Takes out of a rule its part in the box. */
  interrupt(rule, box) {
    this.strokes = this.strokes.flatMap((stroke) => {
      const inside = stroke.rule === rule && clipSegment(stroke.a, stroke.b, box);
      if (!inside) return [stroke];
      return [
        { ...stroke, b: inside[0] },
        { ...stroke, a: inside[1] },
      ].filter(({ a, b }) => distance(a, b) > 3);
    });
    this.layers.stroke[rule.index] = this.strokes
      .filter((stroke) => stroke.rule === rule)
      .map(({ a, b }) => strokeSvg([a, b], rule.style))
      .join('');
  }

  /** A see-through tint under every stroke. White hides what was drawn before it. */
  fill(points, name, opacity = PALE, layer = 'fill') {
    if (name === 'white') return this.solid(points, name, 'stroke');
    const paint = `fill="${tint(name)}" fill-opacity="${name === 'amber' ? Math.min(1, opacity * 1.7) : opacity}"`;
    return this.raw(`<path d="${pathData(points, true)}" ${paint}/>`, boxOf(points), layer);
  }

  solid(points, name = 'ink', layer = 'mark') {
    this.raw(`<path d="${pathData(points, true)}" fill="${color(name)}"/>`, boxOf(points), layer);
  }

  shape(points, { fill, opacity, stroke = true, ...style } = {}) {
    if (fill) this.fill(points, fill === true ? (style.color ?? 'teal') : fill, opacity);
    if (stroke) this.stroke(points, { ...style, closed: true });
  }

  rect(box, style) {
    this.shape(corners(box), style);
  }

  dot(center, name = 'ink', { radius = 3.2, open = false } = {}) {
    const outline = arcPoints(center, radius, 0, 360).filter((_, i) => i % 6 === 0);
    this.solid(outline, open ? 'white' : name);
    this.stroke(outline, { color: name, width: open ? 1.6 : 0.5, layer: 'mark' });
  }

  /** A short stroke across the direction `tangent`. */
  tick(center, tangent, reach = 4.5, style = {}) {
    const normal = leftOf(tangent);
    this.stroke([step(center, normal, reach), step(center, normal, -reach)], { width: 1.5, layer: 'mark', ...style });
  }

  arrow(points, { both = false, head = 9, ...style } = {}) {
    const shaft = this.#arrowHead(points, head, style.color);
    this.stroke(both ? this.#arrowHead(shaft.toReversed(), head, style.color) : shaft, style);
  }

  /** Draws the head at the last point and returns the line, shortened so that it does not blunt the tip. */
  #arrowHead(points, length, name) {
    const tip = points.at(-1);
    const shaft = points.slice(
      0,
      Math.max(
        0,
        points.findLastIndex((point) => distance(point, tip) > length),
      ) + 1,
    );
    const back = direction(tip, shaft.at(-1));
    const [base, notch] = [step(tip, back, length), step(tip, back, length * 0.75)];
    const wings = [0.42, -0.42].map((k) => step(base, leftOf(back), k * length));
    this.tips.push(tip);
    this.solid([tip, wings[0], notch, wings[1]], name);
    [
      [wings[0], tip],
      [wings[1], tip],
      [notch, tip],
    ].forEach(([a, b]) => this.strokes.push({ a, b, weight: 1, layer: 'mark' }));
    return [...shaft, notch];
  }

  /** A text centred on a point, or `gap` away from it on the side `at`. */
  text(point, content, { at, gap = 5, ...style } = {}) {
    return this.label(content, style, (text) => {
      const towards = at ? side(at) : [0, 0];
      const shift = [text.width, text.height].map((size, i) => (Math.sign(towards[i]) * size) / 2 + towards[i] * gap);
      return [{ center: add(point, shift), cost: 0 }];
    });
  }

  /** A text that takes the best of `spotsFor(text)` when the drawing is finished. */
  label(content, style, spotsFor) {
    if (!hasText(content)) return null;
    const text = layoutText(content, style);
    const label = { text, paint: textColor(style.color ?? 'ink'), spots: spotsFor(text) };
    if (!label.spots.every(({ center }) => center.every(Number.isFinite)))
      throw new Error(`"${text.source}" is at a NaN position`);
    this.labels.push(label);
    return label;
  }

  #write({ text, center, box, paint }) {
    const outlines = (ink) => text.svg(center.map(round), ink);
    if (this.layers.grid.length) this.solid(corners(grow(box, 1.5)), 'white', 'clearing');
    if (inkUnder(box, this.strokes) > 2) {
      this.layers.mark.unshift(
        `<g stroke="#fff" stroke-width="3.5">${outlines('#fff').replace(/stroke-width="\d+"/g, 'stroke-width="220"')}</g>`,
      );
    }
    this.raw(outlines(paint), box, 'text');
  }

  /** The drawing, with its top left corner at the origin: `{ svg, width, height, warnings }`. */
  finish() {
    placeLabels(this.labels, this.strokes, this.frame);
    this.labels.forEach((label) => this.#write(label));
    if (this.box === EMPTY) throw new Error('nothing is drawn');
    const [left, top] = grow(this.box, MARGIN).map((value) => Math.floor(round(value)));
    const [width, height] = sizeOf([left, top, this.box[2] + MARGIN, this.box[3] + MARGIN]).map((value) =>
      Math.ceil(round(value)),
    );
    const svg = `<g transform="translate(${-left} ${-top})">${Object.values(this.layers).flat().join('')}</g>`;
    return { svg, width, height, warnings: overlapWarnings(this.labels) };
  }
}
