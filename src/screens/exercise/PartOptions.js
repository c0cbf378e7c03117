import { StyleSheet, View } from 'react-native';
import { isClosed } from '../../domain/answers/work';
import { exerciseStrings } from '../../strings/exercise';
import { Choice } from '../quiz/Choice';

export function PartOptions({ part: { options, mode, key }, work, onPick }) {
  const picked = isClosed(work) ? key : work.picked;
  return (
    <View role={mode === 'one' ? 'radiogroup' : 'group'} aria-label={exerciseStrings.field} style={styles.options}>
      {options.map(({ text }, index) => (
        <Choice
          key={index}
          text={text}
          index={index}
          state={picked.includes(index) ? 'picked' : 'open'}
          isPicked={picked.includes(index)}
          isOneOfMany={mode !== 'one'}
          rank={mode === 'order' ? picked.indexOf(index) + 1 : 0}
          onPick={isClosed(work) ? undefined : onPick}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
