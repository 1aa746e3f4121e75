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
import { countOf } from '../../domain/text/format';
import { IncidentList, toggled } from '../incidents/IncidentList';
import { WEIGHTING_OPTIONS } from '../settings/texts';
import type { SelectionState } from './useSelection';

export function IncidentChoice({
  selection,
  availableIds,
  chosenCount,
  hasBothUnits,
  setWeighting,
  setExcludedIds,
}: SelectionState) {
  const [choosing, setChoosing] = useState(false);
  const { excludedIds, weighting } = selection;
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
                onPress={() => setExcludedIds(isAll ? availableIds : [])}
              />
              <Button label="Done" onPress={() => setChoosing(false)} />
            </ButtonRow>
          }
        >
          <IncidentList
            filter={selection}
            isSelected={id => !excludedIds.includes(id)}
            onPress={id => setExcludedIds(toggled(excludedIds, id))}
          />
        </Sheet>
      )}
    </>
  );
}
