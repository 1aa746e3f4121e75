import { BYTES_PER_MS, READ_MS } from '../../domain/audio';
import { createLevelStats } from '../../domain/levelStats';
import type { Session } from '../../types';
import type { Core } from '../core';

/** Stores each second's loudest read, and keeps the session's row up to date with it. */
export function createLevelLog({ db, stores }: Core, session: Session) {
  const stats = createLevelStats();
  let heardMs = 0;
  let storedMs = 0;
  let loudestDb = 0;

  return {
    add(levelDb: number, masked: boolean) {
      heardMs += READ_MS;
      loudestDb = Math.max(loudestDb, levelDb);
      if (!masked) {
        stats.add(levelDb);
      }
    },

    store() {
      if (heardMs === storedMs) {
        return;
      }
      const figures = stats.figures();
      db.transaction(() => {
        db.samples.insert(session.id, { t: storedMs, db: loudestDb });
        db.sessions.update(session.id, {
          ...figures,
          durationMs: heardMs,
          audioBytes: heardMs * BYTES_PER_MS,
        });
      });
      storedMs = heardMs;
      loudestDb = 0;
      stores.live.setState({ figures });
      stores.monitoring.setState({ elapsedMs: heardMs });
    },
  };
}
