import type { SoundNote } from '../../types/review';
import { createLevelStats } from '../metering/levelStats';

const STEADY_DB = 4;
const MIN_FREE_READS = 10;

/** The few reads that lie between short sounds are mostly their echo. */
const isClearBackground = ({ kind, levels }: SoundNote) =>
  kind === 'background' && levels.filter(db => db !== null).length >= MIN_FREE_READS;

export const isSteadySound = (note: SoundNote, quietDb: number) =>
  note.flatDb >= quietDb + STEADY_DB && isClearBackground(note);

/** Follows how quiet the whole session has been, in constant memory. */
export function createQuietLevel() {
  const backgrounds = createLevelStats();
  let loudest: SoundNote | null = null;
  let hasShortSounds = false;
  const quietDb = () => backgrounds.figures().backgroundDb ?? 0;

  return {
    add(note: SoundNote) {
      hasShortSounds ||= note.kind === 'short';
      if (isClearBackground(note)) {
        backgrounds.add(note.flatDb);
        loudest = loudest && loudest.flatDb >= note.flatDb ? loudest : note;
      }
    },
    quietDb,
    hasSounds: () => hasShortSounds || (!!loudest && isSteadySound(loudest, quietDb())),
  };
}
