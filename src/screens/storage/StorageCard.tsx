import { useState } from 'react';
import { attempt, Button, Caption, Card, Facts, showToast } from '../../components/ui';
import { countOf, formatBytes } from '../../domain/text/format';
import { useFreeBytes, useQuery, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';

export function StorageCard() {
  const { deletion } = useRuntime();
  const [ask, dialog] = useConfirm();
  const [deleting, setDeleting] = useState(false);
  const sessions = useQuery(database => database.sessions.totals(), []);
  const exported = useQuery(database => database.exports.totals(), []);
  const freeBytes = useFreeBytes();

  const askToDelete = () =>
    ask({
      title: 'Delete all data?',
      body: 'Monitoring stops. Every session, recording, incident, note and export is deleted for good, with your profile. Settings return to their defaults.',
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
          [`Audio of ${countOf(sessions.count, 'session')}`]: formatBytes(sessions.bytes),
          [countOf(exported.count, 'export')]: formatBytes(exported.bytes),
          'Free on this phone': freeBytes !== null && formatBytes(freeBytes),
        }}
      />
      <Caption>
        A night takes about 0.9 GB. To free most of it, open the session and choose Keep only the
        clips.
      </Caption>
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
