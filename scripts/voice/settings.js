/** Everything but the phonemes that decides how a clip sounds. Changing a value records every clip again. */
export const SETTINGS = {
  model: 'onnx-community/Kokoro-82M-v1.0-ONNX',
  precision: 'fp32',
  voice: 'ff_siwis',
  speed: 0.9,
  pauses: { start: 0.1, '.': 0.35, ':': 0.25, ';': 0.15 }, // seconds
  loudness: -18, // LUFS
  maxTruePeak: -1, // dBFS
  bitRate: '24k', // on average: all the clips must fit in a phone bundle of 80 MB
  sampleRate: 22050,
};
