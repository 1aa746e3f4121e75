import type { Disturbance } from '../../types';
import { epochSpanOf } from '../time/periods';
import { lengthOf, mergeSpans, totalLength } from '../time/spans';
import { MINUTE_MS, secondsOf } from '../time/timestamps';
import { burstsOf } from './incidents';

/** How much of a disturbance was noise. Screens and paper choose their words by `kind`. */
export type Pattern =
  | { kind: 'written' | 'continuous' }
  | { kind: 'bursts'; bursts: number; loudMs: number }
  | { kind: 'times' | 'onAndOff'; times: number; heardMinutes: number; minutes: number };

export function patternOf(disturbance: Disturbance): Pattern {
  const { incidents, loudest } = disturbance;
  if (!loudest) {
    return { kind: 'written' };
  }
  if (incidents.length === 1) {
    const bursts = burstsOf(loudest);
    return bursts ? { kind: 'bursts', ...bursts } : { kind: 'continuous' };
  }
  const whole = epochSpanOf(disturbance);
  const minutes = Math.max(1, Math.floor(secondsOf(lengthOf(whole)) / 60));
  const minutesWithNoise = incidents.map(epochSpanOf).map(({ startMs, endMs }) => ({
    startMs: Math.min(minutes - 1, Math.floor((startMs - whole.startMs) / MINUTE_MS)) * MINUTE_MS,
    endMs: Math.min(minutes, Math.ceil((endMs - whole.startMs) / MINUTE_MS)) * MINUTE_MS,
  }));
  const heardMinutes = totalLength(mergeSpans(minutesWithNoise)) / MINUTE_MS;
  const kind = minutes >= 5 && heardMinutes * 2 > minutes ? 'onAndOff' : 'times';
  return { kind, times: incidents.length, heardMinutes, minutes };
}
