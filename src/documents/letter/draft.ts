import { disturbancesAfter } from '../../domain/case/history';
import { figuresOf } from '../../domain/diary/figures';
import { dayOf, shiftDay } from '../../domain/time/timestamps';
import type { Caution, Day, Evidence, LetterChoice, LetterText, Profile } from '../../types';
import { fill, type Values } from '../language/fill';
import { inOneLine, partyValuesOf } from '../parties';
import { accountOf, examplesOf, kindsHeardIn, quietHoursOf } from './account';
import { type FoundLetter, isFriendlyNote, lookUp, placedAt } from './catalogue';
import { earlierLettersOf, historyValuesOf } from './history';
import { dateRangeOf, type Diary, effectOf, homeWordsOf, impactOf } from './impact';
import { legalBasisOf } from './legalBasis';
import { pageOf, type PagePart } from './page';
import { cautionOf, remarksOf, type Wording, wordingOf } from './wording';

export interface LetterDraft {
  text: LetterText;
  page: PagePart[];
  /** The date by which the text asks for an answer. The friendly note asks for none. */
  replyBy: Day | null;
  /** In English, for the resident. The title is empty when the letter has no legal paragraph. */
  legalBasis: { title: string };
  cautions: Caution[];
}

/** An abbreviation's own full stop also ends the sentence: "2027 r.", "11:30 p.m.", "14 Elm St.". */
const DOUBLED_STOP = /([^.])\.\.(?!\.)/g;

/** Fills each paragraph, and closes the gaps that empty placeholders leave. */
const written = (paragraphs: string[], values: Values) =>
  paragraphs
    .map(each => fill(each, values).replace(/ {2,}/g, ' ').replace(DOUBLED_STOP, '$1.').trim())
    .filter(Boolean)
    .join('\n\n');

function reachOf(profile: Profile, { words: { reach } }: Wording) {
  const [phone, email] = [profile.phone, profile.email].map(inOneLine);
  const sentence = phone && email ? reach.both : (phone && reach.phone) || (email && reach.email);
  return fill(sentence, { phone, email });
}

const diaryValuesOf = (diary: Diary, lastLetterDay: Day | undefined, wording: Wording) => ({
  dateRange: dateRangeOf(diary, wording),
  incidentCount: wording.locale.whole(diary.incidents.length),
  home: homeWordsOf(diary, wording),
  impact: impactOf(diary, lastLetterDay, wording),
  effect: effectOf(diary, wording),
  account: accountOf(diary, wording),
  kinds: kindsHeardIn(diary, wording),
  examples: examplesOf(diary, wording),
  quietHours: quietHoursOf(diary, wording),
  repeatedly: diary.figures.count > 1 ? wording.words.impact.repeatedly : '',
});

function risksOf({ template }: FoundLetter, { disturbances }: Evidence, wording: Wording) {
  const tips = disturbances.flatMap(
    ({ noiseType }) => (noiseType && template.tips?.[noiseType]) ?? [],
  );
  return Array.from(new Set([...template.risks, ...tips]), key =>
    cautionOf(wording, ({ words }) => words.cautions[key]),
  );
}

/** What a reminder or formal letter would rest on, but the case does not show. */
function gapsOf(lastLetterDay: Day | undefined, evidence: Evidence, wording: Wording) {
  return lastLetterDay
    ? remarksOf(wording, disturbancesAfter(lastLetterDay, evidence).length === 0 && 'nothingSince')
    : remarksOf(wording, 'noEarlierLetter');
}

export function draftLetter(evidence: Evidence, choice: LetterChoice): LetterDraft {
  const diary = { ...placedAt(choice, evidence), figures: figuresOf(evidence) };
  const { profile } = diary;
  const found = lookUp(choice, profile);
  const { template, terms } = found;
  const wording = wordingOf(profile);
  const basis = legalBasisOf(found, diary, wording);
  const { citation = '', topic = '', duty = '', remedy = '', forum = '' } = basis.law ?? {};
  const replyBy = shiftDay(dayOf(evidence.madeAt), template.waitDays);
  const isFollowUp = choice.stage !== 'first';
  const lastLetterDay = isFollowUp ? earlierLettersOf(evidence).pop()?.datedOn : undefined;

  const facts = {
    ...terms,
    ...{ citation, topic, duty, remedy, forum },
    ...partyValuesOf(profile, evidence.recipient),
    ...diaryValuesOf(diary, lastLetterDay, wording),
    ...historyValuesOf(diary, terms, wording),
    reach: reachOf(profile, wording),
    today: wording.locale.date(evidence.madeAt),
    replyDate: wording.locale.date(replyBy),
  };
  const values = { ...facts, legalBasisText: fill(basis.text, facts) };
  const { body } = template;
  const tableAt = [...body, '{incidentTable}'].indexOf('{incidentTable}');
  const cautions = [
    ...(isFollowUp ? gapsOf(lastLetterDay, evidence, wording) : []),
    ...basis.cautions,
    ...risksOf(found, evidence, wording),
  ];

  return {
    text: {
      subject: written([template.subject], values),
      salutation: written([template.salutation], values),
      opening: written(body.slice(0, tableAt), values),
      closing: written(body.slice(tableAt + 1), values),
      signOff: template.signOff,
      postscript: '',
    },
    page: pageOf(diary, choice),
    replyBy: isFriendlyNote(choice) ? null : replyBy,
    legalBasis: { title: basis.title },
    cautions,
  };
}
