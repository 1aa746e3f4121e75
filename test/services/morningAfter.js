import { hearHome } from '../fakes/home';
import { startMonitoring } from '../fakes/phone';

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
