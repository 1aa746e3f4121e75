import { useId, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';
import { createPlot, type LevelScale, levelScaleOf } from '../../domain/charts/plot';
import { NEAR_THRESHOLD_DB } from '../../domain/metering/level';
import { FONTS, SPACE, TEXT_SIZES, usePalette } from '../../theme';
import type { LevelSample, Span } from '../../types';
import { Caption, Row } from '../ui';

const AXIS_WIDTH = 28;
const TOP = 8;
const QUIET_STRIP = 4;
const ROUND_LEVELS = [10, 40, 70, 100];

interface Props {
  label: string;
  samples: LevelSample[];
  time: Span;
  timeLabels: string[];
  thresholdDb: number;
  incidents: Span[];
  quietHours?: Span[];
  playheadMs?: number;
  height?: number;
}

/** The threshold, and the round levels whose labels keep clear of its own. */
function rulesOf({ minDb, maxDb }: LevelScale, thresholdDb: number) {
  const labelDb = (maxDb - minDb) / 7;
  const fits = (db: number) =>
    db >= minDb + labelDb / 2 && db <= maxDb && Math.abs(db - thresholdDb) >= labelDb;
  return [thresholdDb, ...ROUND_LEVELS.filter(fits)];
}

function Drawing({
  samples,
  time,
  thresholdDb,
  incidents,
  quietHours = [],
  playheadMs,
  width,
  height,
}: Props & { width: number; height: number }) {
  const palette = usePalette();
  const gradientId = `zones${useId().replace(/\W/g, '')}`;
  const scale = useMemo(() => levelScaleOf(samples, [thresholdDb]), [samples, thresholdDb]);
  const plot = useMemo(
    () =>
      createPlot(
        { left: AXIS_WIDTH, top: TOP, width: width - AXIS_WIDTH - 4, height: height - TOP },
        time,
        scale,
      ),
    [width, height, time, scale],
  );
  const { line, area } = useMemo(() => plot.trace(samples), [plot, samples]);
  const overEnds = plot.y(thresholdDb) / height;
  const nearEnds = plot.y(thresholdDb - NEAR_THRESHOLD_DB) / height;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={height}
        >
          <Stop offset={overEnds} stopColor={palette.over} />
          <Stop offset={overEnds + 0.001} stopColor={palette.near} />
          <Stop offset={nearEnds} stopColor={palette.near} />
          <Stop offset={nearEnds + 0.001} stopColor={palette.accent} />
        </LinearGradient>
      </Defs>
      {incidents.map(span => (
        <Rect
          key={span.startMs}
          {...plot.band(span, 2)}
          y={TOP}
          height={height - TOP}
          fill={palette.over}
          opacity={0.14}
        />
      ))}
      {quietHours.map(span => (
        <Rect
          key={span.startMs}
          {...plot.band(span)}
          y={0}
          height={QUIET_STRIP}
          rx={2}
          fill={palette.quietHours}
        />
      ))}
      <Path d={area} fill={`url(#${gradientId})`} opacity={0.18} />
      {rulesOf(scale, thresholdDb).map(db => {
        const isThreshold = db === thresholdDb;
        const color = isThreshold ? palette.text : palette.muted;
        return (
          <G key={db}>
            <Line
              x1={AXIS_WIDTH}
              x2={width - 4}
              y1={plot.y(db)}
              y2={plot.y(db)}
              stroke={color}
              strokeDasharray="4 3"
              opacity={isThreshold ? 0.7 : 0.25}
            />
            <Text
              x={0}
              y={plot.y(db) + 4}
              fill={color}
              fontSize={TEXT_SIZES.caption.fontSize}
              fontFamily={isThreshold ? FONTS.semibold : FONTS.regular}
            >
              {db}
            </Text>
          </G>
        );
      })}
      <Path
        d={line}
        fill="none"
        stroke={`url(#${gradientId})`}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
      {playheadMs !== undefined && (
        <G fill={palette.text}>
          <Rect x={plot.x(playheadMs) - 1} y={TOP} width={2} height={height - TOP} />
          <Circle cx={plot.x(playheadMs)} cy={TOP} r={4} />
        </G>
      )}
    </Svg>
  );
}

export function LevelGraph({ height = 112, ...props }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={{ height }}>
        {width > 0 && <Drawing {...props} width={width} height={height} />}
      </View>
      <Row spread style={styles.times}>
        {props.timeLabels.map((text, index) => (
          <Caption key={index}>{text}</Caption>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { marginLeft: AXIS_WIDTH, marginTop: SPACE.xs },
});
