export { buildCsv } from './csv';
export { buildLetter, MAX_LETTER_ROWS } from './letter/build';
export { addresseesOf, allLetterChoices, regionsOf } from './letter/catalogue';
export { draftLetter, type LetterDraft, type LetterText } from './letter/draft';
export { homeOf } from './parties';
export { buildReport } from './report/build';
export { reportBucketMs } from './report/graphedSessions';
export { totalsOf } from './summary';
