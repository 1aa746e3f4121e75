import { useMemo } from 'react';
import { describeType } from '../../components/incidents';
import { Button, ButtonRow, Chip, Row, Sheet } from '../../components/ui';
import { formatCount } from '../../domain/text/format';
import { IncidentList } from '../incidents/IncidentList';
import type { SelectionState } from './useSelection';

interface Props extends SelectionState {
  title: string;
  onClose(): void;
}

/** Picks what goes into a document: by noise type, by disturbance or one by one. */
export function ChoiceSheet({ available, types, toggle, title, onClose, ...counts }: Props) {
  const tickedIds = useMemo(() => types.flatMap(({ chosenIds }) => chosenIds), [types]);

  const typeChips = types.map(({ noiseType, ids, chosenIds }) => {
    const [count, ticked] = [ids.length, chosenIds.length];
    const isPart = ticked > 0 && ticked < count;
    return (
      <Chip
        key={noiseType}
        role="checkbox"
        label={`${describeType(noiseType)} · ${isPart ? `${formatCount(ticked)} of ` : ''}${formatCount(count)}`}
        chosen={ticked === count}
        dashed={isPart}
        onPress={() => toggle(ids)}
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
            onPress={() => toggle(types.flatMap(({ ids }) => ids))}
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
          types.length > 1 && (
            <Row wrap role="group" aria-label="Noise types">
              {typeChips}
            </Row>
          )
        }
      />
    </Sheet>
  );
}
