import { monitoredPeriodsOf } from '../../src/domain/sessions/timeline';
import { createPhone, noticesOf, record, startMonitoring } from '../fakes/phone';
import { msIn } from '../fakes/wavBytes';

const countIn = (phone, table) => phone.sql.execute(`SELECT count(*) AS n FROM ${table}`)[0].n;

test('deleting an incident keeps the audio; deleting its session removes only that session’s', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const kept = await record(phone, app, [70, 3]);
  const doomed = await record(phone, app, [70, 3], [35, 6], [70, 3]);
  const [first, second] = app.database.incidents.all({ sessionId: doomed.id });
  app.incidents.remove([first.id]);
  await app.sessionAudio.shareClip([second]);
  expect(phone.files.paths()).toHaveLength(3);

  await app.deletion.removeSession(doomed.id);

  expect(phone.files.paths()).toEqual([kept.audioUri]);
  expect(['sessions', 'incidents', 'levelSamples'].map(table => countIn(phone, table))).toEqual([
    1, 1, 3,
  ]);
});

test('the recording session can be neither deleted nor cut', async () => {
  const { app } = await startMonitoring();
  const { id } = app.database.sessions.findRecording();
  await expect(app.deletion.removeSession(id)).rejects.toThrow(/Stop and save/);
  await expect(app.sessionAudio.keepOnlyClips(id)).rejects.toThrow(/Stop and save/);
});

test('an incident cannot be deleted until it has ended', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([70, 3]);
  const [{ id }] = app.database.incidents.all({});
  expect(() => app.incidents.remove([id])).toThrow(/still being logged/);
  await phone.hear([35, 5]);
  app.incidents.remove([id]);
  expect(countIn(phone, 'incidents')).toBe(0);
});

test('a session started during Delete all data begins after it, and is kept', async () => {
  const { phone, app } = await startMonitoring();
  await app.monitoring.stop();
  phone.files.clearTemporary = () => new Promise(resolve => setTimeout(resolve, 500));
  await Promise.all([app.deletion.removeEverything(), app.monitoring.start(), phone.wait(600)]);
  await phone.hear([70, 3]);
  const { audioUri, incidentCount } = await app.monitoring.stop();
  expect([phone.files.paths(), incidentCount]).toEqual([[audioUri], 1]);
});

test('settings, profile and notes outlast the process, as typed', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([70, 3]);
  const text = 'O\'Brien\n"); DROP TABLE incidents; -- Łódź 🐕';
  app.incidents.setNote(app.database.incidents.all({})[0].id, ` ${text} `);
  app.preferences.saveProfile({ fullName: text });
  app.preferences.saveSettings({ thresholdDb: 61, quietHours: [] });

  const next = await phone.launch();
  expect(next.database.incidents.all({})).toMatchObject([{ note: text, inQuietHours: false }]);
  expect(next.stores.profile.getState().fullName).toBe(text);
  expect(next.stores.settings.getState()).toMatchObject({ thresholdDb: 61, minDurationSec: 2 });
});

test('on a disk too full for the database, a deletion makes its own room', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const { id } = await record(phone, app, [70, 3]);
  const { execute } = phone.sql;
  phone.sql.execute = (statement, params) => {
    if (statement === 'COMMIT' && phone.files.paths().length > 0) {
      throw new Error('database or disk is full');
    }
    return execute(statement, params);
  };
  await app.deletion.removeSession(id);
  expect([phone.files.paths(), countIn(phone, 'sessions')]).toEqual([[], 0]);
});

test('a file that Delete all data could not remove goes at the next launch, and later ones stay', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  app.preferences.saveProfile({ fullName: 'Secret' });
  await record(phone, app, [70, 3]);
  const { remove } = phone.files;
  phone.files.remove = () => Promise.reject(new Error('Locked'));
  await expect(app.deletion.removeEverything()).rejects.toThrow('Locked');
  expect(app.stores.profile.getState().fullName).toBe('');
  phone.files.remove = remove;

  const { audioUri } = await record(phone, app, [70, 3]);
  await phone.launch();
  expect(phone.files.paths()).toEqual([audioUri]);
});

test('audio whose row a power cut took is listed again, and none of it counts as monitored', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const beforeTheSession = phone.sql.snapshot();
  await app.monitoring.start();
  await phone.hear([80, 30]);
  phone.sql.replaceFile(beforeTheSession);

  await phone.launch();
  const next = await phone.launch();

  const [path] = phone.files.paths();
  const sessions = next.database.sessions.newest(9);
  expect(sessions).toMatchObject([
    {
      startedAt: '2027-01-07T23:30:00.000+01:00',
      state: 'interrupted',
      audioUri: path,
      audioBytes: 960_044,
    },
  ]);
  expect([monitoredPeriodsOf(sessions[0]), noticesOf(next)]).toEqual([[], ['killed']]);
  expect(msIn(phone.files.bytesOf(path))).toBe(30_000);
});

test('audio whose levels a power cut took is kept, and does not pass for calm', async () => {
  const { phone } = await startMonitoring();
  await phone.hear([35, 10]);
  const lastOnDisk = phone.sql.snapshot();
  await phone.hear([80, 30]);
  phone.sql.replaceFile(lastOnDisk);

  const [session] = (await phone.launch()).database.sessions.newest(9);

  expect(session.durationMs).toBeLessThanOrEqual(12_000);
  expect(msIn(phone.files.bytesOf(session.audioUri))).toBe(40_000);
});

test('after Delete all data, a session still takes its rows with it', async () => {
  const { phone, app } = await startMonitoring();
  await app.deletion.removeEverything();
  await app.deletion.removeSession((await record(phone, app, [70, 3])).id);
  expect([countIn(phone, 'incidents'), countIn(phone, 'levelSamples')]).toEqual([0, 0]);
});
