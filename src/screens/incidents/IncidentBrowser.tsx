import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Chip, EmptyState, Row } from '../../components/ui';
import { toggled } from '../../domain/diary/selection';
import { type RangeChoice, rangeOf } from '../../domain/time/ranges';
import { useQuery, useToday } from '../../hooks';
import { RangeFields } from '../forms/RangeFields';
import { type ListOpening, useAppNavigation } from '../routes';
import { DateFilter, SessionFilter } from './filters';
import { IncidentList } from './IncidentList';
import { SelectionBar } from './SelectionBar';

export function IncidentBrowser({ header, opening }: { header: ReactNode; opening?: ListOpening }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [dates, setDates] = useState<RangeChoice>('all');
  const [wantedSessionId, setSessionId] = useState<string>();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const hasAny = useQuery(database => database.incidents.extent() !== null, []);
  // A session that has been deleted since filters nothing.
  const session = useQuery(
    database => (wantedSessionId ? database.sessions.find(wantedSessionId) : undefined),
    [wantedSessionId],
  );
  const sessionId = session?.id;
  const filter = useMemo(
    () => ({ range: rangeOf(dates, today), sessionId }),
    [dates, today, sessionId],
  );

  function filterBy(nextDates: RangeChoice, nextSessionId: string | undefined) {
    setDates(nextDates);
    setSessionId(nextSessionId);
    // Nothing that the new filter hides may stay selected.
    setSelectedIds(ids => ids && []);
  }

  useEffect(() => {
    filterBy('all', opening?.selectFromSessionId);
    setSelectedIds(opening?.selectFromSessionId ? [] : null);
  }, [opening]);

  const empty = hasAny ? (
    <EmptyState
      icon="filter"
      title="No incidents match"
      help="Nothing was logged for these dates or this session."
      action={{ label: 'Clear filters', onPress: () => filterBy('all', undefined) }}
    />
  ) : (
    <EmptyState
      icon="ear-listen"
      title="No incidents yet"
      help="While you monitor, noise that reaches your threshold is logged here."
      action={{
        label: 'Go to Meter',
        onPress: () => navigation.navigate('Tabs', { screen: 'Meter' }),
      }}
    />
  );

  return (
    <>
      <IncidentList
        filter={filter}
        empty={empty}
        isSelected={selectedIds ? id => selectedIds.includes(id) : undefined}
        onPress={id =>
          selectedIds
            ? setSelectedIds(toggled(selectedIds, [id]))
            : navigation.navigate('Incident', { id })
        }
        header={
          <>
            {header}
            {hasAny && (
              <Row wrap>
                <DateFilter value={dates} onChange={next => filterBy(next, sessionId)} />
                <SessionFilter session={session} onChange={next => filterBy(dates, next)} />
                <Chip
                  label="Select"
                  icon="check-double"
                  chosen={!!selectedIds}
                  onPress={() => setSelectedIds(selectedIds ? null : [])}
                />
              </Row>
            )}
            {hasAny && typeof dates === 'object' && (
              <RangeFields range={dates} onChange={next => filterBy(next, sessionId)} />
            )}
          </>
        }
      />
      {hasAny && selectedIds && (
        <SelectionBar filter={filter} ids={selectedIds} onChange={setSelectedIds} />
      )}
    </>
  );
}
