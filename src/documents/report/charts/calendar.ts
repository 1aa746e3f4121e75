import type { Frame } from '../../../domain/charts/plot';
import { shortDuration } from '../../../domain/diary/timeText';
import { runsOf } from '../../../domain/lists/grouping';
import { clamp } from '../../../domain/numbers/clamp';
import { MINUTE_MS } from '../../../domain/time/timestamps';
import type { Sheet } from '../../paper/sheet';
import { INK } from '../../paper/styles';
import { capitalised } from '../../paper/text';
import { type DateRow, MARKS, totalMsOf } from './dateRows';
import { box, GRID, label, legend, LEGEND_HEIGHT, type LegendEntry } from './svg';

const NAME_WIDTH = 44;
const TOTAL_WIDTH = 52;
const AXIS_HEIGHT = 11;
const ROW_HEIGHT = { min: 8, max: 15 };
const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
/** In a longer calendar, the months in which nothing happened are left out. */
const MAX_MONTHS = 24;
/** From the most noise to the least. The palest still prints darker than a calm night. */
const SHADES = [
  { fromMs: 60 * MINUTE_MS, name: '≥ 1 h', fill: INK.accent },
  { fromMs: 15 * MINUTE_MS, name: '15–59 min', fill: INK.tints[2] },
  { fromMs: 0, name: '< 15 min', fill: INK.tints[1] },
];
const BLANK = { fill: INK.paper, ...GRID };

function styleOf({ recorded, written, monitored, totalMs }: DateRow) {
  if (recorded.length > 0) {
    return { fill: SHADES.filter(({ fromMs }) => totalMs >= fromMs)[0].fill };
  }
  if (written.length > 0) {
    return MARKS.written;
  }
  return monitored.length > 0 ? MARKS.monitored : BLANK;
}

function legendEntries(rows: DateRow[], { locale }: Sheet): LegendEntry[] {
  const { chart: words } = locale.words;
  const wasMeasured = rows.some(row => row.recorded.length > 0);
  return [
    ...SHADES.map(({ name, fill }): LegendEntry => wasMeasured && [at => box(at, { fill }), name]),
    rows.some(row => styleOf(row) === MARKS.written) && [
      at => box(at, MARKS.written),
      words.written,
    ],
    wasMeasured && [at => box(at, MARKS.monitored), `${words.monitored}, ${words.noEntry}`],
    [at => box(at, BLANK), capitalised(wasMeasured ? words.unmonitored : words.noEntry)],
  ];
}

/** Each night or day as a square, a month to a line, shaded by how long its noise lasted. */
export function calendar(rows: DateRow[], sheet: Sheet, room: number) {
  const { locale, width } = sheet;
  const months = runsOf(rows, row => row.date.slice(0, 7)).filter(
    ({ items }, _, all) => all.length <= MAX_MONTHS || items.some(row => styleOf(row) !== BLANK),
  );
  const rowRoom = (room - AXIS_HEIGHT - LEGEND_HEIGHT) / months.length;
  const rowHeight = clamp(rowRoom, ROW_HEIGHT.min, ROW_HEIGHT.max);
  const dayWidth = (width - NAME_WIDTH - TOTAL_WIDTH) / DAYS.length;
  const squareOf = ({ date }: DateRow, top: number): Frame => ({
    left: NAME_WIDTH + (Number(date.slice(8)) - 1) * dayWidth + 1,
    top: top + 1,
    width: dayWidth - 2,
    height: rowHeight - 2,
  });
  const bottom = AXIS_HEIGHT + months.length * rowHeight;

  const shapes = [
    ...DAYS.map(day =>
      label(String(day), NAME_WIDTH + (day - 0.5) * dayWidth, 5, { anchor: 'middle' }),
    ),
    ...months.flatMap(({ first, items }, index) => {
      const top = AXIS_HEIGHT + index * rowHeight;
      const [y, totalMs] = [top + rowHeight / 2, totalMsOf(items)];
      return [
        label(locale.tableMonth(first.date), 0, y, { fill: INK.text }),
        ...items.map(row => box(squareOf(row, top), styleOf(row))),
        totalMs > 0
          ? label(shortDuration(totalMs), width, y, { anchor: 'end', fill: INK.text })
          : label(locale.words.chart.noEntry, width, y, { anchor: 'end' }),
      ];
    }),
    ...legend(legendEntries(rows, sheet), bottom),
  ];
  return { height: bottom + LEGEND_HEIGHT, shapes };
}
