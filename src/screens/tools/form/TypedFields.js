import { useNavigation } from '@react-navigation/native';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/ui/ActionButton';
import { toolStrings } from '../../../strings/tools';
import { errorMessage } from '../../../strings/tools/messages';
import { useTextScale } from '../../../hooks/useTextScale';
import { FieldError } from './FieldError';
import { TypedField } from './TypedField';

/** Fields side by side. Their errors come under the row, where a sentence has room. */
export function TypedFields({ fields, form, caret, onSubmit }) {
  const navigation = useNavigation();
  const id = useId();
  const { input, errors } = form;
  const narrowest = (fields.length === 3 ? 72 : 120) * useTextScale();
  const openEquations = () => navigation.push('Tool', { toolId: 'equations', a: input.b, b: input.c, c: '0', d: '0' });

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        {fields.map(({ name, kind, label }, index) => {
          const next = fields[index + 1];
          return (
            <TypedField
              key={name}
              kind={kind}
              label={label}
              narrowest={narrowest}
              errorId={errors[name] && id + name}
              isFocused={form.focused === name}
              value={input[name]}
              onChangeText={(text) => form.change({ [name]: text })}
              enterKeyHint={next ? 'next' : 'done'}
              onSubmitEditing={next ? () => caret.focus(next.name) : onSubmit}
              {...caret.follow(name)}
            />
          );
        })}
      </View>
      {fields.map(
        ({ name, label }) =>
          errors[name] && (
            <FieldError key={name} id={id + name} message={errorMessage(errors[name], fields.length > 1 && label)} />
          ),
      )}
      {errors.a?.error === 'notQuadratic' && (
        <ActionButton variant="outlined" icon="arrow-forward" label={toolStrings.toEquations} onPress={openEquations} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
});
