import type { Incident } from '../types';
import { WEIGHTING } from './incidentFilter';

const plain = (column: string) => column;
const flag = (column: string) => `json(CASE ${column} WHEN 1 THEN 'true' WHEN 0 THEN 'false' END)`;
/** SQLite's JSON keeps only 15 digits, where `quote` keeps them all, slowly. Levels are in tenths. */
const real = (column: string) => `json(nullif(quote(${column}), 'NULL'))`;

const FIELDS: Record<keyof Incident, (column: string) => string> = {
  id: plain,
  origin: plain,
  startedAt: plain,
  endedAt: plain,
  clockChangedAt: plain,
  sessionId: plain,
  weighting: () => WEIGHTING,
  startMs: plain,
  endMs: plain,
  clipStartMs: plain,
  clipEndMs: plain,
  peakDb: plain,
  clipped: flag,
  peakMs: plain,
  avgDb: plain,
  bursts: plain,
  loudMs: plain,
  inQuietHours: flag,
  lat: real,
  lon: real,
  accuracyM: real,
  noiseType: plain,
  namedBy: plain,
  setAside: flag,
  judgedBy: plain,
  effects: column => `json(${column})`,
  room: plain,
  witness: plain,
  note: plain,
  createdAt: plain,
  updatedAt: plain,
};

/** A row as one value. Parsing it is far quicker than bringing 31 values over from SQLite. */
export const INCIDENT_JSON = `json_object(${Object.entries(FIELDS)
  .map(([name, read]) => `'${name}', ${read(name)}`)
  .join(', ')})`;
