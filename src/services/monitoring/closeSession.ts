import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { stateAfter } from '../../domain/sessions/notices';
import { periodOf } from '../../domain/sessions/timeline';
import { epochMsOf, stamp } from '../../domain/time/timestamps';
import type { Clock, EndReason, Session } from '../../types';
import { inspectWav } from '../audio/wavFiles';
import type { Core } from '../core';
import { dismissNotice, raiseNotice } from './notices';

function endTimeOf(session: Session, clock: Clock) {
  const startMs = epochMsOf(session.startedAt);
  // After a kill, the next launch may be in another time zone.
  const isSameZone = stamp(clock, startMs) === session.startedAt;
  return isSameZone ? stamp(clock, startMs + session.durationMs) : periodOf(session).endedAt;
}

/** Ends the session that the database holds as recording, at its last audio. */
export async function closeSession(core: Core, reason: EndReason) {
  const { device, database } = core;
  const session = database.sessions.findRecording();
  if (!session) {
    return;
  }
  const wav = await inspectWav(device.files, session.audioUri);
  // A full disk can refuse even this. Playback then repairs the header.
  await wav.repair().catch(() => {});

  const audioMs = Math.floor(wav.dataBytes / BYTES_PER_MS);
  const durationMs = Math.max(audioMs, session.durationMs);
  const endedAt = endTimeOf({ ...session, durationMs }, device.clock);
  database.transaction(() => {
    database.incidents.clampClips(session.id, audioMs);
    database.sessions.update(session.id, {
      state: stateAfter(reason),
      endReason: reason,
      endedAt,
      durationMs,
      audioBytes: wav.dataOffset + wav.dataBytes,
    });
    if (reason !== 'stopped') {
      raiseNotice(core, reason, session.id, endedAt);
    }
  });
  if (reason === 'storageFull') {
    dismissNotice(core, 'storageLow');
  }
}
