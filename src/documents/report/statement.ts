import type { DiaryFigures } from '../../domain/diary/figures';
import type { BuildingDay } from '../../domain/hours/buildingDays';
import { buildingHoursOf } from '../../domain/hours/buildingHours';
import type { ReportEvidence } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { endsOf } from '../language/quietHoursText';
import { disturbancesWithAudio } from '../measurement';
import { type Block, paragraph } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { inline, sentences } from '../paper/text';
import { type DateRow, unmonitoredRowsOf } from './charts/dateRows';

/** A sentence names no more kinds, effects or witnesses than this. The diary has them all. */
const MAX_NAMED = 3;
const MIN_FOR_USUAL_HOURS = 3;

/** Every kind where a few names cover them all, or else those that outweigh all the rest. */
function kindsOf({ noiseTypes }: DiaryFigures, { words, list }: Locale) {
  const timeOf = (types: typeof noiseTypes) => types.reduce((sum, each) => sum + each.totalMs, 0);
  const named = noiseTypes
    .flatMap(each =>
      each.noiseType && each.noiseType !== 'other'
        ? { ...each, name: words.statement.kinds[each.noiseType] }
        : [],
    )
    .slice(0, MAX_NAMED);
  const names = list(named.map(({ name }) => name));
  const isAll = named.length === noiseTypes.length;
  return {
    allKinds: isAll ? names : '',
    mainKinds: !isAll && 2 * timeOf(named) > timeOf(noiseTypes) ? names : '',
  };
}

/** It takes in the daytime's disturbances, since the kinds that it names may be theirs. */
function openingSentence(figures: DiaryFigures, dates: string, locale: Locale) {
  const { statement: words } = locale.words;
  const byDay = figures.daytimeCount > 0 ? locale.plural(words.byDay, figures.daytimeCount) : '';
  return fill(words.opening, { dates, byDay, ...kindsOf(figures, locale) });
}

/** "12 of 14 nights". */
function datesText({ unit, dates, dateCount, datesDisturbed }: DiaryFigures, locale: Locale) {
  const words = locale.words.statement[unit];
  return dateCount === 1
    ? fill(words.only, { date: locale.date(dates.from) })
    : locale.plural(words.disturbed, datesDisturbed, { total: locale.whole(dateCount) });
}

function accountSentences({ unit, dateCount, effects, witnesses }: DiaryFigures, locale: Locale) {
  const { statement: words } = locale.words;
  const on = (count: number) => (dateCount > 1 ? locale.plural(words[unit].on, count) : '');
  const felt = effects
    .slice(0, MAX_NAMED)
    .map(each => fill(words.effects[each.effect], { dates: on(each.dateCount) }));
  const heard = witnesses
    .slice(0, MAX_NAMED)
    .map(each => fill(words.witness, { name: inline(each.name), dates: on(each.dateCount) }));
  return [
    felt.length > 0 && fill(words.effect, { effects: locale.list(felt) }),
    heard.length > 0 && locale.plural(words.witnesses, heard.length, { names: locale.list(heard) }),
  ];
}

/** Or "1 of 7 nights" would tell of six calm nights, when nothing is known of them. */
function unmonitoredSentence({ unit }: DiaryFigures, rows: DateRow[], { words, plural }: Locale) {
  const { length } = unmonitoredRowsOf(rows);
  return length > 0 && plural(words.statement[unit].unmonitored, length);
}

function recordingsSentence(evidence: ReportEvidence, { words, plural }: Locale) {
  if (evidence.recordings.length > 0) {
    return plural(words.statement.recordings, evidence.recordings.length);
  }
  const { length } = disturbancesWithAudio(evidence);
  return length > 0 && plural(words.statement.onRequest, length);
}

/** The case in a few plain sentences, in the resident's voice. */
export function statement(
  evidence: ReportEvidence,
  figures: DiaryFigures,
  rows: DateRow[],
  workDays: BuildingDay[],
  { locale, width }: Sheet,
): Block[] {
  const { statement: words, quoted } = locale.words;
  const { count, usualHours } = figures;
  const dates = datesText(figures, locale);
  const daysOutside = workDays.filter(({ outsideMs }) => outsideMs > 0).length;
  const text = sentences([
    openingSentence(figures, dates, locale),
    count >= MIN_FOR_USUAL_HOURS && usualHours && fill(words.usually, endsOf(usualHours, locale)),
    ...accountSentences(figures, locale),
    daysOutside > 0 &&
      buildingHoursOf(evidence.profile) &&
      locale.plural(words.outsideHours, daysOutside),
    unmonitoredSentence(figures, rows, locale),
    recordingsSentence(evidence, locale),
  ]);
  const household = inline(evidence.profile.householdEffect);
  const ownWords = household && fill(words.household, { text: fill(quoted, { text: household }) });
  return [
    paragraph(text, FONTS.lead, width, { gap: ownWords ? 3 : 7.5, emphasis: dates }),
    ...(ownWords ? [paragraph(ownWords, FONTS.body, width, { gap: 7.5 })] : []),
  ];
}
