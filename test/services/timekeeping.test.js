import fc from 'fast-check';
import { everythingIn } from '../../src/domain/diary/selection';
import { lostMsOf, monitoredPeriodsOf } from '../../src/domain/sessions/timeline';
import { durationOf } from '../../src/domain/time/periods';
import { startMonitoring } from '../fakes/phone';
import { pcmOf, script, toneAt } from '../fakes/signals';

/** No timer sees this time pass: the clock is set, the thread is busy, or timers are frozen. */
const moveClock = ms => jest.setSystemTime(Date.now() + ms);

const clockTimesOf = app =>
  app.database.incidents
    .all({})
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ startedAt, endedAt }) => `${startedAt.slice(11, 19)}–${endedAt.slice(11, 19)}`);

function hearInBacklog(phone, ...sounds) {
  const levels = script(...sounds);
  moveClock(levels.length * 250);
  phone.microphone.deliver(pcmOf(levels));
}

function hearAtPace(phone, msPerRead, ...sounds) {
  for (const db of script(...sounds)) {
    moveClock(msPerRead);
    phone.microphone.deliver(toneAt(db));
  }
}

test('a microphone that drops 3 s in every 30 s keeps true times, and was not monitoring then', async () => {
  const { phone, app } = await startMonitoring({ now: '2027-01-07T21:55:00+01:00' });
  for (let round = 0; round < 10; round += 1) {
    await phone.hear([35, 27]);
    await phone.wait(3000);
  }
  await phone.hear([70, 4]);
  const session = await app.monitoring.stop();

  expect(clockTimesOf(app)).toEqual(['22:00:00–22:00:04']);
  expect(app.database.incidents.all({})).toMatchObject([{ inQuietHours: true }]);
  expect(phone.notifier.alerts[0].body).toMatch('at 22:00');
  expect(session.endedAt).toBe('2027-01-07T22:00:04.000+01:00');
  expect(lostMsOf(session)).toBe(30_000);
  expect(monitoredPeriodsOf(session).map(durationOf)).toEqual([...Array(10).fill(27_000), 4000]);
});

test.each([
  ['3 s are lost', 3000, ['23:30:00–23:30:11']],
  ['the clock is set 61 s forward', 61_000, ['23:30:00–23:30:04', '23:31:05–23:31:09']],
  ['the clock is set an hour back', -3_600_000, ['23:30:00–23:30:04', '22:30:04–22:30:08']],
])('when %s in mid-incident, the night goes on', async (_, stepMs, times) => {
  const { phone, app } = await startMonitoring();
  await phone.hear([70, 4]);
  moveClock(stepMs);
  await phone.hear([70, 4], [35, 10]);
  expect(app.stores.monitoring.getState().status).toBe('recording');

  const next = await phone.launch();
  expect(clockTimesOf(next)).toEqual(times);
  expect(durationOf(next.database.sessions.newest(1)[0])).toBeGreaterThanOrEqual(18_000);
});

test('a backlog is no loss, and raises one alert', async () => {
  const { phone, app } = await startMonitoring();
  hearInBacklog(phone, [40, 5], [70, 4], [40, 70], [70, 4], [35, 7]);
  await phone.hear([35, 3]);
  expect(await app.monitoring.stop()).toMatchObject({ clockMarks: [], backgroundDb: 35 });
  expect(clockTimesOf(app)).toEqual(['23:30:05–23:30:09', '23:31:19–23:31:23']);
  expect(phone.notifier.alerts).toHaveLength(1);
});

test('nor is a thread that falls behind slowly, once it has caught up', async () => {
  const { phone, app } = await startMonitoring();
  hearAtPace(phone, 350, [35, 20], [70, 4], [35, 6]);
  hearAtPace(phone, 50, [35, 15]);
  await phone.hear([35, 3]);
  expect(await app.monitoring.stop()).toMatchObject({ clockMarks: [] });
  expect(clockTimesOf(app)).toEqual(['23:30:20–23:30:24']);
});

test.each([245, 255])('a microphone whose reads last %d ms stays with the clock', async paceMs => {
  const { phone, app } = await startMonitoring();
  hearAtPace(phone, paceMs, [35, 300]);
  const startMs = Date.now();
  hearAtPace(phone, paceMs, [70, 4]);
  await app.monitoring.stop();
  const [{ startedAt }] = app.database.incidents.all({});
  expect(Math.abs(Date.parse(startedAt) - startMs)).toBeLessThan(2000);
});

test('audio that is fed faster than real time is dated by its own length', async () => {
  const { phone, app } = await startMonitoring();
  hearAtPace(phone, 1, [35, 120], [70, 4]);
  await app.monitoring.stop();
  expect(clockTimesOf(app)).toEqual(['23:32:00–23:32:04']);
});

test('a tap just after a loss is dated on the clock', async () => {
  const { phone, app } = await startMonitoring();
  await phone.hear([45, 10]);
  moveClock(60_000);
  await phone.hear([45, 1]);
  app.monitoring.logThisNow();
  expect(clockTimesOf(app)).toEqual(['23:31:10–23:31:11']);
});

