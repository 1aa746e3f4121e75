import type { Frame } from '../../domain/charts/plot';
import { WEEKDAYS } from '../../domain/hours/quietHours';
import { monitoredPeriodsOf } from '../../domain/sessions/timeline';
import { formatDuration } from '../../domain/text/format';
import { HOUR_MS, MINUTE_MS, shiftDay, twoDigits, wallDateOf } from '../../domain/time/timestamps';
import type { Evidence, Period } from '../../types';
import type { Locale } from '../language/locale';
import { type Block, heading } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { INK } from '../paper/styles';
import { NOTHING } from '../paper/table';
import { dayCountOf, timeBySlot } from './coverage';
import { box, drawing, label, legend, LEGEND_HEIGHT } from './svg';

/** A longer range is folded into weekdays, which is what an officer plans a visit by. */
export const MAX_GRID_DAYS = 14;

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const ROW_HEIGHT = { week: 17, fortnight: 11 };
const NAME_WIDTH = 46;
const TOTAL_WIDTH = 50;
/** From the least noise to the most. Each keeps its figure legible in monochrome. */
const SHADES = [
  { fill: INK.tints[1], text: INK.text },
  { fill: INK.tints[2], text: INK.text },
  { fill: INK.tints[3], text: INK.paper },
  { fill: INK.accent, text: INK.paper },
];

function rowsOf({ range, incidents, sessions }: Evidence, locale: Locale, isFolded: boolean) {
  const rowCount = isFolded ? WEEKDAYS.length : dayCountOf(range);
  function tally(periods: Period[]) {
    const cells = new Array<number>(rowCount * HOURS.length).fill(0);
    timeBySlot(periods, range, HOUR_MS).forEach((ms, hour) => {
      cells[hour % cells.length] += ms;
    });
    return (row: number) => cells.slice(row * HOURS.length, (row + 1) * HOURS.length);
  }
  const [noiseIn, monitoredIn] = [tally(incidents), tally(sessions.flatMap(monitoredPeriodsOf))];

  const rows = Array.from({ length: rowCount }, (_, row) => {
    const day = shiftDay(range.from, row);
    return {
      name: isFolded ? locale.weekday(day) : `${locale.weekday(day)} ${locale.dayAndMonth(day)}`,
      place: isFolded ? WEEKDAYS.indexOf(wallDateOf(day).getUTCDay()) : row,
      noiseMs: noiseIn(row),
      monitoredMs: monitoredIn(row),
    };
  });
  return rows.sort((a, b) => a.place - b.place);
}

const tile = (fill: string) => (frame: Frame) =>
  box(frame, { fill, stroke: INK.rule, 'stroke-width': 0.4 });

function noisyTile(frame: Frame, noiseMs: number, mostMs: number) {
  const [minutes, most] = [noiseMs, mostMs].map(ms => Math.ceil(ms / MINUTE_MS));
  const { fill, text } = SHADES[Math.ceil((minutes / most) * SHADES.length) - 1];
  const [x, y] = [frame.left + frame.width / 2, frame.top + frame.height / 2];
  return tile(fill)(frame) + label(String(minutes), x, y, 'middle', text);
}

/** Minutes of noise in each hour. An hour without noise is told apart from one without monitoring. */
export function hourGrid(evidence: Evidence, { locale, width }: Sheet): Block[] {
  const { report: words } = locale.words;
  const isFolded = dayCountOf(evidence.range) > MAX_GRID_DAYS;
  const rows = rowsOf(evidence, locale, isFolded);
  const mostMs = Math.max(...rows.map(row => Math.max(...row.noiseMs)));
  const rowHeight = rows.length > WEEKDAYS.length ? ROW_HEIGHT.fortnight : ROW_HEIGHT.week;
  const cellWidth = (width - NAME_WIDTH - TOTAL_WIDTH) / HOURS.length;
  const leftOf = (hour: number) => NAME_WIDTH + hour * cellWidth;

  const body = rows.flatMap(({ name, noiseMs, monitoredMs }, index) => {
    const top = (index + 1) * rowHeight;
    const totalMs = monitoredMs.reduce((sum, ms) => sum + ms);
    return [
      label(name, 0, top + rowHeight / 2, 'start', INK.text),
      ...HOURS.map(hour => {
        const frame = { left: leftOf(hour), top, width: cellWidth, height: rowHeight };
        return noiseMs[hour] > 0
          ? noisyTile(frame, noiseMs[hour], mostMs)
          : tile(monitoredMs[hour] > 0 ? INK.paper : INK.blank)(frame);
      }),
      label(totalMs > 0 ? formatDuration(totalMs) : NOTHING, width, top + rowHeight / 2, 'end'),
    ];
  });

  const name = isFolded ? words.gridByWeekday : words.gridByDay;
  const bottom = (rows.length + 1) * rowHeight;
  const key = legend(
    [
      [tile(SHADES[2].fill), words.minutes],
      [tile(INK.paper), words.calm],
      [tile(INK.blank), words.unmonitored],
    ],
    bottom,
  );
  return [
    heading(name),
    drawing(name, width, bottom + LEGEND_HEIGHT, [
      ...HOURS.map(hour => label(twoDigits(hour), leftOf(hour + 0.5), rowHeight / 2, 'middle')),
      label(words.monitoredShort, width, rowHeight / 2, 'end'),
      ...body,
      ...key,
    ]),
  ];
}
