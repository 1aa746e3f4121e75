import { planClipsOnly, sharedPartOf } from '../../domain/audio/clips';
import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { WAV_HEADER_BYTES } from '../../domain/audio/wav';
import { isMeasured } from '../../domain/diary/incidents';
import { FOLDERS } from '../../domain/storage/folders';
import { formatForFileName } from '../../domain/text/format';
import { totalLength } from '../../domain/time/spans';
import type { MeasuredIncident, Session } from '../../types';
import type { Core } from '../core';
import type { Jobs } from '../storage/jobs';
import { removeLoose, writeAtomically } from '../storage/looseFiles';
import { copyWavParts } from './wavFiles';

export const sharedClipsFolderOf = (sessionId: string) => `${FOLDERS.temporary}/${sessionId}`;

/** Cuts clips out of a session's recording, to share one or to drop the rest. */
export function createSessionAudio(core: Core, jobs: Jobs) {
  const { database } = core;
  const { files, sharer } = core.device;
  const planFor = (sessionId: string) =>
    planClipsOnly(database.incidents.all({ sessionId, setAside: 'too' }).filter(isMeasured));

  return {
    bytesOfClips: (sessionId: string) =>
      WAV_HEADER_BYTES + totalLength(planFor(sessionId).kept) * BYTES_PER_MS,

    keepOnlyClips: (sessionId: string) =>
      jobs.run('keepClips', async onProgress => {
        const session = database.sessions.find(sessionId);
        if (!session || session.state === 'recording') {
          throw new Error('Stop and save the session first.');
        }
        const { kept, moved } = planFor(sessionId);
        const from = session.audioUri;
        const to = `${FOLDERS.audio}/${database.newId()}.wav`;
        const keptBytes = await writeAtomically(
          core,
          to,
          () => copyWavParts(files, { from, to, parts: kept }, onProgress),
          audioBytes => {
            moved.forEach(({ id, clipStartMs, clipEndMs }) =>
              database.incidents.update(id, { clipStartMs, clipEndMs }),
            );
            database.sessions.update(sessionId, { audioUri: to, audioBytes, clipsOnly: true });
            database.looseFiles.add(from);
          },
        );
        database.checkpoint();
        await removeLoose(core, from);
        return { freedBytes: session.audioBytes - keptBytes };
      }),

    async shareClip(incident: MeasuredIncident, session: Session) {
      const folder = sharedClipsFolderOf(session.id);
      const to = `${folder}/noise-clip-${formatForFileName(incident.startedAt)}.wav`;
      const parts = [sharedPartOf(incident)];
      const made = await jobs.run('shareClip', async onProgress => {
        try {
          await files.makeFolder(folder);
          return await copyWavParts(files, { from: session.audioUri, to, parts }, onProgress);
        } catch (error) {
          await files.remove(to);
          throw error;
        }
      });
      if (made) {
        await sharer.share(to, 'audio/wav');
      }
    },
  };
}
