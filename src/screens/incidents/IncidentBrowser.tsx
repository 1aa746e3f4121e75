import type { ReactNode } from 'react';
import { Footer } from '../../components/layout';
import { Button, Caption, Chip, EmptyState, Row } from '../../components/ui';
import { formatCount } from '../../domain/text/format';
import { useQuery } from '../../hooks';
import { RangeFields } from '../forms/RangeFields';
import { useAppNavigation } from '../routes';
import { DateFilter, SessionFilter } from './filters';
import { IncidentList } from './IncidentList';
import { SelectionBar } from './SelectionBar';
import type { ListView } from './useListView';

function Filters({ filters, session, setAsideCount, tickedIds, setTickedIds, filterBy }: ListView) {
  const { dates, unnamed, setAside } = filters;
  const hasSessions = useQuery(database => database.sessions.newest(1).length > 0, []);

  return (
    <>
      <Row wrap>
        <DateFilter value={dates} onChange={next => filterBy({ dates: next })} />
        {hasSessions && (
          <SessionFilter session={session} onChange={sessionId => filterBy({ sessionId })} />
        )}
        <Chip
          label="Select"
          icon="check-double"
          chosen={!!tickedIds}
          onPress={() => setTickedIds(tickedIds ? null : [])}
        />
        {unnamed && (
          <Chip
            role="checkbox"
            label="Not named yet"
            icon="xmark"
            chosen
            onPress={() => filterBy({ unnamed: false })}
          />
        )}
        {setAsideCount > 0 && (
          <Chip
            role="checkbox"
            label={`${formatCount(setAsideCount)} set aside`}
            icon="box-archive"
            chosen={setAside}
            onPress={() => filterBy({ setAside: !setAside })}
          />
        )}
      </Row>
      {typeof dates === 'object' && (
        <RangeFields range={dates} onChange={next => filterBy({ dates: next })} />
      )}
      {setAside && (
        <Caption>These stay out of your documents. Open or select any to bring it back.</Caption>
      )}
    </>
  );
}

function NoMatch({ filters, filterBy }: ListView) {
  const action = { label: 'Clear filters', onPress: () => filterBy(null) };
  if (filters.unnamed) {
    const help = 'Every incident of these dates has a noise type.';
    return <EmptyState icon="check" title="All are named" {...{ help, action }} />;
  }
  if (filters.dates === 'all' && !filters.sessionId) {
    const help = 'Tap “set aside” above to see them, or to bring one back.';
    return <EmptyState icon="box-archive" title="Every incident is set aside" help={help} />;
  }
  const help = 'Nothing in your diary is from these dates or this session.';
  return <EmptyState icon="filter" title="No incidents match" {...{ help, action }} />;
}

export function IncidentBrowser({ header, view }: { header: ReactNode; view: ListView }) {
  const navigation = useAppNavigation();
  const hasAny = useQuery(database => database.incidents.count({ setAside: 'too' }) > 0, []);
  const { filter, tickedIds } = view;

  function addToDiary() {
    // A written entry belongs to no session, and would be hidden as soon as it was saved.
    view.filterBy({ sessionId: undefined, unnamed: false, setAside: false });
    navigation.navigate('DiaryEntry');
  }

  const empty = hasAny ? (
    <NoMatch {...view} />
  ) : (
    <EmptyState
      icon="ear-listen"
      title="No incidents yet"
      help="Noise is logged here while you monitor. You can also add it to the diary yourself."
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
        tickedIds={tickedIds}
        onToggle={view.toggle}
        header={
          <>
            {header}
            {hasAny && <Filters {...view} />}
          </>
        }
      />
      {hasAny && tickedIds ? (
        <SelectionBar
          ids={tickedIds}
          areSetAside={!!view.filters.setAside}
          onSelectAll={view.tickAll}
          onDone={() => view.setTickedIds(null)}
        />
      ) : (
        <Footer>
          <Button label="Add to diary" icon="pen" kind="outlined" small onPress={addToDiary} />
        </Footer>
      )}
    </>
  );
}
