import { noticesOf } from '../fakes/phone';
import { createUsedPhone } from '../storedData';

/** Opens the first session of the format 1 store, with one incident, after changes to its rows. */
async function openFormat1(...changes) {
  const phone = await createUsedPhone();
  ['DELETE FROM incidents WHERE rowid > (SELECT min(rowid) FROM incidents)', ...changes].forEach(
    statement => phone.sql.execute(statement),
  );
  const app = await phone.launch();
  return { app, session: app.database.sessions.newest(9).at(-1) };
}

test('a format 1 session keeps its silences, and is marked where it overloaded', async () => {
  const silences = [
    { startMs: 0, endMs: 10_000 },
    { startMs: 20_000, endMs: 45_250 },
  ];
  const { session } = await openFormat1(
    `UPDATE sessions SET silences = '${JSON.stringify(silences)}', peakDb = 111.2,
       micCorrectionDb = 12.35, calibrationOffsetDb = 0`,
  );
  expect(session).toMatchObject({ silences, clipped: true });
});

test.each([
  [60_000, 70],
  [6000, null],
])('of %d ms with 5 s of incidents, a background of 70 becomes %s', async (ms, backgroundDb) => {
  const { session } = await openFormat1(
    `UPDATE sessions SET backgroundDb = 70, durationMs = ${ms}`,
    'UPDATE incidents SET startMs = 1000, endMs = 6000',
  );
  expect(session).toMatchObject({ backgroundDb });
});

test('what format 1 took for a call is no longer called one', async () => {
  const { app, session } = await openFormat1(
    "UPDATE sessions SET endReason = 'call'",
    "REPLACE INTO notices SELECT 'call', id, endedAt FROM sessions LIMIT 1",
  );
  expect(session.endReason).toBe('microphoneTaken');
  expect(noticesOf(app)).toContain('microphoneTaken');
  expect(noticesOf(app)).not.toContain('call');
});
