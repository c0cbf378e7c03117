import { StyleSheet, View } from 'react-native';
import { Robot } from '../../components/robot/Robot';
import { Words } from '../../components/ui/Words';
import { strings } from '../../strings';
import { palette, row, tints } from '../../styles/theme';

function wordsFor(result, question) {
  if (!result) return { mood: 'thinking', color: palette.teal, text: strings.challenge.go };
  if (result.isRight) return { mood: 'right', color: palette.right, text: strings.challenge.earned(result.earned) };
  const answer = question.answer.toFraction().replace('-', '−');
  return { mood: 'wrong', color: tints.orange.ink, text: strings.challenge[result.isLate ? 'late' : 'missed'](answer) };
}

/** Théo's word on the question before, while the next one already runs. */
export function LastResult({ result, question, children }) {
  const { mood, color, text } = wordsFor(result, question);
  return (
    <View style={row}>
      <Robot mood={mood} />
      <View style={styles.words}>
        <Words bold role="alert" color={color}>
          {text}
        </Words>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 4 },
});
