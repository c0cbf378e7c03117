import { checkAnswerKey, checkEqualities, checkListing } from '../answers/index.js';
import { formulasOf, questionsOf, textsOf } from '../walk.js';

// What is put to the pupil may be false; what teaches may not.
const MAY_BE_FALSE = new Set(['prompt', 'choice', 'statement']);

export async function* answerKeysAreRight(source) {
  for (const { file, question } of questionsOf(source)) {
    const causes = await checkAnswerKey({ ...question, wrong: question.wrong.map(({ choice }) => choice) });
    yield* causes.map((cause) => ({ file, item: question.id, cause }));
  }
}

export async function* equalitiesAreTrue(source) {
  for (const { file, item, field, blocks } of textsOf(source)) {
    if (MAY_BE_FALSE.has(field)) continue;
    for (const latex of formulasOf(blocks)) {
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
