import { useMemo, useState } from 'react';
import { type RangeChoice, rangeOf, RECENT_DAYS } from '../../domain/time/ranges';
import { lastDays } from '../../domain/time/timestamps';
import { useQuery, useStore, useToday } from '../../hooks';
import type { Selection, Weighting } from '../../types';

/** The dates, unit and incidents that the next document is made from. */
export function useSelection() {
  const today = useToday();
  const usualWeighting = useStore('settings', settings => settings.weighting);
  const [dates, setDates] = useState<RangeChoice>(RECENT_DAYS[0]);
  const [wantedWeighting, setWeighting] = useState<Weighting>();
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);

  const range = useQuery(
    database => rangeOf(dates, today) ?? database.incidents.extent() ?? lastDays(today, 1),
    [dates, today],
  );
  const inRange = useQuery(database => database.incidents.all({ range }), [range]);
  const weightings = [...new Set(inRange.flatMap(incident => incident.weighting ?? []))];
  const weighting = weightings.length === 1 ? weightings[0] : (wantedWeighting ?? usualWeighting);

  const selection: Selection = useMemo(
    () => ({ range, weighting, pickedIds }),
    [range, weighting, pickedIds],
  );
  const availableIds = useQuery(
    database => database.incidents.ids({ range, weighting }),
    [range, weighting],
  );

  return {
    selection,
    dates,
    availableIds,
    chosenCount: useQuery(database => database.incidents.count(selection), [selection]),
    hasBothUnits: weightings.length > 1,
    setDates,
    setWeighting,
    setPickedIds,
  };
}

export type SelectionState = ReturnType<typeof useSelection>;
