import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layOutKeys } from '../../domain/typed/keys';
import { entryStrings } from '../../strings/entry';
import { palette, radius, tints } from '../../styles/theme';
import { Glyph } from '../ui/Glyph';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';

const ICONS = { erase: 'backspace-outline', back: 'arrow-back', forward: 'arrow-forward' };
const FACES = { '^': 'aⁿ', '²': 'a²', '³': 'a³' };
const GAP = 4;

// In a browser, this leaves the focus and the caret with the field.
const keepFocus = (event) => event.preventDefault();

const Key = memo(function Key({ name, entry, tint }) {
  return (
    <Touch
      isKey
      aria-label={entryStrings.keys[name]}
      testID={`key-${name}`}
      onMouseDown={keepFocus}
      onPress={() => entry.press(name)}
      style={[styles.key, { backgroundColor: tint.ground }]}
    >
      {ICONS[name] ? (
        <Glyph name={ICONS[name]} size={24} color={tint.ink} />
      ) : (
        <Words bold size={name.length > 2 ? 'body' : 'heading'} color={tint.ink} maxFontSizeMultiplier={1.3}>
          {FACES[name] ?? name}
        </Words>
      )}
    </Touch>
  );
});

// Letters have their own colour, or x would pass for ×.
const isLetter = (name) => /^[a-z]$/.test(name);

const DIGIT_TINT = { ground: tints.grey.ground, ink: palette.ink };

/** The digits, the comma and `signs`, for the fields of `entry`. Its last key submits, and is named `submitLabel`. */
export const MathsKeypad = memo(function MathsKeypad({ entry, signs, submitLabel, canSubmit = true, onSubmit }) {
  const { above, digits, beside } = layOutKeys(signs);
  const submit = (
    <Touch
      key="submit"
      isKey
      submits
      aria-label={submitLabel}
      testID="key-submit"
      disabled={!canSubmit}
      onMouseDown={keepFocus}
      onPress={onSubmit}
      style={[styles.key, { backgroundColor: canSubmit ? palette.teal : palette.line }]}
    >
      <Glyph name="checkmark" size={28} color={canSubmit ? palette.white : palette.muted} />
    </Touch>
  );
  const drawRows = (rows, tint) =>
    rows.map((keys, index) => (
      <View key={index} style={styles.row}>
        {keys.map((name) =>
          name === 'submit' ? (
            submit
          ) : (
            <Key key={name} name={name} entry={entry} tint={isLetter(name) ? tints.orange : tint} />
          ),
        )}
      </View>
    ));

  return (
    <View role="group" aria-label={entryStrings.keypad} style={styles.rows}>
      {drawRows(above, tints.teal)}
      <View style={styles.row}>
        <View style={[styles.rows, { flex: digits[0].length }]}>{drawRows(digits, DIGIT_TINT)}</View>
        <View style={[styles.rows, { flex: beside[0].length }]}>{drawRows(beside, tints.teal)}</View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { gap: GAP },
  row: { flexDirection: 'row', flexGrow: 1, gap: GAP },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
