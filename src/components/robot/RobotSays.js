import { StyleSheet, View } from 'react-native';
import { palette, row, tints, wrappingRow } from '../../styles/theme';
import { Words } from '../ui/Words';
import { Bubble } from './Bubble';
import { Robot } from './Robot';

const MOOD_TINTS = {
  greeting: tints.teal,
  explaining: tints.teal,
  thinking: { ...tints.blue, ground: palette.white },
  right: tints.green,
  wrong: tints.orange,
  warning: tints.orange,
  celebrating: tints.green,
};

/**
 * Théo over his bubble, with a `title` or a `badge`, and an `action`, beside him; or, `centred`, larger and alone.
 * `from` and `isTalking` go to the robot. With `announced`, a screen reader says the title when it appears.
 */
export function RobotSays({
  mood,
  title,
  badge,
  action,
  centred,
  announced,
  live = true,
  from,
  isTalking,
  children,
  ...rest
}) {
  const tint = MOOD_TINTS[mood];
  const size = centred ? 104 : 64;
  return (
    <View {...rest}>
      <View style={[styles.top, centred && styles.centred]}>
        <Robot mood={mood} size={size} live={live} from={from} isTalking={isTalking} />
        {title && (
          <Words bold color={tint.ink} role={announced ? 'alert' : undefined} occasion={announced} style={styles.title}>
            {title}
          </Words>
        )}
        {badge && <View style={styles.badge}>{badge}</View>}
        {action}
      </View>
      <Bubble tint={tint} tailX={centred ? undefined : size / 2} live={live}>
        {children}
      </Bubble>
    </View>
  );
}

const styles = StyleSheet.create({
  top: row,
  centred: { justifyContent: 'center' },
  title: { flex: 1 },
  badge: { ...wrappingRow, flex: 1, gap: 4 },
});
