import { kind } from '../core/figure.js';
import { add, dot, polar, step, times } from '../core/geometry.js';
import { checked } from '../core/options.js';
import { createPen } from '../pen/pen.js';
import { Scene, fit, optionsAndDraw, roomFor } from '../pen/scene.js';
import { solidMethods } from '../pen/solids.js';

const FRAMES = {
  college: { right: [1, 0, 0], front: [0, -1, 0] },
  lycee: { right: [0, 1, 0], front: [1, 0, 0] },
};
// Where one unit of depth goes on the page. Not 45°, at which a cube's diagonals would hide its edges.
const CAVALIER = polar([0, 0], 0.55, 36);
const [TILT_COS, TILT_SIN] = polar([0, 0], 1, 17);

function createCamera({ right, front }, isCavalier) {
  const upright = (point) => [dot(point, right), point[2] * TILT_COS - dot(point, front) * TILT_SIN];
  const uprightGaze = add(times(front, -TILT_COS), [0, 0, -TILT_SIN]);
  const cavalier = (point) => step([dot(point, right), point[2]], CAVALIER, -dot(point, front));
  const cavalierGaze = add(step(times(front, -1), right, -CAVALIER[0]), [0, 0, -CAVALIER[1]]);
  return {
    right,
    front,
    upright,
    uprightGaze,
    project: isCavalier ? cavalier : upright,
    gaze: isCavalier ? cavalierGaze : uprightGaze,
    /** A point that is drawn at this offset from `center`. */
    unproject: (center, [x, y]) => add(step(center, right, x), [0, 0, isCavalier ? y : y / TILT_COS]),
  };
}

function record(draw, camera) {
  const scene = new Scene({ project: camera.project, dimensions: 3 });
  const [pen, used] = [createPen(scene), new Set()];
  draw({ ...pen, ...solidMethods(scene, pen, camera, used) });
  return { scene, used };
}

export const space = kind((room, ...args) => {
  const [options, draw] = optionsAndDraw(...args);
  const { frame = 'college' } = checked(options, 'frame width height', 'space');
  if (!FRAMES[frame]) throw new Error(`space: unknown frame "${frame}" (use lycee)`);
  const first = record(draw, createCamera(FRAMES[frame], true));
  // As in textbooks, round solids on their own are seen from the front, so that their ellipses are level.
  const onlyRound = first.used.has('round') && !first.used.has('flat');
  const { scene } = onlyRound ? record(draw, createCamera(FRAMES[frame], false)) : first;
  return fit(scene.extent, roomFor({ ...room, height: Math.min(room.height, 230) }, options), (canvas, px) =>
    scene.paint(canvas, px),
  );
});
