import type { Detection, MeasuredIncident, NoiseType, Span } from '../../types';
import { READ_MS } from '../audio/pcm';
import { energyMean, energyOf } from '../metering/level';
import { NONE } from '../sounds/heard';
import { totalLength } from '../time/spans';
import { type AnsweredReads, readsOf } from './answeredReads';
import type { Verdict } from './liveIncidents';

/** A noise's rise and echo lie under the threshold, but are not a second noise. */
const FRINGE_MS = 1000;

/** Sounds of one type, close enough together to be one incident. */
export interface SoundRun {
  noiseType: NoiseType;
  parts: Span[];
  /** The found incidents that held some of it before this answer. */
  formerly: Set<MeasuredIncident>;
  /** What the resident said of those, if anything. */
  said: string | undefined;
  touchesLive: boolean;
}

/** What already lies on each of a session's reads. */
export interface ReadClaims {
  /** The resident deleted it or set it aside, so no answer logs it again. */
  barred: boolean[];
  /** An incident that was logged without the review. */
  live: (Verdict | undefined)[];
  /** An incident that an earlier answer found. */
  found: ({ incident: MeasuredIncident; said: string | undefined } | undefined)[];
}

const endOf = ({ parts }: SoundRun) => parts[parts.length - 1].endMs;

/**
 * Joins named sounds by the detector's gap. It never joins across a break in the audio, across what
 * is logged or barred already, or two incidents of which the resident said different things.
 */
export function soundRunsIn(
  reads: AnsweredReads,
  claims: ReadClaims,
  gapMs: number,
  breaks: number[],
) {
  const { answers, soundAt } = reads;
  const runs: SoundRun[] = [];
  const open = new Map<NoiseType, SoundRun>();

  const answerAt = (read: number) => answers[soundAt[read]];

  function canJoin(run: SoundRun, startMs: number, said: string | undefined) {
    const endMs = endOf(run);
    return (
      startMs - endMs < gapMs &&
      !(said && run.said && said !== run.said) &&
      !breaks.some(ms => ms >= endMs && ms <= startMs)
    );
  }

  for (let read = 0; read < soundAt.length; read++) {
    const noiseType = soundAt[read] === NONE ? null : answerAt(read);
    if (!noiseType || noiseType === 'ignore') {
      continue;
    }
    const startMs = read * READ_MS;
    let run = open.get(noiseType);
    if (claims.barred[read] || claims.live[read]?.standsFor(noiseType)) {
      if (run && endOf(run) === startMs) {
        run.touchesLive = true;
      }
      open.delete(noiseType);
      continue;
    }
    const former = claims.found[read];
    if (!run || !canJoin(run, startMs, former?.said)) {
      const touchesLive =
        (claims.barred[read - 1] && answerAt(read - 1) === noiseType) ||
        !!claims.live[read - 1]?.standsFor(noiseType);
      const parts = [{ startMs, endMs: startMs }];
      run = { noiseType, parts, formerly: new Set(), said: undefined, touchesLive };
      runs.push(run);
      open.set(noiseType, run);
    } else if (endOf(run) < startMs) {
      run.parts.push({ startMs, endMs: startMs });
    }
    run.parts[run.parts.length - 1].endMs += READ_MS;
    if (former) {
      run.formerly.add(former.incident);
      run.said ??= former.said;
    }
  }
  return runs.filter(run => !run.touchesLive || endOf(run) - run.parts[0].startMs > FRINGE_MS);
}

/** Its peak is from its own sounds. Its average takes in their pauses too, but no other sound. */
export function measureRun(run: SoundRun, { sounds, soundAt, tenthsDb }: AnsweredReads): Detection {
  const { parts } = run;
  const span = { startMs: parts[0].startMs, endMs: endOf(run) };
  let peak = readsOf(span)[0];
  let energy = 0;
  let counted = 0;
  let clipped = false;

  function count(read: number) {
    energy += energyOf(tenthsDb[read] / 10);
    counted += 1;
  }

  for (const [first, end] of parts.map(readsOf)) {
    for (let read = first; read < end; read++) {
      count(read);
      peak = tenthsDb[read] > tenthsDb[peak] ? read : peak;
      clipped ||= sounds[soundAt[read]].clipped;
    }
  }
  for (let [read, end] = readsOf(span); read < end; read++) {
    if (soundAt[read] === NONE && tenthsDb[read] !== NONE && tenthsDb[read] <= tenthsDb[peak]) {
      count(read);
    }
  }
  return {
    ...span,
    peakDb: tenthsDb[peak] / 10,
    peakMs: peak * READ_MS,
    clipped,
    avgDb: energyMean(energy, counted),
    bursts: parts.length,
    loudMs: totalLength(parts),
  };
}
