import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { ActionButton } from '../../components/ui/ActionButton';
import { Toast } from '../../components/ui/Toast';
import { gradeOfChapter } from '../../config/course';
import { useIsOnline } from '../../context/NetworkContext';
import { useProgress, useSetting } from '../../context/ProgressContext';
import { useToast } from '../../context/ToastContext';
import { offlineStorage } from '../../services/offline';
import { applyUpdate } from '../../services/updates';
import { offlineStrings as words } from '../../strings/offline';
import { keeper, useKeeper } from './keeper';

const RETRY_MS = 5000;
// Taking stock would slow the screen that has just been opened.
const SETTLE_MS = 1000;
// A reload there costs the pupil nothing.
const CALM_SCREENS = ['Home', 'Grade', 'Tools', 'Favourites', 'Profile'];

const hasProgress = (state) =>
  ['attempts', 'runs', 'exercises', 'favourites', 'chapters'].some((name) => state[name].length);

function useRouteInFront() {
  const container = use(NavigationContainerRefContext);
  const [route, setRoute] = useState(container.getCurrentRoute);
  useEffect(() => container.addListener('state', () => setRoute(container.getCurrentRoute())), [container]);
  return route;
}

function Keeper() {
  const { name, params } = useRouteInFront() ?? {};
  const [preferredGrade] = useSetting('preferredGrade');
  const [hasVoice] = useSetting('audioEnabled');
  const gradeCode = params?.gradeCode ?? gradeOfChapter(params?.chapterId ?? '')?.code;
  const opened = useRef([]);
  const isOnline = useIsOnline();
  const isInterrupted = useKeeper(({ phase }) => phase === 'interrupted');

  useEffect(() => {
    opened.current = [...new Set([gradeCode, ...opened.current, preferredGrade])].filter(Boolean);
    const keep = () => keeper.keep({ gradeCodes: opened.current, hasVoice, savesData: offlineStorage.savesData() });
    const soon = setTimeout(keep, SETTLE_MS);
    const watcher = AppState.addEventListener('change', (state) => state === 'active' && keep());
    return () => {
      clearTimeout(soon);
      watcher.remove();
    };
  }, [gradeCode, preferredGrade, hasVoice, isOnline]);

  useEffect(() => {
    const again = isInterrupted && isOnline ? setInterval(keeper.keep, RETRY_MS) : undefined;
    return () => clearInterval(again);
  }, [isInterrupted, isOnline]);

  const isWorthKeeping = useProgress(hasProgress);
  useEffect(() => void (isWorthKeeping && offlineStorage.persist()), [isWorthKeeping]);

  const showToast = useToast();
  const hasUpdate = useKeeper((state) => state.hasUpdate);
  const [isDismissed, setDismissed] = useState(false);
  if (!hasUpdate || isDismissed || !CALM_SCREENS.includes(name)) return null;
  const update = () => applyUpdate().catch(() => showToast(words.updateFailed));
  return (
    <Toast
      message={words.update}
      action={<ActionButton size="small" variant="amber" label={words.applyUpdate} onPress={update} />}
      onClose={() => setDismissed(true)}
    />
  );
}

/** On the web, stores the course in the background, the pupil's grade first, and offers a new version. */
export const OfflineKeeper = () => keeper && <Keeper />;
