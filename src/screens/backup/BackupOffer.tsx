import { useState } from 'react';
import { LinkTile } from '../../components/ui';
import { isBackupDue } from '../../domain/backup/offer';
import { formatDate } from '../../domain/text/format';
import { useQuery, useStore, useToday } from '../../hooks';
import { BackupSheet } from './BackupSheet';

/** One quiet row, once evidence has gone two weeks without a backup. */
export function BackupOffer() {
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const lastBackupAt = useStore('settings', settings => settings.lastBackupAt);
  const since = useQuery(
    database => database.storage.firstLoggedSince(lastBackupAt),
    [lastBackupAt],
  );

  return (
    <>
      {since && isBackupDue(since, today) && (
        <LinkTile
          icon="box-archive"
          title="Back up your evidence"
          text={`Nothing since ${formatDate(since)} is backed up`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && <BackupSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
