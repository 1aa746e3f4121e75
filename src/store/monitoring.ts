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
