import { parse } from 'csv-parse/sync';
import { buildCsv } from '../../src/documents';
import { figuresOf } from '../../src/domain/diary/figures';
import { everythingIn } from '../../src/domain/diary/selection';
import { createPhone } from '../fakes/phone';
import { incidentIn, sessionAt, storeRecords, writtenAt } from '../records';

const HOUR = 3_600_000;
const SECOND_DAY = { from: '2027-01-06', to: '2027-01-06' };

async function gather(sessions, incidents, weighting = 'flat') {
  const app = await (await createPhone()).launch();
  storeRecords(app, sessions, incidents);
  return app.evidence.gather(everythingIn(SECOND_DAY, weighting));
}

test('noise that runs into the range counts from midnight, and has its whole row in the CSV', async () => {
  const session = sessionAt('2027-01-05T21:00:00.000+01:00', 11 * HOUR);
  const allNight = incidentIn(session, 60_000, 10 * HOUR);
  const evidence = await gather(
    [session],
    [incidentIn(session, 0, 4000), allNight, writtenAt('2027-01-05T23:00:00.000+01:00', HOUR)],
  );
  expect(evidence).toMatchObject({ incidents: [allNight], incidentsInRange: 1 });
  expect(figuresOf(evidence).totalMs).toBe(7 * HOUR + 60_000);
  expect(parse(buildCsv(evidence, 'standard').text, { bom: true, columns: true })).toMatchObject([
    {
      start: expect.stringContaining('2027-01-05T21:01'),
      duration_s: expect.stringMatching(/^36000/),
    },
  ]);
});

test.each(['flat', 'A'])('nothing of the other weighting enters a %s report', async weighting => {
  const own = sessionAt('2027-01-06T10:00:00.000+01:00', HOUR, { weighting });
  const other = sessionAt('2027-01-06T14:00:00.000+01:00', HOUR, {
    weighting: weighting === 'A' ? 'flat' : 'A',
  });
  const wanted = [incidentIn(own, 0, 4000), writtenAt('2027-01-06T18:00:00.000+01:00', HOUR)];
  const evidence = await gather(
    [own, other],
    [
      ...wanted,
      incidentIn(other, 0, 4000),
      ...[own, other].map(session => incidentIn(session, 60_000, 4000, { setAside: true })),
    ],
    weighting,
  );
  expect(evidence).toMatchObject({
    sessions: [{ id: own.id }],
    incidents: wanted,
    setAsideCount: 1,
  });
});

test('all dates run to the day on which the last noise ended, without what is set aside', async () => {
  const app = await (await createPhone()).launch();
  expect(app.database.incidents.extent()).toBeNull();
  const entries = [
    writtenAt('2027-01-01T12:00:00.000+01:00', HOUR, { setAside: true }),
    writtenAt('2027-01-02T12:00:00.000+01:00', HOUR),
    writtenAt('2027-01-04T20:00:00.000+01:00', 5 * HOUR),
    writtenAt('2027-01-04T21:00:00.000+01:00', HOUR),
    writtenAt('2027-01-06T12:00:00.000+01:00', HOUR, { setAside: true }),
  ];
  storeRecords(app, [], entries);
  expect(app.database.incidents.extent()).toEqual({ from: '2027-01-02', to: '2027-01-05' });
});
