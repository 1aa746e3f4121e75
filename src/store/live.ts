import { createStore } from 'zustand/vanilla';
import { READ_MS } from '../domain/audio/pcm';
import { NO_FIGURES } from '../domain/metering/levelStats';
import type { Read } from '../domain/metering/reads';
import type { LevelFigures, LevelSample, Span } from '../types';

export const LIVE_GRAPH_MS = 60_000;

interface LiveState {
  /** Null while the microphone is closed. */
  read: { db: number; meteringDbFS: number } | null;
  heardMs: number;
  /** The reads and incidents of the last minute. */
  history: LevelSample[];
  incidents: Span[];
  /** The start of the open incident. */
  loggingSinceMs: number | null;
  /** These change once a second. */
  figures: LevelFigures;
  microphoneBusy: boolean;
}

const CLOSED: LiveState = {
  read: null,
  heardMs: 0,
  history: [],
  incidents: [],
  loggingSinceMs: null,
  figures: NO_FIGURES,
  microphoneBusy: false,
};

export function createLiveStore() {
  const store = createStore(() => CLOSED);

  return {
    ...store,

    clear: () => store.setState(CLOSED),

    addRead: ({ endMs, meteringDbFS }: Read, db: number) =>
      store.setState(({ history }) => ({
        read: { db, meteringDbFS },
        heardMs: endMs,
        history: history.slice(-LIVE_GRAPH_MS / READ_MS).concat({ t: endMs, db }),
      })),

    showIncident: ({ startMs, endMs }: Span) =>
      store.setState(({ incidents }) => ({
        loggingSinceMs: startMs,
        incidents: incidents
          .filter(shown => shown.startMs !== startMs && shown.endMs > endMs - LIVE_GRAPH_MS)
          .concat({ startMs, endMs }),
      })),
  };
}
