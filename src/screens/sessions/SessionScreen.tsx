import { useMemo } from 'react';
import { attempt, Button, EmptyState, IconButton, showToast } from '../../components/ui';
import { countOf, formatBytes, formatDayAndClock, formatThreshold } from '../../domain/text/format';
import { useIsMonitoring, useQuery, useRuntime } from '../../hooks';
import type { Session } from '../../types';
import { useConfirm } from '../forms/useConfirm';
import { IncidentList } from '../incidents/IncidentList';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { AudioCard } from './AudioCard';
import { SessionOverview } from './SessionOverview';

function NoIncidents(session: Session) {
  const { peakDb, thresholdDb, minDurationSec, repeatedBursts } = session;
  const threshold = formatThreshold(session);
  const forShortSounds = repeatedBursts
    ? 'shorten the minimum duration in Settings'
    : 'switch on “Also log barking, footsteps and banging” before you start';
  const help =
    (peakDb ?? 0) < thresholdDb
      ? `Nothing reached ${threshold}. If noise did bother you, lower the threshold in Settings.`
      : `Nothing stayed above ${threshold} for ${minDurationSec}\u00a0s without a break. To log short sounds, ${forShortSounds}.`;
  return <EmptyState icon="moon" title="No incidents" help={help} />;
}

export function SessionScreen({ route, navigation }: ScreenProps<'Session'>) {
  const { id } = route.params;
  const { deletion } = useRuntime();
  const [ask, dialog] = useConfirm();
  const session = useQuery(database => database.sessions.find(id), [id]);
  const filter = useMemo(() => ({ sessionId: id }), [id]);
  const isRecording = useIsMonitoring() && session?.state === 'recording';

  if (!session) {
    return <DeletedPage title="Session" />;
  }

  const askToDelete = () =>
    ask({
      title: 'Delete this session?',
      body: `Its audio (${formatBytes(session.audioBytes)}), its graph and ${countOf(session.incidentCount, 'incident')} are deleted for good.`,
      confirmLabel: 'Delete',
      async onConfirm() {
        navigation.goBack();
        if (await attempt('Could not delete the session', () => deletion.removeSession(id))) {
          showToast('done', 'Session deleted');
        }
      },
    });

  const selectSeveral = () =>
    navigation.popTo('Tabs', {
      screen: 'Incidents',
      params: { opening: { selectFromSessionId: id } },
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
        onPress={incidentId => navigation.navigate('Incident', { id: incidentId })}
        empty={<NoIncidents {...session} />}
        header={
          <>
            <SessionOverview session={session} />
            {session.state !== 'recording' && <AudioCard session={session} />}
            {session.incidentCount > 1 && (
              <Button
                label="Label or delete several"
                icon="check-double"
                kind="outlined"
                onPress={selectSeveral}
              />
            )}
          </>
        }
      />
      {dialog}
    </StackPage>
  );
}
