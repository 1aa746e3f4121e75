import { readFileSync } from 'node:fs';
import { migrate } from '../../src/database/migrations';
import { createPhone } from '../fakes/phone';

test('data in format 1 opens whole', async () => {
  const phone = await createPhone();
  const dump = readFileSync(require.resolve('../formats/1.sql'), 'utf8');
  dump
    .trim()
    .split(';\n')
    .forEach(statement => phone.sql.execute(statement));

  const { database, stores } = await phone.launch();

  const [session] = database.sessions.newest(9);
  expect(session).toMatchObject({
    state: 'interrupted',
    durationMs: 6000,
    thresholdDb: 60,
    avgDb: 67,
  });
  expect(database.samples.maxima(session.id, { startMs: 0, endMs: 6000 }, 1000)).toHaveLength(6);
  expect(database.incidents.all({})).toMatchObject([
    {
      startedAt: '2027-01-07T23:30:01.000+01:00',
      clipEndMs: 6000,
      peakDb: 70,
      lat: 52.52,
      noiseType: 'dog',
      note: 'Woke us both',
    },
  ]);
  expect(database.exports.newest(9)).toMatchObject([{ kind: 'csv', incidentCount: 1 }]);
  expect(stores.profile.getState()).toMatchObject({ fullName: 'Zoë Größe', country: 'DE' });
  expect(stores.settings.getState().thresholdDb).toBe(60);
  expect(stores.shell.getState().notices).toMatchObject([{ kind: 'killed' }]);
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
