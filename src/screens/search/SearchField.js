import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconAction } from '../../components/ui/IconAction';
import { strings } from '../../strings';
import { faces, palette, radius, TARGET, typeSizes } from '../../styles/theme';

/** Takes a TextInput's props. */
export function SearchField({ value, onChangeText, ...rest }) {
  const field = useRef(null);
  const words = strings.search;

  function clear() {
    onChangeText('');
    field.current.focus();
  }

  return (
    <View>
      <TextInput
        ref={field}
        role="searchbox"
        aria-label={words.field}
        placeholder={words.field}
        placeholderTextColor={palette.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.box}
        {...{ value, onChangeText, ...rest }}
      />
      {value !== '' && <IconAction icon="close" label={words.clear} onPress={clear} style={styles.clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: TARGET,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    color: palette.ink,
    outlineColor: palette.teal,
    fontFamily: faces.regular,
    fontSize: typeSizes.body.fontSize,
  },
  clear: { position: 'absolute', top: 0, right: 0, bottom: 0 },
});
