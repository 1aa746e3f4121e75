import { createPhone, record } from '../fakes/phone';
import { everythingOn } from '../storedData';

async function withSlowDisk() {
  const phone = await createPhone();
  const app = await phone.launch();
  const session = await record(phone, app, [35, 5], [70, 3], [35, 20], [70, 3]);
  const { read } = phone.files;
  phone.files.read = (...range) =>
    new Promise(resolve => setTimeout(resolve, 100)).then(() => read(...range));
  return { phone, app, session, keepClips: () => app.sessionAudio.keepOnlyClips(session.id) };
}

test('two different jobs never run at once, nor one job on two subjects', async () => {
  const { phone, app, session, keepClips } = await withSlowDisk();
  const first = keepClips();
  const second = jest.fn(async () => 'done');

  await expect(app.jobs.run('csv', second)).rejects.toThrow(/Another file/);
  await expect(app.jobs.run({ kind: 'keepClips', subjectId: 'other' }, second)).rejects.toThrow(
    /Another file/,
  );
  expect(await keepClips()).toBeNull();
  expect(second).not.toHaveBeenCalled();
  expect(app.stores.job.getState()).toMatchObject({ kind: 'keepClips', subjectId: session.id });

  await Promise.all([first, phone.wait(1000)]);
  expect(await app.jobs.run('csv', second)).toBe('done');
});

test.each([
  ['its session', (app, { id }) => app.deletion.removeSession(id)],
  ['all data', app => app.deletion.removeEverything()],
])('deleting %s waits for a job, and then takes what that made', async (_, remove) => {
  const { phone, app, session, keepClips } = await withSlowDisk();
  const work = [keepClips(), remove(app, session)];
  await phone.wait(150);
  expect(app.database.sessions.find(session.id)).toBeDefined();

  const [kept] = await Promise.all([...work, phone.wait(1000)]);
  expect(kept.freedBytes).toBeGreaterThan(0);
  expect([app.database.sessions.newest(9), phone.files.paths()]).toEqual([[], []]);
});

test('a cancelled job changes nothing, and the next one is not cancelled', async () => {
  const { phone, app, keepClips } = await withSlowDisk();
  const before = everythingOn(phone);
  const cancelled = keepClips();
  await phone.wait(150);
  app.jobs.cancel();
  await phone.wait(1000);
  expect([await cancelled, everythingOn(phone)]).toEqual([null, before]);

  app.jobs.cancel();
  const [kept] = await Promise.all([keepClips(), phone.wait(1000)]);
  expect(kept.freedBytes).toBeGreaterThan(0);
});

test.each([
  [
    146,
    150,
    true,
    'This needs 225 MB of free space, so that monitoring can go on. Free 75 MB more, then try again.',
  ],
  [146, 40, false, 'This needs 156 MB of free space. Free 116 MB more, then try again.'],
  [60, 150, true, 'done'],
  [20, 40, false, 'done'],
  [146, null, true, 'done'],
])(
  'work of %i MB with %s MB free, monitoring %s: %s',
  async (mb, freeMb, isMonitoring, outcome) => {
    const phone = await createPhone();
    const app = await phone.launch();
    phone.files.freeBytes = async () => freeMb && freeMb * 1e6;
    if (isMonitoring) {
      await app.monitoring.start();
    }
    const job = app.jobs.run('backup', (_, ensureRoom) => ensureRoom(mb * 1e6).then(() => 'done'));
    expect(await job.catch(error => error.message)).toBe(outcome);
  },
);

test('a job gives way to a session that starts meanwhile and needs its room', async () => {
  const { phone, app, session, keepClips } = await withSlowDisk();
  phone.files.freeBytes = async () => 60e6;
  const job = keepClips().catch(error => error.message);
  await phone.wait(150);
  await app.monitoring.start();
  await phone.hear([35, 1]);
  await phone.wait(500);

  expect(await job).toMatch(/so that monitoring can go on/);
  expect(phone.files.paths()).toEqual([
    session.audioUri,
    app.database.sessions.findRecording().audioUri,
  ]);
});
