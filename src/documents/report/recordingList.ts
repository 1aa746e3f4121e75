import { exactDuration, exactSpanText } from '../../domain/diary/timeText';
import type { EnclosedRecording, ReportEvidence } from '../../types';
import { clockChangeRemark } from '../diary/entryText';
import { type Block, introduction } from '../paper/blocks';
import type { Sheet } from '../paper/sheet';
import { FONTS } from '../paper/styles';
import { type Column, table, withRemark } from '../paper/table';

/** Ties each audio file that is sent to its diary entry. */
export function recordingList({ recordings }: ReportEvidence, { locale, width }: Sheet): Block[] {
  const { recordings: words, log } = locale.words;
  const columns: Column<EnclosedRecording>[] = [
    { heading: log.entry, relativeWidth: 40, cell: each => String(each.diaryNumber) },
    { heading: words.file, relativeWidth: 185, cell: each => each.fileName },
    {
      heading: words.span,
      relativeWidth: 138,
      cell: each =>
        withRemark(
          `${locale.tableDate(each.startedAt)}, ${exactSpanText(each)}`,
          clockChangeRemark(each, undefined, locale),
        ),
    },
    { heading: words.length, relativeWidth: 52, cell: each => exactDuration(each.lengthMs) },
    { heading: words.gain, relativeWidth: 60, cell: each => locale.difference(each.gainDb) },
    {
      heading: words.pauses,
      relativeWidth: 50,
      cell: each => (each.pausesCut ? words.cut : words.uncut),
    },
  ];
  return recordings.length > 0
    ? [
        ...introduction(words.heading, words.explanation, width),
        table(columns, recordings, width, ({ sha256 }) => [[`SHA-256 ${sha256}`, FONTS.aside]]),
      ]
    : [];
}
