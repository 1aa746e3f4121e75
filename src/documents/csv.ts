import Papa from 'papaparse';
import { durationOf, shownEndOf } from '../domain/time/periods';
import { secondsOf } from '../domain/time/timestamps';
import type { CsvStyle, Evidence, Incident, Timestamp } from '../types';
import { documentNameOf } from './fileName';
import { conventionsOf, type LocaleChoice } from './language/conventions';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
/** Papa Parse's own guard misses a formula after a space, and would mark "-13,405" as one. */
const FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const STYLES = {
  standard: { delimiter: ',', decimalMark: '.', name: 'incidents' },
  decimalComma: { delimiter: ';', decimalMark: ',', name: 'spreadsheet' },
};

const toTheSecond = (at: Timestamp) => at.replace(/\.\d+/, '');

const level = (db: number | null, mark: string) => db?.toFixed(1).replace('.', mark) ?? null;

const coordinate = (degrees: number | null, mark: string) =>
  degrees === null ? null : String(Number(degrees.toFixed(6))).replace('.', mark);

type CellOf = (incident: Incident, decimalMark: string) => string | number | boolean | null;

const COLUMNS: Record<string, CellOf> = {
  id: incident => incident.id,
  start: incident => toTheSecond(incident.startedAt),
  end: incident => toTheSecond(shownEndOf(incident)),
  duration_s: incident => secondsOf(durationOf(incident)),
  peak_db: (incident, mark) => level(incident.peakDb, mark),
  avg_db: (incident, mark) => level(incident.avgDb, mark),
  quiet_hours: incident => incident.inQuietHours,
  lat: (incident, mark) => coordinate(incident.lat, mark),
  lon: (incident, mark) => coordinate(incident.lon, mark),
  noise_type: incident => incident.noiseType ?? 'other',
  note: ({ note }) => (FORMULA.test(note) ? `'${note}` : note),
};

/** The style that a spreadsheet in the documents' language opens right. */
export const spreadsheetStyleOf = (profile: LocaleChoice): CsvStyle =>
  conventionsOf(profile).decimalMark === ',' ? 'decimalComma' : 'standard';

export function buildCsv({ incidents, range, weighting }: Evidence, style: CsvStyle = 'standard') {
  const { delimiter, decimalMark, name } = STYLES[style];
  const fields = Object.keys(COLUMNS);
  const rows = Papa.unparse(
    incidents.map(incident => fields.map(field => COLUMNS[field](incident, decimalMark))),
    { delimiter, newline: NEWLINE, quotes: fields.map(field => field === 'note') },
  );
  return {
    fileName: documentNameOf(weighting === 'A' ? `${name}-dBA` : name, range, 'csv'),
    text: BYTE_ORDER_MARK + fields.join(delimiter) + NEWLINE + rows + NEWLINE,
  };
}
