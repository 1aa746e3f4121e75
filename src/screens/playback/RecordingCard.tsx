import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { attempt, Caption, Card, Icon, Progress, Text, Tile } from '../../components/ui';
import { clipInFile, MAX_SHARED_CLIP_MS } from '../../domain/audio/clips';
import { lengthOf } from '../../domain/time/spans';
import { useIsMonitoring, useJobProgress, useRuntime } from '../../hooks';
import type { IncidentProps } from '../incidents/props';
import { SPEECH_WARNING } from '../settings/texts';
import { ClipGraph } from './ClipGraph';
import { ClipPlayer } from './ClipPlayer';

export function RecordingCard({ incident, session }: IncidentProps) {
  const { device, playback, sessionAudio } = useRuntime();
  const isMonitoring = useIsMonitoring();
  const progress = useJobProgress('shareClip');
  const [hasFile, setHasFile] = useState(true);
  const clipMs = lengthOf(clipInFile(incident));
  const hasAudio = hasFile && clipMs > 0;

  useFocusEffect(useCallback(() => playback.reset, [playback]));
  useEffect(() => {
    device.files.size(session.audioUri).then(size => setHasFile(size !== null));
  }, [device, session.audioUri]);

  const share = {
    label: 'Share clip',
    disabled: progress !== null,
    onPress: () =>
      attempt('Could not share the clip', () => sessionAudio.shareClip(incident, session)),
  };

  return (
    <Card title="Recording" action={hasAudio ? share : undefined}>
      <ClipGraph incident={incident} session={session} />
      {hasAudio && !isMonitoring ? (
        <ClipPlayer incident={incident} session={session} />
      ) : (
        <Tile>
          <Icon name="volume-xmark" color="muted" />
          <Text size="caption">
            {hasAudio
              ? 'Clips do not play while monitoring, because the microphone would log them.'
              : 'The audio for this incident is missing. Its times and levels are kept.'}
          </Text>
        </Tile>
      )}
      {progress !== null && <Progress label="Preparing the clip" fraction={progress} />}
      {hasAudio && (
        <Caption>
          {clipMs > MAX_SHARED_CLIP_MS && 'Share clip takes the five minutes around the peak. '}
          {SPEECH_WARNING.text}
        </Caption>
      )}
    </Card>
  );
}
