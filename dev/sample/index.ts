import { createDatabase } from '../../src/database';
import { clipAround, planClipsOnly } from '../../src/domain/audio/clips';
import { BYTES_PER_MS, READ_MS } from '../../src/domain/audio/pcm';
import { WAV_HEADER_BYTES } from '../../src/domain/audio/wav';
import { newMeasuredIncident } from '../../src/domain/diary/incidents';
import { everyDay } from '../../src/domain/hours/quietHours';
import { COUNTRIES } from '../../src/domain/profile/countries';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { FOLDERS } from '../../src/domain/storage/folders';
import { totalLength } from '../../src/domain/time/spans';
import { dayOf, HOUR_MS, MINUTE_MS, stamp, wallMsOf } from '../../src/domain/time/timestamps';
import type { Clock, Day, Profile, Session, Settings, Sql } from '../../src/types';
import { LATEST_OFFSET_DB, planSessions, type SessionPlan } from './diary';
import { measure } from './measure';
import { HAND_MARK_NOTE, HOME, NOTES, PROFILES } from './people';
import { createRandom, type Random } from './random';
import { wavOf } from './sounds';

export const SAMPLE_NIGHTS = 21;

interface SampleOptions {
  clock: Clock;
  seed?: number;
  nights?: number;
  /** An average: weekends have more. */
  incidentsPerNight?: number;
  /** The morning on which the last night ends. */
  endDay?: Day;
  profile?: Profile;
  /** Without this no audio is made, and the sessions' files are missing. */
  writeAudio?(path: string, wav: Uint8Array): void;
}

/** Yesterday until 08:00, so that no sample night ends in the future. */
export const latestMorning = (clock: Clock): Day => dayOf(stamp(clock, clock.now() - 8 * HOUR_MS));

const locationNearHome = (random: Random) =>
  random.chance(0.85)
    ? {
        lat: Number((HOME.lat + random.between(-1e-4, 1e-4)).toFixed(6)),
        lon: Number((HOME.lon + random.between(-1e-4, 1e-4)).toFixed(6)),
        accuracyM: random.whole(8, 30),
      }
    : { lat: null, lon: null, accuracyM: null };

/** Fills an empty database with a resident who is past onboarding, and their nights. */
export function seedSample(sql: Sql, options: SampleOptions) {
  const { clock, seed = 1, nights = SAMPLE_NIGHTS, incidentsPerNight = 4, writeAudio } = options;
  const { endDay = latestMorning(clock), profile = PROFILES.US } = options;
  const database = createDatabase(sql);
  const random = createRandom(seed);
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    calibrationOffsetDb: LATEST_OFFSET_DB,
    offsetSource: 'referenceMeter',
    repeatedBursts: true,
    locationEnabled: true,
    quietHours: everyDay(COUNTRIES[profile.country].customaryQuietHours),
    disclaimerAccepted: true,
    nightTipsSeen: true,
  };

  function addSession(plan: SessionPlan) {
    const id = database.newId();
    const wallMs = wallMsOf(plan.day) + Math.round(plan.startHour * HOUR_MS);
    const startMs = wallMs - clock.utcOffsetMinutes(wallMs) * MINUTE_MS;
    const at = (ms: number) => stamp(clock, startMs + ms);
    const durationMs = plan.reads * READ_MS;
    const audioUri = `${FOLDERS.audio}/${id}.wav`;
    const heard = measure(plan, settings, random);
    const clips = heard.detections.map(detection => ({ ...detection, ...clipAround(detection) }));
    const { kept, moved } = plan.clipsOnly
      ? planClipsOnly(clips)
      : { kept: [{ startMs: 0, endMs: durationMs }], moved: clips };

    const session: Session = {
      ...heard.figures,
      id,
      startedAt: at(0),
      endedAt: at(durationMs),
      durationMs,
      audioUri,
      audioBytes: WAV_HEADER_BYTES + totalLength(kept) * BYTES_PER_MS,
      clipsOnly: plan.clipsOnly,
      state: plan.endReason === 'stopped' ? 'saved' : 'interrupted',
      endReason: plan.endReason,
      thresholdDb: settings.thresholdDb,
      minDurationSec: settings.minDurationSec,
      weighting: settings.weighting,
      repeatedBursts: settings.repeatedBursts,
      calibrationOffsetDb: plan.calibrationOffsetDb,
      micCorrectionDb: 0,
      silences: [],
      offsetSource: plan.calibrationOffsetDb ? settings.offsetSource : 'none',
      clockMarks: [],
    };
    database.sessions.insert(session);
    // One statement a session: row by row, a year takes minutes.
    sql.execute(
      `INSERT INTO levelSamples
       SELECT (SELECT serial FROM sessions WHERE id = ?), key * 1000, value FROM json_each(?)`,
      [id, `[${heard.tenthsBySecond.join()}]`],
    );
    moved.forEach(({ markedByHand, ...clip }, index) => {
      const source = heard.sourceOf(clip);
      const isReviewed = plan.reviewed || index === 0;
      const note = isReviewed && random.chance(0.35) ? random.pick(NOTES[source]) : '';
      database.incidents.insert({
        ...newMeasuredIncident(session, clip, markedByHand ? 'markedByHand' : 'threshold', {
          id: database.newId(),
          now: at(clip.endMs),
          quietHours: settings.quietHours,
        }),
        ...clip,
        ...locationNearHome(random),
        noiseType: isReviewed ? source : null,
        namedBy: isReviewed ? 'resident' : null,
        note: markedByHand ? HAND_MARK_NOTE : note,
      });
    });
    writeAudio?.(audioUri, wavOf(kept.flatMap(heard.soundOf)));
  }

  database.transaction(() => {
    database.profile.save(profile);
    database.settings.save(settings);
  });
  for (const plan of planSessions({ nights, incidentsPerNight, endDay }, random)) {
    database.transaction(() => addSession(plan));
  }
}
