import { cutToRange, wallSpansOf } from '../../../domain/diary/coverage';
import type { DiaryFigures } from '../../../domain/diary/figures';
import { monitoredPeriodsOf } from '../../../domain/sessions/timeline';
import { mergeSpans, totalLength } from '../../../domain/time/spans';
import { DAY_MS, HOUR_MS, shiftDay, wallMsOf } from '../../../domain/time/timestamps';
import type { Day, Evidence, Period, Span } from '../../../types';
import { INK } from '../../paper/styles';

/** A night or a day of the chart. Its spans count on the wall clock from its date's midnight. */
export interface DateRow {
  date: Day;
  recorded: Span[];
  written: Span[];
  monitored: Span[];
  totalMs: number;
}

/** They stay apart on a monochrome printer. */
export const MARKS = {
  monitored: { fill: INK.monitored },
  written: { fill: INK.paper, stroke: INK.accent, 'stroke-width': 0.7 },
  recorded: { fill: INK.accent },
};

type WallSpan = Span & { offsetMs: number };

/** Real time, so that an hour which the clocks repeat counts twice. */
const coveredMs = (pieces: WallSpan[]) =>
  totalLength(
    mergeSpans(
      pieces.map(({ startMs, endMs, offsetMs }) => ({
        startMs: startMs - offsetMs,
        endMs: endMs - offsetMs,
      })),
    ),
  );

/** Nights part at noon. Noise by day can add a row at either end of the nights. */
export function dateRowsOf(
  { disturbances, sessions, range }: Evidence,
  figures: DiaryFigures,
): DateRow[] {
  const { dates, dateCount, unit } = figures;
  const firstMidnight = wallMsOf(dates.from);
  const partingMs = unit === 'night' ? 12 * HOUR_MS : 0;

  function piecesByRow(periods: Period[]) {
    const rows = new Map<number, WallSpan[]>();
    const spans = periods.flatMap(each => cutToRange(each, range) ?? []).flatMap(wallSpansOf);
    for (const { startMs, endMs, offsetMs } of spans) {
      let row = Math.floor((startMs - firstMidnight - partingMs) / DAY_MS);
      for (; firstMidnight + row * DAY_MS + partingMs < endMs; row += 1) {
        const midnight = firstMidnight + row * DAY_MS;
        const pieces = rows.get(row) ?? [];
        pieces.push({
          startMs: Math.max(startMs - midnight, partingMs),
          endMs: Math.min(endMs - midnight, partingMs + DAY_MS),
          offsetMs,
        });
        rows.set(row, pieces);
      }
    }
    return rows;
  }

  const recorded = piecesByRow(disturbances.filter(({ loudest }) => loudest));
  const written = piecesByRow(disturbances.filter(({ loudest }) => !loudest));
  const monitored = piecesByRow(sessions.flatMap(monitoredPeriodsOf));
  const noisyRows = [...recorded.keys(), ...written.keys()];
  const [first, last] = [Math.min(0, ...noisyRows), Math.max(dateCount - 1, ...noisyRows)];

  return Array.from({ length: last - first + 1 }, (_, index) => {
    const row = first + index;
    const own = (rows: Map<number, WallSpan[]>) => rows.get(row) ?? [];
    return {
      date: shiftDay(dates.from, row),
      recorded: mergeSpans(own(recorded)),
      written: mergeSpans(own(written)),
      monitored: mergeSpans(own(monitored)),
      totalMs: coveredMs([...own(recorded), ...own(written)]),
    };
  });
}

/** A diary with no measurement at all does not call its other nights unmonitored. */
export const unmonitoredRowsOf = (rows: DateRow[]) =>
  rows.some(row => row.monitored.length > 0)
    ? rows.filter(row => row.monitored.length === 0 && row.totalMs === 0)
    : [];

export const totalMsOf = (rows: DateRow[]) => rows.reduce((sum, row) => sum + row.totalMs, 0);
