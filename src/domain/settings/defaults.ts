import type { Settings } from '../../types';
import { everyDay } from '../hours/quietHours';

export interface Limits {
  min: number;
  max: number;
  step: number;
}

export const THRESHOLD_LIMITS: Limits = { min: 30, max: 100, step: 1 };
export const MIN_DURATION_LIMITS: Limits = { min: 1, max: 30, step: 1 };
export const OFFSET_LIMITS: Limits = { min: -20, max: 20, step: 0.5 };

export const DEFAULT_SETTINGS: Settings = {
  thresholdDb: 55,
  minDurationSec: 2,
  endGapSec: 5,
  calibrationOffsetDb: 0,
  offsetSource: 'none',
  weighting: 'flat',
  repeatedBursts: false,
  locationEnabled: false,
  alertSound: false,
  quietHours: everyDay({ start: '22:00', end: '06:00' }),
  disclaimerAccepted: false,
  permissionsPending: false,
  nightTipsSeen: false,
  freeAudioAfterReview: false,
  lastBackupAt: null,
  colorScheme: null,
};
