import { useState } from 'react';
import { useStore } from 'zustand';
import { Button, Point, Sheet, showToast } from '../../components/ui';
import { holdsNothing, type RecordCounts } from '../../domain/backup/manifest';
import { STOP_FIRST } from '../../domain/sessions/notices';
import { useLauncher } from '../../hooks';
import type { InspectedBackup } from '../../services/backup/unpack';
import { CancellableProgress } from '../storage/JobProgress';
import { RestorePreview } from './RestorePreview';
import { Failure, SheetContent } from './sheetParts';

interface Props {
  /** What the phone holds now. Null when that cannot be read. */
  present: RecordCounts | null;
  isMonitoring?: boolean;
  onFreeSpace?(neededBytes: number): void;
  onClose(): void;
}

/** It needs no runtime and no navigator, so that it also works on a damaged database. */
export function RestoreSheet({ present, isMonitoring, onFreeSpace, onClose }: Props) {
  const { restore, jobs } = useLauncher();
  const job = useStore(jobs().state);
  const isWorking = job.kind === 'restore';
  const [backup, setBackup] = useState<InspectedBackup | null>(null);
  const [error, setError] = useState<Error | null>(null);

  function choose() {
    setError(null);
    restore.choose().then(setBackup, setError);
  }

  async function replace(chosen: InspectedBackup) {
    if (await restore.replaceWithChosen(chosen).catch(setError)) {
      showToast('done', 'Backup restored');
    }
    setBackup(null);
  }

  function close() {
    if (backup) {
      restore.discardChosen();
    }
    onClose();
  }

  function freeSpace(neededBytes: number) {
    close();
    onFreeSpace?.(neededBytes);
  }

  const progress = (
    <CancellableProgress
      label={backup ? 'Unpacking and checking' : 'Reading the file'}
      fraction={job.progress}
      cancelling={job.cancelling}
      onCancel={jobs().cancel}
    />
  );
  const isEmpty = present !== null && holdsNothing(present);
  const button = backup ? (
    <Button
      label={isEmpty ? 'Restore' : 'Replace and restore'}
      kind={isEmpty ? 'primary' : 'destructive'}
      onPress={() => replace(backup)}
    />
  ) : (
    <Button
      label="Choose the file"
      icon="folder-open"
      whyDisabled={isMonitoring && STOP_FIRST}
      onPress={choose}
    />
  );

  return (
    <Sheet
      title="Restore a backup"
      onClose={isWorking ? jobs().cancel : close}
      footer={isWorking ? progress : button}
    >
      <SheetContent>
        {error && (
          <Failure
            title="Nothing was changed"
            error={error}
            onFreeSpace={onFreeSpace && freeSpace}
          />
        )}
        {backup && <RestorePreview backup={backup} present={present} />}
        {!backup && !error && (
          <Point
            icon="file-zipper"
            title="Find your backup"
            text="Its name starts with “earwitness-backup”. You will see what it holds before anything changes."
          />
        )}
      </SheetContent>
    </Sheet>
  );
}
