import { NOTICES } from '../../src/domain/sessions/notices';
import { noticesOf, startMonitoring, statusOf } from '../fakes/phone';
import { msIn } from '../fakes/wavBytes';

const MINUTE = 60_000;

const sessionsOf = app => app.database.sessions.newest(99).reverse();

async function takeCall() {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 4], [70, 3]);
  phone.microphone.inCall = true;
  phone.microphone.fail('call');
  await phone.wait(0);
  return { phone, app };
}

test.each([
  ['call', phone => phone.microphone.fail('call')],
  ['microphoneTaken', phone => phone.microphone.fail('interrupted')],
  ['microphoneLost', phone => phone.microphone.fail('read_failed')],
  ['microphoneLost', phone => phone.wait(7000)],
])(
  'after %s the session is kept, and a new one goes on by the same rules',
  async (reason, strike) => {
    const { phone, app } = await startMonitoring();
    const clearOngoing = jest.spyOn(phone.notifier, 'clearOngoing');
    app.preferences.saveSettings({ thresholdDb: 90, calibrationOffsetDb: 5 });
    await phone.hear([35, 4], [70, 3]);
    await strike(phone);
    await phone.wait(0);
    expect([statusOf(app), phone.notifier.ongoing.title]).toEqual([
      'paused',
      'Monitoring is paused',
    ]);

    await phone.wait(2000);
    await phone.hear([60, 3]);
    expect([statusOf(app), phone.notifier.ongoing.title]).toEqual([
      'recording',
      'Monitoring noise',
    ]);
    expect(clearOngoing).not.toHaveBeenCalled();
    expect(phone.notifier.alerts).toHaveLength(1);
    await app.monitoring.stop();

    const next = await phone.launch();
    const [first, second] = sessionsOf(next);
    expect(first).toMatchObject({ state: 'interrupted', endReason: reason, durationMs: 7000 });
    expect(second).toMatchObject({ state: 'saved', thresholdDb: 55, calibrationOffsetDb: 0 });
    expect(msIn(phone.files.bytesOf(first.audioUri))).toBe(7000);
    expect(next.database.incidents.all({})).toMatchObject([{ peakDb: 70 }, { peakDb: 60 }]);
    expect(next.stores.shell.getState().notices).toEqual([
      { kind: reason, sessionId: first.id, at: first.endedAt, resumedAt: second.startedAt },
    ]);
  },
);

test('it waits out a call, and says that the phone refuses', async () => {
  const { phone, app } = await takeCall();
  await phone.wait(29 * MINUTE);
  expect([statusOf(app), phone.microphone.isOpen()]).toEqual(['paused', false]);
  expect(phone.notifier.ongoing.body).toMatch(/refuses the microphone.*until 00:00/);
  expect(phone.files.paths()).toHaveLength(1);

  phone.microphone.inCall = false;
  await phone.wait(2000);
  expect(sessionsOf(app)).toMatchObject([
    { endReason: 'call' },
    { state: 'recording', startedAt: '2027-01-07T23:59:09.000+01:00' },
  ]);
});

test('after 30 minutes it gives up, and says so', async () => {
  const { phone, app } = await takeCall();
  await phone.wait(30 * MINUTE);
  phone.microphone.inCall = false;
  await phone.wait(MINUTE);
  expect([statusOf(app), noticesOf(app)]).toEqual(['idle', ['notResumed', 'call']]);
  expect(phone.notifier).toMatchObject({ ongoing: null, notices: [NOTICES.notResumed] });
  expect(sessionsOf(app)).toHaveLength(1);
});

test.each([
  [29, 'recording'],
  [31, 'idle'],
])('an app that was suspended for %d minutes is %s when it is opened', async (minutes, status) => {
  const { phone, app } = await takeCall();
  phone.microphone.inCall = false;
  jest.setSystemTime(Date.now() + minutes * MINUTE);
  app.stores.shell.setState({ inFront: true });
  await phone.wait(0);
  expect(statusOf(app)).toBe(status);
});

test('the 30 minutes run from the last audio, however late its loss is noticed', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 4]);
  jest.setSystemTime(Date.now() + 6 * 60 * MINUTE);
  await phone.wait(10_000);
  expect([statusOf(app), sessionsOf(app).length]).toEqual(['idle', 1]);
});

test('Stop & save during a pause ends the night', async () => {
  const { phone, app } = await takeCall();
  await app.handleNotificationAction('stop');
  phone.microphone.inCall = false;
  await phone.wait(MINUTE);
  expect([statusOf(app), phone.notifier.ongoing]).toEqual(['idle', null]);
  expect(sessionsOf(app)).toMatchObject([{ id: app.stores.shell.getState().savedSessionId }]);
});

test('a kill during a pause leaves the interrupted session and its notice', async () => {
  const { phone } = await takeCall();
  const next = await phone.launch();
  expect([statusOf(next), noticesOf(next), phone.notifier.ongoing]).toEqual([
    'idle',
    ['call'],
    null,
  ]);
});

test('a microphone that opens and gives nothing leaves no empty sessions', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 4]);
  await phone.wait(33 * MINUTE);
  expect([statusOf(app), noticesOf(app)]).toEqual(['idle', ['notResumed', 'microphoneLost']]);
  expect(app.stores.shell.getState().notices[1].resumedAt).toBeNull();
  expect([sessionsOf(app).length, phone.files.paths().length]).toEqual([1, 1]);
});

test('each interruption of a night has its own 30 minutes', async () => {
  const { phone, app } = await takeCall();
  for (let call = 0; call < 2; call += 1) {
    await phone.wait(20 * MINUTE);
    phone.microphone.inCall = false;
    await phone.wait(2000);
    await phone.hear([35, 10]);
    phone.microphone.inCall = true;
    phone.microphone.fail('call');
  }
  await phone.wait(0);
  expect([statusOf(app), sessionsOf(app).length]).toEqual(['paused', 3]);
});
