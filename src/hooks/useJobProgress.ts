import type { JobKind } from '../store/job';
import { useStore } from './useStore';

/** From 0 to 1 while that job runs, and null otherwise. */
export const useJobProgress = (kind: JobKind) =>
  useStore('job', job => (job.kind === kind ? job.progress : null));
