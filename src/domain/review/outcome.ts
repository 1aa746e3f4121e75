import type { Detection, Finding, MeasuredIncident, Session, Span } from '../../types';
import { breaksOf } from '../sessions/timeline';
import { type AnsweredReads, readsOf } from './answeredReads';
import { type Claims, measureRun, type Run, runsIn } from './foundRuns';
import { judgeLiveIncident } from './liveIncidents';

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

/**
 * Works out a session's incidents from all of its answers, so that their order never matters.
 * What the resident deleted, set aside or brought back stays as they left it. What they wrote follows
 * its sounds, and an incident that holds their words is set aside where another would be removed.
 */
export function outcomeOf(
  reads: AnsweredReads,
  { session, incidents, findings, deletedSpans, gapMs }: Records,
  makeIncident: (detection: Detection, id?: string) => MeasuredIncident,
) {
  const forEachRead = <Value>(value: Value) => Array(reads.soundAt.length).fill(value);
  const claims: Claims = {
    barred: forEachRead(false),
    live: forEachRead(undefined),
    found: forEachRead(undefined),
  };
  const bar = (span: Span) => claims.barred.fill(true, ...readsOf(span));
  deletedSpans.forEach(bar);

  const verdicts = incidents
    .filter(({ origin }) => origin !== 'foundInReview')
    .map(incident => judgeLiveIncident(incident, reads, session.thresholdDb));
  verdicts
    .filter(({ judged }) => judged.judgedBy !== 'review')
    .forEach(verdict => claims.live.fill(verdict, ...readsOf(verdict.judged)));

  const byId = new Map(incidents.map(incident => [incident.id, incident]));
  const partsBefore = new Map<MeasuredIncident, Span[]>();
  for (const { incidentId, parts } of findings) {
    const incident = byId.get(incidentId);
    if (!incident || incident.judgedBy === 'resident') {
      parts.forEach(bar);
    } else {
      const claim = { incident, said: JSON.stringify(residentsWordsOn(incident)) };
      parts.forEach(part => claims.found.fill(claim, ...readsOf(part)));
      partsBefore.set(incident, parts);
    }
  }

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

  return {
    incidents: [...verdicts.map(({ judged }) => judged), ...found, ...shelved],
    changedFindings,
    removedIds: [...leftOver].filter(each => !holdsLastWords(each)).map(({ id }) => id),
  };
}
