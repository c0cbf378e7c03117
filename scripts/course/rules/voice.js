import { clipsOf, hashOf, readManifest, recordedNames } from '../../voice/clips.js';

const REMEDY = 'run `npm run voice`';

function isCurrent({ name, speak }, manifest) {
  try {
    return manifest[name]?.text === hashOf(speak());
  } catch {
    // The text rules report a formula that cannot be said.
    return true;
  }
}

export function* clipsFollowTheirTexts(source) {
  const clips = clipsOf(source);
  const recorded = recordedNames(source.places.voice);
  const manifest = readManifest(source.places.voice);
  const problem = (item, cause) => ({ file: 'practice.yaml', item, cause: `${cause}: ${REMEDY}` });

  for (const clip of clips) {
    if (!recorded.includes(clip.name)) yield problem(clip.item, 'its clip is missing');
    else if (!isCurrent(clip, manifest)) yield problem(clip.item, 'its clip is older than its text');
  }
  for (const name of recorded) {
    if (!clips.some((clip) => clip.name === name)) yield problem(name, 'is the clip of no question');
  }
}
