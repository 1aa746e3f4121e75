import { useMemo } from 'react';
import { bucketMsFor, SCREEN_GRAPH_POINTS, spreadOver } from '../../domain/charts/plot';
import { timeInSession } from '../../domain/sessions/timeline';
import { formatClock, formatClockSeconds } from '../../domain/text/format';
import { MINUTE_MS, secondsOf } from '../../domain/time/timestamps';
import { useRuntime } from '../../hooks';
import type { Session, Span } from '../../types';

/** Times in a short span need their seconds. */
export const clockFormatFor = (lengthMs: number) =>
  lengthMs < 10 * MINUTE_MS ? formatClockSeconds : formatClock;

/** What a graph needs to draw part of a session. Stored samples never change, so it reads once. */
export function useSessionGraph(session: Session, { startMs, endMs }: Span) {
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
  const formatTime = clockFormatFor(endMs - startMs);
  const timeLabels = [0, shownMs / 2, shownMs].map(ms =>
    formatTime(timeInSession(session, startMs + ms)),
  );

  return { ...levels, timeLabels, thresholdDb };
}
