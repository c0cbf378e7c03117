import { Audio } from 'expo-av';

let stopCurrent = () => {};

/**
 * Plays a bundled clip in place of any other, and returns the function that stops it, even while it loads.
 * `onState` hears 'playing' or 'paused', then 'ended' or 'failed'. A silenced iPhone plays only a clip `askedFor`.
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
    // The mode is the whole app's, and outlasts the clip that set it.
    await Audio.setAudioModeAsync({ playsInSilentModeIOS: askedFor });
    let wasPlaying = false;
    sound.setOnPlaybackStatusUpdate(({ error, didJustFinish, isPlaying = false }) => {
      if (error || didJustFinish) end(error ? 'failed' : 'ended');
      // Unplugged headphones or a call pause a clip without ending it.
      if (!isOver && isPlaying !== wasPlaying) onState(isPlaying ? 'playing' : 'paused');
      wasPlaying = isPlaying;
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
