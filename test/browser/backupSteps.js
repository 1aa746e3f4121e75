import { writeFileSync } from 'node:fs';
import { stepsIn } from './steps';

export function backupStepsIn(page) {
  const { confirm } = stepsIn(page);
  return {
    /** Gives the path of the downloaded file. */
    async saveBackup() {
      const [download] = await Promise.all([page.waitForEvent('download'), confirm('Save backup')]);
      await page.getByText('Backup saved').waitFor();
      return download.path();
    },

    async chooseFile(file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        confirm('Choose the file'),
      ]);
      await chooser.setFiles(file);
    },
  };
}

export const zeroFirstPage = store =>
  writeFileSync(store.pathOf('earwitness.db'), Buffer.alloc(4096), { flag: 'r+' });
