export { buildCsv, spreadsheetStyleOf } from './csv';
export { documentNameOf } from './fileName';
export { localeOf } from './language/locale';
export * from './letter';
export { buildReport, reportSteps } from './report/build';
export { graphedSessionsOf } from './report/graphedSessions';
