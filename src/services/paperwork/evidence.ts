import { reportBucketMs } from '../../documents';
import { bucketMsFor } from '../../domain/charts/plot';
import { disturbancesOf } from '../../domain/diary/disturbances';
import { stamp } from '../../domain/time/timestamps';
import type { Evidence, ReportEvidence, Selection } from '../../types';
import { caseFactsOf } from '../case/caseFacts';
import type { Core } from '../core';

/** With fewer, one bang would draw a short session among long ones as loud throughout. */
const MIN_SESSION_POINTS = 8;

/** Reading sessions back to back would freeze the screen, and hold up a running session's buffers. */
const letOthersRun = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** Reads what the documents are made from. */
export const createEvidence = ({ device, database, stores }: Core) => ({
  gather(selection: Selection): Evidence {
    const { range, weighting } = selection;
    const incidents = database.incidents.all(selection);
    return {
      ...caseFactsOf({ device, database, stores }),
      range,
      weighting,
      incidents,
      disturbances: disturbancesOf(incidents),
      setAsideCount: database.incidents.count({ range, weighting, setAside: 'only' }),
      incidentsInRange: database.incidents.count({ range }),
      sessions: database.sessions
        .touching(range)
        .filter(session => session.weighting === weighting),
      quietHours: stores.settings.getState().quietHours,
      profile: stores.profile.getState(),
      madeAt: stamp(device.clock),
    };
  },

  async withLevels(
    evidence: Evidence,
    onProgress?: (fraction: number) => void,
  ): Promise<ReportEvidence> {
    const bucketMs = reportBucketMs(evidence);
    const levels: ReportEvidence['levels'] = {};
    for (const [index, { id, durationMs }] of evidence.sessions.entries()) {
      await letOthersRun();
      const ownBucketMs = Math.min(bucketMs, bucketMsFor(durationMs, MIN_SESSION_POINTS));
      levels[id] = database.samples.maxima(id, { startMs: 0, endMs: durationMs }, ownBucketMs);
      onProgress?.((index + 1) / evidence.sessions.length);
    }
    const { model, appVersion } = device.info;
    return { ...evidence, levels, recordings: [], deviceModel: model, appVersion };
  },
});

export type EvidenceService = ReturnType<typeof createEvidence>;
