import { useState } from 'react';
import {
  Button,
  ButtonRow,
  Field,
  LinkTile,
  NoticeCard,
  Segmented,
  Sheet,
} from '../../components/ui';
import { toggled } from '../../domain/diary/selection';
import { countOf } from '../../domain/text/format';
import { IncidentList } from '../incidents/IncidentList';
import { WEIGHTING_OPTIONS } from '../settings/texts';
import type { SelectionState } from './useSelection';

export function IncidentChoice({
  selection,
  availableIds,
  chosenCount,
  hasBothUnits,
  setWeighting,
  setPickedIds,
}: SelectionState) {
  const [choosing, setChoosing] = useState(false);
  const { weighting } = selection;
  const pickedIds = selection.pickedIds ?? availableIds;
  const isAll = chosenCount === availableIds.length;
  const summary = `${chosenCount} of ${countOf(availableIds.length, 'incident')}`;

  if (availableIds.length === 0) {
    return (
      <NoticeCard
        title="No incidents in this range"
        body="Choose other dates, or monitor a night first."
      />
    );
  }
  return (
    <>
      {hasBothUnits && (
        <Field label="Unit" hint="These dates hold both units, and a document holds one.">
          <Segmented
            label="Unit"
            options={WEIGHTING_OPTIONS}
            value={weighting}
            onChange={setWeighting}
          />
        </Field>
      )}
      <LinkTile
        icon="list-check"
        title={summary}
        text={chosenCount > 0 ? 'Choose which to include' : 'Choose at least one'}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet
          title={summary}
          onClose={() => setChoosing(false)}
          footer={
            <ButtonRow>
              <Button
                label={isAll ? 'Select none' : 'Select all'}
                kind="outlined"
                onPress={() => setPickedIds(toggled(pickedIds, availableIds))}
              />
              <Button label="Done" onPress={() => setChoosing(false)} />
            </ButtonRow>
          }
        >
          <IncidentList
            filter={selection}
            isSelected={id => pickedIds.includes(id)}
            onPress={id => setPickedIds(toggled(pickedIds, [id]))}
          />
        </Sheet>
      )}
    </>
  );
}
