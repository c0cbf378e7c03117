import { useNavigation } from '@react-navigation/native';
import { chapterIdOf } from '../config/course';
import { outlineOf } from '../content/questions';
import { useProgressActions } from '../context/ProgressContext';
import { drawPaper } from '../domain/quiz/draw';

/**
 * Returns `start({ id, kind, questionIds })`, which draws fresh versions and opens the quiz screen on them: a new one,
 * or with `inPlace` the one in front.
 */
export function useStartQuiz() {
  const navigation = useNavigation();
  const progress = useProgressActions();
  return (quiz, { inPlace } = {}) => {
    const chapterId = chapterIdOf(quiz.id);
    const { attempts, reviews } = progress.getState();
    const earlier = [...attempts, ...reviews].filter(({ quizId }) => chapterIdOf(quizId) === chapterId);
    const questions = quiz.questionIds.map((id) => outlineOf(chapterId).questions.get(id));
    const attemptId = progress.startQuiz(quiz, drawPaper(questions, earlier));
    if (inPlace) navigation.setParams({ attemptId });
    else navigation.push('Quiz', { chapterId, attemptId });
  };
}
