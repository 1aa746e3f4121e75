import { memo, useId, useMemo } from 'react';
import Svg, {
  ClipPath,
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
import { overlaps } from '../../domain/time/spans';
import { FONTS, TEXT_SIZES, usePalette } from '../../theme';
import type { LevelSample, Span } from '../../types';

/** Around the plot: room for the level labels, the quiet hours' strip and the playhead. */
export const PLOT_MARGIN = { left: 28, top: 8, right: 4 };
const QUIET_STRIP = 4;
const ROUND_LEVELS = [10, 40, 70, 100];

type Peak = Span & { peakDb: number };

export interface DrawnLevels {
  samples: LevelSample[];
  time: Span;
  thresholdDb: number;
  incidents?: Span[];
  /** With these the trace is grey, and in colour only during each and up to its peak. */
  peaks?: Peak[];
  quietHours?: Span[];
  unmonitored?: Span[];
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
  incidents = [],
  peaks,
  quietHours = [],
  unmonitored = [],
  width,
  height,
}: DrawnLevels & { width: number; height: number }) {
  const palette = usePalette();
  const { left, top, right } = PLOT_MARGIN;
  const gradientId = `zones${useId().replace(/\W/g, '')}`;
  const clipId = `${gradientId}peaks`;
  const scale = useMemo(() => levelScaleOf(samples, [thresholdDb]), [samples, thresholdDb]);
  const plot = useMemo(
    () => createPlot({ left, top, width: width - left - right, height: height - top }, time, scale),
    [left, top, right, width, height, time, scale],
  );
  const { line, area } = useMemo(() => plot.trace(samples), [plot, samples]);
  const overEnds = plot.y(thresholdDb) / height;
  const nearEnds = plot.y(thresholdDb - NEAR_THRESHOLD_DB) / height;
  // One path for all, since a night can hold a thousand.
  const bandsOf = <Each extends Span>(spans: Each[], topOf: (span: Each) => number = () => top) =>
    spans
      .filter(span => overlaps(span, time))
      .map(span => ({ ...plot.band(span, 2), y: topOf(span) }))
      .map(band => `M${band.x} ${band.y}h${band.width}V${height}H${band.x}Z`)
      .join('');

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
        {peaks && (
          <ClipPath id={clipId}>
            <Path d={bandsOf(peaks, ({ peakDb }) => plot.y(peakDb))} clipRule="nonzero" />
          </ClipPath>
        )}
      </Defs>
      <Path d={bandsOf(unmonitored)} fill={palette.muted} opacity={0.3} />
      <Path d={bandsOf(incidents)} fill={palette.over} opacity={0.14} />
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
      <Path d={area} fill={peaks ? palette.muted : `url(#${gradientId})`} opacity={0.18} />
      {rulesOf(scale, thresholdDb).map(db => {
        const isThreshold = db === thresholdDb;
        const color = isThreshold ? palette.text : palette.muted;
        return (
          <G key={db}>
            <Line
              x1={left}
              x2={width - right}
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
      {peaks ? (
        <Path
          d={area}
          fill={palette.over}
          stroke={palette.over}
          strokeWidth={2}
          clipPath={`url(#${clipId})`}
          clipRule="nonzero"
        />
      ) : (
        <Path
          d={line}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={1.6}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

/** It is not drawn again as a playhead moves over it. */
export const LevelDrawing = memo(Drawing);
