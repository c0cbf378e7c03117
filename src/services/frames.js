import { AppState } from 'react-native';

/** Calls `act` once the next frame is on screen. Returns the function that calls it off. */
export function afterPaint(act) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(act)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Lets a tap show before a long history is written. An app in the background paints nothing, so it waits no longer. */
export const paintedOrHidden = () =>
  new Promise((resolve) => {
    const watcher = AppState.addEventListener('change', done);
    if (AppState.currentState === 'background') done();
    else afterPaint(done);

    function done() {
      watcher.remove();
      resolve();
    }
  });
