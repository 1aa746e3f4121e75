import { monitoredPeriodsOf } from '../../domain/sessions/timeline';
import { clockPartsOf } from '../../domain/time/periods';
import { mergeSpans, totalLength } from '../../domain/time/spans';
import { DAY_MS, epochMsOf, wallMsOf } from '../../domain/time/timestamps';
import type { DateRange, Evidence, Period, Span } from '../../types';

export const dayCountOf = ({ from, to }: DateRange) => (wallMsOf(to) - wallMsOf(from)) / DAY_MS + 1;

/**
 * The parts of a period that lie in the range, counted from the period's start. Adding `toRangeMs`
 * counts them on the wall clock from the range's first midnight instead.
 */
function partsInRange(period: Period, range: DateRange) {
  const rangeMs = dayCountOf(range) * DAY_MS;
  const origin = epochMsOf(period.startedAt) - wallMsOf(range.from);
  return clockPartsOf(period)
    .map(({ startMs, endMs, offsetMs }) => {
      const toRangeMs = origin + offsetMs;
      return {
        startMs: Math.max(startMs, -toRangeMs),
        endMs: Math.min(endMs, rangeMs - toRangeMs),
        toRangeMs,
      };
    })
    .filter(({ startMs, endMs }) => endMs > startMs);
}

export const spansInRange = (period: Period, range: DateRange): Span[] =>
  mergeSpans(partsInRange(period, range));

export const monitoredMsOf = ({ sessions, range }: Evidence) =>
  totalLength(sessions.flatMap(monitoredPeriodsOf).flatMap(period => spansInRange(period, range)));

/** An incident counts in full on the day it began, so the last one can outlast the range. */
export const overrunMsOf = ({ incidents, range }: Evidence) =>
  totalLength(incidents.flatMap(clockPartsOf)) -
  totalLength(incidents.flatMap(incident => spansInRange(incident, range)));

/** The periods' time in each hour or day of the range, by its index. Empty slots are absent. */
export function timeBySlot(periods: Period[], range: DateRange, slotMs: number) {
  const slots = new Map<number, number>();
  for (const { startMs, endMs, toRangeMs } of periods.flatMap(period =>
    partsInRange(period, range),
  )) {
    const [fromMs, toMs] = [startMs + toRangeMs, endMs + toRangeMs];
    for (let slot = Math.floor(fromMs / slotMs); slot * slotMs < toMs; slot += 1) {
      const ms = Math.min(toMs, (slot + 1) * slotMs) - Math.max(fromMs, slot * slotMs);
      slots.set(slot, (slots.get(slot) ?? 0) + ms);
    }
  }
  return slots;
}
