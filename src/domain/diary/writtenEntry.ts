import * as z from 'zod/mini';
import type { Account, Clock, Day, NoiseType, Period } from '../../types';
import { formatClock } from '../text/format';
import { durationOf, periodOnClock } from '../time/periods';
import {
  DAY_MS,
  dayOf,
  epochMsOf,
  HOUR_MS,
  MINUTE_MS,
  shiftDay,
  todayOn,
  wallMsOf,
} from '../time/timestamps';

/** What the resident writes of noise that has no recording. */
export interface WrittenEntry {
  period: Required<Period>;
  noiseType: NoiseType | null;
  account: Account;
  note: string;
}

/** A period as it is asked for. Both times are `HH:mm`, and the day is that of the start. */
export interface EntryTimes {
  day: Day;
  start: string;
  end: string;
}

export const writtenEntrySchema = (clock: Clock) =>
  z.object({
    period: z.custom<WrittenEntry['period']>().check(
      z.refine(period => durationOf(period) > 0, 'Choose how long it lasted, or set its times.'),
      z.refine(
        period => epochMsOf(period.endedAt) <= clock.now(),
        'That ends in the future. If it began before midnight, choose that day’s date.',
      ),
    ),
    noiseType: z.custom<WrittenEntry['noiseType']>(Boolean, 'Choose what you heard.'),
    account: z.custom<Account>(),
    note: z.string(),
  });

/** So many minutes, up to the present one. */
export function justNow(clock: Clock, minutes: number) {
  const endMs = Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS;
  return periodOnClock(clock, { startMs: endMs - minutes * MINUTE_MS, endMs });
}

export const timesOf = ({ startedAt, endedAt }: Period): EntryTimes => ({
  day: dayOf(startedAt),
  start: formatClock(startedAt),
  end: formatClock(endedAt),
});

/** When the phone's clock showed that. In the hour that it shows twice, this is the first time. */
function epochMsAt(clock: Clock, wallMs: number) {
  const offsetMsAt = (ms: number) => clock.utcOffsetMinutes(ms) * MINUTE_MS;
  const candidates = [wallMs - DAY_MS, wallMs + DAY_MS].map(ms => wallMs - offsetMsAt(ms));
  return candidates.find(ms => ms + offsetMsAt(ms) === wallMs) ?? candidates[0];
}

/** An end before the start lies on the next day. */
export function periodAt(clock: Clock, { day, start, end }: EntryTimes) {
  const wallMsAt = (time: string) => wallMsOf(`${day}T${time}`);
  return periodOnClock(clock, {
    startMs: epochMsAt(clock, wallMsAt(start)),
    endMs: epochMsAt(clock, wallMsAt(end) + (end < start ? DAY_MS : 0)),
  });
}

/** A start that is less far ahead may be a slip, so it is refused and not moved by a day. */
const SLIP_MS = 3 * HOUR_MS;

/** The day that a start time means by itself: in the morning, 23:30 is last night. */
export function dayMeantBy(clock: Clock, start: string): Day {
  const today = todayOn(clock);
  const aheadMs = epochMsAt(clock, wallMsOf(`${today}T${start}`)) - clock.now();
  return aheadMs > SLIP_MS ? shiftDay(today, -1) : today;
}
