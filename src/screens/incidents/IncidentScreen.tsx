import { describeDisturbance, describeTimes } from '../../components/incidents';
import { Content } from '../../components/layout';
import { Figures, IconButton, LinkTile } from '../../components/ui';
import { isMeasured } from '../../domain/diary/incidents';
import { exactDuration } from '../../domain/diary/timeText';
import { formatDayAndClock, formatPeak } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
import { AccountCard } from '../diary/AccountCard';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import { ClipsCard } from '../playback/ClipsCard';
import type { ScreenProps } from '../routes';
import { AnnotationCard } from './AnnotationCard';
import { IncidentFacts } from './IncidentFacts';
import { SetAsideButton, SetAsideNotice } from './SetAside';
import { useDeleteIncidents } from './useDeleteIncidents';
import { useDisturbance } from './useDisturbance';

export function IncidentScreen({ route, navigation }: ScreenProps<'Incident'>) {
  const { id } = route.params;
  const { incident, disturbance } = useDisturbance(id);
  const [askToDelete, dialog] = useDeleteIncidents([id], navigation.goBack);

  if (!incident || !isMeasured(incident) || !disturbance) {
    return <DeletedPage title="Incident" />;
  }
  const { peakDb, avgDb, weighting, clipped } = incident;
  const isPart = disturbance.incidents.length > 1;

  return (
    <StackPage
      kind="Incident"
      title={formatDayAndClock(incident.startedAt)}
      action={
        <IconButton label="Delete incident" icon="trash-can" color="over" onPress={askToDelete} />
      }
    >
      <Content key={id}>
        <SetAsideNotice incidents={[incident]} />
        <Figures
          figures={[
            { label: 'Peak', value: formatPeak(peakDb, weighting, clipped) },
            { label: 'Average', value: formatPeak(avgDb, weighting, clipped) },
            { label: 'Duration', value: exactDuration(durationOf(incident)) },
          ]}
        />
        <ClipsCard incidents={[incident]} />
        <AnnotationCard incidents={[incident]} />
        <AccountCard incidents={disturbance.incidents}>
          {isPart && (
            <LinkTile
              icon="layer-group"
              title="For the whole disturbance"
              text={`${describeTimes(disturbance)} · ${describeDisturbance(disturbance)}`}
              onPress={() => navigation.push('Disturbance', { incidentId: id })}
            />
          )}
        </AccountCard>
        <IncidentFacts incident={incident} />
        <SetAsideButton incidents={[incident]} />
      </Content>
      {dialog}
    </StackPage>
  );
}
