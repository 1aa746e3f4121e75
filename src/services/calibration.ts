import { READ_MS } from '../domain/audio';
import { displayedLevel, energyMean, energyOf } from '../domain/level';
import type { Core } from './core';

export const REFERENCE_MS = 5000;

interface MeasureListener {
  onProgress(heardMs: number): void;
  /** Null when the microphone closed first. */
  onDone(meanRawDb: number | null): void;
}

/** Averages the live meter's raw level for five seconds. Returns the way to cancel. */
export function measureRawLevel({ stores }: Core, { onProgress, onDone }: MeasureListener) {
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
        onDone(energyMean(energy, reads));
      }
    }
  });
  return cancel;
}
