import { disturbancesAfter } from '../../domain/case/history';
import { type DiaryFigures, figuresOf } from '../../domain/diary/figures';
import { shiftDay } from '../../domain/time/timestamps';
import type { Day, Evidence } from '../../types';
import { fill } from '../language/fill';
import { linesOf, sentences } from '../paper/text';
import { asSentence, type Wording } from './wording';

/** What a letter tells of: the evidence, and the figures worked out from it. */
export type Diary = Evidence & { figures: DiaryFigures };

/** The home, as rented or owned where the resident has said which. */
export const homeWordsOf = ({ profile }: Diary, { words }: Wording) =>
  words.impact.home[profile.tenure ?? 'unknown'];

/** With its preposition: "between … and …". */
export function dateRangeOf({ disturbances, figures }: Diary, { words, locale }: Wording) {
  return figures.firstDisturbed
    ? fill(words.impact.between, {
        from: locale.date(figures.firstDisturbed),
        to: locale.date(disturbances[disturbances.length - 1].startedAt),
      })
    : '';
}

export function effectOf({ figures }: Diary, { words, locale }: Wording) {
  const effects = locale.list(figures.effects.map(({ effect }) => words.impact.effects[effect]));
  return effects && fill(words.impact.effect, { effects });
}

function sinceSentence(day: Day, diary: Diary, { words, locale }: Wording) {
  const { sinceLetter } = words.impact;
  const { unit, count, datesDisturbed } = figuresOf({
    ...diary,
    disturbances: disturbancesAfter(day, diary),
  });
  if (count === diary.figures.count) {
    return sinceLetter.all;
  }
  return (
    count > 0 && unit === diary.figures.unit && locale.plural(sinceLetter[unit], datesDisturbed)
  );
}

/** What a letter leads with: the nights disturbed, and what that did to the household. */
export function impactOf(diary: Diary, lastLetterDay: Day | undefined, wording: Wording) {
  const { figures, profile } = diary;
  const { locale } = wording;
  const { impact: words } = wording.words;
  const firstDate = figures.firstDisturbed;
  if (!firstDate) {
    return '';
  }
  const { noiseSince } = profile;

  return sentences([
    locale.plural(words[figures.unit], figures.datesDisturbed, {
      home: homeWordsOf(diary, wording),
      date: locale.date(firstDate),
      nextDate: locale.date(shiftDay(firstDate, 1)),
      dateRange: dateRangeOf(diary, wording),
    }),
    lastLetterDay && sinceSentence(lastLetterDay, diary, wording),
    figures.daytimeCount > 0 && words.alsoByDay,
    effectOf(diary, wording),
    asSentence(linesOf(profile.householdEffect).join(' ')),
    noiseSince &&
      noiseSince < firstDate &&
      locale.month(noiseSince) !== locale.month(firstDate) &&
      fill(words.began, { month: locale.month(noiseSince) }),
  ]);
}
