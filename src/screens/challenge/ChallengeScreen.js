import { useState } from 'react';
import { useProgressActions } from '../../context/ProgressContext';
import { summaryOf } from '../../domain/challenge/run';
import { isRead, recordOf } from '../../domain/progress/selectors';
import { ChallengeRun } from './ChallengeRun';
import { ChallengeSummary } from './ChallengeSummary';
import { LevelPicker } from './LevelPicker';

export function ChallengeScreen() {
  const progress = useProgressActions();
  const [{ gradeCode, summary }, setStage] = useState({});
  const play = (code) => setStage({ gradeCode: code });

  function finish(run) {
    const result = summaryOf(run);
    const before = recordOf(progress.getState(), gradeCode);
    const isKnown = isRead(progress.getState(), 'records');
    const beaten = {
      points: isKnown && result.points > (before?.bestPoints ?? 0),
      streak: isKnown && result.bestStreak > (before?.bestStreak ?? 0),
    };
    progress.saveRun(result);
    setStage({ gradeCode, summary: { run, beaten } });
  }

  if (summary) return <ChallengeSummary {...summary} onRetry={() => play(gradeCode)} onLevels={() => setStage({})} />;
  return gradeCode ? <ChallengeRun gradeCode={gradeCode} onFinish={finish} /> : <LevelPicker onPick={play} />;
}
