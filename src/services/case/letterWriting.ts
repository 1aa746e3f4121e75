import { draftLetter, isFriendlyNote, type LetterDraft, localeOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { dayOf } from '../../domain/time/timestamps';
import type {
  Draft,
  DraftKey,
  Evidence,
  LetterChoice,
  LetterKind,
  LetterText,
  Selection,
} from '../../types';
import type { Core } from '../core';
import { createEvidence } from '../paperwork/evidence';
import type { Exporting } from '../paperwork/exporting';
import { contactOf, type Contacts } from './contacts';
import { selectionFor } from './periods';

/** A letter as Earwitness would write it, with what it is made from. */
export interface FreshLetter extends LetterDraft {
  selection: Selection;
  evidence: Evidence;
  choice: LetterChoice;
}

/** The case must not speak of a date that the resident took out of the letter. */
function dateAskedFor({ replyBy, evidence, text: fresh }: FreshLetter, text: LetterText) {
  const printed = replyBy && localeOf(evidence.profile).date(replyBy);
  const isIn = (letter: LetterText) => !!printed && Object.values(letter).join().includes(printed);
  return isIn(fresh) && !isIn(text) ? null : replyBy;
}

export function createLetterWriting(core: Core, contacts: Contacts, exporting: Exporting) {
  const { database } = core;

  return {
    /** Null when there is nothing to write about. Without a selection, the case chooses the dates. */
    freshLetter(kind: LetterKind, selection = selectionFor(core, kind)): FreshLetter | null {
      const gathered = createEvidence(core).gather(selection);
      const { profile, incidents } = gathered;
      const choice = { ...placeOf(profile), addressee: kind.addressee, stage: kind.stage };
      const evidence = { ...gathered, recipient: contactOf(database, profile, kind.role) };
      return incidents.length > 0 || isFriendlyNote(choice)
        ? { ...draftLetter(evidence, choice), selection, evidence, choice }
        : null;
    },

    saveDraft: (key: DraftKey, draft: Draft) =>
      database.unannounced(() => database.drafts.save(key, draft)),

    discardDraft: database.drafts.remove,

    /** Saves the letter to Exports, where it waits for the resident to say that it was sent. */
    async make(letter: FreshLetter, text: LetterText) {
      const { evidence, choice } = letter;
      const made = await exporting.makeLetter(evidence, choice, text);
      if (made) {
        database.unsentLetters.insert({
          id: made.id,
          fileUri: made.fileUri,
          incidentCount: isFriendlyNote(choice) ? 0 : evidence.incidents.length,
          contact: evidence.recipient,
          stage: choice.stage,
          datedOn: dayOf(evidence.madeAt),
          replyBy: dateAskedFor(letter, text),
        });
        contacts.turnTo(evidence.recipient.role);
      }
      return made;
    },
  };
}
