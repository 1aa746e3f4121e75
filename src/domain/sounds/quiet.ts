import type { SoundNote } from '../../types';
import { createRoomLevel } from './roomLevel';

const STEADY_DB = 4;
const MIN_FREE_READS = 10;

/** The few reads that lie between short sounds are mostly their echo. */
export const isClearBackground = ({ kind, levels }: SoundNote) =>
  kind === 'background' && levels.filter(db => db !== null).length >= MIN_FREE_READS;

export const standsAboveQuiet = (flatDb: number, quietDb: number) => flatDb >= quietDb + STEADY_DB;

/** Follows how quiet the whole session has been, and whether anything has stood out from that. */
export function createQuietLevel() {
  const quietWith = createRoomLevel(Infinity);
  let quietDb = 0;
  let loudestDb = 0;
  let hasShortSounds = false;

  return {
    add(note: SoundNote) {
      hasShortSounds ||= note.kind === 'short';
      if (isClearBackground(note)) {
        quietDb = quietWith(note.flatDb);
        loudestDb = Math.max(loudestDb, note.flatDb);
      }
    },
    quietDb: () => quietDb,
    hasSounds: () => hasShortSounds || standsAboveQuiet(loudestDb, quietDb),
  };
}
