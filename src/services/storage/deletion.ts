import { countryOfLocale } from '../../domain/profile/countries';
import { emptyProfile } from '../../domain/profile/emptyProfile';
import { STOP_FIRST } from '../../domain/sessions/notices';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import { FOLDERS } from '../../domain/storage/folders';
import { totalBytesOf } from '../../domain/storage/freeSpace';
import { isMonitoring } from '../../store/monitoring';
import { AUDIO_COPIES_FOLDER } from '../audio/audioCopies';
import type { Core } from '../core';
import type { Monitoring } from '../monitoring';
import type { Jobs } from './jobs';
import { removeWithFiles } from './looseFiles';

export function createDeletion(core: Core, monitoring: Monitoring, jobs: Jobs) {
  const { device, database, stores } = core;
  const { files } = device;

  async function removeSession(id: string) {
    const session = database.sessions.find(id);
    if (!session) {
      return;
    }
    if (session.state === 'recording' && isMonitoring(stores.monitoring.getState())) {
      throw new Error(STOP_FIRST);
    }
    await removeWithFiles(core, [session.audioUri, AUDIO_COPIES_FOLDER], () =>
      database.sessions.remove(id),
    );
    stores.shell.setState(({ notices }) => ({
      notices: notices.filter(notice => notice.sessionId !== id),
    }));
  }

  async function removeEverything() {
    await device.notifier.clearAll();
    await files.clearTemporary();
    // One by one: a folder that stayed listed as loose would take later sessions with it.
    const folders = [FOLDERS.audio, FOLDERS.exports, FOLDERS.staging];
    const listed = (await Promise.all(folders.map(folder => files.list(folder)))).flat();
    const { disclaimerAccepted } = stores.settings.getState();
    // SQLite then empties a table at once. Row by row, it takes thirty times as long.
    database.storage.enforceForeignKeys(false);
    try {
      await removeWithFiles(
        core,
        listed.map(({ path }) => path),
        () => {
          database.removeAllRecords();
          database.settings.save({ disclaimerAccepted });
        },
      );
    } finally {
      database.storage.enforceForeignKeys(true);
      // The rows may be gone even though a file would not go.
      stores.settings.setState(database.settings.load(DEFAULT_SETTINGS));
      stores.profile.setState(
        database.profile.load(emptyProfile(countryOfLocale(device.info.locale))),
      );
      stores.shell.setState({
        notices: database.notices.newestFirst(),
        alert: null,
        stoppedBy: null,
      });
    }
    await Promise.all(folders.map(folder => files.remove(folder)));
    database.compact();
  }

  return {
    removeSession: (id: string) => jobs.runDeletion(() => removeSession(id)),
    bytesOfTemporaryCopies: () => files.list(FOLDERS.temporary).then(totalBytesOf),
    removeTemporaryCopies: () => jobs.runDeletion(() => files.clearTemporary()),
    removeEverything: () => monitoring.whileStopped(() => jobs.runDeletion(removeEverything)),
  };
}
