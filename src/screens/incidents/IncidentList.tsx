import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IncidentRow } from '../../components/incidents';
import { CardBand, CardSlice } from '../../components/ui';
import type { IncidentFilter } from '../../database/incidents';
import { formatDay, formatDuration } from '../../domain/text/format';
import { dayOf } from '../../domain/time/timestamps';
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

export const toggled = (ids: string[], id: string) =>
  ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];

/** Incidents, newest first, in a card for each day. */
export function IncidentList({ filter, header, empty, isSelected, onPress }: Props) {
  const today = useToday();
  const [incidents, loadMore] = usePagedQuery(
    (database, limit) => database.incidents.newest(filter, limit),
    [filter],
  );
  const dayAt = (index: number) => incidents[index] && dayOf(incidents[index].startedAt);
  const [from, to] = [dayAt(incidents.length - 1), dayAt(0)];
  // Totalled in SQL, since the last day may be only partly loaded.
  const totals = useQuery(
    database => (from ? database.incidents.dayTotals({ ...filter, range: { from, to } }) : []),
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
        const total = day !== dayAt(index - 1) && totals.find(each => each.day === day);
        return (
          <View style={total && styles.day}>
            {total && (
              <CardBand
                title={formatDay(day, today)}
                summary={`${total.count} · ${formatDuration(total.totalMs)}`}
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
