import { useState } from 'react';
import { attempt, Button, Card, Facts, LinkTile, showToast } from '../../components/ui';
import { countOf, formatBytes } from '../../domain/text/format';
import { useFreeBytes, useQuery, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { useAppNavigation } from '../routes';

export function StorageCard() {
  const { deletion } = useRuntime();
  const navigation = useAppNavigation();
  const [ask, dialog] = useConfirm();
  const [deleting, setDeleting] = useState(false);
  const sessions = useQuery(database => database.sessions.totals(), []);
  const exported = useQuery(database => database.exports.totals(), []);
  const freeBytes = useFreeBytes();

  const askToDelete = () =>
    ask({
      title: 'Delete all data?',
      body: 'Monitoring stops. Every session, incident, draft and export is deleted for good, with all audio, your case and your profile. Settings return to their defaults. Backups and files that you have sent stay where they are.',
      confirmLabel: 'Delete all',
      async onConfirm() {
        setDeleting(true);
        if (await attempt('Not everything was deleted', deletion.removeEverything)) {
          showToast('done', 'All data deleted');
        }
        setDeleting(false);
      },
    });

  return (
    <Card title="Storage" summary={`${formatBytes(sessions.bytes + exported.bytes)} used`}>
      <Facts
        facts={{
          [`Audio of ${countOf(sessions.count, 'session')}`]:
            sessions.count > 0 && formatBytes(sessions.bytes),
          [countOf(exported.count, 'export')]: exported.count > 0 && formatBytes(exported.bytes),
          'Free on this phone': freeBytes !== null && formatBytes(freeBytes),
        }}
      />
      <LinkTile
        icon="scissors"
        title="Free up space"
        text="A night takes about 0.9 GB"
        onPress={() => navigation.navigate('FreeSpace')}
      />
      <Button
        label="Delete all data"
        icon="trash-can"
        kind="destructive"
        busy={deleting}
        onPress={askToDelete}
      />
      {dialog}
    </Card>
  );
}
