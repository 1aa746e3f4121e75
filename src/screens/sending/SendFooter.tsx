import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../../components/layout';
import { Button, Caption, Progress } from '../../components/ui';
import {
  EMAIL_BYTES,
  type PackChoice,
  type PackContents,
  sizeOfPack,
} from '../../domain/sending/pack';
import { countOf, formatBytes } from '../../domain/text/format';
import { useJobProgress, useRuntime } from '../../hooks';
import { SPACE } from '../../theme';
import { useSentQuestion } from '../case/useSentQuestion';
import { JobProgress } from '../storage/JobProgress';
import { useJobAttempt } from '../storage/useJobAttempt';

export function SendFooter({ contents, choice }: { contents: PackContents; choice: PackChoice }) {
  const { jobs, playback, sending, stores } = useRuntime();
  const attemptJob = useJobAttempt();
  const [askWhetherSent, sentSheet] = useSentQuestion();
  const progress = useJobProgress('sendEvidence');
  const { fileCount, bytes } = useMemo(() => sizeOfPack(contents, choice), [contents, choice]);
  const isForEmail = choice.kind === 'email';

  // Or a share sheet would open over some other screen.
  useEffect(
    () => () => {
      if (stores.job.getState().kind === 'sendEvidence') {
        jobs.cancel();
      }
    },
    [jobs, stores],
  );

  async function send() {
    playback.pause();
    const wasShared = await sending.send(contents, choice);
    if (wasShared && contents.letter && choice.documents.includes('letter')) {
      askWhetherSent(contents.letter.id);
    }
  }

  function whyDisabled() {
    if (fileCount === 0) {
      return 'Tick a document or a recording.';
    }
    return isForEmail && bytes > EMAIL_BYTES && 'Untick some recordings, or choose Everything.';
  }

  return (
    <Footer>
      <View style={styles.status}>
        {progress !== null ? (
          <JobProgress label="Making the files" fraction={progress} />
        ) : isForEmail && contents.candidates.length > 0 ? (
          <Progress
            label={`About ${formatBytes(bytes)} of the ${formatBytes(EMAIL_BYTES)} that fit an email`}
            fraction={Math.min(1, bytes / EMAIL_BYTES)}
          />
        ) : (
          <Caption centered>
            {countOf(fileCount, 'file')}, about {formatBytes(bytes)}
          </Caption>
        )}
      </View>
      <Button
        label={isForEmail ? `Share ${countOf(fileCount, 'file')}` : 'Share one ZIP file'}
        icon="share-nodes"
        busy={progress !== null}
        whyDisabled={whyDisabled()}
        onPress={() => attemptJob('Could not send the evidence', send)}
      />
      {sentSheet}
    </Footer>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
