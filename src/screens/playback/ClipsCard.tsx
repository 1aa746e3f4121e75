import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Card, Fill, Icon, Row, Text, Tile } from '../../components/ui';
import { clipPartsOf, MAX_SHARED_CLIP_MS } from '../../domain/audio/clips';
import { formatCount, formatTimer } from '../../domain/text/format';
import { totalLength } from '../../domain/time/spans';
import { useIsMonitoring, useJobProgress, useRuntime } from '../../hooks';
import { SPACE } from '../../theme';
import type { MeasuredIncident } from '../../types';
import { SPEECH_WARNING } from '../settings/texts';
import { JobProgress } from '../storage/JobProgress';
import { useJobAttempt } from '../storage/useJobAttempt';
import { ClipGraph } from './ClipGraph';
import { HeadphonesHint } from './HeadphonesHint';
import { PlayButton } from './PlayButton';
import { PositionSlider } from './PositionSlider';
import { useLoudness } from './useLoudness';
import { describeGain, NOT_WHILE_MONITORING } from './wording';

/** The graph, the player and Share clip, for one incident or for a disturbance's, oldest first. */
export function ClipsCard({ incidents }: { incidents: MeasuredIncident[] }) {
  const { sessionAudio } = useRuntime();
  const attemptJob = useJobAttempt();
  const isMonitoring = useIsMonitoring();
  const progress = useJobProgress('shareClip', incidents[0].id);
  const parts = useMemo(() => clipPartsOf(incidents), [incidents]);
  const loudness = useLoudness(parts);
  const lengthMs = totalLength(parts);
  const hasAudio = loudness !== null && lengthMs > 0;
  const isOne = incidents.length === 1;

  const share = {
    label: 'Share clip',
    disabled: progress !== null,
    onPress: () => attemptJob('Could not share the clip', () => sessionAudio.shareClip(incidents)),
  };

  return (
    <Card title="Recording" action={hasAudio ? share : undefined}>
      <ClipGraph incidents={incidents} parts={parts} />
      {hasAudio && !isMonitoring ? (
        <>
          <Row style={styles.player}>
            <PlayButton parts={parts} prominent />
            <Fill>
              <Text weight="medium">
                {isOne ? 'Play the clip' : `Play all ${formatCount(incidents.length)}`}
                {parts.length > 1 && ', pauses left out'}
              </Text>
              <Caption>
                {formatTimer(lengthMs)}
                {loudness && ` · ${describeGain(loudness)}`}
              </Caption>
            </Fill>
          </Row>
          <PositionSlider parts={parts} />
          <HeadphonesHint loudness={loudness} />
        </>
      ) : (
        <Tile>
          <Icon name="volume-xmark" color="muted" />
          <Text size="caption">
            {hasAudio
              ? NOT_WHILE_MONITORING
              : `The audio for this ${isOne ? 'incident' : 'disturbance'} is missing. Its times and levels are kept.`}
          </Text>
        </Tile>
      )}
      {progress !== null && <JobProgress label="Preparing the clip" fraction={progress} />}
      {hasAudio && (
        <Caption>
          {lengthMs > MAX_SHARED_CLIP_MS && 'Share clip takes the five minutes around the peak. '}
          {SPEECH_WARNING.text}
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ player: { columnGap: SPACE.md } });
