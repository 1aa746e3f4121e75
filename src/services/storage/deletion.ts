import { countryOfLocale } from '../../domain/profile/countries';
import { emptyProfile } from '../../domain/profile/emptyProfile';
import { DEFAULT_SETTINGS } from '../../domain/settings/defaults';
import { FOLDERS } from '../../domain/storage/folders';
import { sharedClipsFolderOf } from '../audio/sessionAudio';
import type { Core } from '../core';
import type { Monitoring } from '../monitoring';
import type { Jobs } from './jobs';

/** Files go before rows: on a full disk, the database needs the room that they leave. */
export function createDeletion(
  { device, database, stores }: Core,
  monitoring: Monitoring,
  jobs: Jobs,
) {
  const { files } = device;

  return {
    async removeSession(id: string) {
      await jobs.finished();
      const session = database.sessions.find(id);
      if (!session) {
        return;
      }
      if (session.state === 'recording' && stores.monitoring.getState().status !== 'idle') {
        throw new Error('Stop and save the session first.');
      }
      await files.remove(session.audioUri);
      await files.remove(sharedClipsFolderOf(id));
      database.sessions.remove(id);
      stores.shell.setState(({ notices }) => ({
        notices: notices.filter(notice => notice.sessionId !== id),
      }));
    },

    removeEverything: () =>
      monitoring.whileStopped(async () => {
        await jobs.finished();
        await files.remove(FOLDERS.audio);
        await files.remove(FOLDERS.exports);
        await files.clearTemporary();

        const { disclaimerAccepted } = stores.settings.getState();
        database.transaction(() => {
          database.removeAllRecords();
          database.settings.save({ disclaimerAccepted });
        });
        stores.settings.setState({ ...DEFAULT_SETTINGS, disclaimerAccepted });
        stores.profile.setState(emptyProfile(countryOfLocale(device.info.locale)));
        stores.shell.setState({ notices: [], alert: null });
        database.compact();
      }),
  };
}
