export { homeOf } from '../parties';
export { buildLetter } from './build';
export { addresseesOf, allLetterChoices, regionsOf } from './catalogue';
export { draftLetter, type LetterDraft, type LetterText } from './draft';
