import { Button, ButtonRow, Card, Progress } from '../../components/ui';
import { useRuntime, useStore } from '../../hooks';
import { useOpenLetter } from '../letter/useOpenLetter';
import { useAppNavigation } from '../routes';
import { ExportCsvButton } from './ExportCsvButton';
import { EXPORT_NAMES } from './ExportList';
import { LooseEnd } from './LooseEnd';
import { MissingSender } from './MissingSender';
import { useMakeAndShare } from './useMakeAndShare';
import type { SelectionState } from './useSelection';

export function MakeCard(state: SelectionState) {
  const { selection } = state;
  const { evidence, exporting } = useRuntime();
  const navigation = useAppNavigation();
  const makeAndShare = useMakeAndShare();
  const openLetter = useOpenLetter();
  const job = useStore('job', running => running);
  const disabled = state.chosenCount === 0 || job.kind !== null;

  return (
    <Card
      title="Paperwork"
      action={{ label: 'Edit profile', onPress: () => navigation.navigate('Profile') }}
    >
      <LooseEnd {...state} />
      {state.chosenCount > 0 && <MissingSender />}
      <Button
        label="Make PDF"
        icon="file-pdf"
        disabled={disabled}
        onPress={() => makeAndShare(() => exporting.makeReport(evidence.gather(selection)))}
      />
      <ButtonRow>
        <Button
          label="Make letter"
          icon="envelope"
          kind="outlined"
          disabled={disabled}
          onPress={() => openLetter(selection)}
        />
        <ExportCsvButton
          disabled={disabled}
          onExport={style =>
            makeAndShare(() => exporting.makeCsv(evidence.gather(selection), style))
          }
        />
      </ButtonRow>
      <Button
        label="Send evidence"
        icon="paper-plane"
        kind="outlined"
        disabled={disabled}
        onPress={() => navigation.navigate('SendEvidence', { selection })}
      />
      {job.kind && (
        <Progress
          label={job.kind in EXPORT_NAMES ? 'Making the file' : 'Waiting for other work to finish'}
          fraction={job.progress}
        />
      )}
    </Card>
  );
}
