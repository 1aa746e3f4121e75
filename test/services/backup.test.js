import { pack, unpack } from '../fakes/archives';
import { createPhone, noticesOf, record } from '../fakes/phone';
import { FORMAT_1_FILES } from '../formats/format1';
import {
  backUp,
  clipsOf,
  createUsedPhone,
  everythingOn,
  filesOf,
  restore,
  rowsOf,
  sha256,
  zeroPageOf,
} from '../storedData';

async function usedPhone() {
  const phone = await createUsedPhone();
  return { phone, app: await phone.launch() };
}

async function otherPhone() {
  const phone = await createPhone();
  const app = await phone.launch();
  app.preferences.saveSettings({ disclaimerAccepted: true });
  await record(phone, app, [70, 3]);
  return { phone, app };
}

describe('a backup', () => {
  test('brings every record, export and clip to a new phone, and changes none on the old', async () => {
    const { phone, app } = await usedPhone();
    const before = everythingOn(phone);
    const bytes = await backUp(phone, app);
    const newPhone = await createPhone();
    await newPhone.launch();

    const restored = await restore(newPhone, bytes);

    const anyRows = expect.any(Array);
    expect(everythingOn(phone)).toEqual({ ...before, rows: { ...before.rows, settings: anyRows } });
    expect(rowsOf(newPhone)).toEqual({
      ...before.rows,
      sessions: before.rows.sessions.map(session => ({
        ...session,
        clipsOnly: 1,
        audioBytes: newPhone.files.bytesOf(session.audioUri).length,
      })),
      incidents: anyRows,
      settings: anyRows,
      notices: [],
    });
    expect(clipsOf(newPhone, restored)).toEqual(clipsOf(phone, app));
    expect(filesOf(newPhone, 'exports')).toEqual(filesOf(phone, 'exports'));
    expect(newPhone.files.paths().sort()).toEqual(phone.files.paths().sort());
    expect(restored.stores.settings.getState()).toEqual({
      ...app.stores.settings.getState(),
      lastBackupAt: '2027-01-07T23:30:00.000+01:00',
      permissionsPending: true,
    });
  });

  test('gives its size first, and holds no more of a night than its clips', async () => {
    const { phone, app } = await otherPhone();
    await record(phone, app, [35, 60], [70, 4], [35, 60]);
    const { bytes } = await app.backup.plan();
    const contents = Object.entries(unpack(await backUp(phone, app)));

    const audio = contents.filter(([path]) => path.startsWith('audio/'));
    expect(audio.map(([, wav]) => (wav.length - 44) / 32).sort((a, b) => a - b)).toEqual([
      3000, 10_000,
    ]);
    expect(contents.reduce((sum, [, file]) => sum + file.length, 0) / bytes).toBeCloseTo(1, 1);
    expect(phone.filePicker.saved[0].name).toBe('earwitness-backup-2027-01-07.zip');
  });

  test('leaves the running session out, and running', async () => {
    const { phone, app } = await otherPhone();
    await app.monitoring.start();
    await phone.hear([70, 3]);
    const { counts } = await app.backup.plan();
    const manifest = JSON.parse(unpack(await backUp(phone, app))['backup.json']);
    await phone.hear([70, 3]);

    expect(counts).toMatchObject({ sessions: 1, incidents: 1 });
    expect(manifest.counts).toEqual(counts);
    expect(await app.monitoring.stop()).toMatchObject({ durationMs: 6000, incidentCount: 1 });
  });

  test('keeps the records of a session whose audio is gone', async () => {
    const { phone, app } = await otherPhone();
    await phone.files.remove('audio');
    const restored = await restore(phone, await backUp(phone, app));
    expect(restored.database.sessions.newest(9)).toMatchObject([{ incidentCount: 1 }]);
  });

  test.each([
    [
      'is cancelled',
      (_, app) =>
        app.stores.job.subscribe(job => job.progress > 0.2 && !job.cancelling && app.jobs.cancel()),
      null,
    ],
    ['is not saved', phone => (phone.filePicker.save = async () => false), false],
    [
      'lacks room',
      phone => (phone.files.freeBytes = async () => 12e6),
      expect.stringMatching(/needs 1\d MB/),
    ],
    ['fails', phone => (phone.archives.zip = () => Promise.reject(new Error('Broken'))), 'Broken'],
  ])('that %s leaves no copy, and does not count as one', async (_, arrange, outcome) => {
    const { phone, app } = await usedPhone();
    const before = everythingOn(phone);
    arrange(phone, app);
    expect(await app.backup.save().catch(error => error.message)).toEqual(outcome);
    expect([everythingOn(phone), phone.filePicker.saved]).toEqual([before, []]);
  });
});

