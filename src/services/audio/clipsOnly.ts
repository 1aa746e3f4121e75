import { planClipsOnly } from '../../domain/audio/clips';
import { wavBytesOf } from '../../domain/audio/wav';
import type { OnProgress, Session } from '../../types';
import type { Core } from '../core';
import { dropSounds } from '../review/dropSounds';
import { copyWavParts } from './wavFiles';

/** An incident that is set aside keeps its clip, since it can be brought back. */
export const bytesOfClips = ({ database }: Core, sessionId: string) =>
  wavBytesOf(planClipsOnly(database.incidents.ofSession(sessionId)).kept);

/**
 * Copies a session's clips into a new file. Nothing else changes until `adopt`, which belongs in a
 * transaction, points the session and its incidents at that file.
 */
export async function copyClips(core: Core, session: Session, to: string, onProgress: OnProgress) {
  const { database, device } = core;
  const { kept, moved } = planClipsOnly(database.incidents.ofSession(session.id));
  const from = session.audioUri;
  const audioBytes = await copyWavParts(device.files, { from, to, parts: kept }, onProgress);

  function adopt(audioUri: string) {
    const copied = new Set(moved.map(({ id }) => id));
    if (database.incidents.ofSession(session.id).some(({ id }) => !copied.has(id))) {
      throw new Error('An incident was logged while the clips were being copied. Try again.');
    }
    moved.forEach(({ id, clipStartMs, clipEndMs }) =>
      database.incidents.update(id, { clipStartMs, clipEndMs }),
    );
    database.sessions.update(session.id, { audioUri, audioBytes, clipsOnly: true });
    dropSounds(core, session.id);
  }

  return { audioBytes, adopt };
}
