import { useEffect, useState } from 'react';
import { Caption, Card, showToast } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
import { WAV_HEADER_BYTES } from '../../domain/audio/wav';
import { countOf, formatBytes } from '../../domain/text/format';
import { useJobProgress, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { JobProgress } from '../storage/JobProgress';
import { useJobAttempt } from '../storage/useJobAttempt';

interface Props {
  session: CountedSession;
  hasAudio: boolean;
  waitsForReview: boolean;
}

function whatGoes({ incidentCount, setAsideCount }: CountedSession, waitsForReview: boolean) {
  const clipCount = incidentCount + setAsideCount;
  const unreviewed = waitsForReview
    ? 'This session has not been reviewed. Its other sounds go too, and can then be neither heard nor logged. '
    : '';
  const setAside = setAsideCount > 0 ? `, ${setAsideCount} of them set aside` : '';
  return clipCount > 0
    ? `${unreviewed}The graph is kept, with the clips of ${countOf(clipCount, 'incident')}${setAside}. The rest of the audio is deleted for good.`
    : `${unreviewed}It has no incidents, so all of its audio is deleted for good. The graph is kept.`;
}

export function AudioCard({ session, hasAudio, waitsForReview }: Props) {
  const { id, audioBytes, clipsOnly } = session;
  const { playback, sessionAudio } = useRuntime();
  const attemptJob = useJobAttempt();
  const [ask, dialog] = useConfirm();
  const progress = useJobProgress('keepClips', id);
  const [spareBytes, setSpareBytes] = useState(0);

  useEffect(() => setSpareBytes(sessionAudio.spareBytesOf(session)), [sessionAudio, session]);

  async function keepOnlyClips() {
    playback.pause();
    const result = await sessionAudio.keepOnlyClips(id);
    if (result) {
      showToast('done', `${formatBytes(result.freedBytes)} freed`);
    }
  }

  const action = {
    label: clipsOnly ? 'Free the rest' : 'Keep only the clips',
    disabled: progress !== null,
    onPress: () =>
      ask({
        title: `Free ${formatBytes(spareBytes)}${waitsForReview ? ' without a review' : ''}?`,
        body: whatGoes(session, waitsForReview),
        confirmLabel: 'Free the space',
        onConfirm: () => attemptJob('Could not free the space', keepOnlyClips),
      }),
  };

  function describe() {
    if (!hasAudio) {
      return 'The audio file is missing from this phone. The graph, times and levels are kept.';
    }
    if (audioBytes <= WAV_HEADER_BYTES) {
      return 'No audio is kept.';
    }
    const kept = clipsOnly ? 'Only the clips are kept. They take' : 'All of it is kept, and takes';
    const spare =
      spareBytes > 0 ? ` You can free ${formatBytes(spareBytes)} that no incident uses.` : '';
    return `${kept} ${formatBytes(audioBytes)}.${spare}`;
  }

  return (
    <Card title="Audio" action={hasAudio && spareBytes > 0 ? action : undefined}>
      {progress === null ? (
        <Caption>{describe()}</Caption>
      ) : (
        <JobProgress label="Copying the clips" fraction={progress} />
      )}
      {dialog}
    </Card>
  );
}
