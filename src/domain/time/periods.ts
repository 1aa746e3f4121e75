import type { Clock, Period, Span, Timestamp } from '../../types';
import { lengthOf } from './spans';
import { epochMsOf, offsetMsOf, secondsOf, shiftTime, stamp } from './timestamps';

export const epochSpanOf = ({ startedAt, endedAt }: Period): Span => ({
  startMs: epochMsOf(startedAt),
  endMs: epochMsOf(endedAt),
});

export const durationOf = (period: Period) => lengthOf(epochSpanOf(period));

/** A span of epoch time in the phone's time zone, with the moment at which its clocks changed. */
export function periodOnClock(clock: Clock, { startMs, endMs }: Span): Required<Period> {
  const hasChanged = (ms: number) => clock.utcOffsetMinutes(ms) !== clock.utcOffsetMinutes(startMs);
  const ends = { startedAt: stamp(clock, startMs), endedAt: stamp(clock, endMs) };
  if (!hasChanged(endMs)) {
    return { ...ends, clockChangedAt: null };
  }
  let [before, after] = [startMs, endMs];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    [before, after] = hasChanged(middle) ? [before, middle] : [middle, after];
  }
  return { ...ends, clockChangedAt: stamp(clock, after) };
}

function clockPart(originMs: number, onClockOf: Timestamp, startMs: number, endMs: number) {
  const offsetMs = offsetMsOf(onClockOf);
  return { startMs, endMs, offsetMs, wallOriginMs: originMs + offsetMs };
}

/**
 * A period before and after a clock change, counted from its start. Most have only the first part.
 * Adding a part's `wallOriginMs` gives what the wall clock showed.
 */
export function clockPartsOf(period: Period) {
  const { startedAt, clockChangedAt } = period;
  const whole = epochSpanOf(period);
  if (!clockChangedAt) {
    return [clockPart(whole.startMs, startedAt, 0, lengthOf(whole))];
  }
  const changeMs = epochMsOf(clockChangedAt) - whole.startMs;
  return [
    clockPart(whole.startMs, startedAt, 0, changeMs),
    clockPart(whole.startMs, clockChangedAt, changeMs, lengthOf(whole)),
  ];
}

/** The recorded local time `ms` into a period. */
export function timeWithin({ startedAt, clockChangedAt }: Period, ms: number): Timestamp {
  const epochMs = epochMsOf(startedAt) + ms;
  const from = clockChangedAt && epochMs >= epochMsOf(clockChangedAt) ? clockChangedAt : startedAt;
  return shiftTime(from, epochMs - epochMsOf(from));
}

/** The end as it is shown: the start plus the rounded duration, so that the three agree. */
export const shownEndOf = (period: Period) =>
  timeWithin(period, secondsOf(durationOf(period)) * 1000);
