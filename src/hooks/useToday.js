import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../domain/tutor/standings';

/** The start of the pupil's day, looked at again on each return to the app or to this screen. */
export function useToday() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange) => {
      const watcher = AppState.addEventListener('change', onChange);
      const stop = navigation.addListener('focus', onChange);
      return () => {
        watcher.remove();
        stop();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => dayOf(Date.now()));
}
