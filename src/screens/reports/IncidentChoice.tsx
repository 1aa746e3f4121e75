import { useState } from 'react';
import {
  Caption,
  Field,
  Fill,
  LinkButton,
  LinkTile,
  NoticeCard,
  Row,
  Segmented,
} from '../../components/ui';
import { countOf, formatCount } from '../../domain/text/format';
import { useQuery } from '../../hooks';
import { WEIGHTING_OPTIONS } from '../settings/texts';
import { ChoiceSheet } from './ChoiceSheet';
import type { SelectionState } from './useSelection';

export function IncidentChoice(state: SelectionState) {
  const { selection, availableCount, chosenCount } = state;
  const [choosing, setChoosing] = useState(false);
  const hasAny = useQuery(database => !!database.incidents.extent(), []);
  const summary = `${formatCount(chosenCount)} of ${countOf(availableCount, 'incident')}`;

  if (availableCount === 0) {
    return (
      <NoticeCard
        title="No incidents in this range"
        body={
          hasAny
            ? 'Your diary has some on other dates.'
            : 'A document needs at least one. Monitor a night, or add to your diary.'
        }
        actions={
          hasAny ? [{ label: 'Use all dates', onPress: () => state.setDates('all') }] : undefined
        }
      />
    );
  }
  return (
    <>
      {state.hasBothUnits && (
        <Field label="Unit" hint="These dates hold both units, and a document holds one.">
          <Segmented
            label="Unit"
            options={WEIGHTING_OPTIONS}
            value={selection.weighting}
            onChange={state.setWeighting}
          />
        </Field>
      )}
      <LinkTile
        icon="list-check"
        title={summary}
        text={
          chosenCount > 0 ? 'Choose which to include' : 'A document needs at least one incident'
        }
        onPress={() => setChoosing(true)}
      />
      {selection.pickedIds && (
        <Row>
          <Fill>
            <Caption>You picked these, so new incidents stay out.</Caption>
          </Fill>
          <LinkButton label="Include all" onPress={state.includeAll} />
        </Row>
      )}
      {choosing && <ChoiceSheet {...state} title={summary} onClose={() => setChoosing(false)} />}
    </>
  );
}
