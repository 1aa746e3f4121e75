import type { Disturbance, Span } from '../../types';
import { highest } from '../lists/picking';
import { durationOf, epochSpanOf } from '../time/periods';
import { lengthOf, mergeSpans, totalLength } from '../time/spans';
import { MINUTE_MS, secondsOf } from '../time/timestamps';
import { burstsOf } from './incidents';

/** How much of a disturbance was noise. Screens and paper choose their words by `kind`. */
export type Pattern =
  | { kind: 'written' | 'continuous' }
  | { kind: 'bursts'; bursts: number; loudMs: number }
  | { kind: 'times' | 'onAndOff'; times: number; heardMinutes: number; minutes: number };

/** The most spans of which no two overlap, since a logged stretch may cover other incidents. */
function countSeparate(spans: Span[]) {
  let count = 0;
  let reachedMs = -Infinity;
  for (const { startMs, endMs } of [...spans].sort((a, b) => a.endMs - b.endMs)) {
    if (startMs >= reachedMs) {
      count += 1;
      reachedMs = endMs;
    }
  }
  return count;
}

export function patternOf(disturbance: Disturbance): Pattern {
  const { incidents, loudest } = disturbance;
  if (!loudest) {
    return { kind: 'written' };
  }
  const spans = incidents.map(epochSpanOf);
  const times = countSeparate(spans);
  if (times === 1) {
    const bursts = burstsOf(highest(incidents, durationOf));
    return bursts ? { kind: 'bursts', ...bursts } : { kind: 'continuous' };
  }
  const whole = epochSpanOf(disturbance);
  const minutes = Math.max(1, Math.floor(secondsOf(lengthOf(whole)) / 60));
  const minutesWithNoise = spans.map(({ startMs, endMs }) => ({
    startMs: Math.min(minutes - 1, Math.floor((startMs - whole.startMs) / MINUTE_MS)) * MINUTE_MS,
    endMs: Math.min(minutes, Math.ceil((endMs - whole.startMs) / MINUTE_MS)) * MINUTE_MS,
  }));
  const heardMinutes = totalLength(mergeSpans(minutesWithNoise)) / MINUTE_MS;
  const kind = minutes >= 5 && heardMinutes * 2 > minutes ? 'onAndOff' : 'times';
  return { kind, times, heardMinutes, minutes };
}
