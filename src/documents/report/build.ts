import type { ReportEvidence } from '../../types';
import { fileNameOf } from '../fileName';
import { incidentTable } from '../incidentTable';
import { localeOf } from '../language/locale';
import { heading, together } from '../paper/blocks';
import { printJobOf, sheetOf } from '../paper/sheet';
import { dayCountOf } from './coverage';
import { dailyTotals } from './dailyTotals';
import { graphedSessionsOf } from './graphedSessions';
import { MAX_GRID_DAYS } from './hourGrid';
import { declaration, method } from './method';
import { overview } from './overview';

const MARGINS = { top: 42, left: 45, right: 39 };
const MAX_ROWS = 500;

export function buildReport(gathered: ReportEvidence) {
  // A session with no time in the range measured nothing here, so its settings were not used.
  const evidence = {
    ...gathered,
    sessions: graphedSessionsOf(gathered).map(({ session }) => session),
  };
  const { incidents, profile, range } = evidence;
  const locale = localeOf(profile.country);
  const sheet = sheetOf(locale, MARGINS);
  const { report: words } = locale.words;
  // A grid folded into weekdays no longer shows which days were monitored.
  const needsDailyTotals = incidents.length > MAX_ROWS || dayCountOf(range) > MAX_GRID_DAYS;

  const details = [
    ...(needsDailyTotals ? dailyTotals(evidence, sheet) : []),
    heading(words.log),
    ...incidentTable(evidence, sheet, {
      maxRows: MAX_ROWS,
      cutNotice: words.longest,
      withLocationAndNote: true,
    }),
    ...together([...method(evidence, sheet), ...declaration(evidence, sheet)], sheet.height),
  ];
  return {
    fileName: fileNameOf('report', range, 'pdf'),
    job: printJobOf(sheet, `${words.title} · ${locale.period(range)}`, [
      overview(evidence, sheet),
      details,
    ]),
  };
}
