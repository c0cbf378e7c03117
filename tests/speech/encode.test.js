import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { encodeClip, truePeakOf } from '../../scripts/voice/encode.js';

const skip = spawnSync('ffmpeg', ['-version']).error && 'ffmpeg is not installed';
const RATE = 24_000;

/** A quiet vowel with a short whistle, low enough for the MP3 to keep it, whose crests all fall between two samples. */
const hissingSound = () => ({
  sampling_rate: RATE,
  audio: Float32Array.from({ length: 4 * RATE }, (_, index) =>
    Math.abs(index - 2 * RATE) < 100 ? Math.sin((Math.PI / 3) * index) : 0.05 * Math.sin(index / 20),
  ),
});

test('a clip stays under −1 dBFS between its samples', { skip }, (context) => {
  const folder = mkdtempSync(join(tmpdir(), 'voice-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const path = join(folder, 'clip.mp3');
  encodeClip(hissingSound(), path);
  const peak = truePeakOf(path);
  assert.ok(peak < -1 && peak > -4, `${peak} dBFS`);
});
