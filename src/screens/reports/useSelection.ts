import { useCallback, useMemo, useState } from 'react';
import { toggled } from '../../domain/lists/ids';
import { type RangeChoice, rangeOf, RECENT_DAYS, spanning } from '../../domain/time/ranges';
import { lastDays } from '../../domain/time/timestamps';
import { useQuery, useRuntime, useStore, useToday } from '../../hooks';
import type { DateRange, Selection, Weighting } from '../../types';
import { useSinceLastLetter } from '../case/useSinceLastLetter';

export type PeriodChoice = RangeChoice | 'sinceLetter';

/** The dates, unit and incidents that the next document is made from. It reads only their ids. */
export function useSelection() {
  const { incidents } = useRuntime().database;
  const today = useToday();
  const sinceLetter = useSinceLastLetter();
  const usualWeighting = useStore('settings', settings => settings.weighting);
  const [dates, setDates] = useState<PeriodChoice>(RECENT_DAYS[0]);
  const [shownBefore, setShownBefore] = useState<DateRange>();
  const [wantedWeighting, setWeighting] = useState<Weighting>();
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);

  const { from, to } = useQuery(
    () =>
      (dates === 'sinceLetter' ? sinceLetter : rangeOf(dates, today)) ??
      incidents.extent() ??
      lastDays(today, 1),
    [incidents, dates, today, sinceLetter],
  );
  const range = useMemo(() => ({ from, to }), [from, to]);
  const weightings = useQuery(() => incidents.weightings({ range }), [incidents, range]);
  const weighting = weightings.length === 1 ? weightings[0] : (wantedWeighting ?? usualWeighting);
  const selection: Selection = useMemo(
    () => ({ range, weighting, pickedIds }),
    [range, weighting, pickedIds],
  );
  const available = useMemo(() => ({ range, weighting }), [range, weighting]);
  const idsByType = useQuery(() => incidents.idsByType(available), [incidents, available]);
  const types = useMemo(() => {
    const picked = pickedIds && new Set(pickedIds);
    return idsByType.map(type => ({
      ...type,
      chosenIds: picked ? type.ids.filter(id => picked.has(id)) : type.ids,
    }));
  }, [idsByType, pickedIds]);
  const chosenCount = types.reduce((sum, { chosenIds }) => sum + chosenIds.length, 0);

  const isPickDeleted = useQuery(
    () =>
      chosenCount === 0 && !!pickedIds?.length && !incidents.count({ pickedIds, setAside: 'too' }),
    [incidents, pickedIds, chosenCount],
  );
  if (isPickDeleted) {
    setPickedIds(null);
  }

  // Picking starts from all that has been shown as included, so narrower dates untick nothing else.
  const toggle = useCallback(
    (ids: string[]) =>
      setPickedIds(picked =>
        toggled(picked ?? incidents.ids({ range: spanning(range, shownBefore) }), ids),
      ),
    [incidents, range, shownBefore],
  );

  return {
    selection,
    dates,
    available,
    types,
    availableCount: types.reduce((sum, { ids }) => sum + ids.length, 0),
    chosenCount,
    hasSentLetter: sinceLetter !== null,
    hasBothUnits: weightings.length > 1,
    setDates(next: PeriodChoice) {
      setShownBefore(spanning(range, shownBefore));
      setDates(next);
    },
    setWeighting,
    toggle,
    includeAll: () => setPickedIds(null),
  };
}

export type SelectionState = ReturnType<typeof useSelection>;
