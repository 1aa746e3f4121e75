import type { Weighting } from '../../types';
import { BYTES_PER_SAMPLE, READ_SAMPLES } from '../audio/pcm';
import { createPowerMeter } from './weighting';

const READ_BYTES = READ_SAMPLES * BYTES_PER_SAMPLE;
const FULL_SCALE_POWER = 32768 ** 2;
const ZEROS = '\0'.repeat(READ_BYTES);

export interface Read {
  /** Includes the microphone's correction; -Infinity for silence. */
  meteringDbFS: number;
  /** Exact zeros, which no working microphone gives. */
  allZeros: boolean;
}

/** Cuts base64 PCM chunks of any length into reads, by sample count alone. */
export function createReadCutter(
  weighting: Weighting,
  micCorrectionDb: number,
  onRead: (read: Read) => void,
) {
  const powerOf = createPowerMeter(weighting);
  let unread = '';

  return (base64: string) => {
    unread += atob(base64);
    while (unread.length >= READ_BYTES) {
      const pcm = unread.slice(0, READ_BYTES);
      unread = unread.slice(READ_BYTES);
      onRead({
        meteringDbFS: 10 * Math.log10(powerOf(pcm) / FULL_SCALE_POWER) + micCorrectionDb,
        allZeros: pcm === ZEROS,
      });
    }
  };
}
