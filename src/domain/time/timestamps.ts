import { parseISO } from 'date-fns/parseISO';
import type { Clock, DateRange, Day, Timestamp } from '../../types';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const WALL_CLOCK_LENGTH = '2027-01-07T23:30:00.000'.length;

export const systemClock: Clock = {
  now: () => Date.now(),
  utcOffsetMinutes: epochMs => -new Date(epochMs).getTimezoneOffset(),
};

/** A duration as screens and documents give it. */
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

/** The recorded day as a date to format or pick. It is at noon, which no clock change skips. */
export const wallDateOf = (at: Timestamp | Day): Date => parseISO(`${dayOf(at)}T12:00`);

/** An `HH:mm` as a date to format or pick, on a day when no zone changes its clocks. */
export const wallTimeOf = (time: string): Date => parseISO(`2024-01-15T${time}`);

export const dayOf = (at: Timestamp): Day => at.slice(0, 10);

export const todayOn = (clock: Clock) => dayOf(stamp(clock));

export const shiftDay = (day: Day, days: number): Day =>
  dayOf(new Date(wallMsOf(day) + days * DAY_MS).toISOString());

export const lastDays = (today: Day, count: number): DateRange => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

export const offsetMsOf = (at: Timestamp) =>
  (at[WALL_CLOCK_LENGTH] === '-' ? -1 : 1) *
  (Number(at.slice(-5, -3)) * HOUR_MS + Number(at.slice(-2)) * MINUTE_MS);

/** A later or earlier moment, on the same offset. */
export const shiftTime = (at: Timestamp, ms: number) =>
  timestampOf(epochMsOf(at) + ms, offsetMsOf(at) / MINUTE_MS);

/** The day on whose evening a night began. Nights part at noon. */
export const nightOf = (at: Timestamp): Day => dayOf(shiftTime(at, -12 * HOUR_MS));
