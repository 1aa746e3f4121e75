import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { backupStepsIn, zeroFirstPage } from '../backupSteps';
import { storeNamed } from '../fixtures';
import { stepsIn } from '../steps';

/** Backing up, restoring, freeing space, and a damaged database. It ends on another store. */
export async function tourStorage(page, look) {
  const { tap, openTab, confirm } = stepsIn(page);
  const { saveBackup, chooseFile } = backupStepsIn(page);

  await openTab('Settings');
  await tap('Back up');
  await page.getByText(/^One ZIP file of about/).waitFor();
  await look('backup');
  const backup = await saveBackup();
  await look('backup-saved');

  await tap('Restore');
  await look('restore');
  await chooseFile({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('A photo') });
  await page.getByText('Nothing was changed').waitFor();
  await look('restore-refused');
  await chooseFile(backup);
  await page.getByText('It replaces what is on this phone').waitFor();
  await look('restore-question');
  await confirm('Close');

  await tap(/^Free up space/);
  await look('free-space');

  const sample = storeNamed(await page.locator('html').getAttribute('data-store'));
  const damaged = storeNamed(randomUUID());
  cpSync(sample.pathOf(''), damaged.pathOf(''), { recursive: true });
  zeroFirstPage(damaged);
  await page.goto(`/?store=${damaged.name}`);
  await page.getByText('Your records are damaged').waitFor();
  await look('damaged');
  await tap(/^Share the files/);
  await look('damaged-files');
  await confirm('Close');
  await tap(/^Erase everything/);
  await look('damaged-erase');
}
