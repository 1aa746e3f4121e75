import { justNow, periodAt } from '../../src/domain/diary/writtenEntry';
import { durationOf } from '../../src/domain/time/periods';
import { createFakeClock } from '../fakes/clock';

test.each([
  ['Europe/London', '2026-03-28', '23:00', '03:00', 3, '2026-03-29T02:00:00.000+01:00'],
  ['America/New_York', '2026-10-31', '23:00', '03:00', 5, '2026-11-01T01:00:00.000-05:00'],
  ['Australia/Sydney', '2026-07-01', '23:00', '03:00', 4, null],
])('in %s on %s, %s to %s is %d hours', (zone, day, start, end, hours, clockChangedAt) => {
  const period = periodAt(
    createFakeClock(() => zone),
    { day, start, end },
  );
  expect(period).toEqual({
    startedAt: expect.stringContaining(`${day}T${start}`),
    endedAt: expect.stringContaining(`T${end}`),
    clockChangedAt,
  });
  expect(durationOf(period)).toBe(hours * 3_600_000);
});

test('“just now” keeps its length in the hour that the clock shows twice', () => {
  const clock = {
    ...createFakeClock(() => 'Europe/London'),
    now: () => Date.parse('2026-10-25T01:10:40Z'),
  };
  expect(justNow(clock, 30)).toMatchObject({
    startedAt: '2026-10-25T01:40:00.000+01:00',
    endedAt: '2026-10-25T01:10:00.000+00:00',
  });
});
