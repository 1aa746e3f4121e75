import { createDatabase } from './database';
import { countryOfLocale } from './domain/profile/countries';
import { emptyProfile } from './domain/profile/emptyProfile';
import { DEFAULT_SETTINGS } from './domain/settings/defaults';
import { createPlayback } from './services/audio/playback';
import { createSessionAudio } from './services/audio/sessionAudio';
import { createBackup } from './services/backup/backup';
import { createCaseServices } from './services/case';
import { createIncidents } from './services/diary/incidents';
import { createLiveMeter } from './services/meter/liveMeter';
import { createMicrophoneOwner } from './services/meter/microphoneOwner';
import { createMonitoring } from './services/monitoring';
import { createEvidence } from './services/paperwork/evidence';
import { createExporting } from './services/paperwork/exporting';
import { createReview } from './services/review';
import { createSending } from './services/sending';
import { createPermissions } from './services/settings/permissions';
import { createPreferences } from './services/settings/preferences';
import { createDeletion } from './services/storage/deletion';
import { createJobs } from './services/storage/jobs';
import { recover } from './services/storage/recovery';
import { createStores } from './store';
import type { Device, NotificationAction } from './types';

/** Builds the app on a device. It rejects when the database will not open. */
export async function startRuntime(device: Device) {
  const database = createDatabase(await device.openDatabase());
  const stores = createStores(
    database.settings.load(DEFAULT_SETTINGS),
    database.profile.load(emptyProfile(countryOfLocale(device.info.locale))),
    database.revision,
  );
  const core = { device, database, stores };

  const permissions = createPermissions(core);
  await Promise.all([recover(core), permissions.refresh()]);

  const microphone = createMicrophoneOwner(device.microphone);
  const monitoring = createMonitoring(core, microphone, permissions);
  const jobs = createJobs(core);
  const exporting = createExporting(core, jobs);

  return {
    ...core,
    permissions,
    monitoring,
    jobs,
    exporting,
    evidence: createEvidence(core),
    liveMeter: createLiveMeter(core, microphone),
    playback: createPlayback(core, microphone),
    preferences: createPreferences(core),
    incidents: createIncidents(core),
    sessionAudio: createSessionAudio(core, jobs),
    ...createCaseServices(core, exporting, jobs),
    sending: createSending(core, exporting, jobs),
    backup: createBackup(core, jobs),
    review: createReview(core),
    deletion: createDeletion(core, monitoring, jobs),

    async handleNotificationAction(action: NotificationAction) {
      if (action === 'stop') {
        await monitoring.stopAndSave();
      } else {
        stores.shell.setState({ tapped: action });
      }
    },
  };
}

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;
