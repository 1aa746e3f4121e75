import { burstsOf } from '../../domain/diary/incidents';
import { patternOf } from '../../domain/diary/pattern';
import { countOf, formatClock, formatDuration, formatMinutes } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { Disturbance, Incident, NoiseType, Period } from '../../types';
import type { IconName, Option } from '../ui';

export const NOISE_TYPES: Record<NoiseType, { label: string; icon: IconName }> = {
  music: { label: 'Music', icon: 'music' },
  voices: { label: 'Voices', icon: 'comments' },
  footsteps: { label: 'Footsteps', icon: 'shoe-prints' },
  banging: { label: 'Banging', icon: 'hand-fist' },
  construction: { label: 'Construction', icon: 'helmet-safety' },
  traffic: { label: 'Traffic', icon: 'car' },
  dog: { label: 'Dog', icon: 'dog' },
  other: { label: 'Other', icon: 'volume-high' },
};

export const NOISE_TYPE_OPTIONS = Object.entries(NOISE_TYPES).map(([value, look]) => ({
  value,
  ...look,
})) as Option<NoiseType>[];

const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

export function describeBursts(incident: Incident) {
  const pauses = burstsOf(incident);
  return (
    pauses &&
    `${countOf(pauses.bursts, 'burst')}, loud for ${unbroken(formatDuration(pauses.loudMs))}`
  );
}

export const describeType = (noiseType: NoiseType | null) =>
  noiseType ? NOISE_TYPES[noiseType].label : 'Not named yet';

/** `01:10 – 01:52`, or one time for what lasted under a minute. */
export const describeTimes = (period: Period) =>
  durationOf(period) < MINUTE_MS
    ? formatClock(period.startedAt)
    : `${formatClock(period.startedAt)} – ${formatClock(period.endedAt)}`;

/** Whole minutes, rounded down, or the seconds of what lasted less than one. */
export const describeLength = (ms: number) =>
  unbroken(ms < MINUTE_MS ? formatDuration(ms) : formatMinutes(ms).replace(' 00 min', ''));

/** What it was and how much of it there was, such as `Banging, 21 times in 42 min`. */
export function describeDisturbance(disturbance: Disturbance) {
  const type = describeType(disturbance.noiseType);
  const pattern = patternOf(disturbance);
  const ms = durationOf(disturbance);
  switch (pattern.kind) {
    case 'written':
      return `${type} for about ${describeLength(ms)}`;
    case 'continuous':
    case 'bursts':
      return `${type} · ${unbroken(formatDuration(ms))}`;
    case 'times':
      return `${type}, ${countOf(pattern.times, 'time')} in ${describeLength(pattern.minutes * MINUTE_MS)}`;
    case 'onAndOff':
      return `${type}, on and off for ${describeLength(pattern.minutes * MINUTE_MS)}`;
  }
}

/** How an incident came to be logged. The usual way needs no word. */
export const ORIGINS: Record<Incident['origin'], string | false> = {
  threshold: false,
  markedByHand: 'Marked by hand',
  foundInReview: 'Found in review',
  written: 'Written in the diary',
};
