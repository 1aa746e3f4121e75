import { useMemo } from 'react';
import { bucketMsFor, SCREEN_GRAPH_POINTS, spreadOver } from '../../domain/charts/plot';
import { timeInSession } from '../../domain/sessions/timeline';
import { secondsOf } from '../../domain/time/timestamps';
import { useRuntime } from '../../hooks';
import type { Session, Span, Timestamp } from '../../types';

/** What a graph needs to draw part of a session. Stored samples never change, so it reads once. */
export function useSessionGraph(
  session: Session,
  { startMs, endMs }: Span,
  formatTime: (at: Timestamp) => string,
) {
  const { database } = useRuntime();
  const { id, thresholdDb } = session;
  const levels = useMemo(() => {
    const time = { startMs, endMs };
    const maxima = database.samples.maxima(
      id,
      time,
      bucketMsFor(endMs - startMs, SCREEN_GRAPH_POINTS),
    );
    return { time, samples: spreadOver(maxima, time) };
  }, [database, id, startMs, endMs]);
  const shownMs = secondsOf(endMs - startMs) * 1000;
  const timeLabels = [0, shownMs / 2, shownMs].map(ms =>
    formatTime(timeInSession(session, startMs + ms)),
  );

  return { ...levels, timeLabels, thresholdDb };
}
