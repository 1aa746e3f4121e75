import { useCallback } from 'react';
import type { Disturbance } from '../../types';
import { useAppNavigation } from '../routes';

/** Opens a disturbance, or the incident or written entry that is the whole of it. */
export function useOpenRow() {
  const { push } = useAppNavigation();
  return useCallback(
    ({ id, incidents, loudest }: Disturbance) => {
      if (incidents.length > 1) {
        push('Disturbance', { incidentId: id });
      } else {
        push(loudest ? 'Incident' : 'DiaryEntry', { id });
      }
    },
    [push],
  );
}
