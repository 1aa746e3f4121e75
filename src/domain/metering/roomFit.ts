import type { Level } from '../../types';
import { clamp } from '../numbers/clamp';
import { THRESHOLD_LIMITS } from '../settings/defaults';
import { createLevelStats } from './levelStats';

export const FIT_MS = 10_000;
/** A sound this far above the room seems about twice as loud. */
export const FIT_MARGIN_DB = 10;
/** More than a calm room's own reads wander. */
const STANDS_OUT_DB = 5;

/** The room's quiet, and a threshold to suit it. Null when the microphone was blocked. */
export function fitThreshold(levels: Level[]) {
  const stats = createLevelStats();
  levels.forEach(stats.addLevel);
  const quietDb = stats.figures().backgroundDb;
  if (quietDb === null || levels.some(level => level.blocked)) {
    return null;
  }
  const { min, max } = THRESHOLD_LIMITS;
  return { quietDb, thresholdDb: clamp(Math.round(quietDb + FIT_MARGIN_DB), min, max) };
}

/** By how many whole decibels a level stands out from the room's quiet. Null when it does not. */
export const dbAboveQuiet = (db: number, quietDb: number | null) =>
  quietDb !== null && db - quietDb >= STANDS_OUT_DB ? Math.round(db - quietDb) : null;
