const MOST_ZOOM = 4;

/** @typedef {{ scale: number, x: number, y: number }} Zoom A picture's scale, and its middle's shift from the frame's. */
export const WHOLE = { scale: 1, x: 0, y: 0 };

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

/** `zoom` grown by `factor`, with the point `at` (from the frame's middle) staying where it is. */
export function zoomedAt(zoom, factor, at) {
  const scale = clamp(zoom.scale * factor, 1, MOST_ZOOM);
  const shift = (axis) => at[axis] + ((zoom[axis] - at[axis]) * scale) / zoom.scale;
  return { scale, x: shift('x'), y: shift('y') };
}

/** `zoom` shifted no further than the picture's edges allow. `picture` and `frame` are `{ width, height }`. */
export function keptInFrame({ scale, x, y }, picture, frame) {
  const kept = (shift, side) => {
    const slack = Math.max(0, (picture[side] * scale - frame[side]) / 2);
    return clamp(shift, -slack, slack);
  };
  return { scale, x: kept(x, 'width'), y: kept(y, 'height') };
}
