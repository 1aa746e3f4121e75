import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Row, Slider } from '../../components/ui';
import type { AudioPart } from '../../domain/audio/parts';
import { formatTimer } from '../../domain/text/format';
import { usePlayer } from './usePlayer';

const SEEK_STEPS = 200;

export function PositionSlider({ parts }: { parts: AudioPart[] }) {
  const { positionMs, lengthMs, seek } = usePlayer(parts);
  const [slidingMs, setSlidingMs] = useState<number | null>(null);
  const shownMs = slidingMs ?? positionMs;

  function release(ms: number) {
    setSlidingMs(null);
    seek(ms);
  }

  return (
    <Row style={styles.row}>
      <Caption centered style={styles.time}>
        {formatTimer(shownMs)}
      </Caption>
      <Slider
        label="Position in the clip"
        limits={{ min: 0, max: lengthMs, step: lengthMs / SEEK_STEPS }}
        value={shownMs}
        valueText={formatTimer(shownMs)}
        onSlide={setSlidingMs}
        onRelease={release}
      />
      <Caption>{formatTimer(lengthMs)}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -8 }, time: { minWidth: 44 } });
