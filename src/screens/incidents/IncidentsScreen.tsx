import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Segmented } from '../../components/ui';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import type { TabRoutes } from '../routes';
import { SessionList } from '../sessions/SessionList';
import { IncidentBrowser } from './IncidentBrowser';
import { useListView } from './useListView';

const LISTS = [
  { value: 'incidents', label: 'Incidents' },
  { value: 'sessions', label: 'Sessions' },
];

export function IncidentsScreen({ route }: BottomTabScreenProps<TabRoutes, 'Incidents'>) {
  const opening = route.params?.opening;
  const [list, setList] = useState('incidents');
  const view = useListView(opening);

  useEffect(() => setList('incidents'), [opening]);

  const header = (
    <>
      <Notices />
      <Segmented label="List" options={LISTS} value={list} onChange={setList} />
    </>
  );

  return (
    <TabPage title="Incidents">
      {list === 'incidents' ? (
        <IncidentBrowser header={header} view={view} />
      ) : (
        <SessionList header={header} />
      )}
    </TabPage>
  );
}
