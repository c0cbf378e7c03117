import { View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { judge, judgePicks } from '../../domain/answers';
import { givenUp, isClosed, judged, solved, withText } from '../../domain/answers/work';
import { exerciseStrings as words } from '../../strings/exercise';
import { wrappingRow } from '../../styles/theme';
import { TypedAnswer } from './TypedAnswer';

/** Under the page: the way to hand in the part at hand, or `next` once it is closed. Other props go to `TypedAnswer`. */
export function PartFoot({ part, work, onWork, next, ...typing }) {
  const wayOn = isClosed(work) && <ActionButton icon="arrow-forward" {...next} />;
  if (part.expected) {
    const submit = () => onWork(judged(work, judge(part.expected, work.text)));
    return (
      <>
        <TypedAnswer
          {...typing}
          part={part}
          work={work}
          onChange={(text) => onWork(withText(work, text))}
          onSubmit={submit}
        />
        {wayOn}
      </>
    );
  }
  if (wayOn) return wayOn;
  if (part.options) {
    const submit = () => onWork(judged(work, judgePicks(part, work.picked)));
    return <ActionButton icon="checkmark" label={words.check} disabled={!work.picked.length} onPress={submit} />;
  }
  if (work.stage !== 'comparing')
    return <ActionButton label={words.compare} onPress={() => onWork({ ...work, stage: 'comparing' })} />;
  return (
    <View style={wrappingRow}>
      <ActionButton
        grows
        variant="outlined"
        icon="refresh"
        label={words.standings.redo}
        onPress={() => onWork(givenUp(work))}
      />
      <ActionButton grows icon="checkmark" label={words.passed} onPress={() => onWork(solved(work))} />
    </View>
  );
}
