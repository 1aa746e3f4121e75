import type { DateRange, Period, Span } from '../../types';
import { clockPartsOf, timeWithin } from '../time/periods';
import { DAY_MS, dayOf, epochMsOf, offsetMsOf, wallMsOf } from '../time/timestamps';

export const dayCountOf = ({ from, to }: DateRange) => (wallMsOf(to) - wallMsOf(from)) / DAY_MS + 1;

/** A period as the wall clock showed it: one span, or two when the clocks changed. */
export function wallSpansOf(period: Period) {
  const origin = epochMsOf(period.startedAt);
  return clockPartsOf(period).map(({ startMs, endMs, offsetMs }) => ({
    startMs: origin + offsetMs + startMs,
    endMs: origin + offsetMs + endMs,
    offsetMs,
  }));
}

/** The part of a period between the range's first and last midnight, counted from its start. */
export function spanInRange(period: Period, { from, to }: DateRange): Span | null {
  const origin = epochMsOf(period.startedAt);
  const parts = clockPartsOf(period)
    .map(({ startMs, endMs, offsetMs }) => ({
      startMs: Math.max(startMs, wallMsOf(from) - origin - offsetMs),
      endMs: Math.min(endMs, wallMsOf(to) + DAY_MS - origin - offsetMs),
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
