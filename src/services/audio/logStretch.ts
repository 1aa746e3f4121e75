import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { createStretchMeter } from '../../domain/audio/stretch';
import { isMeasured, newMeasuredIncident } from '../../domain/diary/incidents';
import { displayedLevel } from '../../domain/metering/level';
import { createReadCutter } from '../../domain/metering/reads';
import { lengthOf } from '../../domain/time/spans';
import { stamp } from '../../domain/time/timestamps';
import type { OnProgress, Session, Span } from '../../types';
import type { Core } from '../core';
import { createAudioReader } from './audioReader';
import { bytesIn } from './wavFiles';

async function measure(core: Core, session: Session, stretch: Span, onProgress: OnProgress) {
  const { id: sessionId, weighting, micCorrectionDb, calibrationOffsetDb, thresholdDb } = session;
  const blocks = await createAudioReader(core).locate([{ sessionId, ...stretch }]);
  if (session.clipsOnly || bytesIn(blocks) < lengthOf(stretch) * BYTES_PER_MS) {
    throw new Error('The audio of that stretch is no longer on this phone.');
  }
  const others = core.database.incidents.all({ sessionId, setAside: 'too' }).filter(isMeasured);
  const meter = createStretchMeter(stretch, thresholdDb, others);
  const cut = createReadCutter(weighting, micCorrectionDb, read =>
    meter.add({
      startMs: stretch.startMs + read.startMs,
      db: displayedLevel(read.meteringDbFS, calibrationOffsetDb),
      clipped: read.clipped,
      blocked: read.blocked,
    }),
  );
  for (const [index, { path, position, length }] of blocks.entries()) {
    cut(await core.device.files.read(path, position, length));
    onProgress((index + 1) / blocks.length);
  }
  return meter.detection();
}

/** Measures a stretch of a saved session afresh, by that session's rules, and logs it. */
export async function logStretch(
  core: Core,
  session: Session,
  stretch: Span,
  onProgress: OnProgress,
) {
  const { database, device, stores } = core;
  const detection = await measure(core, session, stretch, onProgress);
  if (!detection) {
    throw new Error('All of that stretch is set aside, or the microphone was blocked in it.');
  }
  const incident = newMeasuredIncident(session, detection, 'markedByHand', {
    id: database.newId(),
    now: stamp(device.clock),
    quietHours: stores.settings.getState().quietHours,
  });
  const clipEndMs = Math.min(incident.clipEndMs, session.durationMs);
  database.incidents.insert({ ...incident, clipEndMs });
  return incident.id;
}
