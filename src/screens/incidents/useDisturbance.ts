import { useMemo } from 'react';
import { useQuery, useRuntime } from '../../hooks';
import { createDiaryReader } from '../../services/diary/diaryReader';

/** An incident and the disturbance that holds it. Those set aside join only each other. */
export function useDisturbance(incidentId: string) {
  const { database } = useRuntime();
  const incident = useQuery(({ incidents }) => incidents.find(incidentId), [incidentId]);
  const setAside = incident?.setAside ? 'only' : undefined;
  const reader = useMemo(() => createDiaryReader(database, { setAside }), [database, setAside]);
  const disturbance = useMemo(() => incident && reader.holding(incident), [reader, incident]);
  return { incident, disturbance };
}
