import type { SoundNote } from '../../types';
import { createRoomLevel } from './roomLevel';

const STEADY_DB = 4;
const MIN_FREE_READS = 10;

/** The few reads that lie between short sounds are mostly their echo. */
export const isClearBackground = ({ kind, levels }: SoundNote) =>
  kind === 'background' && levels.filter(db => db !== null).length >= MIN_FREE_READS;

export const standsAboveQuiet = (flatDb: number, quietDb: number) => flatDb >= quietDb + STEADY_DB;

const staysUnder = ({ levels }: SoundNote, thresholdDb: number) =>
  levels.every(db => db === null || db < thresholdDb);

/**
 * Follows how quiet the whole session has been, and whether anything has stood out from that. Noise
 * at the threshold is never the quiet, even when it lasts from Start to Stop.
 */
export function createQuietLevel(thresholdDb: number) {
  const roomLevelWith = createRoomLevel(Infinity);
  let roomDb = 0;
  let loudestDb = 0;
  let backgrounds = 0;
  const calm = { count: 0, lowestDb: 0 };
  let hasShortSounds = false;
  const quietDb = () => (calm.count * 10 > backgrounds ? roomDb : calm.lowestDb);

  return {
    add(note: SoundNote) {
      hasShortSounds ||= note.kind === 'short';
      if (!isClearBackground(note)) {
        return;
      }
      backgrounds += 1;
      roomDb = roomLevelWith(note.flatDb);
      loudestDb = Math.max(loudestDb, note.flatDb);
      if (staysUnder(note, thresholdDb)) {
        calm.lowestDb = calm.count > 0 ? Math.min(calm.lowestDb, note.flatDb) : note.flatDb;
        calm.count += 1;
      }
    },
    quietDb,
    hasSounds: () => hasShortSounds || standsAboveQuiet(loudestDb, quietDb()),
  };
}
