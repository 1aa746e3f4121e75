import { times } from '../../dev/sample/homeSounds';
import { hearHome } from '../fakes/home';
import { createPhone, record, startMonitoring } from '../fakes/phone';
import { LOUD_SNORE, morningAfter, NIGHT, reviewOf } from './morningAfter';

describe('during the night', () => {
  test('sounds raise no alert and make no incident, and outlast a kill', async () => {
    const { phone } = await startMonitoring();
    await hearHome(phone, NIGHT);
    const app = await phone.launch();
    const { groups, log } = await reviewOf(app, app.database.reviews.waiting()[0]);
    expect(groups().map(({ summary }) => summary.times)).toEqual([8, 3, 2]);
    expect(log('too')).toEqual([]);
    expect(phone.notifier.alerts).toEqual([]);
  });

  test('a silent night has nothing to review, even after a blocked microphone', async () => {
    const { phone, app } = await startMonitoring();
    await phone.hear([-Infinity, 30]);
    await hearHome(phone, [60]);
    expect(app.database.reviews.stateOf((await app.monitoring.stop()).id)).toBeNull();
  });

  test('a night goes on when its sounds cannot be stored', async () => {
    const { phone, app } = await startMonitoring();
    phone.sql.execute('DROP TABLE soundNotes');
    await phone.hear([35, 10], [70, 4], [35, 10]);
    expect(await app.monitoring.stop()).toMatchObject({ endReason: 'stopped', incidentCount: 1 });
  });
});

describe('a noise type', () => {
  test('logs sounds with their true levels and clips, joined by the 5 s gap', async () => {
    const phone = await createPhone();
    const app = await phone.launch();
    const { id } = await record(
      phone,
      app,
      [35, 10],
      [50, 1],
      [35, 4.75],
      [48, 1],
      [35, 5],
      [49, 1],
      [35, 1],
    );
    const { answer, incidents } = await reviewOf(app, id);
    await answer(10, 'dog');
    expect(incidents()).toMatchObject([
      {
        origin: 'foundInReview',
        startedAt: '2027-01-07T23:30:10.000+01:00',
        endMs: 16_750,
        peakDb: 50,
        avgDb: 44.2,
        bursts: 2,
        loudMs: 2000,
        clipStartMs: 7000,
        inQuietHours: true,
        namedBy: 'review',
      },
      { startMs: 21_750, peakDb: 49, avgDb: 49, clipEndMs: 23_750 },
    ]);
    expect(app.database.reviews.waiting()).toEqual([]);
  });

  test('finds bass in a dB(A) session, and gives its level in dB(A)', async () => {
    const bass = times(80, { kind: 'bass', db: 41 });
    const { answer, incidents } = await morningAfter([20, ...bass, 20], { weighting: 'A' });
    await answer(20, 'music');
    expect(incidents()).toMatchObject([{ startMs: 20_000, endMs: 40_000, weighting: 'A' }]);
    expect(incidents()[0].peakDb).toBeLessThan(35);
  });

  test('names live incidents and logs them no second time, but keeps the resident’s name', async () => {
    const howl = times(3, LOUD_SNORE);
    const { app, answer, incidents } = await morningAfter([10, ...howl, 20, ...howl, 10]);
    app.incidents.setType([incidents()[0].id], 'voices');
    await answer(10, 'dog');
    expect(incidents().map(({ noiseType }) => noiseType)).toEqual(['voices', 'dog']);
    await answer(10, 'ignore');
    expect(incidents('too')).toMatchObject([
      { noiseType: 'voices', setAside: false },
      { noiseType: null, setAside: true },
    ]);
  });
});

describe('Ignore', () => {
  test('sets a live incident aside, and the neighbours’ sounds in it get their own levels', async () => {
    const { app, answer, incidents, log } = await morningAfter([
      10,
      ...times(2, LOUD_SNORE),
      1,
      'bark',
      1,
      LOUD_SNORE,
      1,
      'bark',
      1,
      LOUD_SNORE,
      10,
    ]);
    const [live] = incidents();
    await answer(13.5, 'dog');
    await answer(10, 'ignore');
    expect(incidents('only')).toMatchObject([{ id: live.id, judgedBy: 'review' }]);
    expect(log()).toEqual(['13.5-17.75 dog']);
    expect(incidents()[0].peakDb).toBeLessThan(55);
    expect(incidents()[0].avgDb).toBeLessThan(50);

    await app.review.undo();
    expect(incidents('too')).toEqual([{ ...live, updatedAt: expect.any(String) }]);
  });

  test('sets aside a live incident that only peaks in an ignored sound', async () => {
    const barking = times(8, { kind: 'bark', db: 62 });
    const { answer, incidents } = await morningAfter([10, ...barking, LOUD_SNORE, ...barking, 10]);
    await answer(10, 'dog');
    await answer(14, 'ignore');
    expect(incidents()).toMatchObject([
      { origin: 'foundInReview', startMs: 10_000, endMs: 19_250 },
    ]);
    expect(incidents()[0].peakDb).toBeLessThan(65);
  });
});
