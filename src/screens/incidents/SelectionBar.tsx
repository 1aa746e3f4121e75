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
import { countOf, formatCount } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import type { NoiseType } from '../../types';
import { useDeleteIncidents } from './useDeleteIncidents';
import { useSetAside } from './useSetAside';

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
  const setAside = useSetAside(ids, filter.setAside === 'only', () => onChange(null));
  const disabled = ids.length === 0;
  const counted = countOf(ids.length, 'incident');

  const setType = (type: NoiseType) =>
    attempt('Could not save the type', () => {
      incidents.setType(ids, type);
      onChange(null);
      showToast('done', `${counted} named ${NOISE_TYPES[type].label}`);
    });

  return (
    <Footer>
      <Row>
        <IconButton label="Stop selecting" icon="xmark" onPress={() => onChange(null)} />
        <Fill>
          <Text weight="medium" aria-live="polite">
            {disabled ? 'Tick some rows' : `${formatCount(ids.length)} selected`}
          </Text>
        </Fill>
        <LinkButton label="Select all" onPress={() => onChange(database.incidents.ids(filter))} />
      </Row>
      <ButtonRow>
        <Button label="Delete" kind="outlined" small disabled={disabled} onPress={askToDelete} />
        <Button {...setAside} kind="outlined" small disabled={disabled} />
        <Button label="Name" small disabled={disabled} onPress={() => setChoosingType(true)} />
      </ButtonRow>
      {choosingType && (
        <OptionSheet
          title={`Name ${counted}`}
          options={NOISE_TYPE_OPTIONS}
          onChoose={setType}
          onClose={() => setChoosingType(false)}
        />
      )}
      {dialog}
    </Footer>
  );
}
