import { useEffect, useState } from 'react';
import { Button, Point, Sheet, showToast } from '../../components/ui';
import { formatBytes } from '../../domain/text/format';
import { useIsMonitoring, useJobProgress, useQuery, useRuntime } from '../../hooks';
import type { BackupPlan } from '../../services/backup/backup';
import { useAppNavigation } from '../routes';
import { JobProgress } from '../storage/JobProgress';
import { CountFigures, Failure, SheetContent } from './sheetParts';

export function BackupSheet({ onClose }: { onClose(): void }) {
  const { backup, jobs } = useRuntime();
  const navigation = useAppNavigation();
  const progress = useJobProgress('backup');
  const isMonitoring = useIsMonitoring();
  const isReviewWaiting = useQuery(database => database.reviews.waiting().length > 0, []);
  const [plan, setPlan] = useState<BackupPlan | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    backup.plan().then(setPlan, setError);
  }, [backup]);

  async function save() {
    setError(null);
    if (await backup.save().catch(setError)) {
      onClose();
      showToast('done', 'Backup saved', 'Keep a copy somewhere other than this phone.');
    }
  }

  function freeSpace(neededBytes: number) {
    onClose();
    navigation.navigate('FreeSpace', { neededBytes });
  }

  return (
    <Sheet
      title="Back up"
      onClose={progress === null ? onClose : jobs.cancel}
      footer={
        progress === null ? (
          <Button label="Save backup" icon="box-archive" busy={!plan && !error} onPress={save} />
        ) : (
          <JobProgress label="Making the backup" fraction={progress} />
        )
      }
    >
      <SheetContent>
        {error && <Failure title="No backup was saved" error={error} onFreeSpace={freeSpace} />}
        {plan && <CountFigures counts={plan.counts} />}
        <Point
          icon="file-zipper"
          title={plan ? `One ZIP file of about ${formatBytes(plan.bytes)}` : 'One ZIP file'}
          text="It holds every record, draft and export, and each incident’s clip, but not the rest of a night’s audio."
        />
        <Point
          icon="lock-open"
          title="It is not encrypted"
          text="Anyone who has the file can read your diary and hear the clips. Save it somewhere private, away from this phone."
        />
        {isReviewWaiting && (
          <Point
            icon="list-check"
            title="A session waits for review"
            text="Its sounds are in a backup only once the review has logged them."
          />
        )}
        {isMonitoring && (
          <Point
            icon="microphone"
            title="The running session is left out"
            text="Monitoring goes on. Your next backup will hold it."
          />
        )}
      </SheetContent>
    </Sheet>
  );
}
