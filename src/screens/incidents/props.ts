import type { MeasuredIncident, Session } from '../../types';

export interface IncidentProps {
  incident: MeasuredIncident;
  session: Session;
}
