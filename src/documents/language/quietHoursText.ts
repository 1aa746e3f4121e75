import { type Hours, uniformHours, WEEKDAYS } from '../../domain/hours/quietHours';
import { runsOf } from '../../domain/lists/grouping';
import { shiftDay } from '../../domain/time/timestamps';
import type { QuietWindow } from '../../types';
import { fill } from './fill';
import type { Locale } from './locale';

/** Lends a date to times and weekdays that have none, so that they can be formatted. */
const A_SUNDAY = '2023-01-01';

export function hoursText({ start, end }: Hours, locale: Locale) {
  const timeOf = (time: string) => locale.time(`${A_SUNDAY}T${time}:00.000+00:00`);
  return fill(locale.words.hoursSpan, { start: timeOf(start), end: timeOf(end) });
}

/** The whole week, with neighbouring days that share their hours named together. */
export function quietHoursText(windows: QuietWindow[], locale: Locale) {
  const { words } = locale;
  if (windows.length === 0) {
    return words.none;
  }
  const uniform = uniformHours(windows);
  if (uniform) {
    return fill(words.everyDay, { hours: hoursText(uniform, locale) });
  }
  const days = WEEKDAYS.map(weekday => {
    const window = windows.find(candidate => candidate.weekday === weekday);
    return {
      name: locale.weekday(shiftDay(A_SUNDAY, weekday)),
      hours: window ? hoursText(window, locale) : words.none,
    };
  });
  return runsOf(days, day => day.hours)
    .map(
      ({ first, last }) => `${first.hours} (${first.name}${first === last ? '' : `–${last.name}`})`,
    )
    .join(', ');
}
