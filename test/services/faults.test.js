import { NOTICES } from '../../src/domain/sessions/notices';
import { createPhone, noticesOf, record, startMonitoring } from '../fakes/phone';
import { pcmOf, script } from '../fakes/signals';
import { msIn } from '../fakes/wavBytes';

const setFreeSpace = (phone, bytes) => (phone.files.freeBytes = async () => bytes);
const statusOf = app => app.stores.monitoring.getState().status;

test.each([
  ['call', 'interrupted', phone => phone.microphone.fail('interrupted')],
  ['microphoneLost', 'interrupted', phone => phone.microphone.fail('read_failed')],
  ['microphoneLost', 'interrupted', phone => phone.wait(7000)],
  ['audioWriteFailed', 'saved', phone => phone.microphone.fail('write_failed')],
  ['storageFull', 'saved', phone => setFreeSpace(phone, 49e6) && phone.hear([35, 40])],
])(
  '%s ends the session as %s, with its evidence and a lasting notice',
  async (reason, state, strike) => {
    const { phone, app } = await startMonitoring();
    await phone.hear([35, 4], [70, 3]);
    await strike(phone);
    await phone.wait(0);

    expect(statusOf(app)).toBe('idle');
    expect(phone.notifier).toMatchObject({ ongoing: null, notices: [NOTICES[reason]] });
    const next = await phone.launch();
    const [session] = next.database.sessions.newest(9);
    expect(session).toMatchObject({ state, endReason: reason });
    expect(msIn(phone.files.bytesOf(session.audioUri))).toBe(session.durationMs);
    expect(next.database.incidents.all({})).toMatchObject([{ startMs: 4000, endMs: 7000 }]);
    expect(noticesOf(next)).toEqual([reason]);
  },
);

test('under 200 MB it warns once, and records on', async () => {
  const { phone, app } = await startMonitoring();
  setFreeSpace(phone, 199e6);
  await phone.hear([35, 31]);
  const { notices } = app.stores.shell.getState();
  await phone.hear([35, 61]);
  expect(notices).toMatchObject([{ kind: 'storageLow' }]);
  expect(app.stores.shell.getState().notices).toBe(notices);
  expect(statusOf(app)).toBe('recording');
});

test.each([
  ['noRoomToStart', (phone, isBroken) => setFreeSpace(phone, isBroken ? 49e6 : null)],
  ['microphoneBusy', (phone, isBroken) => (phone.microphone.busy = isBroken)],
])('%s refuses the start and leaves no session', async (kind, setBroken) => {
  const phone = await createPhone();
  const app = await phone.launch();
  setBroken(phone, true);
  await app.monitoring.start();
  expect([statusOf(app), noticesOf(app), app.database.sessions.newest(9)]).toEqual([
    'idle',
    [kind],
    [],
  ]);

  setBroken(phone, false);
  await app.monitoring.start();
  expect([statusOf(app), noticesOf(app)]).toEqual(['recording', []]);
});

test('ten seconds of zeros raise a notice, and recording goes on', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([0, 9.75], [35, 1], [0, 9.75]);
  expect(noticesOf(app)).toEqual([]);
  await phone.hear([0, 0.25]);
  expect([statusOf(app), noticesOf(app)]).toEqual(['recording', ['microphoneSilent']]);
  expect(phone.notifier.notices).toEqual([NOTICES.microphoneSilent]);

  await phone.hear([0, 5], [35, 1]);
  expect(await app.monitoring.stop()).toMatchObject({
    avgDb: 35,
    backgroundDb: 35,
    silences: [{ startMs: 10_750, endMs: 25_750 }],
  });
});

test('buffers queued behind a busy thread are no stall', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 1]);
  jest.setSystemTime(Date.now() + 20_000);
  await phone.wait(1000);
  await phone.hear([35, 20]);
  expect(statusOf(app)).toBe('recording');
});

test.each([
  [90, 90, 'recording'],
  [30, 0, 'recording'],
  [90, 0, 'idle'],
])(
  'after %d s with frozen timers and %d s of queued audio, it is %s',
  async (gap, queued, status) => {
    const { phone, app } = await startMonitoring();
    await phone.hear([35, 1]);
    jest.setSystemTime(Date.now() + gap * 1000);
    phone.microphone.deliver(pcmOf(script([35, queued])));
    await phone.hear([35, 3]);
    expect(statusOf(app)).toBe(status);
  },
);

test('an incident whose first write fails is stored by the stop that follows', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 0.5], [70, 1.75]);
  jest.spyOn(phone.sql, 'execute').mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  await phone.hear([70, 0.25]);
  expect(app.database.sessions.newest(9)).toMatchObject([
    { state: 'saved', endReason: 'databaseWriteFailed', incidentCount: 1 },
  ]);
});

test('a database that takes no more writes stops the session, which closes once it does', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([70, 3]);
  phone.sql.execute('PRAGMA query_only = ON');
  await phone.hear([70, 1]);
  expect([statusOf(app), noticesOf(app)]).toEqual(['idle', ['databaseWriteFailed']]);
  expect(phone.notifier).toMatchObject({ ongoing: null, notices: [NOTICES.databaseWriteFailed] });

  phone.sql.execute('PRAGMA query_only = OFF');
  app.stores.shell.setState({ inFront: true });
  await phone.wait(0);
  expect(app.database.sessions.findRecording()).toBeUndefined();
  await record(phone, app, [35, 1]);
  expect(app.database.sessions.newest(9)).toMatchObject([
    { endReason: 'stopped' },
    { endReason: 'databaseWriteFailed', incidentCount: 1 },
  ]);
});

test('a session is saved at 18 hours', async () => {
  const { phone, app } = await startMonitoring({ writesAudio: false });
  const tenSeconds = pcmOf(script([35, 10]));
  for (let seconds = 10; seconds < 18 * 3600; seconds += 10) {
    phone.microphone.deliver(tenSeconds);
  }
  await phone.hear([35, 9.75]);
  expect(statusOf(app)).toBe('recording');
  await phone.hear([35, 0.25]);
  expect(app.database.sessions.newest(9)).toMatchObject([
    { state: 'saved', durationMs: 18 * 3_600_000 },
  ]);
  expect(noticesOf(app)).toEqual(['timeLimit']);
}, 240_000);

test('recovery in another time zone keeps the recorded times', async () => {
  const { phone } = await startMonitoring();
  await phone.hear([70, 5]);
  phone.timeZone = 'America/Chicago';
  const app = await phone.launch();
  expect(app.database.sessions.newest(9)).toMatchObject([
    { endedAt: '2027-01-07T23:30:05.000+01:00' },
  ]);
});
