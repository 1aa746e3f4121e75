import type { Option } from '../../components/ui';
import { type RangeChoice, RECENT_DAYS } from '../../domain/time/ranges';
import type { DateRange } from '../../types';

export const dateOptions = (otherDates: DateRange): Option<RangeChoice>[] => [
  { value: 'all', label: 'All dates' },
  ...RECENT_DAYS.map(days => ({ value: days, label: `Last ${days} days` })),
  { value: otherDates, label: 'Other dates' },
];
