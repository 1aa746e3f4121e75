import { Content } from '../../components/layout';
import { Figures, IconButton } from '../../components/ui';
import { isMeasured } from '../../domain/diary/incidents';
import { formatDayAndClock, formatDuration, formatLevel } from '../../domain/text/format';
import { lengthOf } from '../../domain/time/spans';
import { useQuery } from '../../hooks';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import { RecordingCard } from '../playback/RecordingCard';
import type { ScreenProps } from '../routes';
import { AnnotationCard } from './AnnotationCard';
import { IncidentFacts } from './IncidentFacts';
import { useDeleteIncidents } from './useDeleteIncidents';

export function IncidentScreen({ route, navigation }: ScreenProps<'Incident'>) {
  const { id } = route.params;
  const incident = useQuery(database => database.incidents.find(id), [id]);
  const session = useQuery(
    database => incident?.sessionId && database.sessions.find(incident.sessionId),
    [incident],
  );
  const [askToDelete, dialog] = useDeleteIncidents([id], navigation.goBack);

  if (!incident || !isMeasured(incident) || !session) {
    return <DeletedPage title="Incident" />;
  }
  return (
    <StackPage
      kind="Incident"
      title={formatDayAndClock(incident.startedAt)}
      action={
        <IconButton label="Delete incident" icon="trash-can" color="over" onPress={askToDelete} />
      }
    >
      <Content>
        <Figures
          figures={[
            { label: 'Peak', value: formatLevel(incident.peakDb, incident.weighting) },
            { label: 'Average', value: formatLevel(incident.avgDb, incident.weighting) },
            { label: 'Duration', value: formatDuration(lengthOf(incident)) },
          ]}
        />
        <RecordingCard incident={incident} session={session} />
        <AnnotationCard key={id} incident={incident} />
        <IncidentFacts incident={incident} session={session} />
      </Content>
      {dialog}
    </StackPage>
  );
}
