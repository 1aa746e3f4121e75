import type { Period } from '../../types';
import type { Hours } from '../hours/quietHours';
import { mergeSpans, totalLength } from '../time/spans';
import { HOUR_MS, twoDigits } from '../time/timestamps';
import { wallSpansOf } from './coverage';

const MAX_HOURS = 6;
const USUAL_FRACTION = 2 / 3;

const onTheHour = (hour: number) => `${twoDigits(hour % 24)}:00`;

/** The fewest whole hours of the day that hold two thirds of the time. Null when it is spread out. */
export function usualHoursOf(periods: Period[]): Hours | null {
  const spans = mergeSpans(periods.flatMap(wallSpansOf));
  const msByHour = new Array<number>(24).fill(0);
  for (const { startMs, endMs } of spans) {
    for (let hour = Math.floor(startMs / HOUR_MS); hour * HOUR_MS < endMs; hour += 1) {
      msByHour[hour % 24] +=
        Math.min(endMs, (hour + 1) * HOUR_MS) - Math.max(startMs, hour * HOUR_MS);
    }
  }
  let msFromHour = new Array<number>(24).fill(0);
  for (let hours = 1; hours <= MAX_HOURS; hours += 1) {
    msFromHour = msFromHour.map((ms, first) => ms + msByHour[(first + hours - 1) % 24]);
    const mostMs = Math.max(...msFromHour);
    if (mostMs > USUAL_FRACTION * totalLength(spans)) {
      const first = msFromHour.indexOf(mostMs);
      return { start: onTheHour(first), end: onTheHour(first + hours) };
    }
  }
  return null;
}
