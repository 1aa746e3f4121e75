import { readsIn } from '../sample/levels';
import type { SoundRead, Timbre } from '../sample/sounds';

/** Sounds in every `period`th read, and is silent between. */
const pulses = (timbre: Timbre, db: number, seconds: number, period = 1): SoundRead[] =>
  Array.from({ length: readsIn(seconds) }, (_, read) => ({
    timbre,
    db: read % period === 0 ? db : -Infinity,
  }));

export const TEST_SOUNDS = [
  {
    name: 'Steady noise',
    detail: '70 dB for 4 s',
    icon: 'wave-square',
    reads: pulses('tone', 70, 4),
  },
  { name: 'Bang', detail: '75 dB for 1 s', icon: 'hammer', reads: pulses('banging', 75, 1) },
  { name: 'Barking', detail: '6 barks, 68 dB', icon: 'dog', reads: pulses('dog', 68, 6, 4) },
  {
    name: 'Footsteps',
    detail: '8 steps, 62 dB',
    icon: 'shoe-prints',
    reads: pulses('footsteps', 62, 6, 3),
  },
] as const;
