import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { patternOf } from '../../src/domain/diary/pattern';
import { createPhone, record, startMonitoring } from '../fakes/phone';

async function recorded({ settings = {}, ...options }, ...sounds) {
  const phone = await createPhone(options);
  const app = await phone.launch();
  app.preferences.saveSettings(settings);
  const session = await record(phone, app, ...sounds);
  const log = async (from, to) =>
    app.database.incidents.find(
      await app.sessionAudio.logStretch(session.id, { startMs: from * 1000, endMs: to * 1000 }),
    );
  return { phone, app, session, log };
}

test('noise under the threshold is logged with its true times, levels and clip', async () => {
  const { log } = await recorded({}, [42, 10], [48, 15], [51, 5], [42, 2]);
  expect(await log(10, 30)).toMatchObject({
    origin: 'markedByHand',
    startedAt: '2027-01-07T23:30:10.000+01:00',
    endedAt: '2027-01-07T23:30:30.000+01:00',
    inQuietHours: true,
    peakDb: 51,
    peakMs: 25_000,
    avgDb: 49,
    clipStartMs: 7000,
    clipEndMs: 32_000,
  });
});

test('a stretch has the levels that its session gave, whatever the settings are now', async () => {
  const settings = { calibrationOffsetDb: -4.5, weighting: 'A' };
  const { app, log } = await recorded(
    { settings, correctionDb: 12.35 },
    [30, 5],
    [60, 3],
    [30, 1],
    [64, 2],
    [30, 9],
  );
  const [{ peakDb, avgDb, peakMs, bursts, loudMs }] = app.database.incidents.all({});
  app.preferences.saveSettings({ calibrationOffsetDb: 10, weighting: 'flat', thresholdDb: 90 });
  expect(await log(5, 11)).toMatchObject({ peakDb, avgDb, peakMs, bursts, loudMs, weighting: 'A' });
});

test('what was set aside gives a stretch neither its peak nor its average', async () => {
  const { app, log } = await recorded({}, [48, 10], [80, 3], [48, 10]);
  const [{ id }] = app.database.incidents.all({});
  app.database.incidents.update(id, { setAside: true, judgedBy: 'resident' });
  expect(await log(0, 23)).toMatchObject({ peakDb: 48, avgDb: 48 });
  await expect(log(10, 13)).rejects.toThrow(/set aside/);
});

test('the phone’s own alert is not the peak of a stretch, even once its incident is deleted', async () => {
  const { app, log } = await recorded(
    { settings: { alertSound: true } },
    [48, 5],
    [60, 2],
    [90, 1],
    [48, 10],
  );
  expect(await log(0, 18)).toMatchObject({ peakDb: 60 });
  app.incidents.remove(app.database.incidents.ids({}));
  expect(await log(0, 18)).toMatchObject({ peakDb: 60 });
});

test.each([
  ['freed', ({ app, session }) => app.sessionAudio.keepOnlyClips(session.id)],
  ['missing', ({ phone }) => phone.files.remove('audio')],
])('nothing is logged from audio that is %s', async (_, lose) => {
  const night = await recorded({}, [35, 10], [70, 10], [35, 10]);
  await lose(night);
  await expect(night.log(12, 15)).rejects.toThrow(/no longer on this phone/);
  expect(night.app.database.incidents.all({})).toHaveLength(1);
});

test('a stretch is cut where audio was lost or the microphone was blocked', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([48, 10]);
  jest.setSystemTime(Date.now() + 600_000);
  await phone.hear([48, 10], [-Infinity, 20], [48, 10]);
  const { id } = await app.monitoring.stop();
  await app.sessionAudio.logStretch(id, { startMs: 5000, endMs: 45_000 });
  expect(
    app.database.incidents
      .all({})
      .map(({ startedAt, endedAt }) => `${startedAt.slice(11, 19)}-${endedAt.slice(11, 19)}`),
  ).toEqual(['23:30:05-23:30:10', '23:40:10-23:40:20', '23:40:40-23:40:45']);
});

test('a stretch over logged noise does not make it one time more', async () => {
  const { app, log } = await recorded({}, [42, 10], [70, 3], [42, 10], [70, 3], [42, 10]);
  const pattern = () => patternOf(disturbancesOf(app.database.incidents.all({}))[0]);
  const [, second] = app.database.incidents.ids({});
  await log(5, 30);
  expect(pattern()).toMatchObject({ kind: 'times', times: 2 });
  app.incidents.remove([second]);
  expect(pattern()).toMatchObject({ kind: 'bursts', loudMs: 6000 });
});
