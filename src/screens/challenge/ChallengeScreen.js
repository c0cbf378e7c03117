import { useState } from 'react';
import { useProgressActions } from '../../context/ProgressContext';
import { recordOf } from '../../domain/progress/selectors';
import { ChallengeRun } from './ChallengeRun';
import { ChallengeSummary } from './ChallengeSummary';
import { LevelPicker } from './LevelPicker';

export function ChallengeScreen() {
  const progress = useProgressActions();
  const [{ gradeCode, summary }, setStage] = useState({});
  const play = (code) => setStage({ gradeCode: code });

  function finish(result) {
    const before = recordOf(progress.getState(), gradeCode);
    const isRecord = result.points > (before?.bestPoints ?? 0) || result.bestStreak > (before?.bestStreak ?? 0);
    progress.saveRun(result);
    setStage({ gradeCode, summary: { ...result, isRecord } });
  }

  if (summary)
    return <ChallengeSummary summary={summary} onRetry={() => play(gradeCode)} onLevels={() => setStage({})} />;
  return gradeCode ? <ChallengeRun gradeCode={gradeCode} onFinish={finish} /> : <LevelPicker onPick={play} />;
}
