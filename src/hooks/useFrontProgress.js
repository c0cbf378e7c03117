import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useProgressActions } from '../context/ProgressContext';

/**
 * Like `useProgress`, but it stands still while another screen is in front, and catches up on return. So the screens
 * under a quiz add nothing to the cost of an answer.
 */
export function useFrontProgress(selector, ...args) {
  const progress = useProgressActions();
  const navigation = useNavigation();
  const seen = useRef(progress.getState());
  const subscribe = useCallback(
    (onChange) => {
      const catchUp = () => {
        if (!navigation.isFocused()) return;
        seen.current = progress.getState();
        onChange();
      };
      catchUp();
      const stops = [progress.subscribe(catchUp), navigation.addListener('focus', catchUp)];
      return () => stops.forEach((stop) => stop());
    },
    [progress, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(seen.current, ...args));
}
