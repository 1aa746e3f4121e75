import { disturbancesOf } from '../../domain/diary/disturbances';
import { stamp } from '../../domain/time/timestamps';
import type { Evidence, Selection } from '../../types';
import { caseFactsOf } from '../case/caseFacts';
import type { Core } from '../core';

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
});

export type EvidenceService = ReturnType<typeof createEvidence>;
