import { StyleSheet, TextInput, View } from 'react-native';
import { Words } from '../../../components/ui/Words';
import { faces, palette, radius, tints, typeSizes } from '../../../styles/theme';

// In a series, Enter separates values. Elsewhere it moves on without closing the keyboard; a browser reads `blurOnSubmit`.
const SERIES = { multiline: true, enterKeyHint: 'enter', onSubmitEditing: undefined };
const SINGLE = { submitBehavior: 'submit', blurOnSubmit: false };

export function TypedField({ kind, label, narrowest, errorId, isFocused, ...rest }) {
  const isList = kind === 'list';
  return (
    <View style={[styles.field, { flexBasis: narrowest }]}>
      <Words bold size="small" aria-hidden>
        {label}
      </Words>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(errorId)}
        aria-describedby={errorId}
        inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
        autoComplete="off"
        autoCorrect={false}
        style={[styles.box, isList && styles.series, isFocused && styles.focused, errorId && styles.refused]}
        {...rest}
        {...(isList ? SERIES : SINGLE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, gap: 4 },
  box: {
    width: '100%',
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.white,
    color: palette.ink,
    outlineColor: palette.teal,
    fontFamily: faces.regular,
    fontSize: typeSizes.bar.fontSize,
  },
  series: { height: 4 * typeSizes.bar.lineHeight, textAlignVertical: 'top' },
  focused: { borderColor: palette.teal },
  refused: { borderColor: palette.wrong, outlineColor: palette.wrong, backgroundColor: tints.red.ground },
});
