import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmBox } from '../../components/ui/ConfirmBox';
import { useProgressActions } from '../../context/ProgressContext';
import { strings } from '../../strings';

/** Asks before any way of leaving a running quiz, then abandons the attempt. */
export function LeaveGuard({ attemptId }) {
  const navigation = useNavigation();
  const { abandonQuiz } = useProgressActions();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(true, ({ data }) => setHeldAction(data.action));

  function leave() {
    abandonQuiz(attemptId);
    navigation.dispatch(heldAction);
  }

  return (
    heldAction && <ConfirmBox wording={strings.quiz.leave} onConfirm={leave} onCancel={() => setHeldAction(null)} />
  );
}
