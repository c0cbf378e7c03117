import { StyleSheet, View } from 'react-native';
import { palette, tints, wrappingRow } from '../../styles/theme';
import { ActionButton } from '../ui/ActionButton';
import { Glyph } from '../ui/Glyph';
import { Words } from '../ui/Words';

const AROUND = 14;

function Place({ text, refusal: { start, end } }) {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  return (
    <Words testID="error-place">
      {before.length > AROUND ? `…${before.slice(-AROUND)}` : before}
      <Words bold color={palette.wrong} style={styles.fault}>
        {text.slice(start, end)}
      </Words>
      {after.length > AROUND ? `${after.slice(0, AROUND)}…` : after}
    </Words>
  );
}

/**
 * Why a field is refused. Given its `text` and the `refusal`, it marks the place, and offers the two readings of an
 * ambiguous text, one of which goes to `onPick`.
 */
export function EntryError({ id, message, text, refusal, onPick }) {
  return (
    <View style={styles.error}>
      <Glyph name="alert-circle" size={20} color={palette.wrong} />
      <View style={styles.body}>
        <Words id={id} role="alert" size="small" color={palette.wrong}>
          {message}
        </Words>
        {refusal?.readings ? (
          <View style={wrappingRow}>
            {refusal.readings.map((reading) => (
              <ActionButton
                key={reading}
                variant="outlined"
                size="small"
                label={reading}
                onPress={() => onPick(reading)}
              />
            ))}
          </View>
        ) : (
          refusal?.start < refusal?.end && <Place text={text} refusal={refusal} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  body: { flex: 1, gap: 4 },
  fault: { backgroundColor: tints.red.ground, textDecorationLine: 'underline' },
});
