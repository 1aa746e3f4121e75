export type { LetterText } from '../../types';
export { datelineNeedsTown, envelopeOf, homeOf } from '../parties';
export { buildLetter } from './build';
export { isFriendlyNote, regionsOf } from './catalogue';
export { draftLetter, type LetterDraft } from './draft';
export {
  addresseesOf,
  allLetterChoices,
  lastResortOf,
  type LetterKind,
  letterNameOf,
  lettersOf,
  roleOf,
} from './ladder';
export type { PagePart } from './page';
