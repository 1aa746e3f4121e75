import type {
  Detection,
  Incident,
  MeasuredIncident,
  Period,
  QuietWindow,
  Session,
  Timestamp,
  WrittenIncident,
} from '../../types';
import { clipAround } from '../audio/clips';
import { isInQuietHours } from '../hours/quietHours';
import { periodInSession } from '../sessions/timeline';

interface Circumstances {
  id: string;
  now: Timestamp;
  quietHours: QuietWindow[];
}

const unnamed = (period: Required<Period>, { id, now, quietHours }: Circumstances) => ({
  ...period,
  id,
  inQuietHours: isInQuietHours(period.startedAt, quietHours),
  lat: null,
  lon: null,
  accuracyM: null,
  noiseType: null,
  namedBy: null,
  setAside: false,
  judgedBy: null,
  effects: [],
  room: null,
  witness: '',
  note: '',
  createdAt: now,
  updatedAt: now,
});

export const newMeasuredIncident = (
  session: Session,
  detection: Detection,
  origin: MeasuredIncident['origin'],
  circumstances: Circumstances,
): MeasuredIncident => ({
  ...unnamed(periodInSession(session, detection), circumstances),
  ...detection,
  ...clipAround(detection),
  origin,
  sessionId: session.id,
  weighting: session.weighting,
});

export const newWrittenIncident = (
  period: Required<Period>,
  circumstances: Circumstances,
): WrittenIncident => ({
  ...unnamed(period, circumstances),
  origin: 'written',
  sessionId: null,
  weighting: null,
  startMs: null,
  endMs: null,
  clipStartMs: null,
  clipEndMs: null,
  peakDb: null,
  clipped: null,
  peakMs: null,
  avgDb: null,
  bursts: null,
  loudMs: null,
});

export const isMeasured = (incident: Incident): incident is MeasuredIncident =>
  incident.origin !== 'written';

/** Null when none was measured. */
export const loudestOf = (incidents: Incident[]) =>
  incidents
    .filter(isMeasured)
    .reduce<MeasuredIncident | null>((a, b) => (a && a.peakDb >= b.peakDb ? a : b), null);

/** Keeps intermittent noise from passing as continuous. Null when there is no pause to tell of. */
export function burstsOf(incident: Incident) {
  if (!isMeasured(incident)) {
    return null;
  }
  const { bursts, loudMs, startMs, endMs } = incident;
  return bursts > 0 && loudMs < endMs - startMs ? { bursts, loudMs } : null;
}
