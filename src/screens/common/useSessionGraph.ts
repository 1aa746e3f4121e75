import { useMemo } from 'react';
import { bucketMsFor, SCREEN_GRAPH_POINTS } from '../../domain/plot';
import { periodOf, timeWithin } from '../../domain/time';
import { useRuntime } from '../../hooks';
import type { Session, Span, Timestamp } from '../../types';

const HALF_SAMPLE_MS = 500;

/** What a graph needs to draw part of a session. Stored samples never change, so it reads once. */
export function useSessionGraph(
  session: Session,
  { startMs, endMs }: Span,
  formatTime: (at: Timestamp) => string,
) {
  const { db } = useRuntime();
  const { id, thresholdDb } = session;
  const levels = useMemo(() => {
    const time = { startMs, endMs };
    const maxima = db.samples.maxima(id, time, bucketMsFor(endMs - startMs, SCREEN_GRAPH_POINTS));
    const centred = maxima.map(sample => ({ ...sample, t: sample.t + HALF_SAMPLE_MS }));
    const leftEdge = maxima.slice(0, 1).map(sample => ({ ...sample, t: startMs }));
    const rightEdge = maxima
      .slice(-1)
      .map(sample => ({ ...sample, t: sample.t + 2 * HALF_SAMPLE_MS }));
    return { time, samples: [...leftEdge, ...centred, ...rightEdge] };
  }, [db, id, startMs, endMs]);
  const timeLabels = [startMs, (startMs + endMs) / 2, endMs].map(ms =>
    formatTime(timeWithin(periodOf(session), ms)),
  );

  return { ...levels, timeLabels, thresholdDb };
}
