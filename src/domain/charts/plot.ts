import type { LevelSample, Span } from '../../types';
import { clamp } from '../numbers/clamp';
import { lengthOf } from '../time/spans';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface LevelScale {
  minDb: number;
  maxDb: number;
}

/** A scale on round tens that holds every sample and threshold, with room above and below. */
export function levelScaleOf(samples: LevelSample[], thresholdsDb: number[]): LevelScale {
  let low = Math.min(...thresholdsDb) - 20;
  let high = Math.max(...thresholdsDb) + 20;
  for (const { db } of samples) {
    low = Math.min(low, db - 2);
    high = Math.max(high, db + 2);
  }
  return { minDb: Math.max(0, Math.floor(low / 10) * 10), maxDb: Math.ceil(high / 10) * 10 };
}

export const SCREEN_GRAPH_POINTS = 300;

/** Whole seconds to a point, so that a stretch of time fits in `maxPoints`. */
export const bucketMsFor = (lengthMs: number, maxPoints: number) =>
  Math.max(1, Math.ceil(lengthMs / maxPoints / 1000)) * 1000;

/** Puts each stored sample in the middle of its second, and carries the outer two to the edges. */
export const spreadOver = (samples: LevelSample[], { startMs, endMs }: Span): LevelSample[] => [
  ...samples.slice(0, 1).map(({ db }) => ({ t: startMs, db })),
  ...samples.map(({ t, db }) => ({ t: clamp(t + 500, startMs, endMs), db })),
  ...samples.slice(-1).map(({ db }) => ({ t: endMs, db })),
];

const toHundredths = (value: number) => Math.round(value * 100) / 100;

/** Places times across a frame. */
export function createTimeScale(frame: Frame, time: Span) {
  const lengthMs = Math.max(1, lengthOf(time));
  const x = (ms: number) =>
    toHundredths(frame.left + frame.width * clamp((ms - time.startMs) / lengthMs, 0, 1));
  return {
    x,
    /** A span's place on the time axis, widened where it would be too thin to see. */
    band({ startMs, endMs }: Span, minWidth = 0) {
      const width = toHundredths(Math.max(minWidth, x(endMs) - x(startMs)));
      return { x: Math.min(x(startMs), frame.left + frame.width - width), width };
    },
  };
}

/** Places times and levels in a frame, for the screen and for paper alike. */
export function createPlot(frame: Frame, time: Span, { minDb, maxDb }: LevelScale) {
  const bottom = frame.top + frame.height;
  const { x, band } = createTimeScale(frame, time);
  const y = (db: number) =>
    toHundredths(bottom - frame.height * clamp((db - minDb) / (maxDb - minDb), 0, 1));

  return {
    x,
    y,
    band,
    /** SVG path data for the line through the samples, and for the area under it. */
    trace(samples: LevelSample[]) {
      if (samples.length === 0) {
        return { line: '', area: '' };
      }
      const line = `M${samples.map(({ t, db }) => `${x(t)} ${y(db)}`).join('L')}`;
      return { line, area: `${line}V${bottom}H${x(samples[0].t)}Z` };
    },
  };
}

export type Plot = ReturnType<typeof createPlot>;
