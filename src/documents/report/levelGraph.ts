import { createPlot, type Frame, type LevelScale, levelScaleOf } from '../../domain/plot';
import { quietSpansOf } from '../../domain/quietHours';
import { lengthOf, totalLength } from '../../domain/spans';
import { periodOf } from '../../domain/time';
import type { LevelSample, ReportEvidence } from '../../types';
import { runsOf } from '../grouping';
import type { Sheet } from '../paper/sheet';
import { INK } from '../paper/styles';
import { dayCountOf } from './coverage';
import { type Stretch, stretchesOf } from './stretches';
import {
  type Attributes,
  box,
  label,
  legend,
  LEGEND_HEIGHT,
  type LegendEntry,
  rule,
  shape,
} from './svg';
import { AXIS_HEIGHT, type Strip, timeAxis } from './timeAxis';

const INSET = { left: 17, top: 5, right: 2 };
const MAX_GAP_WIDTH = 7;
/** Gaps take at most this share of the width, and so does the room that keeps short sessions visible. */
const MAX_SPARE_SHARE = 0.14;
const QUIET_BAR_HEIGHT = 2.5;
const DOT_RADIUS = 1.3;
const DAYS_THAT_NEED_YEARS = 300;

const TRACE = { fill: 'none', stroke: INK.accent, 'stroke-width': 0.5, 'stroke-linejoin': 'round' };
const THRESHOLD = { stroke: INK.text, 'stroke-width': 0.7, 'stroke-dasharray': '3 2' };
const QUIET_BAR = { stroke: INK.accent, 'stroke-width': QUIET_BAR_HEIGHT };

const dot = (cx: number, cy: number) => shape('circle', { cx, cy, r: DOT_RADIUS });

const peaksOf = ({ incidents }: Stretch): LevelSample[] =>
  incidents.map(({ peakMs, peakDb }) => ({ t: peakMs, db: peakDb }));

/** Sessions stand side by side with the time between them shortened, or nights would be slivers. */
function stripsOf(stretches: Stretch[], area: Frame, scale: LevelScale): Strip[] {
  const gap = Math.min(MAX_GAP_WIDTH, (area.width * MAX_SPARE_SHARE) / stretches.length);
  const widthPerMs = (area.width - gap * (2 * stretches.length - 1)) / totalLength(stretches);
  let left = area.left;
  return stretches.map(stretch => {
    const frame = { ...area, left, width: gap + lengthOf(stretch) * widthPerMs };
    left += frame.width + gap;
    return { ...stretch, frame, plot: createPlot(frame, stretch, scale) };
  });
}

/** The samples in a stretch. The first and last stand for their buckets, and so reach its edges. */
function samplesIn(
  { session, startMs, endMs }: Stretch,
  { levels }: ReportEvidence,
): LevelSample[] {
  const samples = levels[session.id].filter(({ t }) => t >= startMs && t < endMs);
  return samples.length === 0
    ? []
    : [
        { t: startMs, db: samples[0].db },
        ...samples.slice(1, -1),
        { t: endMs, db: samples[samples.length - 1].db },
      ];
}

function traceOf(strip: Strip, evidence: ReportEvidence) {
  const { line, area } = strip.plot.trace(samplesIn(strip, evidence));
  const barY = strip.frame.top + strip.frame.height + QUIET_BAR_HEIGHT / 2;
  const quietBars = quietSpansOf(periodOf(strip.session), evidence.quietHours)
    .map(span => strip.plot.band(span))
    .map(({ x, width }) => rule(x, barY, width, QUIET_BAR));
  return [
    shape('path', { d: area, fill: INK.tint }),
    shape('path', { d: line, ...TRACE }),
    ...quietBars,
  ];
}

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

/** Of incidents too close together to tell apart, the loudest gets the dot. */
function incidentDots(strips: Strip[]) {
  const points = strips.flatMap(strip =>
    peaksOf(strip).map(({ t, db }) => ({ x: strip.plot.x(t), y: strip.plot.y(db) })),
  );
  return runsOf(points, ({ x }) => Math.round(x / DOT_RADIUS))
    .map(({ items }) => items.reduce((a, b) => (b.y < a.y ? b : a)))
    .map(({ x, y }) => dot(x, y));
}

function legendEntries({ sessions, weighting }: ReportEvidence, { locale }: Sheet): LegendEntry[] {
  const { report: words, settings } = locale.words;
  const [{ thresholdDb }] = sessions;
  const isOneThreshold = sessions.every(session => session.thresholdDb === thresholdDb);
  const line = (style: Attributes) => (at: Frame) =>
    rule(at.left, at.top + at.height / 2, at.width, style);
  return [
    [line(TRACE), words.level],
    [at => dot(at.left + at.width / 2, at.top + at.height / 2), words.incidentPeak],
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
  const stretches = stretchesOf(evidence);
  const scale = levelScaleOf(
    stretches.flatMap(stretch => [...samplesIn(stretch, evidence), ...peaksOf(stretch)]),
    Array.from(new Set(stretches.map(({ session }) => session.thresholdDb))),
  );
  const axisTop = height - LEGEND_HEIGHT - AXIS_HEIGHT;
  const area = {
    left: INSET.left,
    top: INSET.top,
    width: width - INSET.left - INSET.right,
    height: axisTop - QUIET_BAR_HEIGHT - INSET.top,
  };
  const strips = stripsOf(stretches, area, scale);
  const dateOf =
    dayCountOf(evidence.range) > DAYS_THAT_NEED_YEARS ? locale.tableDate : locale.dayAndMonth;

  return [
    ...gapsBetween(strips),
    ...levelAxis(strips[0], area, scale),
    ...strips.flatMap(strip => traceOf(strip, evidence)),
    ...thresholdLines(strips),
    ...incidentDots(strips),
    ...timeAxis(strips, axisTop, width, dateOf),
    ...legend(legendEntries(evidence, sheet), height - LEGEND_HEIGHT),
  ];
}
