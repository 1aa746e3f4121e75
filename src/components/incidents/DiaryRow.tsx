import { StyleSheet, View } from 'react-native';
import { patternOf } from '../../domain/diary/pattern';
import { UNITS } from '../../domain/metering/level';
import { countOf, formatCount, formatDb, formatPeak } from '../../domain/text/format';
import type { Disturbance } from '../../types';
import { Caption, Fill, Icon, Row, Tag, Text, Tick, Tile } from '../ui';
import { describeAccount } from './accountWording';
import { describeBursts, describeDisturbance, describeTimes, ORIGINS } from './wording';

interface Props {
  /** A whole disturbance, or one of a single incident. */
  row: Disturbance;
  /** How many of its incidents are ticked. Set only while the list is selecting. */
  tickedCount?: number;
  onPress(row: Disturbance): void;
}

export function DiaryRow({ row, tickedCount, onPress }: Props) {
  const { incidents, loudest, clipped, inQuietHours } = row;
  const isFolded = incidents.length > 1;
  const isSelecting = tickedCount !== undefined;
  const checked = !!tickedCount && (tickedCount === incidents.length || 'mixed');
  const isLocated = incidents.some(({ lat }) => lat !== null);
  const counted = patternOf(row).kind === 'onAndOff' && countOf(incidents.length, 'incident');
  const [{ origin }] = incidents;
  const details = [
    !isFolded && describeBursts(incidents[0]),
    // Most incidents are found in review, so only their details say so.
    isFolded ? counted : origin !== 'foundInReview' && ORIGINS[origin],
    checked === 'mixed' && `${formatCount(tickedCount!)} ticked`,
    ...describeAccount(incidents),
  ].filter(Boolean);
  const kind = isFolded ? 'Disturbance' : loudest ? 'Incident' : 'Written entry';
  const [times, description] = [describeTimes(row), describeDisturbance(row)];
  const spoken = [
    `${kind} at ${times}`,
    loudest && `peak ${formatPeak(loudest.peakDb, loudest.weighting, clipped)}`,
    description,
    inQuietHours && 'in quiet hours',
    ...details,
    loudest && (isLocated ? 'with location' : 'no location'),
  ];

  return (
    <Tile
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? checked : undefined}
      aria-label={spoken.filter(Boolean).join(', ')}
      stripe={isSelecting ? undefined : loudest && !loudest.setAside ? 'over' : 'controlOutline'}
      onPress={() => onPress(row)}
    >
      {isSelecting && <Tick checked={checked} />}
      <Fill>
        <Row wrap>
          <Text size="lead" weight="semibold">
            {times}
          </Text>
          {inQuietHours && <Tag label="Quiet hours" icon="moon" color="quietHours" />}
        </Row>
        <Caption color="text">{description}</Caption>
        {details.length > 0 && <Caption numberOfLines={2}>{details.join(' · ')}</Caption>}
      </Fill>
      <View style={styles.end}>
        {clipped && <Caption>at least</Caption>}
        {loudest ? (
          <Text size="lead" weight="semibold">
            {formatDb(loudest.peakDb)} <Caption>{UNITS[loudest.weighting]}</Caption>
          </Text>
        ) : (
          <Icon name="pen" color="muted" />
        )}
        {loudest && (
          <Row>
            {incidents.some(({ note }) => note) && (
              <Icon name="note-sticky" size={11} color="muted" />
            )}
            {isLocated && <Icon name="location-dot" size={11} color="muted" />}
          </Row>
        )}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
