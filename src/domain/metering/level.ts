import type { Weighting } from '../../types';
import { clamp } from '../numbers/clamp';

export const MAX_DB = 130;
const FULL_SCALE_DB = 100;
export const NEAR_THRESHOLD_DB = 5;

export type Zone = 'calm' | 'near' | 'over';

export const UNITS: Record<Weighting, string> = { flat: 'dB', A: 'dB(A)' };

const toTenths = (db: number) => Math.round(db * 10) / 10;

/** The level that is shown, stored and compared with the threshold. */
export const displayedLevel = (meteringDbFS: number, calibrationOffsetDb: number) =>
  toTenths(clamp(meteringDbFS + FULL_SCALE_DB + calibrationOffsetDb, 0, MAX_DB));

export const energyOf = (db: number) => 10 ** (db / 10);

export const energyMean = (energy: number, reads: number) =>
  toTenths(10 * Math.log10(energy / reads));

export function zoneOf(db: number, thresholdDb: number): Zone {
  if (db >= thresholdDb) {
    return 'over';
  }
  return db >= thresholdDb - NEAR_THRESHOLD_DB ? 'near' : 'calm';
}
