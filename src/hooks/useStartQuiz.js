import { useNavigation } from '@react-navigation/native';
import { chapterIdOf } from '../config/course';
import { outlineOf, resumableOf } from '../content/questions';
import { useProgressActions } from '../context/ProgressContext';
import { drawPaper } from '../domain/quiz/draw';

function draw(quiz, { attempts, reviews }) {
  const chapterId = chapterIdOf(quiz.id);
  return drawPaper(
    quiz.questionIds.map((id) => outlineOf(chapterId).questions.get(id)),
    [...attempts, ...reviews].filter(({ quizId }) => chapterIdOf(quizId) === chapterId),
  );
}

/**
 * Returns `start({ id, kind, questionIds })`, which draws fresh versions, unless that quiz is already running, and opens
 * the quiz screen: a new one, or with `inPlace` the one in front.
 */
export function useStartQuiz() {
  const navigation = useNavigation();
  const progress = useProgressActions();
  return (quiz, { inPlace } = {}) => {
    const state = progress.getState();
    const attemptId = resumableOf(state, quiz.id)?.id ?? progress.startQuiz(quiz, draw(quiz, state));
    if (inPlace) navigation.setParams({ attemptId });
    else navigation.push('Quiz', { chapterId: chapterIdOf(quiz.id), attemptId });
  };
}
