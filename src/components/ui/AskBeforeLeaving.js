import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmBox } from './ConfirmBox';

/** While it is mounted, any way of leaving the screen asks first, with a `ConfirmBox`'s `wording`. */
export function AskBeforeLeaving({ wording, onLeave }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(true, ({ data }) => setHeldAction(data.action));

  function leave() {
    onLeave?.();
    navigation.dispatch(heldAction);
  }

  return heldAction && <ConfirmBox wording={wording} onConfirm={leave} onCancel={() => setHeldAction(null)} />;
}
