import { BYTES_PER_MS } from '../audio/pcm';
import { formatBytes } from '../text/format';
import { MINUTE_MS } from '../time/timestamps';
import { FULL_BYTES } from './limits';

const DATABASE_RESERVE_BYTES = 10e6;

/** A session goes on writing during the work, and must still be above its limit afterwards. */
const SESSION_RESERVE_BYTES = FULL_BYTES + 15 * MINUTE_MS * BYTES_PER_MS;

export class NoRoomError extends Error {
  /** How much must be free in all. */
  neededBytes: number;

  constructor(neededBytes: number, freeBytes: number, isMonitoring: boolean) {
    const why = isMonitoring ? ', so that monitoring can go on' : '';
    super(
      `This needs ${formatBytes(neededBytes)} of free space${why}. ` +
        `Free ${formatBytes(neededBytes - freeBytes)} more, then try again.`,
    );
    this.neededBytes = neededBytes;
  }
}

export interface RoomClaim {
  /** What the work will write. */
  bytes: number;
  /** What was free before it began. */
  freeBytes: number;
}

export function assertRoom({ bytes, freeBytes }: RoomClaim, isMonitoring: boolean) {
  const neededBytes = bytes + (isMonitoring ? SESSION_RESERVE_BYTES : DATABASE_RESERVE_BYTES);
  if (neededBytes > freeBytes) {
    throw new NoRoomError(neededBytes, freeBytes, isMonitoring);
  }
}

export const totalBytesOf = (files: { bytes: number }[]) =>
  files.reduce((sum, { bytes }) => sum + bytes, 0);
