export { checkAnswerKey } from './answer-key.js';
export { checkEqualities } from './equalities.js';
export { checkListing } from './listing.js';
