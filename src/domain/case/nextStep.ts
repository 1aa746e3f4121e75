import type { CaseEvent, ContactRole, Day, LetterKind, SentLetter } from '../../types';
import { shiftDay } from '../time/timestamps';
import { nextLetterTo, replyTo, sentLetters } from './history';

export interface CaseState {
  /** Oldest first. */
  history: CaseEvent[];
  /** Every letter that can be written where the resident lives. */
  letters: LetterKind[];
  route: ContactRole[];
  lastNoiseOn: Day | null;
  today: Day;
}

/** The most pressing first. */
const OUTCOMES = ['overdue', 'goesOn', 'waiting', 'quiet'] as const;

/** What came of a letter. */
export interface Outcome {
  kind: (typeof OUTCOMES)[number];
  sent: SentLetter;
  /** The last day to wait. */
  dueOn: Day;
  repliedOn: Day | null;
  /** What to write if it does not help. After a formal letter, only the last resort is left. */
  letter: LetterKind | undefined;
}

type NextStep = Outcome | { kind: 'begin'; letter: LetterKind };

/** The friendly note asks for no answer, so none is ever overdue. */
export const isNote = ({ contact, stage }: Pick<SentLetter, 'contact' | 'stage'>) =>
  contact.role === 'neighbour' && stage === 'first';

/** The letter to whoever comes after `role`. A formal one to the neighbour comes last of all. */
export function letterBeyond(role: ContactRole, { route, letters, history }: CaseState) {
  const later = route.slice(route.indexOf(role) + 1).filter(other => other !== 'neighbour');
  const hasHadFormal = !nextLetterTo('neighbour', letters, history);
  const toNeighbour = letters.filter(
    letter => letter.role === 'neighbour' && letter.stage === 'formal' && !hasHadFormal,
  );
  return [
    ...later.flatMap(other => nextLetterTo(other, letters, history) ?? []),
    ...(route.includes('neighbour') ? toNeighbour : []),
  ].at(0);
}

function outcomeOf(sent: SentLetter, state: CaseState): Outcome {
  const { history, letters, lastNoiseOn, today } = state;
  const { role } = sent.contact;
  const { waitDays } = letters.find(each => each.role === role && each.stage === sent.stage)!;
  // Nobody can keep a date that had passed when the letter was sent.
  const dueOn =
    sent.replyBy && sent.replyBy > sent.day ? sent.replyBy : shiftDay(sent.day, waitDays);
  const repliedOn = replyTo(sent, history)?.day ?? null;
  const letter = isNote(sent) ? letterBeyond(role, state) : nextLetterTo(role, letters, history);
  const facts = { sent, dueOn, repliedOn, letter };

  if (today <= dueOn) {
    return { ...facts, kind: 'waiting' };
  }
  if (!repliedOn && !isNote(sent)) {
    return { ...facts, kind: 'overdue' };
  }
  const goesOn = lastNoiseOn !== null && lastNoiseOn > (repliedOn ?? sent.day);
  return { ...facts, kind: goesOn ? 'goesOn' : 'quiet' };
}

/** The resident moves on from a letter by writing again, or to another once its time is up. */
const hasMovedOn = ({ sent, dueOn }: Outcome, later: SentLetter[]) =>
  later.some(({ contact, day }) => contact.role === sent.contact.role || day > dueOn);

/** The one thing to do next. */
export function nextStepOf(state: CaseState): NextStep {
  const { history, letters, route } = state;
  // A letter from before a move abroad may have gone to a body that does not exist here.
  const all = sentLetters(history).filter(({ contact }) =>
    letters.some(({ role }) => role === contact.role),
  );
  const weighty = all.every(isNote) ? all : all.filter(sent => !isNote(sent));
  const [pressing] = weighty
    .map(sent => outcomeOf(sent, state))
    .filter((outcome, index) => !hasMovedOn(outcome, weighty.slice(index + 1)))
    .reverse()
    .sort((a, b) => OUTCOMES.indexOf(a.kind) - OUTCOMES.indexOf(b.kind));
  return pressing ?? { kind: 'begin', letter: letters.find(({ role }) => role === route[0])! };
}
