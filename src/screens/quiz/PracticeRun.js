import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconAction } from '../../components/ui/IconAction';
import { Pill } from '../../components/ui/Pill';
import { Prepared } from '../../components/ui/Prepared';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { findGrade } from '../../config/course';
import { useProgressActions } from '../../context/ProgressContext';
import { BLANK, resumeIndex } from '../../domain/quiz/attempt';
import { useVoice } from '../../hooks/useVoice';
import { announce } from '../../services/announce';
import { strings } from '../../strings';
import { palette } from '../../styles/theme';
import { ChoiceList } from './ChoiceList';
import { MuteSwitch } from './MuteSwitch';
import { Prompt } from './Prompt';
import { QuestionPages } from './QuestionPages';
import { Verdict } from './Verdict';

// When the verdict scrolls into view, this much of the choices stays above it.
const CHOICES_KEPT = 250;

export function PracticeRun({ attempt, paper: { quiz, questions }, content }) {
  const progress = useProgressActions();
  const voice = useVoice();
  const scrollRef = useRef(null);
  const [index, setIndex] = useState(() => resumeIndex(attempt));
  const question = questions[index];
  const answer = attempt.answers[index];
  const isAnswered = answer !== BLANK;
  const isLast = index === questions.length - 1;
  const promptClip = content.assets[question.audioPromptAsset];

  const pick = useLatestCallback((choice) => {
    progress.answer(attempt.id, index, choice);
    voice.play(content.assets[question.audioExplanationAsset]);
    announce(choice === question.correctIndex ? strings.quiz.right : strings.quiz.wrong);
  });

  function next() {
    voice.stop();
    if (isLast) progress.finishQuiz(attempt.id, questions);
    else setIndex(index + 1);
  }

  const showVerdict = ({ nativeEvent: { layout } }) =>
    layout.height && scrollRef.current.scrollTo({ y: layout.y - CHOICES_KEPT });

  const badge = <Pill label={strings.calculator(quiz.calculator)} />;
  const speaker = voice.canPlay(promptClip) && (
    <IconAction
      icon={voice.isBusy ? 'stop-circle' : 'volume-high'}
      color={palette.teal}
      label={voice.isBusy ? strings.quiz.stopListening : strings.quiz.listen}
      onPress={() => (voice.isBusy ? voice.stop() : voice.play(promptClip, true))}
    />
  );

  return (
    <ScreenFrame
      title={strings.quiz.position(index + 1, questions.length)}
      action={findGrade(content.chapter.gradeCode).hasAudio && <MuteSwitch />}
      pinned={<ProgressTrack value={index + Number(isAnswered)} total={questions.length} />}
      footer={
        <ActionButton
          label={isLast ? strings.quiz.seeResults : strings.quiz.next}
          disabled={!isAnswered}
          onPress={next}
        />
      }
      pageKey={index}
      scrollRef={scrollRef}
    >
      <QuestionPages current={index} count={questions.length}>
        {(at, isShown) => {
          const isMarked = attempt.answers[at] !== BLANK;
          return (
            <>
              <RobotSays
                mood="thinking"
                live={isShown && !isMarked}
                isTalking={voice.isTalking}
                badge={badge}
                action={isShown && speaker}
              >
                <Prompt question={questions[at]} />
              </RobotSays>
              <ChoiceList attempt={attempt} index={at} question={questions[at]} isMarked={isMarked} onPick={pick} />
              {isShown && (
                <Prepared isShown={isMarked} onLayout={showVerdict}>
                  <Verdict announced live={isMarked} question={question} answer={answer} isTalking={voice.isTalking} />
                </Prepared>
              )}
            </>
          );
        }}
      </QuestionPages>
    </ScreenFrame>
  );
}
