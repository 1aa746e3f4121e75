import { Caption, Icon, Row, SteadyDigits } from '../../components/ui';
import { formatDuration, formatTimer } from '../../domain/text/format';
import { useStore } from '../../hooks';
import { RADIUS, themedStyles } from '../../theme';

export function SessionTimer() {
  const styles = useStyles();
  const elapsedMs = useStore('monitoring', state => (state.session ? state.elapsedMs : null));
  const isPaused = useStore('monitoring', state => state.pause !== null);

  if (isPaused) {
    return (
      <Row style={styles.pill}>
        <Icon name="pause" size={10} color="nearText" />
        <Caption color="text" weight="medium">
          Paused
        </Caption>
      </Row>
    );
  }
  return (
    elapsedMs !== null && (
      <Row
        accessible
        role="timer"
        aria-label={`Monitoring for ${formatDuration(elapsedMs)}`}
        style={styles.pill}
      >
        <Icon name="circle" size={8} color="over" />
        <SteadyDigits text={formatTimer(elapsedMs)} fontSize={12} />
      </Row>
    )
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    columnGap: 6,
    height: 38,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.pill,
  },
}));
