import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import { useState } from 'react';
import { LinkRow } from '../../components/lists/LinkRow';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { Words } from '../../components/ui/Words';
import { chapterQuizId, practiceQuizId } from '../../config/course';
import { findChapter } from '../../content/catalogue';
import { useProgress } from '../../context/ProgressContext';
import { formatScore } from '../../domain/numbers/figures';
import { strings } from '../../strings';
import { themeLooks } from '../../styles/looks';
import { palette } from '../../styles/theme';

const PAGE = 8;

function withQuiz(score) {
  const chapter = findChapter(score.quizId);
  if (score.quizId === chapterQuizId(chapter?.id)) return { ...score, chapter, tab: 'test', outOf: 20 };
  return score.quizId === practiceQuizId(chapter?.id) ? { ...score, chapter, tab: 'quizzes', outOf: 10 } : [];
}

function formatDay(isoDate) {
  const day = new Date(isoDate);
  return format(day, day.getDate() === 1 ? 'do MMMM yyyy' : 'd MMMM yyyy', { locale: fr });
}

/** The latest first. */
export function BestScores() {
  const navigation = useNavigation();
  const [count, setCount] = useState(PAGE);
  const scores = useProgress((state) => state.bestScores)
    .flatMap(withQuiz)
    .sort((a, b) => Date.parse(b.achievedAt) - Date.parse(a.achievedAt));

  if (!scores.length) {
    return (
      <Panel>
        <Words color={palette.muted}>{strings.profile.noScores}</Words>
      </Panel>
    );
  }
  return (
    <>
      {scores.slice(0, count).map(({ quizId, best, achievedAt, chapter, tab, outOf }) => (
        <LinkRow
          key={quizId}
          {...themeLooks[chapter.theme]}
          title={`${formatScore(best, outOf)} · ${chapter.title}`}
          detail={`${chapter.gradeCode} · ${strings.chapter.tabs[tab]} · ${formatDay(achievedAt)}`}
          onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id, tab })}
        />
      ))}
      {count < scores.length && (
        <ActionButton variant="soft" label={strings.profile.moreScores} onPress={() => setCount(count + 2 * PAGE)} />
      )}
    </>
  );
}
