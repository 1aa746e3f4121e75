import type { Detection, Finding, MeasuredIncident, NoiseType, Span } from '../../types';
import { breaksOf } from '../sessions/timeline';
import { overlaps } from '../time/spans';
import type { AnsweredReads } from './answeredReads';
import { claimsOnReads, residentsWordsOn, type SessionRecords } from './claims';
import { measureRun, type SoundRun, soundRunsIn } from './foundRuns';
import { answerAtPeak, judgeLiveIncident, namedAfter } from './liveIncidents';

/**
 * Works out a session's incidents from all of its answers, so that their order never matters.
 * What the resident deleted, set aside or brought back stays where they put it. What they wrote follows
 * its sounds, and an incident that holds their words is set aside where another would be removed.
 */
export function outcomeOf(
  reads: AnsweredReads,
  records: SessionRecords,
  makeIncident: (detection: Detection, id?: string) => MeasuredIncident,
) {
  const { session, incidents, gapMs } = records;
  const verdicts = incidents
    .filter(({ origin }) => origin !== 'foundInReview')
    .map(incident => judgeLiveIncident(incident, reads, session.thresholdDb));
  const spokenOf = verdicts.filter(({ judged }) => residentsWordsOn(judged));
  const { claims, partsBefore } = claimsOnReads(reads, records, verdicts);
  const runs = soundRunsIn(reads, claims, gapMs, breaksOf(session));
  const leftOver = new Set(partsBefore.keys());
  const changedFindings: Finding[] = [];

  /** What was written on a live incident there, if that was mostly of this noise. */
  function wordsAround(span: Span, noiseType: NoiseType | null) {
    const around = spokenOf.find(
      ({ judged, main }) => main === noiseType && overlaps(judged, span),
    );
    return around && residentsWordsOn(around.judged);
  }

  function incidentFor(run: SoundRun): MeasuredIncident {
    const formerly = [...run.formerly];
    const forerunner = formerly.find(each => leftOver.delete(each));
    const isUnchanged =
      forerunner && JSON.stringify(partsBefore.get(forerunner)) === JSON.stringify(run.parts);
    const measured = isUnchanged
      ? forerunner
      : makeIncident(measureRun(run, reads), forerunner?.id);
    if (!isUnchanged) {
      changedFindings.push({ incidentId: measured.id, parts: run.parts });
    }
    return {
      ...measured,
      createdAt: (forerunner ?? measured).createdAt,
      noiseType: run.noiseType,
      namedBy: 'review',
      setAside: false,
      judgedBy: null,
      ...(formerly.length > 0
        ? formerly.map(residentsWordsOn).find(Boolean)
        : wordsAround(measured, run.noiseType)),
    };
  }

  const found = runs.map(incidentFor);
  const carriedOn = new Set(runs.flatMap(({ formerly }) => [...formerly]));

  /** Whether words of the resident would be lost with it. */
  function holdsOnlyCopyOfWords(each: MeasuredIncident) {
    const words = !carriedOn.has(each) && residentsWordsOn(each);
    return words && JSON.stringify(words) !== JSON.stringify(wordsAround(each, each.noiseType));
  }

  const shelved = [...leftOver]
    .filter(holdsOnlyCopyOfWords)
    .map((each): MeasuredIncident => ({ ...each, setAside: true, judgedBy: 'review' }));
  const renamed = incidents
    .filter(each => each.origin === 'foundInReview' && each.judgedBy === 'resident')
    .map(each => namedAfter(answerAtPeak(each, reads), each));

  return {
    incidents: [...verdicts.map(({ judged }) => judged), ...found, ...shelved, ...renamed],
    changedFindings,
    removedIds: [...leftOver].filter(each => !holdsOnlyCopyOfWords(each)).map(({ id }) => id),
  };
}
