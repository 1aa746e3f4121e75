import type { Period } from '../../types';
import { formatClock, formatClockSeconds, formatDuration, formatMinutes } from '../text/format';
import { durationOf, shownEndOf } from '../time/periods';
import { MINUTE_MS, secondsOf } from '../time/timestamps';

/** From here on, seconds are dropped and never rounded up, on screen and on paper alike. */
export const LONG_SECONDS = 600;

/** To the second. A single thud lasts less than one. */
export const exactDuration = (ms: number) => (secondsOf(ms) === 0 ? '< 1 s' : formatDuration(ms));

/** A duration for a row or a chart: "48 s", "4 min 10 s", "45 min", "1 h 05 min". */
export function shortDuration(ms: number) {
  const seconds = secondsOf(ms);
  const isInMinutes = seconds >= LONG_SECONDS || (seconds > 0 && seconds % 60 === 0);
  return isInMinutes ? formatMinutes(ms) : exactDuration(ms);
}

/** "01:10 – 01:52", or one time for what began and ended in the same minute. */
export function clockSpanText(period: Period, dash: string) {
  const [start, end] = [formatClock(period.startedAt), formatClock(period.endedAt)];
  return start === end && durationOf(period) < MINUTE_MS ? start : start + dash + end;
}

/** "01:10:05 – 01:10:19". */
export const exactSpanText = (period: Period) =>
  `${formatClockSeconds(period.startedAt)} – ${formatClockSeconds(shownEndOf(period))}`;
