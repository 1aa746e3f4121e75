import { useNavigationState } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { IncidentFilter } from '../../database/incidentFilter';
import { toggled } from '../../domain/lists/ids';
import { type RangeChoice, rangeOf } from '../../domain/time/ranges';
import { useQuery, useToday } from '../../hooks';
import type { ListOpening } from '../routes';

interface Filters {
  dates: RangeChoice;
  sessionId?: string;
  unnamed?: boolean;
  setAside?: boolean;
  /** Another screen set them for one job, so they last only until the tab is left. */
  areBorrowed?: boolean;
}

const NO_FILTERS: Filters = { dates: 'all' };

/** What the Incidents tab shows and has ticked. It outlasts a look at Sessions. */
export function useListView(opening: ListOpening | undefined) {
  const today = useToday();
  const isTabOpen = useNavigationState(({ routes, index }) => routes[index].name === 'Incidents');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [wantedIds, setTickedIds] = useState<string[] | null>(null);
  const { dates, unnamed } = filters;

  useEffect(() => {
    const unnamedIn = opening?.unnamedIn;
    setFilters(unnamedIn ? { dates: unnamedIn, unnamed: true, areBorrowed: true } : NO_FILTERS);
    setTickedIds(null);
  }, [opening]);

  useEffect(() => {
    if (!isTabOpen) {
      setFilters(left => (left.areBorrowed ? NO_FILTERS : { ...left, setAside: false }));
      setTickedIds(null);
    }
  }, [isTabOpen]);

  // A session that has been deleted since filters nothing.
  const session = useQuery(
    database => (filters.sessionId ? database.sessions.find(filters.sessionId) : undefined),
    [filters.sessionId],
  );
  const sessionId = session?.id;
  const kept = useMemo(
    () => ({ range: rangeOf(dates, today), sessionId, noiseType: unnamed ? null : undefined }),
    [dates, today, sessionId, unnamed],
  );
  const aside = useMemo((): IncidentFilter => ({ ...kept, setAside: 'only' }), [kept]);
  const setAsideCount = useQuery(database => database.incidents.count(aside), [aside]);
  if (filters.setAside && setAsideCount === 0) {
    setFilters({ ...filters, setAside: false });
  }
  const filter: IncidentFilter = filters.setAside ? aside : kept;

  const isSelecting = wantedIds !== null;
  const shownIds = useQuery(
    database => (isSelecting ? database.incidents.ids(filter) : null),
    [filter, isSelecting],
  );
  const tickedIds = useMemo(() => {
    const wanted = new Set(wantedIds);
    return shownIds && shownIds.filter(id => wanted.has(id));
  }, [shownIds, wantedIds]);

  return {
    filters,
    filter,
    session,
    setAsideCount,
    /** Null while not selecting. Whatever hides or deletes a row also takes it out of these. */
    tickedIds,
    tickAll: () => setTickedIds(shownIds),
    setTickedIds,
    toggle: useCallback((ids: string[]) => setTickedIds(now => toggled(now ?? [], ids)), []),

    /** Null clears them all. */
    filterBy(changes: Partial<Filters> | null) {
      setFilters(changes ? { ...filters, ...changes } : NO_FILTERS);
      setTickedIds(ids => ids && []);
    },
  };
}

export type ListView = ReturnType<typeof useListView>;
