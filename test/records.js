import { newMeasuredIncident, newWrittenIncident } from '../src/domain/diary/incidents';
import { newSession } from '../src/domain/sessions/newSession';
import { periodOf } from '../src/domain/sessions/timeline';
import { DEFAULT_SETTINGS } from '../src/domain/settings/defaults';
import { shiftTime } from '../src/domain/time/timestamps';

const { quietHours } = DEFAULT_SETTINGS;

export function sessionAt(startedAt, durationMs, overrides) {
  const session = {
    ...newSession({ id: startedAt, startedAt, micCorrectionDb: 12.35 }, DEFAULT_SETTINGS),
    durationMs,
    state: 'saved',
    endReason: 'stopped',
    backgroundDb: 33.5,
    ...overrides,
  };
  return { ...session, endedAt: periodOf(session).endedAt, ...overrides };
}

export function incidentIn(session, startMs, lengthMs, overrides) {
  const detection = {
    startMs,
    endMs: startMs + lengthMs,
    peakDb: 70,
    clipped: false,
    peakMs: startMs,
    avgDb: 62.5,
    bursts: 1,
    loudMs: lengthMs,
  };
  const circumstances = { id: `${session.id}/${startMs}`, now: session.startedAt, quietHours };
  return { ...newMeasuredIncident(session, detection, 'threshold', circumstances), ...overrides };
}

export function writtenAt(startedAt, lengthMs, overrides) {
  const period = { startedAt, endedAt: shiftTime(startedAt, lengthMs), clockChangedAt: null };
  const circumstances = { id: `written/${startedAt}`, now: period.endedAt, quietHours };
  return {
    ...newWrittenIncident(period, circumstances),
    noiseType: 'music',
    namedBy: 'resident',
    ...overrides,
  };
}

export const storeRecords = ({ database }, sessions, incidents) =>
  database.transaction(() => {
    sessions.forEach(session => database.sessions.insert(session));
    incidents.forEach(incident => database.incidents.insert(incident));
  });
