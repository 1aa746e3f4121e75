import { createStore } from 'zustand/vanilla';
import type {
  ExportKind,
  Message,
  Notice,
  NotificationAction,
  PermissionKind,
  Profile,
  Session,
  Settings,
} from '../types';
import { createLiveStore } from './live';

interface MonitoringState {
  status: 'idle' | 'starting' | 'recording' | 'stopping';
  /** As it was when it started. */
  session: Session | null;
  elapsedMs: number;
  incidentCount: number;
}

export const NOT_MONITORING: MonitoringState = {
  status: 'idle',
  session: null,
  elapsedMs: 0,
  incidentCount: 0,
};

interface ShellState {
  inFront: boolean;
  granted: Record<PermissionKind, boolean>;
  notices: Notice[];
  /** A threshold alert that no notification could carry, until it is shown. */
  alert: Message | null;
  /** A tapped notification, until the navigator has followed it. */
  tapped: Exclude<NotificationAction, 'stop'> | null;
  /** The session that Stop & save has just ended, until the resident has been shown it. */
  savedSessionId: string | null;
}

interface PlaybackState {
  playing: boolean;
  /** From the clip's start. */
  positionMs: number;
  failed: boolean;
}

export type JobKind = ExportKind | 'shareClip' | 'keepClips';

/** `progress` runs from 0 to 1. */
type JobState = { kind: JobKind | null; progress: number };

export function createStores(settings: Settings, profile: Profile) {
  const revision = createStore(() => 0);

  return {
    settings: createStore(() => settings),
    profile: createStore(() => profile),
    live: createLiveStore(),
    monitoring: createStore(() => NOT_MONITORING),
    shell: createStore<ShellState>(() => ({
      inFront: false,
      granted: { microphone: false, notifications: false, location: false },
      notices: [],
      alert: null,
      tapped: null,
      savedSessionId: null,
    })),
    playback: createStore<PlaybackState>(() => ({ playing: false, positionMs: 0, failed: false })),
    job: createStore<JobState>(() => ({ kind: null, progress: 0 })),
    /** Rises when sessions, incidents or exports change, so that screens read them again. */
    revision: { ...revision, bump: () => revision.setState(count => count + 1) },
  };
}

export type Stores = ReturnType<typeof createStores>;
