import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../styles/theme';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ style, role = 'button', ...rest }) {
  // A browser presses only buttons with the space bar, and these roles are expected to answer it too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    rest.onPress();
  };
  return (
    <Pressable
      role={role}
      delayPressIn={0}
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
