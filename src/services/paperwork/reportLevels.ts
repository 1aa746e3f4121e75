import { reportBucketMs } from '../../documents';
import type { Evidence, ReportEvidence } from '../../types';
import type { Core } from '../core';

/** The levels that the report's graph draws. */
export function reportLevelsOf({ database }: Core, evidence: Evidence): ReportEvidence['levels'] {
  const bucketMs = reportBucketMs(evidence);
  return Object.fromEntries(
    evidence.sessions.map(({ id, durationMs }) => [
      id,
      database.samples.maxima(id, { startMs: 0, endMs: durationMs }, bucketMs),
    ]),
  );
}
