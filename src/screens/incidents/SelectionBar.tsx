import { useState } from 'react';
import { NOISE_TYPE_OPTIONS, NOISE_TYPES } from '../../components/incidents';
import { Footer } from '../../components/layout';
import {
  attempt,
  Button,
  ButtonRow,
  Fill,
  IconButton,
  LinkButton,
  OptionSheet,
  Row,
  showToast,
  Text,
} from '../../components/ui';
import type { IncidentFilter } from '../../database/incidentFilter';
import { countOf } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import type { NoiseType } from '../../types';
import { useDeleteIncidents } from './useDeleteIncidents';

interface Props {
  filter: IncidentFilter;
  ids: string[];
  /** Null leaves select mode. */
  onChange(ids: string[] | null): void;
}

export function SelectionBar({ filter, ids, onChange }: Props) {
  const { database, incidents } = useRuntime();
  const [choosingType, setChoosingType] = useState(false);
  const [askToDelete, dialog] = useDeleteIncidents(ids, () => onChange(null));
  const counted = countOf(ids.length, 'incident');

  const setType = (type: NoiseType) =>
    attempt('Could not set the type', () => {
      incidents.setType(ids, type);
      onChange(null);
      showToast('done', `${counted} set to ${NOISE_TYPES[type].label}`);
    });

  return (
    <Footer>
      <Row>
        <IconButton label="Stop selecting" icon="xmark" onPress={() => onChange(null)} />
        <Fill>
          <Text weight="medium" aria-live="polite">
            {ids.length} selected
          </Text>
        </Fill>
        <LinkButton
          label="Select all"
          onPress={() => onChange(database.incidents.starts(filter).map(({ id }) => id))}
        />
      </Row>
      <ButtonRow>
        <Button
          label="Delete"
          icon="trash-can"
          kind="outlined"
          disabled={ids.length === 0}
          onPress={askToDelete}
        />
        <Button
          label="Set type"
          icon="tag"
          disabled={ids.length === 0}
          onPress={() => setChoosingType(true)}
        />
      </ButtonRow>
      {choosingType && (
        <OptionSheet
          title={`Type of ${counted}`}
          options={NOISE_TYPE_OPTIONS}
          onChoose={setType}
          onClose={() => setChoosingType(false)}
        />
      )}
      {dialog}
    </Footer>
  );
}
