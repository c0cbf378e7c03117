import { createSearch } from '../domain/search/index';
import terms from './generated/searchTerms.json';

/** The catalogue is passed in: imported from here, it would be shared by two lazy files, and so load at start. */
export const openSearch = (chapters, toolNames) => createSearch({ chapters, terms, toolNames });