test.each([
  ['Europe/London', '2027-10-31T01:59:50+01:00', '01:00:00.000+00:00', '01:00:10.000+00:00'],
  ['Europe/London', '2027-03-28T00:59:50+00:00', '02:00:00.000+01:00', '02:00:10.000+01:00'],
  ['America/New_York', '2027-11-07T01:59:50.100-04:00', '01:00:00.000-05:00', '01:00:10.100-05:00'],
])('an incident in %s from %s stores the real change', async (timeZone, now, changed, ended) => {
  const { phone, app } = await startMonitoring({ timeZone, now });
  await phone.hear([70, 20]);
  const endedAt = now.slice(0, 11) + ended;
  expect(await app.monitoring.stop()).toMatchObject({ endedAt });
  expect(app.database.incidents.all({})).toMatchObject([
    { endedAt, clockChangedAt: now.slice(0, 11) + changed },
  ]);
});

test('a session that starts at 00:10 in Berlin and moves to London is evidence of the day before', async () => {
  const { phone, app } = await startMonitoring({
    now: '2027-01-08T00:10:00+01:00',
    settings: { calibrationOffsetDb: 2.5, offsetSource: 'hand' },
  });
  await phone.hear([35, 10]);
  phone.timeZone = 'Europe/London';
  await phone.hear([35, 10], [70, 4]);
  const { id } = await app.monitoring.stop();

  app.preferences.saveProfile({
    fullName: 'Ann Lee',
    address: '1 Mill Lane',
    recipientName: 'Acme',
  });
  const drafting = app.letterWriting.freshLetter(
    { role: 'landlord', addressee: 'landlord', stage: 'first' },
    everythingIn({ from: '2027-01-07', to: '2027-01-07' }, 'flat'),
  );
  const [letter] = await Promise.all([drafting, phone.wait(1000)]);
  expect(letter.evidence).toMatchObject({
    sessions: [{ id }],
    incidents: [{ startedAt: '2027-01-07T23:10:20.000+00:00' }],
  });
  for (const make of [
    () => app.exporting.makeReport(letter.evidence),
    () => app.letterWriting.make(letter, letter.text),
  ]) {
    const [{ fileUri }] = await Promise.all([make(), phone.wait(1000)]);
    const html = phone.files.bytesOf(fileUri).toString();
    expect(html).toMatch(/\+2\.5\sdB/);
    expect(html).toMatch('23:10');
    expect(html).not.toMatch(/NaN|Infinity|undefined/);
  }
});

test('whatever is lost, queued or set, each incident is within 2 s of the clock', async () => {
  const ms = (min, max) => fc.integer({ min, max });
  const mishap = fc.oneof(
    fc.record({ lostMs: ms(0, 5000) }),
    fc.record({ setMs: ms(-4000, 4000) }),
    fc.record({ setMs: ms(-7_200_000, 7_200_000) }),
    fc.record({ timeZone: fc.constantFrom('Europe/London', 'Europe/Berlin', 'Asia/Kolkata') }),
  );
  const scene = fc.record({
    mishap,
    calmSeconds: fc.constantFrom(0, 0.5, 1.75, 3),
    loudSeconds: fc.constantFrom(2, 3.25, 7),
    arrival: fc.constantFrom('evenly', 'unevenly', 'inBacklog'),
  });

  async function play(phone, { mishap: { lostMs = 0, setMs = 0, timeZone }, ...heard }) {
    await phone.wait(lostMs);
    moveClock(setMs);
    phone.timeZone = timeZone ?? phone.timeZone;
    const sounds = [
      [35, heard.calmSeconds],
      [70, heard.loudSeconds],
      [35, 6],
    ];
    if (heard.arrival === 'inBacklog' && setMs < 0) {
      // Nothing can tell where in a backlog the clock was set back.
      await phone.hear([35, 0.25]);
    }
    const startMs = Date.now() + heard.calmSeconds * 1000;
    if (heard.arrival === 'inBacklog') {
      hearInBacklog(phone, ...sounds);
      await phone.hear([35, 2]);
    } else {
      const levels = script(...sounds);
      while (levels.length > 0) {
        const chunk = levels.splice(0, heard.arrival === 'evenly' ? 1 : 1 + (levels.length % 3));
        hearInBacklog(phone, ...chunk.map(db => [db, 0.25]));
      }
    }
    return { startMs, endMs: startMs + heard.loudSeconds * 1000 };
  }

  await fc.assert(
    fc.asyncProperty(fc.array(scene, { minLength: 4, maxLength: 10 }), async scenes => {
      const { phone, app } = await startMonitoring({ writesAudio: false });
      const truths = [];
      for (const each of scenes) {
        truths.push(await play(phone, each));
      }
      await app.monitoring.stop();

      const incidents = app.database.incidents.all({}).sort((a, b) => a.startMs - b.startMs);
      expect(incidents).toHaveLength(truths.length);
      incidents.forEach((incident, index) => {
        const { startMs, endMs } = truths[index];
        expect(Math.abs(Date.parse(incident.startedAt) - startMs)).toBeLessThan(2000);
        expect(Math.abs(Date.parse(incident.endedAt) - endMs)).toBeLessThan(2000);
        expect(durationOf(incident)).toBeGreaterThanOrEqual(incident.endMs - incident.startMs);
      });
    }),
    { seed: 10, numRuns: 40 },
  );
});
