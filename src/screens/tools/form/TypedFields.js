import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryError } from '../../../components/entry/EntryError';
import { MathsField } from '../../../components/entry/MathsField';
import { LONGEST_LIST } from '../../../domain/numbers/parseList';
import { editNumber } from '../../../domain/tools/typing';
import { useTextScale } from '../../../hooks/useTextScale';
import { errorMessage } from '../../../strings/tools/messages';
import { Offers } from './Offers';

// In a series, Enter separates values. Letters that name points are the one thing typed on the system keyboard.
const PROPS = {
  number: { edit: editNumber },
  list: { multiline: true, maxLength: LONGEST_LIST + 1, onSubmitEditing: undefined },
  points: { inputMode: 'text', autoCapitalize: 'characters', placeholder: 'ABC' },
};

/** Fields side by side. Their errors come under the row, where a sentence has room. */
export function TypedFields({ fields, form, focus, onSubmit }) {
  const id = useId();
  const { input, errors } = form;
  const numbers = fields.filter(({ kind }) => kind === 'number');
  const narrowest = (numbers.length === 3 ? 72 : 120) * useTextScale();

  return (
    <View ref={focus.areaRef} onLayout={focus.reveal} style={styles.fields}>
      <View style={styles.row}>
        {fields.map(({ name, kind, label }, index) => {
          const next = fields.slice(index + 1).find((field) => field.kind !== 'points');
          return (
            <MathsField
              key={name}
              entry={focus.entry}
              label={label}
              errorId={errors[name] && id + name}
              value={input[name]}
              onChangeText={(text) => form.change({ [name]: text })}
              onSubmitEditing={next ? () => focus.moveTo(next.name) : onSubmit}
              style={[styles.field, { flexBasis: narrowest }]}
              {...PROPS[kind]}
              {...focus.follow(name)}
            />
          );
        })}
      </View>
      {fields.map(
        ({ name, label }) =>
          errors[name] && (
            <View key={name} style={styles.fields}>
              <EntryError
                id={id + name}
                message={errorMessage(errors[name], fields.length > 1 && label)}
                text={input[name]}
                refusal={errors[name]}
                onPick={(text) => form.change({ [name]: text })}
              />
              <Offers offers={errors[name].offers} onChange={form.change} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
  field: { flexGrow: 1, flexShrink: 1 },
});
