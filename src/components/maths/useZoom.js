import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { keptInFrame, WHOLE, zoomedAt } from '../../domain/zoom';

const TAP_ZOOM = 2.5;

/** The `Zoom` of a picture in its frame, the `gesture` that pinches, drags and double-taps it, and a `toggle`. */
export function useZoom(picture, frame) {
  const [zoom, setZoom] = useState(WHOLE);
  const change = (next) => setZoom((last) => keptInFrame(next(last), picture, frame));
  const fromMiddle = (x, y) => ({ x: x - frame.width / 2, y: y - frame.height / 2 });
  const toggle = (at = { x: 0, y: 0 }) => change((last) => (last.scale > 1 ? WHOLE : zoomedAt(last, TAP_ZOOM, at)));

  const pinched = ({ scaleChange, focalX, focalY }) =>
    change((last) => zoomedAt(last, scaleChange, fromMiddle(focalX, focalY)));
  const dragged = ({ changeX, changeY }) => change((last) => ({ ...last, x: last.x + changeX, y: last.y + changeY }));
  const tappedTwice = ({ x, y }) => toggle(fromMiddle(x, y));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(pinched),
    Gesture.Pan().runOnJS(true).averageTouches(true).onChange(dragged),
    Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(32).onStart(tappedTwice),
  );
  return { zoom, gesture, toggle };
}
