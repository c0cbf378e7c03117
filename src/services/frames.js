/** Calls `act` once the next frame is on screen. Returns the function that calls it off. */
export function afterPaint(act) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(act)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

export const painted = () => new Promise(afterPaint);
