import { createStore } from 'zustand/vanilla';
import { READ_MS } from '../domain/audio/pcm';
import { NO_FIGURES } from '../domain/metering/levelStats';
import type { Read } from '../domain/metering/reads';
import type { LevelFigures, LevelSample, Span } from '../types';

export const LIVE_GRAPH_MS = 60_000;

export type LiveRead = Omit<Read, 'pcm'> & { db: number };

export interface LiveState {
  /** Null while the microphone is closed. */
  read: LiveRead | null;
  heardMs: number;
  /** For how long the microphone has now been blocked. */
  blockedMs: number;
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
  blockedMs: 0,
  history: [],
  incidents: [],
  loggingSinceMs: null,
  figures: NO_FIGURES,
  microphoneBusy: false,
};

/** A microphone may give a read or two of zeros as it opens. */
export const isBlocked = ({ blockedMs }: LiveState) => blockedMs >= 2000;

export function createLiveStore() {
  const store = createStore(() => CLOSED);

  return {
    ...store,

    clear: () => store.setState(CLOSED),

    addRead: ({ pcm: _audio, ...read }: Read, db: number) =>
      store.setState(({ history, blockedMs }) => ({
        read: { ...read, db },
        heardMs: read.endMs,
        blockedMs: read.blocked ? blockedMs + READ_MS : 0,
        microphoneBusy: false,
        history: history.slice(-LIVE_GRAPH_MS / READ_MS).concat({ t: read.endMs, db }),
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
