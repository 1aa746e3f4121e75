import { createStore } from 'zustand/vanilla';
import { watchForDamage } from './database/errors';
import { STOP_FIRST } from './domain/sessions/notices';
import { type Runtime, startRuntime } from './runtime';
import { commitReplacement, finishReplacement } from './services/backup/replacement';
import { createRestore } from './services/backup/restore';
import { createJobs } from './services/storage/jobs';
import { createRescue } from './services/storage/rescue';
import { createJobStore } from './store/job';
import { createMonitoringStore, isMonitoring } from './store/monitoring';
import type { Device, NotificationAction } from './types';

interface LaunchState {
  runtime: Runtime | null;
  /** Why the screens cannot be shown. A runtime, and its session, may still be running. */
  failure: Error | null;
  /** Counts the runtimes, so that no screen outlives its own. */
  launches: number;
}

/**
 * Starts the runtime, once a process and again when its data is replaced. It holds what must work
 * even when the database does not.
 */
export function createLauncher(device: Device) {
  const state = createStore<LaunchState>(() => ({ runtime: null, failure: null, launches: 0 }));
  const jobsWithoutRuntime = createJobs({
    device,
    stores: { job: createJobStore(), monitoring: createMonitoringStore() },
  });
  const jobs = () => state.getState().runtime?.jobs ?? jobsWithoutRuntime;
  const stores = () => state.getState().runtime?.stores;

  function fail(error: Error) {
    state.setState(({ failure }) => ({ failure: failure ?? error }));
  }

  // A moment later, since damage is often met in the middle of a render.
  const openDatabase = async () =>
    watchForDamage(await device.openDatabase(), error => Promise.resolve(error).then(fail));

  async function launch() {
    try {
      await device.closeDatabase();
      await finishReplacement(device.files);
      const runtime = await startRuntime({ ...device, openDatabase });
      state.setState(({ launches }) => ({ runtime, launches: launches + 1 }));
    } catch (error) {
      fail(error as Error);
    }
    return state.getState().runtime;
  }

  let launched = launch();

  function assertIdle() {
    const monitoring = stores()?.monitoring.getState();
    if (monitoring && isMonitoring(monitoring)) {
      throw new Error(STOP_FIRST);
    }
  }

  async function switchToStaged() {
    assertIdle();
    await device.notifier.clearAll();
    await commitReplacement(device.files);
    state.setState({ runtime: null, failure: null });
    launched = launch();
    if (!(await launched)) {
      throw state.getState().failure;
    }
  }

  return {
    state,
    jobs,
    fail,
    /** Gives null when the launch failed. */
    launched: () => launched,
    rescue: createRescue(device, jobs),
    restore: createRestore(device, {
      jobs,
      assertIdle,
      switchToStaged,
      settings: () => stores()?.settings.getState(),
    }),

    tryAgain() {
      const { runtime, failure } = state.getState();
      state.setState({ failure: null });
      if (failure && !runtime) {
        launched = launch();
      }
    },

    async handleNotificationAction(action: NotificationAction) {
      const runtime = await launched;
      await (runtime ? runtime.handleNotificationAction(action) : device.notifier.clearOngoing());
    },
  };
}

export type Launcher = ReturnType<typeof createLauncher>;
