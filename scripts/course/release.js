import { findChapters } from './paths.js';
import { readSoundChapter } from './readChapter.js';
import { release } from './released.js';

release(findChapters(process.argv.slice(2)).map((id) => readSoundChapter(id)));
