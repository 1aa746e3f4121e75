import type { Timestamp } from './time';

export type Weighting = 'flat' | 'A';
export type ColorScheme = 'light' | 'dark';

/** How the calibration offset was set. Format 1 did not record it. */
export type OffsetSource = 'none' | 'hand' | 'referenceMeter' | 'unrecorded';

export interface QuietWindow {
  /** The day on which the window starts; 0 is Sunday. */
  weekday: number;
  /** `HH:mm`, included. */
  start: string;
  /** `HH:mm`, excluded. The same time as `start` means 24 hours. */
  end: string;
}

export interface Settings {
  thresholdDb: number;
  minDurationSec: number;
  endGapSec: number;
  calibrationOffsetDb: number;
  offsetSource: OffsetSource;
  weighting: Weighting;
  repeatedBursts: boolean;
  locationEnabled: boolean;
  alertSound: boolean;
  /** A weekday may have several windows, or none. Where they overlap, the time counts once. */
  quietHours: QuietWindow[];
  disclaimerAccepted: boolean;
  /** Onboarding has still to ask for the permissions. */
  permissionsPending: boolean;
  nightTipsSeen: boolean;
  freeAudioAfterReview: boolean;
  lastBackupAt: Timestamp | null;
  /** Null follows the system. */
  colorScheme: ColorScheme | null;
}
