import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { gradeOfChapter } from '../../src/config/course.js';
import { findChapters } from '../course/paths.js';
import { readSoundChapter } from '../course/readChapter.js';
import { clipsOf, hashOf, readManifest, recordedNames, writeManifest } from './clips.js';
import { encodeClip } from './encode.js';
import { sayInPhrases } from './phrases.js';
import { pronounce } from './pronounce.js';
import { SETTINGS } from './settings.js';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    print: { type: 'boolean' },
    threads: { type: 'string', default: String(availableParallelism()) },
  },
});

function report(label, error) {
  console.error(`${label}: ${error.code === 'ENOENT' ? `${error.path} is missing` : error.message}`);
  process.exitCode = 1;
}

function scriptOf(source) {
  return clipsOf(source).flatMap(({ name, speak }) => {
    const label = `${source.id}/${name}`;
    try {
      const text = speak();
      const phonemes = pronounce(text);
      const hashes = { text: hashOf(text), sound: hashOf([phonemes, SETTINGS]) };
      return { label, folder: source.places.voice, name, text, phonemes, hashes };
    } catch (error) {
      report(label, error);
      return [];
    }
  });
}

/** Deletes what no question needs, and returns the clips to record. A new text that sounds the same keeps its clip. */
function takeStock(source) {
  const folder = source.places.voice;
  const needed = clipsOf(source).map(({ name }) => name);
  const recorded = recordedNames(folder);
  for (const name of recorded.filter((each) => !needed.includes(each))) rmSync(join(folder, name));

  const manifest = Object.fromEntries(
    Object.entries(readManifest(folder)).filter(([name]) => needed.includes(name) && recorded.includes(name)),
  );
  const pending = [];
  for (const clip of scriptOf(source)) {
    if (manifest[clip.name]?.sound === clip.hashes.sound) manifest[clip.name] = clip.hashes;
    else pending.push(clip);
  }
  mkdirSync(folder, { recursive: true });
  writeManifest(folder, manifest);
  return pending;
}

async function record(clips) {
  const { loadSynthesiser } = await import('./synthesiser.js').catch((cause) => {
    throw new Error('The voice’s packages did not load: run `npm ci --prefix scripts/voice`', { cause });
  });
  const synthesise = await loadSynthesiser(Number(options.threads));
  const start = Date.now();
  for (const [index, { label, folder, name, phonemes, hashes }] of clips.entries()) {
    try {
      encodeClip(await sayInPhrases(phonemes, synthesise), join(folder, name));
      // Noted after each clip, so that an interrupted run resumes where it stopped.
      writeManifest(folder, { ...readManifest(folder), [name]: hashes });
      const minutes = (((Date.now() - start) / (index + 1)) * (clips.length - index - 1)) / 60_000;
      console.log(`${index + 1}/${clips.length} ${label} (${Math.ceil(minutes)} min left)`);
    } catch (error) {
      report(label, error);
    }
  }
}

const sources = findChapters(positionals)
  .filter((id) => gradeOfChapter(id).hasAudio)
  .map((id) => readSoundChapter(id));

if (options.print) {
  for (const { label, text, phonemes } of sources.flatMap(scriptOf)) console.log([label, text, phonemes].join('\t'));
} else {
  const pending = sources.flatMap(takeStock);
  console.log(`clips to record: ${pending.length}`);
  if (pending.length) await record(pending);
}
