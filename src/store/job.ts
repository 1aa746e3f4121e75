import { createStore } from 'zustand/vanilla';
import type { ExportKind } from '../types';

export type JobKind =
  | ExportKind
  | 'shareClip'
  | 'keepClips'
  | 'logStretch'
  | 'sendEvidence'
  | 'backup'
  | 'restore'
  | 'deletion';

interface JobState {
  kind: JobKind | null;
  /** The session or incident that it works on, if it has one. */
  subjectId: string | null;
  /** From 0 to 1. */
  progress: number;
  /** It has been cancelled, and has yet to reach a point where it can stop. */
  cancelling: boolean;
}

export const NO_JOB: JobState = { kind: null, subjectId: null, progress: 0, cancelling: false };

export const createJobStore = () => createStore(() => NO_JOB);
