import { StyleSheet, View } from 'react-native';
import { Touch } from '../../components/ui/Touch';
import { Words } from '../../components/ui/Words';
import { BLANK } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { palette, radius } from '../../styles/theme';

/** A key for each item of a chapter quiz: filled once answered, and ringed when it is the one on screen. */
export function QuestionPicker({ items, current, onPick }) {
  return (
    <View style={styles.keys}>
      {items.map(({ answer }, index) => (
        <Touch
          key={index}
          aria-label={strings.quiz.jumpTo(index + 1, answer !== BLANK)}
          onPress={() => onPick(index)}
          style={[styles.key, answer !== BLANK && styles.answered, index === current && styles.current]}
        >
          <Words bold color={answer === BLANK ? palette.ink : palette.white}>
            {index + 1}
          </Words>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 8 },
  key: {
    flexBasis: '17%',
    flexGrow: 1,
    maxWidth: '20%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
  answered: { backgroundColor: palette.teal, borderColor: palette.teal },
  current: { borderWidth: 3, borderColor: palette.star },
});
