import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/lists/LinkRow';
import { ShortList } from '../../components/lists/ShortList';
import { CHAPTER_QUIZ, chapterQuizId, PRACTICE_QUIZ, practiceQuizId } from '../../config/course';
import { findChapter } from '../../content/catalogue';
import { useProgress } from '../../context/ProgressContext';
import { formatDay } from '../../domain/dates';
import { formatScore } from '../../domain/numbers/figures';
import { strings } from '../../strings';
import { themeLooks } from '../../styles/looks';

function withQuiz(score) {
  const chapter = findChapter(score.quizId);
  if (score.quizId === chapterQuizId(chapter?.id))
    return { ...score, chapter, tab: 'test', outOf: CHAPTER_QUIZ.points };
  return score.quizId === practiceQuizId(chapter?.id)
    ? { ...score, chapter, tab: 'quizzes', outOf: PRACTICE_QUIZ.points }
    : [];
}

/** The latest first. */
export function BestScores() {
  const navigation = useNavigation();
  const scores = useProgress((state) => state.bestScores)
    .flatMap(withQuiz)
    .sort((a, b) => Date.parse(b.achievedAt) - Date.parse(a.achievedAt));

  return (
    <ShortList items={scores} first={8} none={strings.profile.noScores} more={strings.profile.moreScores}>
      {({ quizId, best, achievedAt, chapter, tab, outOf }) => (
        <LinkRow
          key={quizId}
          {...themeLooks[chapter.theme]}
          title={`${formatScore(best, outOf)} · ${chapter.title}`}
          detail={`${chapter.gradeCode} · ${strings.chapter.tabs[tab]} · ${formatDay(achievedAt)}`}
          onPress={() => navigation.navigate('Chapter', { chapterId: chapter.id, tab })}
        />
      )}
    </ShortList>
  );
}
