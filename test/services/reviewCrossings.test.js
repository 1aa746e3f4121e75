import { times } from '../../dev/sample/homeSounds';
import { hearHome } from '../fakes/home';
import { startMonitoring } from '../fakes/phone';
import { morningAfter, reviewOf } from './morningAfter';

const bass = seconds => times(seconds * 4, { kind: 'bass', db: 41 });
const barking = seconds => times(seconds * 2, { kind: 'bark', db: 62 });
/** Bass from 20 to 45 s, and a beep at 65 s. */
const BASS = [20, ...bass(25), 20, 'beep', 5];
/** The same bass with a bang in it at 30 s. */
const PARTY = [20, ...bass(10), 'bang', ...bass(14.5), 20];
/** Barking over the threshold from 10 to 18.5 s with a beep in it at 14 s, and a snore at 40 s. */
const DOG = [10, ...barking(4), 'beep', ...barking(4), 21.5, 'snore', 10];

const logStretch = ({ app, sessionId }, from, to) =>
  app.sessionAudio.logStretch(sessionId, { startMs: from * 1000, endMs: to * 1000 });

describe.each(['remove', 'setAside'])('after %s', action => {
  test('of found music, the bang in it can still be logged', async () => {
    const { app, answer, incidents, log } = await morningAfter(PARTY);
    await answer(20, 'music');
    app.incidents[action]([incidents()[0].id]);
    await answer(30, 'banging');
    expect(log()).toEqual(['30-30.5 banging']);
  });

  test('of a live incident, the next answer keeps what was found in it', async () => {
    const { app, answer, incidents, log } = await morningAfter(DOG);
    await answer(10, 'dog');
    await answer(14, 'other');
    expect(log()).toEqual(['10-18.5 dog', '14-14.5 other']);
    app.incidents[action]([incidents()[0].id]);
    await answer(40, 'ignore');
    expect(log()).toEqual(['14-14.5 other']);
  });
});

test('a found incident that was brought back takes its name from a changed answer', async () => {
  const { app, answer, incidents, log } = await morningAfter(BASS);
  await answer(20, 'traffic');
  const [{ id }] = incidents();
  app.incidents.setAside([id]);
  app.incidents.bringBack([id]);
  await answer(20, 'music');
  expect(log()).toEqual(['20-45 music']);
});

describe('a logged stretch', () => {
  test('that was deleted again keeps nothing from the review', async () => {
    const morning = await morningAfter(BASS);
    morning.app.incidents.remove([await logStretch(morning, 15, 50)]);
    await morning.answer(20, 'music');
    expect(morning.log()).toEqual(['20-45 music']);
  });

  test('is named by the review, and once deleted its sounds stay unlogged', async () => {
    const morning = await morningAfter(BASS);
    const id = await logStretch(morning, 15, 50);
    await morning.answer(20, 'music');
    expect(morning.log()).toEqual(['15-50 music']);
    morning.app.incidents.remove([id]);
    await morning.answer(65, 'ignore');
    expect(morning.log()).toEqual([]);
  });

  test('does not push out what was found before it, with its account', async () => {
    const morning = await morningAfter(BASS);
    const { phone, app, answer, incidents } = morning;
    await answer(20, 'music');
    const [{ id }] = incidents();
    app.incidents.setAccount([id], { addEffect: 'wokeMe' });
    await phone.wait(60_000);
    await logStretch(morning, 15, 50);
    await answer(65, 'ignore');
    expect(incidents()).toMatchObject([{ origin: 'markedByHand' }, { id, effects: ['wokeMe'] }]);
  });
});

test('noise found on both sides of lost audio is two incidents, each on the clock', async () => {
  const { phone, app } = await startMonitoring();
  await hearHome(phone, [20, ...bass(10)]);
  jest.setSystemTime(Date.now() + 600_000);
  await hearHome(phone, [...bass(10), 20]);
  const { answer, incidents } = await reviewOf(app, (await app.monitoring.stop()).id);
  await answer(20, 'music');
  expect(incidents()).toMatchObject([
    { startedAt: '2027-01-07T23:30:20.000+01:00', endedAt: '2027-01-07T23:30:30.000+01:00' },
    { startedAt: '2027-01-07T23:40:30.000+01:00', endedAt: '2027-01-07T23:40:40.000+01:00' },
  ]);
});

test('a note stays in the diary when only its incident’s peak is ignored', async () => {
  const cues = [10, ...barking(4), { kind: 'snore', db: 74 }, ...barking(4), 10];
  const { app, answer, incidents } = await morningAfter(cues);
  const [{ id }] = incidents();
  app.incidents.setNote(id, 'Rex again');
  await answer(10, 'dog');
  await answer(14, 'ignore');
  expect(incidents()).toMatchObject([{ origin: 'foundInReview', note: 'Rex again' }]);
  await app.review.undo();
  expect(incidents('too')).toMatchObject([{ id, setAside: false, note: 'Rex again' }]);
});

test.each([0, 5])(
  'a party that fills all but %d s of a session outlasts an ignored bang',
  async calm => {
    const loud = times(120, { kind: 'bass', db: 62 });
    const { answer, log } = await morningAfter([
      ...loud,
      { kind: 'bang', db: 78 },
      ...loud.slice(2),
      calm,
    ]);
    await answer(30, 'ignore');
    await answer(0, 'music');
    expect(log()).toEqual(['0-60 music']);
  },
);
