import { burstsOf } from '../../domain/diary/incidents';
import { patternOf } from '../../domain/diary/pattern';
import { clockSpanText, exactDuration, shortDuration } from '../../domain/diary/timeText';
import { countOf, unbroken } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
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

export function describeBursts(incident: Incident) {
  const pauses = burstsOf(incident);
  return (
    pauses &&
    `${countOf(pauses.bursts, 'burst')}, loud for ${unbroken(exactDuration(pauses.loudMs))}`
  );
}

export const describeType = (noiseType: NoiseType | null) =>
  noiseType ? NOISE_TYPES[noiseType].label : 'Not named yet';

export const describeTimes = (period: Period) => clockSpanText(period, ' – ');

export const describeLength = (ms: number) => unbroken(shortDuration(ms).replace(' 00 min', ''));

/** What it was and how much of it there was, such as `Banging, 21 times in 42 min`. */
export function describeDisturbance(disturbance: Disturbance) {
  const type = describeType(disturbance.noiseType);
  const pattern = patternOf(disturbance);
  const length = describeLength(durationOf(disturbance));
  switch (pattern.kind) {
    case 'written':
      return `${type} for about ${length}`;
    case 'times':
      return `${type}, ${countOf(pattern.times, 'time')} in ${length}`;
    case 'onAndOff':
      return `${type}, on and off for ${length}`;
    default:
      return `${type} · ${length}`;
  }
}

/** How an incident came to be logged. The usual way needs no word. */
export const ORIGINS: Record<Incident['origin'], string | false> = {
  threshold: false,
  markedByHand: 'Marked by hand',
  foundInReview: 'Found in review',
  written: 'Written in the diary',
};
