import { useRef, useState } from 'react';
import { RobotSays } from '../../components/robot/RobotSays';
import { ActionButton } from '../../components/ui/ActionButton';
import { IconAction } from '../../components/ui/IconAction';
import { Pill } from '../../components/ui/Pill';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { findGrade } from '../../config/course';
import { useProgressActions } from '../../context/ProgressContext';
import { BLANK } from '../../domain/quiz/attempt';
import { useVoice } from '../../hooks/useVoice';
import { announce } from '../../services/announce';
import { strings } from '../../strings';
import { palette } from '../../styles/theme';
import { ChoiceList } from './ChoiceList';
import { MuteSwitch } from './MuteSwitch';
import { Prompt } from './Prompt';
import { Verdict } from './Verdict';

// When the verdict scrolls into view, this much of the choices stays above it.
const CHOICES_KEPT = 250;

export function PracticeRun({ attempt, paper: { quiz, questions }, content }) {
  const progress = useProgressActions();
  const voice = useVoice();
  const scrollRef = useRef(null);
  const [index, setIndex] = useState(0);
  const question = questions[index];
  const answer = attempt.answers[index];
  const isAnswered = answer !== BLANK;
  const isLast = index === questions.length - 1;
  const promptClip = content.assets[question.audioPromptAsset];

  function pick(choice) {
    progress.answer(attempt.id, index, choice);
    voice.play(content.assets[question.audioExplanationAsset]);
    announce(choice === question.correctIndex ? strings.quiz.right : strings.quiz.wrong);
  }

  function next() {
    voice.stop();
    if (isLast) progress.finishQuiz(attempt.id, quiz, questions);
    else setIndex(index + 1);
  }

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
      <RobotSays
        mood="thinking"
        from="explaining"
        live={!isAnswered}
        isTalking={voice.isTalking}
        badge={<Pill label={strings.calculator(quiz.calculator)} />}
        action={speaker}
      >
        <Prompt question={question} />
      </RobotSays>
      <ChoiceList attempt={attempt} index={index} question={question} isMarked={isAnswered} onPick={pick} />
      {isAnswered && (
        <Verdict
          announced
          from="thinking"
          question={question}
          answer={answer}
          isTalking={voice.isTalking}
          onLayout={({ nativeEvent }) => scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - CHOICES_KEPT })}
        />
      )}
    </ScreenFrame>
  );
}
