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
import { gatherEvidence } from '../paperwork/evidence';
import type { Exporting } from '../paperwork/exporting';
import { contactOf, type Contacts } from './contacts';
import { selectionFor } from './periods';

/** A letter as Earwitness would write it, with what it is made from. */
export interface FreshLetter extends LetterDraft {
  kind: LetterKind;
  selection: Selection;
  evidence: Evidence;
  choice: LetterChoice;
}

/** Holds the name's place on screen. No letter is exported without one. */
const NAME_TO_COME = '…';

/** The case must not speak of a date that the resident took out of the letter. */
function dateAskedFor({ replyBy, evidence, text: fresh }: FreshLetter, text: LetterText) {
  const printed = replyBy && localeOf(evidence.profile).date(replyBy);
  const isIn = (letter: LetterText) => !!printed && Object.values(letter).join().includes(printed);
  return isIn(fresh) && !isIn(text) ? null : replyBy;
}

export function createLetterWriting(core: Core, contacts: Contacts, exporting: Exporting) {
  const { database } = core;

  /** Null with nothing to write about. Without a selection, the case chooses the dates. */
  async function freshLetter(
    kind: LetterKind,
    selection = selectionFor(core, kind),
  ): Promise<FreshLetter | null> {
    const gathered = await gatherEvidence(core, selection);
    const { profile, incidents } = gathered;
    const choice = { ...placeOf(profile), addressee: kind.addressee, stage: kind.stage };
    if (incidents.length === 0 && !isFriendlyNote(choice)) {
      return null;
    }
    const recipient = contactOf(database, profile, kind.role);
    const shown = { ...recipient, name: recipient.name || NAME_TO_COME };
    const draft = draftLetter({ ...gathered, recipient: shown }, choice);
    return { ...draft, kind, choice, selection, evidence: { ...gathered, recipient } };
  }

  return {
    freshLetter,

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
