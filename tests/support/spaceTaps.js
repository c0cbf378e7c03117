/**
 * Runs in the page. A script taps faster than any finger, which the app would take for double taps, so this dates each
 * click a second after the last. The second click of a mouse's double click stays with its first.
 */
export function spaceTaps() {
  let time = 0;
  const redate = (click) => {
    if (click.detail < 2 || click.pointerType === 'touch') time += 1000;
    Object.defineProperty(click, 'timeStamp', { value: time });
  };
  globalThis.addEventListener('click', redate, true);
}
