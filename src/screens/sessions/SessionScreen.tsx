import { useMemo } from 'react';
import { Footer } from '../../components/layout';
import { attempt, EmptyState, IconButton, showToast } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
import { countOf, formatBytes, formatDayAndClock } from '../../domain/text/format';
import { useIsMonitoring, useQuery, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { IncidentList } from '../incidents/IncidentList';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import { ReviewButton } from '../review/ReviewButton';
import { type ScreenProps, useAppNavigation } from '../routes';
import { AudioCard } from './AudioCard';
import { SessionOverview } from './SessionOverview';
import { useHasAudio } from './useHasAudio';
import { whyNoIncidents } from './wording';

function SessionPage({ session }: { session: CountedSession }) {
  const { id, incidentCount, setAsideCount } = session;
  const { deletion } = useRuntime();
  const navigation = useAppNavigation();
  const [ask, dialog] = useConfirm();
  const hasAudio = useHasAudio(session);
  const review = useQuery(database => database.reviews.stateOf(id), [id]);
  const waitsForReview = hasAudio && review === 'waiting';
  const filter = useMemo(() => ({ sessionId: id }), [id]);
  const isRecording = useIsMonitoring() && session.state === 'recording';
  const audioAndGraph = hasAudio
    ? `Its audio (${formatBytes(session.audioBytes)}), its graph`
    : 'Its graph';

  const askToDelete = () =>
    ask({
      title: 'Delete this session?',
      body: `${audioAndGraph} and ${countOf(incidentCount + setAsideCount, 'incident')} are deleted for good.`,
      confirmLabel: 'Delete',
      async onConfirm() {
        navigation.goBack();
        if (await attempt('Could not delete the session', () => deletion.removeSession(id))) {
          showToast('done', 'Session deleted');
        }
      },
    });

  return (
    <StackPage
      kind="Session"
      title={formatDayAndClock(session.startedAt)}
      action={
        !isRecording && (
          <IconButton label="Delete session" icon="trash-can" color="over" onPress={askToDelete} />
        )
      }
    >
      <IncidentList
        filter={filter}
        empty={
          <EmptyState
            icon="moon"
            title="No incidents"
            help={whyNoIncidents(session, waitsForReview)}
          />
        }
        header={
          <>
            <SessionOverview session={session} hasAudio={hasAudio} />
            {session.state !== 'recording' && (
              <AudioCard session={session} hasAudio={hasAudio} waitsForReview={waitsForReview} />
            )}
          </>
        }
      />
      {hasAudio && review && (
        <Footer>
          <ReviewButton sessionId={id} />
        </Footer>
      )}
      {dialog}
    </StackPage>
  );
}

export function SessionScreen({ route }: ScreenProps<'Session'>) {
  const { id } = route.params;
  const session = useQuery(database => database.sessions.find(id), [id]);
  return session ? <SessionPage key={id} session={session} /> : <DeletedPage title="Session" />;
}
