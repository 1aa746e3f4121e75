import { Button, ButtonRow, Caption, Card, Progress } from '../../components/ui';
import { COUNTRIES } from '../../domain/profile/countries';
import { letterProfileSchema } from '../../domain/profile/formRules';
import { useProfile, useRuntime, useStore } from '../../hooks';
import type { Selection } from '../../types';
import { useAppNavigation } from '../routes';
import { useMakeAndShare } from './useMakeAndShare';

export function MakeCard({ selection, isEmpty }: { selection: Selection; isEmpty: boolean }) {
  const { evidence, exporting } = useRuntime();
  const navigation = useAppNavigation();
  const makeAndShare = useMakeAndShare();
  const profile = useProfile();
  const job = useStore('job', state => state);
  const disabled = isEmpty || job.kind !== null;

  const openLetter = () =>
    letterProfileSchema.safeParse(profile).success
      ? navigation.navigate('Letter', { selection })
      : navigation.navigate('Profile', { thenLetter: selection });

  return (
    <Card
      title="Paperwork"
      action={{ label: 'Edit profile', onPress: () => navigation.navigate('Profile') }}
    >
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
          onPress={openLetter}
        />
        <Button
          label="Export CSV"
          icon="table"
          kind="outlined"
          disabled={disabled}
          onPress={() => makeAndShare(() => exporting.makeCsv(evidence.gather(selection)))}
        />
      </ButtonRow>
      {job.kind ? (
        <Progress label="Making the file" fraction={job.progress} />
      ) : (
        <Caption>
          Send the PDF report with your letter. Language and paper size follow your profile:{' '}
          {COUNTRIES[profile.country].name}.
        </Caption>
      )}
    </Card>
  );
}
