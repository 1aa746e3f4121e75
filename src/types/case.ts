import type { LetterStage, LetterText } from './letters';
import type { Language } from './profile';
import type { Day } from './time';

/** Only the US has letters to an association as well as to a landlord. */
export type ContactRole = 'neighbour' | 'landlord' | 'association' | 'authority' | 'animals';

export interface Contact {
  role: ContactRole;
  name: string;
  address: string;
  /** Their own number for the case. */
  reference: string;
}

export type Delivery = 'email' | 'post' | 'recordedPost' | 'hand' | 'online';

interface EventFacts {
  id: string;
  day: Day;
  /** As they were on that day. */
  contact: Contact;
  note: string;
}

/** A letter that the resident has said was sent. */
export interface SentLetter extends EventFacts {
  kind: 'letter';
  stage: LetterStage;
  delivery: Delivery;
  /** The date printed on it, which is how a later letter cites it. */
  datedOn: Day;
  replyBy: Day | null;
}

export interface Exchange extends EventFacts {
  kind: 'spoke' | 'called' | 'visited' | 'replied';
}

export type CaseEvent = SentLetter | Exchange;

/** What the case keeps of a letter that Earwitness made. */
export interface LetterCopy {
  /** Relative to the app's folder. */
  fileUri: string;
  incidentCount: number;
}

/** An event as the case's timeline has it. */
export type FiledEvent = CaseEvent & { copy?: LetterCopy };

/** An exported letter that the resident has not yet said was sent. Its id is its export's. */
export type UnsentLetter = Pick<SentLetter, 'id' | 'contact' | 'stage' | 'datedOn' | 'replyBy'> &
  LetterCopy;

export interface CaseMarks {
  resolvedOn: Day | null;
  /** The letter whose overdue reply the Meter no longer mentions. */
  dismissedLetterId: string | null;
}

/** Which letter, and to whom. */
export interface LetterKey {
  role: ContactRole;
  stage: LetterStage;
}

export type DraftKey = LetterKey & { language: Language };

export interface Draft {
  /** The text that the resident began from. What differs from it is their own. */
  original: LetterText;
  edited: LetterText;
}
