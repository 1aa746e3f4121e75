import { createDatabase } from '../../src/database';
import { everyDay } from '../../src/domain/hours/quietHours';
import { COUNTRIES } from '../../src/domain/profile/countries';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { dayOf, HOUR_MS, shiftDay, stamp } from '../../src/domain/time/timestamps';
import type { Clock, Day, Profile, Settings, Sql } from '../../src/types';
import { addAccounts, addCase, addWrittenEntries } from './dispute';
import { planLastNight } from './lastNight';
import { LATEST_OFFSET_DB, planSessions } from './nights';
import { PROFILES } from './people';
import { createRandom } from './random';
import { addSession, type Seeding } from './sessions';

export const SAMPLE_NIGHTS = 42;

interface SampleOptions extends Pick<Seeding, 'clock' | 'writeAudio'> {
  seed?: number;
  nights?: number;
  /** An average: weekends have more. */
  incidentsPerNight?: number;
  /** The morning on which the last night ends. */
  endDay?: Day;
  profile?: Profile;
  /** False makes audio for the last night alone. */
  withClips?: boolean;
}

/** Yesterday until 08:00, so that no sample night ends in the future. */
export const latestMorning = (clock: Clock): Day => dayOf(stamp(clock, clock.now() - 8 * HOUR_MS));

/** Fills an empty database with a resident who is past onboarding, and their dispute. */
export function seedSample(sql: Sql, options: SampleOptions) {
  const { clock, seed = 1, nights = SAMPLE_NIGHTS, incidentsPerNight = 10, writeAudio } = options;
  const { endDay = latestMorning(clock), profile = PROFILES.US, withClips = true } = options;
  const { country } = profile;
  const database = createDatabase(sql);
  const random = createRandom(seed);
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    calibrationOffsetDb: LATEST_OFFSET_DB,
    offsetSource: 'referenceMeter',
    repeatedBursts: true,
    locationEnabled: true,
    quietHours: everyDay(COUNTRIES[country].customaryQuietHours),
    disclaimerAccepted: true,
    nightTipsSeen: true,
  };
  const seeding = {
    sql,
    database,
    country,
    clock,
    settings,
    random,
    ...(withClips && { writeAudio }),
  };

  database.transaction(() => {
    database.profile.save({ ...profile, noiseSince: shiftDay(endDay, -nights - 14) });
    database.settings.save(settings);
    for (const plan of planSessions({ nights, incidentsPerNight, endDay }, random)) {
      addSession(seeding, plan, { reviewed: true });
    }
    addAccounts(seeding);
    addWrittenEntries(seeding, endDay, nights);
    addSession({ ...seeding, writeAudio }, planLastNight(endDay, random), { reviewed: false });
    addCase(seeding, endDay);
  });
  return seeding;
}
