import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phrasesOf, sayInPhrases } from '../../scripts/voice/phrases.js';
import { SETTINGS } from '../../scripts/voice/settings.js';

test('phonemes are cut after a sentence or a colon, but not after a comma', () => {
  assert.deepEqual(phrasesOf('dø: iks, sis. nœf?'), ['dø:', 'iks, sis.', 'nœf?']);
});

test('no phrase is made to start with « trois »', () => {
  assert.deepEqual(phrasesOf('dø. tʁwa.'), ['dø. tʁwa.']);
});

test('the silence between two phrases is set by their punctuation, not by the voice', async () => {
  const rate = 1000;
  const say = async () => ({ audio: new Float32Array(3 * rate).fill(0.5, rate, 2 * rate), sampling_rate: rate });
  for (const mark of ['.', ':', ';']) {
    const { audio } = await sayInPhrases(`dø${mark} sis.`, say);
    const end = audio.indexOf(0, audio.indexOf(0.5));
    const silence = (audio.indexOf(0.5, end) - end) / rate;
    assert.ok(silence >= SETTINGS.pauses[mark] && silence < SETTINGS.pauses[mark] + 0.1, `${mark} ${silence} s`);
  }
});
