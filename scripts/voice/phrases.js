import { SETTINGS } from './settings.js';

// The voice hardly stops at punctuation: « 20 ; 7 » comes out as 27. So each phrase is said alone, and silence is added.

const AUDIBLE = 0.004;
const MARGIN = 0.03; // seconds kept around a phrase, for its faintest sounds

/** Phonemes cut at each pause, except where the voice would start badly: « Trois » as « Droits », « Prends » as « Grand ». */
export const phrasesOf = (phonemes) => phonemes.split(/(?<=[.?!…:;]) (?!tʁw|pʁ)/);

function trim(audio, rate) {
  const isAudible = (sample) => Math.abs(sample) > AUDIBLE;
  const margin = Math.round(MARGIN * rate);
  return audio.subarray(Math.max(0, audio.findIndex(isAudible) - margin), audio.findLastIndex(isAudible) + margin);
}

/** One sound for all the phrases, given `say`, a function from one phrase to `{ audio, sampling_rate }`. */
export async function sayInPhrases(phonemes, say) {
  const parts = [];
  let rate;
  for (const phrase of phrasesOf(phonemes)) {
    const sound = await say(phrase);
    rate = sound.sampling_rate;
    const pause = SETTINGS.pauses[phrase.at(-1)] ?? SETTINGS.pauses['.'];
    parts.push(trim(sound.audio, rate), new Float32Array(Math.round(pause * rate)));
  }
  const lead = new Float32Array(Math.round(SETTINGS.pauses.start * rate));
  return { audio: Float32Array.from([lead, ...parts].flatMap((part) => [...part])), sampling_rate: rate };
}
