import type { QuietWindow } from '../../types';
import { groupedBy } from '../lists/grouping';
import { type Hours, WEEKDAYS } from './quietHours';

/** Quiet hours as people say them. "Friday night, 00:00–08:00" lies on Saturday. */
export interface QuietRule extends Hours {
  kind: 'nights' | 'days' | 'allDay';
  /** Monday first. */
  weekdays: number[];
}

export const MIDNIGHT = '00:00';
const NOON = '12:00';
const LAST_NIGHT_START = '05:00';

function kindOf({ start, end }: Hours): QuietRule['kind'] {
  if (start === MIDNIGHT && end === MIDNIGHT) {
    return 'allDay';
  }
  const isOvernight = start >= NOON && end > MIDNIGHT && end <= NOON;
  const isSmallHours = start <= LAST_NIGHT_START && end > start && end <= NOON;
  return isOvernight || isSmallHours ? 'nights' : 'days';
}

const daysAfterItsName = ({ kind, start }: Omit<QuietRule, 'weekdays'>) =>
  kind === 'nights' && start < NOON ? 1 : 0;

/** Windows with the same hours make one rule. */
export const quietRulesOf = (windows: QuietWindow[]): QuietRule[] =>
  Array.from(groupedBy(windows, ({ start, end }) => start + end).values(), alike => {
    const { start, end } = alike[0];
    const rule = { start, end, kind: kindOf({ start, end }) };
    const isNamed = (named: number) =>
      alike.some(({ weekday }) => weekday === (named + daysAfterItsName(rule)) % 7);
    return { ...rule, weekdays: WEEKDAYS.filter(isNamed) };
  });

export const windowsOf = (rules: QuietRule[]): QuietWindow[] =>
  rules.flatMap(rule =>
    rule.weekdays.map(named => ({
      weekday: (named + daysAfterItsName(rule)) % 7,
      start: rule.kind === 'allDay' ? MIDNIGHT : rule.start,
      end: rule.kind === 'allDay' ? MIDNIGHT : rule.end,
    })),
  );

const keyOf = (windows: QuietWindow[]) =>
  windows
    .map(({ weekday, start, end }) => weekday + start + end)
    .sort()
    .join();

export const sameWindows = (a: QuietWindow[], b: QuietWindow[]) => keyOf(a) === keyOf(b);

/** `Mon–Thu`, `Sat`, `Sun`: three or more days in a row are named by their ends. */
export function weekdayRunsOf(weekdays: number[], nameOf: (weekday: number) => string): string[] {
  const runs: number[][] = [[]];
  WEEKDAYS.forEach(day =>
    weekdays.includes(day) ? runs[runs.length - 1].push(day) : runs.push([]),
  );
  return runs.flatMap(run =>
    run.length > 2 ? `${nameOf(run[0])}–${nameOf(run[run.length - 1])}` : run.map(nameOf),
  );
}
