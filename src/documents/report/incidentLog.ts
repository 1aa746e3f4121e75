import { burstsOf, isMeasured } from '../../domain/diary/incidents';
import { exactDuration } from '../../domain/diary/timeText';
import { quietMsOf } from '../../domain/hours/quietHours';
import { UNITS } from '../../domain/metering/level';
import { formatClockSeconds, formatCoordinates } from '../../domain/text/format';
import { durationOf, shownEndOf } from '../../domain/time/periods';
import type { Evidence, MeasuredIncident } from '../../types';
import type { DiaryEntry } from '../diary/entries';
import { clockChangeRemark, notesOf, quotedNote } from '../diary/entryText';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { type Block, introduction } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { type Column, NOTHING, table, withRemark } from '../paper/table';
import { joinedBy, sentences } from '../paper/text';
import { commonLocationOf, SAME_PLACE_M } from './location';

/** Past this, the log gives only each disturbance's loudest. */
const MAX_IN_FULL = 100;

/** `number` is the incident's row in the CSV. */
type Row = MeasuredIncident & { number: number; entry: DiaryEntry };

function rowsOf(entries: DiaryEntry[], { incidents }: Evidence, isInFull: boolean): Row[] {
  const entryOf = new Map<string, DiaryEntry>();
  for (const entry of entries) {
    const listed = isInFull ? entry.incidents : [entry.loudest ?? []].flat();
    listed.forEach(({ id }) => entryOf.set(id, entry));
  }
  return incidents.flatMap((incident, index) => {
    const entry = entryOf.get(incident.id);
    return entry && isMeasured(incident) ? { ...incident, number: index + 1, entry } : [];
  });
}

function durationCell(row: Row, above: Row | undefined, locale: Locale) {
  const pauses = burstsOf(row);
  return withRemark(
    exactDuration(durationOf(row)),
    joinedBy('\n', [
      pauses &&
        locale.plural(locale.words.log.bursts, pauses.bursts, {
          loud: exactDuration(pauses.loudMs),
        }),
      clockChangeRemark(row, above, locale),
    ]),
  );
}

function columnsOf({ weighting, quietHours }: Evidence, locale: Locale): Column<Row>[] {
  const { log: words, noiseTypes } = locale.words;
  const levelColumn = (name: string, field: 'peakDb' | 'avgDb'): Column<Row> => ({
    heading: `${name}\n${UNITS[weighting]}`,
    relativeWidth: 43,
    cell: ({ clipped, [field]: db }) => `${clipped ? '≥ ' : ''}${locale.tenths(db)}`,
  });
  return [
    { heading: words.number, relativeWidth: 32, cell: row => String(row.number) },
    { heading: words.entry, relativeWidth: 40, cell: row => String(row.entry.number) },
    { heading: words.date, relativeWidth: 60, cell: row => locale.tableDate(row.startedAt) },
    { heading: words.start, relativeWidth: 41, cell: row => formatClockSeconds(row.startedAt) },
    { heading: words.end, relativeWidth: 41, cell: row => formatClockSeconds(shownEndOf(row)) },
    {
      heading: words.duration,
      relativeWidth: 100,
      cell: (row, above) => durationCell(row, above, locale),
    },
    levelColumn(words.peak, 'peakDb'),
    levelColumn(words.average, 'avgDb'),
    {
      heading: words.quiet,
      relativeWidth: 52,
      cell(row) {
        const quietMs = quietMsOf(row, quietHours);
        return quietMs > 0 ? exactDuration(quietMs) : NOTHING;
      },
    },
    {
      heading: words.type,
      relativeWidth: 88,
      cell: ({ noiseType, origin }) =>
        withRemark(
          noiseType ? noiseTypes[noiseType] : NOTHING,
          origin === 'threshold' ? '' : words.origins[origin],
        ),
    },
  ];
}

/** The recorded incidents behind the diary. A written entry has no seconds or levels to add. */
export function incidentLog(entries: DiaryEntry[], evidence: Evidence, sheet: Sheet): Block[] {
  const measured = evidence.incidents.filter(isMeasured);
  if (measured.length === 0) {
    return [];
  }
  const { locale, width } = sheet;
  const { log: words } = locale.words;
  const rows = rowsOf(entries, evidence, measured.length <= MAX_IN_FULL);
  const location = commonLocationOf(measured);
  const scope = sentences([
    rows.length < measured.length &&
      fill(words.loudestOnly, { total: locale.whole(measured.length) }),
    rows.length < evidence.incidents.length && words.numbering,
    rows.some(({ clipped }) => clipped) && words.clipped,
  ]);
  const explanation = joinedBy('\n', [
    scope,
    location &&
      locale.plural(words.commonLocation, location.count, {
        coordinates: location.coordinates,
        metres: String(SAME_PLACE_M),
      }),
  ]);
  const locationColumn: Column<Row> = {
    heading: words.location,
    relativeWidth: 60,
    cell: row => (!location && formatCoordinates(row)) || NOTHING,
  };
  function noteBeyondDiary({ note, entry }: Row) {
    const text = note.trim();
    return text && !notesOf(entry).printed.includes(text) ? quotedNote(text, locale) : '';
  }
  return [
    ...introduction(words.heading, explanation, width),
    table([...columnsOf(evidence, locale), locationColumn], rows, width, row => [
      [noteBeyondDiary(row), FONTS.cell],
    ]),
  ];
}
