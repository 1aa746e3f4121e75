import { type BuildingDay, buildingDaysOf } from '../../domain/hours/buildingDays';
import { buildingHoursOf } from '../../domain/hours/buildingHours';
import { formatClock } from '../../domain/text/format';
import { wallDateOf } from '../../domain/time/timestamps';
import type { Evidence, QuietWindow } from '../../types';
import { fill } from '../language/fill';
import { quietHoursText } from '../language/quietHoursText';
import { sentences } from '../paper/text';
import type { Wording } from './wording';

const beganEarly = ({ day, firstAt }: BuildingDay, permitted: QuietWindow[]) =>
  permitted.some(
    ({ weekday, start }) => weekday === wallDateOf(day).getDay() && formatClock(firstAt) < start,
  );

/**
 * When the work began, against the region's building hours where it has some, and the diary entry
 * that this quotes. Null unless at least half of the diary is building work.
 */
export function buildingWorkOf(evidence: Evidence, { words: { building }, locale }: Wording) {
  const { disturbances, profile } = evidence;
  const work = disturbances.filter(({ noiseType }) => noiseType === 'construction');
  if (work.length === 0 || work.length * 2 < disturbances.length) {
    return null;
  }
  const hours = buildingHoursOf(profile);
  const days = buildingDaysOf(evidence);
  // Work that only runs on past midnight is no early start.
  const starts = days
    .filter(day => !hours || beganEarly(day, hours.permitted))
    .flatMap(({ firstAt }) => work.find(({ startedAt }) => startedAt === firstAt) ?? [])
    .sort((a, b) => formatClock(a.startedAt).localeCompare(formatClock(b.startedAt)));
  const quoted = starts.slice(0, 1);
  const [earliest] = quoted.map(entry => ({
    date: locale.date(entry.startedAt),
    time: locale.time(entry.startedAt),
    number: String(disturbances.indexOf(entry) + 1),
  }));
  if (!hours) {
    return { quoted, givesHours: false, text: earliest && fill(building.earliest, earliest) };
  }
  const daysOutside = days.filter(({ outsideMs }) => outsideMs > 0).length;
  const week = quietHoursText(hours.permitted, { ...locale, weekday: locale.fullWeekday });
  const text = sentences([
    fill(building.hours[hours.status], { hours: week }),
    earliest && locale.plural(building.early, starts.length, earliest),
    daysOutside > starts.length && locale.plural(building.outside, daysOutside),
    daysOutside === 0 && building.within,
  ]);
  return { quoted, givesHours: true, text };
}
