import { useCallback, useEffect, useReducer, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AskBeforeLeaving } from '../../components/ui/AskBeforeLeaving';
import { Panel } from '../../components/ui/Panel';
import { Pill } from '../../components/ui/Pill';
import { ProgressTrack } from '../../components/ui/ProgressTrack';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { Words } from '../../components/ui/Words';
import { useSetting } from '../../context/ProgressContext';
import { symbolsOfLevel } from '../../domain/challenge/questions';
import { advance, DOUBLING_STREAK, isOver, SECONDS_A_QUESTION, startRun } from '../../domain/challenge/run';
import { useWallClock } from '../../hooks/useWallClock';
import { buzz } from '../../services/haptics';
import { strings } from '../../strings';
import { palette, radius, tints, wrappingRow } from '../../styles/theme';
import { Keypad } from './Keypad';
import { LastResult } from './LastResult';
import { MentalSum } from './MentalSum';

export function ChallengeRun({ gradeCode, onFinish }) {
  // Keys go through a reducer, so that however fast they come, each acts on the result of the one before.
  const [run, send] = useReducer(advance, null, () => startRun(gradeCode, Date.now(), Math.random));
  const [hasHaptics] = useSetting('hapticsEnabled');
  const press = useCallback((key) => send({ key, now: Date.now() }), []);
  useWallClock((now) => send({ now }));

  const felt = useRef(0);
  useEffect(() => {
    if (felt.current === run.results.length) return;
    felt.current = run.results.length;
    if (hasHaptics) buzz(run.results.at(-1).isRight);
    if (isOver(run)) onFinish(run);
  }, [run, hasHaptics, onFinish]);

  const index = Math.min(run.results.length, run.questions.length - 1);
  const words = strings.challenge;
  const isLate = run.secondsLeft <= 5;
  return (
    <ScreenFrame
      title={strings.quiz.position(index + 1, run.questions.length)}
      action={
        <Pill role="timer" tint={isLate ? 'red' : 'teal'} icon="timer-outline" label={words.seconds(run.secondsLeft)} />
      }
      pinned={
        <ProgressTrack
          value={run.secondsLeft}
          total={SECONDS_A_QUESTION}
          color={isLate ? palette.wrong : palette.teal}
        />
      }
      footer={<Keypad symbols={symbolsOfLevel(gradeCode)} onKey={press} />}
    >
      <Panel style={styles.board}>
        <MentalSum parts={run.questions[index].parts} />
        <Words bold centred size="title" testID="typed" aria-live="polite" style={styles.typed}>
          {run.typed || '\u00a0'}
        </Words>
      </Panel>
      <LastResult run={run}>
        <View style={wrappingRow}>
          <Pill tint="blue" label={`${words.points} ${run.points}`} />
          <Pill
            tint="orange"
            icon="flame"
            label={`${words.streak} ${run.streak}${run.streak >= DOUBLING_STREAK ? ' · ×2' : ''}`}
          />
        </View>
      </LastResult>
      <AskBeforeLeaving wording={words.leave} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  board: { gap: 8, paddingVertical: 10 },
  typed: { padding: 4, borderRadius: radius.control, backgroundColor: tints.teal.ground },
});
