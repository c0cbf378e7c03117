import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme';
import { counts } from './strayTaps';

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
