import { BYTES_PER_MS, READ_MS } from '../../domain/audio/pcm';
import { createLevelStats } from '../../domain/metering/levelStats';
import type { Session, Span } from '../../types';
import type { Core } from '../core';

const SILENCE_MS = 10_000;
const ANNOUNCE_MS = 10_000;

/** Stores each second's loudest read, and keeps the session's row up to date with it. */
export function createLevelLog({ database, stores }: Core, session: Session) {
  const stats = createLevelStats();
  let heardMs = 0;
  let storedMs = 0;
  let loudestDb = 0;
  let zerosSinceMs = 0;
  let silences: Span[] = [];

  function followSilence(allZeros: boolean) {
    if (!allZeros) {
      zerosSinceMs = heardMs;
    } else if (heardMs - zerosSinceMs >= SILENCE_MS) {
      const earlier = silences.filter(({ startMs }) => startMs < zerosSinceMs);
      silences = [...earlier, { startMs: zerosSinceMs, endMs: heardMs }];
    }
  }

  return {
    wasSilenced: () => silences.length > 0,

    add(levelDb: number, { masked, allZeros }: { masked: boolean; allZeros: boolean }) {
      heardMs += READ_MS;
      loudestDb = Math.max(loudestDb, levelDb);
      followSilence(allZeros);
      // A blocked microphone would otherwise pass for a background of 0 dB.
      if (!masked && !allZeros) {
        stats.add(levelDb);
      }
    },

    store() {
      if (heardMs === storedMs) {
        return;
      }
      const figures = stats.figures();
      const commit = heardMs % ANNOUNCE_MS === 0 ? database.transaction : database.unannounced;
      commit(() => {
        database.samples.insert(session.id, { t: storedMs, db: loudestDb });
        database.sessions.update(session.id, {
          ...figures,
          silences,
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
