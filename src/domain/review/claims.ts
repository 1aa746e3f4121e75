import type { Finding, MeasuredIncident, Session, Span } from '../../types';
import { overlaps } from '../time/spans';
import { epochMsOf } from '../time/timestamps';
import { type AnsweredReads, readsOf } from './answeredReads';
import type { ReadClaims } from './foundRuns';
import type { Verdict } from './liveIncidents';

export interface SessionRecords {
  session: Session;
  /** All of the session's, also those that are set aside. */
  incidents: MeasuredIncident[];
  findings: Finding[];
  deletedSpans: Span[];
  gapMs: number;
}

/** The name, note and account that the resident gave an incident, if any. */
export function residentsWordsOn({
  note,
  effects,
  room,
  witness,
  noiseType,
  namedBy,
}: MeasuredIncident) {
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
export function claimsOnReads(
  reads: AnsweredReads,
  { incidents, findings, deletedSpans }: SessionRecords,
  verdicts: Verdict[],
) {
  const forEachRead = <Value>(value: Value) => Array(reads.soundAt.length).fill(value);
  const claims: ReadClaims = {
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
