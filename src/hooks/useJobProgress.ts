import type { JobKind } from '../store/job';
import { useStore } from './useStore';

/** From 0 to 1 while that job runs, on that subject if one is given, and null otherwise. */
export const useJobProgress = (kind: JobKind, subjectId?: string) =>
  useStore('job', job =>
    job.kind === kind && (!subjectId || job.subjectId === subjectId) ? job.progress : null,
  );
