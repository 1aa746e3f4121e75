import { useMemo } from 'react';
import { describeType } from '../../components/incidents';
import { Button, ButtonRow, Chip, Row, Sheet } from '../../components/ui';
import type { IncidentFilter } from '../../database/incidentFilter';
import { formatCount } from '../../domain/text/format';
import { useQuery, useRuntime } from '../../hooks';
import { IncidentList } from '../incidents/IncidentList';
import type { SelectionState } from './useSelection';

interface Props extends SelectionState {
  title: string;
  onClose(): void;
}

/** Picks what goes into a document: by noise type, by disturbance or one by one. */
export function ChoiceSheet({ selection, toggle, title, onClose, ...counts }: Props) {
  const { incidents } = useRuntime().database;
  const { range, weighting } = selection;
  const available = useMemo(() => ({ range, weighting }), [range, weighting]);
  const types = useQuery(() => incidents.countsBy('noiseType', available), [incidents, available]);
  const [tickedIds, tickedTypes] = useQuery(
    () => [incidents.ids(selection), incidents.countsBy('noiseType', selection)] as const,
    [incidents, selection],
  );
  const toggleAll = (filter?: IncidentFilter) => toggle(incidents.ids({ ...available, ...filter }));

  const typeChips = [...types].map(([noiseType, count]) => {
    const ticked = tickedTypes.get(noiseType) ?? 0;
    const isPart = ticked > 0 && ticked < count;
    return (
      <Chip
        key={noiseType}
        role="checkbox"
        label={`${describeType(noiseType)} · ${isPart ? `${formatCount(ticked)} of ` : ''}${formatCount(count)}`}
        chosen={ticked === count}
        dashed={isPart}
        onPress={() => toggleAll({ noiseType })}
      />
    );
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label={counts.chosenCount === counts.availableCount ? 'Select none' : 'Select all'}
            kind="outlined"
            onPress={toggleAll}
          />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <IncidentList
        filter={available}
        tickedIds={tickedIds}
        onToggle={toggle}
        header={
          types.size > 1 && (
            <Row wrap role="group" aria-label="Noise types">
              {typeChips}
            </Row>
          )
        }
      />
    </Sheet>
  );
}
