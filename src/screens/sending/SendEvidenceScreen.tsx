import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Loading } from '../../components/layout';
import { attempt, EmptyState } from '../../components/ui';
import type { PackContents } from '../../domain/sending/pack';
import { formatRange } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { PackChooser } from './PackChooser';

export function SendEvidenceScreen({ route, navigation }: ScreenProps<'SendEvidence'>) {
  const { selection, letterExportId } = route.params;
  const { sending } = useRuntime();
  const [contents, setContents] = useState<PackContents | null>(null);

  // Again on return, since making room may have freed or deleted audio.
  useFocusEffect(
    useCallback(() => {
      attempt('Could not gather the evidence', async () =>
        setContents(await sending.prepare(selection, letterExportId)),
      ).then(isReady => isReady || navigation.goBack());
    }, [sending, selection, letterExportId, navigation]),
  );

  return (
    <StackPage kind={formatRange(selection.range)} title="Send evidence">
      {!contents ? (
        <Loading label="Gathering the evidence" />
      ) : contents.evidence.incidents.length > 0 ? (
        <PackChooser contents={contents} />
      ) : (
        <EmptyState
          icon="paper-plane"
          title="Nothing to send"
          help="No chosen incident is left in these dates. Choose others in Reports."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </StackPage>
  );
}
