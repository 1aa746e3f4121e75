import { showToast } from '../../components/ui';
import { countOf, formatBytes } from '../../domain/text/format';
import { useQuery, useRuntime, useSettings } from '../../hooks';
import type { SessionInReview } from '../../services/review/nightInReview';
import { useConfirm } from '../forms/useConfirm';
import { useAppNavigation } from '../routes';
import { useJobAttempt } from '../storage/useJobAttempt';
import { WHAT_FREEING_DOES } from './wording';

/** Leaves the review, with or without the audio that no incident uses. */
export function useFinishing(night: SessionInReview[]) {
  const { sessionAudio, playback } = useRuntime();
  const { freeAudioAfterReview } = useSettings();
  const navigation = useAppNavigation();
  const attemptJob = useJobAttempt();
  const [ask, dialog] = useConfirm();

  const { reviewed, spareBytes, unanswered } = useQuery(
    database => {
      const sessions = night.filter(({ review }) => review === 'finished');
      return {
        reviewed: sessions,
        spareBytes: sessions.reduce((sum, session) => sum + sessionAudio.spareBytesOf(session), 0),
        unanswered: sessions
          .flatMap(({ id }) => database.soundGroups.of(id))
          .filter(({ answer }) => !answer).length,
      };
    },
    [night, sessionAudio],
  );

  const leave = () => navigation.isFocused() && navigation.popToTop();

  const free = () =>
    attemptJob('Could not free the space', async () => {
      playback.pause();
      let freedBytes = 0;
      for (const { id } of reviewed) {
        const result = await sessionAudio.keepOnlyClips(id);
        if (!result) {
          return;
        }
        freedBytes += result.freedBytes;
      }
      showToast('done', `${formatBytes(freedBytes)} freed`);
      leave();
    });

  const skipped =
    unanswered > 0
      ? ` You left ${countOf(unanswered, 'group')} without an answer. Those sounds go too.`
      : '';
  const askFirst = () =>
    ask({
      title: `Free ${formatBytes(spareBytes)}?`,
      body: WHAT_FREEING_DOES + skipped,
      confirmLabel: 'Free the space',
      onConfirm: free,
    });

  return {
    spareBytes,
    dialog,
    leave,
    freeAndLeave: freeAudioAfterReview && !skipped ? free : askFirst,
  };
}
