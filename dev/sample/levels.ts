import { READ_MS } from '../../src/domain/audio/pcm';
import type { Random } from './random';

export const readsIn = (seconds: number) => Math.round((seconds * 1000) / READ_MS);

type Bounds = [low: number, high: number];

interface Pattern {
  seconds: Bounds;
  peakDb: Bounds;
  burstReads: Bounds;
  /** Under 5 s, so that its bursts make one incident. */
  pauseReads: Bounds;
}

export const PATTERNS = {
  music: { seconds: [8, 30], peakDb: [60, 68], burstReads: [500, 900], pauseReads: [6, 12] },
  voices: { seconds: [4, 14], peakDb: [60, 67], burstReads: [9, 30], pauseReads: [2, 9] },
  footsteps: { seconds: [5, 12], peakDb: [59, 64], burstReads: [1, 1], pauseReads: [1, 5] },
  banging: { seconds: [6, 9], peakDb: [63, 73], burstReads: [1, 2], pauseReads: [2, 7] },
  dog: { seconds: [9, 16], peakDb: [60, 66], burstReads: [1, 3], pauseReads: [2, 12] },
} satisfies Record<string, Pattern>;

export type Source = keyof typeof PATTERNS;

/** A level for each read of an incident; 0 in its pauses. */
export function incidentLevels(source: Source, seconds: number, peakDb: number, random: Random) {
  const { burstReads, pauseReads } = PATTERNS[source];
  const spreadDb = Math.max(3, (peakDb - 56) * 0.7);
  const levels: number[] = [];
  while (levels.length < readsIn(seconds)) {
    for (let left = random.whole(...burstReads); left > 0; left--) {
      const lull = (1 + Math.cos(levels.length / 23)) / 4;
      levels.push(peakDb - spreadDb * (lull + random.between(0, 0.5)));
    }
    levels.push(...Array(random.whole(...pauseReads)).fill(0));
  }
  return levels.slice(0, readsIn(seconds));
}

/** A bedroom that is stillest in mid-session, with a fan that cycles and cars that pass. */
export function roomLevels(reads: number, random: Random) {
  const levels = new Float32Array(reads);
  const stillestDb = random.between(30, 33);
  const fanCycle = readsIn(random.between(2400, 3600));
  for (let read = 0; read < reads; read++) {
    const fromMiddle = (2 * read) / reads - 1;
    const fanDb = read % fanCycle < fanCycle / 4 ? 2.5 : 0;
    levels[read] = stillestDb + 4 * fromMiddle * fromMiddle + fanDb + random.between(-1, 1);
  }
  const carReads = readsIn(9);
  const nextCar = () => readsIn(random.between(30, 900));
  for (let start = nextCar(); start + carReads < reads; start += nextCar()) {
    const riseDb = random.between(2, 10);
    for (let read = 0; read < carReads; read++) {
      levels[start + read] += riseDb * Math.sin((Math.PI * read) / carReads);
    }
  }
  return levels;
}
