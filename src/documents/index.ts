export { buildCsv, spreadsheetStyleOf } from './csv';
export { MAX_LETTER_ROWS } from './diary/enclosure';
export { fileNameOf as documentNameOf } from './fileName';
export { localeOf } from './language/locale';
export * from './letter';
export { buildReport, reportSteps } from './report/build';
export { graphedSessionsOf, reportBucketMs } from './report/graphedSessions';
export { totalsOf } from './summary';
