import { createStore } from 'zustand/vanilla';
import type { ExportKind } from '../types';

export type JobKind = ExportKind | 'shareClip' | 'keepClips';

/** `progress` runs from 0 to 1. */
type JobState = { kind: JobKind | null; progress: number };

export const createJobStore = () => createStore<JobState>(() => ({ kind: null, progress: 0 }));
