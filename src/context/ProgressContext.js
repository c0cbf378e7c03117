import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { createProgress } from '../domain/progress/progress';
import { settingOf } from '../domain/progress/selectors';
import { deviceStorage } from '../services/deviceStore';
import { painted } from '../services/frames';
import { watchOtherTabs } from '../services/tabs';
import { strings } from '../strings';
import { useToast } from './ToastContext';

const ProgressContext = createContext(null);

export function ProgressProvider({ storage = deviceStorage, children }) {
  const showToast = useToast();
  const [progress] = useState(() =>
    createProgress({
      storage,
      now: () => Date.now(),
      random: Math.random,
      // The first frame marks an answer, and the second scrolls to its verdict.
      painted: () => painted().then(painted),
      onTrouble: (trouble) => showToast(strings.storage[trouble]),
    }),
  );

  useEffect(() => {
    progress.openHome();
    const watcher = AppState.addEventListener('change', (state) =>
      state === 'active' ? progress.refresh() : progress.suspend(),
    );
    const stopWatchingTabs = watchOtherTabs(progress.refresh);
    return () => {
      watcher.remove();
      stopWatchingTabs();
    };
  }, [progress]);

  return <ProgressContext value={progress}>{children}</ProgressContext>;
}

export const useProgressActions = () => use(ProgressContext);

/** `selector(state, ...args)`, kept up to date. It must return a plain value or a part of the state. */
export function useProgress(selector, ...args) {
  const progress = useProgressActions();
  return useSyncExternalStore(progress.subscribe, () => selector(progress.getState(), ...args));
}

export function useSetting(name) {
  const { setSetting } = useProgressActions();
  return [useProgress(settingOf, name), (value) => setSetting(name, value)];
}
