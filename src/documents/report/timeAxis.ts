import type { Frame, Plot } from '../../domain/charts/plot';
import { timeInSession } from '../../domain/sessions/timeline';
import { formatClock, formatClockSeconds } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import { HOUR_MS, MINUTE_MS, wallMsOf } from '../../domain/time/timestamps';
import type { Timestamp } from '../../types';
import { INK } from '../paper/styles';
import type { GraphedSession } from './graphedSessions';
import { label, labelWidth, shape } from './svg';

/** A session with its place in the graph. */
export interface Strip extends GraphedSession {
  frame: Frame;
  plot: Plot;
}

interface Mark {
  text: string;
  x: number;
}

export const AXIS_HEIGHT = 24;
const MIN_TICK_SPACING = 23;
const TICK_STEPS_MS = [
  ...[1, 5, 15, 30].map(seconds => seconds * 1000),
  ...[1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS),
  ...[1, 2, 3, 4, 6].map(hours => hours * HOUR_MS),
];

/** Round clock times, where a strip is wide enough for them. */
function clockMarks(strip: Strip): Mark[] {
  const stepMs = TICK_STEPS_MS.find(
    ms => (ms / lengthOf(strip)) * strip.frame.width >= MIN_TICK_SPACING,
  );
  if (!stepMs || strip.frame.width < MIN_TICK_SPACING) {
    return [];
  }
  const format = stepMs < MINUTE_MS ? formatClockSeconds : formatClock;
  const wallMs = wallMsOf(timeInSession(strip.session, strip.startMs));
  const firstMs = strip.startMs + Math.ceil(wallMs / stepMs) * stepMs - wallMs;
  const marks: Mark[] = [];
  for (let ms = firstMs; ms < strip.endMs; ms += stepMs) {
    marks.push({ text: format(timeInSession(strip.session, ms)), x: strip.plot.x(ms) });
  }
  return marks;
}

/** Leaves out a mark that would repeat or touch the one before it. */
function thinned(marks: Mark[]) {
  const kept: Mark[] = [];
  for (const mark of marks) {
    const last = kept[kept.length - 1];
    if (!last || (mark.text !== last.text && mark.x > last.x + labelWidth(last.text) + 4)) {
      kept.push(mark);
    }
  }
  return kept;
}

/** Clock times, and under them the dates on which strips begin. */
export function timeAxis(
  strips: Strip[],
  top: number,
  right: number,
  dateOf: (at: Timestamp) => string,
) {
  const tick = (x: number, length: number) =>
    shape('line', {
      x1: x,
      x2: x,
      y1: top,
      y2: top + length,
      stroke: INK.muted,
      'stroke-width': 0.4,
    });
  const times = thinned(strips.flatMap(clockMarks)).filter(
    ({ text, x }) => x + labelWidth(text) / 2 < right,
  );
  const dates = thinned(
    strips.map(({ session, startMs, frame }) => ({
      text: dateOf(timeInSession(session, startMs)),
      x: frame.left,
    })),
  ).filter(({ text, x }) => x + labelWidth(text) < right);

  return [
    ...times.map(({ text, x }) => tick(x, 2.5) + label(text, x, top + 7, 'middle')),
    ...dates.map(({ text, x }) =>
      times.length > 0
        ? label(text, x, top + 17, 'start', INK.text)
        : tick(x, 11) + label(text, x + 2, top + 8, 'start', INK.text),
    ),
  ];
}
