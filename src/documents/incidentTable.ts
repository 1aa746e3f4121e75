import { burstsOf, isMeasured } from '../domain/diary/incidents';
import { quietMsOf } from '../domain/hours/quietHours';
import { UNITS } from '../domain/metering/level';
import { formatClockSeconds, formatDuration } from '../domain/text/format';
import { shownEndOf } from '../domain/time/periods';
import { lengthOf } from '../domain/time/spans';
import type { Evidence, MeasuredIncident } from '../types';
import { fill } from './language/fill';
import type { Locale } from './language/locale';
import { type Block, keptWithNext, paragraph } from './paper/blocks';
import type { Sheet } from './paper/sheet';
import { FONTS } from './paper/styles';
import { type Column, NOTHING, table } from './paper/table';
import { limitLines } from './paper/text';

/** The number is the incident's place among all that were chosen, in every document. */
type Numbered = MeasuredIncident & { number: number };

interface Listing {
  maxRows: number;
  /** Says that only the longest are listed. */
  cutNotice: string;
  withLocationAndNote: boolean;
}

/** A row never splits, so a note of a hundred short lines must not outgrow the page. */
const MAX_NOTE_LINES = 8;

const longest = (incidents: MeasuredIncident[], count: number): Numbered[] =>
  incidents
    .map((_, index) => index)
    .sort((a, b) => lengthOf(incidents[b]) - lengthOf(incidents[a]) || a - b)
    .slice(0, count)
    .sort((a, b) => a - b)
    .map(index => ({ ...incidents[index], number: index + 1 }));

function patternOf(incident: MeasuredIncident, { words, plural }: Locale) {
  const pauses = burstsOf(incident);
  return [
    pauses && plural(words.table.bursts, pauses.bursts, { loud: formatDuration(pauses.loudMs) }),
    incident.origin === 'markedByHand' && words.table.byHand,
  ]
    .filter(Boolean)
    .join('\n');
}

function columnsOf({ weighting, quietHours }: Evidence, locale: Locale): Column<Numbered>[] {
  const { table: words, noiseTypes } = locale.words;
  const levelColumn = (name: string, relativeWidth: number, field: 'peakDb' | 'avgDb') => ({
    heading: `${name}\n${UNITS[weighting]}`,
    relativeWidth,
    cell: (row: MeasuredIncident) => locale.tenths(row[field]),
  });
  return [
    { heading: words.number, relativeWidth: 29, cell: row => String(row.number) },
    {
      heading: words.date,
      relativeWidth: 58,
      cell: row => locale.tableDate(row.startedAt),
    },
    { heading: words.start, relativeWidth: 39, cell: row => formatClockSeconds(row.startedAt) },
    { heading: words.end, relativeWidth: 39, cell: row => formatClockSeconds(shownEndOf(row)) },
    {
      heading: words.duration,
      relativeWidth: 116,
      cell: row => [formatDuration(lengthOf(row)), patternOf(row, locale)],
    },
    levelColumn(words.peak, 30, 'peakDb'),
    levelColumn(words.average, 38, 'avgDb'),
    {
      heading: words.quiet,
      relativeWidth: 57,
      cell(row) {
        const quietMs = quietMsOf(row, quietHours);
        const remark = row.inQuietHours ? '' : words.beganEarlier;
        return quietMs > 0 ? [formatDuration(quietMs), remark] : NOTHING;
      },
    },
    { heading: words.type, relativeWidth: 55, cell: row => noiseTypes[row.noiseType ?? 'other'] },
  ];
}

const locationOf = ({ lat, lon }: MeasuredIncident) =>
  lat === null || lon === null ? NOTHING : `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

export function incidentTable(
  evidence: Evidence,
  { locale, width }: Sheet,
  listing: Listing,
): Block[] {
  const { table: words } = locale.words;
  const rows = longest(evidence.incidents.filter(isMeasured), listing.maxRows);
  const columns = columnsOf(evidence, locale);
  const location = { heading: words.location, relativeWidth: 48, cell: locationOf };
  const noteOf = ({ note }: MeasuredIncident) =>
    note.trim() && fill(words.note, { note: limitLines(note, MAX_NOTE_LINES, ' / ') });
  const listed = listing.withLocationAndNote
    ? table([...columns, location], rows, width, noteOf)
    : table(columns, rows, width);

  if (rows.length === evidence.incidents.length) {
    return [listed];
  }
  const counts = { n: locale.whole(rows.length), total: locale.whole(evidence.incidents.length) };
  const notice = paragraph(fill(listing.cutNotice, counts), FONTS.body, width, { gap: 3 });
  return [keptWithNext(notice), listed];
}
