import { StyleSheet, View } from 'react-native';
import { useJustShown } from '../../hooks/useJustShown';

const AIMING_MS = 400;

/** What joins Home after its first paint takes no tap that was already on its way. */
export function Latecomer({ style, children }) {
  return <View style={[style, useJustShown(AIMING_MS) && styles.deaf]}>{children}</View>;
}

const styles = StyleSheet.create({
  deaf: { pointerEvents: 'none' },
});
