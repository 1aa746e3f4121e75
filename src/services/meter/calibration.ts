import { READ_MS } from '../../domain/audio/pcm';
import { displayedLevel, energyMean, energyOf } from '../../domain/metering/level';
import { OFFSET_LIMITS } from '../../domain/settings/defaults';
import type { Core } from '../core';

export const REFERENCE_MS = 5000;

export interface Comparison {
  rawDb: number;
  /** What brings the raw level to the reference, on the slider's steps. */
  offsetDb: number;
  isAllowed: boolean;
}

function compare(referenceDb: number, rawDb: number): Comparison {
  const { min, max, step } = OFFSET_LIMITS;
  const offsetDb = Math.round((referenceDb - rawDb) / step) * step;
  return { rawDb, offsetDb, isAllowed: offsetDb >= min && offsetDb <= max };
}

interface MeasureListener {
  onProgress(heardMs: number): void;
  /** Null when the microphone closed first. */
  onDone(result: Comparison | null): void;
}

/** Averages the live meter's raw level for five seconds. Returns the way to cancel. */
export function compareWithReference(
  { stores }: Core,
  referenceDb: number,
  { onProgress, onDone }: MeasureListener,
) {
  let energy = 0;
  let reads = 0;

  const cancel = stores.live.subscribe(({ read }, previous) => {
    if (!read) {
      cancel();
      onDone(null);
    } else if (read !== previous.read) {
      energy += energyOf(displayedLevel(read.meteringDbFS, 0));
      reads += 1;
      onProgress(reads * READ_MS);
      if (reads * READ_MS === REFERENCE_MS) {
        cancel();
        onDone(compare(referenceDb, energyMean(energy, reads)));
      }
    }
  });
  return cancel;
}
