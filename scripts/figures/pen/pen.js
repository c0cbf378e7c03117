import { HELPERS } from '../core/geometry.js';
import { angleMethods } from './angles.js';
import { lineMethods } from './lines.js';
import { pointMethods } from './points.js';
import { roundMethods } from './rounds.js';

const TRANSFORMS = ['reflect', 'rotate', 'translate', 'scale'];

/** The construction helpers, accepting names wherever they take points. */
function namedHelpers(scene) {
  const resolve = (arg) => {
    if (typeof arg === 'number') return arg;
    const isPoint = scene.names.has(arg) || typeof arg?.[0] === 'number' || !arg;
    return isPoint ? scene.at(arg) : scene.list(arg);
  };
  const entries = Object.entries(HELPERS).map(([name, helper]) => [
    name,
    (...args) => {
      // A list such as 'AB' stands for its points, except as the subject of a transform.
      const spread = (value, i) =>
        Array.isArray(value[0]) && !(i === 0 && TRANSFORMS.includes(name)) ? value : [value];
      return helper(...args.map(resolve).flatMap(spread));
    },
  ]);
  return Object.fromEntries(entries);
}

export const createPen = (scene) => ({
  ...namedHelpers(scene),
  ...pointMethods(scene),
  ...lineMethods(scene),
  ...roundMethods(scene),
  ...angleMethods(scene),
});
