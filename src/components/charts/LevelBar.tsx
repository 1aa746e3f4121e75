import { View } from 'react-native';
import { NEAR_THRESHOLD_DB, type Zone, zoneOf } from '../../domain/metering/level';
import { THRESHOLD_LIMITS } from '../../domain/settings/defaults';
import { type ColorRole, SPACE, themedStyles, usePalette } from '../../theme';

const SEGMENT_DB = NEAR_THRESHOLD_DB / 2;
const ZONE_COLORS: Record<Zone, ColorRole> = { calm: 'accent', near: 'near', over: 'over' };

/** Whole pairs of segments, so that the zones change at their edges. */
const segmentsFor = (db: number) => 2 * Math.max(2, Math.round(db / NEAR_THRESHOLD_DB));

export function LevelBar({ db, thresholdDb }: { db: number | null; thresholdDb: number }) {
  const styles = useStyles();
  const palette = usePalette();
  const below = segmentsFor(thresholdDb - THRESHOLD_LIMITS.min);
  const above = segmentsFor(THRESHOLD_LIMITS.max - thresholdDb);
  const edgeDb = (index: number) => thresholdDb + (index - below) * SEGMENT_DB;

  return (
    <View style={styles.segments}>
      {Array.from({ length: below + above }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: palette[ZONE_COLORS[zoneOf(edgeDb(index), thresholdDb)]] },
            (db === null || (index > 0 && db < edgeDb(index))) && styles.unlit,
          ]}
        />
      ))}
      <View style={[styles.marker, { left: `${(100 * below) / (below + above)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  segments: { alignSelf: 'stretch', flexDirection: 'row', height: 28, marginBottom: SPACE.md },
  segment: { flex: 1, marginHorizontal: 2, borderRadius: 4 },
  unlit: { opacity: 0.16 },
  marker: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.text,
  },
}));
