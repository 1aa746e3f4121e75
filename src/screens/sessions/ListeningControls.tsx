import { StyleSheet } from 'react-native';
import { Caption, Fill, IconButton, Row, Text } from '../../components/ui';
import { timeInSession } from '../../domain/sessions/timeline';
import { formatClockSeconds } from '../../domain/text/format';
import { useIsMonitoring } from '../../hooks';
import { SPACE } from '../../theme';
import type { Session } from '../../types';
import { HeadphonesHint } from '../playback/HeadphonesHint';
import { PlayButton } from '../playback/PlayButton';
import { describeGain, NOT_WHILE_MONITORING } from '../playback/wording';
import type { Playhead } from './usePlayhead';

const SKIP_MS = 10_000;

interface Props {
  session: Session;
  playhead: Playhead;
}

export function ListeningControls({ session, playhead }: Props) {
  const { parts, atMs, loudness, play, moveTo } = playhead;
  const isMonitoring = useIsMonitoring();

  return (
    <>
      <Row>
        <PlayButton parts={parts} prominent onPlay={play} />
        {atMs === undefined ? (
          <Fill style={styles.words}>
            <Text weight="medium">Listen anywhere</Text>
            <Caption>Tap the graph, and log what you hear.</Caption>
          </Fill>
        ) : (
          <>
            <Fill style={styles.words}>
              <Text weight="medium">{formatClockSeconds(timeInSession(session, atMs))}</Text>
              {loudness && <Caption>{describeGain(loudness)}</Caption>}
            </Fill>
            <IconButton
              label="Back 10 seconds"
              icon="backward"
              repeats
              onPress={() => moveTo(atMs - SKIP_MS)}
            />
            <IconButton
              label="Forward 10 seconds"
              icon="forward"
              repeats
              onPress={() => moveTo(atMs + SKIP_MS)}
            />
          </>
        )}
      </Row>
      {isMonitoring && <Caption>{NOT_WHILE_MONITORING}</Caption>}
      <HeadphonesHint loudness={loudness} />
    </>
  );
}

const styles = StyleSheet.create({ words: { marginLeft: SPACE.xs } });
