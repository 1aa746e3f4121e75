import { createDiaryReader } from '../../src/services/diary/diaryReader';
import { createPhone } from '../fakes/phone';
import { incidentIn, sessionAt, storeRecords } from '../records';

const MINUTE = 60_000;

async function readerOn(sessions, incidents) {
  const app = await (await createPhone()).launch();
  storeRecords(app, sessions, incidents);
  return { app, reader: createDiaryReader(app.database, {}) };
}

const sizesIn = ({ days }) =>
  days.flatMap(({ disturbances }) => disturbances.map(({ incidents }) => incidents.length));

test('a pause of ten minutes parts two disturbances, and a shorter one does not', async () => {
  const session = sessionAt('2027-01-05T23:45:00.000+01:00', 60 * MINUTE);
  const starts = [0, 11 * MINUTE - 1, 22 * MINUTE - 1];
  const { reader } = await readerOn(
    [session],
    starts.map(ms => incidentIn(session, ms, MINUTE)),
  );
  expect(sizesIn(reader.pages(1))).toEqual([1, 2]);
});

test('a disturbance that lasts over two midnights and several pages is whole', async () => {
  const sessions = ['04T20', '05T06', '05T16'].map(start =>
    sessionAt(`2027-01-${start}:00:00.000+01:00`, 600 * MINUTE),
  );
  const incidents = sessions.flatMap(session =>
    Array.from({ length: 120 }, (_, index) => incidentIn(session, index * 5 * MINUTE, 4000)),
  );
  const { reader } = await readerOn(sessions, incidents);
  expect(sizesIn(reader.pages(1))).toEqual([360]);
  expect(reader.holding(incidents[359]).incidents).toEqual(incidents);
});

test('a change makes it read only that day again, and no change goes unseen', async () => {
  const sessions = [1, 2, 3, 4, 5].map(day =>
    sessionAt(`2027-01-0${day}T23:00:00.000+01:00`, MINUTE),
  );
  const incidents = sessions.map(session => incidentIn(session, 0, 4000));
  const { app, reader } = await readerOn(sessions, incidents);
  const listed = () =>
    reader
      .pages(1)
      .days.map(({ rows }) => rows[0].incidents[0])
      .reverse();
  listed();
  const readAll = jest.spyOn(app.database.incidents, 'all');
  app.incidents.setNote(incidents[2].id, 'Bass');
  expect(listed()[2].note).toBe('Bass');
  expect(readAll.mock.calls).toEqual([[{ day: '2027-01-03' }]]);

  app.preferences.saveSettings({ quietHours: [] });
  app.database.incidents.clampClips(sessions[0].id, 2000);
  await app.deletion.removeSession(sessions[1].id);
  expect(listed()).toEqual(app.database.incidents.all({}));
  expect(listed().map(({ inQuietHours }) => inQuietHours)).toEqual(Array(4).fill(false));
});

test('after a change of time zone, a disturbance still begins with its first incident', async () => {
  const session = sessionAt('2027-01-08T00:10:00.000+01:00', 60 * MINUTE, {
    clockMarks: [{ audioMs: 2 * MINUTE, at: '2027-01-07T23:12:00.000+00:00' }],
  });
  const incidents = [0, 5, 40].map(minute => incidentIn(session, minute * MINUTE, MINUTE));
  const { reader } = await readerOn([session], incidents);
  expect(reader.pages(1).days.flatMap(({ disturbances }) => disturbances)).toMatchObject([
    { incidents: incidents.slice(0, 2) },
    { incidents: incidents.slice(2) },
  ]);
  expect(reader.holding(incidents[1]).id).toBe(incidents[0].id);
});
