import { bucketMsFor } from '../../domain/charts/plot';
import { cutToRange, spanInRange } from '../../domain/diary/coverage';
import { coveredMsOf } from '../../domain/diary/figures';
import { isMeasured } from '../../domain/diary/incidents';
import { groupedBy } from '../../domain/lists/grouping';
import { audioSpansOf } from '../../domain/sessions/timeline';
import type { Evidence, Session, Span } from '../../types';
import { sessionsUsed } from '../measurement';

/** The part of a session that the graph shows, counted from the session's start. */
export interface GraphedSession extends Span {
  session: Session;
  disturbed: Span[];
  bucketMs: number;
}

/** More side by side would look like a barcode. */
const MAX_GRAPHED_SESSIONS = 3;
/** About one for each point of the graph's width. */
const GRAPH_POINTS = 480;

const outerSpanOf = (spans: Span[]): Span => ({
  startMs: spans[0].startMs,
  endMs: spans.reduce((latest, { endMs }) => Math.max(latest, endMs), 0),
});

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
    const disturbed = evidence.disturbances
      .filter(({ loudest }) => loudest?.sessionId === session.id)
      .map(({ incidents }) => outerSpanOf(incidents.filter(isMeasured)));
    const inRange = audioSpansOf(session, period =>
      [spanInRange(period, evidence.range) ?? []].flat(),
    );
    // The stored length of a session that still records can lag behind its newest incident.
    const { startMs, endMs } = outerSpanOf(inRange.length > 0 ? inRange : disturbed);
    const bucketMs = bucketMsFor(endMs - startMs, GRAPH_POINTS / shown.length);
    return { session, disturbed, startMs, endMs, bucketMs };
  });
}
