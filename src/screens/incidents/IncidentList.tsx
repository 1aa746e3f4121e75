import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IncidentRow } from '../../components/incidents';
import { CardBand, CardSlice } from '../../components/ui';
import type { IncidentFilter } from '../../database/incidentFilter';
import { isMeasured } from '../../domain/diary/incidents';
import { groupedBy } from '../../domain/lists/grouping';
import { formatDay, formatDuration } from '../../domain/text/format';
import { durationOf } from '../../domain/time/periods';
import { dayOf, shownTotalMs } from '../../domain/time/timestamps';
import { usePagedQuery, useQuery, useToday } from '../../hooks';
import { SPACE } from '../../theme';

interface Props {
  /** Memoised by the caller. */
  filter: IncidentFilter;
  header?: ReactNode;
  empty?: ReactElement;
  isSelected?(id: string): boolean;
  onPress(id: string): void;
}

/** Incidents, newest first, in a card for each day. */
export function IncidentList({ filter, header, empty, isSelected, onPress }: Props) {
  const today = useToday();
  const [incidents, loadMore] = usePagedQuery(
    (database, limit) => database.incidents.newest(filter, limit).filter(isMeasured),
    [filter],
  );
  const dayAt = (index: number) => incidents[index] && dayOf(incidents[index].startedAt);
  const [from, to] = [dayAt(incidents.length - 1), dayAt(0)];
  // Read whole, since the last day may be only partly loaded.
  const byDay = useQuery(
    database =>
      groupedBy(from ? database.incidents.all({ ...filter, range: { from, to } }) : [], each =>
        dayOf(each.startedAt),
      ),
    [filter, from, to],
  );

  return (
    <FlatList
      data={incidents}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => {
        const day = dayAt(index);
        const total = day !== dayAt(index - 1) && byDay.get(day);
        return (
          <View style={total && styles.day}>
            {total && (
              <CardBand
                title={formatDay(day, today)}
                summary={`${total.length} · ${formatDuration(shownTotalMs(total.map(durationOf)))}`}
              />
            )}
            <CardSlice first={!!total} last={day !== dayAt(index + 1)}>
              <IncidentRow
                incident={item}
                selected={isSelected?.(item.id)}
                onPress={() => onPress(item.id)}
              />
            </CardSlice>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  header: { gap: SPACE.md, paddingTop: SPACE.md },
  day: { paddingTop: SPACE.md },
});
