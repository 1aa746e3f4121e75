import type { ContactRole } from './case';
import type { Country, UsAddressee } from './profile';

export type Addressee = 'neighbour' | 'landlord' | 'authority' | 'animals' | UsAddressee;

/** To the neighbour, the first letter is the friendly note. */
export type LetterStage = 'first' | 'reminder' | 'formal';

export interface Place {
  country: Country;
  /** An ISO 3166-2 code without the country: `TX`, `NIR`. */
  region: string | null;
}

/** Picks a letter template. */
export interface LetterChoice extends Place {
  addressee: Addressee;
  stage: LetterStage;
}

/** A letter that can be written, described in English for the resident. */
export interface LetterKind {
  addressee: Addressee;
  stage: LetterStage;
  role: ContactRole;
  /** What the contact is called in this place: Council, Ordnungsamt. */
  roleLabel: string;
  label: string;
  purpose: string;
  /** How long to wait after it before the next step. */
  waitDays: number;
  risks: string[];
}

/** What the resident may edit. Each part has its own place on the page, whatever is typed in it. */
export interface LetterText {
  subject: string;
  salutation: string;
  /** The paragraphs before the reference to the enclosed diary. */
  opening: string;
  closing: string;
  signOff: string;
  /** Prints under the signature. */
  postscript: string;
}

/** Advice for the resident. It is never printed. */
export interface Caution {
  english: string;
  /** In the letter's language; null when that is English. */
  translated: string | null;
}
