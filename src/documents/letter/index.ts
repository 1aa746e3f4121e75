export { datelineNeedsTown, envelopeOf, homeOf } from '../parties';
export { buildLetter } from './build';
export { isFriendlyNote, lacksRegion, offersEnglish, regionsOf } from './catalogue';
export { draftLetter, type LetterDraft } from './draft';
export {
  addresseesOf,
  allLetterChoices,
  lastResortOf,
  letterNameOf,
  lettersOf,
  roleOf,
} from './ladder';
export type { PagePart } from './page';
