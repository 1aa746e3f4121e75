import { writeFile } from 'node:fs/promises';
import { writeBackup } from '../../src/services/backup/backup';
import type { Core } from '../../src/services/core';
import { blocksOf } from '../standIns/fileBlocks';

/** Backs up an app that runs on a headless device, to a file on this computer. */
export async function saveSampleBackup(core: Core, target: string) {
  const { files } = core.device;
  const { path } = await writeBackup(core, () => {});
  await writeFile(target, blocksOf(files, path, 0, (await files.size(path))!));
}
