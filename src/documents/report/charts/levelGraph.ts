import {
  createPlot,
  type Frame,
  type LevelScale,
  levelScaleOf,
  spreadOver,
} from '../../../domain/charts/plot';
import { quietSpansOf } from '../../../domain/hours/quietHours';
import { UNITS } from '../../../domain/metering/level';
import { audioSpansOf, timeInSession } from '../../../domain/sessions/timeline';
import { dayOf } from '../../../domain/time/timestamps';
import type { LevelSample, ReportEvidence } from '../../../types';
import { fill } from '../../language/fill';
import type { Locale } from '../../language/locale';
import { sessionsUsed } from '../../measurement';
import { type Block, heading } from '../../paper/blocks';
import type { Sheet } from '../../paper/sheet';
import { INK } from '../../paper/styles';
import { type GraphedSession, graphedSessionsOf } from '../graphedSessions';
import {
  box,
  drawing,
  GRID,
  label,
  legend,
  LEGEND_HEIGHT,
  type LegendEntry,
  lineSwatch,
  QUIET_BAR,
  rule,
  shape,
} from './svg';
import { AXIS_HEIGHT, type Strip, timeAxis } from './timeAxis';

const LEVELS_WIDTH = 19;
const STRIP_GAP = 14;
const TOP = { alone: 5, underDates: 12 };
const MIN_SHADE_WIDTH = 1.5;
const MIN_RULE_SPACING = 8;
const TRACE = { fill: 'none', stroke: INK.accent, 'stroke-width': 0.5, 'stroke-linejoin': 'round' };
const THRESHOLD = { stroke: INK.text, 'stroke-width': 0.6, 'stroke-dasharray': '2.5 2' };
const SHADE = { fill: INK.tints[0] };

function stripsOf(sessions: GraphedSession[], area: Frame, scale: LevelScale): Strip[] {
  const width = (area.width + STRIP_GAP) / sessions.length - STRIP_GAP;
  return sessions.map((graphed, index) => {
    const frame = { ...area, left: area.left + index * (width + STRIP_GAP), width };
    return { ...graphed, frame, plot: createPlot(frame, graphed, scale) };
  });
}

function ruledLevels({ minDb, maxDb }: LevelScale, { height }: Frame) {
  const stepDb = 10 * Math.ceil((MIN_RULE_SPACING * (maxDb - minDb)) / height / 10);
  const length = Math.floor((maxDb - minDb) / stepDb) + 1;
  return Array.from({ length }, (_, step) => minDb + stepDb * step);
}

const quietBandsOf = ({ session, plot }: Strip, { quietHours }: ReportEvidence) =>
  audioSpansOf(session, period => quietSpansOf(period, quietHours))
    .map(span => plot.band(span))
    .filter(({ width }) => width > 0);

/** The trace holds every sound in the room, so the diary's disturbances are shaded. */
function stripShapes(
  strip: Strip,
  samples: LevelSample[],
  levels: number[],
  evidence: ReportEvidence,
) {
  const { session, frame, plot } = strip;
  const bottom = frame.top + frame.height;
  return [
    ...strip.disturbed
      .map(span => plot.band(span, MIN_SHADE_WIDTH))
      .map(({ x, width }) => box({ ...frame, left: x, width }, SHADE)),
    ...levels.map(db => rule(frame.left, plot.y(db), frame.width, GRID)),
    shape('path', { d: plot.trace(spreadOver(samples, strip)).line, ...TRACE }),
    rule(frame.left, plot.y(session.thresholdDb), frame.width, THRESHOLD),
    ...quietBandsOf(strip, evidence).map(({ x, width }) => rule(x, bottom + 1, width, QUIET_BAR)),
    ...timeAxis(strip, bottom + 2),
  ];
}

/** "Tue 5 Jan – Wed 6 Jan" for a night. */
function datesOf(
  { session, startMs, endMs }: GraphedSession,
  { weekday, dayAndMonth, tableDate }: Locale,
) {
  const [from, to] = [startMs, Math.max(startMs, endMs - 1)].map(ms =>
    dayOf(timeInSession(session, ms)),
  );
  const last = `${weekday(to)} ${tableDate(to)}`;
  return from === to ? last : `${weekday(from)} ${dayAndMonth(from)} – ${last}`;
}

function legendEntries(strips: Strip[], evidence: ReportEvidence, locale: Locale): LegendEntry[] {
  const { chart: words, settings } = locale.words;
  const thresholds = new Set(
    strips.map(({ session }) => locale.level(session.thresholdDb, session.weighting)),
  );
  const hasQuietHours = strips.some(strip => quietBandsOf(strip, evidence).length > 0);
  return [
    [lineSwatch(TRACE), words.level],
    [at => box(at, SHADE), words.disturbance],
    [lineSwatch(THRESHOLD), `${settings.threshold} ${[...thresholds].join(' / ')}`],
    hasQuietHours && [lineSwatch(QUIET_BAR), words.quietHours],
  ];
}

/** The measured level against the threshold. Nothing where nothing was measured. */
export function levelGraph(
  evidence: ReportEvidence,
  { locale, width }: Sheet,
  height: number,
): Block[] {
  const sessions = graphedSessionsOf(evidence);
  if (sessions.length === 0) {
    return [];
  }
  const isAlone = sessions.length === 1;
  const samplesOf = ({ session }: GraphedSession) => evidence.levels[session.id];
  const scale = levelScaleOf(
    sessions.flatMap(samplesOf),
    sessions.map(({ session }) => session.thresholdDb),
  );
  const top = isAlone ? TOP.alone : TOP.underDates;
  const area = {
    left: LEVELS_WIDTH,
    top,
    width: width - LEVELS_WIDTH,
    height: height - top - AXIS_HEIGHT - LEGEND_HEIGHT - 2,
  };
  const strips = stripsOf(sessions, area, scale);
  const levels = ruledLevels(scale, area);
  const name = fill(locale.words.chart.levels, {
    dates: isAlone ? datesOf(sessions[0], locale) : '',
    unit: UNITS[evidence.weighting],
  });
  const shapes = [
    ...levels.map(db => label(String(db), 0, strips[0].plot.y(db))),
    ...strips.flatMap(strip => [
      isAlone ? '' : label(datesOf(strip, locale), strip.frame.left, 5, { fill: INK.text }),
      ...stripShapes(strip, samplesOf(strip), levels, evidence),
    ]),
    ...legend(legendEntries(strips, evidence, locale), height - LEGEND_HEIGHT),
  ];
  const remark =
    sessionsUsed(evidence).length > sessions.length ? locale.words.chart.worstSession : '';
  return [heading(name, remark), drawing(name, width, height, shapes)];
}
