import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { MathsField } from '../../components/entry/MathsField';
import { MathsKeypad } from '../../components/entry/MathsKeypad';
import { TypedReading } from '../../components/entry/TypedReading';
import { useEntry } from '../../components/entry/useEntry';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconAction } from '../../components/ui/IconAction';
import { Prepared } from '../../components/ui/Prepared';
import { Words } from '../../components/ui/Words';
import { isClosed } from '../../domain/answers/work';
import { exerciseStrings as words } from '../../strings/exercise';

/** The field of a part, with its unit. Its keypad shows while `isTyping`, and otherwise leaves the room to the page. */
export function TypedAnswer({ part, options, work, isTyping, onTyping, onChange, onSubmit }) {
  const entry = useEntry();
  const box = useRef(null);
  const { unit } = part.expected;

  function edit() {
    onTyping(true);
    box.current.focus();
  }

  function leave() {
    box.current.blur();
    onTyping(false);
  }

  const canSubmit = work.text.trim() !== '';
  const submit = useLatestCallback(() => {
    if (!canSubmit) return;
    leave();
    onSubmit();
  });

  return (
    <View style={isClosed(work) ? styles.hidden : styles.stack}>
      <Prepared isShown={isTyping || work.judgement?.reason === 'brackets'}>
        <TypedReading text={work.text} options={options} />
      </Prepared>
      <MathsField
        ref={box}
        entry={entry}
        label={words.field}
        hidesLabel
        placeholder={words.field}
        value={work.text}
        onChangeText={onChange}
        onFocus={() => onTyping(true)}
        onSubmitEditing={submit}
        suffix={
          <>
            {unit && <Words bold>{unit}</Words>}
            {isTyping && <IconAction icon="chevron-down" label={words.hideKeypad} onPress={leave} />}
          </>
        }
      />
      <Prepared isShown={isTyping}>
        <MathsKeypad
          entry={entry}
          signs={part.signs}
          submitLabel={words.check}
          canSubmit={canSubmit}
          onSubmit={submit}
        />
      </Prepared>
      {!isTyping && work.stage === 'judged' && <ActionButton icon="pencil" label={words.retry} onPress={edit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Unmounting the keypad would hold up the verdict.
  hidden: { display: 'none' },
  stack: { gap: 4 },
});
