import { assertRoom, type RoomClaim } from '../../domain/storage/freeSpace';
import type { Stores } from '../../store';
import { type JobKind, NO_JOB } from '../../store/job';
import { isMonitoring } from '../../store/monitoring';
import type { Device, OnProgress } from '../../types';

/**
 * `onProgress` throws once the job has to stop, so work clears up as after any failure.
 * `ensureRoom` rejects with a `NoRoomError` unless that many more bytes can safely be written.
 */
type Work<Result> = (
  onProgress: OnProgress,
  ensureRoom: (bytes: number) => Promise<void>,
) => Promise<Result>;

interface JobHost {
  device: Device;
  stores: Pick<Stores, 'job' | 'monitoring'>;
}

/** Long work on files, one job at a time, with its progress in the job store. */
export function createJobs({ device, stores: { job, monitoring } }: JobHost) {
  let running: Promise<unknown> = Promise.resolve();

  async function perform<Result>(work: Work<Result>) {
    const cancelled = new Error('The job was cancelled.');
    let claim: RoomClaim | null = null;

    function checkMayGoOn() {
      if (job.getState().cancelling) {
        throw cancelled;
      }
      // Again at each step, since a session may have started meanwhile.
      if (claim) {
        assertRoom(claim, isMonitoring(monitoring.getState()));
      }
    }

    function onProgress(progress: number) {
      checkMayGoOn();
      job.setState({ progress });
    }

    async function ensureRoom(bytes: number) {
      claim = { bytes, freeBytes: (await device.files.freeBytes()) ?? Infinity };
      checkMayGoOn();
    }

    try {
      return await work(onProgress, ensureRoom);
    } catch (error) {
      if (error === cancelled) {
        return null;
      }
      throw error;
    } finally {
      job.setState(NO_JOB);
    }
  }

  /** Null when it was cancelled, or is already running, as after a double tap. */
  async function run<Result>(
    what: JobKind | { kind: JobKind; subjectId: string },
    work: Work<Result>,
  ) {
    const { kind, subjectId } = typeof what === 'string' ? { kind: what, subjectId: null } : what;
    const current = job.getState();
    if (current.kind === kind && current.subjectId === subjectId) {
      return null;
    }
    if (current.kind) {
      throw new Error('Another file is being made. Try again in a moment.');
    }
    job.setState({ kind, subjectId });
    const result = perform(work);
    running = result.catch(() => {});
    return result;
  }

  return {
    state: job,
    run,

    /** Waits its turn, so that no job loses a file or a row that it is working on. */
    async runDeletion(work: () => Promise<void>) {
      while (job.getState().kind) {
        await running;
      }
      await run('deletion', work);
    },

    cancel() {
      job.setState(({ kind }) => ({ cancelling: kind !== null }));
    },
  };
}

export type Jobs = ReturnType<typeof createJobs>;

/** Reports a step's progress as the part of a job that lies between two fractions. */
export const progressBetween =
  (onProgress: OnProgress, from: number, to: number): OnProgress =>
  fraction =>
    onProgress(from + fraction * (to - from));
