import { AskBeforeLeaving } from '../../components/ui/AskBeforeLeaving';
import { useProgressActions } from '../../context/ProgressContext';
import { strings } from '../../strings';

/** Asks before any way of leaving a running quiz, then abandons the attempt. */
export function LeaveGuard({ attemptId }) {
  const { abandonQuiz } = useProgressActions();
  return <AskBeforeLeaving wording={strings.quiz.leave} onLeave={() => abandonQuiz(attemptId)} />;
}
