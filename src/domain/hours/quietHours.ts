import type { Period, QuietWindow, Span, Timestamp } from '../../types';
import { clockPartsOf } from '../time/periods';
import { mergeSpans, shiftSpans, totalLength } from '../time/spans';
import { DAY_MS, HOUR_MS, MINUTE_MS, wallMsOf, WEEK_MS } from '../time/timestamps';

export type Hours = Pick<QuietWindow, 'start' | 'end'>;

/** In the order of a week on paper. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const everyDay = ({ start, end }: Hours): QuietWindow[] =>
  WEEKDAYS.map(weekday => ({ weekday, start, end }));

const sameHours = (a: Hours, b: Hours) => a.start === b.start && a.end === b.end;

/** The hours that all seven days share, or null when they differ. */
export const uniformHours = (windows: QuietWindow[]): Hours | null =>
  new Set(windows.map(window => window.weekday)).size === WEEKDAYS.length &&
  windows.every(window => sameHours(window, windows[0]))
    ? { start: windows[0].start, end: windows[0].end }
    : null;

const msIntoDay = (time: string) =>
  Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;

/** Counted from the midnight before their start. */
function spanFromMidnight({ start, end }: Hours): Span {
  return { startMs: msIntoDay(start), endMs: msIntoDay(end) + (end > start ? 0 : DAY_MS) };
}

/** The quiet parts of a stretch of wall-clock time. */
function quietWallSpans(windows: QuietWindow[], fromMs: number, toMs: number): Span[] {
  const spans: Span[] = [];
  const dayBefore = (Math.floor(fromMs / DAY_MS) - 1) * DAY_MS;
  for (let midnight = dayBefore; midnight < toMs; midnight += DAY_MS) {
    const weekday = new Date(midnight).getUTCDay();
    for (const window of windows.filter(candidate => candidate.weekday === weekday)) {
      const { startMs, endMs } = spanFromMidnight(window);
      spans.push({
        startMs: Math.max(fromMs, midnight + startMs),
        endMs: Math.min(toMs, midnight + endMs),
      });
    }
  }
  return mergeSpans(spans);
}

/** Counted from that day's midnight. */
export function quietSpansOnWeekday(weekday: number, windows: QuietWindow[]): Span[] {
  // The epoch's first Sunday was its fourth day.
  const midnight = (3 + weekday) * DAY_MS;
  return shiftSpans(quietWallSpans(windows, midnight, midnight + DAY_MS), -midnight);
}

/** Counted as `wallMsOf(at) % WEEK_MS` is. */
export const quietSpansOfWeek = (windows: QuietWindow[]) => quietWallSpans(windows, 0, WEEK_MS);

export function isInQuietHours(at: Timestamp, windows: QuietWindow[]) {
  const wallMs = wallMsOf(at);
  return quietWallSpans(windows, wallMs, wallMs + 1).length > 0;
}

/** The quiet parts of a session or incident, counted from its start. */
export const quietSpansOf = (period: Period, windows: QuietWindow[]): Span[] =>
  mergeSpans(
    clockPartsOf(period).flatMap(({ startMs, endMs, wallOriginMs: origin }) =>
      shiftSpans(quietWallSpans(windows, origin + startMs, origin + endMs), -origin),
    ),
  );

export const quietMsOf = (period: Period, windows: QuietWindow[]) =>
  totalLength(quietSpansOf(period, windows));
