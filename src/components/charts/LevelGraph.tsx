import { useState } from 'react';
import { type DimensionValue, View } from 'react-native';
import { clamp } from '../../domain/numbers/clamp';
import { lengthOf, overlaps } from '../../domain/time/spans';
import { SPACE, themedStyles } from '../../theme';
import type { Span } from '../../types';
import { Caption, Row } from '../ui';
import { type DrawnLevels, LevelDrawing, PLOT_MARGIN } from './LevelDrawing';
import { Scrubber, type Scrubbing } from './Scrubber';

interface Props extends DrawnLevels {
  label: string;
  timeLabels: string[];
  playheadMs?: number;
  /** A span that the resident is choosing. */
  marked?: Span | null;
  /** With this, the graph moves its playhead. */
  scrubbing?: Scrubbing;
  height?: number;
}

export function LevelGraph({
  label,
  timeLabels,
  playheadMs,
  marked,
  scrubbing,
  height = 112,
  ...levels
}: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { time } = levels;
  const percentAt = (ms: number) => 100 * clamp((ms - time.startMs) / lengthOf(time), 0, 1);
  const leftAt = (ms: number): DimensionValue => `${percentAt(ms)}%`;

  return (
    <View>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <View accessible role="img" aria-label={label} aria-hidden={!!scrubbing} style={{ height }}>
          {width > 0 && <LevelDrawing {...levels} width={width} height={height} />}
        </View>
        <View style={styles.plot}>
          {marked && overlaps(marked, time) && (
            <View
              style={[
                styles.marked,
                { left: leftAt(marked.startMs), right: `${100 - percentAt(marked.endMs)}%` },
              ]}
            />
          )}
          {playheadMs !== undefined && (
            <View style={[styles.playhead, { left: leftAt(playheadMs) }]}>
              <View style={styles.knob} />
            </View>
          )}
          {scrubbing && <Scrubber {...scrubbing} time={time} atMs={playheadMs ?? time.startMs} />}
        </View>
      </View>
      <Row spread aria-hidden style={styles.times}>
        {timeLabels.map((text, index) => (
          <Caption key={index}>{text}</Caption>
        ))}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  plot: { position: 'absolute', bottom: 0, ...PLOT_MARGIN },
  marked: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: palette.accent,
    opacity: 0.25,
  },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    backgroundColor: palette.text,
  },
  knob: { width: 8, height: 8, marginTop: -4, borderRadius: 4, backgroundColor: palette.text },
  times: { marginLeft: PLOT_MARGIN.left, marginTop: SPACE.xs },
}));
