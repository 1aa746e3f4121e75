import fc from 'fast-check';
import { times } from '../../dev/sample/homeSounds';
import { DAY_MS } from '../../src/domain/time/timestamps';
import { recordHome } from '../fakes/home';
import { LOUD_SNORE, morningAfter, NIGHT, reviewOf } from './morningAfter';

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
  });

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
