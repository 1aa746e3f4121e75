import { View } from 'react-native';
import { Button, ButtonRow, Caption, showToast, Text } from '../../components/ui';
import { MIN_STRETCH_MS } from '../../domain/audio/stretch';
import { exactSpanText } from '../../domain/diary/timeText';
import { periodInSession } from '../../domain/sessions/timeline';
import { formatClockSeconds, formatDuration } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import { useJobProgress, useRuntime } from '../../hooks';
import type { Session, Span } from '../../types';
import { useAppNavigation } from '../routes';
import { JobProgress } from '../storage/JobProgress';
import { useJobAttempt } from '../storage/useJobAttempt';

interface Props {
  session: Session;
  /** From the mark to the playhead. Null until there is a mark. */
  stretch: Span | null;
  onMark(): void;
  onClear(): void;
}

export function StretchControls({ session, stretch, onMark, onClear }: Props) {
  const { playback, sessionAudio } = useRuntime();
  const navigation = useAppNavigation();
  const attemptJob = useJobAttempt();
  const progress = useJobProgress('logStretch', session.id);

  if (progress !== null) {
    return <JobProgress label="Measuring the stretch" fraction={progress} />;
  }
  if (!stretch) {
    return <Button label="Log from here" icon="flag" kind="outlined" small onPress={onMark} />;
  }

  async function log(span: Span) {
    playback.pause();
    const id = await sessionAudio.logStretch(session.id, span);
    if (id) {
      onClear();
      showToast('done', 'Incident logged');
      if (navigation.isFocused()) {
        navigation.push('Incident', { id });
      }
    }
  }

  const period = periodInSession(session, stretch);
  const hasEnd = lengthOf(stretch) >= MIN_STRETCH_MS;
  return (
    <>
      <View>
        <Text weight="medium" color="accent">
          {hasEnd
            ? `${exactSpanText(period)} · ${formatDuration(lengthOf(stretch))}`
            : `From ${formatClockSeconds(period.startedAt)}`}
        </Text>
        <Caption>Play on, or move to where the noise ends.</Caption>
      </View>
      <ButtonRow>
        <Button label="Cancel" kind="outlined" small onPress={onClear} />
        <Button
          label="Log until here"
          small
          disabled={!hasEnd}
          onPress={() => attemptJob('Could not log the stretch', () => log(stretch))}
        />
      </ButtonRow>
    </>
  );
}
