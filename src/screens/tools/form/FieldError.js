import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/ui/Glyph';
import { Words } from '../../../components/ui/Words';
import { palette } from '../../../styles/theme';

export function FieldError({ id, message }) {
  return (
    <View style={styles.error}>
      <Glyph name="alert-circle" size={20} color={palette.wrong} />
      <Words id={id} role="alert" aria-live="assertive" size="small" color={palette.wrong} style={styles.message}>
        {message}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
