import { describeBursts } from '../../components/incidents';
import { Card, Facts } from '../../components/ui';
import { quietMsOf } from '../../domain/hours/quietHours';
import {
  formatClockSeconds,
  formatDate,
  formatDuration,
  formatOffset,
  formatThreshold,
} from '../../domain/text/format';
import { shownEndOf } from '../../domain/time/periods';
import { useStore } from '../../hooks';
import type { Incident } from '../../types';
import { useAppNavigation } from '../routes';
import type { IncidentProps } from './props';

function describeLocation({ lat, lon, accuracyM }: Incident) {
  if (lat === null || lon === null) {
    return 'no location';
  }
  const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)}\u00a0m)`;
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}${accuracy}`;
}

export function IncidentFacts({ incident, session }: IncidentProps) {
  const navigation = useAppNavigation();
  const quietHours = useStore('settings', settings => settings.quietHours);
  const quietMs = quietMsOf(incident, quietHours);

  return (
    <Card
      title="Details"
      action={{
        label: 'Open session',
        onPress: () => navigation.popTo('Session', { id: session.id }),
      }}
    >
      <Facts
        facts={{
          Date: formatDate(incident.startedAt),
          'Start – end': `${formatClockSeconds(incident.startedAt)} – ${formatClockSeconds(shownEndOf(incident))}`,
          Logged: incident.origin === 'markedByHand' && 'Marked by hand',
          Pattern: describeBursts(incident) ?? (incident.origin === 'threshold' && 'Continuous'),
          'In quiet hours': quietMs > 0 ? formatDuration(quietMs) : 'No',
          Location: describeLocation(incident),
          Threshold: formatThreshold(session),
          'Calibration offset': formatOffset(session.calibrationOffsetDb),
        }}
      />
    </Card>
  );
}
