import { burstsOf } from '../../domain/diary/incidents';
import { countOf, formatDuration } from '../../domain/text/format';
import type { Incident, NoiseType } from '../../types';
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
