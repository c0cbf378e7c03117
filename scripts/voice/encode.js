import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { SETTINGS } from './settings.js';

const trimStart = (kept) => `silenceremove=start_periods=1:start_threshold=-55dB:start_silence=${kept}`;
const TRIM = [trimStart(0.1), 'areverse', trimStart(0.2), 'areverse'].join(',');
// The limiter sees only the samples. A loud « s » rises between them, and again with the MP3's noise.
const SAMPLE_LIMITS = [0.79, 0.7, 0.6, 0.5, 0.4];

function ffmpeg(options, input) {
  const { error, status, stderr } = spawnSync('ffmpeg', ['-hide_banner', '-nostats', '-y', ...options], { input });
  if (error || status) throw error ?? new Error(`ffmpeg failed: ${stderr}`);
  return stderr.toString();
}

const convert = ({ audio, sampling_rate: rate }, options) =>
  ffmpeg(['-f', 'f32le', '-ar', rate, '-ac', 1, '-i', '-', ...options], audio);

/** The highest level that a file reaches once decoded, between its samples too, in dBFS. */
export function truePeakOf(path) {
  const report = ffmpeg(['-i', path, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-']);
  return Number(report.match(/Peak:\s+(\S+) dBFS/)[1]);
}

function loudnessOf(sound) {
  const report = convert(sound, ['-af', `${TRIM},ebur128=framelog=verbose`, '-f', 'null', '-']);
  return Number(report.match(/I:\s+(\S+) LUFS/)[1]);
}

/** Writes samples as a mono MP3, without the silence around them, at the common loudness and with no high peak. */
export function encodeClip(sound, path) {
  const gain = `volume=${SETTINGS.loudness - loudnessOf(sound)}dB`;
  const format = [
    '-c:a',
    'libmp3lame',
    '-abr',
    1,
    '-b:a',
    SETTINGS.bitRate,
    '-ar',
    SETTINGS.sampleRate,
    '-id3v2_version',
    0,
  ];
  for (const limit of SAMPLE_LIMITS) {
    convert(sound, ['-af', `${TRIM},${gain},alimiter=limit=${limit}:level=false`, ...format, path]);
    if (truePeakOf(path) < SETTINGS.maxTruePeak) return;
  }
  rmSync(path);
  throw new Error(`peaks above ${SETTINGS.maxTruePeak} dBFS however it is limited`);
}
