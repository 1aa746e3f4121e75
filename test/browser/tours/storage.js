import { randomUUID } from 'node:crypto';
import { backupStepsIn, zeroFirstPage } from '../backupSteps';
import { storeNamed } from '../fixtures';
import { stepsIn } from '../steps';

/** Backing up, freeing space, restoring, and a damaged database. It ends on a store of its own. */
export async function tourStorage(page, look) {
  const { tap, openTab, confirm, onboard } = stepsIn(page);
  const { saveBackup, chooseFile } = backupStepsIn(page);

  await openTab('Settings');
  await tap('Back up');
  await page.getByText(/^One ZIP file of about/).waitFor();
  await look('backup');
  await confirm('Close');
  await tap(/^Free up space/);
  await look('free-space');

  // An empty store is backed up at once.
  const store = storeNamed(randomUUID());
  await page.goto(`/?store=${store.name}`);
  await tap('Restore a backup');
  await look('restore');
  await chooseFile({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('A photo') });
  await page.getByText('Nothing was changed').waitFor();
  await look('restore-refused');
  await confirm('Close');
  await onboard();
  await openTab('Settings');
  await tap('Back up');
  const backup = await saveBackup();
  await look('backup-saved');
  await tap('Restore');
  await chooseFile(backup);
  await page.getByText('It replaces what is on this phone').waitFor();
  await look('restore-question');
  await confirm('Close');
  await tap(/^Free up space/);
  await look('free-space-empty');

  zeroFirstPage(store);
  await page.reload();
  await page.getByText('Your records are damaged').waitFor();
  await look('damaged');
  await tap(/^Share the files/);
  await look('damaged-files');
  await confirm('Close');
  await tap(/^Erase everything/);
  await look('damaged-erase');
}
