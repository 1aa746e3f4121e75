import { everyDay, isInQuietHours, quietMsOf } from '../../src/domain/hours/quietHours';
import { timeWithin } from '../../src/domain/time/periods';
import { HOUR_MS } from '../../src/domain/time/timestamps';

const NIGHTS = everyDay({ start: '22:00', end: '06:00' });
const only = (weekday, start = '22:00', end = '06:00') => [{ weekday, start, end }];
const at = (time, offset = '+01:00') => `2027-${time}:00.000${offset}`;

// 8 January 2027 is a Friday.
test.each([
  ['01-08T21:59', NIGHTS, false],
  ['01-08T22:00', NIGHTS, true],
  ['01-09T00:00', NIGHTS, true],
  ['01-09T05:59', NIGHTS, true],
  ['01-09T06:00', NIGHTS, false],
  ['01-09T02:00', only(5), true],
  ['01-09T02:00', only(6), false],
  ['01-10T02:00', only(6), true],
  ['01-11T02:00', only(0), true],
  ['01-08T14:00', only(5, '13:00', '15:00'), true],
  ['01-09T14:00', only(5, '13:00', '15:00'), false],
  ['01-11T07:59', only(0, '08:00', '08:00'), true],
  ['01-11T08:00', only(0, '08:00', '08:00'), false],
  ['01-08T23:00', [], false],
])('%s, case %#', (time, windows, isQuiet) => {
  expect(isInQuietHours(at(time), windows)).toBe(isQuiet);
  expect(isInQuietHours(at(time, '-09:30'), windows)).toBe(isQuiet);
});

test.each([
  ['a party that starts early', at('01-08T21:50'), at('01-09T02:00'), 4, null],
  [
    'the night the clocks go forward',
    at('03-27T21:00'),
    at('03-28T07:00', '+02:00'),
    7,
    at('03-28T03:00', '+02:00'),
  ],
  [
    'the night the clocks go back',
    at('10-30T21:00', '+02:00'),
    at('10-31T07:00'),
    9,
    at('10-31T02:00'),
  ],
])('time in quiet hours: %s', (_, startedAt, endedAt, hours, clockChangedAt) => {
  expect(quietMsOf({ startedAt, endedAt, clockChangedAt }, NIGHTS)).toBe(hours * HOUR_MS);
});

test('overlapping windows count once', () => {
  const period = { startedAt: at('01-09T22:00'), endedAt: at('01-10T08:00') };
  expect(quietMsOf(period, [...only(6), ...only(0, '00:00', '00:00')])).toBe(10 * HOUR_MS);
});

test('a graph’s clock jumps with daylight saving', () => {
  const night = {
    startedAt: at('03-28T00:00'),
    endedAt: at('03-28T07:00', '+02:00'),
    clockChangedAt: at('03-28T03:00', '+02:00'),
  };
  expect(timeWithin(night, HOUR_MS)).toBe(at('03-28T01:00'));
  expect(timeWithin(night, 2 * HOUR_MS)).toBe(at('03-28T03:00', '+02:00'));
});
