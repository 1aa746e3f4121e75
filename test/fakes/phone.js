import { createLauncher } from '../../src/launcher';
import { createFakeArchives } from './archives';
import { createFakeClock } from './clock';
import { createFakeDisk } from './disk';
import { createFakeFilePicker } from './filePicker';
import { createFakeMicrophone } from './microphone';
import { createFakeNotifier } from './notifier';
import { createFakePlayer } from './player';
import { createProcess } from './process';
import { script, toneAt } from './signals';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
afterEach(() => jest.clearAllTimers());

/** That of the process which this test started last. */
export let latestLauncher;

async function runtimeOf(launcher) {
  return (await launcher.launched()) ?? Promise.reject(launcher.state.getState().failure);
}

/** A phone whose files and database outlast its processes. Time passes only with its audio. */
export async function createPhone({
  now = '2027-01-07T23:30:00+01:00',
  timeZone = 'Europe/Berlin',
  refused = [],
  ...recorder
} = {}) {
  jest.setSystemTime(new Date(now));
  const { files, sql, databaseAccess } = await createFakeDisk();
  const isGranted = async kind => !phone.refused.includes(kind);

  const parts = {
    files,
    archives: createFakeArchives(files),
    filePicker: createFakeFilePicker(files),
    microphone: createFakeMicrophone(files, recorder),
    notifier: createFakeNotifier(),
    player: createFakePlayer(files),
    locator: { locate: jest.fn(async () => ({ lat: 52.52, lon: -13.405, accuracyM: 12 })) },
    permissions: { check: isGranted, request: jest.fn(isGranted), openSettings: jest.fn() },
    printer: { print: ({ html }, path) => files.writeText(path, html) },
    sharer: { share: jest.fn(async () => {}) },
  };

  function endProcess() {
    phone.process?.kill();
    // Clearing the timers also turns the clock back.
    const killedAt = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(killedAt);
    parts.microphone.die();
    // An open transaction dies with its process.
    sql.execute('SAVEPOINT killed');
    sql.execute('ROLLBACK');
  }

  const phone = {
    ...parts,
    sql,
    timeZone,
    clock: createFakeClock(() => phone.timeZone),
    refused,

    /** Kills the running process, if there is one. Gives nothing if the new one dies too. */
    launch(callsToLive) {
      endProcess();
      const process = (phone.process = createProcess(callsToLive));
      const device = {
        ...Object.fromEntries(
          Object.entries(parts).map(([name, part]) => [name, process.guard(part)]),
        ),
        clock: phone.clock,
        info: { model: 'Test phone', appVersion: '1.0.0', locale: 'en-GB' },
        ...process.guard(databaseAccess),
        openDatabase: async () =>
          process.guard(await databaseAccess.openDatabase(), () => {
            throw new Error('Killed');
          }),
      };
      latestLauncher = phone.launcher = createLauncher(device);
      return Promise.race([process.died, runtimeOf(phone.launcher)]);
    },

    wait: ms => jest.advanceTimersByTimeAsync(ms),

    /** Plays pairs of level and seconds into the microphone. */
    async hear(...sounds) {
      for (const db of script(...sounds)) {
        jest.advanceTimersByTime(250);
        parts.microphone.deliver(toneAt(db));
        await null;
      }
      await phone.wait(0);
    },
  };
  return phone;
}

export async function startMonitoring({ settings = {}, ...options } = {}) {
  const phone = await createPhone(options);
  const app = await phone.launch();
  app.preferences.saveSettings(settings);
  await app.monitoring.start();
  return { phone, app };
}

/** Records and saves one session. */
export async function record(phone, app, ...sounds) {
  await app.monitoring.start();
  await phone.hear(...sounds);
  return app.monitoring.stop();
}

export const statusOf = app => app.stores.monitoring.getState().status;

export const noticesOf = app => app.stores.shell.getState().notices.map(({ kind }) => kind);
