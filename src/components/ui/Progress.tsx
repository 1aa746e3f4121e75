import { View } from 'react-native';
import { SPACE, themedStyles } from '../../theme';
import { Caption } from './Text';

export function Progress({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.block}
    >
      <Caption>{label}</Caption>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  block: { gap: SPACE.xs },
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: palette.outline },
  done: { flex: 1, backgroundColor: palette.accent },
}));
