import { format } from 'date-fns/format';
import type {
  DateRange,
  Day,
  Incident,
  QuietWindow,
  SessionRules,
  Timestamp,
  Weighting,
} from '../../types';
import { type Hours } from '../hours/quietHours';
import { type QuietRule, quietRulesOf, weekdayRunsOf } from '../hours/quietRules';
import { UNITS } from '../metering/level';
import { secondsOf, twoDigits, wallDateOf } from '../time/timestamps';

const dayAs = (pattern: string) => (at: Timestamp | Day) => format(wallDateOf(at), pattern);

export const formatClock = (at: Timestamp) => at.slice(11, 16);
export const formatClockSeconds = (at: Timestamp) => at.slice(11, 19);
export const formatDate = dayAs('d MMM yyyy');
export const formatDateAndClock = (at: Timestamp) => `${formatDate(at)}, ${formatClock(at)}`;
export const formatDayAndClock = (at: Timestamp) => `${dayAs('EEE d MMM')(at)}, ${formatClock(at)}`;
export const formatForFileName = (at: Timestamp) => at.slice(0, 19).replace(/[T:]/g, '-');

const sameYear = (a: Day, b: Day) => a.slice(0, 4) === b.slice(0, 4);

export const formatDay = (day: Day, today: Day) =>
  dayAs(sameYear(day, today) ? 'EEE d MMMM' : 'EEE d MMM yyyy')(day);

export const formatShortDay = (day: Day, today: Day) =>
  dayAs(sameYear(day, today) ? 'd MMM' : 'd MMM yyyy')(day);

export const formatLongDay = (day: Day, today: Day) =>
  dayAs(sameYear(day, today) ? 'd MMMM' : 'd MMMM yyyy')(day);

export function formatRange({ from, to }: DateRange) {
  const start = sameYear(from, to) ? dayAs('d MMM')(from) : formatDate(from);
  return from === to ? formatDate(to) : `${start} – ${formatDate(to)}`;
}

const partsOf = (seconds: number) => ({
  hours: Math.floor(seconds / 3600),
  minutes: Math.floor(seconds / 60) % 60,
  seconds: seconds % 60,
});

export function formatMinutes(ms: number) {
  const { hours, minutes } = partsOf(secondsOf(ms));
  return hours > 0 ? `${hours} h ${twoDigits(minutes)} min` : `${minutes} min`;
}

export function formatDuration(ms: number) {
  const { hours, minutes, seconds } = partsOf(secondsOf(ms));
  if (hours > 0) {
    return formatMinutes(ms);
  }
  return minutes > 0 ? `${minutes} min ${twoDigits(seconds)} s` : `${seconds} s`;
}

export function formatTimer(ms: number) {
  const { hours, minutes, seconds } = partsOf(Math.floor(ms / 1000));
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

export const formatDb = (db: number) => db.toFixed(1);

export const formatLevel = (db: number | null, weighting: Weighting) =>
  db === null ? '–' : `${formatDb(db)} ${UNITS[weighting]}`;

/** Where the microphone overloaded, the true level was at least the one measured. */
export const formatPeak = (db: number | null, weighting: Weighting, clipped: boolean) =>
  `${clipped && db !== null ? 'at least ' : ''}${formatLevel(db, weighting)}`;

export const formatThreshold = ({
  thresholdDb,
  weighting,
}: Pick<SessionRules, 'thresholdDb' | 'weighting'>) => `${thresholdDb} ${UNITS[weighting]}`;

export const formatHours = ({ start, end }: Hours) => `${start}–${end}`;

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const formatWeekday = (weekday: number) => WEEKDAY_NAMES[weekday];

export function formatQuietRule(rule: QuietRule) {
  const { kind, weekdays } = rule;
  const hours = kind === 'allDay' ? 'All day' : formatHours(rule);
  if (weekdays.length === WEEKDAY_NAMES.length) {
    return `${hours} every ${kind === 'nights' ? 'night' : 'day'}`;
  }
  const days = weekdayRunsOf(weekdays, formatWeekday).join(', ');
  const nights = kind === 'nights' ? ` night${weekdays.length > 1 ? 's' : ''}` : '';
  return days ? `${hours} ${days}${nights}` : 'No days chosen';
}

export const formatQuietHours = (windows: QuietWindow[]) =>
  quietRulesOf(windows).map(formatQuietRule).join(' · ') || 'None';

export const formatOffset = (db: number) =>
  `${db < 0 ? '−' : ''}${db > 0 ? '+' : ''}${formatDb(Math.abs(db))} dB`;

export function formatBytes(bytes: number) {
  if (bytes >= 999.5e6) {
    return `${(bytes / 1e9).toFixed(1)} GB`;
  }
  return bytes > 999e3
    ? `${(bytes / 1e6).toFixed(bytes < 10e6 ? 1 : 0)} MB`
    : `${Math.ceil(bytes / 1e3)} kB`;
}

export const formatCount = (count: number, thousandsMark = ',') =>
  String(count).replace(/\B(?=(\d{3})+$)/g, thousandsMark);

export const countOf = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** With spaces at which no line breaks. */
export const unbroken = (text: string) => text.replace(/ /g, '\u00a0');

/** Empty without a location. */
export const formatCoordinates = ({ lat, lon }: Pick<Incident, 'lat' | 'lon'>) =>
  lat === null || lon === null ? '' : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
