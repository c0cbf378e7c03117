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
  globalThis.addEventListener('click', redate, true);
}
