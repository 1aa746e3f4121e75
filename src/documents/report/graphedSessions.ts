import { bucketMsFor } from '../../domain/charts/plot';
import { isMeasured } from '../../domain/diary/incidents';
import { groupedBy } from '../../domain/lists/grouping';
import { audioSpansOf } from '../../domain/sessions/timeline';
import { totalLength } from '../../domain/time/spans';
import type { Evidence, MeasuredIncident, Session, Span } from '../../types';
import { spansInRange } from './coverage';

/** The part of a session that the graph shows, counted from the session's start. */
export interface GraphedSession extends Span {
  session: Session;
  incidents: MeasuredIncident[];
}

/** More than the graph is points wide, and few enough for a phone's printer. */
const GRAPH_POINTS = 600;

/** What lies in the range, and the whole of an incident that runs past its last midnight. */
export function graphedSessionsOf({ sessions, incidents, range }: Evidence): GraphedSession[] {
  const bySession = groupedBy(incidents.filter(isMeasured), incident => incident.sessionId);
  return sessions.flatMap(session => {
    const own = bySession.get(session.id) ?? [];
    const spans = [...audioSpansOf(session, period => spansInRange(period, range)), ...own];
    const endMs = spans.reduce((latest, span) => Math.max(latest, span.endMs), 0);
    return spans.length > 0 ? { session, incidents: own, startMs: spans[0].startMs, endMs } : [];
  });
}

export const reportBucketMs = (evidence: Evidence) =>
  bucketMsFor(totalLength(graphedSessionsOf(evidence)), GRAPH_POINTS);
