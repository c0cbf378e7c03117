import { StyleSheet, View } from 'react-native';
import { useGradualCount } from '../../hooks/useGradualCount';

/** Mounts its children out of sight while the pupil reads, so that the tap that shows them has little left to do. */
export function Prepared({ isShown, style, ...rest }) {
  const isReady = useGradualCount(1, 0) === 1;
  return (isShown || isReady) && <View style={[style, !isShown && styles.hidden]} {...rest} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
