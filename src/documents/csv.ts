import Papa from 'papaparse';
import { durationOf, shownEndOf } from '../domain/time/periods';
import { secondsOf } from '../domain/time/timestamps';
import type { Evidence, Incident, Timestamp } from '../types';
import { fileNameOf } from './fileName';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Papa Parse's own pattern misses a formula after a space, or with a line break in it. */
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const toTheSecond = (at: Timestamp) => at.replace(/\.\d+/, '');

/** Stays a number, since only strings are guarded as formulas. */
const coordinate = (degrees: number | null) =>
  degrees === null ? null : Number(degrees.toFixed(6));

const COLUMNS: Record<string, (incident: Incident) => string | number | boolean | null> = {
  id: incident => incident.id,
  start: incident => toTheSecond(incident.startedAt),
  end: incident => toTheSecond(shownEndOf(incident)),
  duration_s: incident => secondsOf(durationOf(incident)),
  peak_db: incident => incident.peakDb?.toFixed(1) ?? null,
  avg_db: incident => incident.avgDb?.toFixed(1) ?? null,
  quiet_hours: incident => incident.inQuietHours,
  lat: incident => coordinate(incident.lat),
  lon: incident => coordinate(incident.lon),
  noise_type: incident => incident.noiseType ?? 'other',
  note: incident => incident.note,
};

export function buildCsv({ incidents, range, weighting }: Evidence) {
  const fields = Object.keys(COLUMNS);
  const rows = Papa.unparse(
    incidents.map(incident => fields.map(field => COLUMNS[field](incident))),
    { newline: NEWLINE, quotes: fields.map(field => field === 'note'), escapeFormulae: FORMULA },
  );
  return {
    fileName: fileNameOf(weighting === 'A' ? 'incidents-dBA' : 'incidents', range, 'csv'),
    text: BYTE_ORDER_MARK + fields.join(',') + NEWLINE + rows + NEWLINE,
  };
}
