import { type Hours, WEEKDAYS } from '../../domain/hours/quietHours';
import { MIDNIGHT, quietRulesOf, weekdayRunsOf } from '../../domain/hours/quietRules';
import { shiftDay } from '../../domain/time/timestamps';
import type { QuietWindow } from '../../types';
import { fill } from './fill';
import type { Locale } from './locale';

/** Lends a date to times and weekdays that have none, so that they can be formatted. */
const A_SUNDAY = '2023-01-01';

/** `HH:mm` as a sentence has it. */
export const clockText = (time: string, locale: Locale) =>
  locale.time(`${A_SUNDAY}T${time}:00.000+00:00`);

/** The two ends of some hours, as placeholder values. */
export function endsOf({ start, end }: Hours, locale: Locale) {
  const { midnight } = locale.words.hours;
  return {
    start: start === MIDNIGHT ? midnight.asStart : clockText(start, locale),
    end: end === MIDNIGHT ? midnight.asEnd : clockText(end, locale),
  };
}

function hoursText(hours: Hours, locale: Locale) {
  const { span, allDay, roundTheClock } = locale.words.hours;
  const wholeDay = hours.start === MIDNIGHT ? allDay : roundTheClock;
  return fill(hours.start === hours.end ? wholeDay : span, endsOf(hours, locale));
}

/** The whole week, rule by rule. A night goes by the evening on which it begins. */
export function quietHoursText(windows: QuietWindow[], locale: Locale) {
  const { hours: words, none } = locale.words;
  const nameOf = (weekday: number) => locale.weekday(shiftDay(A_SUNDAY, weekday));
  const rules = quietRulesOf(windows).map(rule => {
    const onSome = rule.kind === 'nights' ? words.onNights : words.onDays;
    return fill(rule.weekdays.length === WEEKDAYS.length ? words.everyDay : onSome, {
      hours: hoursText(rule, locale),
      days: locale.list(weekdayRunsOf(rule.weekdays, nameOf)),
    });
  });
  return rules.join('; ') || none;
}
