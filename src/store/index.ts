import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Profile, Settings } from '../types';
import { createJobStore } from './job';
import { createLiveStore } from './live';
import { createMonitoringStore } from './monitoring';
import { createPlaybackStore } from './playback';
import { createShellStore } from './shell';

export const createStores = (settings: Settings, profile: Profile, revision: StoreApi<number>) => ({
  settings: createStore(() => settings),
  profile: createStore(() => profile),
  live: createLiveStore(),
  monitoring: createMonitoringStore(),
  shell: createShellStore(),
  playback: createPlaybackStore(),
  job: createJobStore(),
  /** The database raises it when records change, so that screens read them again. */
  revision,
});

export type Stores = ReturnType<typeof createStores>;