describe('a restore', () => {
  let backup;
  beforeAll(async () => {
    const { phone, app } = await usedPhone();
    backup = await backUp(phone, app);
  });

  const changed = changes =>
    Object.fromEntries(
      Object.entries({ ...unpack(backup), ...changes }).filter(([, bytes]) => bytes !== null),
    );
  const manifestWith = changes => ({
    'backup.json': JSON.stringify({ ...JSON.parse(unpack(backup)['backup.json']), ...changes }),
  });
  const [AUDIO] = Object.keys(FORMAT_1_FILES);

  /** With checksums that agree. */
  function remade(changes) {
    const contents = changed({ ...changes, SHA256SUMS: null });
    const lines = Object.keys(contents)
      .sort()
      .map(path => `${sha256(contents[path])}  ${path}\n`);
    return pack({ ...contents, SHA256SUMS: lines.join('') });
  }

  async function withRecords(change) {
    const { phone } = await usedPhone();
    change(phone);
    return remade({ 'records.sqlite': phone.sql.snapshot() });
  }
  const afterRunning = statement => () => withRecords(({ sql }) => sql.execute(statement));

  test.each([
    ['is empty', () => Buffer.alloc(0), /not an Earwitness backup/],
    ['is no archive', () => Buffer.from('%PDF-1.7'), /not an Earwitness backup/],
    [
      'is another archive',
      () => pack({ 'report.pdf': 'x', SHA256SUMS: '' }),
      /not an Earwitness backup/,
    ],
    ['is cut short', () => backup.subarray(0, -1), /cut short/],
    ['has changed audio', () => pack(changed({ [AUDIO]: 'RIFF' })), /damaged or changed/],
    ['lacks a file', () => pack(changed({ [AUDIO]: null })), /damaged or changed/],
    ['lacks its checksums', () => pack(changed({ SHA256SUMS: null })), /damaged or changed/],
    ['has a file too many', () => pack(changed({ 'audio/more.wav': 'x' })), /damaged or changed/],
    ['brings a database log', () => remade({ 'records.sqlite-wal': 'x' }), /damaged or changed/],
    [
      'has a changed manifest',
      () => pack(changed(manifestWith({ phoneModel: 'Other' }))),
      /damaged or changed/,
    ],
    ['is another app’s backup', () => pack({ 'backup.json': '{}' }), /not an Earwitness backup/],
    [
      'has an impossible date',
      () => remade(manifestWith({ createdAt: 'today' })),
      /damaged or changed/,
    ],
    [
      'has a damaged database',
      () => withRecords(phone => zeroPageOf(phone, 'levelSamples')),
      /damaged or changed/,
    ],
    ['has a newer layout', () => remade(manifestWith({ backupFormat: 2 })), /newer version/],
    [
      'has a newer layout with new files',
      () =>
        remade({
          ...manifestWith({ backupFormat: 2 }),
          'photos/1.jpg': 'x',
          'records.sqlite': null,
        }),
      /newer version/,
    ],
    ['has a newer database', () => remade(manifestWith({ databaseFormat: 99 })), /newer version/],
    ['climbs out of its folder', () => remade({ 'audio/../../x.wav': 'x' }), /outside its own/],
    ['has an absolute path', () => remade({ '/audio/x.wav': 'x' }), /outside its own/],
    [
      'has a row whose file is outside',
      afterRunning("UPDATE sessions SET audioUri = 'audio/../../x'"),
      /outside its own/,
    ],
    [
      'has a row whose folder is outside',
      afterRunning("UPDATE exports SET id = '..' WHERE serial = 1"),
      /outside its own/,
    ],
  ])('refuses a file that %s, and changes nothing', async (_, makeFile, reason) => {
    const file = await makeFile();
    const { phone, app } = await otherPhone();
    const before = everythingOn(phone);
    await expect(restore(phone, file)).rejects.toThrow(reason);
    expect(everythingOn(phone)).toEqual(before);
    expect(await phone.launcher.launched()).toBe(app);
  });

  test('refuses a file too large for the free space before it copies any', async () => {
    const { phone } = await otherPhone();
    const copyTo = jest.fn();
    phone.filePicker.pick = async () => ({ bytes: 300e6, copyTo });
    phone.files.freeBytes = async () => 500e6;
    await expect(phone.launcher.restore.choose()).rejects.toThrow(
      'This needs 610 MB of free space. Free 110 MB more',
    );
    expect(copyTo).not.toHaveBeenCalled();
  });

  test('is refused while a session runs, which goes on', async () => {
    const { phone, app } = await otherPhone();
    await app.monitoring.start();
    await expect(restore(phone, backup)).rejects.toThrow(/Stop and save/);
    await phone.hear([70, 3]);
    expect(await app.monitoring.stop()).toMatchObject({ state: 'saved', incidentCount: 1 });
  });

  test('that is cancelled changes nothing', async () => {
    const { phone, app } = await otherPhone();
    const before = everythingOn(phone);
    app.stores.job.subscribe(
      job => job.progress > 0.2 && job.progress < 0.5 && !job.cancelling && app.jobs.cancel(),
    );
    expect(await restore(phone, backup)).toBe(app);
    expect(everythingOn(phone)).toEqual(before);
  });

  test('leaves nothing of the old data, and the old runtime cannot reach the new', async () => {
    const { phone, app } = await otherPhone();
    const restored = await restore(phone, backup);
    expect(phone.files.paths().sort()).toEqual(Object.keys(FORMAT_1_FILES).sort());
    expect(() => app.preferences.saveProfile({ fullName: 'Old' })).toThrow(/closed/);
    expect([noticesOf(restored), restored.stores.settings.getState().permissionsPending]).toEqual([
      [],
      false,
    ]);
    expect(await record(phone, restored, [80, 3])).toMatchObject({ incidentCount: 1 });
  });

  test('migrates an older database', async () => {
    const records = (await createUsedPhone()).sql.snapshot();
    const original = await usedPhone();
    const { phone } = await otherPhone();
    const restored = await restore(
      phone,
      remade({
        ...FORMAT_1_FILES,
        ...manifestWith({ databaseFormat: 1 }),
        'records.sqlite': records,
      }),
    );
    expect(clipsOf(phone, restored)).toEqual(clipsOf(original.phone, original.app));
  });

  test('on another model of phone keeps that phone’s own calibration', async () => {
    const { phone, app } = await otherPhone();
    app.preferences.saveSettings({ calibrationOffsetDb: 4 });
    const restored = await restore(phone, remade(manifestWith({ phoneModel: 'Other' })));
    expect(restored.stores.settings.getState()).toMatchObject({
      calibrationOffsetDb: 4,
      thresholdDb: 60,
    });
  });
});
