import { quietSpansOfWeek } from '../../domain/hours/quietHours';
import type { Profile, Settings } from '../../types';
import type { Core } from '../core';

/** Settings and profile reach their stores only once they are stored. */
export const createPreferences = ({ database, stores }: Core) => ({
  saveSettings(changes: Partial<Settings>) {
    const { quietHours } = changes;
    database.transaction(() => {
      database.settings.save(changes);
      // Residents often set their hours just before the first letter.
      if (quietHours) {
        database.incidents.markQuiet(quietSpansOfWeek(quietHours));
      }
    });
    stores.settings.setState(changes);
  },

  saveProfile(changes: Partial<Profile>) {
    database.transaction(() => database.profile.save(changes));
    stores.profile.setState(changes);
  },
});
