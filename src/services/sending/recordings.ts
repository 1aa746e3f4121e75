import type { AudioPart } from '../../domain/audio/parts';
import { sliceParts } from '../../domain/audio/parts';
import type { PlannedRecording } from '../../domain/sending/pack';
import { periodInSession } from '../../domain/sessions/timeline';
import { formatForFileName } from '../../domain/text/format';
import { totalLength } from '../../domain/time/spans';
import type { EnclosedRecording, Evidence, OnProgress } from '../../types';
import { writeRecording } from '../audio/audioCopies';
import { createAudioReader } from '../audio/audioReader';
import type { Core } from '../core';
import { progressBetween } from '../storage/jobs';

/** Writes a pack's audio files into a folder, and gives what the report says of each. */
export async function writeRecordings(
  core: Core,
  {
    evidence,
    planned,
    folder,
  }: { evidence: Evidence; planned: PlannedRecording[]; folder: string },
  onProgress: OnProgress,
) {
  const { files } = core.device;
  const reader = createAudioReader(core);
  const sessions = new Map(evidence.sessions.map(session => [session.id, session]));
  const periodOf = (part: AudioPart) => periodInSession(sessions.get(part.sessionId)!, part);
  // Padded, so that the files sort as the diary does.
  const digits = String(evidence.disturbances.length).length;
  const totalMs = totalLength(planned.flatMap(({ parts }) => parts));
  const recordings: EnclosedRecording[] = [];
  let doneMs = 0;

  for (const { diaryNumber, parts } of planned) {
    const { startedAt } = periodOf(parts[0]);
    const name = `no-${String(diaryNumber).padStart(digits, '0')}-${formatForFileName(startedAt)}`;
    const from = doneMs / totalMs;
    doneMs += totalLength(parts);
    const { path, fileName, lengthMs, gainDb } = await writeRecording(
      files,
      reader,
      { parts, folder, name },
      progressBetween(onProgress, from, doneMs / totalMs),
    );
    // The last clip of a running session may reach past its audio.
    const written = sliceParts(parts, { startMs: 0, endMs: lengthMs });
    recordings.push({
      diaryNumber,
      fileName,
      startedAt,
      endedAt: periodOf(written[written.length - 1]).endedAt,
      lengthMs,
      gainDb,
      pausesCut: written.length > 1,
      sha256: await files.sha256(path),
    });
  }
  return recordings;
}
