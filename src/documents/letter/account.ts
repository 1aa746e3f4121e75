import { patternOf } from '../../domain/diary/pattern';
import { quietMsOf, uniformHours } from '../../domain/hours/quietHours';
import { groupedBy } from '../../domain/lists/grouping';
import { highest } from '../../domain/lists/picking';
import { durationOf } from '../../domain/time/periods';
import { nightOf } from '../../domain/time/timestamps';
import type { Disturbance, NoiseType, Timestamp } from '../../types';
import { durationText } from '../language/durationText';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { clockText } from '../language/quietHoursText';
import { disturbancesWithAudio } from '../measurement';
import { joinedBy, sentences } from '../paper/text';
import { inOneLine } from '../parties';
import { buildingWorkOf } from './buildingWork';
import type { Diary } from './impact';
import { asSentence, type Wording } from './wording';

const MAX_KINDS = 3;
const MAX_EXAMPLES = 2;

const momentOf = (at: Timestamp, { date, time }: Locale) => ({ date: date(at), time: time(at) });

/** The first few that the resident named. "Other" says nothing. */
export const kindsOf = (types: (NoiseType | null)[], { words, locale }: Wording) =>
  locale.list(
    [...new Set(types)]
      .flatMap(type => (type && type !== 'other' ? words.account.kindNames[type] : []))
      .slice(0, MAX_KINDS),
  );

export const kindsHeardIn = ({ figures }: Diary, wording: Wording) =>
  kindsOf(
    figures.noiseTypes.map(({ noiseType }) => noiseType),
    wording,
  );

const namesEveryKind = ({ figures: { noiseTypes } }: Diary) =>
  noiseTypes.length <= MAX_KINDS &&
  noiseTypes.every(({ noiseType }) => noiseType && noiseType !== 'other');

/** "between 23:00 and 07:00". Empty when the quiet hours vary, or no noise fell in them. */
export function quietHoursOf({ figures, quietHours }: Diary, { words, locale }: Wording) {
  const hours = uniformHours(quietHours);
  return figures.quietCount > 0 && hours && hours.start !== hours.end
    ? fill(words.account.hours, {
        start: clockText(hours.start, locale),
        end: clockText(hours.end, locale),
      })
    : '';
}

/** For the friendly note: the longest noise of each of the latest nights. */
export function examplesOf({ disturbances }: Diary, { words, locale }: Wording) {
  const theirs = disturbances.filter(({ noiseType }) => noiseType !== 'traffic');
  const moments = Array.from(groupedBy(theirs, ({ startedAt }) => nightOf(startedAt)).values())
    .slice(-MAX_EXAMPLES)
    .map(night => highest(night, durationOf))
    .map(({ startedAt }) => fill(words.account.moment, momentOf(startedAt, locale)));
  const { everyMoment, someMoments } = words.account;
  const sentence = moments.length < theirs.length ? someMoments : everyMoment;
  return moments.length > 0 ? fill(sentence, { moments: locale.list(moments) }) : '';
}

/** "56 of them between 23:00 and 07:00", with "at least partly" where one crosses those hours' edge. */
function quietCountText(diary: Diary, wording: Wording) {
  const { account: words } = wording.words;
  const { count, quietCount } = diary.figures;
  if (quietCount === 0) {
    return '';
  }
  const hours = quietHoursOf(diary, wording) || words.listedHours;
  const isPartly = diary.disturbances.some(each => {
    const quietMs = quietMsOf(each, diary.quietHours);
    return quietMs > 0 && quietMs < durationOf(each);
  });
  const quietHours = isPartly ? fill(words.partly, { quietHours: hours }) : hours;
  return quietCount === count
    ? fill(words.allQuiet, { quietHours })
    : wording.locale.plural(words.someQuiet, quietCount, { quietHours });
}

function countSentence(diary: Diary, quiet: string, { words: { account }, locale }: Wording) {
  const { count } = diary.figures;
  const { length: incidentCount } = diary.incidents;
  const incidents = locale.plural(account.incidents, incidentCount, {
    incidentCount: locale.whole(incidentCount),
  });
  return locale.plural(account.count, count, {
    incidents: incidentCount > count ? incidents : '',
    quiet,
  });
}

/** How long it went on, in words that never let noise with pauses pass as continuous. */
function courseOf(disturbance: Disturbance, { words, locale }: Wording) {
  const pattern = patternOf(disturbance);
  const length = durationText(durationOf(disturbance), locale);
  const loud = 'loudMs' in pattern ? durationText(pattern.loudMs, locale) : length;
  const kind = pattern.kind === 'bursts' && loud === length ? 'onAndOff' : pattern.kind;
  const times = 'times' in pattern ? locale.whole(pattern.times) : '';
  return fill(words.account.course[kind], { length, loud, times });
}

function longestSentence({ figures: { longest, count }, disturbances }: Diary, wording: Wording) {
  const { account: words } = wording.words;
  if (!longest) {
    return '';
  }
  const moment = momentOf(longest.startedAt, wording.locale);
  // A tap on "Log this now" shows that there was noise, but not when it began or how long it lasted.
  if (longest.incidents.every(({ origin }) => origin === 'markedByHand')) {
    return count === 1 ? fill(words.noticed, moment) : '';
  }
  return fill(count === 1 ? words.single : words.longest, {
    ...moment,
    course: courseOf(longest, wording),
    number: String(disturbances.indexOf(longest) + 1),
  });
}

function loudestSentence({ figures, disturbances }: Diary, { words, locale }: Wording) {
  const { loudest, backgroundDb, count } = figures;
  if (!loudest) {
    return '';
  }
  const level = locale.level(loudest.peakDb, loudest.weighting);
  const number = disturbances.findIndex(each => each.loudest === loudest) + 1;
  return fill(words.account.loudest, {
    peak: loudest.clipped ? fill(words.account.atLeast, { level }) : level,
    background: backgroundDb === null ? '' : locale.level(backgroundDb, loudest.weighting),
    number: count === 1 ? '' : String(number),
    date: locale.date(loudest.startedAt),
  });
}

/** The diary in a few sentences. It speaks of levels and recordings only where there are some. */
export function accountOf(diary: Diary, wording: Wording) {
  const { account: words } = wording.words;
  const { figures, profile } = diary;
  if (figures.count === 0) {
    return '';
  }
  const kinds = kindsHeardIn(diary, wording);
  const sourceDescription = asSentence(inOneLine(profile.sourceDescription));
  const building = buildingWorkOf(diary, wording);
  const quiet = building?.givesHours ? '' : quietCountText(diary, wording);

  const what = sentences([
    kinds && fill(namesEveryKind(diary) ? words.allKinds : words.someKinds, { kinds }),
    sourceDescription && fill(words.source, { sourceDescription }),
    building?.text,
  ]);
  const howMuch = sentences([
    countSentence(diary, quiet, wording),
    longestSentence(diary, wording),
    loudestSentence(diary, wording),
    figures.witnesses.length > 0 && words.witness,
    disturbancesWithAudio(diary).length > 0 && words.recordings,
  ]);
  return joinedBy(building ? '\n\n' : ' ', [what, howMuch]);
}
