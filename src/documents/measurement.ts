import { runsOf } from '../domain/lists/grouping';
import { periodOf } from '../domain/sessions/timeline';
import { formatClockSeconds } from '../domain/text/format';
import { shownEndOf } from '../domain/time/periods';
import type { QuietWindow, Session, Timestamp } from '../types';
import { fill } from './language/fill';
import type { Locale } from './language/locale';
import { quietHoursText } from './language/quietHoursText';
import { type Block, heading, keptWithNext, paragraph, space } from './paper/blocks';
import type { Sheet } from './paper/sheet';
import { FONTS } from './paper/styles';
import { table } from './paper/table';

/** The reference-only disclaimer, with every calibration offset used. */
export function disclaimerOf(sessions: Session[], { words, difference, list, plural }: Locale) {
  const offsets = Array.from(
    new Set(sessions.map(session => session.calibrationOffsetDb)),
    difference,
  );
  const used = plural(words.settings.offsets, offsets.length, { offsets: list(offsets) });
  return `${words.settings.disclaimer} ${used}`;
}

const settingsKey = (session: Session) =>
  [
    session.thresholdDb,
    session.minDurationSec,
    session.repeatedBursts,
    session.micCorrectionDb,
    session.calibrationOffsetDb,
  ].join();

/** One row for each run of sessions with the same settings. */
function settingsTable(sessions: Session[], { locale, width }: Sheet) {
  const { settings: words } = locale.words;
  const moment = (at: Timestamp) => `${locale.tableDate(at)} ${formatClockSeconds(at)}`;
  const exactly = (db: number) => locale.withDecimalMark(`${db > 0 ? '+' : ''}${db} dB`);
  return table(
    [
      {
        heading: words.period,
        relativeWidth: 96,
        cell: ({ first, last }) => [
          `${moment(first.startedAt)}\n${moment(shownEndOf(periodOf(last)))}`,
          last.endedAt ? '' : words.stillRecording,
        ],
      },
      { heading: words.sessions, relativeWidth: 52, cell: run => String(run.items.length) },
      {
        heading: words.threshold,
        relativeWidth: 52,
        cell: ({ first }) => locale.level(first.thresholdDb, first.weighting),
      },
      {
        heading: words.minDuration,
        relativeWidth: 72,
        cell: ({ first }) => [
          `${first.minDurationSec} s`,
          first.repeatedBursts ? words.orBursts : '',
        ],
      },
      {
        heading: words.weighting,
        relativeWidth: 52,
        cell: run => words.weightings[run.first.weighting],
      },
      {
        heading: words.correction,
        relativeWidth: 56,
        cell: run => exactly(run.first.micCorrectionDb),
      },
      {
        heading: words.offset,
        relativeWidth: 60,
        cell: run => locale.difference(run.first.calibrationOffsetDb),
      },
    ],
    runsOf(sessions, settingsKey),
    width,
  );
}

/** What every letter and report says about how its figures came about. */
export function measurementBlocks(
  sessions: Session[],
  quietHours: QuietWindow[],
  sheet: Sheet,
): Block[] {
  const { locale, width } = sheet;
  const { settings: words } = locale.words;
  const hours = fill(words.quietHours, { hours: quietHoursText(quietHours, locale) });
  return [
    heading(words.heading),
    keptWithNext(settingsTable(sessions, sheet)),
    space(6),
    paragraph(`${hours}\n${disclaimerOf(sessions, locale)}`, FONTS.cell, width),
  ];
}
