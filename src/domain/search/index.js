import MiniSearch from 'minisearch';
import { findGrade } from '../../config/course.js';
import { TOOL_KEYWORDS } from './toolKeywords.js';
import { termOf, wordsOf } from './words.js';

/** @typedef {{ id: string, title: string, chapter?: object, section?: object }} Finding A chapter, a section or a tool. */

const BOOST = { title: 3, keywords: 3, stressed: 1, place: 0.5 };
const slips = (term) => (term.length > 4 ? 2 : term.length === 4 ? 1 : false);

// From the strictest reading of a query to the most forgiving. The first that finds something is kept.
const READINGS = [{ combineWith: 'AND' }, { combineWith: 'AND', fuzzy: slips }, { combineWith: 'OR' }];

function entriesOf(chapter, terms) {
  const grade = `${chapter.gradeCode} ${findGrade(chapter.gradeCode).label}`;
  const place = `${chapter.title} ${grade}`;
  return [
    { id: chapter.id, title: chapter.title, place: grade, chapter },
    ...chapter.sections.map((section) => ({ ...section, ...terms[section.id], place, chapter, section })),
  ];
}

/**
 * Indexes the catalogue's `chapters`, their sections' `terms` (`{ keywords, stressed }` by id) and the tools. Resolves to
 * the function that gives the `Finding`s for a query, best first.
 */
export async function createSearch({ chapters, terms, toolNames }) {
  const entries = [
    ...chapters.flatMap((chapter) => entriesOf(chapter, terms)),
    ...Object.entries(TOOL_KEYWORDS).map(([id, keywords]) => ({ id, title: toolNames[id], keywords })),
  ];
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const index = new MiniSearch({
    fields: Object.keys(BOOST),
    tokenize: wordsOf,
    processTerm: termOf,
    searchOptions: {
      boost: BOOST,
      boostDocument: (id) => (byId.get(id).section ? 1 : 2),
      prefix: (term) => term.length > 2,
      filter: ({ match }) => Object.values(match).some((fields) => fields.some((field) => field !== 'place')),
    },
  });
  await index.addAllAsync(entries, { chunkSize: 200 });

  return (query) => {
    for (const reading of READINGS) {
      const found = index.search(query, reading);
      if (found.length) return found.map(({ id }) => byId.get(id));
    }
    return [];
  };
}
