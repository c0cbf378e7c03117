import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { RobotNotice } from '../components/robot/RobotNotice';
import { ScreenFrame } from '../components/ui/ScreenFrame';
import { applyUpdate, isOutdated } from '../services/updates';
import { strings } from '../strings';

const RETRY_MS = 2000;

/** A screen whose file did not come. It opens by itself once the server answers, in the new build if there is one. */
export function NotLoadedScreen({ onRetry }) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    let timer;
    let isWanted = true;
    const wait = () => (timer = isWanted && setTimeout(tryAgain, RETRY_MS));
    const tryAgain = () =>
      isOutdated()
        .then((isOld) => isWanted && (isOld ? applyUpdate() : onRetry()))
        .catch(wait);
    wait();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [isFocused, onRetry]);

  return (
    <ScreenFrame title={strings.appName}>
      <RobotNotice mood="thinking" {...strings.notLoaded} />
    </ScreenFrame>
  );
}
