import type { Detection, Finding, MeasuredIncident, Session, Span } from '../../types';
import { breaksOf } from '../sessions/timeline';
import { overlaps } from '../time/spans';
import { epochMsOf } from '../time/timestamps';
import { type AnsweredReads, readsOf } from './answeredReads';
import { type Claims, measureRun, type Run, runsIn } from './foundRuns';
import { answerAtPeak, judgeLiveIncident, namedAfter, type Verdict } from './liveIncidents';

interface Records {
  session: Session;
  /** All of the session's, also those that are set aside. */
  incidents: MeasuredIncident[];
  findings: Finding[];
  deletedSpans: Span[];
  gapMs: number;
}

function residentsWordsOn({ note, effects, room, witness, noiseType, namedBy }: MeasuredIncident) {
  const name = namedBy === 'resident' && { noiseType, namedBy };
  const hasSpoken = name || note || effects.length > 0 || room || witness;
  return hasSpoken ? { note, effects, room, witness, ...name } : undefined;
}

/** A stretch that the resident logged over incidents which had been found already. */
const isLoggedOverFindings = (live: MeasuredIncident, incidents: MeasuredIncident[]) =>
  live.origin === 'markedByHand' &&
  incidents.some(
    each =>
      each.origin === 'foundInReview' &&
      overlaps(each, live) &&
      epochMsOf(each.createdAt) < epochMsOf(live.createdAt),
  );

/** What the resident did to one incident never takes another out of the log. */
function claimsOn(
  reads: AnsweredReads,
  { incidents, findings, deletedSpans }: Records,
  verdicts: Verdict[],
) {
  const forEachRead = <Value>(value: Value) => Array(reads.soundAt.length).fill(value);
  const claims: Claims = {
    barred: forEachRead(false),
    live: forEachRead(undefined),
    found: forEachRead(undefined),
  };
  const bar = (span: Span) => claims.barred.fill(true, ...readsOf(span));
  deletedSpans.forEach(bar);

  for (const verdict of verdicts) {
    const { judged } = verdict;
    if (judged.setAside && judged.judgedBy === 'resident') {
      bar(judged);
    } else if (!judged.setAside && !isLoggedOverFindings(judged, incidents)) {
      claims.live.fill(verdict, ...readsOf(judged));
    }
  }

  const byId = new Map(incidents.map(incident => [incident.id, incident]));
  const partsBefore = new Map<MeasuredIncident, Span[]>();
  for (const { incidentId, parts } of findings) {
    const incident = byId.get(incidentId);
    if (!incident || incident.judgedBy === 'resident') {
      parts.forEach(bar);
    } else {
      const claim = { incident, said: JSON.stringify(residentsWordsOn(incident)) };
      parts.forEach(part => claims.found.fill(claim, ...readsOf(part)));
      if (!incident.setAside) {
        parts.forEach(part => claims.barred.fill(false, ...readsOf(part)));
      }
      partsBefore.set(incident, parts);
    }
  }
  return { claims, partsBefore };
}

/**
 * Works out a session's incidents from all of its answers, so that their order never matters.
 * What the resident deleted, set aside or brought back stays where they put it. What they wrote follows
 * its sounds, and an incident that holds their words is set aside where another would be removed.
 */
export function outcomeOf(
  reads: AnsweredReads,
  records: Records,
  makeIncident: (detection: Detection, id?: string) => MeasuredIncident,
) {
  const { session, incidents, gapMs } = records;
  const verdicts = incidents
    .filter(({ origin }) => origin !== 'foundInReview')
    .map(incident => judgeLiveIncident(incident, reads, session.thresholdDb));
  const { claims, partsBefore } = claimsOn(reads, records, verdicts);
  const runs = runsIn(reads, claims, gapMs, breaksOf(session));
  const leftOver = new Set(partsBefore.keys());
  const changedFindings: Finding[] = [];

  function incidentFor(run: Run): MeasuredIncident {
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
      ...formerly.map(residentsWordsOn).find(Boolean),
    };
  }

  const found = runs.map(incidentFor);
  const carriedOn = new Set(runs.flatMap(({ formerly }) => [...formerly]));
  const holdsLastWords = (each: MeasuredIncident) => !carriedOn.has(each) && residentsWordsOn(each);
  const shelved = [...leftOver]
    .filter(holdsLastWords)
    .map((each): MeasuredIncident => ({ ...each, setAside: true, judgedBy: 'review' }));
  const renamed = incidents
    .filter(each => each.origin === 'foundInReview' && each.judgedBy === 'resident')
    .map(each => namedAfter(answerAtPeak(each, reads), each));

  return {
    incidents: [...verdicts.map(({ judged }) => judged), ...found, ...shelved, ...renamed],
    changedFindings,
    removedIds: [...leftOver].filter(each => !holdsLastWords(each)).map(({ id }) => id),
  };
}
