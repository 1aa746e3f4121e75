import { shortDuration } from '../../domain/diary/timeText';
import type { BuildingDay } from '../../domain/hours/buildingDays';
import { buildingHoursOf } from '../../domain/hours/buildingHours';
import { formatClock } from '../../domain/text/format';
import type { Evidence } from '../../types';
import { fill } from '../language/fill';
import { quietHoursText } from '../language/quietHoursText';
import { type Block, introduction } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { type Column, NOTHING, table } from '../paper/table';
import { sentences } from '../paper/text';
import { dayNamerFor } from './diaryTable';

/** Each day's first and last construction noise, against the hours. Nothing when there was none. */
export function buildingDays(
  days: BuildingDay[],
  evidence: Evidence,
  { locale, width }: Sheet,
): Block[] {
  if (days.length === 0) {
    return [];
  }
  const { building: words } = locale.words;
  const hours = buildingHoursOf(evidence.profile);
  const nameOf = dayNamerFor(evidence.range, locale);
  const columns: Column<BuildingDay>[] = [
    { heading: words.day, relativeWidth: 1, cell: ({ day }) => nameOf(day) },
    { heading: words.first, relativeWidth: 1, cell: ({ firstAt }) => formatClock(firstAt) },
    { heading: words.last, relativeWidth: 1, cell: ({ lastAt }) => formatClock(lastAt) },
    {
      heading: hours ? words.outside : words.inQuietHours,
      relativeWidth: 2,
      cell: ({ outsideMs }) => (outsideMs > 0 ? shortDuration(outsideMs) : NOTHING),
    },
  ];
  const explanation = hours
    ? sentences([
        fill(words.usualHours, { hours: quietHoursText(hours.permitted, locale) }),
        words.status[hours.status],
        words.holidays,
      ])
    : '';
  return [...introduction(words.heading, explanation, width), table(columns, days, width)];
}
