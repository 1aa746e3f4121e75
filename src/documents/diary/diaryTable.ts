import { dayCountOf } from '../../domain/diary/coverage';
import { clockSpanText } from '../../domain/diary/timeText';
import { dayOf, shiftTime } from '../../domain/time/timestamps';
import type { DateRange, Day, EnclosedRecording, Evidence, Timestamp } from '../../types';
import { fill } from '../language/fill';
import type { Locale } from '../language/locale';
import { disturbancesWithAudio } from '../measurement';
import type { Block, StyledText } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { type Column, table, withRemark } from '../paper/table';
import { joinedBy } from '../paper/text';
import type { DiaryEntry } from './entries';
import {
  accountTexts,
  clockChangeRemark,
  notesOf,
  quotedNote,
  whatText,
  writtenText,
} from './entryText';

const DAYS_THAT_NEED_YEARS = 300;
/** Longer notes run under their row, across the page. */
const MAX_NOTES_IN_COLUMN = 100;

export const dayNamerFor = (range: DateRange, { weekday, tableDate, dayAndMonth }: Locale) => {
  const dateOf = dayCountOf(range) > DAYS_THAT_NEED_YEARS ? tableDate : dayAndMonth;
  return (at: Timestamp | Day) => `${weekday(at)} ${dateOf(at)}`;
};

function whenColumn(range: DateRange, locale: Locale): Column<DiaryEntry> {
  const { diary: words } = locale.words;
  const nameOf = dayNamerFor(range, locale);
  return {
    heading: words.when,
    relativeWidth: dayCountOf(range) > DAYS_THAT_NEED_YEARS ? 88 : 72,
    cell(entry, above) {
      const { startedAt, endedAt } = entry;
      const isNewDay = !above || dayOf(above.startedAt) !== dayOf(startedAt);
      const remarks = [
        clockChangeRemark(entry, above, locale),
        dayOf(startedAt) < range.from && words.countedFrom,
        dayOf(endedAt) > range.to && dayOf(shiftTime(endedAt, -1)) > range.to && words.countedUntil,
      ];
      return [
        [nameOf(startedAt), isNewDay ? FONTS.entryDay : FONTS.aside],
        ...withRemark(clockSpanText(entry, ' – '), joinedBy('\n', remarks), FONTS.entry),
      ];
    },
  };
}

function evidenceColumn(
  evidence: Evidence,
  recordings: EnclosedRecording[],
  locale: Locale,
): Column<DiaryEntry> {
  const { diary: words } = locale.words;
  const enclosed = new Set(recordings.map(({ diaryNumber }) => diaryNumber));
  const withAudio = new Set(disturbancesWithAudio(evidence).map(({ id }) => id));
  return {
    heading: words.evidence,
    relativeWidth: 86,
    cell(entry) {
      const { loudest, number, clipped } = entry;
      if (!loudest) {
        return withRemark(...writtenText(entry, locale), FONTS.entry);
      }
      const level = locale.level(loudest.peakDb, evidence.weighting);
      const kept = withAudio.has(entry.id) ? words.onRequest : '';
      return withRemark(
        fill(clipped ? words.atLeast : words.upTo, { level }),
        enclosed.has(number) ? fill(words.recording, { n: String(number) }) : kept,
        FONTS.entry,
      );
    },
  };
}

function notesIn(place: 'column' | 'row', entry: DiaryEntry, locale: Locale): StyledText[] {
  const { printed, otherCount } = notesOf(entry);
  const text = printed.map(note => quotedNote(note, locale)).join('\n');
  const others = otherCount > 0 ? locale.plural(locale.words.diary.otherNotes, otherCount) : '';
  const ownPlace = text.length > MAX_NOTES_IN_COLUMN ? 'row' : 'column';
  return place === ownPlace ? withRemark(text, others, FONTS.entry) : [];
}

/** When, what, its effect and who else heard it: what a council or a court decides on. */
export function diaryTable(
  entries: DiaryEntry[],
  evidence: Evidence,
  { locale, width }: Sheet,
  recordings: EnclosedRecording[] = [],
): Block {
  const { diary: words } = locale.words;
  const plain = (text: string): StyledText[] => [[text, FONTS.entry]];
  const rows = entries.map(entry => ({ ...entry, said: accountTexts(entry, locale) }));
  const columns: Column<(typeof rows)[number]>[] = [
    {
      heading: words.number,
      relativeWidth: evidence.disturbances.length < 1000 ? 22 : 32,
      cell: entry => plain(String(entry.number)),
    },
    whenColumn(evidence.range, locale),
    {
      heading: words.what,
      relativeWidth: 122,
      cell: entry => withRemark(...whatText(entry, locale), FONTS.entry),
    },
    {
      heading: rows.some(({ said }) => said.roomAndEffect) ? words.account : words.note,
      relativeWidth: 145,
      cell: entry => [...plain(entry.said.roomAndEffect), ...notesIn('column', entry, locale)],
    },
    { heading: words.witness, relativeWidth: 66, cell: entry => plain(entry.said.witnesses) },
    evidenceColumn(evidence, recordings, locale),
  ];
  return table(columns, rows, width, entry => notesIn('row', entry, locale));
}
