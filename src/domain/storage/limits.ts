import { BYTES_PER_MS } from '../audio/pcm';
import { HOUR_MS } from '../time/timestamps';

export const LOW_SPACE_BYTES = 200e6;
export const FULL_BYTES = 50e6;

/** Soon after this the WAV would pass 2 GiB, where the file library's read offsets break. */
export const MAX_SESSION_MS = 18 * HOUR_MS;

export const recordableMs = (freeBytes: number) =>
  Math.max(0, freeBytes - FULL_BYTES) / BYTES_PER_MS;
