import { groupedBy } from '../../domain/lists/grouping';
import { dayOf } from '../../domain/time/timestamps';
import type { CaseEvent, Day, Evidence, SentLetter } from '../../types';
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
  history.filter(
    (event): event is SentLetter =>
      event.kind === 'letter' && event.contact.role === recipient.role,
  );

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
  const { recipient, profile } = evidence;
  const alike = groupedBy(events, ({ kind, contact }) => `${kind} ${contact.role} ${contact.name}`);

  return sentences(
    Array.from(alike.values(), steps => {
      const [{ kind, contact }] = steps;
      const isNeighbour = contact.role === 'neighbour';
      const isReader =
        contact.role === recipient.role && (isNeighbour || contact.name === recipient.name);
      const forms = words.roles[partyOf(contact.role, profile.tenure)];
      const name = isNeighbour ? '' : inOneLine(contact.name);
      return fill((isReader ? words.you : words.other)[kind], {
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
  const earlierSteps = stepsText(history, evidence, terms, wording);
  const letters = earlierLettersOf(evidence);
  if (letters.length === 0) {
    return { earlierSteps, firstLetterDate: '', followUp: '', stepsSince: '', unanswered: '' };
  }

  const last = letters[letters.length - 1];
  const since = history.slice(history.indexOf(last) + 1);
  const reply = since
    .filter(({ kind, contact }) => kind === 'replied' && contact.role === recipient.role)
    .pop();
  const replyBy = last.replyBy && last.replyBy < dayOf(madeAt) ? locale.date(last.replyBy) : '';
  const silence = replyBy ? fill(words.overdue, { replyBy }) : words.notYet;
  const dates = daysOf(letters).map(locale.date);
  const others = since.filter(event => event !== reply);

  return {
    earlierSteps,
    firstLetterDate: dates[0],
    followUp: sentences([
      locale.plural(words.followUp, dates.length, { dates: locale.list(dates) }),
      reply ? fill(words.thanks, { date: locale.date(reply.day) }) : silence,
    ]),
    stepsSince: stepsText(others, evidence, terms, wording),
    unanswered: reply ? '' : fill(words.unanswered, { date: locale.date(last.datedOn), replyBy }),
  };
}
