import type { Answer, MeasuredIncident } from '../../types';
import { READ_MS } from '../audio/pcm';
import { highest } from '../lists/picking';
import { NONE } from '../sounds/heard';
import { type AnsweredReads, readsOf } from './answeredReads';

/** Faint bass all through a chain of snores must not outweigh the snores that opened it. */
const UNDER_THRESHOLD_WEIGHT = 0.01;

/** The answer that most of an incident has. Undefined when it holds no sound at all. */
function mainAnswerOf(incident: MeasuredIncident, reads: AnsweredReads, thresholdDb: number) {
  const { answers, soundAt, tenthsDb } = reads;
  const weights = new Map<Answer | null, number>();
  const [first, end] = readsOf(incident);
  for (let read = first; read < Math.min(end, soundAt.length); read++) {
    if (soundAt[read] !== NONE) {
      const answer = answers[soundAt[read]];
      const weight = tenthsDb[read] >= thresholdDb * 10 ? 1 : UNDER_THRESHOLD_WEIGHT;
      weights.set(answer, (weights.get(answer) ?? 0) + weight);
    }
  }
  return weights.size > 0 ? highest([...weights], ([, weight]) => weight)[0] : undefined;
}

export const answerAtPeak = ({ peakMs }: MeasuredIncident, { answers, soundAt }: AnsweredReads) =>
  answers[soundAt[Math.floor(peakMs / READ_MS)]];

/** A name that the resident gave stays. */
export function namedAfter(
  answer: Answer | null | undefined,
  incident: MeasuredIncident,
): MeasuredIncident {
  const noiseType = answer === 'ignore' ? null : (answer ?? null);
  return incident.namedBy === 'resident'
    ? incident
    : { ...incident, noiseType, namedBy: noiseType && 'review' };
}

/** What the answers make of an incident that was logged without them. They never overrule the resident. */
export function judgeLiveIncident(
  incident: MeasuredIncident,
  reads: AnsweredReads,
  thresholdDb: number,
) {
  const main = mainAnswerOf(incident, reads, thresholdDb);
  const atPeak = answerAtPeak(incident, reads);
  const isVouchedFor = incident.namedBy === 'resident' || incident.origin === 'markedByHand';
  const judged = { ...namedAfter(main, incident) };

  if (incident.judgedBy !== 'resident') {
    // One that the resident named after the review had set it aside stays aside.
    judged.setAside =
      (main === 'ignore' || atPeak === 'ignore') && (incident.setAside || !isVouchedFor);
    judged.judgedBy = judged.setAside ? 'review' : null;
  }

  return {
    judged,
    main,
    /** Whether the sounds in it that have this answer need no incident of their own. */
    standsFor: (answer: Answer) => !main || answer === main || answer === judged.noiseType,
  };
}

export type Verdict = ReturnType<typeof judgeLiveIncident>;
