import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../components/ui/Glyph';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { watchKeys } from '../../services/keyboard';
import { strings } from '../../strings';
import { palette, radius, tints } from '../../styles/theme';

const DIGIT_ROWS = ['789', '456', '123'];
const ICONS = { erase: 'backspace-outline', submit: 'checkmark' };
const COMPUTER_KEYS = { '-': '−', '.': ',', Backspace: 'erase', Enter: 'submit' };

/** `symbols` are the extra keys of the level, as text. A computer's keyboard works too. */
export const Keypad = memo(function Keypad({ symbols, onKey }) {
  useEffect(
    () =>
      watchKeys((name) => {
        const key = COMPUTER_KEYS[name] ?? name;
        const isOurs = key in ICONS || `0123456789${symbols}`.includes(key);
        if (isOurs) onKey(key);
        return isOurs;
      }),
    [symbols, onKey],
  );

  const rows = [...DIGIT_ROWS.map((digits, index) => [...(digits + symbols.charAt(index))]), ['erase', '0', 'submit']];
  return rows.map((keys) => (
    <View key={keys[0]} style={styles.row}>
      {keys.map((key) => (
        <Touch
          key={key}
          isKey
          aria-label={strings.challenge.keys[key]}
          onPress={() => onKey(key)}
          style={[styles.key, key === 'submit' && styles.submit, key === 'submit' && symbols !== '' && styles.wide]}
        >
          {ICONS[key] ? (
            <Glyph name={ICONS[key]} size={26} color={key === 'submit' ? palette.white : palette.ink} />
          ) : (
            <Words bold size="heading">
              {key}
            </Words>
          )}
        </Touch>
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tints.grey.ground,
  },
  submit: { backgroundColor: palette.teal },
  wide: { flexGrow: 2, flexBasis: 8 },
});
