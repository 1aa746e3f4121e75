import { UNITS } from '../../domain/metering/level';
import { formatClock, formatDb, formatDuration, formatLevel } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import type { MeasuredIncident } from '../../types';
import { Caption, Fill, Icon, Row, Tag, Text, Tick, Tile } from '../ui';
import { describeBursts, describeType } from './wording';

interface Props {
  incident: MeasuredIncident;
  /** Set only while the list is selecting. */
  selected?: boolean;
  onPress(): void;
}

export function IncidentRow({ incident, selected, onPress }: Props) {
  const { startedAt, peakDb, weighting, inQuietHours } = incident;
  const markedByHand = incident.origin === 'markedByHand';
  const kindAndLength = `${describeType(incident.noiseType)} · ${formatDuration(lengthOf(incident))}`;
  const bursts = describeBursts(incident);
  const isLocated = incident.lat !== null;
  const isSelecting = selected !== undefined;
  const spoken = [
    `Incident at ${formatClock(startedAt)}`,
    `peak ${formatLevel(peakDb, weighting)}`,
    kindAndLength,
    bursts,
    inQuietHours && 'in quiet hours',
    markedByHand && 'marked by hand',
    isLocated ? 'with location' : 'no location',
  ];

  return (
    <Tile
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={spoken.filter(Boolean).join(', ')}
      stripe={isSelecting ? undefined : markedByHand ? 'near' : 'over'}
      onPress={onPress}
    >
      {isSelecting && <Tick checked={selected} />}
      <Fill>
        <Row wrap>
          <Text size="lead" weight="semibold">
            {formatClock(startedAt)}
          </Text>
          {inQuietHours && <Tag label="Quiet hours" icon="moon" color="quietHours" />}
        </Row>
        <Row>
          <Caption>{kindAndLength}</Caption>
          {isLocated && <Icon name="location-dot" size={11} color="muted" />}
          {incident.note !== '' && <Icon name="pen" size={10} color="muted" />}
        </Row>
        {bursts && <Caption>{bursts}</Caption>}
        {markedByHand && <Caption color="nearText">Marked by hand</Caption>}
      </Fill>
      <Text size="lead" weight="semibold">
        {formatDb(peakDb)} <Caption>{UNITS[weighting]}</Caption>
      </Text>
    </Tile>
  );
}
