import { useState } from 'react';
import { Caption, Icon, Row, Slider, Touchable } from '../../components/ui';
import { clipInFile } from '../../domain/audio/clips';
import { formatTimer } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import { useRuntime, useStore } from '../../hooks';
import { RADIUS, themedStyles } from '../../theme';
import type { IncidentProps } from '../incidents/props';

const SEEK_STEPS = 200;

export function ClipPlayer({ incident, session }: IncidentProps) {
  const styles = useStyles();
  const { playback } = useRuntime();
  const { playing, positionMs, failed } = useStore('playback', state => state);
  const [slidingMs, setSlidingMs] = useState<number | null>(null);
  const clipMs = lengthOf(clipInFile(incident));
  const shownMs = slidingMs ?? positionMs;

  function seek(ms: number) {
    setSlidingMs(null);
    playback.seek(incident, session, Math.round(ms));
  }

  return (
    <>
      <Row>
        <Touchable
          aria-label={playing ? 'Pause' : 'Play'}
          onPress={() => (playing ? playback.pause() : playback.play(incident, session))}
          style={styles.button}
        >
          <Icon name={playing ? 'pause' : 'play'} color="onFill" />
        </Touchable>
        <Caption centered style={styles.time}>
          {formatTimer(shownMs)}
        </Caption>
        <Slider
          label="Position in the clip"
          limits={{ min: 0, max: clipMs, step: clipMs / SEEK_STEPS }}
          value={shownMs}
          valueText={formatTimer(shownMs)}
          onSlide={setSlidingMs}
          onRelease={seek}
        />
        <Caption>{formatTimer(clipMs)}</Caption>
      </Row>
      {failed && (
        <Caption role="alert" color="over">
          The clip could not be played. Try again, or share it to hear it in another app.
        </Caption>
      )}
    </>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { minWidth: 34 },
}));
