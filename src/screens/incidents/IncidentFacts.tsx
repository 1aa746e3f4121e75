import { describeBursts, ORIGINS } from '../../components/incidents';
import { Card, Facts } from '../../components/ui';
import { exactDuration, exactSpanText } from '../../domain/diary/timeText';
import { quietMsOf } from '../../domain/hours/quietHours';
import {
  formatCoordinates,
  formatDate,
  formatOffset,
  formatThreshold,
} from '../../domain/text/format';
import { useQuery, useStore } from '../../hooks';
import type { Incident, MeasuredIncident } from '../../types';
import { useAppNavigation } from '../routes';

function describeLocation({ lat, lon, accuracyM }: Incident) {
  if (lat === null || lon === null) {
    return 'no location';
  }
  const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)}\u00a0m)`;
  return formatCoordinates({ lat, lon }) + accuracy;
}

export function IncidentFacts({ incident }: { incident: MeasuredIncident }) {
  const { sessionId } = incident;
  const navigation = useAppNavigation();
  const session = useQuery(database => database.sessions.find(sessionId), [sessionId]);
  const quietHours = useStore('settings', settings => settings.quietHours);
  const quietMs = quietMsOf(incident, quietHours);

  return (
    <Card
      title="Details"
      action={{
        label: 'Open session',
        onPress: () => navigation.push('Session', { id: sessionId }),
      }}
    >
      <Facts
        facts={{
          Date: formatDate(incident.startedAt),
          'Start – end': exactSpanText(incident),
          Logged: ORIGINS[incident.origin],
          Pattern: describeBursts(incident) ?? (incident.origin === 'threshold' && 'Continuous'),
          'In quiet hours': quietMs > 0 ? exactDuration(quietMs) : 'No',
          Location: describeLocation(incident),
          Threshold: !!session && formatThreshold(session),
          'Calibration offset': !!session && formatOffset(session.calibrationOffsetDb),
        }}
      />
    </Card>
  );
}
