import type { Disturbance, Evidence, MeasuredIncident } from '../../types';
import { clipPartsOf } from '../audio/clips';
import type { AudioPart } from '../audio/parts';
import { isMeasured } from '../diary/incidents';
import { groupedBy } from '../lists/grouping';
import { energyOf } from '../metering/level';
import { lengthOf, overlaps } from '../time/spans';
import { epochMsOf } from '../time/timestamps';
import { mapInSteps, type Steps } from '../work/steps';

/** Noise maps count the night 10 dB louder too. */
const QUIET_HOURS_DB = 10;
const EFFECT_DB = 5;

/** A disturbance that can be sent as a recording. */
export interface Candidate {
  disturbance: Disturbance;
  diaryNumber: number;
  /** Those of its incidents whose audio is there. */
  incidents: MeasuredIncident[];
  clips: AudioPart[];
  /** From the first clip to the last. Null when there is no pause, or its audio is gone. */
  uncut: AudioPart | null;
  weightDb: number;
  /** An incident named as voices, its own or another, can be heard in its clips. */
  mayHoldSpeech: boolean;
  /** Only its pauses hold one. */
  uncutAddsSpeech: boolean;
}

/** The sound exposure, which grows with both level and length, and more where it did more harm. */
function weightDbOf({ effects }: Disturbance, incidents: MeasuredIncident[]) {
  const exposure = incidents.reduce(
    (sum, each) =>
      sum + lengthOf(each) * energyOf(each.avgDb + (each.inQuietHours ? QUIET_HOURS_DB : 0)),
    0,
  );
  return 10 * Math.log10(exposure) + (effects.length > 0 ? EFFECT_DB : 0);
}

/** Oldest first. `sessions` are those whose file is on the phone. `voices` need not be chosen. */
export function* candidatesOf(
  { disturbances, sessions }: Pick<Evidence, 'disturbances' | 'sessions'>,
  voices: AudioPart[],
): Steps<Candidate[]> {
  const voicesBySession = groupedBy(voices, ({ sessionId }) => sessionId);
  const holdsVoices = (clip: AudioPart) =>
    (voicesBySession.get(clip.sessionId) ?? []).some(voice => overlaps(voice, clip));
  const byId = new Map(sessions.map(session => [session.id, session]));
  const found = yield* mapInSteps([...disturbances.entries()], ([index, disturbance]) => {
    const incidents = disturbance.incidents
      .filter(isMeasured)
      .filter(each => byId.has(each.sessionId) && each.clipStartMs < each.clipEndMs);
    if (incidents.length === 0) {
      return [];
    }
    const clips = clipPartsOf(incidents);
    const [first, last] = [clips[0], clips[clips.length - 1]];
    const hasPauses =
      first !== last && first.sessionId === last.sessionId && !byId.get(last.sessionId)?.clipsOnly;
    const uncut = hasPauses ? { ...first, endMs: last.endMs } : null;
    const mayHoldSpeech = clips.some(holdsVoices);
    return {
      disturbance,
      diaryNumber: index + 1,
      incidents,
      clips,
      uncut,
      weightDb: weightDbOf(disturbance, incidents),
      mayHoldSpeech,
      uncutAddsSpeech: !mayHoldSpeech && !!uncut && holdsVoices(uncut),
    };
  });
  return found.flat();
}

/**
 * Cuts the candidates' time into `count` equal slices, and takes each slice's weightiest before
 * any slice's second, so that one bad night cannot stand for six weeks.
 */
export function weightiestSpread(candidates: Candidate[], count: number): Candidate[] {
  const times = candidates.map(({ disturbance }) => epochMsOf(disturbance.startedAt));
  const sliceMs = (Math.abs(times[times.length - 1] - times[0]) + 1) / count;
  const takenFrom = new Map<number, number>();
  return candidates
    .map((candidate, index) => ({
      candidate,
      slice: Math.floor((times[index] - times[0]) / sliceMs),
    }))
    .sort((a, b) => b.candidate.weightDb - a.candidate.weightDb)
    .map(({ candidate, slice }) => {
      const rank = takenFrom.get(slice) ?? 0;
      takenFrom.set(slice, rank + 1);
      return { candidate, rank };
    })
    .sort((a, b) => a.rank - b.rank || b.candidate.weightDb - a.candidate.weightDb)
    .slice(0, count)
    .map(({ candidate }) => candidate);
}
