import { spawnSync } from 'node:child_process';
import { SETTINGS } from './settings.js';

const trimStart = (kept) => `silenceremove=start_periods=1:start_threshold=-55dB:start_silence=${kept}`;
const TRIM = [trimStart(0.1), 'areverse', trimStart(0.2), 'areverse'].join(',');
const LIMIT_PEAKS = 'alimiter=limit=0.84:level=false';

function ffmpeg({ audio, sampling_rate: rate }, options) {
  const { error, status, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', '-y', '-f', 'f32le', '-ar', rate, '-ac', 1, '-i', '-', ...options],
    { input: audio },
  );
  if (error || status) throw error ?? new Error(`ffmpeg failed: ${stderr}`);
  return stderr.toString();
}

function loudnessOf(sound) {
  const report = ffmpeg(sound, ['-af', `${TRIM},ebur128=framelog=verbose`, '-f', 'null', '-']);
  return Number(report.match(/I:\s+(\S+) LUFS/)[1]);
}

/** Writes samples as a mono MP3, without the silence around them and at the common loudness. */
export function encodeClip(sound, path) {
  const gain = `volume=${SETTINGS.loudness - loudnessOf(sound)}dB`;
  const format = ['-c:a', 'libmp3lame', '-q:a', SETTINGS.mp3Quality, '-id3v2_version', 0];
  ffmpeg(sound, ['-af', [TRIM, gain, LIMIT_PEAKS].join(','), ...format, path]);
}
