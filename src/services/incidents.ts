import { stamp } from '../domain/time';
import { tidyText } from '../domain/typedText';
import type { Incident, NoiseType } from '../types';
import type { Core } from './core';

export function createIncidents({ device, db, stores }: Core) {
  function annotate(ids: string[], changes: Partial<Pick<Incident, 'note' | 'noiseType'>>) {
    const updatedAt = stamp(device.clock);
    db.transaction(() => ids.forEach(id => db.incidents.update(id, { ...changes, updatedAt })));
    stores.revision.bump();
  }

  return {
    setNote: (id: string, typed: string) => annotate([id], { note: tidyText(typed) }),

    setType: (ids: string[], noiseType: NoiseType) => annotate(ids, { noiseType }),

    /** The session's audio stays. */
    remove(ids: string[]) {
      db.incidents.remove(ids);
      stores.revision.bump();
    },
  };
}
