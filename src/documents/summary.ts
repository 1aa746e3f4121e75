import { isMeasured } from '../domain/diary/incidents';
import { quietMsOf } from '../domain/hours/quietHours';
import { lengthOf } from '../domain/time/spans';
import { dayOf, shownTotalMs } from '../domain/time/timestamps';
import type { Evidence, Incident, MeasuredIncident, QuietWindow } from '../types';

/** Figures for at least one incident. */
export function totalsOf(incidents: MeasuredIncident[], quietHours: QuietWindow[]) {
  const sumOf = (msOf: (incident: MeasuredIncident) => number) => shownTotalMs(incidents.map(msOf));
  return {
    totalMs: sumOf(lengthOf),
    loudMs: sumOf(incident => incident.loudMs),
    quietMs: sumOf(incident => quietMsOf(incident, quietHours)),
    loudest: incidents.reduce((a, b) => (b.peakDb > a.peakDb ? b : a)),
  };
}

const handMarkedCount = (incidents: Incident[]) =>
  incidents.filter(incident => incident.origin === 'markedByHand').length;

/** The headline figures of a letter or report. */
export function summaryOf({ incidents, quietHours, sessions }: Evidence) {
  const totals = totalsOf(incidents.filter(isMeasured), quietHours);
  return {
    ...totals,
    count: incidents.length,
    days: new Set(incidents.map(incident => dayOf(incident.startedAt))).size,
    beganInQuietHours: incidents.filter(incident => incident.inQuietHours).length,
    byHand: handMarkedCount(incidents),
    isIntermittent: incidents.some(incident => (incident.bursts ?? 0) > 1),
    backgroundDb: sessions.find(({ id }) => id === totals.loudest.sessionId)?.backgroundDb ?? null,
  };
}

export type Summary = ReturnType<typeof summaryOf>;
