import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSetting } from '../context/ProgressContext';
import { playClip } from '../services/audio';

/** The robot's voice on one screen. It stops when muted, on leaving and in the background. */
export function useVoice() {
  const [isEnabled] = useSetting('audioEnabled');
  const [state, setState] = useState('ended');
  const [lastClip, setLastClip] = useState(null);
  const [failed, setFailed] = useState([]);
  const stopClip = useRef(null);
  const stop = useCallback(() => stopClip.current?.(), []);

  useEffect(() => {
    const watcher = AppState.addEventListener('change', (next) => next !== 'active' && stop());
    return () => {
      watcher.remove();
      stop();
    };
  }, [stop, isEnabled]);

  const canPlay = (clip) => isEnabled && clip !== undefined && !failed.includes(clip);

  function play(clip, askedFor = false) {
    stop();
    if (!canPlay(clip)) return;
    setState('loading');
    setLastClip(clip);
    stopClip.current = playClip(clip, {
      askedFor,
      onState(next) {
        setState(next);
        if (next === 'failed') setFailed((clips) => [...clips, clip]);
      },
    });
  }

  const isBusyWith = (clip) => clip === lastClip && (state === 'loading' || state === 'playing');

  return { canPlay, play, stop, isBusyWith, isTalking: state === 'playing' };
}
