import { BYTES_PER_MS } from '../../domain/audio/pcm';
import { createStretchMeter, monitoredPartsOf } from '../../domain/audio/stretch';
import { isMeasured, newMeasuredIncident } from '../../domain/diary/incidents';
import { displayedLevel } from '../../domain/metering/level';
import { createReadCutter } from '../../domain/metering/reads';
import { lengthOf } from '../../domain/time/spans';
import { stamp } from '../../domain/time/timestamps';
import type { MeasuredIncident, OnProgress, Session, Span } from '../../types';
import type { Core } from '../core';
import { progressBetween } from '../storage/jobs';
import { createAudioReader } from './audioReader';
import { bytesIn } from './wavFiles';

async function measure(core: Core, session: Session, stretch: Span, onProgress: OnProgress) {
  const { id: sessionId, weighting, micCorrectionDb, calibrationOffsetDb, thresholdDb } = session;
  const blocks = await createAudioReader(core).locate([{ sessionId, ...stretch }]);
  if (session.clipsOnly || bytesIn(blocks) < lengthOf(stretch) * BYTES_PER_MS) {
    throw new Error('The audio of that stretch is no longer on this phone.');
  }
  const meter = createStretchMeter(stretch, thresholdDb, {
    levels: core.database.samples.maxima(sessionId, stretch, 1000),
    setAside: core.database.incidents.all({ sessionId, setAside: 'only' }).filter(isMeasured),
  });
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
  const fractionAt = (ms: number) => (ms - stretch.startMs) / lengthOf(stretch);
  const incidents: MeasuredIncident[] = [];
  for (const part of monitoredPartsOf(session, stretch)) {
    const step = progressBetween(onProgress, fractionAt(part.startMs), fractionAt(part.endMs));
    const detection = await measure(core, session, part, step);
    if (detection) {
      const incident = newMeasuredIncident(session, detection, 'markedByHand', {
        id: database.newId(),
        now: stamp(device.clock),
        quietHours: stores.settings.getState().quietHours,
      });
      incidents.push({ ...incident, clipEndMs: Math.min(incident.clipEndMs, session.durationMs) });
    }
  }
  if (incidents.length === 0) {
    throw new Error('All of that stretch is set aside, or the microphone was blocked in it.');
  }
  database.transaction(() => incidents.forEach(database.incidents.insert));
  return incidents[0].id;
}
