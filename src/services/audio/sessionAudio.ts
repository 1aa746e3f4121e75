import { loudestPartsOf, MAX_SHARED_CLIP_MS } from '../../domain/audio/clips';
import { wavBytesOf } from '../../domain/audio/wav';
import { STOP_FIRST } from '../../domain/sessions/notices';
import { FOLDERS } from '../../domain/storage/folders';
import { formatForFileName } from '../../domain/text/format';
import type { MeasuredIncident, Session, Span } from '../../types';
import type { Core } from '../core';
import type { Jobs } from '../storage/jobs';
import { removeLoose, writeAtomically } from '../storage/looseFiles';
import { AUDIO_COPIES_FOLDER, writeRecording } from './audioCopies';
import { createAudioReader } from './audioReader';
import { bytesOfClips, copyClips } from './clipsOnly';
import { logStretch } from './logStretch';

/** The jobs on a session's audio. Each gives null when it is cancelled. */
export function createSessionAudio(core: Core, jobs: Jobs) {
  const { database } = core;
  const { files, sharer } = core.device;

  function savedSession(id: string) {
    const session = database.sessions.find(id);
    if (!session || session.state === 'recording') {
      throw new Error(STOP_FIRST);
    }
    return session;
  }

  return {
    /** What keeping only the clips would free. */
    spareBytesOf: ({ id, audioBytes }: Pick<Session, 'id' | 'audioBytes'>) =>
      audioBytes - bytesOfClips(core, id),

    keepOnlyClips: (sessionId: string) =>
      jobs.run({ kind: 'keepClips', subjectId: sessionId }, async (onProgress, ensureRoom) => {
        const session = savedSession(sessionId);
        await ensureRoom(bytesOfClips(core, sessionId));
        const to = `${FOLDERS.audio}/${database.newId()}.wav`;
        const { audioBytes } = await writeAtomically(
          core,
          to,
          () => copyClips(core, session, to, onProgress),
          copy => {
            copy.adopt(to);
            database.looseFiles.add(session.audioUri);
          },
        );
        // Until then a power cut could bring back the rows that point to the old file.
        database.checkpoint();
        await removeLoose(core, session.audioUri);
        return { freedBytes: session.audioBytes - audioBytes };
      }),

    /** Gives the new incident's id. */
    logStretch: (sessionId: string, stretch: Span) =>
      jobs.run({ kind: 'logStretch', subjectId: sessionId }, onProgress =>
        logStretch(core, savedSession(sessionId), stretch, onProgress),
      ),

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
