import { join } from 'node:path';
import { AutoTokenizer, env, StyleTextToSpeech2Model } from '@huggingface/transformers';
import { KokoroTTS } from 'kokoro-js';
import { ROOT } from '../course/paths.js';
import { SETTINGS } from './settings.js';

const MAX_TOKENS = 510;

env.cacheDir = join(ROOT, '.cache/voice');

/** Loads the model, downloading it once, and returns a function from phonemes to `{ audio, sampling_rate }`. */
export async function loadSynthesiser(threads) {
  const tokenizer = await AutoTokenizer.from_pretrained(SETTINGS.model);
  const model = await StyleTextToSpeech2Model.from_pretrained(SETTINGS.model, {
    dtype: SETTINGS.precision,
    session_options: { intraOpNumThreads: threads, interOpNumThreads: 1 },
  });
  const kokoro = new KokoroTTS(model, tokenizer);

  // kokoro-js phonemises English only, so it is given the tokens.
  return (phonemes) => {
    const { input_ids: tokens } = tokenizer(phonemes);
    if (tokens.size > MAX_TOKENS) throw new Error('is too long to be said in one breath: shorten it');
    return kokoro.generate_from_ids(tokens, { voice: SETTINGS.voice, speed: SETTINGS.speed });
  };
}
