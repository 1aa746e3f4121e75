import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { stateAfter } from '../../domain/sessions/notices';
import { periodOf } from '../../domain/sessions/timeline';
import type { EndReason } from '../../types';
import { inspectWav } from '../audio/wavFiles';
import type { Core } from '../core';
import { dismissNotice, raiseNotice } from './notices';

/** Levels are stored once a second, so a kill leaves the audio a little ahead of them. */
const UNSTORED_MS = 2000;

/** Ends the session that the database holds as recording, at its last measured audio. */
export async function closeSession(core: Core, reason: EndReason) {
  const { device, database } = core;
  const session = database.sessions.findRecording();
  if (!session) {
    return;
  }
  const wav = await inspectWav(device.files, session.audioUri);
  // A full disk can refuse even this. The audio is then read by the size of its file.
  await wav.repair().catch(() => {});

  const audioMs = Math.floor(wav.dataBytes / BYTES_PER_MS);
  // A power cut can leave much more. Audio that was never measured was not monitored.
  const isMeasured = audioMs - session.durationMs <= UNSTORED_MS;
  const durationMs = Math.max(isMeasured ? audioMs : 0, session.durationMs);
  const { endedAt } = periodOf({ ...session, durationMs });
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
