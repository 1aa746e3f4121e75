import type {
  DateRange,
  Day,
  Disturbance,
  Effect,
  Evidence,
  MeasuredIncident,
  NoiseType,
  Period,
  QuietWindow,
  Session,
  Span,
} from '../../types';
import { type Hours, quietSpansOf } from '../hours/quietHours';
import { groupedBy } from '../lists/grouping';
import { epochSpanOf } from '../time/periods';
import { lengthOf, mergeSpans, shiftSpans, totalLength } from '../time/spans';
import { dayOf, nightOf, shiftDay, wallMsOf } from '../time/timestamps';
import { cutToRange, dayCountOf } from './coverage';
import { loudestOf } from './incidents';
import { usualHoursOf } from './usualHours';

type DiaryFacts = Pick<Evidence, 'range' | 'disturbances' | 'sessions' | 'quietHours'>;

/** Times count overlaps once, and only what lies in the range. */
export interface DiaryFigures {
  /** Nights, unless most of the noise came by day. A "date" below is one of these. */
  unit: 'night' | 'day';
  /** The dates spoken of. A night that the range cuts is one only if it holds noise. */
  dates: DateRange;
  dateCount: number;
  datesDisturbed: number;
  /** The earliest of those. */
  firstDisturbed: Day | null;
  /** In a diary of nights, the disturbances that came by day, and so count towards no night. */
  daytimeCount: number;
  count: number;
  recordedCount: number;
  writtenCount: number;
  /** From each disturbance's start to its end, pauses included. */
  totalMs: number;
  /** The recorded incidents alone, without the pauses between them. */
  recordedMs: number;
  /** The part of `totalMs` in quiet hours, and the disturbances that have a part in it. */
  quietMs: number;
  quietCount: number;
  /** Each type's own time, the longest first. */
  noiseTypes: { noiseType: NoiseType | null; totalMs: number }[];
  usualHours: Hours | null;
  /** The commonest first. */
  effects: { effect: Effect; dateCount: number }[];
  witnesses: { name: string; dateCount: number }[];
  longest: Disturbance | null;
  /** Null when nothing was measured. */
  loudest: MeasuredIncident | null;
  /** Of the loudest's own session. Null when there is nothing to compare it with. */
  backgroundDb: number | null;
}

/** A disturbance, with the part of it that lies in the range. */
interface Entry {
  disturbance: Disturbance;
  period: Period;
  /** The period in epoch time. */
  span: Span;
  night: Day;
}

export const NIGHT_HOURS: Hours = { start: '20:00', end: '07:00' };
/** Builders who come at six have begun their day early. */
const BUILDERS_NIGHT: Hours = { ...NIGHT_HOURS, end: '05:00' };

function isAtNight({ disturbance, period: { startedAt, endedAt }, night }: Entry) {
  const { start, end } = disturbance.noiseType === 'construction' ? BUILDERS_NIGHT : NIGHT_HOURS;
  return dayOf(startedAt) === night
    ? wallMsOf(endedAt) > wallMsOf(`${night}T${start}:00.000`)
    : startedAt < `${dayOf(startedAt)}T${end}`;
}

const timeOf = (entries: Entry[]) => totalLength(mergeSpans(entries.map(({ span }) => span)));

/** The time that the periods cover, with overlaps counted once. */
export const coveredMsOf = (periods: Period[]) => totalLength(mergeSpans(periods.map(epochSpanOf)));

function quietFigures(entries: Entry[], quietHours: QuietWindow[]) {
  const spans = entries.map(({ period, span }) =>
    shiftSpans(quietSpansOf(period, quietHours), span.startMs),
  );
  return {
    quietMs: totalLength(mergeSpans(spans.flat())),
    quietCount: spans.filter(own => own.length > 0).length,
  };
}

function dateFigures(entries: Entry[], range: DateRange) {
  const atNight = entries.filter(isAtNight);
  const isByNight = atNight.length * 2 >= entries.length;
  const dateOf = ({ period, night }: Entry) => (isByNight ? night : dayOf(period.startedAt));
  const counted = (isByNight ? atNight : entries).map(entry => ({
    disturbance: entry.disturbance,
    date: dateOf(entry),
  }));

  function datesWith<Value>(valuesOf: (disturbance: Disturbance) => Value[]) {
    const found = new Map<Value, Set<Day>>();
    for (const { disturbance, date } of counted) {
      valuesOf(disturbance).forEach(value =>
        found.set(value, (found.get(value) ?? new Set<Day>()).add(date)),
      );
    }
    return Array.from(found, ([value, { size }]) => [value, size] as const).sort(
      (a, b) => b[1] - a[1],
    );
  }

  const dates = counted
    .map(({ date }) => date)
    .reduce(
      ({ from, to }, date) => ({ from: date < from ? date : from, to: date > to ? date : to }),
      isByNight ? { ...range, to: shiftDay(range.to, -1) } : range,
    );
  return {
    unit: isByNight ? ('night' as const) : ('day' as const),
    dates,
    dateCount: dayCountOf(dates),
    datesDisturbed: new Set(counted.map(({ date }) => date)).size,
    firstDisturbed: counted[0]?.date ?? null,
    daytimeCount: entries.length - counted.length,
    effects: datesWith(each => each.effects).map(([effect, dateCount]) => ({ effect, dateCount })),
    witnesses: datesWith(each => each.witnesses).map(([name, dateCount]) => ({ name, dateCount })),
  };
}

const timeByType = (entries: Entry[]) =>
  Array.from(
    groupedBy(entries, ({ disturbance }) => disturbance.noiseType ?? '').values(),
    own => ({
      noiseType: own[0].disturbance.noiseType,
      totalMs: timeOf(own),
    }),
  ).sort((a, b) => b.totalMs - a.totalMs);

function backgroundOf(loudest: MeasuredIncident | null, sessions: Session[]) {
  const backgroundDb = sessions.find(({ id }) => id === loudest?.sessionId)?.backgroundDb;
  // Format 1 took the background from the noise itself, or from a blocked microphone.
  return loudest && backgroundDb && loudest.avgDb - backgroundDb >= 1 ? backgroundDb : null;
}

/** The figures that the screens, the report and the letters all give. */
export function figuresOf({ range, disturbances, sessions, quietHours }: DiaryFacts): DiaryFigures {
  const entries = disturbances.flatMap(disturbance => {
    const period = cutToRange(disturbance, range);
    return period
      ? { disturbance, period, span: epochSpanOf(period), night: nightOf(period.startedAt) }
      : [];
  });
  const lengths = entries.map(({ span }) => lengthOf(span));
  const recorded = disturbances.flatMap(each => (each.loudest ? each.incidents : []));
  const peaks = disturbances.flatMap(disturbance => disturbance.loudest ?? []);
  const loudest = loudestOf(peaks);
  return {
    ...dateFigures(entries, range),
    ...quietFigures(entries, quietHours),
    count: disturbances.length,
    recordedCount: peaks.length,
    writtenCount: disturbances.length - peaks.length,
    totalMs: timeOf(entries),
    recordedMs: coveredMsOf(recorded.flatMap(incident => cutToRange(incident, range) ?? [])),
    noiseTypes: timeByType(entries),
    usualHours: usualHoursOf(entries.map(({ period }) => period)),
    longest:
      entries[lengths.indexOf(lengths.reduce((a, b) => Math.max(a, b), 0))]?.disturbance ?? null,
    loudest,
    backgroundDb: backgroundOf(loudest, sessions),
  };
}
