import { createTimeScale } from '../../../domain/charts/plot';
import type { DiaryFigures } from '../../../domain/diary/figures';
import { shortDuration } from '../../../domain/diary/timeText';
import { quietSpansOf, uniformHours } from '../../../domain/hours/quietHours';
import { runsOf } from '../../../domain/lists/grouping';
import { clamp } from '../../../domain/numbers/clamp';
import { HOUR_MS, shiftDay, twoDigits } from '../../../domain/time/timestamps';
import type { Day, QuietWindow, Span } from '../../../types';
import type { Locale } from '../../language/locale';
import type { Sheet } from '../../paper/sheet';
import { FONTS, INK } from '../../paper/styles';
import { type DateRow, MARKS, totalMsOf, unmonitoredRowsOf } from './dateRows';
import {
  box,
  GRID,
  label,
  legend,
  LEGEND_HEIGHT,
  type LegendEntry,
  lineSwatch,
  QUIET_BAR,
  rule,
  upright,
} from './svg';

const NAME_WIDTH = 66;
const TOTAL_WIDTH = 60;
const AXIS_HEIGHT = 15;
/** Where rows would be lower than their names, they are named by the week. Type never shrinks. */
const NAMED_ROW = { min: FONTS.aside.size, max: 13 };
const WEEK_ROW = { min: 3, max: 5.5 };
const ALWAYS_NAMED_ROWS = 14;
const MIN_MARK_WIDTH = 1;
const QUIET_LINE = { ...QUIET_BAR, 'stroke-width': 0.7 };
const KINDS = ['monitored', 'written', 'recorded'] as const;
/** The least that the axis shows, in hours from a row's midnight. */
const USUAL_HOURS = { night: [20, 24 + 8], day: [6, 20] };
const HOURS_PER_TICK = 2;

function rowHeightFor(rowCount: number, room: number) {
  const height = room / rowCount;
  const { min, max } =
    height >= NAMED_ROW.min || rowCount <= ALWAYS_NAMED_ROWS ? NAMED_ROW : WEEK_ROW;
  return clamp(height, min, max);
}

/** Even hours that take in every disturbance. */
function ticksOf(rows: DateRow[], unit: DiaryFigures['unit']) {
  let [first, last] = USUAL_HOURS[unit].map(hour => hour / HOURS_PER_TICK);
  for (const { startMs, endMs } of rows.flatMap(row => [...row.recorded, ...row.written])) {
    first = Math.min(first, Math.floor(startMs / HOUR_MS / HOURS_PER_TICK));
    last = Math.max(last, Math.ceil(endMs / HOUR_MS / HOURS_PER_TICK));
  }
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * HOURS_PER_TICK);
}

const quietSpansFrom = (date: Day, quietHours: QuietWindow[]) =>
  quietSpansOf(
    { startedAt: `${date}T00:00:00.000+00:00`, endedAt: `${shiftDay(date, 2)}T00:00:00.000+00:00` },
    quietHours,
  );

function totalText(rows: DateRow[], unmonitored: DateRow[], { words }: Locale) {
  if (totalMsOf(rows) > 0) {
    return shortDuration(totalMsOf(rows));
  }
  const isUnmonitored = rows.every(row => unmonitored.includes(row));
  return isUnmonitored ? words.chart.unmonitored : words.chart.noEntry;
}

function namesAndTotals(rows: DateRow[], rowHeight: number, { locale, width }: Sheet) {
  const rowsPerName = rowHeight < NAMED_ROW.min ? 7 : 1;
  const unmonitored = unmonitoredRowsOf(rows);
  // A day or two left over join the last week.
  const lastGroup = Math.round(rows.length / rowsPerName) - 1;
  const groupOf = (row: DateRow) =>
    Math.min(lastGroup, Math.floor(rows.indexOf(row) / rowsPerName));
  return runsOf(rows, groupOf).flatMap(({ first, last, items }) => {
    const top = AXIS_HEIGHT + rows.indexOf(first) * rowHeight;
    const y = top + (items.length * rowHeight) / 2;
    const name =
      first === last
        ? `${locale.weekday(first.date)} ${locale.dayAndMonth(first.date)}`
        : `${locale.dayAndMonth(first.date)}–${locale.dayAndMonth(last.date)}`;
    const fill = totalMsOf(items) > 0 ? INK.text : INK.muted;
    return [
      first === last ? '' : rule(0, top, width, GRID),
      label(name, 0, y, { fill: INK.text }),
      label(totalText(items, unmonitored, locale), width, y, { anchor: 'end', fill }),
    ];
  });
}

/** Each night or day as a line along the hours of the clock. */
export function timelines(
  rows: DateRow[],
  unit: DiaryFigures['unit'],
  quietHours: QuietWindow[],
  sheet: Sheet,
  room: number,
) {
  const { chart: words } = sheet.locale.words;
  const rowHeight = rowHeightFor(rows.length, room - AXIS_HEIGHT - LEGEND_HEIGHT);
  const area = {
    left: NAME_WIDTH,
    top: AXIS_HEIGHT,
    width: sheet.width - NAME_WIDTH - TOTAL_WIDTH,
    height: rows.length * rowHeight,
  };
  const ticks = ticksOf(rows, unit);
  const hours = { startMs: ticks[0] * HOUR_MS, endMs: ticks[ticks.length - 1] * HOUR_MS };
  const axis = createTimeScale(area, hours);

  const isUniform = uniformHours(quietHours) !== null;
  const quietStyle = isUniform ? QUIET_BAR : QUIET_LINE;
  const quietLinesOf = ({ date }: DateRow, y: number) =>
    quietSpansFrom(date, quietHours)
      .map(span => axis.band(span))
      .flatMap(({ x, width }) => (width > 0 ? rule(x, y, width, quietStyle) : []));
  const quietLines = isUniform
    ? quietLinesOf(rows[0], area.top - 2.5)
    : rows.flatMap((row, index) => quietLinesOf(row, area.top + (index + 0.94) * rowHeight));

  function marksOf(row: DateRow, index: number) {
    const [top, height] = [area.top + (index + 0.17) * rowHeight, 0.66 * rowHeight];
    const isShown = (span: Span) => span.endMs > hours.startMs && span.startMs < hours.endMs;
    return KINDS.flatMap(kind =>
      row[kind].filter(isShown).map(span => {
        const { x: left, width } = axis.band(span, MIN_MARK_WIDTH);
        return box({ left, top, width, height }, MARKS[kind]);
      }),
    );
  }

  const entries = [...KINDS]
    .reverse()
    .map(
      (kind): LegendEntry =>
        rows.some(row => row[kind].length > 0) && [at => box(at, MARKS[kind]), words[kind]],
    );
  const bottom = area.top + area.height;
  const shapes = [
    ...ticks.map(hour => {
      const x = axis.x(hour * HOUR_MS);
      const name = label(`${twoDigits(hour % 24)}:00`, x, 5, { anchor: 'middle', fill: INK.text });
      return upright(x, area.top, area.height, GRID) + name;
    }),
    ...quietLines,
    ...namesAndTotals(rows, rowHeight, sheet),
    ...rows.flatMap(marksOf),
    ...legend(
      [...entries, quietLines.length > 0 && [lineSwatch(quietStyle), words.quietHours]],
      bottom,
    ),
  ];
  return { height: bottom + LEGEND_HEIGHT, shapes };
}
