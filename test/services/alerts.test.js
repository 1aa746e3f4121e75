import { startMonitoring } from '../fakes/phone';

test('Acceptance check 2, incident detection', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 5], [70, 4], [35, 6]);
  await app.monitoring.stop();
  expect(app.database.incidents.all({})).toMatchObject([
    { peakDb: 70, startMs: 5000, endMs: 9000 },
  ]);
  expect(phone.notifier.alerts).toEqual([
    {
      title: 'Noise at 70.0 dB',
      body: 'Reached your threshold of 55 dB at 23:30.',
      withSound: false,
    },
  ]);
});

test('Acceptance check 3, short noise ignored', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([35, 5], [70, 1], [35, 6]);
  expect(await app.monitoring.stop()).toMatchObject({ peakDb: 70, incidentCount: 0 });
  expect(phone.notifier.alerts).toEqual([]);
});

test.each([
  [27.75, 1],
  [28, 2],
])('the 60 s run from the last alert raised (third incident after %d s)', async (gap, alerts) => {
  const { phone, app } = await startMonitoring();
  await phone.hear([70, 2], [35, 28], [70, 2], [35, gap], [70, 2], [35, 60]);
  expect(app.database.incidents.all({})).toHaveLength(3);
  expect(phone.notifier.alerts).toHaveLength(alerts);
});

test('a long incident raises one alert', async () => {
  const { phone } = await startMonitoring();
  await phone.hear([70, 130]);
  expect(phone.notifier.alerts).toHaveLength(1);
});

describe('with the alert sound on', () => {
  const settings = { alertSound: true };

  test('the phone does not log its own alert', async () => {
    const { phone, app } = await startMonitoring({ settings });
    await phone.hear([60, 2], [90, 1.5], [35, 6]);
    expect(phone.notifier.alerts).toMatchObject([{ withSound: true }]);
    expect(await app.monitoring.stop()).toMatchObject({ peakDb: 60 });
    expect(app.database.incidents.all({})).toMatchObject([{ endMs: 2000, peakDb: 60, avgDb: 60 }]);
    expect(phone.sql.execute('SELECT max(tenthsDb) AS peak FROM levelSamples')).toEqual([
      { peak: 600 },
    ]);
  });

  test('noise that outlasts the alert is still one burst', async () => {
    const { phone, app } = await startMonitoring({ settings });
    await phone.hear([60, 2], [90, 1.5], [60, 1.5]);
    expect(app.database.incidents.all({})).toMatchObject([
      { endMs: 5000, peakDb: 60, bursts: 1, loudMs: 5000 },
    ]);
  });
});
