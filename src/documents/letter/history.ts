import { replyTo, sentLetters } from '../../domain/case/history';
import { groupedBy } from '../../domain/lists/grouping';
import { dayOf } from '../../domain/time/timestamps';
import type { CaseEvent, Day, Evidence } from '../../types';
import { fill, type Values } from '../language/fill';
import { sentences } from '../paper/text';
import { inOneLine } from '../parties';
import { partyOf } from './ladder';
import type { Wording } from './wording';

const MAX_LISTED_DATES = 3;

/** A letter is cited by the date printed on it. */
const citedDayOf = (event: CaseEvent) => (event.kind === 'letter' ? event.datedOn : event.day);

const daysOf = (events: CaseEvent[]) => [...new Set(events.map(citedDayOf))].sort();

/** What has been sent to this letter's addressee, oldest first. */
export const earlierLettersOf = ({ history, recipient }: Evidence) =>
  sentLetters(history, recipient.role);

/** A landlord or an authority may have changed since, and the new one has had no letter. */
const isWithReader = ({ contact }: CaseEvent, { recipient }: Evidence) =>
  contact.role === recipient.role &&
  (contact.role === 'neighbour' || contact.name === recipient.name);

function datesText(days: Day[], { words: { history }, locale }: Wording) {
  if (days.length > MAX_LISTED_DATES) {
    const [from, to] = [days[0], days[days.length - 1]].map(locale.date);
    return fill(history.manyDates, { n: locale.whole(days.length), from, to });
  }
  const dates = days.map(day => fill(history.date, { date: locale.date(day) }));
  return fill(history.dates, { dates: locale.list(dates) });
}

/** One sentence for each kind of step with each party. The neighbour is never named to others. */
function stepsText(events: CaseEvent[], evidence: Evidence, terms: Values, wording: Wording) {
  const { history: words } = wording.words;
  const alike = groupedBy(events, ({ kind, contact }) => `${kind} ${contact.role} ${contact.name}`);

  return sentences(
    Array.from(alike.values(), steps => {
      const [{ kind, contact }] = steps;
      const forms = words.roles[partyOf(contact.role, evidence.profile.tenure)];
      const name = contact.role === 'neighbour' ? '' : inOneLine(contact.name);
      return fill((isWithReader(steps[0], evidence) ? words.you : words.other)[kind], {
        ...forms,
        name,
        nameOrRole: name || fill(forms.whom, terms),
        dates: datesText(daysOf(steps), wording),
      });
    }),
  );
}

/** The placeholders that tell of the case so far. Each is empty when there is nothing to tell. */
export function historyValuesOf(evidence: Evidence, terms: Values, wording: Wording) {
  const { recipient, madeAt } = evidence;
  // A neighbour does not learn from a letter who else the resident has complained to.
  const history = evidence.history.filter(
    ({ contact }) => recipient.role !== 'neighbour' || contact.role === 'neighbour',
  );
  const { locale } = wording;
  const { history: words } = wording.words;
  const tell = (events: CaseEvent[]) => stepsText(events, evidence, terms, wording);
  const earlierSteps = tell(history);
  const letters = earlierLettersOf(evidence);
  if (letters.length === 0) {
    return { earlierSteps, firstLetterDate: '', followUp: '', stepsSince: '', unanswered: '' };
  }

  const last = letters[letters.length - 1];
  const since = history.slice(history.indexOf(last) + 1);
  const reply = replyTo(last, history);
  const replyBy = last.replyBy && last.replyBy < dayOf(madeAt) ? locale.date(last.replyBy) : '';
  const silence = replyBy ? fill(words.overdue, { replyBy }) : words.notYet;
  const dates = daysOf(letters).map(locale.date);
  const acknowledge = (event: CaseEvent) =>
    isWithReader(event, evidence)
      ? fill(words.thanks, { date: locale.date(event.day) })
      : tell([event]);

  return {
    earlierSteps,
    firstLetterDate: dates[0],
    followUp: sentences([
      letters.every(letter => isWithReader(letter, evidence))
        ? locale.plural(words.followUp, dates.length, { dates: locale.list(dates) })
        : tell(letters),
      reply ? acknowledge(reply) : silence,
    ]),
    stepsSince: tell(since.filter(event => event !== reply)),
    unanswered: reply ? '' : fill(words.unanswered, { date: locale.date(last.datedOn), replyBy }),
  };
}
