import { Caption, Card, SwitchRow } from '../../components/ui';
import { formatBytes } from '../../domain/text/format';
import { useSettings } from '../../hooks';
import { useSaveSettings } from '../forms/useSave';
import { WHAT_FREEING_DOES } from './wording';

export function SpareAudioCard({ spareBytes }: { spareBytes: number }) {
  const save = useSaveSettings();
  return (
    <Card title="The rest of the audio" summary={formatBytes(spareBytes)}>
      <Caption>{WHAT_FREEING_DOES}</Caption>
      <SwitchRow
        label="Free it after every review"
        value={useSettings().freeAudioAfterReview}
        onChange={freeAudioAfterReview => save({ freeAudioAfterReview })}
      />
    </Card>
  );
}
