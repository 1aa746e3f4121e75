import { type Frame, spreadOver } from '../../domain/charts/plot';
import { runsOf } from '../../domain/lists/grouping';
import type { LevelSample, ReportEvidence, Span } from '../../types';
import { INK } from '../paper/styles';
import type { GraphedSession } from './graphedSessions';
import { box, shape } from './svg';
import type { Strip } from './timeAxis';

export const TRACE = {
  fill: 'none',
  stroke: INK.accent,
  'stroke-width': 0.5,
  'stroke-linejoin': 'round',
};
const [LEVEL_FILL, , INCIDENT_FILL] = INK.tints;
const DOT_RADIUS = 1.3;
/** Anything narrower has no room for a shape of its own. */
const SLIVER_WIDTH = 3;

const dot = (cx: number, cy: number) => shape('circle', { cx, cy, r: DOT_RADIUS });

const loudestOf = <Sample extends LevelSample>(samples: Sample[]) =>
  samples.reduce((a, b) => (b.db > a.db ? b : a));

const within = (samples: LevelSample[], { startMs, endMs }: Span) =>
  samples.filter(({ t }) => t + 1000 > startMs && t < endMs);

export const samplesIn = (graphed: GraphedSession, { levels }: ReportEvidence) =>
  within(levels[graphed.session.id], graphed);

export const peaksOf = ({ incidents }: GraphedSession): LevelSample[] =>
  incidents.map(({ peakMs, peakDb }) => ({ t: peakMs, db: peakDb }));

/** A session's levels, shaded darker during its incidents. A sliver is one bar, up to its loudest. */
export function traceOf(strip: Strip, evidence: ReportEvidence) {
  const { plot, frame, incidents } = strip;
  const samples = samplesIn(strip, evidence);
  if (samples.length === 0) {
    return [];
  }
  const bar = () => [strip.startMs, strip.endMs].map(t => ({ ...loudestOf(samples), t }));
  const { line, area } = plot.trace(
    frame.width < SLIVER_WIDTH ? bar() : spreadOver(samples, strip),
  );
  return [
    shape('path', { d: area, fill: LEVEL_FILL }),
    ...incidents
      .filter(incident => plot.band(incident).width >= SLIVER_WIDTH)
      .map(incident =>
        shape('path', {
          d: plot.trace(spreadOver(within(samples, incident), incident)).area,
          fill: INCIDENT_FILL,
        }),
      ),
    shape('path', { d: line, ...TRACE }),
  ];
}

/** Of incidents too close together to tell apart, the loudest gets the dot. */
export function incidentDots(strips: Strip[]) {
  const peaks = strips.flatMap(strip =>
    peaksOf(strip).map(peak => ({ ...peak, x: strip.plot.x(peak.t), y: strip.plot.y(peak.db) })),
  );
  return runsOf(peaks, ({ x }) => Math.round(x / DOT_RADIUS))
    .map(({ items }) => loudestOf(items))
    .map(({ x, y }) => dot(x, y));
}

export const incidentSwatch = (frame: Frame) =>
  box(frame, { fill: INCIDENT_FILL }) + dot(frame.left + frame.width / 2, frame.top);
