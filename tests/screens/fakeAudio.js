/** What the phone's audio was asked to do. Set `load` to delay or refuse a clip. */
export const speaker = {
  reset: () => Object.assign(speaker, { played: [], loaded: new Set(), overridesSilence: false, load: async () => {} }),
};
speaker.reset();

class Sound {
  setOnPlaybackStatusUpdate(listener) {
    this.tell = listener;
  }
  async loadAsync(clip) {
    await speaker.load(clip);
    this.clip = clip;
    speaker.loaded.add(this);
  }
  async playAsync() {
    speaker.played.push(this.clip);
    this.tell({ isPlaying: true, shouldPlay: true });
  }
  async unloadAsync() {
    speaker.loaded.delete(this);
  }
}

export const Audio = {
  Sound,
  setAudioModeAsync: async ({ playsInSilentModeIOS }) => (speaker.overridesSilence = playsInSilentModeIOS),
};
