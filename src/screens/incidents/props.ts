import type { Incident, Session } from '../../types';

export interface IncidentProps {
  incident: Incident;
  session: Session;
}
