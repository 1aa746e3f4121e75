import { createStore } from 'zustand/vanilla';
import type { Message, Notice, NoticeKind, NotificationAction, PermissionKind } from '../types';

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
  /** What has just paused or ended monitoring while the app was open, until it is shown. */
  stoppedBy: NoticeKind | null;
}

export function createShellStore() {
  const store = createStore<ShellState>(() => ({
    inFront: false,
    granted: { microphone: false, notifications: false, location: false },
    notices: [],
    alert: null,
    tapped: null,
    savedSessionId: null,
    stoppedBy: null,
  }));

  return {
    ...store,
    /** Listens for the app coming to the front, and gives the way to stop. */
    onForeground: (listener: () => void) =>
      store.subscribe((now, before) => now.inFront && !before.inFront && listener()),
  };
}
