import type { JobKind } from '../../store/job';
import type { Core } from '../core';

/** Long work on files, one job at a time, with its progress in the job store. */
export function createJobs({ stores: { job } }: Core) {
  let running: Promise<unknown> = Promise.resolve();

  return {
    /** Null when the same job is already running, as after a double tap. */
    async run<Result>(
      kind: JobKind,
      work: (onProgress: (fraction: number) => void) => Promise<Result>,
    ) {
      const busyWith = job.getState().kind;
      if (busyWith === kind) {
        return null;
      }
      if (busyWith) {
        throw new Error('Another file is being made. Try again in a moment.');
      }
      job.setState({ kind, progress: 0 });
      const result = work(progress => job.setState({ progress })).finally(() =>
        job.setState({ kind: null }),
      );
      running = result.catch(() => {});
      return result;
    },
    finished: () => running,
  };
}

export type Jobs = ReturnType<typeof createJobs>;
