import { Pressable, StyleSheet } from 'react-native';
import { isSecondHalf } from '../../domain/doubleTap';
import { TARGET } from '../../styles/theme';

// One for the whole app, since the second half of a double tap lands on whatever the first put under the finger.
let lastTap;

// The time is the event's own: a tap that waited for a slow screen to draw is still as early as it was.
function counts(event, kind) {
  const { pageX: x, pageY: y, timeStamp, timestamp: time = timeStamp } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses at no place.
  if (!x && !y) return true;
  const tap = { x, y, time, ...kind };
  if (lastTap && isSecondHalf(lastTap, tap)) return false;
  lastTap = tap;
  return true;
}

/**
 * Whatever can be tapped: large enough for a thumb, dimmed while pressed, and deaf to the second half of a double tap.
 * A keypad's keys are marked `isKey`, and keep every fast tap among themselves, except after one that `submits`.
 */
export function Touch({ style, role = 'button', isKey, submits, onPress, ...rest }) {
  // A browser presses only buttons with the space bar, and these roles are expected to answer it too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      testID={isKey ? 'key' : undefined}
      delayPressIn={0}
      onPress={(event) => counts(event, { isKey, submits }) && onPress()}
      onKeyDown={role === 'button' || role === 'link' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.65 },
});
