import { useIsFocused } from '@react-navigation/native';
import { type Action, Caption, NoticeCard } from '../../components/ui';
import { NOTICES, pauseMessage } from '../../domain/sessions/notices';
import { formatClock, formatDayAndClock } from '../../domain/text/format';
import { useRuntime, useStore } from '../../hooks';
import { dismissNotice } from '../../services/monitoring/notices';
import type { Notice, NoticeKind } from '../../types';
import { useAppNavigation } from '../routes';

const ABOUT_ROOM: NoticeKind[] = [
  'storageLow',
  'storageFull',
  'noRoomToStart',
  'audioWriteFailed',
  'databaseWriteFailed',
];

function UnreadNotice({ kind, sessionId, at, resumedAt }: Notice) {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { title, body } = NOTICES[kind];
  const dismiss = () => dismissNotice(runtime, kind);

  const actions: Action[] = [];
  if (ABOUT_ROOM.includes(kind)) {
    actions.push({ label: 'Make room', onPress: () => navigation.navigate('FreeSpace') });
  }
  if (sessionId && kind !== 'storageLow') {
    actions.push({
      label: 'Open session',
      onPress() {
        navigation.navigate('Session', { id: sessionId });
        dismiss();
      },
    });
  }

  return (
    <NoticeCard
      title={title}
      body={resumedAt ? `${body} Monitoring went on at ${formatClock(resumedAt)}.` : body}
      actions={[...actions, { label: 'Dismiss', onPress: dismiss }]}
    >
      <Caption>{formatDayAndClock(at)}</Caption>
    </NoticeCard>
  );
}

/** A pause in monitoring and the unread notices, at the top of whichever tab is open. */
export function Notices() {
  const pause = useStore('monitoring', state => state.pause);
  const notices = useStore('shell', shell => shell.notices);

  return (
    useIsFocused() && (
      <>
        {pause && (
          <NoticeCard {...pauseMessage(pause)}>
            <Caption>{NOTICES[pause.reason].title}</Caption>
          </NoticeCard>
        )}
        {notices
          .filter(notice => notice.kind !== pause?.reason)
          .map(notice => (
            <UnreadNotice key={notice.kind} {...notice} />
          ))}
      </>
    )
  );
}
