import type { Frame, Plot } from '../../../domain/charts/plot';
import { timeInSession } from '../../../domain/sessions/timeline';
import { formatClock, formatClockSeconds } from '../../../domain/text/format';
import { lengthOf } from '../../../domain/time/spans';
import { HOUR_MS, MINUTE_MS, wallMsOf } from '../../../domain/time/timestamps';
import { INK } from '../../paper/styles';
import type { GraphedSession } from '../graphedSessions';
import { label, labelWidth, upright } from './svg';

/** A session with its place in the graph. */
export interface Strip extends GraphedSession {
  frame: Frame;
  plot: Plot;
}

export const AXIS_HEIGHT = 12;
const MIN_TICK_SPACING = 36;
const TICK = { stroke: INK.muted, 'stroke-width': 0.4 };
const TICK_STEPS_MS = [
  ...[1, 5, 15, 30].map(seconds => seconds * 1000),
  ...[1, 2, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS),
  ...[1, 2, 3, 4, 6, 12, 24].map(hours => hours * HOUR_MS),
];

/** Round clock times under a strip. */
export function timeAxis(strip: Strip, top: number) {
  const { session, frame, plot, startMs, endMs } = strip;
  const stepMs = TICK_STEPS_MS.find(ms => (ms / lengthOf(strip)) * frame.width >= MIN_TICK_SPACING);
  if (!stepMs) {
    return [];
  }
  const format = stepMs < MINUTE_MS ? formatClockSeconds : formatClock;
  const wallMs = wallMsOf(timeInSession(session, startMs));
  const marks: string[] = [];
  for (let ms = startMs + Math.ceil(wallMs / stepMs) * stepMs - wallMs; ms < endMs; ms += stepMs) {
    const [text, x] = [format(timeInSession(session, ms)), plot.x(ms)];
    if (x + labelWidth(text) / 2 < frame.left + frame.width) {
      marks.push(upright(x, top, 2.5, TICK) + label(text, x, top + 7, { anchor: 'middle' }));
    }
  }
  return marks;
}
