import type { Session } from '../types';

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
