import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { newSession } from '../../domain/sessions/newSession';
import { FOLDERS } from '../../domain/storage/folders';
import { stamp } from '../../domain/time/timestamps';
import { inspectWav } from '../audio/wavFiles';
import type { Core } from '../core';
import { raiseNotice } from '../monitoring/notices';

/**
 * A power cut can keep a session's audio and lose its row. The audio becomes an interrupted session,
 * dated by its file. It has no levels, so none of its time counts as monitored.
 */
export async function adoptUnlistedAudio(core: Core) {
  const { database, stores } = core;
  const { files, clock, microphone } = core.device;
  const listed = new Set([
    ...database.storage.sessionFiles().map(({ audioUri }) => audioUri),
    ...database.looseFiles.all(),
  ]);
  const unlisted = (await files.list(FOLDERS.audio)).filter(
    ({ path }) => path.endsWith('.wav') && !listed.has(path),
  );

  for (const { path, modifiedAtMs } of unlisted) {
    const wav = await inspectWav(files, path);
    await wav.repair();
    const startedAt = stamp(clock, modifiedAtMs - Math.floor(wav.dataBytes / BYTES_PER_MS));
    const start = { id: database.newId(), startedAt, micCorrectionDb: microphone.correctionDb };
    database.transaction(() => {
      database.sessions.insert({
        ...newSession(start, stores.settings.getState()),
        state: 'interrupted',
        endReason: 'killed',
        endedAt: startedAt,
        audioUri: path,
        audioBytes: wav.dataOffset + wav.dataBytes,
      });
      raiseNotice(core, 'killed', start.id, stamp(clock, modifiedAtMs));
    });
  }
}
