import fc from 'fast-check';
import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { figuresOf } from '../../src/domain/diary/figures';
import { everyDay } from '../../src/domain/hours/quietHours';
import { HOUR_MS, MINUTE_MS, shiftTime } from '../../src/domain/time/timestamps';
import { incidentIn, sessionAt, writtenAt } from '../records';

const WEEK = { from: '2027-01-01', to: '2027-01-07' };
const quietHours = everyDay({ start: '22:00', end: '06:00' });

const at = (day, time) => `2027-01-0${day}T${time}:00.000+01:00`;
const noted = (day, time, minutes, overrides) =>
  writtenAt(at(day, time), minutes * MINUTE_MS, overrides);
const figuresFor = (incidents, sessions = [], range = WEEK) =>
  figuresOf({ range, disturbances: disturbancesOf(incidents), sessions, quietHours });

test('noise either side of midnight is one night, for its effects and its witness too', () => {
  const account = { effects: ['wokeMe'], witness: 'Sam' };
  expect(
    figuresFor([
      noted(2, '23:00', 30, account),
      noted(3, '01:00', 30, account),
      noted(5, '23:10', 40, { effects: ['wokeChild', 'wokeMe'] }),
    ]),
  ).toMatchObject({
    unit: 'night',
    datesDisturbed: 2,
    dateCount: 6,
    effects: [
      { effect: 'wokeMe', dateCount: 2 },
      { effect: 'wokeChild', dateCount: 1 },
    ],
    witnesses: [{ name: 'Sam', dateCount: 1 }],
    usualHours: { start: '23:00', end: '00:00' },
    writtenCount: 3,
    loudest: null,
  });
});

test('an afternoon never counts as a disturbed night', () => {
  const afternoon = noted(7, '14:00', 60, { effects: ['couldNotWork'] });
  expect(figuresFor([noted(2, '23:00', 5), noted(3, '23:00', 5), afternoon])).toMatchObject({
    datesDisturbed: 2,
    dateCount: 6,
    firstDisturbed: '2027-01-02',
    daytimeCount: 1,
    effects: [],
  });
});

test('a night that the range cuts counts when it holds noise', () => {
  expect(figuresFor([noted(1, '01:00', 5), noted(7, '23:00', 5)])).toMatchObject({
    dates: { from: '2026-12-31', to: '2027-01-07' },
    dateCount: 8,
  });
});

test('a dog at six disturbs a night, and builders at six a day', () => {
  expect(figuresFor([noted(4, '06:00', 30, { noiseType: 'dog' })]).unit).toBe('night');
  expect(figuresFor([noted(4, '06:00', 30, { noiseType: 'construction' })])).toMatchObject({
    unit: 'day',
    dateCount: 7,
  });
});

test('noise spread round the clock has no usual hours', () => {
  const spread = [noted(2, '04:00', 30), noted(2, '12:00', 30), noted(2, '20:00', 30)];
  expect(figuresFor(spread).usualHours).toBeNull();
});

describe('the background', () => {
  const nights = [30, 41, 36].map((backgroundDb, index) =>
    sessionAt(at(index + 2, '23:00'), HOUR_MS, { backgroundDb }),
  );
  const incidents = nights.map((night, index) =>
    incidentIn(night, 0, 4000, { peakDb: index === 1 ? 80 : 70 }),
  );

  test('is that of the session with the loudest incident', () =>
    expect(figuresFor(incidents, nights)).toMatchObject({
      loudest: { peakDb: 80 },
      backgroundDb: 41,
    }));

  test.each([null, 0, 62.5])('of %p is nothing to compare with', backgroundDb => {
    const sessions = nights.map(night => ({ ...night, backgroundDb }));
    expect(figuresFor(incidents, sessions).backgroundDb).toBeNull();
  });
});

test('each minute of the range counts once, however entries overlap or outrun it', () => {
  const DAY = 24 * 60;
  const entry = fc.tuple(
    fc.integer({ min: -DAY / 2, max: 2 * DAY }),
    fc.integer({ min: 1, max: 900 }),
  );
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 8 }), entries => {
      const minutes = Array.from({ length: 2 * DAY }, (_, minute) => minute).filter(minute =>
        entries.some(([start, length]) => minute >= start && minute < start + length),
      );
      const quiet = minutes.filter(minute => minute % DAY < 6 * 60 || minute % DAY >= 22 * 60);
      const incidents = [...entries]
        .sort(([a], [b]) => a - b)
        .map(([start, length]) =>
          writtenAt(shiftTime(at(2, '00:00'), start * MINUTE_MS), length * MINUTE_MS),
        );
      expect(figuresFor(incidents, [], { from: '2027-01-02', to: '2027-01-03' })).toMatchObject({
        totalMs: minutes.length * MINUTE_MS,
        quietMs: quiet.length * MINUTE_MS,
      });
    }),
    { seed: 12, numRuns: 60 },
  );
});
