import { BYTES_PER_MS, READ_MS } from '../../domain/audio/pcm';
import { createLevelStats } from '../../domain/metering/levelStats';
import type { Level, Session, Span } from '../../types';
import type { Core } from '../core';

const SILENCE_MS = 10_000;
const ANNOUNCE_MS = 10_000;

/** Stores each second's loudest read, and keeps the session's row up to date with it. */
export function createLevelLog({ database, stores }: Core, session: Session) {
  const stats = createLevelStats();
  let unstored: (Span & { db: number }) | null = null;
  let unstoredSilence: Span | null = null;
  let blockedSinceMs = 0;
  let isSilenced = false;

  return {
    isSilenced: () => isSilenced,
    /** Takes each read along with the detector, which may get it later than `add` does. */
    count: stats.addLevel,
    leaveOutOfBackground: stats.leaveOutOfBackground,

    add(level: Level) {
      const { startMs, db, blocked } = level;
      const endMs = startMs + READ_MS;
      unstored ??= { startMs, endMs, db };
      unstored.endMs = endMs;
      unstored.db = Math.max(unstored.db, db);
      blockedSinceMs = blocked ? blockedSinceMs : endMs;
      isSilenced = endMs - blockedSinceMs >= SILENCE_MS;
      if (isSilenced) {
        unstoredSilence = { startMs: blockedSinceMs, endMs };
      }
    },

    storeFigures: () => database.sessions.update(session.id, stats.figures()),

    store() {
      if (!unstored) {
        return;
      }
      const { startMs, endMs, db } = unstored;
      const figures = stats.figures();
      const commit = endMs % ANNOUNCE_MS === 0 ? database.transaction : database.unannounced;
      commit(() => {
        database.samples.insert(session.id, { t: startMs, db });
        database.sessions.update(session.id, {
          ...figures,
          durationMs: endMs,
          audioBytes: endMs * BYTES_PER_MS,
        });
        if (unstoredSilence) {
          database.sessions.saveSilence(session.id, unstoredSilence);
        }
      });
      if (startMs === 0) {
        // A power cut would otherwise keep the audio and lose its session.
        database.checkpoint();
      }
      unstored = unstoredSilence = null;
      stores.live.setState({ figures });
      stores.monitoring.setState({ elapsedMs: endMs });
    },
  };
}
