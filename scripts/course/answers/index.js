export { checkAnswerKey, secondOpinions } from './answer-key.js';
export { checkEqualities } from './equalities.js';
export { checkListing } from './listing.js';
export { haveOneValue, numberOf } from './twins.js';
