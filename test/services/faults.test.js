import { NOTICES } from '../../src/domain/sessions/notices';
import { createPhone, noticesOf, record, startMonitoring, statusOf } from '../fakes/phone';
import { pcmOf, script } from '../fakes/signals';
import { msIn } from '../fakes/wavBytes';

const setFreeSpace = (phone, bytes) => (phone.files.freeBytes = async () => bytes);

test.each([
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

const REFUSALS = [
  ['noRoomToStart', (phone, isBroken) => setFreeSpace(phone, isBroken ? 49e6 : null)],
  ['microphoneBusy', (phone, isBroken) => (phone.microphone.busy = isBroken)],
];

test.each(REFUSALS)('%s refuses the start and leaves no session', async (kind, setBroken) => {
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

test('the warning of low space goes once there is room', async () => {
  const { phone, app } = await startMonitoring();
  setFreeSpace(phone, 199e6);
  await phone.hear([35, 1]);
  expect(noticesOf(app)).toEqual(['storageLow']);
  setFreeSpace(phone, 201e6);
  await phone.hear([35, 30]);
  expect(noticesOf(app)).toEqual([]);
});

test.each(REFUSALS)('%s goes with its cause', async (kind, setBroken) => {
  const phone = await createPhone();
  const app = await phone.launch();
  setBroken(phone, true);
  app.stores.shell.setState({ inFront: true });
  app.liveMeter.watch();
  await app.monitoring.start();
  await phone.hear([35, 3]);
  expect(noticesOf(app)).toEqual([kind]);

  setBroken(phone, false);
  await phone.wait(2000);
  await phone.hear([35, 1]);
  expect(noticesOf(app)).toEqual([]);
  expect(noticesOf(await phone.launch())).toEqual([]);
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

test.each([
  ['a constant −1', () => -1],
  ['a flicker between 0 and −1', index => -(index % 2)],
])('%s is a blocked microphone, whose notice goes when it is free', async (_, sampleAt) => {
  const { phone, app } = await startMonitoring({ correctionDb: 12.35 });
  const samples = Int16Array.from({ length: 160_000 }, (_sample, index) => sampleAt(index));
  jest.setSystemTime(Date.now() + 10_000);
  phone.microphone.deliver(Buffer.from(samples.buffer));
  await phone.hear([25, 59]);
  expect(noticesOf(app)).toEqual(['microphoneSilent']);
  await phone.hear([25, 1]);
  expect(noticesOf(app)).toEqual([]);
  const session = await app.monitoring.stop();
  expect(session.silences).toEqual([{ startMs: 0, endMs: 10_000 }]);
  expect(session.backgroundDb).toBeCloseTo(37.35, 0);
});

test('a gated or dropping microphone writes no more in its tenth round than in its second', async () => {
  const { phone, app } = await startMonitoring();
  const execute = jest.spyOn(phone.sql, 'execute');
  const written = [];
  for (let round = 0; round < 10; round += 1) {
    execute.mockClear();
    await phone.hear([0, 10], [40, 1]);
    await phone.wait(3000);
    await phone.hear([40, 9]);
    const writes = execute.mock.calls.filter(([text]) =>
      /sessions SET|silences|clockMarks/.test(text),
    );
    written.push(JSON.stringify(writes).length);
  }
  const { silences, clockMarks } = await app.monitoring.stop();
  expect([silences.length, clockMarks.length]).toEqual([10, 10]);
  expect(written[9]).toBeLessThan(written[1] * 1.05);
});

test('buffers queued behind a busy thread are no stall', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 1]);
  jest.setSystemTime(Date.now() + 20_000);
  await phone.wait(1000);
  await phone.hear([35, 20]);
  expect(statusOf(app)).toBe('recording');
});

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
