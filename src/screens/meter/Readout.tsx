import { View } from 'react-native';
import { LevelBar } from '../../components/charts';
import { Fill, Row, SteadyDigits, Tag, type TagProps, Text } from '../../components/ui';
import { UNITS, type Zone, zoneOf } from '../../domain/metering/level';
import { formatDb, formatDuration, formatLevel } from '../../domain/text/format';
import { useStore } from '../../hooks';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { useMeterRules } from './useMeterRules';

const STATUS: Record<Zone | 'off', TagProps> = {
  off: { label: 'Not listening', icon: 'microphone-slash', color: 'muted' },
  calm: { label: 'Below threshold', icon: 'circle-check', color: 'accent' },
  near: { label: 'Near threshold', icon: 'circle-exclamation', color: 'nearText' },
  over: { label: 'Above threshold', icon: 'triangle-exclamation', color: 'over' },
};

export function Readout() {
  const styles = useStyles();
  const { thresholdDb, weighting } = useMeterRules();
  const db = useStore('live', live => live.read?.db ?? null);
  const logging = useStore('live', ({ loggingSinceMs, heardMs }) =>
    loggingSinceMs === null ? '' : ` · logging for ${formatDuration(heardMs - loggingSinceMs)}`,
  );
  const status = STATUS[db === null ? 'off' : zoneOf(db, thresholdDb)];
  const digits = db === null ? '--.-' : formatDb(db);

  return (
    <View style={styles.panel}>
      <Tag
        large
        {...status}
        icon={logging ? 'circle-dot' : status.icon}
        label={status.label + logging}
      />
      <Row
        accessible
        role="img"
        aria-label={db === null ? 'No level' : `Level ${formatLevel(db, weighting)}`}
        style={styles.reading}
      >
        <Fill />
        <SteadyDigits
          text={digits}
          fontSize={digits.length > 4 ? 64 : 80}
          color={db === null ? 'muted' : 'text'}
        />
        <Text size="lead" color="muted" allowFontScaling={false} style={styles.unit}>
          {UNITS[weighting]}
        </Text>
      </Row>
      <LevelBar db={db} thresholdDb={thresholdDb} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  panel: {
    alignItems: 'center',
    padding: 14,
    paddingTop: SPACE.lg,
    backgroundColor: palette.tile,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  reading: { alignSelf: 'stretch', height: 112 },
  unit: { flex: 1, minWidth: 48, marginTop: 44 },
}));
