import { migrate } from '../../src/database/migrations';
import { everythingIn } from '../../src/domain/diary/selection';
import { createPhone, noticesOf } from '../fakes/phone';
import { FORMAT_1_FILES } from '../formats/format1';
import { createUsedPhone, filesOf, rowsOf, sha256 } from '../storedData';

describe('data in format 1', () => {
  const RANGE = { from: '2026-10-20', to: '2026-10-26' };
  const releasedCsv = name =>
    Object.entries(FORMAT_1_FILES).find(([path]) => path.includes(name))[1];
  const RELEASED_CSVS = [releasedCsv('incidents-2026'), releasedCsv('incidents-dBA')];

  async function csvsOf(phone, { evidence, exporting }) {
    const csvs = [];
    for (const weighting of ['flat', 'A']) {
      const making = exporting.makeCsv(evidence.gather(everythingIn(RANGE, weighting)));
      await phone.wait(100);
      csvs.push(phone.files.bytesOf((await making).fileUri));
    }
    return csvs;
  }

  test('opens whole', async () => {
    const phone = await createUsedPhone();
    const before = rowsOf(phone);
    const [killed, killedIncident] = [before.sessions.pop(), before.incidents.pop()];

    const app = await phone.launch();

    expect(rowsOf(phone)).toMatchObject({
      sessions: [
        ...before.sessions.map(({ silences, endReason, ...unchanged }) => ({
          ...unchanged,
          endReason: endReason.replace('call', 'microphoneTaken'),
        })),
        { id: killed.id, state: 'interrupted', durationMs: 6000 },
      ],
      incidents: [...before.incidents, { ...killedIncident, clipEndMs: 6000 }].map(
        ({ markedByHand, noiseType, ...unchanged }) => ({
          ...unchanged,
          origin: markedByHand ? 'markedByHand' : 'threshold',
          noiseType: noiseType === 'other' ? null : noiseType,
        }),
      ),
      levelSamples: before.levelSamples,
      exports: before.exports,
    });
    expect(phone.files.paths()).toEqual(Object.keys(FORMAT_1_FILES));
    for (const [path, bytes] of Object.entries(FORMAT_1_FILES)) {
      const repairedBytes = path === killed.audioUri ? 44 : 0;
      expect(sha256(phone.files.bytesOf(path).subarray(repairedBytes))).toBe(
        sha256(bytes.subarray(repairedBytes)),
      );
    }
    expect(app.stores.profile.getState()).toMatchObject({ fullName: 'Zoë Größe', country: 'DE' });
    expect((await app.evidence.gather(everythingIn(RANGE, 'flat'))).recipient.name).toBe(
      'Hausverwaltung Lindner',
    );
    expect(app.stores.settings.getState()).toMatchObject({
      thresholdDb: 60,
      calibrationOffsetDb: -2.5,
      disclaimerAccepted: true,
    });
    expect(noticesOf(app)).toEqual(['killed', 'microphoneTaken']);
  });

  test('gives the same CSV files as version 1.0.0, byte for byte', async () => {
    const phone = await createUsedPhone();
    expect(await csvsOf(phone, await phone.launch())).toEqual(RELEASED_CSVS);
  });

  test('opens the same after a kill at each step of its first launch', async () => {
    const unharmed = await createUsedPhone();
    await unharmed.launch();
    const [rows, files] = [rowsOf(unharmed), filesOf(unharmed)];

    for (let callsToLive = 0; callsToLive < unharmed.process.calls; callsToLive += 1) {
      const phone = await createUsedPhone();
      await phone.launch(callsToLive);
      expect(phone.process.alive).toBe(false);
      const app = await phone.launch();
      expect([rowsOf(phone), filesOf(phone)]).toEqual([rows, files]);
      expect(await csvsOf(phone, app)).toEqual(RELEASED_CSVS);
    }
  });
});

test('a failed migration changes nothing, and a later one goes on from there', async () => {
  const { sql } = await createPhone();
  const first = ['CREATE TABLE kept (a)', 'INSERT INTO kept VALUES (1)'];
  expect(() => migrate(sql, [first, ['DELETE FROM kept', 'NOT SQL']])).toThrow();
  migrate(sql, [first, ['ALTER TABLE kept ADD b DEFAULT 2']]);
  expect(sql.execute('SELECT * FROM kept')).toEqual([{ a: 1, b: 2 }]);
});

describe('a migration that rebuilds a table', () => {
  const first = [
    'CREATE TABLE parents (id TEXT PRIMARY KEY)',
    'CREATE TABLE children (parentId TEXT REFERENCES parents (id) ON DELETE CASCADE)',
    "INSERT INTO parents VALUES ('a')",
    "INSERT INTO children VALUES ('a')",
  ];
  const rebuild = kept => [
    'CREATE TABLE rebuilt (id TEXT PRIMARY KEY)',
    `INSERT INTO rebuilt SELECT id FROM parents WHERE ${kept}`,
    'DROP TABLE parents',
    'ALTER TABLE rebuilt RENAME TO parents',
  ];

  test('keeps the rows that refer to it, and they still go with their parent afterwards', async () => {
    const { sql } = await createPhone();
    migrate(sql, [first]);
    migrate(sql, [first, rebuild('true')]);
    expect(sql.execute('SELECT * FROM children')).toHaveLength(1);
    sql.execute('DELETE FROM parents');
    expect(sql.execute('SELECT * FROM children')).toEqual([]);
  });

  test('is undone when it would leave a row without its parent', async () => {
    const { sql } = await createPhone();
    expect(() => migrate(sql, [first, rebuild('false')])).toThrow(/children/);
    expect(sql.execute('SELECT * FROM parents')).toEqual([{ id: 'a' }]);
  });
});
