import { isSecondHalf } from '../../domain/doubleTap';

// One for the whole app, since the second half of a double tap lands on whatever the first put under the finger.
let lastTap;

// The time is the event's own: a tap that waited for a slow screen to draw is still as early as it was.
function tapOf(event) {
  const { pageX: x, pageY: y, timeStamp, timestamp: time = timeStamp } = event?.nativeEvent ?? {};
  return { x, y, time };
}

const isStray = (tap) => Boolean(lastTap) && isSecondHalf(lastTap, tap);

/** Notes a press, unless it is the second half of a double tap. */
export function counts(event, kind) {
  const tap = { ...tapOf(event), ...kind };
  // A keyboard or a screen reader presses at no place.
  if (!tap.x && !tap.y) return true;
  if (isStray(tap)) return false;
  lastTap = tap;
  return true;
}

/** For `onMouseDown`, on which a browser moves the focus: a second half neither enters a field nor leaves one. */
export function holdFocus(event) {
  if (isStray(tapOf(event))) event.preventDefault();
}
