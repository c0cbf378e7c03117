import { boxOf, centerOf, grow, sizeOf } from '../core/boxes.js';
import { Canvas } from '../core/canvas.js';
import { checked, isOptions } from '../core/options.js';

const NAME = /\p{L}(?:_?\d+)?['′’]*/gu;
const COMMON_STYLE = 'color dashed bold thin label at';
/** How far, in pixels, lines run past the rest of a drawing that has no frame. */
const OVERSHOOT = 24;

export const isCoordinates = (value) => Array.isArray(value) && typeof value[0] === 'number';
export const splitNames = (names) => (Array.isArray(names) ? names : (names.match(NAME) ?? []));

export function readStyle(style, extra, where) {
  const options = isOptions(style) || style === undefined ? style : { label: style };
  return checked(options, `${COMMON_STYLE} ${extra}`, where);
}

/** What a pen has recorded, in the author's units. It is painted once the scale is known, possibly several times. */
export class Scene {
  names = new Map();
  /** Flat points that the drawing must show. */
  extent = [];
  /** Flat outlines of closed shapes, which labels prefer to stay out of. */
  outlines = [];
  /** Flat points that keep a mark even at the end of a stroke. */
  centers = [];
  /** Whether the drawing has angles or circles, which unequal scales would distort. */
  metric = false;
  #painters = { shapes: [], points: [] };

  constructor({ project = (point) => point, dimensions = 2, mark } = {}) {
    Object.assign(this, { project, dimensions, mark });
  }

  at(point) {
    if (typeof point === 'string') {
      if (!this.names.has(point)) throw new Error(`the point "${point}" is not declared`);
      return this.names.get(point);
    }
    if (!isCoordinates(point) || point.length < 2 || !point.every(Number.isFinite)) {
      throw new Error(`bad or NaN coordinates: ${Array.isArray(point) ? `[${point.join(', ')}]` : point}`);
    }
    return this.dimensions === 3 && point.length === 2 ? [...point, 0] : point;
  }

  flat(point) {
    return this.project(this.at(point));
  }

  list(points) {
    return splitNames(points).map((point) => this.at(point));
  }

  /** Reads `('AB', style)`, `([P, Q], style)` or `(P, Q, style)` as flat points followed by the style. */
  read(args, count, extra, where) {
    const isList = !isCoordinates(args[0]) && !this.names.has(args[0]);
    const points = isList ? this.list(args[0] ?? []) : args.slice(0, count);
    if (points.length !== count) throw new Error(`${where}: expected ${count} points in ${JSON.stringify(args[0])}`);
    const [style, more] = args.slice(isList ? 1 : count);
    const merged = { ...readStyle(style, extra, where), ...readStyle(more, extra, where) };
    return [...points.map((point) => this.flat(point)), merged];
  }

  /** Points are painted last, since their marks depend on the strokes through them. */
  add(extent, paint, stage = 'shapes') {
    this.extent.push(...extent);
    this.#painters[stage].push(paint);
  }

  /** `frame` is the pixel box at which lines and curves stop. */
  paint(canvas, px, frame) {
    const box = this.extent.length ? boxOf(this.extent.map(px)) : frame;
    const view = {
      canvas,
      px,
      frame: frame ?? grow(box, OVERSHOOT),
      center: centerOf(box),
      outlines: this.outlines.map((outline) => outline.map(px)),
      angles: [],
    };
    [...this.#painters.shapes, ...this.#painters.points].forEach((paint) => paint(view));
  }
}

/** Finds the largest scale at which `paint(canvas, px)`, labels included, fits the room. */
export function fit(extent, room, paint, largest = Infinity) {
  if (!extent.length) throw new Error('nothing is drawn');
  const spans = sizeOf(boxOf(extent)).map((span) => span || 1e-9);
  const limits = [room.width, room.height];
  const start = Math.min(...limits.map((limit, i) => (limit - 10) / spans[i]), largest, room.scale ?? Infinity, 1e6);
  let scale = start;
  for (let attempt = 0; ; attempt += 1) {
    const canvas = new Canvas();
    const k = scale;
    paint(canvas, ([x, y]) => [x * k, -y * k]);
    const drawing = canvas.finish();
    const excess = [drawing.width - limits[0], drawing.height - limits[1]];
    if (excess.every((value) => value <= 0) || attempt === 5 || scale <= start * 0.4) return { ...drawing, scale };
    scale = Math.max(
      start * 0.4,
      scale - Math.max(...excess.map((value, i) => (value > 0 ? (value + 1) / spans[i] : 0))),
    );
  }
}

/** The room left once a figure's own `width` and `height` options apply. Inside panels they can only shrink it. */
export const roomFor = (room, { width = room.width, height = room.height }) => ({
  ...room,
  width: Math.min(width, room.panel ? room.width : 320),
  height: room.panel ? Math.min(height, room.height * 1.5) : height,
});

/** Reads the `(options?, draw?)` that end a call to a kind with a pen. */
export const optionsAndDraw = (first, second) =>
  typeof first === 'function' ? [{}, first] : [first ?? {}, second ?? (() => {})];
