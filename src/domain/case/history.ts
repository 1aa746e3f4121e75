import type { CaseEvent, ContactRole, Day, Evidence, LetterKind, SentLetter } from '../../types';
import { dayOf } from '../time/timestamps';

/** Oldest first, as the history is. */
export const sentLetters = (history: CaseEvent[], role?: ContactRole) =>
  history.filter(
    (event): event is SentLetter =>
      event.kind === 'letter' && (!role || event.contact.role === role),
  );

/** The latest reply since a letter from whoever it went to. */
export const replyTo = (letter: SentLetter, history: CaseEvent[]) =>
  history
    .slice(history.indexOf(letter))
    .filter(({ kind, contact }) => kind === 'replied' && contact.role === letter.contact.role)
    .at(-1);

/** The letter after the furthest that a contact has had. None follows the formal one. */
export function nextLetterTo(role: ContactRole, letters: LetterKind[], history: CaseEvent[]) {
  const sentStages = sentLetters(history, role).map(({ stage }) => stage);
  const own = letters.filter(letter => letter.role === role);
  return own.at(own.map(({ stage }) => sentStages.includes(stage)).lastIndexOf(true) + 1);
}

/** A letter's own day is left out, since its noise may have come before it. */
export const disturbancesAfter = (day: Day, { disturbances }: Pick<Evidence, 'disturbances'>) =>
  disturbances.filter(({ startedAt }) => dayOf(startedAt) > day);
