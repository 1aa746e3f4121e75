import type { MeasuredIncident, Session } from '../../types';
import { ClipsCard } from './ClipsCard';

export const RecordingCard = ({ incident }: { incident: MeasuredIncident; session: Session }) => (
  <ClipsCard incidents={[incident]} />
);
