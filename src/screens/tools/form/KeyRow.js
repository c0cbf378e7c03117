import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { Touch } from '../../../components/ui/Touch';
import { Words } from '../../../components/ui/Words';
import { toolStrings } from '../../../strings/tools';
import { radius, tints } from '../../../styles/theme';

// In a browser, this leaves the focus, and so the keyboard, with the field.
const keepFocus = (event) => event.preventDefault();

/** Above the keyboard: the signs that a number pad lacks, and Calculate. */
export function KeyRow({ fields, onKey, canCalculate, onCalculate }) {
  const keys = [...new Set(fields.flatMap((field) => field.keys ?? []))];
  return (
    <View style={styles.row}>
      {keys.map((key) => (
        <Touch
          key={key}
          isKey
          aria-label={toolStrings.keys[key]}
          onMouseDown={keepFocus}
          onPress={() => onKey(key)}
          style={styles.key}
        >
          <Words bold centred size="title" color={tints.teal.ink}>
            {key}
          </Words>
        </Touch>
      ))}
      <ActionButton
        label={toolStrings.calculate}
        disabled={!canCalculate}
        onPress={onCalculate}
        style={styles.calculate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  key: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.control, backgroundColor: tints.teal.ground },
  calculate: { flexGrow: 8, paddingHorizontal: 8 },
});
