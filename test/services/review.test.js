import fc from 'fast-check';
import { times } from '../../dev/sample/homeSounds';
import { hearHome, recordHome } from '../fakes/home';
import { createPhone, record, startMonitoring } from '../fakes/phone';

const DAY_MS = 24 * 3600_000;
const LOUD_SNORE = { kind: 'snore', db: 74 };
/** Snores from 10 s, barks at 60, 63 and 70 s, and bangs at 90 and 100 s. None crosses the threshold for long. */
const NIGHT = [
  10,
  ...times(8, 'snore', 3.75),
  10,
  'bark',
  2.5,
  'bark',
  6.5,
  'bark',
  19.5,
  'bang',
  9.5,
  'bang',
  1,
];

async function reviewOf(app, sessionId) {
  const { review, database } = app;
  await review.open(sessionId);
  const groups = () => database.soundGroups.withSounds(sessionId);
  const groupAt = seconds =>
    groups().find(({ soundKeys }) =>
      soundKeys.some(key => key >= seconds * 1000 && key <= seconds * 1000 + 500),
    );
  const incidents = setAside => database.incidents.all({ sessionId, setAside });
  return {
    sessionId,
    groups,
    groupAt,
    incidents,
    answer: (seconds, answer) => review.answer(sessionId, groupAt(seconds).id, answer),
    log: setAside =>
      incidents(setAside).map(
        each => `${each.startMs / 1000}-${each.endMs / 1000} ${each.noiseType}`,
      ),
  };
}

async function morningAfter(cues, settings) {
  const { phone, app } = await startMonitoring({ settings });
  await hearHome(phone, cues);
  return { phone, app, ...(await reviewOf(app, (await app.monitoring.stop()).id)) };
}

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

describe('changing an answer', () => {
  test('loses nothing that the resident wrote', async () => {
    const { app, answer, incidents, log } = await morningAfter(NIGHT);
    await answer(60, 'dog');
    const [{ id }] = incidents();
    app.incidents.setNote(id, 'Rex again');
    app.incidents.setAccount([id], { addEffect: 'wokeMe' });
    await app.review.undo();
    expect(log()).toEqual([]);
    expect(log('only')).toEqual(['60-63.5 dog']);
    await answer(60, 'voices');
    expect(incidents()).toMatchObject([
      { id, noiseType: 'voices', note: 'Rex again', effects: ['wokeMe'] },
      { noiseType: 'voices', note: '', effects: [] },
    ]);
  });

  test('brings back nothing that the resident deleted or set aside', async () => {
    const { app, answer, incidents, log } = await morningAfter([
      ...NIGHT,
      10,
      ...times(6, { kind: 'bark', db: 60 }),
      10,
    ]);
    app.incidents.remove([incidents()[0].id]);
    await answer(60, 'dog');
    expect(log()).toEqual(['60-63.5 dog', '70-70.5 dog']);
    app.incidents.remove([incidents()[0].id]);
    app.incidents.setAside([incidents()[0].id]);
    await answer(60, 'ignore');
    await answer(60, 'dog');
    expect([log(), log('only')]).toEqual([[], ['70-70.5 dog']]);
  });

  test('in any order gives the log of the last answers, and keeps every note', async () => {
    const cues = [
      10,
      ...times(
        4,
        'bark',
        3,
        'bang',
        3,
        'bark',
        2,
        'beep',
        1,
        ...times(2, LOUD_SNORE),
        1,
        'bark',
        1,
        LOUD_SNORE,
        8,
      ),
    ];
    const { app, sessionId, groups, incidents, log } = await morningAfter(cues);
    const ids = groups().map(({ id }) => id);
    const change = fc.tuple(
      fc.constantFrom(...ids),
      fc.constantFrom('dog', 'banging', 'ignore', null),
    );
    const changes = fc.sample(change, { seed: 1, numRuns: 150 });
    const logByAnswers = {};
    for (const [id, answer] of changes) {
      await app.review.answer(sessionId, id, answer);
      expect(log().sort()).toEqual(
        (logByAnswers[groups().map(each => each.answer)] ??= log().sort()),
      );
    }

    const notes = new Set(['']);
    for (const [id, answer] of changes.slice(0, 60)) {
      const blank = incidents().find(({ note }) => !note);
      if (blank) {
        app.incidents.setNote(blank.id, `Note ${notes.size}`);
        notes.add(`Note ${notes.size}`);
      }
      await app.review.answer(sessionId, id, answer);
      expect(new Set(['', ...incidents('too').map(({ note }) => note)])).toEqual(notes);
    }
  }, 30_000);

  test('is refused once the audio is freed, which drops the sounds and keeps the log', async () => {
    const { phone, app, sessionId, groupAt, answer, log } = await morningAfter(NIGHT);
    const { id } = groupAt(90);
    await answer(90, 'banging');
    await app.sessionAudio.keepOnlyClips(sessionId);
    await expect(app.review.answer(sessionId, id, 'ignore')).rejects.toThrow(/freed/);
    expect(log()).toEqual(['90-90.5 banging', '100-100.5 banging']);
    expect(phone.sql.execute('SELECT * FROM soundNotes')).toEqual([]);
  });
});

describe('a later night', () => {
  test('suggests known sounds but not a new one, and logs nothing until they are accepted', async () => {
    const { phone, app, ...first } = await morningAfter(NIGHT);
    await first.answer(10, 'ignore');
    await first.answer(60, 'voices');
    await first.answer(60, 'dog');
    await app.deletion.removeSession(first.sessionId);
    await phone.wait(DAY_MS);

    const { sessionId, groups, log } = await reviewOf(
      app,
      (await recordHome(phone, app, NIGHT, 2)).id,
    );
    expect(groups().map(({ suggestion }) => suggestion)).toEqual(['ignore', 'dog', null]);
    expect(log()).toEqual([]);
    await app.review.accept(sessionId, groups());
    expect(log()).toEqual(['60-63.5 dog', '70-70.5 dog']);
  });

  test('remembers a bounded number of sounds, until all data is deleted', async () => {
    const { app, answer } = await morningAfter(NIGHT);
    const { knownSounds } = app.database;
    await answer(60, 'dog');
    knownSounds.remember('a year of snoring', 'ignore', Array(1000).fill([0]));
    expect(knownSounds.fromOtherSessions('')).toHaveLength(300 + 3);
    await app.deletion.removeEverything();
    expect(knownSounds.fromOtherSessions('')).toEqual([]);
  });
});
