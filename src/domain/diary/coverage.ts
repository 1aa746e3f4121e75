import type { DateRange, Period, Span } from '../../types';
import { clockPartsOf, timeWithin } from '../time/periods';
import { DAY_MS, dayOf, offsetMsOf, wallMsOf } from '../time/timestamps';

export const dayCountOf = ({ from, to }: DateRange) => (wallMsOf(to) - wallMsOf(from)) / DAY_MS + 1;

/** A period as the wall clock showed it: one span, or two when the clocks changed. */
export const wallSpansOf = (period: Period) =>
  clockPartsOf(period).map(({ startMs, endMs, offsetMs, wallOriginMs }) => ({
    startMs: wallOriginMs + startMs,
    endMs: wallOriginMs + endMs,
    offsetMs,
  }));

/** The part of a period between the range's first and last midnight, counted from its start. */
export function spanInRange(period: Period, { from, to }: DateRange): Span | null {
  const parts = clockPartsOf(period)
    .map(({ startMs, endMs, wallOriginMs }) => ({
      startMs: Math.max(startMs, wallMsOf(from) - wallOriginMs),
      endMs: Math.min(endMs, wallMsOf(to) + DAY_MS - wallOriginMs),
    }))
    .filter(({ startMs, endMs }) => endMs > startMs);
  return parts.length > 0 ? { ...parts[0], endMs: parts[parts.length - 1].endMs } : null;
}

/** Null when none of the period lies in the range. */
export function cutToRange(period: Period, range: DateRange): Period | null {
  if (dayOf(period.startedAt) >= range.from && dayOf(period.endedAt) <= range.to) {
    return period;
  }
  const span = spanInRange(period, range);
  if (!span) {
    return null;
  }
  const [startedAt, endedAt] = [timeWithin(period, span.startMs), timeWithin(period, span.endMs)];
  const hasChange = offsetMsOf(startedAt) !== offsetMsOf(endedAt);
  return { startedAt, endedAt, clockChangedAt: hasChange ? period.clockChangedAt : null };
}
