import { readManifest } from '../../figures/chapter.js';
import { checkAnswerKey, checkEqualities, checkListing } from '../answers/index.js';
import { formulasOf, textsOf, versionsOf } from '../walk.js';

// What is put to the pupil may be false; what teaches may not.
const MAY_BE_FALSE = new Set(['prompt', 'choice', 'statement']);

export async function* answerKeysAreRight(source) {
  const figures = readManifest(source.places.figures);
  for (const { file, version } of versionsOf(source)) {
    const prompt = `${version.prompt}\n${figures[version.figure]?.alt ?? ''}`;
    const causes = await checkAnswerKey({ ...version, prompt, wrong: version.wrong.map(({ choice }) => choice) });
    yield* causes.map((cause) => ({ file, item: version.label, cause }));
  }
}

export async function* equalitiesAreTrue(source) {
  const seen = new Set();
  for (const { file, item, field, blocks } of textsOf(source)) {
    if (MAY_BE_FALSE.has(field)) continue;
    for (const latex of formulasOf(blocks)) {
      if (seen.has(latex)) continue;
      seen.add(latex);
      yield* (await checkEqualities(latex)).map((cause) => ({ file, item, cause }));
    }
  }
}

export async function* listingsPrintWhatIsStated(source) {
  for (const { file, item, field, blocks } of textsOf(source)) {
    for (const [index, { language, lines }] of blocks.entries()) {
      if (language !== 'python' || field === 'choice') continue;
      const output = blocks[index + 1]?.language === 'output' ? blocks[index + 1].lines.join('\n') : undefined;
      yield* (await checkListing(lines.join('\n'), output)).map((cause) => ({ file, item, cause }));
    }
  }
}
