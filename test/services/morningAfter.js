import { times } from '../../dev/sample/homeSounds';
import { hearHome } from '../fakes/home';
import { startMonitoring } from '../fakes/phone';

export const LOUD_SNORE = { kind: 'snore', db: 74 };
/** Snores from 10 s, barks at 60, 63 and 70 s, and bangs at 90 and 100 s. None crosses the threshold for long. */
export const NIGHT = [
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

/** An open review, whose groups go by the second at which one of their sounds begins. */
export async function reviewOf(app, sessionId) {
  const { review, database } = app;
  await review.open(sessionId);
  const groups = () => database.soundGroups.withSounds(sessionId);
  const holding = isSought => groups().find(({ soundKeys }) => soundKeys.some(isSought));
  const groupAt = seconds =>
    holding(key => key === seconds * 1000) ??
    holding(key => key > seconds * 1000 && key <= seconds * 1000 + 500);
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

export async function morningAfter(cues, settings) {
  const { phone, app } = await startMonitoring({ settings });
  await hearHome(phone, cues);
  return { phone, app, ...(await reviewOf(app, (await app.monitoring.stop()).id)) };
}
