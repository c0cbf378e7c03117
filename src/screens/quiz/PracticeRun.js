import { useState } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { Pill } from '../../components/ui/Pill';
import { Prepared } from '../../components/ui/Prepared';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useProgressActions } from '../../context/ProgressContext';
import { answerAt, BLANK, resumeIndex } from '../../domain/quiz/attempt';
import { useVoice } from '../../hooks/useVoice';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';
import { wrappingRow } from '../../styles/theme';
import { ChoiceList } from './ChoiceList';
import { ChoicesCue } from './ChoicesCue';
import { MuteSwitch } from './MuteSwitch';
import { Prompt } from './Prompt';
import { QuestionPages } from './QuestionPages';
import { SpeakerButton } from './SpeakerButton';
import { useQuestionView } from './useQuestionView';
import { Verdict } from './Verdict';

/** A practice quiz or a review run: each answer is final, and is corrected at once. */
export function PracticeRun({ attempt, paper: { items, questionAt, assets } }) {
  const progress = useProgressActions();
  const voice = useVoice();
  const view = useQuestionView();
  const [index, setIndex] = useState(() => resumeIndex(attempt));
  // The hidden verdict is written for the choice under the finger, so that lifting it has only to show it.
  const [aimed, setAimed] = useState(BLANK);
  const question = questionAt(index);
  const answer = answerAt(attempt, index);
  const isAnswered = answer !== BLANK;
  const isLast = index === items.length - 1;
  const words = strings.quiz;

  const pick = useLatestCallback((choice) => {
    progress.answer(attempt.id, index, choice);
    voice.play(assets[question.audioExplanationAsset]);
  });

  function next() {
    voice.stop();
    setAimed(BLANK);
    if (isLast) progress.finishQuiz(attempt.id, items);
    else setIndex(index + 1);
  }

  const speaker = (asset, label) => <SpeakerButton voice={voice} clip={assets[asset]} label={label} />;

  function drawQuestion(at, isShown) {
    const isMarked = answerAt(attempt, at) !== BLANK;
    return (
      <>
        <RobotSays
          mood="thinking"
          live={isShown && !isMarked}
          isTalking={voice.isTalking}
          badge={<Pill label={strings.calculator(questionAt(at).calculator)} />}
          action={isShown && speaker(question.audioPromptAsset, words.listen)}
        >
          <Prompt question={questionAt(at)} />
        </RobotSays>
        <ChoiceList
          attempt={attempt}
          index={at}
          question={questionAt(at)}
          isMarked={isMarked}
          onAim={setAimed}
          onPick={pick}
        />
        {isShown && (
          <Prepared isShown={isMarked} onLayout={view.onVerdictLayout}>
            <Verdict
              announced={isMarked}
              live={isMarked}
              question={question}
              answer={isMarked ? answer : aimed}
              isTalking={voice.isTalking}
              action={speaker(question.audioExplanationAsset, tutorStrings.run.replay)}
            />
          </Prepared>
        )}
      </>
    );
  }

  return (
    <ScreenFrame
      title={words.position(index + 1, items.length)}
      action={question.audioPromptAsset && <MuteSwitch />}
      pinned={<ProgressTrack value={index + Number(isAnswered)} total={items.length} />}
      footer={
        <View style={wrappingRow}>
          {!isAnswered && <ChoicesCue view={view} />}
          <ActionButton
            label={isLast && isAnswered ? words.seeResults : words.next}
            disabled={!isAnswered}
            onPress={next}
            grows
          />
        </View>
      }
      pageKey={index}
      {...view.frameProps}
    >
      <QuestionPages current={index} count={items.length} onLayout={view.onPageLayout}>
        {drawQuestion}
      </QuestionPages>
    </ScreenFrame>
  );
}
