import { changedAccount } from '../../domain/diary/account';
import { newWrittenIncident } from '../../domain/diary/incidents';
import { type WrittenEntry, writtenEntrySchema } from '../../domain/diary/writtenEntry';
import { tidyText } from '../../domain/text/typedText';
import { stamp } from '../../domain/time/timestamps';
import type { AccountChange, Incident, NoiseType } from '../../types';
import type { Core } from '../core';

/** What the resident does to incidents. */
export function createIncidents({ device, database, stores }: Core) {
  const change = (ids: string[], changes: Partial<Incident>) =>
    database.incidents.updateAll(ids, { ...changes, updatedAt: stamp(device.clock) });

  /** Leaves `updatedAt` alone, or a report would call the entry changed. */
  const judge = (ids: string[], setAside: boolean) =>
    database.incidents.updateAll(ids, { setAside, judgedBy: 'resident' });

  /** An open incident cannot be deleted: the rest of its noise would be logged nowhere. */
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

    setAside: (ids: string[]) => judge(ids, true),

    bringBack: (ids: string[]) => judge(ids, false),

    /** Adds a written entry or, given its id, changes one. */
    saveEntry(entry: WrittenEntry, id = database.newId()) {
      const { error } = writtenEntrySchema(device.clock).safeParse(entry);
      if (error) {
        throw new Error(error.issues[0].message);
      }
      const { quietHours } = stores.settings.getState();
      const blank = newWrittenIncident(entry.period, { id, now: stamp(device.clock), quietHours });
      const written = {
        ...entry.period,
        ...changedAccount(entry.account, { witness: entry.account.witness }),
        inQuietHours: blank.inQuietHours,
        noiseType: entry.noiseType,
        namedBy: 'resident' as const,
        note: tidyText(entry.note),
      };
      if (database.incidents.find(id)) {
        change([id], written);
      } else {
        database.incidents.insert({ ...blank, ...written });
      }
      return id;
    },

    /** The session's audio stays. */
    remove(ids: string[]) {
      if (isOneBeingLogged(ids)) {
        throw new Error('The latest incident is still being logged. Try again when it has ended.');
      }
      database.transaction(() => {
        database.reviews.noteDeletion(ids);
        database.incidents.remove(ids);
      });
    },
  };
}
