import { changedAccount } from '../../domain/diary/account';
import { tidyText } from '../../domain/text/typedText';
import { stamp } from '../../domain/time/timestamps';
import type { AccountChange, Incident, NoiseType } from '../../types';
import type { Core } from '../core';

/** What the resident does to incidents. */
export function createIncidents({ device, database, stores }: Core) {
  const change = (ids: string[], changes: Partial<Incident>) =>
    database.incidents.updateAll(ids, { ...changes, updatedAt: stamp(device.clock) });

  /** With its row gone, the rest of that noise would be logged nowhere. */
  function isOneBeingLogged(ids: string[]) {
    const { loggingSinceMs } = stores.live.getState();
    const { session } = stores.monitoring.getState();
    return (
      session &&
      loggingSinceMs !== null &&
      database.incidents
        .all({ sessionId: session.id, pickedIds: ids, setAside: 'too' })
        .some(({ startMs }) => startMs === loggingSinceMs)
    );
  }

  return {
    setNote: (id: string, typed: string) => change([id], { note: tidyText(typed) }),

    setType: (ids: string[], noiseType: NoiseType) =>
      change(ids, { noiseType, namedBy: 'resident' }),

    setAccount: (ids: string[], accountChange: AccountChange) =>
      database.transaction(() =>
        database.incidents
          .accounts(ids)
          .forEach(alike => change(alike.ids, changedAccount(alike, accountChange))),
      ),

    setAside: (ids: string[]) => change(ids, { setAside: true, judgedBy: 'resident' }),

    bringBack: (ids: string[]) => change(ids, { setAside: false, judgedBy: 'resident' }),

    /** The session's audio stays. */
    remove(ids: string[]) {
      if (isOneBeingLogged(ids)) {
        throw new Error('The latest incident is still being logged. Try again when it has ended.');
      }
      database.incidents.remove(ids);
    },
  };
}
