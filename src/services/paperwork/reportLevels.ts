import { graphedSessionsOf } from '../../documents';
import type { EnclosedRecording, Evidence, ReportEvidence } from '../../types';
import type { Core } from '../core';

/** Adds what only the report needs. It reads the levels of three sessions at most. */
export function withLevels(
  { database, device }: Pick<Core, 'database' | 'device'>,
  evidence: Evidence,
  recordings: EnclosedRecording[] = [],
): ReportEvidence {
  const levels = graphedSessionsOf(evidence).map(graphed => {
    const { id } = graphed.session;
    return [id, database.samples.maxima(id, graphed, graphed.bucketMs)];
  });
  const { model: deviceModel, appVersion } = device.info;
  return { ...evidence, levels: Object.fromEntries(levels), recordings, deviceModel, appVersion };
}
