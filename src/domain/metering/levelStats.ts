import type { Level, LevelFigures, Span } from '../../types';
import { READ_MS } from '../audio/pcm';
import { energyMean, energyOf, MAX_DB } from './level';

export const NO_FIGURES: LevelFigures = {
  peakDb: null,
  clipped: false,
  avgDb: null,
  backgroundDb: null,
};

const MIN_BACKGROUND_READS = 10_000 / READ_MS;
/** An incident opens at most this long after its start: two bursts of 30 s and their pauses. */
const RECENT_READS = 80_000 / READ_MS;
const NOT_COUNTED = -1;

/** Peak, energy mean and L90 of any number of reads, in constant memory. */
export function createLevelStats() {
  const calmReadsByTenth = new Uint32Array(MAX_DB * 10 + 1);
  const recentTenths = new Int16Array(RECENT_READS).fill(NOT_COUNTED);
  const slotOf = (startMs: number) => (startMs / READ_MS) % RECENT_READS;
  let reads = 0;
  let calmReads = 0;
  let leftOutUntilMs = 0;
  let energy = 0;
  let peakDb = 0;
  let clipped = false;

  function backgroundDb() {
    if (calmReads < Math.min(reads, MIN_BACKGROUND_READS)) {
      return null;
    }
    let tenth = 0;
    for (let seen = calmReadsByTenth[0]; seen * 10 <= calmReads; seen += calmReadsByTenth[tenth]) {
      tenth += 1;
    }
    return tenth / 10;
  }

  return {
    addLevel(level: Level) {
      // A blocked microphone would otherwise pass for a background of 0 dB.
      const tenths = level.masked || level.blocked ? NOT_COUNTED : Math.round(level.db * 10);
      recentTenths[slotOf(level.startMs)] = tenths;
      if (tenths !== NOT_COUNTED) {
        calmReadsByTenth[tenths] += 1;
        calmReads += 1;
        reads += 1;
        energy += energyOf(level.db);
        peakDb = Math.max(peakDb, level.db);
        clipped ||= !!level.clipped;
      }
    },

    /** Takes an incident each time that it opens or grows. */
    leaveOutOfBackground({ startMs, endMs }: Span) {
      for (let ms = Math.max(startMs, leftOutUntilMs); ms < endMs; ms += READ_MS) {
        const tenths = recentTenths[slotOf(ms)];
        if (tenths !== NOT_COUNTED) {
          calmReadsByTenth[tenths] -= 1;
          calmReads -= 1;
        }
      }
      leftOutUntilMs = endMs;
    },

    figures: (): LevelFigures =>
      reads === 0
        ? NO_FIGURES
        : { peakDb, clipped, avgDb: energyMean(energy, reads), backgroundDb: backgroundDb() },
  };
}
