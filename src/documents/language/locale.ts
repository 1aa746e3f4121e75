import { format } from 'date-fns/format';
import {
  formatClock,
  formatCount,
  formatDb,
  formatLevel,
  formatOffset,
} from '../../domain/text/format';
import { dayOf, wallDateOf, wallTimeOf } from '../../domain/time/timestamps';
import type { DateRange, Day, Language, Timestamp, Weighting } from '../../types';
import { conventionsOf, type LocaleChoice } from './conventions';
import { fill, type Values } from './fill';

interface PluralForms {
  one: string;
  /** Polish only: 2–4, 22–24 and so on, but not 12–14. */
  few?: string;
  other: string;
}

function formFor({ one, few, other }: PluralForms, n: number, language: Language) {
  const isFew = n % 10 >= 2 && n % 10 <= 4 && (n % 100 < 12 || n % 100 > 14);
  return n === 1 || (n === 0 && language === 'fr') ? one : (isFew && few) || other;
}

/** A resident's words and formats. Nothing here uses Intl, which differs from phone to phone. */
export function localeOf(profile: LocaleChoice) {
  const conventions = conventionsOf(profile);
  const {
    words,
    patterns,
    dateLocale,
    decimalMark,
    thousandsMark,
    tidyDate = String,
  } = conventions;

  const formatter =
    (pattern: string, dateOf = wallDateOf) =>
    (at: Timestamp | Day) =>
      tidyDate(format(dateOf(at), pattern, { locale: dateLocale }));
  /** A long table asks for each day many times, and formatting is its dearest step. */
  function dayFormatter(pattern: string) {
    const known: Record<Day, string> = {};
    return (at: Timestamp | Day) => (known[dayOf(at)] ??= formatter(pattern)(at));
  }
  const date = dayFormatter(patterns.date);
  const whole = (n: number) => formatCount(n, thousandsMark);
  const withDecimalMark = (figure: string) => figure.replace('.', decimalMark);

  return {
    ...conventions,
    date,
    tableDate: dayFormatter(patterns.tableDate),
    dayAndMonth: dayFormatter(patterns.dayAndMonth),
    weekday: dayFormatter('EEE'),
    fullWeekday: dayFormatter('EEEE'),
    tableMonth: formatter('LLL yyyy'),
    /** As it follows "since". */
    month: formatter('MMMM yyyy'),
    /** For sentences. Tables keep the app's 24-hour clock. */
    time: formatter(patterns.time, at => wallTimeOf(formatClock(at))),
    period: ({ from, to }: DateRange) => (from === to ? date(from) : `${date(from)} – ${date(to)}`),
    whole,
    withDecimalMark,
    tenths: (db: number) => withDecimalMark(formatDb(db)),
    level: (db: number, weighting: Weighting) => withDecimalMark(formatLevel(db, weighting)),
    difference: (db: number) => withDecimalMark(formatOffset(db)),
    plural: (forms: PluralForms, n: number, values: Values = {}) =>
      fill(formFor(forms, n, conventions.language), { ...values, n: whole(n) }),
    list: (items: string[]) =>
      [items.slice(0, -1).join(', '), items[items.length - 1]]
        .filter(Boolean)
        .join(` ${words.and} `),
  };
}

export type Locale = ReturnType<typeof localeOf>;
