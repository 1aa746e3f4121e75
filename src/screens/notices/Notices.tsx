import { useIsFocused } from '@react-navigation/native';
import { type Action, Caption, NoticeCard } from '../../components/ui';
import { NOTICES } from '../../domain/sessions/notices';
import { formatDayAndClock } from '../../domain/text/format';
import { useRuntime, useStore } from '../../hooks';
import { dismissNotice } from '../../services/monitoring/notices';
import { useAppNavigation } from '../routes';

/** The unread notices, at the top of whichever tab is open. */
export function Notices() {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const notices = useStore('shell', shell => shell.notices);

  return (
    useIsFocused() &&
    notices.map(({ kind, sessionId, at }) => {
      const dismiss = () => dismissNotice(runtime, kind);
      const actions: Action[] = [{ label: 'Dismiss', onPress: dismiss }];
      if (sessionId) {
        actions.unshift({
          label: 'Review session',
          onPress() {
            navigation.navigate('Session', { id: sessionId });
            dismiss();
          },
        });
      }
      return (
        <NoticeCard key={kind} {...NOTICES[kind]} actions={actions}>
          <Caption>{formatDayAndClock(at)}</Caption>
        </NoticeCard>
      );
    })
  );
}
