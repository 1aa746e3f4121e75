import type { Database } from '../../src/database';
import { SERIAL_OF_SESSION } from '../../src/database/statements';
import { clipAround, planClipsOnly } from '../../src/domain/audio/clips';
import { BYTES_PER_MS, READ_MS } from '../../src/domain/audio/pcm';
import { WAV_HEADER_BYTES, wavBytesOf } from '../../src/domain/audio/wav';
import { newMeasuredIncident } from '../../src/domain/diary/incidents';
import { newSession } from '../../src/domain/sessions/newSession';
import { stateAfter } from '../../src/domain/sessions/notices';
import { periodOnClock } from '../../src/domain/time/periods';
import { epochMsOf, HOUR_MS, MINUTE_MS, wallMsOf } from '../../src/domain/time/timestamps';
import { createSoundLog } from '../../src/services/review/soundLog';
import type { Clock, Country, Day, Session, Settings, Sql } from '../../src/types';
import type { Source } from './levels';
import { measure } from './measure';
import type { SessionPlan } from './nights';
import { PLACES } from './places';
import type { Random } from './random';
import { type SoundRead, wavOf } from './sounds';

export interface Seeding {
  sql: Sql;
  database: Database;
  country: Country;
  clock: Clock;
  settings: Settings;
  random: Random;
  /** Without this no audio is made: the sessions' files are missing, and none waits for review. */
  writeAudio?(path: string, wav: Uint8Array): void;
}

export function periodAt(clock: Clock, day: Day, hour: number, lengthMs: number) {
  const wallMs = wallMsOf(day) + Math.round(hour * HOUR_MS);
  const startMs = wallMs - clock.utcOffsetMinutes(wallMs) * MINUTE_MS;
  return periodOnClock(clock, { startMs, endMs: startMs + lengthMs });
}

function locationNearHome({ country, random }: Seeding) {
  const near = (degrees: number) => Number((degrees + random.between(-5e-5, 5e-5)).toFixed(6));
  const { lat, lon } = PLACES[country];
  return random.chance(0.85) && { lat: near(lat), lon: near(lon), accuracyM: random.whole(8, 30) };
}

function noteSounds(seeding: Seeding, session: Session, reads: SoundRead[], wav: Uint8Array) {
  const log = createSoundLog(seeding, session);
  const audio = Buffer.from(wav.buffer, WAV_HEADER_BYTES);
  reads.forEach((read, index) => {
    const startMs = index * READ_MS;
    const pcm = audio.toString(
      'latin1',
      startMs * BYTES_PER_MS,
      (startMs + READ_MS) * BYTES_PER_MS,
    );
    const db = Math.round((read.db + session.calibrationOffsetDb) * 10) / 10;
    log.add({ startMs, pcm, db, flatDb: db, clipped: false });
  });
  log.finish();
}

/** Once reviewed, a session has its incidents named, and only their clips. */
export function addSession(
  seeding: Seeding,
  plan: SessionPlan,
  { reviewed }: { reviewed: boolean },
) {
  const { sql, database, clock, settings, random, writeAudio } = seeding;
  const { calibrationOffsetDb, endReason } = plan;
  const durationMs = plan.reads * READ_MS;
  const {
    startedAt,
    endedAt,
    clockChangedAt: at,
  } = periodAt(clock, plan.day, plan.startHour, durationMs);
  const heard = measure(plan, settings, random);
  const clips = heard.detections.map(detection => ({ ...detection, ...clipAround(detection) }));
  const { kept, moved } = reviewed
    ? planClipsOnly(clips)
    : { kept: [{ startMs: 0, endMs: durationMs }], moved: clips };
  const session: Session = {
    ...newSession({ id: database.newId(), startedAt, micCorrectionDb: 0 }, settings),
    ...heard.figures,
    endedAt,
    durationMs,
    audioBytes: wavBytesOf(kept),
    clipsOnly: reviewed,
    state: stateAfter(endReason),
    endReason,
    calibrationOffsetDb,
    offsetSource: calibrationOffsetDb ? settings.offsetSource : 'none',
    clockMarks: at ? [{ audioMs: epochMsOf(at) - epochMsOf(startedAt), at }] : [],
  };
  database.sessions.insert(session);
  // One statement a session: row by row, a year takes minutes.
  sql.execute(
    `INSERT INTO levelSamples
     SELECT ${SERIAL_OF_SESSION}, key * 1000, value FROM json_each(?)`,
    [session.id, `[${heard.tenthsBySecond.join()}]`],
  );
  for (const clip of moved) {
    const circumstances = { id: database.newId(), now: endedAt, quietHours: settings.quietHours };
    database.incidents.insert({
      ...newMeasuredIncident(session, clip, 'threshold', circumstances),
      ...clip,
      ...locationNearHome(seeding),
      ...(reviewed && { noiseType: heard.timbreAt(clip.peakMs) as Source, namedBy: 'review' }),
    });
  }
  if (writeAudio) {
    const reads = kept.flatMap(heard.soundOf);
    const wav = wavOf(reads);
    writeAudio(session.audioUri, wav);
    if (!reviewed) {
      noteSounds(seeding, session, reads, wav);
    }
  }
}
