import { StyleSheet } from 'react-native';
import { LevelBar } from '../../components/charts';
import { Fill, Row, SteadyDigits, Tag, type TagProps, Text } from '../../components/ui';
import { UNITS, type Zone, zoneOf } from '../../domain/metering/level';
import { dbAboveQuiet } from '../../domain/metering/roomFit';
import { formatDb, formatDuration, formatLevel } from '../../domain/text/format';
import { useStore } from '../../hooks';
import { isBlocked, type LiveState } from '../../store/live';
import { useMeterRules } from './useMeterRules';

const STATUS: Record<Zone | 'off' | 'blocked' | 'overloaded', TagProps> = {
  off: { label: 'Not listening', icon: 'microphone-slash', color: 'muted' },
  blocked: { label: 'Microphone blocked', icon: 'microphone-slash', color: 'nearText' },
  calm: { label: 'Below threshold', icon: 'circle-check', color: 'accent' },
  near: { label: 'Near threshold', icon: 'circle-exclamation', color: 'nearText' },
  over: { label: 'Above threshold', icon: 'triangle-exclamation', color: 'over' },
  overloaded: { label: 'At least this loud', icon: 'triangle-exclamation', color: 'over' },
};

function statusOf(live: LiveState, thresholdDb: number): TagProps {
  const { read, figures, heardMs, loggingSinceMs } = live;
  if (!read || isBlocked(live)) {
    return STATUS[read ? 'blocked' : 'off'];
  }
  const zone = read.clipped ? 'overloaded' : zoneOf(read.db, thresholdDb);
  if (loggingSinceMs !== null) {
    const label = `${STATUS[zone].label} · logging for ${formatDuration(heardMs - loggingSinceMs)}`;
    return { ...STATUS[zone], label, icon: 'circle-dot' };
  }
  const aboveDb = zone === 'calm' && dbAboveQuiet(read.db, figures.backgroundDb);
  return aboveDb
    ? { label: `${aboveDb} dB above the background`, icon: 'wave-square', color: 'nearText' }
    : STATUS[zone];
}

export function Readout() {
  const { thresholdDb, weighting } = useMeterRules();
  const live = useStore('live', state => state);
  const db = live.read && !isBlocked(live) ? live.read.db : null;
  const digits = db === null ? '–' : formatDb(db);

  return (
    <>
      <Tag large {...statusOf(live, thresholdDb)} />
      <Row
        accessible
        role="img"
        aria-label={db === null ? 'No level' : `Level ${formatLevel(db, weighting)}`}
        style={styles.reading}
      >
        <Fill />
        <SteadyDigits
          text={digits}
          fontSize={digits.length > 4 ? 58 : 68}
          color={db === null ? 'muted' : 'text'}
        />
        <Text size="lead" color="muted" allowFontScaling={false} style={styles.unit}>
          {UNITS[weighting]}
        </Text>
      </Row>
      <LevelBar db={db} thresholdDb={thresholdDb} />
    </>
  );
}

const styles = StyleSheet.create({
  reading: { alignSelf: 'stretch', height: 90 },
  unit: { flex: 1, minWidth: 48, marginTop: 36 },
});
