import { formatDuration, formatMinutes } from '../../domain/text/format';
import { secondsOf } from '../../domain/time/timestamps';
import { fill } from './fill';
import type { Locale } from './locale';

/** From here on, seconds are dropped and never rounded up, in sentences and tables alike. */
const LONG_SECONDS = 600;

/** To the second. A single thud lasts less than one. */
export const exactDuration = (ms: number) => (secondsOf(ms) === 0 ? '< 1 s' : formatDuration(ms));

/** A duration for a table or a chart: "48 s", "4 min 10 s", "45 min", "1 h 05 min". */
export function shortDuration(ms: number) {
  const seconds = secondsOf(ms);
  const isInMinutes = seconds >= LONG_SECONDS || (seconds > 0 && seconds % 60 === 0);
  return isInMinutes ? formatMinutes(ms) : exactDuration(ms);
}

/** A duration as a person would write it in a sentence. Tables give the exact figure. */
export function durationText(ms: number, { words: { duration }, list, plural }: Locale) {
  const seconds = secondsOf(ms);
  if (seconds < 60) {
    return seconds === 0 ? duration.instant : plural(duration.seconds, seconds);
  }
  const allMinutes = (seconds < LONG_SECONDS ? Math.round : Math.floor)(seconds / 60);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  const parts = [
    ...(hours > 0 ? [plural(duration.hours, hours)] : []),
    ...(minutes > 0 ? [plural(duration.minutes, minutes)] : []),
  ];
  return fill(duration.about, { time: list(parts) });
}
