import { around, boxOf, clipPath, grow } from '../core/boxes.js';
import { Canvas, round } from '../core/canvas.js';
import { kind } from '../core/figure.js';
import { add, arcPoints, direction, step } from '../core/geometry.js';
import { range } from '../core/numbers.js';
import { checked, hasText } from '../core/options.js';
import { SERIES, tint } from '../core/palette.js';
import { layoutText } from '../core/text.js';

const NAME = { size: 15 };

// Each set is [centre, rx, ry, where its name goes]; regions give where their text goes.
const LAYOUTS = {
  one: { sets: [[[0, 0], 80, 50, [0, -63]]], regions: { A: [0, 0], out: [108, 46] } },
  two: {
    sets: [
      [[-44, 0], 82, 56, [-66, -68]],
      [[44, 0], 82, 56, [66, -68]],
    ],
    regions: { A: [-80, 0], AB: [0, 0], B: [80, 0], out: [112, 60] },
  },
  disjoint: {
    sets: [
      [[-68, 0], 60, 50, [-68, -63]],
      [[68, 0], 60, 50, [68, -63]],
    ],
    regions: { A: [-68, 0], B: [68, 0], out: [0, 54] },
  },
  nested: {
    sets: [
      [[-36, 6], 58, 38, [-36, -18]],
      [[0, 0], 116, 64, [58, -32]],
    ],
    regions: { A: [-36, 12], AB: [-36, 12], B: [66, 8], out: [112, 60] },
  },
  nestedThree: {
    sets: [
      [[-68, 0], 46, 36, [-68, -20]],
      [[-36, 0], 88, 54, [2, -30]],
      [[0, 0], 132, 72, [76, -38]],
    ],
    regions: { A: [-68, 8], ABC: [-68, 8], B: [14, 6], BC: [14, 6], C: [92, 6], out: [120, 66] },
  },
  three: {
    sets: [
      [[-38, -24], 66, 62, [-72, -94]],
      [[38, -24], 66, 62, [72, -94]],
      [[0, 38], 66, 62, [-76, 88]],
    ],
    regions: {
      A: [-64, -38],
      B: [64, -38],
      C: [0, 68],
      AB: [0, -46],
      AC: [-39, 18],
      BC: [39, 18],
      ABC: [0, -4],
      out: [96, 86],
    },
  },
};

const outlineOf = ([center, rx, ry]) => arcPoints([0, 0], 1, 0, 360).map(([x, y]) => add(center, [x * rx, y * ry]));

/** Names keep their size when a diagram shrinks, so one that would touch an outline moves away from its set. */
function nameCenter(name, planned, setCenter, outlines) {
  if (!hasText(name)) return planned;
  const text = layoutText(name, NAME);
  const isClear = (center) => outlines.every((outline) => !clipPath(outline, grow(around(center, text), 3)).length);
  const spots = range(0, 20).map((shift) => step(planned, direction(setCenter, planned), shift));
  return spots.find(isClear) ?? planned;
}

/** Paints the points that are in the sets of `key` and in no other, by nesting one clip for each set. */
function shadeRegion(canvas, key, outlines, frame, id) {
  const data = (points) => `M${points.map((point) => point.map(round).join(' ')).join('L')}Z`;
  const all = `M${frame.slice(0, 2).map(round).join(' ')}H${round(frame[2])}V${round(frame[3])}H${round(frame[0])}Z`;
  const svg = outlines.reduce(
    (inner, outline, i) => {
      const isIn = key !== 'out' && key.includes('ABC'[i]);
      const name = `${id}-${key}-${i}`;
      const clip = `<clipPath id="${name}"><path clip-rule="evenodd" d="${isIn ? '' : all}${data(outline)}"/></clipPath>`;
      return `${clip}<g clip-path="url(#${name})">${inner}</g>`;
    },
    `<path d="${all}" fill="${tint('amber')}" fill-opacity="0.55"/>`,
  );
  canvas.raw(svg, key === 'out' ? frame : boxOf(outlines[0]), 'fill');
}

export const venn = kind((room, options) => {
  const {
    sets,
    universe,
    regions = {},
    shade = [],
    layout,
  } = checked(options, 'sets universe regions shade layout', 'venn');
  const id =
    layout === 'nested' && sets.length === 3 ? 'nestedThree' : (layout ?? ['one', 'two', 'three'][sets.length - 1]);
  const plan = LAYOUTS[id];
  if (plan?.sets.length !== sets.length)
    throw new Error(`venn: cannot lay out ${sets.length} sets as ${layout ?? 'a diagram'}`);
  checked(
    { ...regions, ...Object.fromEntries(shade.map((key) => [key, true])) },
    Object.keys(plan.regions).join(' '),
    'venn region',
  );

  const zoom = Math.min(1, room.width / 290);
  const at = (point) => point.map((value) => value * zoom);
  const outlines = plan.sets.map((set) => outlineOf(set).map(at));
  const names = plan.sets.map(([center, , , planned], i) =>
    layout === 'nested' ? at(planned) : nameCenter(sets[i], at(planned), at(center), outlines),
  );
  const frame = grow(boxOf([...outlines.flat(), ...names, at(plan.regions.out)]), 14 * Math.max(zoom, 0.8));
  const canvas = new Canvas();
  // A nested set is also in those around it.
  const members = (key) =>
    layout === 'nested' && key !== 'out' ? 'ABC'.slice('ABC'.indexOf(key[0]), sets.length) : key;
  shade.forEach((key) => shadeRegion(canvas, members(key), outlines, frame, `${id}${room.width}`));
  outlines.forEach((outline, i) => {
    canvas.shape(outline, { color: SERIES[i], fill: !shade.length && SERIES[i], opacity: 0.14 });
    canvas.text(names[i], sets[i], { color: SERIES[i], ...NAME });
  });
  if (hasText(universe) || hasText(regions.out) || shade.includes('out')) canvas.rect(frame, { width: 1.3 });
  canvas.text(frame.slice(0, 2), universe, { at: 'ne', gap: 5, size: 15 });
  Object.entries(regions).forEach(([key, text]) => canvas.text(at(plan.regions[key]), text));
  return canvas.finish();
});
