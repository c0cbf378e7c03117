import { parseMarkup, spansOf } from '../../src/domain/text/markup.js';

const boldWords = (text) =>
  spansOf(parseMarkup(text)).flatMap(({ kind, bold, value }) => (bold && kind === 'text' ? value : []));

/** What finds each section of a chapter besides its title: its keywords, and the words that its body stresses. */
export const searchTermsOf = ({ id: chapterId, lesson }) =>
  Object.fromEntries(
    lesson.map(({ id, keywords, body }) => [
      `${chapterId}.lesson.${id}`,
      { keywords: keywords.join(' '), stressed: boldWords(body).join(' ') },
    ]),
  );
