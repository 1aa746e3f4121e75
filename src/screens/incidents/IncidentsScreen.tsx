import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Segmented } from '../../components/ui';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import type { TabRoutes } from '../routes';
import { SessionList } from '../sessions/SessionList';
import { IncidentBrowser } from './IncidentBrowser';

const LISTS = [
  { value: 'incidents', label: 'Incidents' },
  { value: 'sessions', label: 'Sessions' },
];

export function IncidentsScreen({
  route: { params },
}: BottomTabScreenProps<TabRoutes, 'Incidents'>) {
  const [list, setList] = useState('incidents');
  const [opening, setOpening] = useState(params?.opening);

  useEffect(() => {
    setList('incidents');
    setOpening(params?.opening);
  }, [params?.opening]);

  function choose(next: string) {
    setList(next);
    setOpening(undefined);
  }

  const header = (
    <>
      <Notices />
      <Segmented label="List" options={LISTS} value={list} onChange={choose} />
    </>
  );

  return (
    <TabPage title="Incidents">
      {list === 'incidents' ? (
        <IncidentBrowser header={header} opening={opening} />
      ) : (
        <SessionList header={header} />
      )}
    </TabPage>
  );
}
