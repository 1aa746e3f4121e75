import { useEffect } from 'react';
import { Icon, showToast, Touchable } from '../../components/ui';
import type { AudioPart } from '../../domain/audio/parts';
import { useIsMonitoring } from '../../hooks';
import { RADIUS, themedStyles, TOUCH_SIZE } from '../../theme';
import { usePlayer } from './usePlayer';
import { NOT_WHILE_MONITORING } from './wording';

interface Props {
  parts: AudioPart[];
  /** Follows "Play" or "Pause" in the spoken label, where a screen has several. */
  name?: string;
  /** Filled even at rest. In a list, only the one that plays is. */
  prominent?: boolean;
  /** For a screen that starts the playing itself. */
  onPlay?(): void;
}

export function PlayButton({ parts, name = '', prominent, onPlay }: Props) {
  const styles = useStyles();
  const isMonitoring = useIsMonitoring();
  const { playing, failed, play, pause } = usePlayer(parts);
  const isFilled = prominent || playing;

  useEffect(() => {
    if (failed) {
      showToast('failed', 'Could not play this', 'Its audio is missing, or the phone is full.');
    }
  }, [failed]);

  function toggle() {
    if (isMonitoring) {
      showToast('failed', 'Stop monitoring first', NOT_WHILE_MONITORING);
    } else if (playing) {
      pause();
    } else {
      (onPlay ?? play)();
    }
  }

  return (
    <Touchable
      aria-label={`${playing ? 'Pause' : 'Play'} ${name}`.trim()}
      onPress={toggle}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={playing ? 'pause' : 'play'} color={isFilled ? 'onFill' : 'accent'} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: palette.primary },
}));
