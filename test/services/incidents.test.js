import fc from 'fast-check';
import { isInQuietHours } from '../../src/domain/hours/quietHours';
import { HOUR_MS, shiftTime } from '../../src/domain/time/timestamps';
import { createPhone, record, startMonitoring } from '../fakes/phone';
import { pcmOf, QUIET_DB, script, sine } from '../fakes/signals';
import { storeRecords, writtenAt } from '../records';

const quiet = seconds => [QUIET_DB, seconds];
const BARK = [70, 0.25];
const BURSTS = { repeatedBursts: true };

async function incidentsOf(sounds, settings) {
  const { phone, app } = await startMonitoring({ settings });
  await phone.hear(...sounds);
  await app.monitoring.stop();
  return app.database.incidents.all({});
}

test.each([
  ['digital silence', [[0, 5]], {}, []],
  ['a level exactly at the threshold', [quiet(1), [55, 2], quiet(1)], {}, [[1, 3]]],
  ['a level just under it', [[54.9, 5]], {}, []],
  ['a read short of the minimum', [[70, 1.75], quiet(0.25), [70, 1.75]], {}, []],
  ['a gap of 4.75 s', [[70, 2], quiet(4.75), [70, 2]], {}, [[0, 8.75]]],
  [
    'a gap of 5 s',
    [[70, 2], quiet(5), [70, 2]],
    {},
    [
      [0, 2],
      [7, 9],
    ],
  ],
  ['a short burst inside the gap', [[70, 2], quiet(3), BARK, quiet(9)], {}, [[0, 5.25]]],
  ['a longer minimum', [[70, 9], quiet(1), [70, 10]], { minDurationSec: 10 }, [[10, 20]]],
  ['barking, by default', [BARK, quiet(1), BARK, quiet(1), BARK], {}, []],
  ['three barks', [BARK, quiet(1), BARK, quiet(1), BARK], BURSTS, [[0, 2.75]]],
  ['two barks', [BARK, quiet(3), BARK], BURSTS, []],
  ['three barks within 2 s', [BARK, quiet(0.5), BARK, quiet(0.5), BARK], BURSTS, []],
  ['barks 5 s apart', [BARK, quiet(5), BARK, quiet(5), BARK], BURSTS, []],
  ['a bark before a long howl', [BARK, quiet(3), [70, 2]], BURSTS, [[0, 5.25]]],
])('%s', async (_, sounds, settings, seconds) => {
  const incidents = await incidentsOf(sounds, settings);
  expect(incidents.map(({ startMs, endMs }) => [startMs / 1000, endMs / 1000])).toEqual(seconds);
});

test('an incident holds its gaps but not its closing seconds', async () => {
  expect(await incidentsOf([quiet(10), [60, 2], quiet(4), [80, 2], quiet(10)])).toMatchObject([
    {
      startedAt: '2027-01-07T23:30:10.000+01:00',
      endedAt: '2027-01-07T23:30:18.000+01:00',
      peakDb: 80,
      avgDb: 74,
      bursts: 2,
      loudMs: 4000,
      clipStartMs: 7000,
      clipEndMs: 21_000,
      noiseType: null,
    },
  ]);
});

test('noise from the first sample to a stop in mid-incident has a clip inside the audio', async () => {
  expect(await incidentsOf([[70, 3], quiet(1)])).toMatchObject([
    { startMs: 0, endMs: 3000, clipStartMs: 0, clipEndMs: 4000 },
  ]);
});

test('the incidents and samples are the same whatever the chunk sizes', async () => {
  async function replay(pcm, sizes, settings) {
    const { phone, app } = await startMonitoring({ settings });
    for (let at = 0, turn = 0; at < pcm.length; turn += 1) {
      phone.microphone.deliver(pcm.subarray(at, (at += sizes[turn % sizes.length])));
    }
    await app.monitoring.stop();
    return [
      phone.sql.execute('SELECT startMs, endMs, peakDb, avgDb, bursts, loudMs FROM incidents'),
      phone.sql.execute('SELECT * FROM levelSamples'),
    ];
  }
  const sound = fc.tuple(
    fc.constantFrom(0, 35, 54.9, 55, 70, 85),
    fc.constantFrom(0.25, 1, 2, 4.75, 5),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(sound),
      fc.array(fc.nat(20_001)),
      fc.record({ weighting: fc.constantFrom('flat', 'A'), repeatedBursts: fc.boolean() }),
      async (sounds, sizes, settings) => {
        const pcm = pcmOf(script(...sounds, [70, 2]));
        const whole = await replay(pcm, [pcm.length], settings);
        expect(whole[0]).not.toHaveLength(0);
        expect(await replay(pcm, [...sizes, 0, 1, 1283], settings)).toEqual(whole);
      },
    ),
    { seed: 2, numRuns: 40 },
  );
});

