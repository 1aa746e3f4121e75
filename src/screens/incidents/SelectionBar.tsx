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
import { countOf, formatCount } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import type { NoiseType } from '../../types';
import { useDeleteIncidents } from './useDeleteIncidents';
import { useInBatches } from './useInBatches';
import { useSetAside } from './useSetAside';

interface Props {
  ids: string[];
  areSetAside: boolean;
  onSelectAll(): void;
  onDone(): void;
}

export function SelectionBar({ ids, areSetAside, onSelectAll, onDone }: Props) {
  const { incidents } = useRuntime();
  const inBatches = useInBatches();
  const [choosingType, setChoosingType] = useState(false);
  const [askToDelete, dialog] = useDeleteIncidents(ids, onDone);
  const setAside = useSetAside(ids, areSetAside, onDone);
  const disabled = ids.length === 0;
  const counted = countOf(ids.length, 'incident');

  const setType = (type: NoiseType) =>
    attempt('Could not save the type', async () => {
      await inBatches(ids, batch => incidents.setType(batch, type));
      onDone();
      showToast('done', `${counted} named ${NOISE_TYPES[type].label}`);
    });

  return (
    <Footer>
      <Row>
        <IconButton label="Stop selecting" icon="xmark" onPress={onDone} />
        <Fill>
          <Text weight="medium" aria-live="polite">
            {disabled ? 'Tick some rows' : `${formatCount(ids.length)} selected`}
          </Text>
        </Fill>
        <LinkButton label="Select all" onPress={onSelectAll} />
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
