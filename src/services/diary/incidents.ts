import { tidyText } from '../../domain/text/typedText';
import { stamp } from '../../domain/time/timestamps';
import type { Incident, NoiseType } from '../../types';
import type { Core } from '../core';

export function createIncidents({ device, database, stores }: Core) {
  function annotate(
    ids: string[],
    changes: Partial<Pick<Incident, 'note' | 'noiseType' | 'namedBy'>>,
  ) {
    const updatedAt = stamp(device.clock);
    database.transaction(() =>
      ids.forEach(id => database.incidents.update(id, { ...changes, updatedAt })),
    );
  }

  /** With its row gone, the rest of that noise would be logged nowhere. */
  function isBeingLogged(id: string) {
    const { loggingSinceMs } = stores.live.getState();
    const incident = loggingSinceMs !== null && database.incidents.find(id);
    return (
      incident &&
      incident.startMs === loggingSinceMs &&
      incident.sessionId === stores.monitoring.getState().session?.id
    );
  }

  return {
    setNote: (id: string, typed: string) => annotate([id], { note: tidyText(typed) }),

    setType: (ids: string[], noiseType: NoiseType) =>
      annotate(ids, { noiseType, namedBy: 'resident' }),

    /** The session's audio stays. */
    remove(ids: string[]) {
      if (ids.some(isBeingLogged)) {
        throw new Error('The latest incident is still being logged. Try again when it has ended.');
      }
      database.incidents.remove(ids);
    },
  };
}