test('a session stores each second’s maximum, and averages its reads', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const session = await record(phone, app, [80, 0.25], [60, 1.75], [50, 0.5]);
  expect(app.database.samples.maxima(session.id, { startMs: 0, endMs: 2500 }, 1000)).toEqual([
    { t: 0, db: 80 },
    { t: 1000, db: 60 },
    { t: 2000, db: 50 },
  ]);
  expect(session).toMatchObject({ durationMs: 2500, peakDb: 80, avgDb: 70.3 });
});

test.each([
  ['the calm before a long incident', [quiet(20), [70, 300]], {}, QUIET_DB],
  ['unknown after under ten seconds of calm', [quiet(9.75), [70, 60]], {}, null],
  ['known at once without incidents', [[42, 1]], {}, 42],
  [
    'not the pauses between bursts',
    [[45, 10], BARK, quiet(4), BARK, quiet(4), BARK, [45, 6]],
    BURSTS,
    45,
  ],
])('the background is %s', async (_, sounds, settings, backgroundDb) => {
  const { phone, app } = await startMonitoring({ settings });
  await phone.hear(...sounds);
  expect(await app.monitoring.stop()).toMatchObject({ backgroundDb });
});

test.each(['flat', 'A'])('an overload is marked, in %s weighting', async weighting => {
  const { phone, app } = await startMonitoring({ correctionDb: 12.35, settings: { weighting } });
  await phone.hear([96, 2], quiet(60));
  phone.microphone.deliver(sine({ amplitude: 200_000, samples: 32_000 }));
  expect(await app.monitoring.stop()).toMatchObject({ clipped: true });
  expect(app.database.incidents.all({})).toMatchObject([{ clipped: false }, { clipped: true }]);
  expect(phone.notifier.alerts[1].title).toMatch(/^Noise of at least 11\d/);
});

test('a session counts the incidents that were deleted or set aside', async () => {
  const phone = await createPhone();
  const app = await phone.launch();
  const { id } = await record(phone, app, [70, 2], quiet(5), [70, 2], quiet(5), [70, 2]);
  const [first, second, third] = app.database.incidents.all({});
  app.database.incidents.remove([first.id, second.id]);
  app.database.incidents.update(third.id, { setAside: true });
  expect(app.database.sessions.find(id)).toMatchObject({
    incidentCount: 0,
    deletedCount: 2,
    setAsideCount: 1,
  });
});

test('a session keeps the settings that it started with, and the microphone’s correction', async () => {
  const { phone, app } = await startMonitoring({ correctionDb: 12 });
  app.preferences.saveSettings({ thresholdDb: 90, calibrationOffsetDb: -10, minDurationSec: 30 });
  await phone.hear([58, 2]);
  expect(await app.monitoring.stop()).toMatchObject({
    thresholdDb: 55,
    micCorrectionDb: 12,
    peakDb: 70,
    incidentCount: 1,
  });
});

test.each([
  ['forward', '2027-03-28T01:59:58+01:00', '2027-03-28T03:00:02.000+02:00'],
  ['back', '2027-10-31T02:59:58+02:00', '2027-10-31T02:00:02.000+01:00'],
])('an incident that spans the clocks going %s', async (_, now, endedAt) => {
  const { phone, app } = await startMonitoring({ now });
  await phone.hear([70, 4]);
  expect(app.database.incidents.all({})).toMatchObject([
    { endedAt, endMs: 4000, inQuietHours: true },
  ]);
});

