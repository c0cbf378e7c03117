import { ActivityIndicator, StyleSheet } from 'react-native';
import { strings } from '../strings';
import { palette } from '../styles/theme';

export function WaitingScreen() {
  return <ActivityIndicator aria-label={strings.loading} size="large" color={palette.teal} style={styles.waiting} />;
}

const styles = StyleSheet.create({
  waiting: { flex: 1, padding: 32 },
});
