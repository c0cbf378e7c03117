import { boxOf, corners, grow } from '../core/boxes.js';
import { kind } from '../core/figure.js';
import { multiples } from '../core/numbers.js';
import { checked } from '../core/options.js';
import { createPen } from '../pen/pen.js';
import { Scene, fit, optionsAndDraw, roomFor } from '../pen/scene.js';

const LARGEST_SQUARE = 40;

export function drawGrid(canvas, px, [left, bottom, right, top], [xStep, yStep] = [1, 1]) {
  const line = (a, b) => canvas.stroke([px(a), px(b)], { color: 'grid', width: 1, layer: 'grid' });
  multiples(left, right, xStep).forEach((x) => line([x, bottom], [x, top]));
  multiples(bottom, top, yStep).forEach((y) => line([left, y], [right, y]));
}

function gridBox(grid, extent) {
  if (Array.isArray(grid)) return [grid[0], grid[2], grid[1], grid[3]];
  return grow(boxOf(extent), 0.5).map((value, i) => (i < 2 ? Math.floor(value) : Math.ceil(value)));
}

export const plane = kind((room, ...args) => {
  const [options, draw] = optionsAndDraw(...args);
  const { grid, inCentimetres } = checked(options, 'grid inCentimetres width height', 'plane');
  const scene = new Scene();
  draw(createPen(scene));
  if (!grid) return fit(scene.extent, roomFor(room, options), (canvas, px) => scene.paint(canvas, px));

  const box = gridBox(grid, scene.extent);
  const paint = (canvas, px) => {
    drawGrid(canvas, px, box);
    canvas.frame = boxOf(corners(box).map(px));
    scene.paint(canvas, px, canvas.frame);
  };
  const drawing = fit(corners(box), roomFor(room, options), paint, LARGEST_SQUARE);
  return { ...drawing, centimetre: inCentimetres && drawing.scale };
});
