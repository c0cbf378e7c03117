/**
 * Runs in the page. A script taps faster than any finger, which the app would take for double taps, so this dates each
 * click `tapGap` milliseconds after the last. The second click of a mouse's double click stays with its first.
 */
export function spaceTaps() {
  let time = 0;
  globalThis.tapGap = 1000;
  const redate = (click) => {
    if (click.detail < 2 || click.pointerType === 'touch') time += globalThis.tapGap;
    Object.defineProperty(click, 'timeStamp', { value: time });
  };
  const foredate = (press) => Object.defineProperty(press, 'timeStamp', { value: time + globalThis.tapGap });
  globalThis.addEventListener('mousedown', foredate, true);
  globalThis.addEventListener('click', redate, true);
}
