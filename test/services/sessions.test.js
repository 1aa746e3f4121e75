import { createPhone, noticesOf, record, startMonitoring } from '../fakes/phone';
import { msIn } from '../fakes/wavBytes';

test('Acceptance check 4, background recording', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 300], [70, 20], [41, 280]);
  expect(phone.notifier.ongoing.body).toBe('10 min · 41.0 dB · 1 incident');

  await app.handleNotificationAction('stop');

  const [session] = app.database.sessions.newest(9);
  const wav = phone.files.bytesOf(session.audioUri);
  expect(session).toMatchObject({
    state: 'saved',
    endedAt: '2027-01-07T23:40:00.000+01:00',
    audioBytes: wav.length,
  });
  expect(msIn(wav)).toBe(600_000);
  expect(phone.notifier).toMatchObject({ ongoing: null, notices: [] });
  expect(phone.microphone.isOpen()).toBe(false);
});

test('double taps on Start and Stop give one saved session', async () => {
  const phone = await createPhone();
  const { monitoring, database } = await phone.launch();
  await Promise.all([monitoring.start(), monitoring.start()]);
  await phone.hear([35, 2]);
  await monitoring.start();
  await Promise.all([monitoring.stop(), monitoring.stop()]);
  expect(database.sessions.newest(9)).toMatchObject([{ state: 'saved', durationMs: 2000 }]);
});

test('a stop during the start leaves nothing running', async () => {
  const phone = await createPhone();
  const { monitoring } = await phone.launch();
  monitoring.start();
  expect(await monitoring.stop()).toMatchObject({ state: 'saved' });
  expect([phone.microphone.isOpen(), phone.notifier.ongoing]).toEqual([false, null]);
});

test('a stale notification in a fresh process only clears itself', async () => {
  const { phone } = await startMonitoring();
  await phone.hear([35, 2]);
  const app = await phone.launch();
  await app.handleNotificationAction('stop');
  expect(phone.notifier).toMatchObject({ ongoing: null, notices: [] });
  expect(app.database.sessions.newest(9)).toMatchObject([{ state: 'interrupted' }]);
});

test('a slow update cannot bring the notification back after the stop', async () => {
  const { phone, app } = await startMonitoring();
  const { showOngoing } = phone.notifier;
  phone.notifier.showOngoing = message =>
    new Promise(resolve => setTimeout(resolve, 3000, message)).then(showOngoing);
  await phone.hear([70, 2]);
  await Promise.all([app.monitoring.stop(), phone.wait(9000)]);
  expect(phone.notifier.ongoing).toBeNull();
});

test('failed notifications end nothing, and the alert falls back to the app', async () => {
  const { phone, app } = await startMonitoring();
  phone.notifier.showOngoing = phone.notifier.showAlert = () => Promise.reject(new Error('No'));
  await phone.hear([70, 12]);
  expect(app.stores.shell.getState().alert.title).toBe('Noise at 70.0 dB');
  expect(await app.monitoring.stop()).toMatchObject({ endReason: 'stopped', durationMs: 12_000 });
});

test.each([
  [[], true, true],
  [[], false, false],
  [['location'], true, false],
])(
  'with %j refused and tagging %s, the foreground service has location: %s',
  async (refused, locationEnabled, withLocation) => {
    const { phone } = await startMonitoring({ refused, settings: { locationEnabled } });
    expect(phone.notifier.ongoing).toMatchObject({ withLocation });
  },
);

test('a foreground service that was refused is told of, and starts on return to the app', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const showOngoing = jest.spyOn(phone.notifier, 'showOngoing').mockRejectedValue(new Error('No'));
  await app.monitoring.start();
  await phone.hear([35, 2]);
  expect(noticesOf(app)).toEqual(['backgroundRefused']);
  expect(phone.notifier.notices).toMatchObject([{ title: 'Keep Earwitness open' }]);

  showOngoing.mockRestore();
  app.stores.shell.setState({ inFront: true });
  await phone.wait(0);
  expect([phone.notifier.ongoing.title, noticesOf(app)]).toEqual(['Monitoring noise', []]);
});

test('the notification is posted every five minutes while the level is steady', async () => {
  const { phone } = await startMonitoring({ writesAudio: false });
  await phone.hear([35, 600]);
  const showOngoing = jest.spyOn(phone.notifier, 'showOngoing');
  await phone.hear([37, 300], [48, 60], [70, 2]);
  expect(showOngoing.mock.calls.map(([{ body }]) => body)).toEqual([
    '15 min · 37.0 dB · 0 incidents',
    '16 min · 48.0 dB · 0 incidents',
    '16 min · 70.0 dB · 1 incident',
  ]);
});

test('the live meter writes nothing, hands over to a session, and rests in the background', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  app.stores.shell.setState({ inFront: true });
  app.liveMeter.watch();
  await phone.wait(0);
  await phone.hear([80, 3]);
  expect(app.stores.live.getState().read.db).toBe(80);
  expect(phone.files.paths()).toEqual([]);

  expect(await record(phone, app, [40, 1])).toMatchObject({ peakDb: 40, durationMs: 1000 });
  await phone.wait(0);
  expect(phone.microphone.isOpen()).toBe(true);

  app.stores.shell.setState({ inFront: false });
  await phone.wait(0);
  expect(phone.microphone.isOpen()).toBe(false);
  expect(noticesOf(app)).toEqual([]);
});
