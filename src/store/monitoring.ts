import { createStore } from 'zustand/vanilla';
import type { MonitoringPause, Session } from '../types';

interface MonitoringState {
  status: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';
  /** As it was when it started. There is none during a pause. */
  session: Session | null;
  pause: MonitoringPause | null;
  elapsedMs: number;
  incidentCount: number;
}

export const NOT_MONITORING: MonitoringState = {
  status: 'idle',
  session: null,
  pause: null,
  elapsedMs: 0,
  incidentCount: 0,
};

export const createMonitoringStore = () => createStore(() => NOT_MONITORING);

/** From the tap on Start until the last session is saved, pauses included. */
export const isMonitoring = ({ status }: MonitoringState) => status !== 'idle';
