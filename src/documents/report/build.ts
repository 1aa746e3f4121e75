import { spanInRange } from '../../domain/diary/coverage';
import { figuresOf } from '../../domain/diary/figures';
import { buildingDaysOf } from '../../domain/hours/buildingDays';
import { periodOf } from '../../domain/sessions/timeline';
import { runAtOnce } from '../../domain/work/steps';
import type { Evidence, ReportEvidence } from '../../types';
import { buildingDays } from '../diary/buildingDays';
import { diaryTable } from '../diary/diaryTable';
import { cutNoticeOf, diaryEntriesOf } from '../diary/entries';
import { documentNameOf } from '../fileName';
import { localeOf } from '../language/locale';
import { sessionsUsed } from '../measurement';
import { type Block, introduction, unbrokenUpTo } from '../paper/blocks';
import { printJobOf, sheetOf } from '../paper/sheet';
import { declaration } from './declaration';
import { history } from './history';
import { incidentLog } from './incidentLog';
import { method } from './method';
import { overview } from './overview';
import { recordingList } from './recordingList';

const MARGINS = { top: 42, left: 45, right: 39 };
/** About 70 pages with the log. More would go unread, and can outlast a phone's printer. */
const MAX_DIARY_ENTRIES = 1000;

/** Written entries alone claim no measurement, and a session outside the range made none here. */
function sessionsOfReport(evidence: Evidence) {
  const used = new Set(sessionsUsed(evidence));
  return evidence.sessions.filter(
    session =>
      used.has(session) || (used.size > 0 && spanInRange(periodOf(session), evidence.range)),
  );
}

/** Builds the report a part at a time, and yields the fraction that is done after each. */
export function* reportSteps(gathered: ReportEvidence) {
  const evidence = { ...gathered, sessions: sessionsOfReport(gathered) };
  const { disturbances, profile, range, recordings } = evidence;
  const locale = localeOf(profile);
  const { words } = locale;
  const sheet = sheetOf(locale, MARGINS);
  const figures = figuresOf(evidence);
  const withRecording = recordings.map(({ diaryNumber }) => disturbances[diaryNumber - 1]);
  const entries = diaryEntriesOf(disturbances, figures, MAX_DIARY_ENTRIES, withRecording);
  const workDays = buildingDaysOf(evidence);

  const parts: (() => Block[])[] = [
    () => overview(evidence, figures, workDays, sheet),
    () => [
      ...introduction(words.diary.heading, cutNoticeOf(entries, figures, locale), sheet.width),
      diaryTable(entries, evidence, sheet, recordings),
    ],
    () => buildingDays(workDays, evidence, sheet),
    () => history(evidence, sheet),
    () => incidentLog(entries, evidence, sheet),
    () => recordingList(evidence, sheet),
    () => [...method(evidence, figures, sheet), ...declaration(evidence, sheet)],
  ];
  const blocks: Block[] = [];
  for (const [index, part] of parts.entries()) {
    yield (index + 1) / (parts.length + 1);
    blocks.push(...unbrokenUpTo(sheet.height / 2, part()));
  }
  return {
    fileName: documentNameOf('report', range, 'pdf'),
    job: printJobOf(sheet, `${words.report.title} · ${locale.period(range)}`, [blocks]),
  };
}

export const buildReport = (evidence: ReportEvidence) => runAtOnce(reportSteps(evidence));
