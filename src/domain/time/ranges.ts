import type { DateRange, Day } from '../../types';
import { lastDays } from './timestamps';

export const RECENT_DAYS = [7, 14, 30];

/** A number of days up to today, everything, or fixed dates. */
export type RangeChoice = number | 'all' | DateRange;

export function rangeOf(choice: RangeChoice, today: Day): DateRange | undefined {
  if (choice === 'all') {
    return undefined;
  }
  return typeof choice === 'number' ? lastDays(today, choice) : choice;
}

/** The shortest range that holds both. */
export const spanning = (one: DateRange, other = one): DateRange => ({
  from: one.from < other.from ? one.from : other.from,
  to: one.to > other.to ? one.to : other.to,
});
