import { memo, type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { DiaryRow } from '../../components/incidents';
import { CardBand, CardSlice } from '../../components/ui';
import type { IncidentFilter } from '../../database/incidentFilter';
import { idsOf } from '../../domain/lists/ids';
import { countOf, formatDay } from '../../domain/text/format';
import { useQuery, useRuntime, useToday } from '../../hooks';
import { createDiaryReader } from '../../services/diary/diaryReader';
import { SPACE } from '../../theme';
import type { Disturbance } from '../../types';
import { useOpenRow } from './useOpenRow';

interface Props {
  /** Memoised by the caller, as is `onToggle`. */
  filter: IncidentFilter;
  header?: ReactNode;
  empty?: ReactElement;
  /** With these two, a tap ticks a row's incidents and does not open it. */
  tickedIds?: string[] | null;
  onToggle?(ids: string[]): void;
}

const SteadyRow = memo(DiaryRow);

/** A count that the rows add up to: a small disturbance shows as its incidents. */
const summaryOf = (rows: Disturbance[], disturbances: Disturbance[]) =>
  rows.length === disturbances.length
    ? countOf(rows.length, 'disturbance')
    : countOf(rows.flatMap(row => row.incidents).length, 'incident');

/** The diary, newest first, in a card for each day. */
export function IncidentList({ filter, header, empty, tickedIds, onToggle }: Props) {
  const { database } = useRuntime();
  const today = useToday();
  const open = useOpenRow();
  const toggle = useCallback((row: Disturbance) => onToggle?.(idsOf(row.incidents)), [onToggle]);
  const ticked = useMemo(() => tickedIds && new Set(tickedIds), [tickedIds]);

  const reader = useMemo(() => createDiaryReader(database, filter), [database, filter]);
  const [scrolled, setScrolled] = useState({ reader, pageCount: 1 });
  const pageCount = scrolled.reader === reader ? scrolled.pageCount : 1;
  const { days, hasMore } = useQuery(() => reader.pages(pageCount), [reader, pageCount]);
  const items = useMemo(() => days.flatMap(day => day.rows.map(row => ({ day, row }))), [days]);

  return (
    <FlatList
      data={items}
      keyExtractor={({ row }) => row.id}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      onEndReached={() => hasMore && setScrolled({ reader, pageCount: pageCount + 1 })}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      renderItem={({ item: { day, row } }) => {
        const isFirst = row === day.rows[0];
        return (
          <View style={isFirst && styles.day}>
            {isFirst && (
              <CardBand
                title={formatDay(day.day, today)}
                summary={summaryOf(day.rows, day.disturbances)}
              />
            )}
            <CardSlice first={isFirst} last={row === day.rows[day.rows.length - 1]}>
              <SteadyRow
                row={row}
                tickedCount={
                  ticked ? row.incidents.filter(({ id }) => ticked.has(id)).length : undefined
                }
                onPress={ticked ? toggle : open}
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
