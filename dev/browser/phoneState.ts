import { create } from 'zustand';
import type { Message, OngoingMessage, PermissionKind } from '../../src/types';

export interface PostedMessage extends Message {
  id: string;
  kind: 'alert' | 'notice';
  postedAtMs: number;
}

interface PhoneState {
  ongoing: OngoingMessage | null;
  /** Newest first. */
  messages: PostedMessage[];
  refused: PermissionKind[];
  /** Null reports the real disk. */
  freeBytes: number | null;
  microphone: 'closed' | 'live' | 'testSoundsOnly';
  microphoneFault: 'call' | 'blocked' | 'dropouts' | null;
  playingFile: { name: string; leftMs: number } | null;
  settingsOpen: boolean;
  /** Why this page can no longer save. */
  saveFailure: string | null;
}

export const query = new URLSearchParams(location.search);

/** What a phone's system would hold. The stand-ins and the panel meet here. */
export const usePhone = create<PhoneState>(() => ({
  ongoing: null,
  messages: [],
  refused: query.getAll('refuse') as PermissionKind[],
  freeBytes: null,
  microphone: 'closed',
  microphoneFault: null,
  playingFile: null,
  settingsOpen: false,
  saveFailure: null,
}));

/** Refusals are kept in the address, so that they outlast a reload. */
export function setRefused(kind: PermissionKind, isRefused: boolean) {
  query.delete('refuse', kind);
  if (isRefused) {
    query.append('refuse', kind);
  }
  history.replaceState(null, '', `?${query}`);
  usePhone.setState({ refused: query.getAll('refuse') as PermissionKind[] });
}
