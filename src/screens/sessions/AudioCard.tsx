import { attempt, Caption, Card, Progress, showToast } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
import { countOf, formatBytes } from '../../domain/text/format';
import { useJobProgress, useQuery, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';

export function AudioCard({ session }: { session: CountedSession }) {
  const { id, audioBytes, incidentCount } = session;
  const { sessionAudio } = useRuntime();
  const [ask, dialog] = useConfirm();
  const progress = useJobProgress('keepClips');
  const spareBytes = audioBytes - useQuery(() => sessionAudio.bytesOfClips(id), [sessionAudio, id]);

  async function keepOnlyClips() {
    const result = await sessionAudio.keepOnlyClips(id);
    if (result) {
      showToast('done', `${formatBytes(result.freedBytes)} freed`);
    }
  }

  const action = {
    label: session.clipsOnly ? 'Free the rest' : 'Keep only the clips',
    disabled: progress !== null,
    onPress: () =>
      ask({
        title: `Free ${formatBytes(spareBytes)}?`,
        body:
          incidentCount > 0
            ? `The graph and the audio of ${countOf(incidentCount, 'incident')} are kept. The rest of this session’s audio is deleted for good.`
            : 'This session has no incidents, so all of its audio is deleted for good. The graph is kept.',
        confirmLabel: 'Free the space',
        onConfirm: () => attempt('Could not free the space', keepOnlyClips),
      }),
  };

  return (
    <Card title="Audio" action={spareBytes > 0 ? action : undefined}>
      {progress === null ? (
        <Caption>
          {session.clipsOnly ? 'Only the clips are kept. They take' : 'The whole recording takes'}{' '}
          {formatBytes(audioBytes)}.
          {spareBytes > 0 && ` You can free ${formatBytes(spareBytes)} that no incident uses.`}
        </Caption>
      ) : (
        <Progress label="Copying the clips" fraction={progress} />
      )}
      {dialog}
    </Card>
  );
}
