import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BLINK_MS, blendPoses, blinking, POSES, talking, TRANSITION_MS } from '../../domain/robot/poses';
import { drawRobot } from './drawRobot';
import { afterPaint } from '../../services/frames';

const FRAME_MS = 33;

/**
 * Draws frames only while he changes expression, blinks or talks. He enters `from` another mood, and holds that pose over
 * `still(mood)` until the canvas has painted.
 */
export function LiveRobot({ SkiaPicture, isStill, mood, from = mood, isTalking, size, still }) {
  const [pose, setPose] = useState(POSES[from]);
  const shown = useRef(pose);
  const [hasPainted, setPainted] = useState(!SkiaPicture.firstPaintMs);

  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), SkiaPicture.firstPaintMs);
    return () => clearTimeout(timer);
  }, [SkiaPicture]);

  useEffect(() => {
    if (isStill || !hasPainted) return undefined;
    const origin = shown.current;
    const startedAt = performance.now();
    let blinkAt = startedAt + 1500;
    let timer;

    function frame() {
      const now = performance.now();
      const elapsed = now - startedAt;
      shown.current = blendPoses(origin, POSES[mood], elapsed);
      const next = now >= blinkAt ? blinking(shown.current, now - blinkAt) : shown.current;
      setPose(isTalking ? talking(next, elapsed) : next);
      if (now >= blinkAt + BLINK_MS) blinkAt = now + 2500 + 2500 * Math.random();
      const isMoving = isTalking || elapsed < TRANSITION_MS || now >= blinkAt;
      timer = setTimeout(frame, isMoving ? FRAME_MS : blinkAt - now);
    }

    // The words that changed his mood are shown first: on a slow phone, a timer alone would fire before them.
    const callOff = afterPaint(() => (timer = setTimeout(frame, FRAME_MS)));
    return () => {
      callOff();
      clearTimeout(timer);
    };
  }, [mood, isTalking, isStill, hasPainted]);

  const drawn = isStill ? POSES[mood] : pose;
  const draw = useCallback((brush) => brush.at({ scale: size / 100 }, () => drawRobot(brush, drawn)), [size, drawn]);
  return (
    <>
      {!hasPainted && <View style={StyleSheet.absoluteFill}>{still(isStill ? mood : from)}</View>}
      <SkiaPicture width={size} height={size} draw={draw} />
    </>
  );
}
