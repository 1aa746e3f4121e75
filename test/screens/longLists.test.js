import { act, renderHook } from '@testing-library/react-native';
import { DAY_MS, shiftTime } from '../../src/domain/time/timestamps';
import { RuntimeContext, usePagedQuery } from '../../src/hooks';
import { createPhone } from '../fakes/phone';
import { sessionAt, storeRecords } from '../records';

const SESSIONS = Array.from({ length: 95 }, (_, night) =>
  sessionAt(shiftTime('2026-09-01T22:00:00.000+01:00', night * DAY_MS), 60_000),
);

test('a long list holds every row, and after a change reads only the page that is asked for', async () => {
  const app = await (await createPhone()).launch();
  app.stores.shell.setState({ inFront: true });
  storeRecords(app, SESSIONS, []);
  const { sessions } = app.database;
  const { result } = renderHook(() => usePagedQuery(sessions), {
    wrapper: props => <RuntimeContext value={app} {...props} />,
  });
  const listed = Array.from(result.current, (_, index) => result.current.at(index).id);
  expect(listed).toEqual(SESSIONS.map(({ id }) => id).reverse());

  const reading = jest.spyOn(sessions, 'newest');
  act(() => sessions.remove(SESSIONS[0].id));
  expect(result.current).toHaveLength(94);
  expect(result.current.at(93).id).toBe(SESSIONS[1].id);
  expect(reading.mock.results.flatMap(({ value }) => value)).toHaveLength(4);
});
