import { FlatList, StyleSheet, View } from 'react-native';
import { describeTimes, describeType } from '../../components/incidents';
import { SCROLLS_WITH_KEYBOARD } from '../../components/layout';
import {
  Caption,
  CardBand,
  CardSlice,
  Chevron,
  Fill,
  IconButton,
  Text,
  Tile,
} from '../../components/ui';
import { isMeasured } from '../../domain/diary/incidents';
import { exactDuration } from '../../domain/diary/timeText';
import { idsOf } from '../../domain/lists/ids';
import { countOf, formatClockSeconds, formatDay, formatPeak } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
import { dayOf } from '../../domain/time/timestamps';
import { useToday } from '../../hooks';
import { SPACE } from '../../theme';
import type { MeasuredIncident } from '../../types';
import { AccountCard } from '../diary/AccountCard';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { AnnotationCard } from './AnnotationCard';
import { Measurements } from './Measurements';
import { SetAsideButton, SetAsideNotice } from './SetAside';
import { useDeleteIncidents } from './useDeleteIncidents';
import { useDisturbance } from './useDisturbance';

function MemberRow({ incident, onPress }: { incident: MeasuredIncident; onPress(): void }) {
  const time = formatClockSeconds(incident.startedAt);
  const length = exactDuration(durationOf(incident));
  const peak = formatPeak(incident.peakDb, incident.weighting, incident.clipped);
  return (
    <Tile aria-label={`Incident at ${time}, peak ${peak}, ${length}`} onPress={onPress}>
      <Fill>
        <Text weight="semibold">
          {time} <Caption>· {length}</Caption>
        </Text>
        {!!incident.note && <Caption numberOfLines={2}>{incident.note}</Caption>}
      </Fill>
      <Text weight="medium">{peak}</Text>
      <Chevron />
    </Tile>
  );
}

export function DisturbanceScreen({ route, navigation }: ScreenProps<'Disturbance'>) {
  const today = useToday();
  const { disturbance } = useDisturbance(route.params.incidentId);
  const incidents = disturbance?.incidents.filter(isMeasured) ?? [];
  const [askToDelete, dialog] = useDeleteIncidents(idsOf(incidents), navigation.goBack);

  if (!disturbance?.loudest) {
    return <DeletedPage title="Disturbance" />;
  }

  function open(index: number) {
    // That incident may be renamed or deleted, so this screen holds on to the longer side of it.
    const farEnd = index < incidents.length / 2 ? incidents.length - 1 : 0;
    navigation.setParams({ incidentId: incidents[farEnd].id });
    navigation.push('Incident', { id: incidents[index].id });
  }

  return (
    <StackPage
      kind={`${describeType(disturbance.noiseType)} · ${formatDay(dayOf(disturbance.startedAt), today)}`}
      title={describeTimes(disturbance)}
      action={
        <IconButton
          label="Delete disturbance"
          icon="trash-can"
          color="over"
          onPress={askToDelete}
        />
      }
    >
      <FlatList
        {...SCROLLS_WITH_KEYBOARD}
        data={incidents}
        initialNumToRender={5}
        windowSize={5}
        // On Android, clipping takes the focus from a field in the header.
        removeClippedSubviews={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            <SetAsideNotice incidents={incidents} />
            <Measurements disturbance={disturbance} incidents={incidents} />
            <AccountCard incidents={incidents} />
            <AnnotationCard incidents={incidents} />
            <SetAsideButton incidents={incidents} />
            <CardBand title={countOf(incidents.length, 'incident')} />
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === incidents.length - 1}>
            <MemberRow incident={item} onPress={() => open(index)} />
          </CardSlice>
        )}
      />
      {dialog}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md },
  header: { gap: SPACE.md },
});
