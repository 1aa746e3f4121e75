import { UTCDateMini } from '@date-fns/utc/date/mini';
import type { Clock, DateRange, Day, Session, Timestamp } from '../../types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_CLOCK_LENGTH = '2027-01-07T23:30:00.000'.length;

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMinutes: epochMs => -new Date(epochMs).getTimezoneOffset(),
};

/** A duration as screens and documents give it. Totals add these up, so that tables add up too. */
export const secondsOf = (ms: number) => Math.round(ms / 1000);

export const twoDigits = (value: number) => String(value).padStart(2, '0');

function timestampOf(epochMs: number, offsetMinutes: number): Timestamp {
  const wall = new Date(epochMs + offsetMinutes * MINUTE_MS).toISOString();
  const minutes = Math.abs(offsetMinutes);
  const offset = `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
  return `${wall.slice(0, WALL_CLOCK_LENGTH)}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

/** A moment, now by default, with the offset that the phone's time zone has at that moment. */
export const stamp = (clock: Clock, epochMs = clock.now()) =>
  timestampOf(epochMs, clock.utcOffsetMinutes(epochMs));

export const epochMsOf = (at: Timestamp) => Date.parse(at);

/** What the wall clock showed, counted as if it were UTC. A day gives its midnight. */
export const wallMsOf = (at: Timestamp | Day) =>
  Date.parse(at.includes('T') ? `${at.slice(0, WALL_CLOCK_LENGTH)}Z` : at);

/** A date that date-fns formats in the recorded local time, whatever zone the phone is in now. */
export const wallDateOf = (at: Timestamp | Day): Date => new UTCDateMini(wallMsOf(at));

export const dayOf = (at: Timestamp): Day => at.slice(0, 10);

export const shiftDay = (day: Day, days: number): Day =>
  dayOf(new Date(wallMsOf(day) + days * DAY_MS).toISOString());

export const lastDays = (today: Day, count: number): DateRange => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

const offsetMsOf = (at: Timestamp) => wallMsOf(at) - epochMsOf(at);

export interface Period {
  startedAt: Timestamp;
  endedAt: Timestamp;
}

/** A session that is still recording reaches to its latest level. */
export const periodOf = ({ startedAt, endedAt, durationMs }: Session): Period => ({
  startedAt,
  endedAt:
    endedAt ?? timestampOf(epochMsOf(startedAt) + durationMs, offsetMsOf(startedAt) / MINUTE_MS),
});

/**
 * A period in its two parts, before and after a clock change, counted from its start. Only its ends
 * carry an offset, so the change is put at 02:00 standard time, within an hour of every real one.
 */
export function clockPartsOf({ startedAt, endedAt }: Period) {
  const origin = epochMsOf(startedAt);
  const lengthMs = epochMsOf(endedAt) - origin;
  const [before, after] = [offsetMsOf(startedAt), offsetMsOf(endedAt)];
  const twoOClock = wallMsOf(dayOf(endedAt)) + 2 * HOUR_MS - Math.min(before, after) - origin;
  const changeMs = before === after ? lengthMs : Math.min(lengthMs, Math.max(1, twoOClock));
  return [
    { startMs: 0, endMs: changeMs, offsetMs: before },
    { startMs: changeMs, endMs: lengthMs, offsetMs: after },
  ];
}

/** The end as it is shown: the start plus the rounded duration, so that the three agree. */
export const shownEndOf = (period: Period) =>
  timeWithin(period, secondsOf(epochMsOf(period.endedAt) - epochMsOf(period.startedAt)) * 1000);

/** The recorded local time `ms` into a period. */
export function timeWithin(period: Period, ms: number): Timestamp {
  const [before, after] = clockPartsOf(period);
  const { offsetMs } = ms < before.endMs ? before : after;
  return timestampOf(epochMsOf(period.startedAt) + ms, offsetMs / MINUTE_MS);
}
