import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../strings';
import { column, palette, row } from '../../styles/theme';
import { IconAction } from './IconAction';
import { Words } from './Words';

/** A strip under the screen. It takes room of its own, so it hides nothing. */
export function Toast({ message, action, onClose }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.strip, { paddingBottom: bottom }]}>
      <View style={styles.inside}>
        <Words role="alert" bold size="small" color={palette.white} style={styles.message}>
          {message}
        </Words>
        {action}
        <IconAction icon="close" color={palette.white} label={strings.dismiss} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: palette.ink },
  inside: { ...column, ...row, paddingLeft: 16, paddingRight: 4 },
  message: { flex: 1, paddingVertical: 8 },
});