describe('Log this now', () => {
  test('logs the last ten seconds by hand, once, with no alert', async () => {
    const { phone, app } = await startMonitoring();
    await phone.hear([52, 5], [45, 10]);
    expect([app.monitoring.logThisNow(), app.monitoring.logThisNow()]).toEqual([true, false]);
    await phone.hear([50, 6]);
    expect(app.database.incidents.all({})).toMatchObject([
      { startMs: 5000, endMs: 15_000, peakDb: 45, origin: 'markedByHand', bursts: 0 },
    ]);
    expect(phone.notifier.alerts).toEqual([]);
  });

  test('takes in the whole of a noise that has not yet lasted long enough', async () => {
    const { phone, app } = await startMonitoring({ settings: { minDurationSec: 30 } });
    await phone.hear([90, 10], [70, 15]);
    app.monitoring.logThisNow();
    expect(app.database.incidents.all({})).toMatchObject([
      { startMs: 0, endMs: 25_000, peakDb: 90 },
    ]);
  });

  test('within 5 s of an incident’s end, makes that incident reach the tap', async () => {
    const { phone, app } = await startMonitoring();
    await phone.hear([70, 4]);
    expect(app.monitoring.logThisNow()).toBe(false);
    await phone.hear([50, 4]);
    expect(app.monitoring.logThisNow()).toBe(true);
    await phone.hear(quiet(6));
    expect(app.database.incidents.all({})).toMatchObject([
      { startMs: 0, endMs: 8000, clipEndMs: 11_000, loudMs: 4000, origin: 'threshold' },
    ]);
  });

  test.each([
    ['noise that follows raises its alert', [[72, 15]], 1],
    ['three barks that follow raise none', [BARK, quiet(1), BARK, quiet(1), BARK], 0],
  ])('%s', async (_, sounds, alerts) => {
    const { phone, app } = await startMonitoring();
    await phone.hear([45, 10]);
    app.monitoring.logThisNow();
    await phone.hear([45, 2], ...sounds);
    expect(phone.notifier.alerts).toHaveLength(alerts);
    expect(app.database.incidents.all({})).toHaveLength(1);
  });

  test('logs nothing of a blocked microphone', async () => {
    const { phone, app } = await startMonitoring();
    await phone.hear([0, 12]);
    expect(app.monitoring.logThisNow()).toBe(false);
  });

  test('does not reach into the incident before', async () => {
    const { phone, app } = await startMonitoring();
    await phone.hear([70, 4], quiet(6));
    app.monitoring.logThisNow();
    expect(app.database.incidents.all({})[1]).toMatchObject({ startMs: 4000, peakDb: QUIET_DB });
  });
});

describe('location', () => {
  test.each([
    [9000, 1],
    [11_000, null],
  ])('a fix after %d ms never holds the incident up', async (delayMs, lat) => {
    const { phone, app } = await startMonitoring({ settings: { locationEnabled: true } });
    phone.locator.locate.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, delayMs, { lat: 1, lon: 2, accuracyM: 3 })),
    );
    await phone.hear([70, 3]);
    expect(app.database.incidents.all({})).toMatchObject([{ lat: null }]);
    await phone.hear([70, 15]);
    expect(app.database.incidents.all({})).toMatchObject([{ lat }]);
    expect(phone.locator.locate).toHaveBeenCalledTimes(1);
  });

  test('is not asked for with tagging off', async () => {
    const { phone } = await startMonitoring({ settings: { locationEnabled: false } });
    await phone.hear([70, 3]);
    expect(phone.locator.locate).not.toHaveBeenCalled();
  });
});

test('new quiet hours mark past incidents as the rule marks new ones', async () => {
  const app = await (await createPhone()).launch();
  const starts = ['2027-01-03T00:00:00.000+13:00', '2027-01-03T23:59:59.999-08:00'].flatMap(first =>
    Array.from({ length: 7 * 24 }, (_, hours) => shiftTime(first, hours * HOUR_MS)),
  );
  storeRecords(
    app,
    [],
    starts.map(at => writtenAt(at, 60_000)),
  );
  const time = fc.constantFrom('00:00', '06:30', '07:00', '22:00', '23:59');
  const windows = fc.array(fc.record({ weekday: fc.nat(6), start: time, end: time }));

  fc.assert(
    fc.property(windows, quietHours => {
      app.preferences.saveSettings({ quietHours });
      const incidents = app.database.incidents.all({});
      expect(incidents.map(each => each.inQuietHours)).toEqual(
        incidents.map(each => isInQuietHours(each.startedAt, quietHours)),
      );
    }),
    { seed: 1, numRuns: 25, examples: [[[]]] },
  );
});
