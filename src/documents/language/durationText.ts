import { LONG_SECONDS } from '../../domain/diary/timeText';
import { secondsOf } from '../../domain/time/timestamps';
import { fill } from './fill';
import type { Locale } from './locale';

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
