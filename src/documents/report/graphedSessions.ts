import { bucketMsFor } from '../../domain/charts/plot';
import { cutToRange, spanInRange } from '../../domain/diary/coverage';
import { coveredMsOf } from '../../domain/diary/figures';
import { isMeasured } from '../../domain/diary/incidents';
import { groupedBy } from '../../domain/lists/grouping';
import { audioSpansOf } from '../../domain/sessions/timeline';
import type { Evidence, MeasuredIncident, Session, Span } from '../../types';
import { sessionsUsed } from '../measurement';

/** The part of a session that the graph shows, counted from the session's start. */
export interface GraphedSession extends Span {
  session: Session;
  incidents: MeasuredIncident[];
  bucketMs: number;
}

/** More side by side would look like a barcode. */
export const MAX_GRAPHED_SESSIONS = 3;
/** About one for each point of the graph's width. */
const GRAPH_POINTS = 480;

/** The one whose disturbances last longest. */
function worstOf(sessions: Session[], { disturbances, range }: Evidence) {
  const bySession = groupedBy(disturbances, ({ loudest }) => loudest?.sessionId ?? '');
  const times = sessions.map(({ id }) =>
    coveredMsOf((bySession.get(id) ?? []).flatMap(each => cutToRange(each, range) ?? [])),
  );
  return sessions[times.lastIndexOf(Math.max(...times))];
}

/** Of the sessions with a chosen incident, up to three, or else the worst. */
export function graphedSessionsOf(evidence: Evidence): GraphedSession[] {
  const used = sessionsUsed(evidence);
  const shown = used.length > MAX_GRAPHED_SESSIONS ? [worstOf(used, evidence)] : used;
  return shown.map(session => {
    const incidents = evidence.incidents
      .filter(each => each.sessionId === session.id)
      .filter(isMeasured);
    const inRange = audioSpansOf(session, period =>
      [spanInRange(period, evidence.range) ?? []].flat(),
    );
    // The stored length of a session that still records can lag behind its newest incident.
    const spans = inRange.length > 0 ? inRange : incidents;
    const [{ startMs }, { endMs }] = [spans[0], spans[spans.length - 1]];
    const bucketMs = bucketMsFor(endMs - startMs, GRAPH_POINTS / shown.length);
    return { session, incidents, startMs, endMs, bucketMs };
  });
}

export const reportBucketMs = (evidence: Evidence) =>
  graphedSessionsOf(evidence)[0]?.bucketMs ?? 1000;
