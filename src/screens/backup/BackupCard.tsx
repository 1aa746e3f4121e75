import { useState } from 'react';
import { Button, ButtonRow, Caption, Card, Facts } from '../../components/ui';
import { formatDateAndClock } from '../../domain/text/format';
import { useIsMonitoring, useQuery, useStore } from '../../hooks';
import { useAppNavigation } from '../routes';
import { BackupSheet } from './BackupSheet';
import { RestoreSheet } from './RestoreSheet';

export function BackupCard() {
  const navigation = useAppNavigation();
  const lastBackupAt = useStore('settings', settings => settings.lastBackupAt);
  const [sheet, setSheet] = useState<'backup' | 'restore' | null>(null);
  const present = useQuery(database => sheet === 'restore' && database.storage.counts(), [sheet]);
  const isMonitoring = useIsMonitoring();
  const close = () => setSheet(null);

  return (
    <Card title="Backup">
      <Facts
        facts={{
          'Last backup': lastBackupAt ? formatDateAndClock(lastBackupAt) : 'None yet',
        }}
      />
      <Caption>
        Your records live only on this phone. A backup brings them back if it is lost, broken or
        replaced.
      </Caption>
      <ButtonRow>
        <Button small label="Back up" icon="box-archive" onPress={() => setSheet('backup')} />
        <Button
          small
          label="Restore"
          icon="clock-rotate-left"
          kind="outlined"
          onPress={() => setSheet('restore')}
        />
      </ButtonRow>
      {sheet === 'backup' && <BackupSheet onClose={close} />}
      {present && (
        <RestoreSheet
          present={present}
          isMonitoring={isMonitoring}
          onFreeSpace={neededBytes => navigation.navigate('FreeSpace', { neededBytes })}
          onClose={close}
        />
      )}
    </Card>
  );
}
