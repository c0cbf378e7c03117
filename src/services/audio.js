import { Audio } from 'expo-av';

let stopCurrent = () => {};

/**
 * Plays a bundled clip in place of any other, and returns the function that stops it, even while it loads.
 * `onState` hears 'playing', then 'ended' or 'failed'. A silenced iPhone stays silent until a clip is `askedFor`.
 */
export function playClip(clip, { askedFor, onState }) {
  stopCurrent();
  const sound = new Audio.Sound();
  let isOver = false;
  let isLoaded = false;

  // A phone holds only so many loaded sounds.
  const unload = () => sound.unloadAsync().catch((error) => console.warn('A clip did not unload:', error));

  function end(state) {
    if (isOver) return;
    isOver = true;
    if (isLoaded) unload();
    onState(state);
  }

  async function start() {
    if (askedFor) await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
    sound.setOnPlaybackStatusUpdate(({ error, didJustFinish }) => {
      if (error || didJustFinish) end(error ? 'failed' : 'ended');
    });
    await sound.loadAsync(clip);
    isLoaded = true;
    if (isOver) return unload();
    await sound.playAsync();
    if (!isOver) onState('playing');
  }

  start().catch(() => end('failed'));
  stopCurrent = () => end('ended');
  return stopCurrent;
}
