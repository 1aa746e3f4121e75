import { dayOf, shiftDay } from '../../domain/time/timestamps';
import type { Evidence, LetterChoice } from '../../types';
import { fill } from '../language/fill';
import { type Locale, localeOf } from '../language/locale';
import { partiesOf } from '../parties';
import { lookUp } from './catalogue';
import { legalBasisOf } from './legalBasis';
import { narrativeOf } from './narrative';

/** What the resident may edit. The incident table has its place between opening and closing. */
export interface LetterText {
  subject: string;
  opening: string;
  closing: string;
}

export interface LetterDraft {
  text: LetterText;
  /** The paragraph that stands for the enclosed table, with the disclaimer. It cannot be edited. */
  reference: string;
  /** In English, for the resident. It is not printed. */
  legalBasis: { title: string; caveat: string };
}

const CUSTOMARY_REPLY_DAYS = 14;

function dateRangeOf({ incidents }: Evidence, { words, date }: Locale) {
  const [from, to] = [incidents[0], incidents[incidents.length - 1]].map(({ startedAt }) =>
    date(startedAt),
  );
  return from === to
    ? fill(words.letter.onDay, { day: from })
    : fill(words.letter.between, { from, to });
}

export function draftLetter(evidence: Evidence, choice: LetterChoice): LetterDraft {
  const { incidents, madeAt, profile } = evidence;
  const locale = localeOf(choice.country);
  const { template, region } = lookUp(choice);
  const { text: legalBasisText, ...legalBasis } = legalBasisOf(choice, incidents);
  const values = {
    ...partiesOf(profile, choice.country, ', '),
    dateRange: dateRangeOf(evidence, locale),
    incidentCount: locale.plural(locale.words.letter.count, incidents.length),
    incidentNoun: locale.plural(locale.words.letter.incidentNoun, incidents.length),
    summary: narrativeOf(evidence, locale),
    legalBasisText,
    today: locale.date(madeAt),
    replyDate: locale.date(shiftDay(dayOf(madeAt), region?.replyDays ?? CUSTOMARY_REPLY_DAYS)),
  };
  const [opening, closing] = template.body
    .join('\n\n')
    .split('{incidentTable}')
    .map(part => fill(part, values).trim());

  return {
    text: { subject: fill(template.subject, values), opening, closing },
    reference: locale.words.letter.reference,
    legalBasis,
  };
}
