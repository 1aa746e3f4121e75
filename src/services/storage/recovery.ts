import { FOLDERS } from '../../domain/storage/folders';
import type { Core } from '../core';
import { closeSession } from '../monitoring/closeSession';
import { raiseNotice } from '../monitoring/notices';
import { removeLoose } from './looseFiles';
import { adoptUnlistedAudio } from './unlistedAudio';

/** After a kill, deleted rows linger in the database file until its log is moved into it. */
async function dropDeletedText({ database }: Core) {
  const { usedBytes, unusedBytes } = database.storage.databaseSize();
  if (unusedBytes > 10 * usedBytes) {
    database.compact();
  } else {
    database.checkpoint();
  }
}

/**
 * Clears up after the last process, before the microphone opens. A step that fails never keeps the
 * resident from their records, and is tried again at the next launch.
 */
export async function recover(core: Core) {
  const { device, database, stores } = core;
  stores.shell.setState({ notices: database.notices.newestFirst() });
  await Promise.allSettled([
    device.notifier.clearOngoing(),
    device.files.clearTemporary(),
    device.files.remove(FOLDERS.staging),
    ...database.looseFiles.all().map(path => removeLoose(core, path)),
  ]);
  await closeSession(core, 'killed').catch(() => raiseNotice(core, 'databaseWriteFailed', null));
  await Promise.allSettled([adoptUnlistedAudio(core), dropDeletedText(core)]);
}
