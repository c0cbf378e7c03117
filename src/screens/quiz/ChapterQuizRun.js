import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { ConfirmBox } from '../../components/ui/ConfirmBox';
import { Pill } from '../../components/ui/Pill';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useProgressActions } from '../../context/ProgressContext';
import { formatPoints } from '../../domain/numbers/figures';
import { blankCount, itemsOf, resumeIndex } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';
import { wrappingRow } from '../../styles/theme';
import { ChoiceList } from './ChoiceList';
import { ChoicesCue } from './ChoicesCue';
import { Prompt } from './Prompt';
import { QuestionPages } from './QuestionPages';
import { QuestionPicker } from './QuestionPicker';
import { QuizClock } from './QuizClock';
import { useQuestionView } from './useQuestionView';

export function ChapterQuizRun({ attempt, paper: { items, questionAt } }) {
  const progress = useProgressActions();
  const view = useQuestionView();
  const [index, setIndex] = useState(() => resumeIndex(attempt));
  const [isLate, setLate] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const blanks = blankCount(attempt);
  const isLast = index === items.length - 1;
  const words = strings.quiz;

  const finish = () => progress.finishQuiz(attempt.id, items);
  const submit = () => setAsking(true);
  const go = (step) => () => setIndex(index + step);
  const pick = useLatestCallback((choice) => progress.answer(attempt.id, index, choice));

  const badgesOf = (at) => (
    <>
      {isLate && <Pill announced tint="red" label={words.lastMinutes} />}
      <Pill tint="blue" label={words.points(formatPoints(questionAt(at).points), questionAt(at).points)} />
      <Pill label={strings.calculator(questionAt(at).calculator)} />
    </>
  );

  return (
    <ScreenFrame
      title={words.position(index + 1, items.length)}
      action={<QuizClock attempt={attempt} onLastMinutes={setLate} />}
      pinned={<ProgressTrack value={items.length - blanks} total={items.length} />}
      pageKey={index}
      {...view.frameProps}
      footer={
        <>
          <ChoicesCue view={view} />
          <View style={wrappingRow}>
            <ActionButton variant="outlined" label={words.previous} disabled={index === 0} onPress={go(-1)} grows />
            <ActionButton label={isLast ? words.submit : words.next} onPress={isLast ? submit : go(1)} grows />
          </View>
        </>
      }
    >
      <QuestionPages current={index} count={items.length} onLayout={view.onPageLayout}>
        {(at, isShown) => (
          <>
            <RobotSays mood={isLate ? 'warning' : 'thinking'} live={isShown} badge={badgesOf(at)}>
              <Prompt question={questionAt(at)} />
            </RobotSays>
            <ChoiceList attempt={attempt} index={at} question={questionAt(at)} onPick={pick} />
          </>
        )}
      </QuestionPages>
      <QuestionPicker items={itemsOf(attempt)} current={index} onPick={setIndex} />
      {!isLast && <ActionButton variant="soft" icon="send-outline" label={words.submit} onPress={submit} />}
      {isAsking && (
        <ConfirmBox
          variant="filled"
          wording={blanks ? words.blanks(blanks) : tutorStrings.run.handIn}
          onConfirm={finish}
          onCancel={() => setAsking(false)}
        />
      )}
    </ScreenFrame>
  );
}
