import { attempt, NoticeCard } from '../../components/ui';
import { useIsMonitoring, useRuntime } from '../../hooks';
import { useAppNavigation } from '../routes';
import { stepWordingOf } from './stepWording';
import { useStanding } from './useStanding';

function OverdueNotice() {
  const { caseTimeline } = useRuntime();
  const navigation = useAppNavigation();
  const standing = useStanding();
  const { step, resolvedOn, dismissedLetterId } = standing;
  if (step.kind !== 'overdue' || resolvedOn || step.sent.id === dismissedLetterId) {
    return null;
  }

  const { title, reason } = stepWordingOf({ ...standing, unsent: undefined });
  const dismiss = () =>
    attempt('Could not dismiss it', () => caseTimeline.dismissOverdue(step.sent.id));
  return (
    <NoticeCard
      title={title}
      body={reason}
      actions={[
        { label: 'Open your case', onPress: () => navigation.navigate('Case') },
        { label: 'Not now', onPress: dismiss },
      ]}
    />
  );
}

/** For the Meter. It keeps out of the way at night. */
export const OverdueReply = () => !useIsMonitoring() && <OverdueNotice />;
