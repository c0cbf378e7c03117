import { AskBeforeLeaving } from '../../components/ui/AskBeforeLeaving';
import { useProgressActions } from '../../context/ProgressContext';
import { isReview } from '../../domain/quiz/attempt';
import { strings } from '../../strings';
import { tutorStrings } from '../../strings/tutor';

/** Asks before any way of leaving a running quiz, then abandons the attempt. */
export function LeaveGuard({ attempt }) {
  const { abandonQuiz } = useProgressActions();
  const { leave } = strings.quiz;
  const wording = isReview(attempt) ? { ...leave, message: tutorStrings.run.leaveReview } : leave;
  return <AskBeforeLeaving wording={wording} onLeave={() => abandonQuiz(attempt.id)} />;
}
