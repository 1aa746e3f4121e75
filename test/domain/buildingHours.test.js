import { buildingDaysOf } from '../../src/domain/hours/buildingDays';
import { buildingHoursOf, windowsOutside } from '../../src/domain/hours/buildingHours';
import { everyDay, isInQuietHours } from '../../src/domain/hours/quietHours';
import { quietRulesOf, windowsOf } from '../../src/domain/hours/quietRules';
import { HOUR_MS, MINUTE_MS, shiftTime } from '../../src/domain/time/timestamps';
import { writtenAt } from '../records';

const SYDNEY = { country: 'AU', region: 'NSW' };
// 8 January 2027 is a Friday.
const at = time => `2027-01-${time}:00.000+11:00`;
const HALF_HOURS = Array.from({ length: 7 * 48 }, (_, step) =>
  shiftTime(at('04T00:00'), step * 30 * MINUTE_MS),
);

test('Friday and Saturday nights from midnight lie on Saturday and Sunday mornings', () => {
  const rule = { kind: 'nights', weekdays: [5, 6], start: '00:00', end: '08:00' };
  const windows = windowsOf([rule]);
  expect(['08', '09', '10', '11'].map(day => isInQuietHours(at(`${day}T03:00`), windows))).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(quietRulesOf(windows)).toEqual([rule]);
});

test('all Sunday leaves Sunday night its Monday morning', () => {
  const windows = [
    ...everyDay({ start: '22:00', end: '06:00' }),
    ...windowsOf([{ kind: 'allDay', weekdays: [0] }]),
  ];
  expect(
    ['10T15:00', '11T05:00', '11T06:00'].map(time => isInQuietHours(at(time), windows)),
  ).toEqual([true, true, false]);
});

test.each([SYDNEY, { country: 'AU', region: 'VIC' }, { country: 'DE', region: null }])(
  'in %j each moment is either in the building hours or outside them',
  place => {
    const hours = buildingHoursOf(place);
    const outside = windowsOf(quietRulesOf(windowsOutside(hours)));
    expect(
      HALF_HOURS.filter(
        time => isInQuietHours(time, hours.permitted) === isInQuietHours(time, outside),
      ),
    ).toEqual([]);
  },
);

test('each building day has its first and last noise, and counts no minute outside the hours twice', () => {
  const work = (time, lengthMs) => writtenAt(at(time), lengthMs, { noiseType: 'construction' });
  const evidence = {
    profile: SYDNEY,
    quietHours: [],
    range: { from: '2027-01-08', to: '2027-01-09' },
    incidents: [
      work('07T23:00', 70 * MINUTE_MS),
      work('08T06:20', HOUR_MS),
      work('08T06:30', 10 * MINUTE_MS),
      writtenAt(at('08T22:00'), HOUR_MS),
      work('09T12:00', 2 * HOUR_MS),
    ],
  };
  expect(buildingDaysOf(evidence)).toEqual([
    {
      day: '2027-01-08',
      firstAt: at('08T00:00'),
      lastAt: at('08T07:20'),
      outsideMs: 50 * MINUTE_MS,
    },
    { day: '2027-01-09', firstAt: at('09T12:00'), lastAt: at('09T14:00'), outsideMs: HOUR_MS },
  ]);
});
