import { runsOf } from '../../domain/lists/grouping';
import { periodOf } from '../../domain/sessions/timeline';
import { formatClockSeconds } from '../../domain/text/format';
import { shownEndOf } from '../../domain/time/periods';
import type { Session, Timestamp } from '../../types';
import type { Sheet } from '../paper/sheet';
import { table, withRemark } from '../paper/table';

const settingsKey = (session: Session) =>
  [
    session.thresholdDb,
    session.minDurationSec,
    session.repeatedBursts,
    session.micCorrectionDb,
    session.calibrationOffsetDb,
    session.offsetSource,
  ].join();

/** One row for each run of sessions with the same settings. */
export function settingsTable(sessions: Session[], { locale, width }: Sheet) {
  const { settings: words } = locale.words;
  const moment = (at: Timestamp) => `${locale.tableDate(at)} ${formatClockSeconds(at)}`;
  const exactly = (db: number) => locale.withDecimalMark(`${db > 0 ? '+' : ''}${db} dB`);
  return table(
    [
      {
        heading: words.period,
        relativeWidth: 102,
        cell: ({ first, last }) =>
          withRemark(
            `${moment(first.startedAt)} –\n${moment(shownEndOf(periodOf(last)))}`,
            last.endedAt ? '' : words.stillRecording,
          ),
      },
      { heading: words.sessions, relativeWidth: 52, cell: run => String(run.items.length) },
      {
        heading: words.threshold,
        relativeWidth: 52,
        cell: ({ first }) => locale.level(first.thresholdDb, first.weighting),
      },
      {
        heading: words.minDuration,
        relativeWidth: 74,
        cell: ({ first }) =>
          withRemark(`${first.minDurationSec} s`, first.repeatedBursts ? words.orBursts : ''),
      },
      {
        heading: words.weighting,
        relativeWidth: 56,
        cell: run => words.weightings[run.first.weighting],
      },
      {
        heading: words.correction,
        relativeWidth: 58,
        cell: run => exactly(run.first.micCorrectionDb),
      },
      {
        heading: words.offset,
        relativeWidth: 116,
        cell: ({ first }) =>
          withRemark(
            locale.difference(first.calibrationOffsetDb),
            words.offsetSources[first.offsetSource],
          ),
      },
    ],
    runsOf(sessions, settingsKey),
    width,
  );
}
