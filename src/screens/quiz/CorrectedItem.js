import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { Words } from '../../components/ui/Words';
import { formatPoints } from '../../domain/numbers/figures';
import { BLANK } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { wrappingRow } from '../../styles/theme';
import { Choice } from './Choice';
import { Prompt } from './Prompt';
import { Verdict } from './Verdict';

export const CorrectedItem = memo(function CorrectedItem({ rank, question, answer, points, section }) {
  const navigation = useNavigation();
  const { choices, correctIndex } = question;
  const isRight = answer === correctIndex;
  return (
    <Panel testID="corrected-item">
      <View style={styles.top}>
        <Words level={3} size="bar">
          Question {rank}
        </Words>
        {points && (
          <Pill
            tint={isRight ? 'green' : 'red'}
            label={`${formatPoints(isRight ? points : 0)}/${formatPoints(points)}`}
          />
        )}
      </View>
      <Prompt question={question} />
      {!isRight && answer !== BLANK && <Choice isPicked state="wrong" index={answer} text={choices[answer]} />}
      <Choice isPicked={isRight} state="right" index={correctIndex} text={choices[correctIndex]} />
      <Verdict question={question} answer={answer} live={false} />
      {!isRight && (
        <ActionButton
          size="small"
          variant="soft"
          icon="book-outline"
          label={strings.results.review(section.title)}
          onPress={() => navigation.push('Chapter', { chapterId: section.chapterId, item: section.id })}
        />
      )}
    </Panel>
  );
});

const styles = StyleSheet.create({
  top: { ...wrappingRow, justifyContent: 'space-between' },
});
