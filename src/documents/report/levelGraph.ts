import { createPlot, type Frame, type LevelScale, levelScaleOf } from '../../domain/charts/plot';
import { quietSpansOf } from '../../domain/hours/quietHours';
import { runsOf } from '../../domain/lists/grouping';
import { audioSpansOf } from '../../domain/sessions/timeline';
import { lengthOf, totalLength } from '../../domain/time/spans';
import type { ReportEvidence } from '../../types';
import type { Sheet } from '../paper/sheet';
import { INK } from '../paper/styles';
import { dayCountOf } from './coverage';
import { type GraphedSession, graphedSessionsOf } from './graphedSessions';
import { incidentDots, incidentSwatch, peaksOf, samplesIn, TRACE, traceOf } from './levelTrace';
import { type Attributes, box, label, legend, LEGEND_HEIGHT, type LegendEntry, rule } from './svg';
import { AXIS_HEIGHT, type Strip, timeAxis } from './timeAxis';

const INSET = { left: 17, top: 5, right: 2 };
const MAX_GAP_WIDTH = 7;
/** Gaps take at most this fraction of the width, and so does the room that keeps short sessions visible. */
const MAX_SPARE_FRACTION = 0.14;
const QUIET_BAR_HEIGHT = 2.5;
const DAYS_THAT_NEED_YEARS = 300;

const THRESHOLD = { stroke: INK.text, 'stroke-width': 0.7, 'stroke-dasharray': '3 2' };
const QUIET_BAR = { stroke: INK.accent, 'stroke-width': QUIET_BAR_HEIGHT };

/** Sessions stand side by side with the time between them shortened, or nights would be slivers. */
function stripsOf(graphedSessions: GraphedSession[], area: Frame, scale: LevelScale): Strip[] {
  const gap = Math.min(MAX_GAP_WIDTH, (area.width * MAX_SPARE_FRACTION) / graphedSessions.length);
  const widthPerMs =
    (area.width - gap * (2 * graphedSessions.length - 1)) /
    Math.max(1, totalLength(graphedSessions));
  let left = area.left;
  return graphedSessions.map(graphed => {
    const frame = { ...area, left, width: gap + lengthOf(graphed) * widthPerMs };
    left += frame.width + gap;
    return { ...graphed, frame, plot: createPlot(frame, graphed, scale) };
  });
}

const quietBars = ({ session, frame, plot }: Strip, { quietHours }: ReportEvidence) =>
  audioSpansOf(session, period => quietSpansOf(period, quietHours)).map(span => {
    const { x, width } = plot.band(span);
    return rule(x, frame.top + frame.height + QUIET_BAR_HEIGHT / 2, width, QUIET_BAR);
  });

const gapsBetween = (strips: Strip[]) =>
  strips.slice(1).map(({ frame }, index) => {
    const left = strips[index].frame.left + strips[index].frame.width;
    return box({ ...frame, left, width: frame.left - left }, { fill: INK.blank });
  });

function levelAxis({ plot }: Strip, area: Frame, { minDb, maxDb }: LevelScale) {
  return Array.from({ length: (maxDb - minDb) / 10 + 1 }, (_, step) => minDb + 10 * step).map(
    db =>
      rule(area.left, plot.y(db), area.width, { stroke: INK.rule, 'stroke-width': 0.3 }) +
      label(String(db), area.left - 4, plot.y(db), 'end'),
  );
}

const thresholdLines = (strips: Strip[]) =>
  runsOf(strips, strip => strip.session.thresholdDb).map(({ first, last }) => {
    const width = last.frame.left + last.frame.width - first.frame.left;
    return rule(first.frame.left, first.plot.y(first.session.thresholdDb), width, THRESHOLD);
  });

function legendEntries({ sessions, weighting }: ReportEvidence, { locale }: Sheet): LegendEntry[] {
  const { report: words, settings } = locale.words;
  const [{ thresholdDb }] = sessions;
  const isOneThreshold = sessions.every(session => session.thresholdDb === thresholdDb);
  const line = (style: Attributes) => (at: Frame) =>
    rule(at.left, at.top + at.height / 2, at.width, style);
  return [
    [line(TRACE), words.level],
    [incidentSwatch, words.incidentPeak],
    [
      line(THRESHOLD),
      `${settings.threshold} ${isOneThreshold ? locale.level(thresholdDb, weighting) : ''}`,
    ],
    [line(QUIET_BAR), words.quietHours],
    [at => box(at, { fill: INK.blank }), words.gap],
  ];
}

/** The shapes of the level graph, for a drawing as wide as the sheet. */
export function levelGraph(evidence: ReportEvidence, sheet: Sheet, height: number) {
  const { locale, width } = sheet;
  const graphedSessions = graphedSessionsOf(evidence);
  const scale = levelScaleOf(
    graphedSessions.flatMap(graphed => [...samplesIn(graphed, evidence), ...peaksOf(graphed)]),
    Array.from(new Set(graphedSessions.map(({ session }) => session.thresholdDb))),
  );
  const axisTop = height - LEGEND_HEIGHT - AXIS_HEIGHT;
  const area = {
    left: INSET.left,
    top: INSET.top,
    width: width - INSET.left - INSET.right,
    height: axisTop - QUIET_BAR_HEIGHT - INSET.top,
  };
  const strips = stripsOf(graphedSessions, area, scale);
  const dateOf =
    dayCountOf(evidence.range) > DAYS_THAT_NEED_YEARS ? locale.tableDate : locale.dayAndMonth;

  return [
    ...gapsBetween(strips),
    ...levelAxis(strips[0], area, scale),
    ...strips.flatMap(strip => traceOf(strip, evidence)),
    ...strips.flatMap(strip => quietBars(strip, evidence)),
    ...thresholdLines(strips),
    ...incidentDots(strips),
    ...timeAxis(strips, axisTop, width, dateOf),
    ...legend(legendEntries(evidence, sheet), height - LEGEND_HEIGHT),
  ];
}
