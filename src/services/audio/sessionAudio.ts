import { loudestPartsOf, MAX_SHARED_CLIP_MS, planClipsOnly } from '../../domain/audio/clips';
import { wavBytesOf } from '../../domain/audio/wav';
import { isMeasured } from '../../domain/diary/incidents';
import { FOLDERS } from '../../domain/storage/folders';
import { formatForFileName } from '../../domain/text/format';
import type { MeasuredIncident } from '../../types';
import type { Core } from '../core';
import type { Jobs } from '../storage/jobs';
import { removeLoose, writeAtomically } from '../storage/looseFiles';
import { AUDIO_COPIES_FOLDER, writeRecording } from './audioCopies';
import { createAudioReader } from './audioReader';
import { copyWavParts } from './wavFiles';

export const sharedClipsFolderOf = (_sessionId: string) => AUDIO_COPIES_FOLDER;

/** Cuts clips out of a session's audio, to share them or to drop the rest. */
export function createSessionAudio(core: Core, jobs: Jobs) {
  const { database } = core;
  const { files, sharer } = core.device;

  /** One that is set aside keeps its clip, since it can be brought back. */
  const clipsOf = (sessionId: string) =>
    database.incidents.all({ sessionId, setAside: 'too' }).filter(isMeasured);

  function moveClips(sessionId: string, moved: MeasuredIncident[]) {
    const copied = new Set(moved.map(({ id }) => id));
    if (clipsOf(sessionId).some(({ id }) => !copied.has(id))) {
      throw new Error('An incident was logged meanwhile, so nothing was freed. Try again.');
    }
    moved.forEach(({ id, clipStartMs, clipEndMs }) =>
      database.incidents.update(id, { clipStartMs, clipEndMs }),
    );
  }

  return {
    bytesOfClips: (sessionId: string) => wavBytesOf(planClipsOnly(clipsOf(sessionId)).kept),

    keepOnlyClips: (sessionId: string) =>
      jobs.run({ kind: 'keepClips', subjectId: sessionId }, async (onProgress, ensureRoom) => {
        const session = database.sessions.find(sessionId);
        if (!session || session.state === 'recording') {
          throw new Error('Stop and save the session first.');
        }
        const { kept, moved } = planClipsOnly(clipsOf(sessionId));
        await ensureRoom(wavBytesOf(kept));
        const from = session.audioUri;
        const to = `${FOLDERS.audio}/${database.newId()}.wav`;
        const keptBytes = await writeAtomically(
          core,
          to,
          () => copyWavParts(files, { from, to, parts: kept }, onProgress),
          audioBytes => {
            moveClips(sessionId, moved);
            database.sessions.update(sessionId, { audioUri: to, audioBytes, clipsOnly: true });
            database.looseFiles.add(from);
          },
        );
        // Until then a power cut could bring back the rows that point to the old file.
        database.checkpoint();
        await removeLoose(core, from);
        return { freedBytes: session.audioBytes - keptBytes };
      }),

    /** Shares the clips of one incident or of a disturbance, oldest first, as one file. */
    async shareClip(incidents: MeasuredIncident[]) {
      const [{ id, startedAt }] = incidents;
      const recording = {
        parts: loudestPartsOf(incidents, MAX_SHARED_CLIP_MS),
        folder: `${AUDIO_COPIES_FOLDER}/clips`,
        name: `noise-clip-${formatForFileName(startedAt)}`,
      };
      const made = await jobs.run(
        { kind: 'shareClip', subjectId: id },
        async (onProgress, ensureRoom) => {
          await ensureRoom(wavBytesOf(recording.parts));
          return writeRecording(files, createAudioReader(core), recording, onProgress);
        },
      );
      if (made) {
        await sharer.share(made.path, 'audio/wav');
      }
    },
  };
}
